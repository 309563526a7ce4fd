import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  type DehydratedState,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  dehydrate,
  focusManager,
  hydrate,
} from "@tanstack/react-query";
import { coalesce } from "../../lib/coalesce";
import type { Stamped } from "./cache";
import { type OwnTasks, cutToFit, isOwnTasksKey } from "./ownTasks";

const CACHE_PREFIX = "cache/";
/** Android reads a row of about 2 MB at most, and a character takes up to three bytes. */
const CHARACTERS_PER_ROW = 600_000;
const ROW_OVERHEAD = 2000;
const PAGES_SAVED = 2;
const SAVE_AT_MOST_EVERY_MS = 1000;

/** A person's own tasks have their own row, so that no amount of browsing pushes them out. */
const ROWS = Object.entries({
  own: isOwnTasksKey,
  recent: (key: QueryKey) => !isOwnTasksKey(key),
});

type SavedRead = DehydratedState["queries"][number];

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === "object" && data !== null && "pages" in data;
}

function worthSaving({ queryKey, state: { data } }: SavedRead): unknown {
  if (isOwnTasksKey(queryKey)) {
    const own = data as Stamped<OwnTasks>;
    return { ...own, answer: cutToFit(own.answer, CHARACTERS_PER_ROW - ROW_OVERHEAD) };
  }
  if (!isPaged(data)) return data;
  return {
    pages: data.pages.slice(0, PAGES_SAVED),
    pageParams: data.pageParams.slice(0, PAGES_SAVED),
  };
}

function textOf(read: SavedRead): string {
  // The last good answer is saved even if the latest fetch failed, which offline it always has.
  const healthy = { status: "success", error: null, fetchFailureReason: null };
  return JSON.stringify({ ...read, state: { ...read.state, ...healthy, data: worthSaving(read) } });
}

/** The most recently fetched reads that fit one row. */
function rowOf(reads: SavedRead[]): string {
  let room = CHARACTERS_PER_ROW;
  const fitting: string[] = [];
  for (const read of reads.sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)) {
    const text = textOf(read);
    if (text.length >= room) continue;
    room -= text.length + 1;
    fitting.push(text);
  }
  return `[${fitting.join()}]`;
}

/** Removes every saved cache on this device, except that of the person named. */
export async function eraseSavedCaches(exceptPersonId?: string): Promise<void> {
  const spared = `${CACHE_PREFIX}${exceptPersonId}/`;
  const keys = (await AsyncStorage.getAllKeys()).filter(
    key => key.startsWith(CACHE_PREFIX) && !key.startsWith(spared)
  );
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

/**
 * Restores a person's cache and keeps saving it. Resolves with how to stop. TanStack's own persister
 * is not used because it stops saving for as long as a phone's clock is set back.
 */
export async function keepCacheSaved(
  queries: QueryClient,
  personId: string,
  onFailure: () => void
): Promise<() => void> {
  const keyOf = (row: string): string => `${CACHE_PREFIX}${personId}/${row}`;

  // A row that cannot be read is only a cache: it is fetched again, and overwritten.
  await Promise.allSettled(
    ROWS.map(async ([row]) => {
      const text = await AsyncStorage.getItem(keyOf(row));
      if (text) hydrate(queries, { mutations: [], queries: JSON.parse(text) as SavedRead[] });
    })
  );

  const written = new Map<string, string>();
  function save(): void {
    const { queries: reads } = dehydrate(queries, {
      shouldDehydrateQuery: read => read.state.data !== undefined && read.meta?.saved === true,
    });
    for (const [row, holds] of ROWS) {
      const held = reads.filter(read => holds(read.queryKey));
      const version = held.map(read => read.queryHash + read.state.dataUpdatedAt).join();
      if (written.get(row) === version) continue;
      written.set(row, version);
      AsyncStorage.setItem(keyOf(row), rowOf(held)).catch(onFailure);
    }
  }

  const saving = coalesce(save, SAVE_AT_MOST_EVERY_MS);
  const stops = [
    queries.getQueryCache().subscribe(({ type }) => {
      if (type === "updated" || type === "removed") saving.run();
    }),
    // The system may end a sleeping app without warning.
    focusManager.subscribe(awake => awake || save()),
    saving.stop,
  ];
  return () => stops.forEach(stop => stop());
}
