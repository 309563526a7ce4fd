import { EventEmitter } from "node:events";
import { Kysely, PostgresDialect, sql } from "kysely";
import pg from "pg";
import { CATCH_UP, type Nudge, inSmallPieces } from "../live/nudge";
import type { Store } from "./store";
import type { Tables } from "./tables";

const CHANNEL = "team_tasks";
const WRITE_LOCK = 7_465_616;
const RELISTEN_AFTER_MS = 1000;

/** Keeps a LISTEN connection open until the returned function is called. */
function listen(config: pg.ClientConfig, deliver: (nudge: Nudge) => void): () => Promise<void> {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  const connect = (): void => {
    client = new pg.Client(config);
    client.on("notification", ({ payload }) => deliver(JSON.parse(payload ?? "") as Nudge));
    // Whatever goes wrong, the connection ends, and that is handled once.
    client.on("error", () => {});
    client.once("end", () => (retry = setTimeout(connect, RELISTEN_AFTER_MS)));
    client
      .connect()
      .then(() => client.query(`listen ${CHANNEL}`))
      .then(
        () => CATCH_UP.forEach(deliver),
        () => client.end()
      );
  };
  connect();
  return async () => {
    clearTimeout(retry);
    await client.removeAllListeners("end").end();
  };
}

export function openPostgres(connectionString: string): Store {
  const config = { connectionString, connectionTimeoutMillis: 10_000, keepAlive: true };
  // Times and counts are 64-bit columns, and all fit a JavaScript number.
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    ...config,
    // Compiling a query to machine code takes longer than any query here runs.
    options: "-c jit=off",
    // A process that is cut off while it holds the write lock would stop every other one's writes.
    idle_in_transaction_session_timeout: 30_000,
  });
  // A lost connection fails its own query. Unheard, the event would end the process too.
  pool.on("error", () => {}).on("connect", client => client.on("error", () => {}));

  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  const bus = new EventEmitter();
  const stopListening = listen(config, nudge => bus.emit("nudge", nudge));
  return {
    dialect: "postgres",
    db,
    transact: work =>
      db.transaction().execute(async tx => {
        await sql`select pg_advisory_xact_lock(${sql.lit(WRITE_LOCK)})`.execute(tx);
        return work(tx);
      }),
    announce: nudges => {
      const payloads = nudges.flatMap(inSmallPieces).map(nudge => JSON.stringify(nudge));
      // The change is already committed, and the apps' polling covers a lost nudge.
      pool
        .query("select pg_notify($1, payload) from unnest($2::text[]) payload", [CHANNEL, payloads])
        .catch(() => {});
    },
    onNudge: listener => bus.on("nudge", listener),
    close: async () => {
      await stopListening();
      await db.destroy();
    },
  };
}
