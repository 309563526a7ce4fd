import Database from "better-sqlite3";
import { sumBy } from "es-toolkit/math";
import { type TableMetadata, sql } from "kysely";
import { inThousands } from "../../domain/text";
import { sqliteFile } from "../db/sqlite";
import type { Db } from "../db/store";

const BATCH_ROWS = 5000;
/** A batch is limited in bytes too, because a row that holds a photo is large. */
const BATCH_BYTES = 4 * 1024 * 1024;

export type LogLine = (line: string) => void;

function* batchesOf(rows: Iterable<unknown[]>): Generator<unknown[][]> {
  let batch: unknown[][] = [];
  let bytes = 0;
  for (const row of rows) {
    batch.push(row);
    bytes += sumBy(row, cell =>
      typeof cell === "string" || Buffer.isBuffer(cell) ? cell.length : 8
    );
    if (batch.length < BATCH_ROWS && bytes < BATCH_BYTES) continue;
    yield batch;
    [batch, bytes] = [[], 0];
  }
  if (batch.length > 0) yield batch;
}

/** Reports each tenth of a large table. */
async function copyTable(
  source: Database.Database,
  tx: Db,
  { name, columns }: TableMetadata,
  log: LogLine
): Promise<void> {
  const table = sql.table(name);
  const names = columns.map(column => `"${column.name}"`).join();
  const total = source.prepare<[], number>(`select count(*) from "${name}"`).pluck().get() ?? 0;
  const rows = source.prepare<[], unknown[]>(`select ${names} from "${name}"`).raw().iterate();
  const tenthOf = (count: number): number => Math.floor((10 * count) / total);

  // Opening a database gives it a few rows of its own, such as a signing secret.
  const seeded = await sql`select from ${table} limit 1`.execute(tx);
  if (seeded.rows.length > 0) await sql`delete from ${table}`.execute(tx);

  let copied = 0;
  for (const batch of batchesOf(rows)) {
    const lists = columns.map(
      ({ dataType }, index) => sql`${batch.map(row => row[index])}::${sql.raw(dataType)}[]`
    );
    await sql`insert into ${table} (${sql.raw(names)})
      select * from unnest(${sql.join(lists)})`.execute(tx);
    const before = copied;
    copied += batch.length;
    if (tenthOf(copied) > tenthOf(before)) {
      log(`${name}: ${inThousands(copied)} of ${inThousands(total)} rows`);
    }
  }
}

/** Lets rows arrive in any order. Putting the keys back checks them all at once. */
async function withoutForeignKeys(
  tx: Db,
  tables: string[],
  work: () => Promise<void>
): Promise<void> {
  const { rows: keys } = await sql<{ remove: string; restore: string }>`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as remove,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname,
        pg_get_constraintdef(oid)) as restore
    from pg_constraint where contype = 'f' and conrelid = any(${tables}::regclass[])`.execute(tx);
  for (const key of keys) await sql.raw(key.remove).execute(tx);
  await work();
  for (const key of keys) await sql.raw(key.restore).execute(tx);
}

/** The tables that both stores have. Each has others of its own, such as SQLite's search index. */
async function sharedTables(source: Database.Database, tx: Db): Promise<TableMetadata[]> {
  const names = source.prepare("select name from sqlite_schema where type = 'table'").pluck().all();
  const { rows } = await sql<{ schema: string }>`select current_schema() as schema`.execute(tx);
  const tables = await tx.introspection.getTables();
  return tables.filter(({ name, schema }) => schema === rows[0]?.schema && names.includes(name));
}

/** Copies every row of the embedded store in `folder`. Both stores must be of the same format. */
export async function copyToPostgres(folder: string, tx: Db, log: LogLine): Promise<void> {
  const source = new Database(sqliteFile(folder), { readonly: true });
  try {
    const tables = await sharedTables(source, tx);
    const names = tables.map(table => `"${table.name}"`);
    await withoutForeignKeys(tx, names, async () => {
      for (const table of tables) await copyTable(source, tx, table, log);
      log("Checking the references between tables");
    });
    // Without statistics, the first queries would be planned for empty tables.
    await sql.raw(`analyze ${names.join()}`).execute(tx);
  } finally {
    source.close();
  }
}
