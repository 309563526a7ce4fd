import { chmodSync, copyFileSync, existsSync, readFileSync, renameSync, rmSync } from "node:fs";
import { sql } from "kysely";
import { openContext, openStore, storeName } from "../db/open";
import { checkNotServed, lockFile } from "../db/serverLock";
import { sqliteFile } from "../db/sqlite";
import type { Db } from "../db/store";
import { checkFormat, holdsCompany, peek } from "../db/storeFile";
import { hasPeople } from "../people/firstSuperadmin";
import { resetScopes } from "../people/lines";
import type { Settings } from "../common/settings";
import { checksumFile, checksumOf, withDraftIn } from "./backupFiles";
import { type LogLine, copyToPostgres } from "./copyToPostgres";

async function checkVacant(dataDir: string): Promise<void> {
  const notEmpty = `the store in ${dataDir} is not empty. Stop the server and move that folder aside`;
  let occupied = true;
  try {
    occupied = holdsCompany(dataDir);
  } catch {
    // A store that cannot be read may still be worth saving.
  }
  if (occupied) throw new Error(notEmpty);
  await checkNotServed(dataDir);
}

async function checkSound(draft: string, checksum: string): Promise<void> {
  const sound =
    (await checksumOf(draft)) === checksum &&
    peek(draft, file => file.pragma("quick_check", { simple: true })) === "ok";
  if (!sound) throw new Error("the backup is damaged or incomplete");
  checkFormat(draft);
}

/** Phones hold tasks from after the backup, so each must fetch its copy again. */
async function resetEveryFeed(settings: Settings): Promise<void> {
  const { store } = await openContext(settings);
  await store
    .transact(async tx => {
      const everyone = await tx.selectFrom("users").select("id").execute();
      await resetScopes(
        tx,
        everyone.map(person => person.id)
      );
    })
    .finally(store.close);
}

/** Leaves a checked copy of the backup in `draft`, upgraded to today's format. */
async function prepareCopy(settings: Settings, folder: string, draft: string): Promise<void> {
  copyFileSync(sqliteFile(folder), sqliteFile(draft));
  chmodSync(sqliteFile(draft), 0o600);
  await checkSound(draft, readFileSync(checksumFile(folder), "utf8"));
  await resetEveryFeed({ ...settings, DATA_DIR: draft, DATABASE_URL: undefined });
}

async function restoreEmbedded(settings: Settings, folder: string): Promise<void> {
  const { DATA_DIR: dataDir } = settings;
  await checkVacant(dataDir);
  await withDraftIn(dataDir, async draft => {
    await prepareCopy(settings, folder, draft);
    // A server may have been started meanwhile.
    await checkVacant(dataDir);
    // SQLite would replay the log of a deleted store over the restored one.
    for (const log of ["-wal", "-shm"]) rmSync(sqliteFile(dataDir) + log, { force: true });
    rmSync(lockFile(dataDir), { force: true });
    renameSync(sqliteFile(draft), sqliteFile(dataDir));
  });
}

async function restorePostgres(settings: Settings, folder: string, log: LogLine): Promise<void> {
  const checkEmpty = async (db: Db): Promise<void> => {
    const { rows } = await sql`select where to_regclass('users') is not null`.execute(db);
    if (rows.length === 0 || !(await hasPeople(db))) return;
    throw new Error(`${storeName(settings)} is not empty. Create a new database for the restore`);
  };
  // Checked before its tables are made or upgraded, so that a database in use is left as it is.
  const untouched = await openStore(settings);
  await checkEmpty(untouched.db).finally(untouched.close);

  await withDraftIn(settings.DATA_DIR, async draft => {
    await prepareCopy(settings, folder, draft);
    log("The backup is sound. Copying its tables");
    const { store } = await openContext(settings);
    await store
      .transact(async tx => {
        await checkEmpty(tx);
        await copyToPostgres(draft, tx, log);
      })
      .finally(store.close);
  });
}

/** Fills an empty store of either kind from a backup, whole or not at all. */
export async function restore(settings: Settings, folder: string, log: LogLine): Promise<void> {
  if (![sqliteFile(folder), checksumFile(folder)].every(existsSync)) {
    throw new Error("it holds no complete backup made by `team-tasks backup`");
  }
  await (settings.DATABASE_URL
    ? restorePostgres(settings, folder, log)
    : restoreEmbedded(settings, folder));
}
