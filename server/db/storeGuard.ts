import { statSync } from "node:fs";

export const STORE_MOVED = "STORE_MOVED";

function identityOf(path: string): string | undefined {
  const file = statSync(path, { bigint: true, throwIfNoEntry: false });
  return file && `${file.dev}:${file.ino}`;
}

/**
 * SQLite goes on writing to a file that has been moved, deleted or replaced, and the next start
 * would not find those writes. The returned check throws unless these files are still in place.
 */
export function guardFiles(paths: string[]): () => void {
  const opened = paths.map(path => ({ path, identity: identityOf(path) }));
  return () => {
    const lost = opened.find(({ path, identity }) => identityOf(path) !== identity);
    if (!lost) return;
    const message = `${lost.path} was moved, deleted or replaced. Put it back, or restart the server`;
    throw Object.assign(new Error(message), { code: STORE_MOVED });
  };
}
