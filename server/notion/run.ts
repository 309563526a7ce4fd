import type { ServerContext } from "../db/context";
import type { Notion, WorkspaceFull } from "./connection";

/** What a run's batches share. */
export interface Run {
  context: ServerContext;
  notion: Notion;
  actorId: string;
  heartbeat(): Promise<void>;
  /** The links whose pages have answered 404. */
  missed: Set<string>;
  /** When the next full batch is due. However slowly Notion answers, a batch ends then. */
  nextRunAt: number;
  rowsTried: number;
  /** The failures among the rows tried. It is emptied after each batch's worth of rows. */
  failures: unknown[];
  peopleHidden?: boolean;
  /** Once it is set, rows that need a new page wait for the next run. */
  workspaceFull?: WorkspaceFull;
}
