import { existsSync, renameSync, writeFileSync } from "node:fs";
import { sqliteFile } from "../db/sqlite";
import { holdsCompany, peek } from "../db/storeFile";
import { checksumFile, checksumOf, withDraftIn } from "./backupFiles";

/** Copies the embedded store as it stands at one moment. The server can go on writing meanwhile. */
export async function backUp(dataDir: string, folder: string): Promise<void> {
  if (!holdsCompany(dataDir)) throw new Error(`there is no store in ${dataDir} (DATA_DIR)`);
  if (existsSync(sqliteFile(folder))) {
    throw new Error("it already holds a backup or a store. Choose another folder");
  }
  await withDraftIn(folder, async draft => {
    // A backup holds password hashes and the signing secret, as the store does.
    writeFileSync(sqliteFile(draft), "", { mode: 0o600 });
    peek(dataDir, file => {
      file.pragma("synchronous = FULL");
      file.prepare("vacuum into ?").run(sqliteFile(draft));
    });
    const checksum = await checksumOf(draft);
    renameSync(sqliteFile(draft), sqliteFile(folder));
    writeFileSync(checksumFile(folder), checksum, { flush: true });
  });
}
