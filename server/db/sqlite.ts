import { EventEmitter } from "node:events";
import { closeSync, mkdirSync, openSync } from "node:fs";
import { join } from "node:path";
import Database from "better-sqlite3";
import { Kysely, SqliteAdapter, SqliteDialect, type SqliteStatement } from "kysely";
import { LRUCache } from "lru-cache";
import { CATCH_UP, type ChangeEvent } from "./changeEvents";
import { checkpointsFor } from "./checkpoints";
import { longReadsFor } from "./longReads";
import { toSqliteSyntax, withListsAsJson, withTimeChecks } from "./sqliteSyntax";
import type { Store } from "./store";
import { guardStore } from "./storeGuard";
import type { Tables } from "./tables";

const OUTSIDE_WRITES_EVERY_MS = 1000;

export function sqliteFile(dataDir: string): string {
  return join(dataDir, "team-tasks.db");
}

/** SQLite can roll a migration back, but Kysely's own adapter does not ask it to. */
class AtomicMigrations extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

type AroundWrite = <Result>(write: () => Result) => Result;

/** The driver builds row objects slowly, so rows are fetched as arrays and named here. */
function forKysely(statement: Database.Statement, aroundWrite: AroundWrite): SqliteStatement {
  const { reader } = statement;
  const writes = !statement.readonly && !statement.source.trim().startsWith("pragma");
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
    all: writes ? parameters => aroundWrite(() => all(parameters)) : all,
    run: parameters => aroundWrite(() => statement.run(withListsAsJson(parameters))),
    iterate: parameters => all(parameters).values(),
  };
}

/** A command such as `reset-password` writes from another process, whose events are not heard. */
function watchOutsideWrites(database: Database.Database, onWrite: () => void): NodeJS.Timeout {
  const version = database.prepare("pragma data_version").pluck();
  let seen = version.get();
  const look = (): void => {
    try {
      const previous = seen;
      seen = version.get();
      if (seen !== previous) onWrite();
    } catch {
      // Requests report a store that cannot be read, and the next look tries again.
    }
  };
  return setInterval(look, OUTSIDE_WRITES_EVERY_MS).unref();
}

export function openSqlite(dataDir: string): Store {
  // The store holds password hashes and the signing secret, so only its owner may read it.
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  closeSync(openSync(sqliteFile(dataDir), "a", 0o600));

  const database = new Database(sqliteFile(dataDir));
  database.pragma("journal_mode = WAL");
  database.pragma("synchronous = FULL");
  // In KB: room for a page of an index for each of 2,000 people. More would gain little.
  database.pragma("cache_size = -8000");
  // In pages. The largest move of tasks fits, and so is not written twice.
  database.pragma("cache_spill = 3000");
  // A statement that writes many rows keeps its own undo log, which would otherwise go to a file.
  database.pragma("temp_store = memory");
  // In pages. Only for when the checkpoints below do not get their turn.
  database.pragma("wal_autocheckpoint = 10000");

  const bus = new EventEmitter();
  const announce = (events: ChangeEvent[]): void => events.forEach(one => bus.emit("event", one));
  // Its first read makes the log file, which the guard needs to find.
  const watch = watchOutsideWrites(database, () => announce(CATCH_UP));
  const checkInPlace = guardStore(database);

  // The first check leaves a moved store untouched. The second catches a move during the write.
  const aroundWrite: AroundWrite = write => {
    if (!database.inTransaction) checkInPlace();
    const result = write();
    if (!database.inTransaction) {
      checkInPlace();
      checkpoints.soon();
    }
    return result;
  };
  const statements = new LRUCache<string, SqliteStatement>({
    max: 200,
    memoMethod: text =>
      forKysely(database.prepare(withTimeChecks(toSqliteSyntax(text))), aroundWrite),
  });
  const prepare = (text: string): SqliteStatement => statements.memo(text);
  const dialect = new SqliteDialect({ database: { prepare, close: () => database.close() } });
  dialect.createAdapter = () => new AtomicMigrations();

  const db = new Kysely<Tables>({ dialect });
  const checkpoints = checkpointsFor(db, checkInPlace);
  return {
    dialect: "sqlite",
    db,
    transact: work => db.transaction().execute(work),
    readLong: longReadsFor(db, database, checkInPlace),
    announce,
    onEvent: listener => bus.on("event", listener),
    checkInPlace,
    close: () => {
      clearInterval(watch);
      return db.destroy().finally(checkpoints.cancel);
    },
  };
}
