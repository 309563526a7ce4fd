import type { AsyncStorageStatic } from "@react-native-async-storage/async-storage";

export type Disk = Pick<AsyncStorageStatic, "getAllKeys" | "multiGet" | "multiSet" | "multiRemove">;

/** Rows that must not be lost, each stored by itself. Writes land in order, and never throw. */
export interface StoredMap<Row> {
  readAll: () => Promise<Record<string, Row>>;
  put: (rows: Record<string, Row>) => Promise<void>;
  remove: (names: string[]) => Promise<void>;
  /** Resolves once every write asked for so far is over. */
  written: () => Promise<void>;
}

export interface StoredMapOptions {
  disk: Disk;
  prefix: string;
  /** Throws out whatever can be fetched again, before a failed write is tried once more. */
  makeRoom: () => Promise<void>;
  onFailure: () => void;
}

export function storedMapOf<Row>({
  disk,
  prefix,
  makeRoom,
  onFailure,
}: StoredMapOptions): StoredMap<Row> {
  let writes = Promise.resolve();

  function enqueue(write: () => Promise<void>): Promise<void> {
    writes = writes
      .then(write)
      .catch(() => makeRoom().then(write))
      .catch(onFailure);
    return writes;
  }

  return {
    async readAll() {
      const rows: Record<string, Row> = {};
      const keys = (await disk.getAllKeys()).filter(key => key.startsWith(prefix));
      for (const [key, text] of await disk.multiGet(keys)) {
        try {
          if (text) rows[key.slice(prefix.length)] = JSON.parse(text) as Row;
        } catch {
          onFailure();
        }
      }
      return rows;
    },
    put(rows) {
      const pairs = Object.entries(rows).map(([name, row]): [string, string] => [
        prefix + name,
        JSON.stringify(row),
      ]);
      return enqueue(() => disk.multiSet(pairs));
    },
    remove: names =>
      names.length ? enqueue(() => disk.multiRemove(names.map(name => prefix + name))) : writes,
    written: () => writes,
  };
}
