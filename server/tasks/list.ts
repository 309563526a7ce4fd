import { compact } from "es-toolkit/array";
import type { Calendar } from "../../domain/calendar";
import type { Role } from "../../domain/roles";
import type { Paged, Paging } from "../../domain/schemas/common";
import type { Task } from "../../domain/schemas/tasks";
import { type TaskFilter, type TaskSort, conditionsOf } from "../../domain/taskFilter";
import type { ServerContext } from "../db/context";
import { type Sorting, beyond, decodeCursor, encodeCursor, sorted } from "../db/paging";
import { compiledOnce } from "../db/prepared";
import type { Dialect } from "../db/store";
import { Stage, type TaskRow } from "../db/tables";
import type { Viewer } from "../http/routes";
import { stagesFor } from "./conditions";
import { type TaskSource, mergedKeys, tasksNumbered } from "./merging";
import { type NamedTaskRow, toTask, withPeople } from "./records";
import {
  SMALL_TEAM,
  type PlannedSearch,
  assigneeIndex,
  coversShortPeriod,
  narrowLookup,
  peopleCovered,
} from "./shortcuts";
import {
  type Lookup,
  type SortedBy,
  type TaskSearch,
  byAssignee,
  throughLookup,
  throughPeople,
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

/** The indexes by revision hold no due time or title, so these filters would read every row. */
function isBetterFoundByDue({ all, stage }: TaskSearch): boolean {
  return all.some(({ due, q }) =>
    stage === Stage.Finished ? due && due !== "past" && due !== "none" : due || q
  );
}

/** How a stage's tasks are reached: by one lookup, or person by person in an index for this order. */
type Way = Lookup | { personByPerson: SortedBy; assigneeIndex: string };

async function chooseWay(
  search: PlannedSearch,
  dialect: Dialect,
  sortedBy: SortedBy
): Promise<Way> {
  const by = isBetterFoundByDue(search) ? "due" : sortedBy;
  const covered = await peopleCovered(search);
  const narrow = await narrowLookup(search, dialect, covered, by);
  if (narrow) return narrow;
  if (covered <= SMALL_TEAM) {
    const personByPerson = coversShortPeriod(search) ? "due" : by;
    return { personByPerson, assigneeIndex: assigneeIndex(search, by) };
  }
  const byDue = search.stage === Stage.Finished ? "finished_by_due" : "unfinished_by_due";
  return { index: by === "due" ? byDue : "tasks_by_revision" };
}

/** Together these hold every visible task of the stage that matches. They may overlap. */
function sourcesOf(search: TaskSearch, way: Way): TaskSource[] {
  if (!("personByPerson" in way)) return [throughLookup(search, way)];
  const { people, rest } = byAssignee(search, way.personByPerson);
  return compact([throughPeople(search, people, way.assigneeIndex), rest]);
}

interface PageShape extends Omit<PageRequest, "after"> {
  role: Role;
  filter: TaskFilter;
  ways: [Stage, Way][];
  isFirst: boolean;
}

const pageQuery = compiledOnce(
  (db, values: { viewerId: string } & Calendar & Partial<SortKey>, shape: PageShape) => {
    const { role, filter, ways, isFirst, by, descending, limit } = shape;
    const viewer = { id: values.viewerId, role, calendar: values };
    const all = conditionsOf(filter, viewer.id);
    const sorting = { by: SORTED_COLUMNS[by], descending };
    const { dueAt, number, revision } = values as SortKey;
    const onward = beyond(sorting, by === "due" ? [dueAt, number] : [revision]);
    const sources = ways
      .flatMap(([stage, way]) => sourcesOf({ db, viewer, all, stage }, way))
      .map(source => (isFirst ? source : source.where(onward)));
    return sorted(withPeople(tasksNumbered(db, mergedKeys(db, sources, sorting, limit))), sorting);
  }
);

/** Chooses and reads a page in one statement. `last` is where the next page starts, if there is one. */
export async function pageOfTasks(
  { db, store }: ServerContext,
  viewer: Viewer,
  filter: TaskFilter,
  { after, ...page }: PageRequest
): Promise<{ rows: NamedTaskRow[]; last?: SortKey }> {
  const all = conditionsOf(filter, viewer.id);
  const ways: PageShape["ways"] = [];
  for (const stage of stagesFor(all)) {
    ways.push([stage, await chooseWay({ db, viewer, all, stage }, store.dialect, page.by)]);
  }
  if (ways.length === 0) return { rows: [] };
  const values = { viewerId: viewer.id, ...viewer.calendar, ...after };
  const shape = { ...page, role: viewer.role, filter, ways, isFirst: !after };
  const rows = await store.readLong(pageQuery(db, values, shape));
  const { limit } = page;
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
  const { limit, after, sort = "due", ...filter } = query;
  const request = { ...ORDERS[sort], limit, after: after ? keyIn(after) : undefined };
  const { rows, last } = await pageOfTasks(context, viewer, filter, request);
  const next = last ? encodeCursor([last.dueAt, last.number, last.revision]) : null;
  return { items: rows.map(toTask), next };
}
