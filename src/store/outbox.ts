import { type StoreApi, createStore } from "zustand/vanilla";
import { ErrorCode } from "../../domain/errors";
import { isRejection } from "../api/serverError";
import { type Edit, type OutboxEntry, isWaiting, touches } from "./edits";
import { createLane } from "./lane";
import type { Shelf } from "./shelf";

const SENT_EDITS_KEPT = 300;
const NOTICEABLE_WAIT_MS = 1000;

export interface OutboxState {
  /** In the order in which they were made. */
  entries: OutboxEntry[];
  /** Edits have been waiting for long enough to be worth pointing out. */
  delayed: boolean;
  /** The edit at the head of the queue did not get through the last time that it was tried. */
  failing: boolean;
}

export interface Outbox {
  store: StoreApi<OutboxState>;
  /** Shows the edit at once, and resolves when it is on disk. A second create of one id is ignored. */
  add: (edit: Edit) => Promise<void>;
  /** Tries whatever waits now, without sitting out the backoff. */
  retry: () => void;
  /** Forgets a rejected edit, or gives up on an upload. */
  dismiss: (key: string) => Promise<void>;
  editsSent: () => number;
  /** Sent edits belong with the cache, and go when it does. */
  forgetSent: () => Promise<void>;
  close: () => Promise<void>;
}

export interface OutboxOptions {
  shelf: Shelf<OutboxEntry>;
  newKey: () => string;
  restMs: (failuresInARow: number) => number;
  send: (entry: OutboxEntry) => Promise<unknown>;
  /** The server has accepted or rejected the edit. */
  onAnswered: (entry: OutboxEntry) => void;
  /** The edit will never be sent again, so whatever it holds on to can go. */
  onReleased: (entry: OutboxEntry) => void;
}

/** One person's unsent edits. It exists only once they have been read, so none can be overtaken. */
export async function openOutbox(options: OutboxOptions): Promise<Outbox> {
  const { shelf, newKey, restMs, send, onAnswered, onReleased } = options;
  const saved = Object.values(await shelf.readAll()).sort((a, b) => a.position - b.position);
  const store = createStore<OutboxState>(() => ({
    entries: saved,
    delayed: false,
    failing: false,
  }));
  const entries = (): OutboxEntry[] => store.getState().entries;
  const failedUploads = new Map<string, number>();
  let editsSent = saved.reduce((most, entry) => Math.max(most, entry.sentAs ?? 0), 0);
  let noticing: ReturnType<typeof setTimeout> | undefined;
  let closed = false;

  function show(next: OutboxEntry[]): void {
    const anyWaiting = next.some(isWaiting);
    store.setState(({ delayed }) => ({ entries: next, delayed: delayed && anyWaiting }));
    if (anyWaiting) {
      noticing ??= setTimeout(() => store.setState({ delayed: true }), NOTICEABLE_WAIT_MS);
    } else {
      clearTimeout(noticing);
      noticing = undefined;
    }
  }

  function replace(...changed: OutboxEntry[]): Promise<void> {
    const byKey = Object.fromEntries(changed.map(entry => [entry.key, entry]));
    show(entries().map(entry => byKey[entry.key] ?? entry));
    return shelf.put(byKey);
  }

  function remove(gone: OutboxEntry[]): Promise<void> {
    if (gone.length > 0) show(entries().filter(entry => !gone.includes(entry)));
    return shelf.remove(gone.map(entry => entry.key));
  }

  const sentEntries = (): OutboxEntry[] => entries().filter(entry => entry.state === "sent");

  async function accept(entry: OutboxEntry): Promise<void> {
    const sent: OutboxEntry = { ...entry, state: "sent", sentAs: ++editsSent, problem: undefined };
    const saving = replace(sent);
    onAnswered(sent);
    await saving;
    onReleased(sent);
    if (entries().some(isWaiting)) return;
    await remove(sentEntries().filter(old => (old.sentAs ?? 0) <= editsSent - SENT_EDITS_KEPT));
  }

  async function reject(entry: OutboxEntry, problem: string): Promise<void> {
    const rejected: OutboxEntry = { ...entry, state: "rejected", problem };
    const orphans = entries()
      .filter(other => other.key !== entry.key && isWaiting(other))
      .filter(other => entry.creates && touches(other, entry.creates))
      .map((orphan): OutboxEntry => ({
        ...orphan,
        state: "rejected",
        problem: `It depended on this, which was not saved: ${entry.summary}`,
      }));
    const saving = replace(rejected, ...orphans);
    onAnswered(rejected);
    await saving;
  }

  async function noteFailure(entry: OutboxEntry, problem: string): Promise<void> {
    if (!entry.photoId) return store.setState({ failing: true });
    failedUploads.set(entry.key, (failedUploads.get(entry.key) ?? 0) + 1);
    await replace({ ...entry, problem });
  }

  async function attempt(entry: OutboxEntry): Promise<boolean> {
    await shelf.written();
    if (closed) return false;
    const failure = await send(entry).then(
      () => undefined,
      (error: Error) => error
    );
    // Once closed, the edit stays on disk as it was, and its key makes the next sending harmless.
    if (closed) return false;
    if (!entries().some(({ key }) => key === entry.key)) return true;

    const refusal = isRejection(failure) ? failure : undefined;
    if (failure && !refusal) {
      await noteFailure(entry, failure.message);
      return false;
    }
    if (!entry.photoId && store.getState().failing) store.setState({ failing: false });
    if (refusal && refusal.code !== ErrorCode.AlreadyApplied) await reject(entry, refusal.message);
    else await accept(entry);
    if (entry.creates) uploadLane.run();
    return true;
  }

  /** The photo that has failed least, among those whose record the server already has. */
  function nextUpload(): OutboxEntry | undefined {
    const waiting = entries().filter(isWaiting);
    const failures = (upload: OutboxEntry): number => failedUploads.get(upload.key) ?? 0;
    return waiting
      .filter(entry => entry.photoId)
      .filter(upload => !waiting.some(({ creates }) => creates && upload.about.includes(creates)))
      .sort((a, b) => failures(a) - failures(b))[0];
  }

  // Photos have a lane of their own, so that a slow or failing upload holds up no other edit.
  const uploadLane = createLane({ next: nextUpload, attempt, restMs });
  const editLane = createLane({
    next: () => entries().find(entry => isWaiting(entry) && !entry.photoId),
    attempt,
    restMs,
  });

  function retry(): void {
    editLane.run();
    uploadLane.run();
  }

  show(saved);
  retry();

  return {
    store,
    retry,
    editsSent: () => editsSent,
    forgetSent: () => remove(sentEntries()),
    add(edit) {
      const isRepeat = (entry: OutboxEntry): boolean =>
        entry.state !== "rejected" && entry.creates === edit.creates;
      if (edit.creates && entries().some(isRepeat)) return shelf.written();
      const entry: OutboxEntry = {
        ...edit,
        key: newKey(),
        position: (entries().at(-1)?.position ?? 0) + 1,
        queuedAt: new Date().toISOString(),
        state: "waiting",
      };
      if (!closed) show([...entries(), entry]);
      const saving = shelf.put({ [entry.key]: entry });
      (edit.photoId ? uploadLane : editLane).run();
      return saving;
    },
    async dismiss(key) {
      const gone = entries().filter(entry => entry.key === key);
      await remove(gone);
      gone.forEach(onReleased);
    },
    close() {
      closed = true;
      editLane.stop();
      uploadLane.stop();
      clearTimeout(noticing);
      return shelf.written();
    },
  };
}
