import { randomUUID } from "node:crypto";
import { Socket } from "node:net";
import pg from "pg";

/** Longer than the pool keeps an unused connection, so that only a wait for an answer is checked. */
const SILENCE_MS = 12_000;
const CHECK_WITHIN_MS = 5000;

const AT_WORK = `select from pg_stat_activity where application_name = $1
  and (state = 'active' and wait_event_type is distinct from 'Client'
    or state_change > now() - interval '5 seconds')`;

async function isAtWork(config: pg.ClientConfig, name: string): Promise<boolean> {
  const limits = { connectionTimeoutMillis: CHECK_WITHIN_MS, query_timeout: CHECK_WITHIN_MS };
  const asker = new pg.Client({ ...config, ...limits }).on("error", () => {});
  try {
    await asker.connect();
    return (await asker.query(AT_WORK, [name])).rows.length > 0;
  } catch {
    return false;
  } finally {
    void asker.end();
  }
}

/**
 * After a failover a connection can go silent without closing. A fixed time limit would also end a
 * long migration, so this one asks over a new connection, and ends unless its query is still running.
 */
export class WatchedClient extends pg.Client {
  constructor(config: pg.ClientConfig = {}) {
    const socket = new Socket();
    const name = `team-tasks-${randomUUID()}`;
    const { connectionString: url = "" } = config;
    // The name goes in the address, since one given there would override one given as an option.
    const connectionString = `${url}${url.includes("?") ? "&" : "?"}application_name=${name}`;
    super({ ...config, connectionString, stream: () => socket });
    socket.setTimeout(SILENCE_MS).on("timeout", async () => {
      if (await isAtWork(config, name)) socket.setTimeout(SILENCE_MS);
      else socket.destroy();
    });
  }
}
