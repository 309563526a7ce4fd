import type { Actor } from "../../domain/roles";
import type { ServerContext } from "../db/context";
import type { Notion } from "./connection";
import type { Mapping } from "./databases";
import type { RecordAdapter } from "./adapters";
import type { People } from "./people";
import type { SourceRow } from "../db/tables/notion";

/** One kind of record and its Notion database, for one batch of a run. */
export interface SyncTarget {
  context: ServerContext;
  notion: Notion;
  actor: Actor;
  people: People;
  source: SourceRow;
  adapter: RecordAdapter;
  mapping: Mapping;
  /** When the batch began. It lists Notion's new and edited pages before it deals with any row. */
  startedAt: number;
  /** Lets other requests in, keeps the lease, and throws if the run must end. */
  heartbeat(): Promise<void>;
}
