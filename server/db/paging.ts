import { dropWhile } from "es-toolkit/array";
import { type SelectQueryBuilder, sql } from "kysely";
import { z } from "zod";
import type { Paged, Paging } from "../../domain/schemas/common";
import { invalid } from "../common/refusal";
import type { Condition } from "./sqlParts";

export type SortValue = string | number;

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
  const bound = values.map(value =>
    typeof value === "number" ? sql`cast(${value} as bigint)` : value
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
  // A literal, because SQLite plans again for each limit that is bound.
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

/** The same paging for rows that are in memory, and already in ascending order. */
export function pageInMemory<Row>(rows: Row[], sorting: Sorting, paging: Paging): Paged<Row> {
  const { after, limit } = paging;
  const last = after ? decodeCursor("after", after, Object.values(sorting.by)) : undefined;
  const isBeyond = (row: Row): boolean => {
    const values = Object.keys(sorting.by).map(name => row[name as keyof Row] as SortValue);
    const deciding = values.findIndex((value, index) => value !== last?.[index]);
    return (values[deciding] ?? 0) > (last?.[deciding] ?? 0);
  };
  return toPage(last ? dropWhile(rows, row => !isBeyond(row)) : rows, sorting, limit);
}
