import { type StoreApi, createStore } from "zustand/vanilla";
import type { Shelf } from "./shelf";

/** One person's half-written forms, by name. */
export interface Drafts {
  store: StoreApi<Record<string, unknown>>;
  /** `undefined` discards the draft. */
  set: (name: string, draft: unknown) => void;
}

export async function openDrafts(shelf: Shelf<unknown>): Promise<Drafts> {
  const saved = await shelf.readAll();
  const store = createStore<Record<string, unknown>>(() => saved);
  return {
    store,
    set(name, draft) {
      if (store.getState()[name] === draft) return;
      store.setState({ [name]: draft });
      void (draft === undefined ? shelf.remove([name]) : shelf.put({ [name]: draft }));
    },
  };
}
