import { type OutboxEntry, isWaiting } from "./edits";
import type { EntryList } from "./outboxEntries";
import { type RetryQueue, createRetryQueue } from "./retryQueue";

export interface UploadQueue extends RetryQueue {
  /** Stops this upload, if it is the one under way. */
  abort: (key: string) => void;
}

/** Photos have a queue of their own, so that a slow or failing upload holds up no other edit. */
export function createUploadQueue(
  { store, entries }: EntryList,
  send: (entry: OutboxEntry, signal: AbortSignal) => Promise<boolean>,
  restMs: (failuresInARow: number) => number
): UploadQueue {
  const failuresByKey = new Map<string, number>();
  const failures = (upload: OutboxEntry): number => failuresByKey.get(upload.key) ?? 0;
  let underWay: { key: string; stop: AbortController } | undefined;

  async function attempt(entry: OutboxEntry): Promise<boolean> {
    underWay = { key: entry.key, stop: new AbortController() };
    store.setState({ uploading: entry.photoId });
    const dealtWith = await send(entry, underWay.stop.signal);
    if (!dealtWith) failuresByKey.set(entry.key, failures(entry) + 1);
    store.setState({ uploading: undefined });
    return dealtWith;
  }

  /** The photo that has failed least, among those whose record the server already has. */
  function next(): OutboxEntry | undefined {
    const waiting = entries().filter(isWaiting);
    return waiting
      .filter(entry => entry.photoId)
      .filter(upload => !waiting.some(({ creates }) => creates && upload.about.includes(creates)))
      .sort((a, b) => failures(a) - failures(b))[0];
  }

  return {
    ...createRetryQueue({ next, attempt, restMs }),
    abort(key) {
      if (underWay?.key === key) underWay.stop.abort();
    },
  };
}
