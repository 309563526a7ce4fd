import { mapValues } from "es-toolkit/object/mapValues";
import { type StoreApi, createStore } from "zustand/vanilla";
import type { StoredMap } from "../../lib/storedMap";
import type { TaskFields } from "../outbox/taskEdits";

/** One person's half-written forms, by name. */
export interface Drafts {
  store: StoreApi<Record<string, unknown>>;
  /** `undefined` discards the draft. */
  set: (name: string, draft: unknown) => void;
}

/** The drafts that more than their own form has to find. */
export const draftNames = {
  taskEdit: (taskId: string): string => `task/${taskId}`,
  comment: (parentId: string): string => `comment/${parentId}`,
  refused: (recordId: string): string => `refused/${recordId}`,
  photosOf: (draftName: string): string => `${draftName}/photos`,
};

export interface TaskEditDraft {
  changes: Partial<TaskFields>;
  /** What each changed field held for its author. A task that now holds something else is a clash. */
  before: Partial<TaskFields>;
  /** The revision that its author saw. */
  revision: number;
  /** The form's fields at that revision. */
  seen?: TaskFields;
}

/** Version 0.1.0 kept only an edit's new values, so each is put to its author as a clash. */
function upgradeDraft(draft: unknown, name: string): unknown {
  const isOldEdit = /^task\/[\da-f-]{36}$/.test(name) && !("changes" in (draft as object));
  return isOldEdit ? { changes: draft, before: {}, revision: 0 } : draft;
}

export async function openDrafts(storage: StoredMap<unknown>): Promise<Drafts> {
  const saved = mapValues(await storage.readAll(), upgradeDraft);
  const store = createStore<Record<string, unknown>>(() => saved);
  return {
    store,
    set(name, draft) {
      if (store.getState()[name] === draft) return;
      store.setState({ [name]: draft });
      void (draft === undefined ? storage.remove([name]) : storage.put({ [name]: draft }));
    },
  };
}
