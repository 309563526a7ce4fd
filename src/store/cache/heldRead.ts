import type { QueryClient } from "@tanstack/react-query";
import type { Actor } from "../../../domain/roles";
import type { Paged } from "../../../domain/schemas/common";
import type { ReadCall, ReadKey } from "../../api/call";
import { type ListStart, fetchListStart, fittingOneRow } from "./listStart";
import {
  type CachedPages,
  type CachedRecord,
  type Reader,
  type Stamped,
  pagedOptions,
  recordOptions,
  stamp,
} from "./readOptions";

const MOST_ITEMS_HELD = 1000;

export interface FetchContext extends Reader {
  viewer: Actor;
  cache: { queries: QueryClient; startAfresh: () => void };
}

export interface HoldOptions {
  /** Says for whom it is held. By default that is everyone. */
  isFor?: (viewer: Actor) => boolean;
  /** How long after a change of tasks it is fetched again. They change too often to follow at once. */
  lagMs?: number;
  /** How often it is fetched in any case, to make up for change events that were lost. */
  pollMs?: number;
  /** It follows changes also while the app is not in view. */
  inBackground?: boolean;
  /** It may be large, so it is read from storage when first needed and not at the app's start. */
  restoredLate?: boolean;
}

/** Something that the device holds whichever screens have been opened. `Data` is how it is cached. */
export interface HeldRead<Data = unknown> extends HoldOptions {
  key: ReadKey;
  fetch: (context: FetchContext) => Promise<Data>;
}

const meta = { saved: true };

/** A screen that makes the same call with `useServerData` finds it in the cache. */
export function holdRecord<Answer>(
  call: ReadCall<Answer>,
  options?: HoldOptions
): HeldRead<CachedRecord<Answer>> {
  return {
    ...options,
    key: call.key,
    fetch: context => context.cache.queries.fetchQuery({ ...recordOptions(context, call), meta }),
  };
}

/** A screen that makes the same call with `usePagedList` finds it in the cache. */
export function holdFirstPage<Item>(
  call: ReadCall<Paged<Item>>,
  options?: HoldOptions
): HeldRead<CachedPages<Item>> {
  return {
    ...options,
    key: call.key,
    fetch: context =>
      context.cache.queries.fetchInfiniteQuery({ ...pagedOptions(context, call), pages: 1, meta }),
  };
}

/** For what takes several calls to fetch. `update` is given what was held before. */
export function holdResult<Answer>(
  key: ReadKey,
  update: (context: FetchContext, before: Answer | undefined) => Promise<Answer>,
  options?: HoldOptions
): HeldRead<Stamped<Answer>> {
  function fetch(context: FetchContext): Promise<Stamped<Answer>> {
    const { queries } = context.cache;
    const before = queries.getQueryData<Stamped<Answer>>(key)?.answer;
    const queryFn = (): Promise<Stamped<Answer>> => stamp(context, () => update(context, before));
    return queries.fetchQuery({ queryKey: key, queryFn, structuralSharing: false, meta });
  }
  return { ...options, key, fetch };
}

/** A whole list, up to a limit, for a screen to search through `useHeldList`. */
export function holdList<Item extends { id: string }>(
  call: ReadCall<Paged<Item>>,
  options?: HoldOptions
): HeldRead<Stamped<ListStart<Item>>> {
  const [topic, name, args] = call.key;
  async function update({ server }: FetchContext): Promise<ListStart<Item>> {
    const { items, more } = await fetchListStart(server.call, call, MOST_ITEMS_HELD);
    const fitting = fittingOneRow(items);
    return { items: fitting, more: more || fitting.length < items.length };
  }
  return holdResult([topic, `all ${name}`, args], update, { restoredLate: true, ...options });
}
