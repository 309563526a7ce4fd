import { mapKeys } from "es-toolkit/object";
import { type Expression, sql } from "kysely";
import type { Paged, Paging } from "../../domain/schemas/common";
import type { Task } from "../../domain/schemas/tasks";
import { type TaskFilter, type TaskSort, conditionsOf } from "../../domain/taskFilter";
import { type Sorting, onePage, sorted, toPage } from "../db/paging";
import { type Condition, allOf } from "../db/sqlParts";
import type { Db } from "../db/store";
import type { Viewer } from "../http/routes";
import type { Site } from "../site";
import { atStage, meets, stagesFor } from "./conditions";
import { type NamedTaskRow, toTask, withPeople } from "./records";
import { type TaskSource, sourcesFor, tasksNumbered } from "./sources";

const SORTINGS: Record<TaskSort, Sorting> = {
  due: { by: { "tasks.dueAt": "number", "tasks.number": "number" } },
  recent: { by: { "tasks.revision": "number" }, descending: true },
};

/** Takes a page of keys from each source and merges them, so that only one page of rows is read. */
export function mergedPage(
  db: Db,
  sources: TaskSource[],
  sorting: Sorting,
  paging: Paging
): TaskSource {
  const keys = [...new Set(["tasks.number", ...Object.keys(sorting.by)])].map(key => sql.ref(key));
  const pages = sources.map(source => onePage(source.select(keys as never), sorting, paging));
  const [first, ...others] = pages;
  const union = sql.join(
    pages.map(page => sql`select * from ${page} as page`),
    sql` union `
  );
  const merged =
    first && others.length === 0
      ? first
      : onePage(db.selectFrom(sql`(${union})`.as("tasks")).selectAll(), sorting, {
          limit: paging.limit,
        });
  // Ordered by the merged keys, which SQLite knows to be in order already.
  const by = mapKeys(sorting.by, (_kind, column) => column.replace("tasks.", "chosen."));
  return sorted(tasksNumbered(db, merged as Expression<never>), { ...sorting, by });
}

export async function pageOfTasks(
  site: Site,
  viewer: Viewer,
  filter: TaskFilter & Paging,
  sorting: Sorting,
  also?: Condition
): Promise<Paged<NamedTaskRow>> {
  const all = conditionsOf(filter, viewer.id);
  const sources: TaskSource[] = [];
  for (const stage of stagesFor(all)) {
    const wanted = allOf([
      atStage(stage),
      also,
      ...all.map(one => meets(one, viewer.calendar, stage)),
    ]);
    const found = await sourcesFor(site, viewer, all, stage, "tasks.revision" in sorting.by);
    sources.push(...found.map(source => source.where(wanted)));
  }
  const rows = await withPeople(mergedPage(site.db, sources, sorting, filter)).execute();
  return toPage(rows, sorting, filter.limit);
}

export async function listTasks(
  site: Site,
  viewer: Viewer,
  query: TaskFilter & Paging & { sort?: TaskSort }
): Promise<Paged<Task>> {
  const { items, next } = await pageOfTasks(site, viewer, query, SORTINGS[query.sort ?? "due"]);
  return { items: items.map(toTask), next };
}
