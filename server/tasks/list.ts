import { sql } from "kysely";
import type { Paged, Paging } from "../../domain/schemas/common";
import type { Task } from "../../domain/schemas/tasks";
import { type TaskFilter, type TaskSort, conditionsOf } from "../../domain/taskFilter";
import { type Sorting, onePage, sorted, toPage } from "../db/paging";
import { type Condition, allOf } from "../db/sqlParts";
import type { Db } from "../db/store";
import type { Viewer } from "../http/routes";
import { atStage, meets, stagesFor } from "./conditions";
import { type NamedTaskRow, toTask, withPeople } from "./records";
import { type TaskSource, sourcesFor } from "./sources";

const SORTINGS: Record<TaskSort, Sorting> = {
  due: { by: { "tasks.dueAt": "number", "tasks.number": "number" } },
  recent: { by: { "tasks.revision": "number" }, descending: true },
};

/** Takes a page of keys from each index, merges them, and only then reads the rows. */
export async function pageOfTasks(
  db: Db,
  viewer: Viewer,
  filter: TaskFilter & Paging,
  sorting: Sorting,
  also?: Condition
): Promise<Paged<NamedTaskRow>> {
  const all = conditionsOf(filter, viewer.id);
  const keys = [...new Set(["tasks.number", ...Object.keys(sorting.by)])].map(key => sql.ref(key));
  const branches = stagesFor(all).flatMap(stage => {
    const wanted = allOf([
      atStage(stage),
      also,
      ...all.map(one => meets(one, viewer.calendar, stage)),
    ]);
    return sourcesFor(db, viewer, all).map(source =>
      onePage(source.where(wanted).select(keys as never), sorting, filter)
    );
  });

  const merged = sql.join(
    branches.map(branch => sql`select * from ${branch} as branch`),
    sql` union `
  );
  const page = onePage(
    db.selectFrom(sql`(${merged})`.as("tasks")).select(sql`number`.as("number")),
    sorting,
    { limit: filter.limit }
  );
  const tasks = db
    .selectFrom(page.as("page"))
    .crossJoin("tasks")
    .where(sql<boolean>`tasks.number = page.number`) as unknown as TaskSource;
  return toPage(await sorted(withPeople(tasks), sorting).execute(), sorting, filter.limit);
}

export async function listTasks(
  db: Db,
  viewer: Viewer,
  query: TaskFilter & Paging & { sort?: TaskSort }
): Promise<Paged<Task>> {
  const { items, next } = await pageOfTasks(db, viewer, query, SORTINGS[query.sort ?? "due"]);
  return { items: items.map(toTask), next };
}
