import { focusManager } from "@tanstack/react-query";
import { throttle } from "es-toolkit/function/throttle";
import { ALWAYS_HELD } from "./alwaysHeld";
import type { ReadCache } from "./cache";
import type { FetchContext, HeldRead } from "./heldRead";

/** Whatever is on screen is fetched first, which matters most while the app is starting. */
const SHORT_LAG_MS = 1000;
const USUAL_LAG_MS = 15_000;
const USUAL_POLL_MS = 300_000;

interface KeepContext extends FetchContext {
  cache: ReadCache;
  restoreLateRows: () => Promise<void>;
}

function keepFresh(read: HeldRead, context: KeepContext): () => void {
  const running = new AbortController();
  const { signal } = running;
  const { cache } = context;
  const { key, lagMs = USUAL_LAG_MS, pollMs = USUAL_POLL_MS, isFor = () => true } = read;
  const filter = { queryKey: key, exact: true };
  let missedInBackground = false;

  async function fetchNow(): Promise<void> {
    if (read.restoredLate) await context.restoreLateRows();
    if (signal.aborted) return;
    // It is dropped after a change of role, though never from under a screen that shows it.
    if (!isFor(context.viewer)) return cache.queries.removeQueries({ ...filter, type: "inactive" });
    missedInBackground = !read.inBackground && !focusManager.isFocused();
    const query = cache.queries.getQueryCache().find(filter);
    // A screen that shows it keeps it fresh already.
    if (missedInBackground || query?.isActive()) return;
    // A fetch that is under way may have begun before the change.
    if (query?.state.fetchStatus === "fetching") return soon();
    // A failure is made up for when the connection returns, or by the poll.
    await read.fetch(context).catch(() => {});
  }

  const fetchAfter = (ms: number): (() => void) =>
    throttle(() => void fetchNow(), ms, { signal, edges: ["trailing"] });
  const soon = fetchAfter(Math.min(lagMs, SHORT_LAG_MS));
  const afterLag = fetchAfter(lagMs);

  soon();
  const polling = setInterval(() => focusManager.isFocused() && soon(), pollMs);
  const stopListening = cache.onRefresh(topics => {
    if (!topics.has(key[0])) return;
    if (key[0] === "tasks" && !topics.has("people")) afterLag();
    else soon();
  });
  const stopWaking = focusManager.subscribe(awake => {
    if (awake && (missedInBackground || read.inBackground)) soon();
  });
  return () => {
    running.abort();
    clearInterval(polling);
    stopListening();
    stopWaking();
  };
}

/** Fetches all that the device always holds, and keeps it fresh. Returns how to stop. */
export function keepHeld(context: KeepContext): () => void {
  const stops = Object.values(ALWAYS_HELD).map(read => keepFresh(read, context));
  return () => stops.forEach(stop => stop());
}
