import { type RawBuilder, type SelectQueryBuilder, sql } from "kysely";
import { type Sorting, onePage } from "../db/paging";
import type { Db } from "../db/store";
import type { Tables } from "../db/tables";

export type TaskSource = SelectQueryBuilder<Tables, "tasks", object>;

/** Takes a page of keys from each source and merges them, so that each can walk its own index. */
export function mergedKeys(
  db: Db,
  sources: TaskSource[],
  sorting: Sorting,
  limit: number
): TaskSource {
  const keys = [...new Set(["tasks.number", ...Object.keys(sorting.by)])].map(key => sql.ref(key));
  const pages = sources.map(source => onePage(source.select(keys as never), sorting, { limit }));
  const [first, ...others] = pages;
  if (first && others.length === 0) return first;
  const union = sql.join(
    pages.map(page => sql`select * from ${page} as page`),
    sql` union `
  );
  const merged = db.selectFrom(sql`(${union})`.as("tasks")).selectAll();
  return onePage(merged, sorting, { limit }) as unknown as TaskSource;
}

/** SQLite never reorders a cross join, so these are read one by one and no index is walked. */
export function tasksNumbered(db: Db, numbers: TaskSource | RawBuilder<unknown>): TaskSource {
  return db
    .selectFrom(sql`${numbers}`.as("chosen"))
    .crossJoin("tasks")
    .where(sql<boolean>`tasks.number = chosen.number`) as unknown as TaskSource;
}
