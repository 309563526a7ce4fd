import { compact } from "es-toolkit/array";
import { isSuperadmin } from "../../domain/roles";
import type { Paged, Paging } from "../../domain/schemas/common";
import type { Task } from "../../domain/schemas/tasks";
import { type TaskFilter, type TaskSort, conditionsOf } from "../../domain/taskFilter";
import type { ServerContext } from "../db/context";
import { type Sorting, beyond, decodeCursor, encodeCursor, sorted } from "../db/paging";
import { prepared } from "../db/prepared";
import { Stage, type TaskRow } from "../db/tables";
import type { Viewer } from "../http/routes";
import { stagesFor } from "./conditions";
import { type TaskSource, mergedKeys, tasksNumbered } from "./merging";
import { type NamedTaskRow, toTask, withPeople } from "./records";
import {
  BY_ASSIGNEE_AND_FINISH,
  type SortedBy,
  type TaskSearch,
  absentPeople,
  byAssignee,
  indexBy,
  namesOneAssignee,
  throughIndex,
  throughPeople,
  throughTitles,
} from "./sources";

/** What a task's place in a list depends on. */
export type SortKey = Pick<TaskRow, "dueAt" | "number" | "revision">;

export interface PageRequest {
  by: SortedBy;
  descending?: boolean;
  after?: SortKey;
  limit: number;
}

export const ORDERS: Record<TaskSort, Pick<PageRequest, "by" | "descending">> = {
  due: { by: "due" },
  recent: { by: "revision", descending: true },
};

const SORTED_COLUMNS: Record<SortedBy, Sorting["by"]> = {
  due: { "tasks.dueAt": "number", "tasks.number": "number" },
  revision: { "tasks.revision": "number" },
};

/** Up to this many people, fetching each one's tasks beats walking the whole company's. */
const SMALL_TEAM = 100;
/** With more matches than this in the company, a walk in order soon fills a page. */
const FEW_MATCHES = 1000;
/** Reading this many matches costs about as much as going through one person's finished tasks. */
const MATCHES_PER_PERSON = 20;
/** The tasks of a period this short are quicker to sort than to find among years of work. */
const SHORT_PERIOD_MS = 32 * 86_400_000;

const findReach = prepared((db, { id }: { id: string }) =>
  db.selectFrom("users").select("reach").where("id", "=", id)
);

function coversShortPeriod({ all, viewer }: TaskSearch): boolean {
  return all.some(({ finishedFrom, finishedTo }) => {
    const until = finishedTo ? Date.parse(finishedTo) : viewer.calendar.now;
    return finishedFrom && until - Date.parse(finishedFrom) <= SHORT_PERIOD_MS;
  });
}

/** The indexes by revision hold no due time or title, so these filters would read every row. */
function isBetterFoundByDue({ all, stage }: TaskSearch): boolean {
  return all.some(({ due, q }) =>
    stage === Stage.Finished ? due && due !== "past" && due !== "none" : due || q
  );
}

/** Together these hold every visible task of the stage that matches. They may overlap. */
async function sourcesFor(search: TaskSearch, sortedBy: SortedBy): Promise<TaskSource[]> {
  const { context, viewer, all, stage } = search;
  const { under, q } = all[0] ?? {};
  const by = isBetterFoundByDue(search) ? "due" : sortedBy;
  const isRecent = coversShortPeriod(search);
  const index = isRecent ? BY_ASSIGNEE_AND_FINISH : indexBy("assignee", stage, by);
  const personByPerson = (): TaskSource[] => {
    const { people, rest } = byAssignee(search, isRecent ? "due" : by);
    return compact([throughPeople(search, people, index), rest]);
  };

  if (namesOneAssignee(search)) return [throughIndex(search, index)];
  if (absentPeople(search)) return personByPerson();
  if (under && ((await findReach(context.db, { id: under }))[0]?.reach ?? 0) <= SMALL_TEAM) {
    return personByPerson();
  }
  const seesFew = !isSuperadmin(viewer) && viewer.reach <= SMALL_TEAM;
  // Several common words are slow to look up together, and a small team's tasks are soon read.
  const most = !seesFew ? FEW_MATCHES : q?.includes(" ") ? 0 : viewer.reach * MATCHES_PER_PERSON;
  const titled = await throughTitles(search, most);
  if (titled) return [titled];
  if (seesFew || isRecent) return personByPerson();
  const byDue = stage === Stage.Finished ? "finished_by_due" : "unfinished_by_due";
  return [throughIndex(search, by === "due" ? byDue : "tasks_by_revision")];
}

/** Chooses and reads a page in one statement. `last` is where the next page starts, if there is one. */
export async function pageOfTasks(
  context: ServerContext,
  viewer: Viewer,
  filter: TaskFilter,
  { by, descending, after, limit }: PageRequest
): Promise<{ rows: NamedTaskRow[]; last?: SortKey }> {
  const all = conditionsOf(filter, viewer.id);
  const sorting = { by: SORTED_COLUMNS[by], descending };
  const onward =
    after && beyond(sorting, by === "due" ? [after.dueAt, after.number] : [after.revision]);
  const sources: TaskSource[] = [];
  for (const stage of stagesFor(all)) {
    const found = await sourcesFor({ context, viewer, all, stage }, by);
    sources.push(...found.map(source => (onward ? source.where(onward) : source)));
  }
  if (sources.length === 0) return { rows: [] };
  const chosen = tasksNumbered(context.db, mergedKeys(context.db, sources, sorting, limit));
  const rows = await context.store.readLong(sorted(withPeople(chosen), sorting));
  return { rows: rows.slice(0, limit), last: rows.length > limit ? rows[limit - 1] : undefined };
}

function keyIn(cursor: string): SortKey {
  const values = decodeCursor("after", cursor, ["number", "number", "number"]);
  const [dueAt = 0, number = 0, revision = 0] = values as number[];
  return { dueAt, number, revision };
}

export async function listTasks(
  context: ServerContext,
  viewer: Viewer,
  query: TaskFilter & Paging & { sort?: TaskSort }
): Promise<Paged<Task>> {
  const { limit, after, sort = "due" } = query;
  const request = { ...ORDERS[sort], limit, after: after ? keyIn(after) : undefined };
  const { rows, last } = await pageOfTasks(context, viewer, query, request);
  const next = last ? encodeCursor([last.dueAt, last.number, last.revision]) : null;
  return { items: rows.map(toTask), next };
}
