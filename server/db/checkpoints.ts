import { sql } from "kysely";
import type { Db } from "./store";

const PAGES_WORTH_IT = 500;
/** Long enough for the calls that waited behind a commit to be answered first. */
const DELAY_MS = 20;

async function checkpointIfDue(db: Db, checkInPlace: () => void): Promise<void> {
  const { rows } = await sql<{ log: number; checkpointed: number }>`
    pragma wal_checkpoint(noop)`.execute(db);
  if (rows.some(({ log, checkpointed }) => log - checkpointed >= PAGES_WORTH_IT)) {
    checkInPlace();
    await sql`pragma wal_checkpoint(passive)`.execute(db);
    checkInPlace();
  }
}

/**
 * SQLite would fold its log into the store within the commit that fills it, and so add half to the
 * time for which a large write holds everyone up. This does it a moment later.
 */
export function checkpointsFor(db: Db, checkInPlace: () => void): { soon(): void; cancel(): void } {
  let timer: NodeJS.Timeout | undefined;
  let immediate: NodeJS.Immediate | undefined;
  const run = (): void => {
    timer = undefined;
    // The log keeps every commit, so a failure only leaves the work for next time.
    checkpointIfDue(db, checkInPlace).catch(() => {});
  };
  // A timer that fell due during a long write would otherwise run ahead of the waiting calls.
  const runAfterWaitingCalls = (): void => void (immediate = setImmediate(run));
  return {
    soon: () => void (timer ??= setTimeout(runAfterWaitingCalls, DELAY_MS)),
    cancel: () => {
      clearTimeout(timer);
      clearImmediate(immediate);
    },
  };
}
