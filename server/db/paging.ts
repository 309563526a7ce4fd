import { type SelectQueryBuilder, sql } from "kysely";
import { z } from "zod";
import type { Paged, Paging } from "../../domain/schemas/common";
import { type SortValue, compareKeys } from "../../domain/sortKeys";
import { invalid } from "../common/refusal";
import type { Condition } from "./sqlParts";

/** The columns that a list is sorted by, which together are unique, and the kind of each. */
export interface Sorting {
  by: Record<string, "text" | "number">;
  descending?: boolean;
}

const SORT_VALUES = { text: z.string().regex(/^[^\0]*$/), number: z.int() };

export function encodeCursor(values: SortValue[]): string {
  return Buffer.from(JSON.stringify(values)).toString("base64url");
}

export function decodeCursor(
  field: string,
  cursor: string,
  kinds: ("text" | "number")[]
): SortValue[] {
  try {
    const values: unknown = JSON.parse(Buffer.from(cursor, "base64url").toString());
    if (Array.isArray(values) && values.length === kinds.length) {
      return kinds.map((kind, index) => SORT_VALUES[kind].parse(values[index]));
    }
  } catch {
    // Refused below, like any other cursor that this list did not give out.
  }
  throw invalid(field, `The cursor in "${field}" is not one that this list gave out`);
}

/** The rows that come after these sort values. */
export function beyond({ by, descending }: Sorting, values: SortValue[]): Condition {
  const columns = Object.keys(by).map(column => sql.ref(column));
  const bound = Object.values(by).map((kind, at) =>
    kind === "number" ? sql`cast(${values[at]} as bigint)` : values[at]
  );
  return sql`(${sql.join(columns)}) ${sql.raw(descending ? "<" : ">")} (${sql.join(bound)})`;
}

export function sorted<Db, Table extends keyof Db, Row>(
  query: SelectQueryBuilder<Db, Table, Row>,
  { by, descending }: Sorting
): SelectQueryBuilder<Db, Table, Row> {
  return Object.keys(by).reduce(
    (ordered, column) => ordered.orderBy(sql.ref(column), descending ? "desc" : "asc"),
    query
  );
}

/** One row more than the page holds, which tells whether there is another page. */
export function onePage<Db, Table extends keyof Db, Row>(
  query: SelectQueryBuilder<Db, Table, Row>,
  sorting: Sorting,
  { limit, after }: Paging
): SelectQueryBuilder<Db, Table, Row> {
  const rest = after
    ? query.where(beyond(sorting, decodeCursor("after", after, Object.values(sorting.by))))
    : query;
  // The limit is a literal, because SQLite plans the query again for each limit that is bound.
  return sorted(rest, sorting).limit(sql.lit(limit + 1));
}

/** Each row must hold the sorted columns under their own names. */
export function toPage<Row>(rows: Row[], sorting: Sorting, limit: number): Paged<Row> {
  const last = rows.length > limit && (rows[limit - 1] as Record<string, SortValue>);
  const names = Object.keys(sorting.by).map(column => column.replace(/.*\./, ""));
  return {
    items: rows.slice(0, limit),
    next: last ? encodeCursor(names.map(name => last[name] as SortValue)) : null,
  };
}

export async function readPage<Db, Table extends keyof Db, Row, Item>(
  query: SelectQueryBuilder<Db, Table, Row>,
  sorting: Sorting,
  paging: Paging,
  toItem: (row: Row) => Item
): Promise<Paged<Item>> {
  const rows = (await onePage(query, sorting, paging).execute()) as Row[];
  const { items, next } = toPage(rows, sorting, paging.limit);
  return { items: items.map(toItem), next };
}

/** The lowest `count`, in order. Sorting all of a company's people would take most of a call's time. */
function lowest<Row extends { key: SortValue[] }>(rows: Row[], count: number): Row[] {
  const best = (some: Row[]): Row[] =>
    some.sort((a, b) => compareKeys(a.key, b.key)).slice(0, count);
  let kept: Row[] = [];
  let worst: Row | undefined;
  for (const row of rows) {
    if (worst && compareKeys(row.key, worst.key) > 0) continue;
    if (kept.push(row) < 2 * count) continue;
    kept = best(kept);
    worst = kept.at(-1);
  }
  return best(kept);
}

/** The same paging for rows that are in memory. Each row's key is unique, and the lowest comes first. */
export function pageInMemory<Row>(
  rows: Row[],
  keyOf: (row: Row) => SortValue[],
  { after, limit }: Paging
): Paged<Row> {
  const keyed = rows.map(row => ({ row, key: keyOf(row) }));
  const kinds = keyed[0]?.key.map(value => (typeof value === "number" ? "number" : "text"));
  const start = after && kinds && decodeCursor("after", after, kinds);
  const rest = start ? keyed.filter(({ key }) => compareKeys(key, start) > 0) : keyed;
  const page = lowest(rest, limit);
  const last = rest.length > limit ? page.at(-1) : undefined;
  return { items: page.map(({ row }) => row), next: last ? encodeCursor(last.key) : null };
}
