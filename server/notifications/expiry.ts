import { setImmediate } from "node:timers/promises";
import { chunk } from "es-toolkit/array";
import { sql } from "kysely";
import type { ServerContext } from "../db/context";
import { isAmong } from "../db/sqlParts";
import { inInbox } from "./scope";

const PEOPLE_PER_BATCH = 20;

/** This is more audit entries than are written while a clock is briefly wrong. */
export const RECENT_ENTRIES = 1000;

/**
 * Removes what has left the inbox and no longer matters. Its age is judged by a time that the audit
 * log has well passed, so that a clock which jumps ahead empties nobody's inbox.
 */
export async function removeExpired({ db, store, clock }: ServerContext): Promise<void> {
  const settled = await db
    .selectFrom("audit")
    .select("at")
    .orderBy("seq", "desc")
    .limit(1)
    .offset(RECENT_ENTRIES)
    .executeTakeFirst();
  if (!settled) return;
  const expired = sql<boolean>`not (${inInbox(Math.min(settled.at, clock()))})`;
  const people = await db.selectFrom("users").select("id").execute();
  for (const some of chunk(people, PEOPLE_PER_BATCH)) {
    const ids = some.map(person => person.id);
    await store.transact(tx =>
      tx
        .deleteFrom("notifications")
        .where(isAmong("userId", ids))
        .where(expired)
        .where("matters", "=", 0)
        .execute()
    );
    await setImmediate();
  }
}
