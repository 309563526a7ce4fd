import { type Query, QueryCache, QueryClient, focusManager } from "@tanstack/react-query";
import { throttle } from "es-toolkit/function/throttle";
import type { Topic } from "../../../domain/live";
import { ServerError, isRejection } from "../../api/serverError";
import { heldRowOf } from "./alwaysHeld";
import { createRests } from "./rests";

/** Polling makes up for change events that were lost. */
export const POLL_EVERY_MS = 30_000;
const BURST_MS = 300;
const CLOSED_READS_KEPT = 60;

export const ALL_TOPICS: Topic[] = ["tasks", "people", "issues", "broadcasts", "inbox"];

export interface ReadCache {
  queries: QueryClient;
  /** Fetches again what is on screen, and marks the rest as old. A burst of calls counts as one. */
  refresh: (...topics: Topic[]) => void;
  /** Calls the listener with the topics of each refresh. Returns how to stop. */
  onRefresh: (listener: (topics: ReadonlySet<Topic>) => void) => () => void;
  /** For a screen that has come into view: its long reads follow changes slowly while it is not. */
  catchUp: () => void;
  /** While deferred, refreshes are saved up, since each edit of a replay would otherwise cause one. */
  defer: (deferred: boolean) => void;
  /** For a change of scope: drops whatever is neither on screen nor always held, and fetches the rest. */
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
  const running = new AbortController();
  const listeners = new Set<(topics: ReadonlySet<Topic>) => void>();
  const changed = new Set<Topic>();
  const owed = new WeakSet<Query>();
  const rests = createRests(invalidate);
  let deferring = false;
  const closedReads = (): Query[] =>
    cache.getAll().filter(read => !read.getObserversCount() && !heldRowOf(read));

  function invalidate(read: Query): void {
    // A fetch under way may predate the change, but on a slow link restarting it at every change
    // would never let it finish. So it runs on, and one more follows it.
    if (read.state.fetchStatus === "idle") {
      // A read that nobody is looking at is fetched when the app is next in view.
      const wanted = focusManager.isFocused() || read.meta?.inBackground === true;
      void queries.invalidateQueries({
        predicate: other => other === read,
        refetchType: wanted ? "active" : "none",
      });
    } else {
      owed.add(read);
    }
  }

  function refreshChanged(): void {
    if (deferring) return;
    const topics = new Set(changed);
    changed.clear();
    cache
      .getAll()
      .filter(read => topics.has(read.queryKey[0] as Topic))
      .forEach(rests.after);
    for (const listener of listeners) listener(topics);
  }
  const flush = throttle(refreshChanged, BURST_MS, { signal: running.signal });

  const unsubscribe = cache.subscribe(({ type, query }) => {
    if (type === "updated" && query.state.fetchStatus === "idle" && owed.delete(query)) {
      queueMicrotask(() => rests.after(query));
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
    flush();
  }

  return {
    queries,
    refresh,
    onRefresh(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    catchUp: rests.review,
    defer(deferred) {
      deferring = deferred;
      if (!deferred && changed.size > 0) flush();
    },
    startAfresh() {
      closedReads().forEach(read => cache.remove(read));
      refresh(...ALL_TOPICS);
    },
    close() {
      unsubscribe();
      running.abort();
      rests.stop();
      queries.clear();
    },
  };
}
