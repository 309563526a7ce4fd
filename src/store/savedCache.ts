import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { DehydratedState, InfiniteData, Query, QueryClient } from "@tanstack/react-query";
import { type PersistedClient, persistQueryClient } from "@tanstack/react-query-persist-client";
import type { Stamped } from "./cache";
import { type OwnTasks, cutToFit, isOwnTasksKey } from "./ownTasks";

const CACHE_PREFIX = "cache/";
/** Android reads a row of about 2 MB at most, and a character takes up to three bytes. */
const CHARACTERS_PER_ROW = 600_000;
const ROW_OVERHEAD = 2000;
const PAGES_SAVED = 2;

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

function trimmed(read: SavedRead): SavedRead {
  // The last good answer is saved even if the latest fetch failed, which offline it always has.
  const healthy = { status: "success", error: null, fetchFailureReason: null } as const;
  return { ...read, state: { ...read.state, ...healthy, data: worthSaving(read) } };
}

/** The most recently fetched reads that fit one row. */
function serialize(saved: PersistedClient): string {
  let room = CHARACTERS_PER_ROW;
  const queries = saved.clientState.queries
    .map(trimmed)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter(read => {
      const size = JSON.stringify(read).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
  return JSON.stringify({ ...saved, clientState: { mutations: [], queries } });
}

/** Removes every saved cache on this device, except that of the person named. */
export async function eraseSavedCaches(exceptPersonId?: string): Promise<void> {
  const spared = `${CACHE_PREFIX}${exceptPersonId}/`;
  const keys = (await AsyncStorage.getAllKeys()).filter(
    key => key.startsWith(CACHE_PREFIX) && !key.startsWith(spared)
  );
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

/** Restores a person's cache and keeps saving it. Resolves with how to stop. */
export async function keepCacheSaved(
  queries: QueryClient,
  personId: string,
  onFailure: () => void
): Promise<() => void> {
  let stopped = false;

  function saveRow(name: string, belongs: (read: Query) => boolean): [() => void, Promise<void>] {
    return persistQueryClient({
      queryClient: queries,
      maxAge: Infinity,
      dehydrateOptions: {
        shouldDehydrateQuery: read =>
          read.state.data !== undefined && read.meta?.saved === true && belongs(read),
      },
      persister: createAsyncStoragePersister({
        key: `${CACHE_PREFIX}${personId}/${name}`,
        serialize,
        storage: {
          getItem: key => AsyncStorage.getItem(key),
          removeItem: key => AsyncStorage.removeItem(key),
          // Saving is throttled, so the last write can come due after a sign-out.
          setItem: async (key, row) => stopped || AsyncStorage.setItem(key, row).catch(onFailure),
        },
      }),
    });
  }

  // A person's own tasks have their own row, so that no amount of browsing pushes them out.
  const rows = [
    saveRow("own", read => isOwnTasksKey(read.queryKey)),
    saveRow("recent", read => !isOwnTasksKey(read.queryKey)),
  ];
  await Promise.allSettled(rows.map(([, restored]) => restored));
  return () => {
    stopped = true;
    for (const [stop] of rows) stop();
  };
}
