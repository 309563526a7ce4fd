import { chmodSync, copyFileSync, existsSync, readFileSync, renameSync, rmSync } from "node:fs";
import { openContext } from "../db/open";
import { checkNotServed, lockFile } from "../db/serverLock";
import { sqliteFile } from "../db/sqlite";
import { checkFormat, holdsCompany, peek } from "../db/storeFile";
import { resetScopes } from "../people/lines";
import type { Settings } from "../common/settings";
import { checksumFile, checksumOf, withDraftIn } from "./backupFiles";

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

export async function restore(settings: Settings, folder: string): Promise<void> {
  const { DATA_DIR: dataDir } = settings;
  if (![sqliteFile(folder), checksumFile(folder)].every(existsSync)) {
    throw new Error("it holds no complete backup made by `team-tasks backup`");
  }
  await checkVacant(dataDir);
  await withDraftIn(dataDir, async draft => {
    copyFileSync(sqliteFile(folder), sqliteFile(draft));
    chmodSync(sqliteFile(draft), 0o600);
    await checkSound(draft, readFileSync(checksumFile(folder), "utf8"));
    await resetEveryFeed({ ...settings, DATA_DIR: draft });

    // A server may have been started meanwhile.
    await checkVacant(dataDir);
    // SQLite would replay the log of a deleted store over the restored one.
    for (const log of ["-wal", "-shm"]) rmSync(sqliteFile(dataDir) + log, { force: true });
    rmSync(lockFile(dataDir), { force: true });
    renameSync(sqliteFile(draft), sqliteFile(dataDir));
  });
}
