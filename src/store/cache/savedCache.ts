import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  type DehydratedState,
  type InfiniteData,
  type QueryClient,
  dehydrate,
  focusManager,
  hydrate,
} from "@tanstack/react-query";
import { once } from "es-toolkit/function/once";
import { throttle } from "es-toolkit/function/throttle";
import { version as APP_VERSION } from "../../../package.json";
import { ALWAYS_HELD, heldRowOf } from "./alwaysHeld";
import { CHARACTERS_PER_ROW } from "./listStart";

const CACHE_PREFIX = "cache/";
const PAGES_SAVED = 2;
const SAVE_AT_MOST_EVERY_MS = 1000;

/** All that is not always held shares this row, so no amount of browsing pushes the rest out. */
const RECENT = "recent";

type SavedRead = DehydratedState["queries"][number];

interface SavedRow {
  /** Another version of the app may expect other fields, so it fetches everything afresh. */
  version: string;
  reads: SavedRead[];
}

export interface SavedCache {
  /** Reads the large rows that were left in storage at the start. Only the first call does so. */
  restoreLateRows: () => Promise<void>;
  stop: () => void;
}

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === "object" && data !== null && "pages" in data;
}

function firstPagesOf(data: unknown): unknown {
  if (!isPaged(data)) return data;
  return {
    pages: data.pages.slice(0, PAGES_SAVED),
    pageParams: data.pageParams.slice(0, PAGES_SAVED),
  };
}

function textOf(read: SavedRead): string {
  // The last good answer is saved even if the latest fetch failed, which offline it always has.
  const healthy = { status: "success", error: null, fetchFailureReason: null };
  const data = firstPagesOf(read.state.data);
  return JSON.stringify({ ...read, state: { ...read.state, ...healthy, data } });
}

/** The most recently fetched reads that fit one row, as the JSON of a SavedRow. */
function rowTextOf(reads: SavedRead[]): string {
  let room = CHARACTERS_PER_ROW;
  const fitting: string[] = [];
  for (const read of reads.sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)) {
    const text = textOf(read);
    if (text.length >= room) continue;
    room -= text.length + 1;
    fitting.push(text);
  }
  return `{"version":"${APP_VERSION}","reads":[${fitting.join()}]}`;
}

function fingerprintOf(reads: SavedRead[]): string {
  return reads
    .map(read => read.queryHash + read.state.dataUpdatedAt)
    .sort()
    .join();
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
 * Restores a person's cache and keeps saving it. TanStack's own persister is not used, because it
 * writes everything to one row and stops saving for as long as a phone's clock is set back.
 */
export async function keepCacheSaved(
  queries: QueryClient,
  personId: string,
  onFailure: () => void
): Promise<SavedCache> {
  const keyOf = (row: string): string => `${CACHE_PREFIX}${personId}/${row}`;
  const running = new AbortController();
  /** What each row holds in storage. A row is listed, and so saved, only once it has been restored. */
  const fingerprints = new Map<string, string>();

  async function restore(row: string): Promise<void> {
    try {
      const saved = JSON.parse((await AsyncStorage.getItem(keyOf(row))) ?? "{}") as SavedRow;
      const reads = saved.version === APP_VERSION && !running.signal.aborted ? saved.reads : [];
      hydrate(queries, { mutations: [], queries: reads });
      fingerprints.set(row, fingerprintOf(reads));
    } catch {
      // A row that cannot be read is only a cache, so it is fetched again and overwritten.
      fingerprints.set(row, "");
    }
  }

  async function restoreHeldRows(late: boolean): Promise<void> {
    const rows = Object.entries(ALWAYS_HELD).filter(([, read]) => !!read.restoredLate === late);
    await Promise.all(rows.map(([row]) => restore(row)));
  }

  function save(): void {
    const { queries: all } = dehydrate(queries, {
      shouldDehydrateQuery: read => read.state.data !== undefined && read.meta?.saved === true,
    });
    for (const [row, saved] of fingerprints) {
      const reads = all.filter(read => (heldRowOf(read) ?? RECENT) === row);
      const fingerprint = fingerprintOf(reads);
      if (fingerprint === saved) continue;
      fingerprints.set(row, fingerprint);
      AsyncStorage.setItem(keyOf(row), rowTextOf(reads)).catch(onFailure);
    }
  }

  await Promise.all([restore(RECENT), restoreHeldRows(false)]);

  const saveSoon = throttle(save, SAVE_AT_MOST_EVERY_MS, { signal: running.signal });
  const stops = [
    queries.getQueryCache().subscribe(({ type }) => {
      if (type === "updated" || type === "removed") saveSoon();
    }),
    // The system may end a sleeping app without warning.
    focusManager.subscribe(awake => awake || save()),
    () => running.abort(),
  ];
  return {
    restoreLateRows: once(() => restoreHeldRows(true)),
    stop: () => stops.forEach(stop => stop()),
  };
}
