import {
  type FetchStatus,
  type QueryMeta,
  type UseInfiniteQueryResult,
  type UseQueryResult,
  useInfiniteQuery,
  useQuery,
} from "@tanstack/react-query";
import { useNavigation } from "expo-router";
import { useCallback, useEffect, useMemo } from "react";
import type { Paged } from "../../domain/schemas/common";
import type { ReadCall, ReadKey } from "../api/call";
import { ServerError, isUnanswered } from "../api/serverError";
import { BRIEF_GAP_MS, useOutage } from "../lib/connection";
import { type Stamped, pagedOptions, recordOptions } from "../store/cache/readOptions";
import { useUserSession } from "../store/session/signIn";
import { useLasting } from "./useLasting";
import { usePolling } from "./usePolling";

export interface ReadOptions {
  enabled?: boolean;
  /** False keeps it off the device's storage, as for the admin screens. */
  saved?: boolean;
  /** True makes it follow change events also while the app is not in view. */
  inBackground?: boolean;
  /** For a costly read: how long after one answer a change may fetch the next. */
  restMs?: number;
}

/**
 * With `data`, it is loaded. Without: `error` means failed, `fetchStatus: "paused"` means offline,
 * and anything else means loading. "paused" with `data` means that it dates from `dataUpdatedAt`.
 */
export interface Read<Data> {
  data: Data | undefined;
  error: ServerError | null;
  fetchStatus: FetchStatus;
  dataUpdatedAt: number;
  refetch: () => Promise<unknown>;
  /** How many edits had been sent when this was asked for. `useEditsOver` takes it from here. */
  editsSent: number;
}

export interface PagedRead<Item> extends Read<Item[]> {
  /** The server has not given these rows, and the device may lack some of them. */
  partial?: boolean;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  /** Safe to call at any time, as from `onEndReached`. */
  fetchNextPage: () => void;
}

function useQueryOptions({ enabled, saved = true, inBackground, restMs }: ReadOptions): {
  enabled?: boolean;
  meta: QueryMeta;
} {
  const { cache } = useUserSession();
  const navigation = useNavigation();
  useEffect(() => navigation.addListener("focus", cache.catchUp), [navigation, cache]);
  return { enabled, meta: { saved, inBackground, restMs, isInView: navigation.isFocused } };
}

function useProgress(
  query: UseQueryResult<unknown, ServerError> | UseInfiniteQueryResult<unknown, ServerError>
): Omit<Read<never>, "data" | "editsSent"> {
  const { data, error, fetchStatus, dataUpdatedAt, refetch } = query;
  const outage = useOutage();
  // A fetch that got no answer is never an error, even once the connection is back: a retry follows.
  const unanswered = isUnanswered(error);
  const longUnanswered = useLasting(unanswered, BRIEF_GAP_MS);
  const paused = outage || longUnanswered || (unanswered && !data);
  usePolling(query);
  return {
    error: unanswered ? null : error,
    fetchStatus: paused ? "paused" : fetchStatus,
    dataUpdatedAt,
    refetch: useCallback(() => refetch(), [refetch]),
  };
}

/** Reads one record, and again whenever its topic changes. */
export function useServerData<Answer>(
  call: ReadCall<Answer>,
  options: ReadOptions = {}
): Read<Answer> {
  const query = useQuery({ ...recordOptions(useUserSession(), call), ...useQueryOptions(options) });
  const progress = useProgress(query);
  const { answer, refusal, editsSent = 0 } = query.data ?? {};
  const refused = useMemo(() => refusal && new ServerError(refusal.status, refusal), [refusal]);
  // A refusal from an earlier visit may no longer hold, so it waits for the fresh answer.
  const error = (query.isFetchedAfterMount && refused) || progress.error;
  return { ...progress, data: answer, error, editsSent };
}

function withoutSearch([topic, name, { q: _q, ...args }]: ReadKey): string {
  return JSON.stringify([topic, name, args]);
}

/** A row that moves between two fetches can arrive on two pages. */
function uniqueRows<Item>(pages: Stamped<Paged<Item>>[], idOf: (item: Item) => string): Item[] {
  const rows = pages.flatMap(page => page.answer.items);
  return [...new Map(rows.map(row => [idOf(row), row])).values()];
}

function ownId(item: unknown): string {
  return (item as { id: string }).id;
}

/**
 * Any GET that answers `{items, next}`, as one list with no row twice. While a new `q` loads, the
 * rows of the last one stay. `idOf`, for rows with no `id`, must be a constant.
 */
export function usePagedList<Item>(
  call: ReadCall<Paged<Item>>,
  { idOf = ownId, ...options }: ReadOptions & { idOf?: (item: Item) => string } = {}
): PagedRead<Item> {
  const query = useInfiniteQuery({
    ...pagedOptions(useUserSession(), call),
    ...useQueryOptions(options),
    placeholderData: (rows, last) =>
      last && withoutSearch(last.queryKey) === withoutSearch(call.key) ? rows : undefined,
  });
  const progress = useProgress(query);

  const { hasNextPage, isFetchingNextPage, fetchNextPage } = query;
  const pages =
    progress.fetchStatus === "paused" && query.isPlaceholderData ? undefined : query.data?.pages;
  return {
    ...progress,
    data: useMemo(() => pages && uniqueRows(pages, idOf), [pages, idOf]),
    editsSent: pages?.[0]?.editsSent ?? 0,
    hasNextPage,
    isFetchingNextPage,
    fetchNextPage: useCallback(async () => {
      if (!hasNextPage || isFetchingNextPage) return;
      // If a refetch is under way, the first call only joins it, and the second gets the page.
      const joined = await fetchNextPage({ cancelRefetch: false });
      if (joined.data?.pages.length === pages?.length && joined.hasNextPage && !joined.isError) {
        await fetchNextPage({ cancelRefetch: false });
      }
    }, [hasNextPage, isFetchingNextPage, fetchNextPage, pages]),
  };
}
