import { existsSync } from "node:fs";
import Database from "better-sqlite3";
import { isKnownFormat, newerRelease } from "./migrations/migrate";
import { sqliteFile } from "./sqlite";

/** Reads the embedded store without changing it, also while it is being served. */
export function peek<Result>(dataDir: string, read: (file: Database.Database) => Result): Result {
  const path = sqliteFile(dataDir);
  // On closing, a writer would fold a log that it found into the file, and a reader would leave
  // behind a log that it had made.
  const file = new Database(path, { fileMustExist: true, readonly: existsSync(`${path}-wal`) });
  try {
    return read(file);
  } finally {
    file.close();
  }
}

/** Empty if the store or the table has yet to be made. */
function columnOf(dataDir: string, table: string, column: string): string[] {
  if (!existsSync(sqliteFile(dataDir))) return [];
  return peek(dataDir, file =>
    file.prepare("select 1 from sqlite_schema where name = ?").get(table)
      ? file.prepare<[], string>(`select ${column} from ${table}`).pluck().all()
      : []
  );
}

export function checkFormat(dataDir: string): void {
  if (!columnOf(dataDir, "kysely_migration", "name").every(isKnownFormat)) throw newerRelease();
}

export function holdsCompany(dataDir: string): boolean {
  return columnOf(dataDir, "users", "id").length > 0;
}
