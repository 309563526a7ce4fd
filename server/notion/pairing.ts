import type { Actor } from "../../domain/roles";
import type { ServerContext } from "../db/context";
import type { Notion } from "./connection";
import type { Mapping } from "./databases";
import type { Kind } from "./kinds";
import type { People } from "./people";
import type { SourceRow } from "../db/tables/notion";

/** One kind of record and its Notion database, for one round of a run. */
export interface Pairing {
  context: ServerContext;
  notion: Notion;
  actor: Actor;
  people: People;
  source: SourceRow;
  kind: Kind;
  mapping: Mapping;
  /** When the round began. It lists Notion's new and edited pages before it deals with any row. */
  startedAt: number;
  /** Lets other requests in, keeps the lease, and throws if the run must end. */
  breathe(): Promise<void>;
}
