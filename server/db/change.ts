import { randomUUID } from "node:crypto";
import type { Actor } from "../../domain/roles";
import type { AuditEntry, AuditFields } from "../../domain/schemas/audit";
import type { ChangeEvent } from "./changeEvents";
import type { ServerContext } from "./context";
import { insertAll } from "./insertAll";
import { prepared } from "./prepared";
import type { Db } from "./store";
import type { AuditRow } from "./tables";

export interface AuditEvent {
  /** `entity.verb`, such as `task.update`. */
  action: string;
  /** Defaults to the first half of the action. */
  entityType?: string;
  entityId: string;
  entityName: string;
  before?: AuditFields;
  after?: AuditFields;
  /** This and `madeAt` default to those of the change. */
  actorId?: string;
  madeAt?: number;
}

/** When and where a change was made, as far as its sender says. */
export interface Origin {
  madeAt?: number;
  deviceId?: string;
}

/** One write transaction, and who it is for. */
export interface Change {
  context: ServerContext;
  tx: Db;
  now: number;
  /** Earlier than `now` for a change that waited offline or was made in Notion. */
  madeAt: number;
  deviceId?: string;
  actor: Actor;
  source: AuditEntry["source"];
  /** Adds an audit entry to this transaction, and returns its `seq`. */
  audit(event: AuditEvent): number;
  /** Tells open screens, once the transaction has committed. */
  announce(event: ChangeEvent): void;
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

/** When a change was made, given that it cannot be older than what it changes. */
export function madeNoEarlierThan({ madeAt, now }: Change, earliest: number): number {
  return Math.min(now, Math.max(madeAt, earliest));
}

/** The one way to change the company's records: the change and its audit entries commit together. */
export async function write<Result>(
  context: ServerContext,
  actor: Actor,
  work: (change: Change) => Promise<Result>,
  source: AuditEntry["source"] = "app",
  origin: Origin = {}
): Promise<Result> {
  const events: ChangeEvent[] = [];
  const result = await context.store.transact(async tx => {
    const now = context.clock();
    const madeAt = Math.min(now, origin.madeAt ?? now);
    const { deviceId } = origin;
    const entries: AuditRow[] = [];
    let { seq } = await latestEntry(tx);
    const audit = (event: AuditEvent): number => {
      const { action, entityId, entityName, before, after } = event;
      entries.push({
        seq: ++seq,
        id: randomUUID(),
        actorId: event.actorId ?? actor.id,
        action,
        entityType: event.entityType ?? action.replace(/\..*/, ""),
        entityId,
        entityName,
        before: before ? JSON.stringify(before) : null,
        after: after ? JSON.stringify(after) : null,
        source,
        at: now,
        madeAt: event.madeAt ?? madeAt,
        deviceId: deviceId ?? null,
      });
      return seq;
    };
    const announce = (event: ChangeEvent): void => void events.push(event);
    const outcome = await work({
      context,
      tx,
      now,
      madeAt,
      deviceId,
      actor,
      source,
      audit,
      announce,
    });
    await insertAll(tx, "audit", entries);
    return outcome;
  });
  if (events.length > 0) context.store.announce(events);
  return result;
}
