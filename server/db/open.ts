import { randomBytes } from "node:crypto";
import { smtpSender } from "../common/mail";
import type { Settings } from "../common/settings";
import type { ServerContext } from "./context";
import { migrate } from "./migrations/migrate";
import { lockForServing } from "./serverLock";
import { openSqlite } from "./sqlite";
import { checkFormat } from "./storeFile";
import type { Db, Store } from "./store";

async function signingSecret(db: Db): Promise<string> {
  await db
    .insertInto("secrets")
    .values({ name: "signing", value: randomBytes(32).toString("base64url") })
    .onConflict(taken => taken.doNothing())
    .execute();
  const stored = db.selectFrom("secrets").select("value").where("name", "=", "signing");
  return (await stored.executeTakeFirstOrThrow()).value;
}

export async function openStore({ DATABASE_URL, DATA_DIR }: Settings): Promise<Store> {
  // Imported on demand, so that the embedded store does not pay for the driver in memory.
  if (DATABASE_URL) return (await import("./postgres")).openPostgres(DATABASE_URL);
  checkFormat(DATA_DIR);
  return openSqlite(DATA_DIR);
}

/** Where the store is, without the database's password. */
export function storeName({ DATABASE_URL, DATA_DIR }: Settings): string {
  if (!DATABASE_URL) return `the store in ${DATA_DIR} (DATA_DIR)`;
  const { host, pathname } = new URL(DATABASE_URL);
  return `the database at ${host}${pathname} (DATABASE_URL)`;
}

/** A host with two addresses fails with one error for each, and no message of its own. */
export function reasonOf(error: unknown): string {
  return ((error instanceof AggregateError ? error.errors[0] : error) as Error).message;
}

function cannotOpen(settings: Settings, cause: unknown): Error {
  return new Error(`Cannot open ${storeName(settings)}: ${reasonOf(cause)}`, { cause });
}

/** Keeps other servers off the embedded store until this process ends. PostgreSQL takes several. */
export async function claimStore(settings: Settings): Promise<void> {
  if (settings.DATABASE_URL) return;
  const release = await lockForServing(settings.DATA_DIR).catch((cause: unknown) => {
    throw cannotOpen(settings, cause);
  });
  process.once("exit", release);
}

export async function openContext(
  settings: Settings,
  clock: () => number = Date.now
): Promise<ServerContext> {
  let store: Store | undefined;
  try {
    store = await openStore(settings);
    await migrate(store);
    const secret = await signingSecret(store.db);
    return { settings, store, db: store.db, clock, secret, sendMail: smtpSender(settings) };
  } catch (cause) {
    await store?.close();
    throw cannotOpen(settings, cause);
  }
}
