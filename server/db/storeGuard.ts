import { statSync } from "node:fs";
import type Database from "better-sqlite3";

export const STORE_MOVED = "STORE_MOVED";

function storeMoved(message: string): Error {
  return Object.assign(new Error(message), { code: STORE_MOVED });
}

function identityOf(path: string): string | undefined {
  const file = statSync(path, { bigint: true, throwIfNoEntry: false });
  return file && `${file.dev}:${file.ino}`;
}

/**
 * SQLite goes on writing to a file that has been moved, deleted or replaced, and the next start
 * would not find those writes. The returned check throws unless these files are still in place.
 */
function guardFiles(paths: string[]): () => void {
  const opened = paths.map(path => ({ path, identity: identityOf(path) }));
  return () => {
    const lost = opened.find(({ path, identity }) => identityOf(path) !== identity);
    if (!lost) return;
    const message = `${lost.path} was moved, deleted or replaced. Put it back, or restart the server`;
    throw storeMoved(message);
  };
}

/**
 * A file that is copied over in place keeps its identity. SQLite changes the file only by folding
 * the log into it, so the returned check throws if the file has changed and the log has not.
 */
function guardContent(database: Database.Database): () => void {
  const progress = [
    "pragma wal_checkpoint(noop)",
    "select total_changes(), data_version from pragma_data_version",
  ].map(text => database.prepare(text).raw());
  // The log is read first, so that another program's checkpoint between the two does no lasting harm.
  const look = (): { file: bigint; log: string } => ({
    log: progress.map(statement => statement.get()).join(),
    file: statSync(database.name, { bigint: true }).mtimeNs,
  });
  let known = look();
  return () => {
    if (database.inTransaction) return;
    const found = look();
    if (found.file !== known.file && found.log === known.log) {
      throw storeMoved(`${database.name} was overwritten. Stop the server and restore a backup`);
    }
    known = found;
  };
}

/** Call the returned check after each write and each checkpoint too, so that it knows the last. */
export function guardStore(database: Database.Database): () => void {
  const checks = [guardFiles([database.name, `${database.name}-wal`]), guardContent(database)];
  return () => checks.forEach(check => check());
}
