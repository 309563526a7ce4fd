import { type StoreApi, createStore } from "zustand/vanilla";
import type { StoredMap } from "../../lib/storedMap";

/** One person's half-written forms, by name. */
export interface Drafts {
  store: StoreApi<Record<string, unknown>>;
  /** `undefined` discards the draft. */
  set: (name: string, draft: unknown) => void;
}

export async function openDrafts(storage: StoredMap<unknown>): Promise<Drafts> {
  const saved = await storage.readAll();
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
