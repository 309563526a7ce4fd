import { once } from "node:events";
import { Worker } from "node:worker_threads";
import type Database from "better-sqlite3";
import type { CompiledQuery } from "kysely";
import pLimit from "p-limit";
import { toSqliteSyntax, withListsAsJson } from "./sqliteSyntax";
import type { Db, Store } from "./store";

// SQLite runs on the server's one thread, where a long read would hold everyone up. Nobody can tell
// beforehand which read is long, so each is tried there first, and moved if it runs out of time.

const MAIN_THREAD_MS = 50;
/** A thread takes about 10 MB while it runs. */
const MOST_THREADS = 2;

class OutOfTime extends Error {}

export function longReadsFor(
  db: Db,
  database: Database.Database,
  checkInPlace: () => void
): Store["readLong"] {
  let deadline = Infinity;
  database.function("in_time", () => {
    if (performance.now() > deadline) throw new OutOfTime();
    return 1;
  });

  const readHere = <Row>(query: CompiledQuery<Row>): Promise<Row[]> =>
    // Holding the connection keeps the wait for it, and other statements, out of the allowance.
    db.connection().execute(async held => {
      deadline = performance.now() + MAIN_THREAD_MS;
      return (await held.executeQuery(query).finally(() => (deadline = Infinity))).rows;
    });

  const inTurn = pLimit(MOST_THREADS);
  const readInThread = async <Row>({ sql, parameters }: CompiledQuery<Row>): Promise<Row[]> => {
    checkInPlace();
    const workerData = {
      file: database.name,
      text: toSqliteSyntax(sql),
      parameters: withListsAsJson(parameters),
    };
    const thread = new Worker(new URL("./readThread.mjs", import.meta.url), { workerData });
    const [rows] = await once(thread, "message");
    return rows as Row[];
  };

  return query =>
    readHere(query).catch((error: unknown) => {
      if (error instanceof OutOfTime) return inTurn(() => readInThread(query));
      throw error;
    });
}
