import { EventEmitter } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import { Kysely, PostgresDialect, sql } from "kysely";
import pg from "pg";
import { CATCH_UP, type ChangeEvent, inSmallPieces } from "./changeEvents";
import type { Store } from "./store";
import type { Tables } from "./tables";
import { WatchedClient } from "./watchedClient";

const CHANNEL = "team_tasks";
const WRITE_LOCK = 7_465_616;
const RELISTEN_AFTER_MS = 1000;
const HEARTBEAT_MS = 5000;

/** Runs until the connection ends, so that one which only listens is not taken for a dead one. */
async function keepAsking(client: pg.Client): Promise<never> {
  for (;;) {
    await sleep(HEARTBEAT_MS, undefined, { ref: false });
    await client.query("select");
  }
}

/** Keeps a LISTEN connection open until the returned function is called. */
function listen(
  config: pg.ClientConfig,
  deliver: (event: ChangeEvent) => void
): () => Promise<void> {
  let current: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  const connect = async (): Promise<void> => {
    const client = (current = new WatchedClient(config));
    client.on("notification", ({ payload }) => deliver(JSON.parse(payload ?? "") as ChangeEvent));
    // Whatever goes wrong, the connection ends, and that is handled once.
    client.on("error", () => {});
    client.once("end", () => (retry = setTimeout(connect, RELISTEN_AFTER_MS)));
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
      CATCH_UP.forEach(deliver);
      await keepAsking(client);
    } catch {
      await client.end();
    }
  };
  void connect();
  return async () => {
    clearTimeout(retry);
    await current.removeAllListeners("end").end();
  };
}

export function openPostgres(connectionString: string): Store {
  const config = { connectionString, connectionTimeoutMillis: 10_000, keepAlive: true };
  // Times and counts are 64-bit columns, and all fit a JavaScript number.
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    ...config,
    Client: WatchedClient,
    // Compiling a query to machine code takes longer than any query here runs.
    options: "-c jit=off",
    // A process that is cut off while it holds the write lock would stop every other one's writes.
    idle_in_transaction_session_timeout: 30_000,
  });
  // A lost connection fails its own query. With no listener, its error would also end the process.
  pool.on("error", () => {}).on("connect", client => client.on("error", () => {}));

  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  const bus = new EventEmitter();
  const stopListening = listen(config, event => bus.emit("event", event));
  return {
    dialect: "postgres",
    db,
    transact: work =>
      db.transaction().execute(async tx => {
        await sql`select pg_advisory_xact_lock(${sql.lit(WRITE_LOCK)})`.execute(tx);
        return work(tx);
      }),
    readLong: async query => (await db.executeQuery(query)).rows,
    announce: events => {
      const payloads = events.flatMap(inSmallPieces).map(event => JSON.stringify(event));
      // The change is already committed, and the apps' polling covers a lost change event.
      pool
        .query("select pg_notify($1, payload) from unnest($2::text[]) payload", [CHANNEL, payloads])
        .catch(() => {});
    },
    onEvent: listener => bus.on("event", listener),
    close: async () => {
      await stopListening();
      await db.destroy();
    },
  };
}
