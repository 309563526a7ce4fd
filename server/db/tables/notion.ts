import type { SyncedKind } from "../../../domain/notion";

/** The one row that says who runs the sync and how the last run went. */
export interface SyncRow {
  id: 1;
  /** The Superadmin who saved the settings. */
  actorId: string;
  /** Counts saves of the settings, so that a run notices that its own are out of date. */
  version: number;
  /** It is 1 from a tap on "Sync now" until a run starts. */
  wanted: 0 | 1;
  nextRunAt: number;
  leaseOwner: string | null;
  leaseUntil: number;
  /** Holds Notion's `Retry-After`, so that whichever process runs next honours it. */
  pausedUntil: number;
  lastSyncAt: number | null;
  lastError: string | null;
}

/** A Notion database that is synced, or was until its links have been cleared away. */
export interface SourceRow {
  id: string;
  kind: SyncedKind;
  replaced: 0 | 1;
  /** The id that the Superadmin gave: the database's, or its data source's. */
  givenId: string;
  databaseId: string;
  dataSourceId: string;
  name: string;
  /** JSON: each synced field's property. */
  mapping: string;
  /** Changes in the app up to this audit entry have been queued. */
  revision: number;
  /** When the last complete listing of edited pages began. */
  listedAt: number | null;
  /** The creation time from which the listing of every page goes on. */
  sweptTo: number;
}

/** The order in which waiting rows are dealt with. */
export const QueueRank = {
  NotionEdit: 0,
  Missing: 1,
  AppEdit: 2,
  Unfinished: 3,
  Retry: 4,
  Finished: 5,
  /** The row waits until the next search for deleted pages. */
  Later: 6,
  /** The row's retry failed too. It waits out the rest of the run, so that the run can end. */
  NextRun: 7,
} as const;
export type QueueRank = (typeof QueueRank)[keyof typeof QueueRank];

/** Joins a record to its page, either of which may not exist yet. Links with a rank are the queue. */
export interface LinkRow {
  id: string;
  sourceId: string;
  recordId: string | null;
  pageId: string | null;
  pageCreatedAt: number | null;
  /** `lost` means that the page was deleted, and is linked again if it returns. `ended` is final. */
  state: "live" | "lost" | "ended";
  /** JSON: what each side held at the last sync. */
  agreed: string;
  queueRank: QueueRank | null;
  /** Negated when the row fails, which sends it to the back of its rank. */
  queuedAt: number;
  /** When a request to create the page was sent whose answer never came. */
  attemptedAt: number | null;
  /** When the page was last found archived, moved or out of reach. */
  hiddenAt: number | null;
  /** The runs in a row in which Notion answered 404 for the page. */
  misses: number;
  name: string | null;
  problem: string | null;
}

export interface NotionTables {
  notionSync: SyncRow;
  notionSources: SourceRow;
  notionLinks: LinkRow;
}
