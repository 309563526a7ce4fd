import { createHash } from "node:crypto";
import { createReadStream, mkdirSync, rmSync } from "node:fs";
import { basename, join } from "node:path";
import { sqliteFile } from "../db/sqlite";

/** A backup is a copy of the store and, written last, this file. */
export function checksumFile(folder: string): string {
  return `${sqliteFile(folder)}.sha256`;
}

/** The line that `sha256sum` would print for the store in this folder. */
export async function checksumOf(folder: string): Promise<string> {
  const hash = createHash("sha256");
  for await (const bytes of createReadStream(sqliteFile(folder))) hash.update(bytes);
  return `${hash.digest("hex")}  ${basename(sqliteFile(folder))}\n`;
}

/** Work is done aside and moved into place whole. What a killed run left is cleared by the next. */
export async function withDraftIn(
  folder: string,
  work: (draft: string) => Promise<void>
): Promise<void> {
  const draft = join(folder, "team-tasks.partial");
  const clear = (): void => rmSync(draft, { recursive: true, force: true });
  clear();
  mkdirSync(draft, { recursive: true, mode: 0o700 });
  await work(draft).finally(clear);
}
