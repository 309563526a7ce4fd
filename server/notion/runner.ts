import { randomUUID } from "node:crypto";
import { setImmediate } from "node:timers/promises";
import { Refusal } from "../common/refusal";
import type { ServerContext } from "../db/context";
import { type Connection, NotionError, isLongPause } from "./connection";
import { PEOPLE_HIDDEN } from "./people";
import { requeueDeferred, syncBatch } from "./batch";
import type { Run } from "./run";
import { type SyncRow, QueueRank } from "../db/tables/notion";

/** An edit must arrive within five minutes, and the run itself takes some of that time. */
export const RUN_EVERY_MS = 4 * 60_000;
/** A run that dies holds up the next for this long. It must outlast any request or single wait. */
const LEASE_MS = 60_000;
const RENEW_AFTER_MS = 15_000;

/** The settings were saved, or another process has taken over. */
class Superseded extends Error {}

export function readSync({ db }: ServerContext): Promise<SyncRow | undefined> {
  return db.selectFrom("notionSync").selectAll().executeTakeFirst();
}

export function isRunning(sync: SyncRow | undefined, now: number): boolean {
  return sync !== undefined && (sync.wanted === 1 || sync.leaseUntil > now);
}

async function claimLease(context: ServerContext): Promise<SyncRow | undefined> {
  const now = context.clock();
  return context.db
    .updateTable("notionSync")
    .set({ leaseOwner: randomUUID(), leaseUntil: now + LEASE_MS, wanted: 0 })
    .where("leaseUntil", "<=", now)
    .where(eb => eb.or([eb("wanted", "=", 1), eb("nextRunAt", "<=", now)]))
    .returningAll()
    .executeTakeFirst();
}

async function runWithLease(
  context: ServerContext,
  connection: Connection,
  closing: AbortSignal,
  claimed: SyncRow
): Promise<void> {
  const { leaseOwner, version, actorId } = claimed;
  const leased = context.db.updateTable("notionSync").where("leaseOwner", "=", leaseOwner);
  const current = leased.where("version", "=", version);
  connection.nextRequestAt = Math.max(connection.nextRequestAt, claimed.pausedUntil);

  async function heartbeat(): Promise<void> {
    await setImmediate();
    closing.throwIfAborted();
    const sync = await readSync(context);
    if (sync?.leaseOwner !== leaseOwner || sync.version !== version) throw new Superseded();
    const leaseUntil = context.clock() + LEASE_MS;
    const pausedUntil = connection.nextRequestAt;
    const newPause = pausedUntil > sync.pausedUntil && isLongPause(pausedUntil, context.clock());
    if (!newPause && leaseUntil - sync.leaseUntil < RENEW_AFTER_MS) return;
    await leased.set({ leaseUntil, pausedUntil }).execute();
  }

  const run: Run = {
    context,
    actorId,
    heartbeat,
    notion: connection.open(heartbeat),
    missed: new Set(),
    nextRunAt: 0,
    rowsTried: 0,
    failures: [],
  };
  try {
    for (let more = true; more;) {
      const asked = await current
        .set({ wanted: 0 })
        .where("wanted", "=", 1)
        .returning("id")
        .execute();
      const restarted = asked.length > 0 || run.nextRunAt === 0;
      const full = restarted || context.clock() >= run.nextRunAt;
      if (full) {
        run.nextRunAt = context.clock() + RUN_EVERY_MS;
        run.missed.clear();
        run.workspaceFull = undefined;
      }
      if (restarted) await requeueDeferred(run, QueueRank.NextRun);
      more = await syncBatch(run, full);
      const { nextRunAt, peopleHidden, workspaceFull } = run;
      const lastError = workspaceFull?.message ?? (peopleHidden ? PEOPLE_HIDDEN : null);
      await current
        .set({ lastSyncAt: context.clock(), lastError, ...(!more && { nextRunAt }) })
        .execute();
    }
  } catch (error) {
    // The run stays due, so whoever comes next takes it up.
    if (closing.aborted || error instanceof Superseded) return;
    const understood = error instanceof NotionError || error instanceof Refusal;
    const lastError = understood ? error.message : "The sync failed. The server's log says why.";
    await current.set({ lastError, nextRunAt: run.nextRunAt }).execute();
    if (!understood) throw error;
  } finally {
    await leased
      .set({ leaseOwner: null, leaseUntil: 0, pausedUntil: connection.nextRequestAt })
      .execute();
  }
}

/** Runs the sync if it is due or wanted, unless some process already is. */
export async function syncIfDue(
  context: ServerContext,
  connection: Connection,
  closing: AbortSignal
): Promise<void> {
  const claimed = closing.aborted ? undefined : await claimLease(context);
  if (claimed) await runWithLease(context, connection, closing, claimed);
}
