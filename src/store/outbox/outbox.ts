import type { StoreApi } from "zustand/vanilla";
import { refusedEntries, splitMove } from "./answers";
import { type Transport, createAttempts } from "./attempts";
import { type Edit, type OutboxEntry, isInLine, isWaiting, newEntry, touches } from "./edits";
import { createRetryQueue } from "./retryQueue";
import { type OutboxState, openEntryList } from "./outboxEntries";
import { type UndoPeriods, createUndoPeriods } from "./undoPeriods";
import { createUploadQueue } from "./uploadQueue";
import type { Clock } from "../../lib/clock";
import type { StoredMap } from "../../lib/storedMap";

const SENT_EDITS_KEPT = 300;
const SKIPPED = { status: 0, message: "You skipped it, as the server kept failing on it." };

export interface Outbox {
  store: StoreApi<OutboxState>;
  /** Shows the edit at once, and resolves when it is on disk. A second create of one id is ignored. */
  add: (edit: Edit) => Promise<void>;
  /** Queues edits in place of rejected ones, whose photos are left for their new owner. */
  replace: (rejected: OutboxEntry[], edits: Edit[]) => Promise<void>;
  /** Takes an edit back, if it is still undoable. */
  undo: (key: string) => Promise<void>;
  endUndo: UndoPeriods["end"];
  /** Tries whatever waits now, without sitting out the backoff. */
  retry: () => void;
  /** The edit that is sent next, and that all the others wait for. */
  firstInLine: () => OutboxEntry | undefined;
  /** Treats a waiting edit as rejected, so that one the server keeps failing on stops no others. */
  skip: (key: string) => Promise<void>;
  /** Forgets a rejected edit, or gives up on an upload, even one that is under way. */
  dismiss: (key: string) => Promise<void>;
  /** Follows what another browser tab has done with an edit: queued, settled or (with no entry) dropped it. */
  follow: (key: string, theirs?: OutboxEntry) => Promise<void>;
  editsSent: () => number;
  /** Sent edits belong with the cache, and go when it does. */
  forgetSent: () => Promise<void>;
  close: () => Promise<void>;
}

export interface OutboxOptions extends Transport {
  saved: StoredMap<OutboxEntry>;
  clock: Clock;
  newKey: () => string;
  restMs: (failuresInARow: number) => number;
  /** The server has accepted or rejected the edit. */
  onAnswered: (entry: OutboxEntry) => void;
  /** The edit will never be sent again, so whatever it holds on to can go. */
  onReleased: (entry: OutboxEntry) => void;
}

/** One person's unsent edits. It exists only once they have been read, so none can be overtaken. */
export async function openOutbox(options: OutboxOptions): Promise<Outbox> {
  const { saved, clock, newKey, restMs, onAnswered, onReleased } = options;
  const list = await openEntryList(saved);
  const { store, entries, remove } = list;
  let editsSent = entries().reduce((most, entry) => Math.max(most, entry.sentAs ?? 0), 0);
  let closed = false;

  const firstInLine = (): OutboxEntry | undefined => entries().find(isInLine);
  const entryAt = (key: string): OutboxEntry | undefined =>
    entries().find(entry => entry.key === key);
  const sentEntries = (): OutboxEntry[] => entries().filter(entry => entry.state === "sent");

  /** Records the server's answer to the first of these, and what follows from it for the rest. */
  function settle(answered: OutboxEntry, ...others: OutboxEntry[]): Promise<void> {
    const settled = [answered, ...others];
    const next = entries().find(
      entry => isInLine(entry) && !settled.some(({ key }) => key === entry.key)
    );
    const flow = next && !next.undoable ? "replaying" : "idle";
    const saving = list.replace(settled, answered.photoId ? undefined : flow);
    onAnswered(answered);
    return saving;
  }

  async function accept(entry: OutboxEntry, answer?: unknown): Promise<void> {
    const [applied, left] = splitMove(entry, answer);
    const sent: OutboxEntry = {
      ...applied,
      state: "sent",
      sentAs: ++editsSent,
      problem: undefined,
    };
    if (left && !entryAt(left.key)) {
      void list.append(left);
      onAnswered(left);
    }
    await settle(sent);
    onReleased(sent);
    if (entries().some(isWaiting)) return;
    await remove(sentEntries().filter(old => (old.sentAs ?? 0) <= editsSent - SENT_EDITS_KEPT));
  }

  const { attempt, attemptInLine } = createAttempts(options, {
    list,
    isClosed: () => closed,
    written: saved.written,
    async conclude(entry, answer, refusal) {
      if (refusal) await settle(...refusedEntries(entry, refusal, entries()));
      else await accept(entry, answer);
      if (entry.creates) uploadQueue.run();
    },
  });
  const uploadQueue = createUploadQueue(list, attempt, restMs);
  const nextEdit = (): OutboxEntry | undefined =>
    firstInLine()?.undoable ? undefined : firstInLine();
  const editQueue = createRetryQueue({ next: nextEdit, attempt: attemptInLine, restMs });
  const undoPeriods = createUndoPeriods(list, editQueue.run);

  function retry(): void {
    editQueue.run();
    uploadQueue.run();
  }

  function add(edit: Edit): Promise<void> {
    const isRepeat = (entry: OutboxEntry): boolean =>
      entry.state !== "rejected" && entry.creates === edit.creates;
    if (edit.creates && entries().some(isRepeat)) return saved.written();
    // A further change to the same record builds on the earlier one, which can then not be undone.
    undoPeriods.end(({ kind, about }) => kind === edit.kind && about.some(id => touches(edit, id)));
    const entry = newEntry(edit, newKey(), entries(), clock);
    const saving = list.append(entry);
    undoPeriods.start(entry);
    (edit.photoId ? uploadQueue : editQueue).run();
    return saving;
  }

  retry();

  return {
    store,
    retry,
    firstInLine,
    async undo(key) {
      await remove(entries().filter(entry => entry.key === key && entry.undoable));
      retry();
    },
    endUndo: undoPeriods.end,
    async skip(key) {
      const entry = entryAt(key);
      if (entry?.state === "waiting") await settle(...refusedEntries(entry, SKIPPED, entries()));
      retry();
    },
    async follow(key, theirs) {
      const ours = entryAt(key);
      if (!ours && theirs && theirs.state !== "sent") {
        // Both tabs send it, since either may be closed. Its key applies it once.
        list.adopt(theirs);
        undoPeriods.start(theirs);
        retry();
      }
      if (!ours || ours.state === "sent" || ours.state === theirs?.state) return;
      if (!theirs) await remove([ours]);
      else if (theirs.state === "sent") await accept({ ...ours, about: theirs.about });
      else if (theirs.state === "rejected") await settle(theirs);
      if (ours.undoable) retry();
    },
    editsSent: () => editsSent,
    forgetSent: () => remove(sentEntries()),
    add,
    replace(rejected, edits) {
      // The new edits reach the disk first, so that being closed in between loses nothing.
      edits.forEach(add);
      return remove(entries().filter(entry => rejected.some(({ key }) => key === entry.key)));
    },
    async dismiss(key) {
      const gone = entries().filter(entry => entry.key === key);
      const removing = remove(gone);
      uploadQueue.abort(key);
      await removing;
      gone.forEach(onReleased);
    },
    close() {
      closed = true;
      editQueue.stop();
      uploadQueue.stop();
      undoPeriods.stop();
      list.stop();
      return saved.written();
    },
  };
}
