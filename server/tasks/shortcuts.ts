import { isSuperadmin } from "../../domain/roles";
import { prepared } from "../db/prepared";
import type { Dialect } from "../db/store";
import { Stage } from "../db/tables";
import type { Viewer } from "../http/routes";
import { type Lookup, type SortedBy, type TaskSearch, absentPeople, indexBy } from "./sources";
import { titledLike } from "./titleIndex";

// The choices of source that a list and its length have in common.

/** Up to this many people, fetching each one's tasks beats walking the whole company's. */
export const SMALL_TEAM = 100;
/** With more matches than this in the company, a walk in order soon fills a page. */
const FEW_MATCHES = 1000;
/** Reading this many matches costs about as much as going through one person's finished tasks. */
const MATCHES_PER_PERSON = 20;
/** The tasks of a period this short are quicker to sort than to find among years of work. */
const SHORT_PERIOD_MS = 32 * 86_400_000;

const findReach = prepared((db, { id }: { id: string }) =>
  db.selectFrom("users").select("reach").where("id", "=", id)
);

/** A search that is being planned, for which more is known of the viewer than a query needs. */
export type PlannedSearch = TaskSearch & { viewer: Viewer };

/** About how many people's tasks the search goes through. It is infinite for the whole company. */
export async function peopleCovered(search: PlannedSearch): Promise<number> {
  const { db, viewer, all } = search;
  if (absentPeople(search)) return 0;
  const seen = isSuperadmin(viewer) ? Infinity : viewer.reach;
  const id = all.find(one => one.under)?.under;
  return id ? Math.min(seen, (await findReach(db, { id }))[0]?.reach ?? 0) : seen;
}

export function coversShortPeriod({ all, viewer }: TaskSearch): boolean {
  return all.some(({ finishedFrom, finishedTo }) => {
    const until = finishedTo ? Date.parse(finishedTo) : viewer.calendar.now;
    return finishedFrom && until - Date.parse(finishedFrom) <= SHORT_PERIOD_MS;
  });
}

/** The index in which to look up each assignee's tasks. */
export function assigneeIndex(search: TaskSearch, by: SortedBy): string {
  if (coversShortPeriod(search)) return "finished_by_assignee_finish";
  return indexBy("assignee", search.stage, by);
}

function namesOneAssignee({ all }: TaskSearch): boolean {
  return all.some(
    ({ assigneeId }) => assigneeId && assigneeId !== "inactive" && assigneeId !== "away"
  );
}

function mostMatchesWorthReading({ all, stage }: TaskSearch, people: number): number {
  if (people > SMALL_TEAM) return FEW_MATCHES;
  // Several common words are slow to look up together, and a small team's tasks are soon read.
  const isSoonRead = stage === Stage.Unfinished || all.some(({ q }) => q?.includes(" "));
  return isSoonRead ? 0 : people * MATCHES_PER_PERSON;
}

/** Where few tasks need be read, if the search is for one assignee, rare words or a short period. */
export async function narrowLookup(
  search: TaskSearch,
  dialect: Dialect,
  people: number,
  by: SortedBy
): Promise<Lookup | undefined> {
  if (namesOneAssignee(search)) return { index: assigneeIndex(search, by) };
  // PostgreSQL consults its indexes of titles unasked.
  const q = dialect === "sqlite" && search.all.find(one => one.q)?.q;
  const most = mostMatchesWorthReading(search, people);
  const matches = q && most > 0 && (await titledLike(search.db, search.stage, q, most));
  if (matches) return { matches };
  if (people <= SMALL_TEAM || !coversShortPeriod(search)) return undefined;
  return { index: search.all.some(one => one.late) ? "late_by_finish" : "finished_by_finish" };
}
