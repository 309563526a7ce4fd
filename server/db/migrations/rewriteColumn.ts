import { chunk } from "es-toolkit/array";
import { sql } from "kysely";
import type { Ddl } from "./ddl";

const ROWS_PER_STATEMENT = 2000;

/** Gives a text column a new value in each of the rows that are named, by id. */
export async function rewriteColumn(
  { db }: Ddl,
  table: string,
  column: string,
  values: [id: string, value: string][]
): Promise<void> {
  for (const batch of chunk(values, ROWS_PER_STATEMENT)) {
    const rows = sql.join(batch.map(([id, value]) => sql`(${id}, ${value})`));
    await sql`update ${sql.table(table)} set ${sql.ref(column)} = given.column2
      from (values ${rows}) as given where id = given.column1`.execute(db);
  }
}
