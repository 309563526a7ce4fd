import { LIMITS } from "../../../domain/limits";
import { type ServerError, isRejection } from "../../api/serverError";
import { isAsGoodAsSent, refusalIn } from "./answers";
import { nextBatch } from "./batches";
import { type OutboxEntry, isInLine } from "./edits";
import type { EntryList } from "./outboxEntries";
import { withoutReplacedAssignments } from "./replacedAssignments";
import type { Outcome } from "./sendEntry";

export interface Transport {
  send: (entry: OutboxEntry, signal?: AbortSignal) => Promise<unknown>;
  sendBatch: (entries: OutboxEntry[]) => Promise<Outcome[]>;
}

interface OutboxParts {
  list: EntryList;
  isClosed: () => boolean;
  /** Resolves once every edit so far is on disk. */
  written: () => Promise<void>;
  /** Records the server's last word on an edit. */
  conclude: (entry: OutboxEntry, answer: unknown, refusal?: ServerError) => Promise<void>;
}

/** Each resolves to whether the queue may go on at once. */
export interface Attempts {
  /** Sends one edit by itself. */
  attempt: (entry: OutboxEntry, signal?: AbortSignal) => Promise<boolean>;
  /** Sends the first edit in line, with those behind it that can go in the same request. */
  attemptInLine: (first: OutboxEntry) => Promise<boolean>;
}

export function createAttempts(
  { send, sendBatch }: Transport,
  { list, isClosed, written, conclude }: OutboxParts
): Attempts {
  const { store, entries } = list;
  const noteLineFailing = (): void => store.setState({ entries: entries(), flow: "failing" });
  let batchSize: number = LIMITS.writesPerBatch;

  /** On a link too weak for it, a batch of the same size would time out again before every edit. */
  function noteBatchFailing(): void {
    batchSize = Math.floor(batchSize / 2);
    noteLineFailing();
  }

  async function record(entry: OutboxEntry, outcome: Outcome): Promise<boolean> {
    // Once closed, the edit stays on disk as it was, and its key makes the next sending harmless.
    if (isClosed()) return false;
    const { answer, failure = refusalIn(entry, answer) } = outcome;
    // Dealt with meanwhile. One that was skipped but got through after all counts as sent.
    const state = entries().find(({ key }) => key === entry.key)?.state;
    if (!state || state === "sent" || (failure && state === "rejected")) return true;

    if (failure && !isRejection(failure)) {
      if (entry.photoId) await list.replace([{ ...entry, problem: failure.message }]);
      else noteLineFailing();
      return false;
    }
    await conclude(entry, answer, failure && !isAsGoodAsSent(entry, failure) ? failure : undefined);
    if (!entries().some(isInLine)) batchSize = LIMITS.writesPerBatch;
    return true;
  }

  async function attempt(entry: OutboxEntry, signal?: AbortSignal): Promise<boolean> {
    await written();
    if (isClosed()) return false;
    const call = withoutReplacedAssignments(entry, entries());
    if (!call) return record(entry, {});
    const outcome = await send({ ...entry, call }, signal).then(
      answer => ({ answer }),
      (failure: Error) => ({ failure })
    );
    return record(entry, outcome);
  }

  async function attemptInLine(first: OutboxEntry): Promise<boolean> {
    // After a failure the first edit goes alone, so a link too weak for a batch still gets somewhere.
    const batch = store.getState().flow === "failing" ? [] : nextBatch(entries(), batchSize);
    if (batch.length < 2) return attempt(first);
    await written();
    if (isClosed()) return false;
    // Even a refusal of the whole request says nothing about the edits in it.
    const outcomes = await sendBatch(batch.map(({ entry, call }) => ({ ...entry, call }))).catch(
      noteBatchFailing
    );
    if (!outcomes) return false;
    for (const [index, { entry }] of batch.entries()) {
      const outcome = outcomes[index];
      if (outcome && !(await record(entry, outcome))) return false;
    }
    return true;
  }

  return { attempt, attemptInLine };
}
