import { createHash } from "node:crypto";
import { once } from "node:events";
import { existsSync, mkdirSync } from "node:fs";
import { createServer } from "node:net";
import { join } from "node:path";
import Database from "better-sqlite3";

// The system releases both locks when their process ends, however it ends.

type Release = () => void;

export function lockFile(dataDir: string): string {
  return join(dataDir, "team-tasks.lock");
}

/** Node cannot lock a file by itself, so an empty SQLite file stands in. */
function lockFolder(dataDir: string): Release {
  const file = new Database(lockFile(dataDir), { timeout: 0 });
  try {
    file.exec("pragma journal_mode = memory; begin exclusive");
  } catch (error) {
    file.close();
    throw error;
  }
  return () => file.close();
}

/** A lock in the folder moves away with it. One of Linux's abstract sockets stays with the path. */
async function lockPath(dataDir: string): Promise<Release> {
  if (process.platform !== "linux") return () => {};
  const name = `\0team-tasks-${createHash("sha256").update(dataDir).digest("hex")}`;
  const socket = createServer(caller => caller.destroy()).unref();
  await once(socket.listen(name), "listening");
  return () => socket.close();
}

function explain(cause: NodeJS.ErrnoException): never {
  if (cause.code !== "EADDRINUSE" && cause.code !== "SQLITE_BUSY") throw cause;
  throw new Error("a server is still running on this DATA_DIR. Stop it first", { cause });
}

async function lockBoth(dataDir: string, folderToo: boolean): Promise<Release> {
  const releasePath = await lockPath(dataDir);
  try {
    const releaseFolder = folderToo ? lockFolder(dataDir) : undefined;
    return () => {
      releaseFolder?.();
      releasePath();
    };
  } catch (error) {
    releasePath();
    throw error;
  }
}

/** Claims the embedded store for one server, since a second would miss the first one's changes. */
export async function lockForServing(dataDir: string): Promise<Release> {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return lockBoth(dataDir, true).catch(explain);
}

/** Throws if a server is running on this folder, or on one that was at this path when it started. */
export async function checkNotServed(dataDir: string): Promise<void> {
  const release = await lockBoth(dataDir, existsSync(lockFile(dataDir))).catch(explain);
  release();
}
