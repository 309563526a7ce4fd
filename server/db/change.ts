import { randomUUID } from "node:crypto";
import type { Actor } from "../../domain/roles";
import type { AuditEntry, AuditFields } from "../../domain/schemas/audit";
import type { Nudge } from "../live/nudge";
import type { Site } from "../site";
import { insertAll } from "./insertAll";
import { prepared } from "./prepared";
import type { Db } from "./store";
import type { AuditRow } from "./tables";

export interface Happening {
  /** `entity.verb`, such as `task.update`. */
  action: string;
  /** Defaults to the first half of the action. */
  entityType?: string;
  entityId: string;
  entityName: string;
  before?: AuditFields;
  after?: AuditFields;
}

/** One write transaction, and who it is for. */
export interface Change {
  site: Site;
  tx: Db;
  now: number;
  actor: Actor;
  source: AuditEntry["source"];
  /** Adds an audit entry to this transaction, and returns its `seq`. */
  audit(happening: Happening): number;
  /** Tells open screens, once the transaction has committed. */
  nudge(nudge: Nudge): void;
}

const lastEntry = prepared((db, _: object) =>
  db
    .selectFrom("audit")
    .select(["seq", "id"])
    .orderBy("seq", "desc")
    .limit(eb => eb.lit(1))
);

export async function latestEntry(db: Db): Promise<{ seq: number; id: string }> {
  return (await lastEntry(db, {}))[0] ?? { seq: 0, id: "" };
}

/** The one way to change the company's records: the change and its audit entries commit together. */
export async function write<Result>(
  site: Site,
  actor: Actor,
  work: (change: Change) => Promise<Result>,
  source: AuditEntry["source"] = "app"
): Promise<Result> {
  const nudges: Nudge[] = [];
  const result = await site.store.transact(async tx => {
    const now = site.clock();
    const entries: AuditRow[] = [];
    let { seq } = await latestEntry(tx);
    const audit = ({
      action,
      entityType,
      entityId,
      entityName,
      before,
      after,
    }: Happening): number => {
      entries.push({
        seq: ++seq,
        id: randomUUID(),
        actorId: actor.id,
        action,
        entityType: entityType ?? action.replace(/\..*/, ""),
        entityId,
        entityName,
        before: before ? JSON.stringify(before) : null,
        after: after ? JSON.stringify(after) : null,
        source,
        at: now,
      });
      return seq;
    };
    const outcome = await work({
      site,
      tx,
      now,
      actor,
      source,
      audit,
      nudge: one => nudges.push(one),
    });
    await insertAll(tx, "audit", entries);
    return outcome;
  });
  if (nudges.length > 0) site.store.announce(nudges);
  return result;
}
