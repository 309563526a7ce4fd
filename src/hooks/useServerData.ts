import {
  type FetchStatus,
  type UseInfiniteQueryResult,
  type UseQueryResult,
  useInfiniteQuery,
  useQuery,
} from "@tanstack/react-query";
import { useCallback, useMemo } from "react";
import { LIMITS } from "../../domain/limits";
import type { Paged } from "../../domain/schemas/common";
import type { ReadCall, ReadKey } from "../api/call";
import { ServerError, isRejection, isUnanswered } from "../api/serverError";
import type { CachedPages, CachedRecord, Stamped } from "../store/cache/cache";
import { useOffline } from "../lib/connection";
import { useUserSession } from "../store/session/signIn";
import type { UserSession } from "../store/session/userSession";

export interface ReadOptions {
  enabled?: boolean;
  /** False keeps it off the device's storage, as for the admin screens. */
  saved?: boolean;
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
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  /** Safe to call at any time, as from `onEndReached`. */
  fetchNextPage: () => void;
}

async function ask<Answer>(
  { server, outbox }: UserSession,
  call: ReadCall<Answer>,
  paging?: Record<string, string>
): Promise<Stamped<Answer>> {
  const editsSent = outbox.editsSent();
  return {
    editsSent,
    answer: await server.call({ ...call, params: { ...call.params, ...paging } }),
  };
}

function askForRecord<Answer>(
  userSession: UserSession,
  call: ReadCall<Answer>
): Promise<CachedRecord<Answer>> {
  return ask(userSession, call).catch((error: unknown) => {
    if (!isRejection(error)) throw error;
    const { status, code, message } = error;
    return { editsSent: userSession.outbox.editsSent(), refusal: { status, code, message } };
  });
}

function useProgress(
  query: UseQueryResult<unknown, ServerError> | UseInfiniteQueryResult<unknown, ServerError>
): Omit<Read<never>, "data" | "editsSent"> {
  const offline = useOffline();
  const { error, fetchStatus, dataUpdatedAt, refetch } = query;
  return {
    error: offline && isUnanswered(error) ? null : error,
    fetchStatus: offline ? "paused" : fetchStatus,
    dataUpdatedAt,
    refetch: useCallback(() => refetch(), [refetch]),
  };
}

/** Reads one record, and again whenever its topic changes. */
export function useServerData<Answer>(
  call: ReadCall<Answer>,
  options: ReadOptions = {}
): Read<Answer> {
  const userSession = useUserSession();
  const query = useQuery<CachedRecord<Answer>, ServerError>({
    queryKey: call.key,
    queryFn: () => askForRecord(userSession, call),
    enabled: options.enabled,
    meta: { saved: options.saved ?? true },
  });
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
  const userSession = useUserSession();
  const offline = useOffline();
  const queryKey = call.key;
  type Page = Stamped<Paged<Item>>;
  const query = useInfiniteQuery<Page, ServerError, CachedPages<Item>, ReadKey, string>({
    queryKey,
    initialPageParam: "",
    // Later pages are large, because every page that has been loaded is fetched again on a change.
    queryFn: ({ pageParam: after }) =>
      ask(userSession, call, after ? { after, limit: String(LIMITS.page) } : {}),
    getNextPageParam: page => page.answer.next,
    placeholderData: (rows, last) =>
      last && withoutSearch(last.queryKey) === withoutSearch(queryKey) ? rows : undefined,
    enabled: options.enabled,
    meta: { saved: options.saved ?? true },
  });

  const { hasNextPage, isFetchingNextPage, fetchNextPage } = query;
  const pages = offline && query.isPlaceholderData ? undefined : query.data?.pages;
  return {
    ...useProgress(query),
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
