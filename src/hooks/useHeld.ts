import { hashKey, notifyManager } from "@tanstack/react-query";
import { useCallback, useEffect, useMemo, useSyncExternalStore } from "react";
import type { HeldRead } from "../store/cache/heldRead";
import type { ListStart } from "../store/cache/listStart";
import type { Stamped } from "../store/cache/readOptions";
import { useUserSession } from "../store/session/signIn";
import { useLasting } from "./useLasting";
import type { PagedRead } from "./useServerData";

/** Wi-Fi that hangs counts as offline only after ten seconds, which is too long to wait. */
const STALLED_AFTER_MS = 1500;

/** What the device holds of an entry in ALWAYS_HELD. It gives nothing unless `wanted`. */
export function useHeld<Data extends object>(
  { key, restoredLate }: HeldRead<Data>,
  wanted: boolean = true
): (Data & { fetchedAt: number }) | undefined {
  const { cache, restoreLateRows } = useUserSession();
  const reads = cache.queries.getQueryCache();
  const hash = hashKey(key);
  const state = useSyncExternalStore(
    useCallback(notify => reads.subscribe(notifyManager.batchCalls(notify)), [reads]),
    () => (wanted ? reads.get<Data>(hash)?.state : undefined)
  );
  useEffect(() => {
    if (wanted && restoredLate) void restoreLateRows();
  }, [wanted, restoredLate, restoreLateRows]);

  const { data, dataUpdatedAt: fetchedAt = 0 } = state ?? {};
  return useMemo(() => data && { ...data, fetchedAt }, [data, fetchedAt]);
}

/** True while the server is out of reach, or is taking too long over a read that has no rows yet. */
export function useIsStranded({ data, error, fetchStatus }: PagedRead<unknown>): boolean {
  return useLasting(!data && !error, STALLED_AFTER_MS) || fetchStatus === "paused";
}

/**
 * Answers a search from a list that the device holds, when the server does not. `search` must be
 * memoised. With `atOnce`, the held rows also show while the server's are loading.
 */
export function useHeldList<Item>(
  read: PagedRead<Item>,
  list: HeldRead<Stamped<ListStart<Item>>>,
  search: (items: Item[]) => Item[],
  { atOnce = false } = {}
): PagedRead<Item> {
  const stranded = useIsStranded(read);
  const held = useHeld(list, stranded || (atOnce && !read.data && !read.error));
  const found = useMemo(() => held && search(held.answer.items), [held, search]);
  if (!held || !found) return read;

  const partial = held.answer.more;
  const readIsBetter = !read.hasNextPage && (partial || read.dataUpdatedAt > held.fetchedAt);
  if (read.data && readIsBetter) return read;
  // "No match" would be a guess while the server may yet answer, or if the device lacks some rows.
  if (found.length === 0 && (partial || read.fetchStatus !== "paused")) return read;
  return { ...read, data: found, partial, hasNextPage: false, dataUpdatedAt: held.fetchedAt };
}
