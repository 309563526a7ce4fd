import { Migrator } from "kysely";
import { onTestFinished } from "vitest";
import { createBroadcastTables } from "../../server/db/migrations/001/broadcasts";
import { createCoreTables } from "../../server/db/migrations/001/core";
import { createIssueTables } from "../../server/db/migrations/001/issues";
import { createNotionTables } from "../../server/db/migrations/001/notion";
import { createPasswordTables } from "../../server/db/migrations/001/passwords";
import { ddlFor } from "../../server/db/migrations/ddl";
import { openPostgres } from "../../server/db/postgres";
import { openSqlite } from "../../server/db/sqlite";
import { scratchFolder } from "./command";
import { emptyDatabase } from "./database";
import { startServer } from "./testServer";

const STEPS = [
  createCoreTables,
  createPasswordTables,
  createIssueTables,
  createBroadcastTables,
  createNotionTables,
];

/** A server that has upgraded a store of format 001, with these rows in each table. */
export async function startUpgraded(tables) {
  const database = await emptyDatabase();
  onTestFinished(database.drop);
  const env = { DATA_DIR: scratchFolder(), ...database.env };
  const store = env.DATABASE_URL ? openPostgres(env.DATABASE_URL) : openSqlite(env.DATA_DIR);
  const up = async tx => {
    for (const step of STEPS) await step(ddlFor(tx, store.dialect));
  };
  const provider = { getMigrations: async () => ({ "001": { up } }) };
  await new Migrator({ db: store.db, provider }).migrateToLatest();
  for (const [table, rows] of Object.entries(tables)) {
    await store.db.insertInto(table).values(rows).execute();
  }
  await store.close();
  return startServer({ env });
}
