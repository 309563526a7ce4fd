import { type StoreApi, createStore } from "zustand/vanilla";
import { type OutboxEntry, isWaiting } from "./edits";
import type { StoredMap } from "../../lib/storedMap";
import { upgradeEntry } from "./upgrade";

const NOTICEABLE_WAIT_MS = 1000;
const REPLAY_SHOWN_EVERY_MS = 3000;

export interface OutboxState {
  /** In the order in which they were made. */
  entries: OutboxEntry[];
  /** Edits have been waiting for long enough to be worth pointing out. */
  delayed: boolean;
  /** "failing" if the last attempt did not get through; "replaying" if it did, and more follow. */
  flow: "idle" | "replaying" | "failing";
  /** The id of the photo that is being sent. */
  uploading?: string;
}

/** The outbox's entries: in memory, on disk and on screen. Each write resolves once it is on disk. */
export interface EntryList {
  /** For screens. It trails a long replay, which drawing after every edit would slow many times over. */
  store: StoreApi<OutboxState>;
  entries: () => OutboxEntry[];
  append: (entry: OutboxEntry) => Promise<void>;
  /** Takes in an entry that is on disk already. */
  adopt: (entry: OutboxEntry) => void;
  replace: (changed: OutboxEntry[], flow?: OutboxState["flow"]) => Promise<void>;
  /** Ends their Undo. The disk need not know, since nothing that is read from it can be undone. */
  makeFinal: (ending: OutboxEntry[]) => void;
  remove: (gone: OutboxEntry[]) => Promise<void>;
  stop: () => void;
}

function final(entry: OutboxEntry): OutboxEntry {
  return { ...entry, undoable: undefined };
}

export async function openEntryList(saved: StoredMap<OutboxEntry>): Promise<EntryList> {
  let entries = Object.values(await saved.readAll())
    .map(upgradeEntry)
    .map(final)
    .sort((a, b) => a.position - b.position);
  const store = createStore<OutboxState>(() => ({ entries, delayed: false, flow: "idle" }));
  let progress: ReturnType<typeof setTimeout> | undefined;
  let noticing: ReturnType<typeof setTimeout> | undefined;

  function show(flow = store.getState().flow): void {
    clearTimeout(progress);
    progress = undefined;
    // The seconds for Undo are no delay, for that edit or for those behind it.
    const first = entries.find(isWaiting);
    const anyWaiting = first !== undefined && !first.undoable;
    store.setState(({ delayed }) => ({ entries, flow, delayed: delayed && anyWaiting }));
    if (anyWaiting) {
      noticing ??= setTimeout(() => store.setState({ delayed: true }), NOTICEABLE_WAIT_MS);
    } else {
      clearTimeout(noticing);
      noticing = undefined;
    }
  }

  function adopt(entry: OutboxEntry): void {
    entries = [...entries, entry];
    show();
  }

  show();

  return {
    store,
    entries: () => entries,
    adopt,
    append(entry) {
      adopt(entry);
      return saved.put({ [entry.key]: entry });
    },
    replace(changed, flow) {
      const byKey = Object.fromEntries(changed.map(entry => [entry.key, entry]));
      entries = entries.map(entry => byKey[entry.key] ?? entry);
      const isRoutine = flow === "replaying" && changed.every(entry => entry.state === "sent");
      if (isRoutine && store.getState().flow === flow)
        progress ??= setTimeout(() => show(), REPLAY_SHOWN_EVERY_MS);
      else show(flow);
      return saved.put(byKey);
    },
    makeFinal(ending) {
      entries = entries.map(entry => (ending.includes(entry) ? final(entry) : entry));
      show();
    },
    remove(gone) {
      if (gone.length > 0) {
        entries = entries.filter(entry => !gone.includes(entry));
        show();
      }
      return saved.remove(gone.map(entry => entry.key));
    },
    stop() {
      clearTimeout(progress);
      clearTimeout(noticing);
    },
  };
}
