import { range } from "es-toolkit/math";
import type { Insertable } from "kysely";
import { prepared } from "./prepared";
import type { Db } from "./store";
import type { Tables } from "./tables";

/** Rows go in batches of these sizes alone, so that each table needs only a few statements. */
const BATCH_SIZES = [50, 10, 2, 1];

interface InsertShape {
  table: keyof Tables;
  size: number;
  columns: string[];
}

const insertRows = prepared((db, cells: unknown[], { table, size, columns }: InsertShape) => {
  let next = 0;
  const row = (): object => Object.fromEntries(columns.map(name => [name, cells[next++]]));
  return db.insertInto(table).values(range(size).map(row));
});

/** Every row must have the columns of the first. */
export async function insertAll<Table extends keyof Tables>(
  tx: Db,
  table: Table,
  rows: Insertable<Tables[Table]>[]
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  let done = 0;
  for (const size of BATCH_SIZES) {
    for (; done + size <= rows.length; done += size) {
      const cells: unknown[] = [];
      for (const row of rows.slice(done, done + size) as Record<string, unknown>[]) {
        for (const name of columns) cells.push(row[name]);
      }
      await insertRows(tx, cells, { table, size, columns });
    }
  }
}
