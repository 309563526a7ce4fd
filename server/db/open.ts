import { randomBytes } from "node:crypto";
import type { Settings } from "../settings";
import type { Site } from "../site";
import { migrate } from "./migrate";
import { openSqlite } from "./sqlite";
import type { Db } from "./store";

async function signingSecret(db: Db): Promise<string> {
  await db
    .insertInto("secrets")
    .values({ name: "signing", value: randomBytes(32).toString("base64url") })
    .onConflict(clash => clash.doNothing())
    .execute();
  const stored = db.selectFrom("secrets").select("value").where("name", "=", "signing");
  return (await stored.executeTakeFirstOrThrow()).value;
}

export async function openSite(settings: Settings, clock: () => number = Date.now): Promise<Site> {
  // Imported on demand, so that the embedded store does not pay for the driver in memory.
  const store = settings.DATABASE_URL
    ? (await import("./postgres")).openPostgres(settings.DATABASE_URL)
    : openSqlite(settings.DATA_DIR);
  try {
    await migrate(store);
    return { settings, store, db: store.db, clock, secret: await signingSecret(store.db) };
  } catch (error) {
    await store.close();
    throw error;
  }
}
