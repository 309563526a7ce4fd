import { sql } from "kysely";
import { prepared } from "./prepared";
import type { Db } from "./store";

/**
 * A point in the store's history. A store that has gone back, by a restore or a failover, gives
 * the same numbers to other entries, so only the entry's random id shows that the point is still there.
 */
export interface AuditMark {
  seq: number;
  id: string;
}

const findEntry = prepared((db, { seq }: { seq: number }) =>
  db
    .selectFrom("audit")
    .select("id")
    .where("seq", "=", sql<number>`cast(${seq} as bigint)`)
);

/** False if the store has lost this entry, and with it something that a copy may have read. */
export async function isStillLogged(db: Db, { seq, id }: AuditMark): Promise<boolean> {
  return (await findEntry(db, { seq }))[0]?.id === id;
}
