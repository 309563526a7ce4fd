import { type InfiniteData, type Query, QueryCache, QueryClient } from "@tanstack/react-query";
import type { Topic } from "../../../domain/live";
import type { ErrorAnswer, Paged } from "../../../domain/schemas/common";
import { ServerError, isRejection } from "../../api/serverError";
import { coalesce } from "../../lib/coalesce";

const POLL_EVERY_MS = 30_000;
const BURST_MS = 300;
const CLOSED_READS_KEPT = 60;

export const ALL_TOPICS: Topic[] = ["tasks", "people", "issues", "broadcasts"];

/** An answer as it is cached, with how many edits had been sent when it was asked for. */
export interface Stamped<Answer> {
  answer: Answer;
  editsSent: number;
}

export type CachedPages<Item> = InfiniteData<Stamped<Paged<Item>>>;

/** A refusal is cached like an answer, so that an older copy cannot resurface during the next poll. */
export interface CachedRecord<Answer> extends Partial<Stamped<Answer>> {
  editsSent: number;
  refusal?: ErrorAnswer & { status: number };
}

export interface ReadCache {
  queries: QueryClient;
  /** Fetches again what is on screen, and marks the rest as old. Bursts are coalesced. */
  refresh: (...topics: Topic[]) => void;
  /** While held, refreshes are saved up, since each edit of a replay would otherwise cause one. */
  hold: (held: boolean) => void;
  /** For a change of scope: drops all that no screen is showing, and fetches the rest again. */
  startAfresh: () => void;
  close: () => void;
}

export function createQueries(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError(error, query) {
        // What the server now refuses must not come back from the cache when the Wi-Fi drops.
        if (isRejection(error)) query.setState({ data: undefined, dataUpdatedAt: 0 });
      },
    }),
    defaultOptions: {
      // Always try: the radio is sometimes wrong about being offline.
      queries: {
        networkMode: "always",
        gcTime: Infinity,
        retry: (failures, error) =>
          failures === 0 && error instanceof ServerError && error.status >= 500,
      },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}

export function createReadCache(): ReadCache {
  const queries = createQueries();
  const cache = queries.getQueryCache();
  const changed = new Set<Topic>();
  const owed = new WeakSet<Query>();
  let holding = false;
  const closedReads = (): Query[] => cache.getAll().filter(read => !read.getObserversCount());
  for (const topic of ALL_TOPICS) {
    queries.setQueryDefaults([topic], { refetchInterval: POLL_EVERY_MS });
  }

  function invalidate(read: Query): void {
    // A fetch under way may predate the change, but restarting it at every change event would starve a
    // slow link. It finishes, and one more follows.
    if (read.state.fetchStatus === "idle") {
      void queries.invalidateQueries({ predicate: other => other === read });
    } else {
      owed.add(read);
    }
  }

  const flush = coalesce(() => {
    if (holding) return;
    const reads = cache.getAll().filter(read => changed.has(read.queryKey[0] as Topic));
    changed.clear();
    reads.forEach(invalidate);
  }, BURST_MS);

  const unsubscribe = cache.subscribe(({ type, query }) => {
    if (type === "updated" && query.state.fetchStatus === "idle" && owed.delete(query)) {
      queueMicrotask(() => invalidate(query));
    }
    if (type === "observerRemoved") {
      closedReads()
        .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
        .slice(CLOSED_READS_KEPT)
        .forEach(read => cache.remove(read));
    }
  });

  function refresh(...topics: Topic[]): void {
    // The reporting line decides what a person sees of everything else.
    for (const topic of topics.includes("people") ? ALL_TOPICS : topics) changed.add(topic);
    flush.run();
  }

  return {
    queries,
    refresh,
    hold(held) {
      holding = held;
      if (!held && changed.size > 0) flush.run();
    },
    startAfresh() {
      closedReads().forEach(read => cache.remove(read));
      refresh(...ALL_TOPICS);
    },
    close() {
      unsubscribe();
      flush.stop();
      queries.clear();
    },
  };
}
