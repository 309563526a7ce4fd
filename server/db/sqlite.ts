import { EventEmitter } from "node:events";
import { closeSync, mkdirSync, openSync } from "node:fs";
import { join } from "node:path";
import Database from "better-sqlite3";
import { Kysely, SqliteAdapter, SqliteDialect, type SqliteStatement } from "kysely";
import { LRUCache } from "lru-cache";
import { checkpointsFor } from "./checkpoints";
import type { Store } from "./store";
import type { Tables } from "./tables";

export function sqliteFile(dataDir: string): string {
  return join(dataDir, "team-tasks.db");
}

/** SQLite can roll a migration back, but Kysely's own adapter does not ask it to. */
class AtomicMigrations extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

function inSqliteWords(statement: string): string {
  // A deferred transaction fails, instead of waiting, when another process is writing.
  if (statement === "begin") return "begin immediate";
  return statement
    .replace(/\/\* (indexed by \w+) \*\//g, "$1")
    .replaceAll("= any(?)", "in (select value from json_each(?))");
}

function withListsAsJson(parameters: readonly unknown[]): unknown[] {
  return parameters.map(value => (Array.isArray(value) ? JSON.stringify(value) : value));
}

/** The driver builds row objects slowly, so rows are fetched as arrays and named here. */
function forKysely(statement: Database.Statement, afterWrite: () => void): SqliteStatement {
  const { reader } = statement;
  const columns = reader ? statement.raw().columns() : [];
  const names = columns.map(column => column.name);
  const blank = Object.fromEntries(names.map((name): [string, unknown] => [name, null]));
  const named = (values: unknown): object => {
    const row = { ...blank };
    names.forEach((name, index) => (row[name] = (values as unknown[])[index]));
    return row;
  };
  const all = (parameters: readonly unknown[]): object[] =>
    statement.all(withListsAsJson(parameters)).map(named);
  return {
    reader,
    all,
    run(parameters) {
      const outcome = statement.run(withListsAsJson(parameters));
      afterWrite();
      return outcome;
    },
    iterate: parameters => all(parameters).values(),
  };
}

export function openSqlite(dataDir: string): Store {
  // The store holds password hashes and the signing secret, so only its owner may read it.
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  closeSync(openSync(sqliteFile(dataDir), "a", 0o600));

  const database = new Database(sqliteFile(dataDir));
  database.pragma("journal_mode = WAL");
  database.pragma("synchronous = FULL");
  // In KB. The system caches the file too, so more would cost memory and gain little.
  database.pragma("cache_size = -4000");
  // In pages. The largest move of tasks fits, and so is not written twice.
  database.pragma("cache_spill = 3000");
  // A statement that writes many rows keeps its own undo log, which would otherwise go to a file.
  database.pragma("temp_store = memory");
  // In pages. Only for when the checkpoints below do not get their turn.
  database.pragma("wal_autocheckpoint = 3000");

  const afterWrite = (): void => {
    if (!database.inTransaction) checkpoints.soon();
  };
  const statements = new LRUCache<string, SqliteStatement>({
    max: 200,
    memoMethod: text => forKysely(database.prepare(inSqliteWords(text)), afterWrite),
  });
  const prepare = (text: string): SqliteStatement => statements.memo(text);
  const dialect = new SqliteDialect({ database: { prepare, close: () => database.close() } });
  dialect.createAdapter = () => new AtomicMigrations();

  const db = new Kysely<Tables>({ dialect });
  const bus = new EventEmitter();
  const checkpoints = checkpointsFor(db);
  return {
    dialect: "sqlite",
    db,
    transact: work => db.transaction().execute(work),
    announce: events => events.forEach(event => bus.emit("event", event)),
    onEvent: listener => bus.on("event", listener),
    close: () => db.destroy().finally(checkpoints.cancel),
  };
}
