import { randomUUID } from "node:crypto";
import pg from "pg";

/** Set by `npm run test:postgres`. Without it, tests use the embedded store. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

async function run(statement) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** The settings that point a server at a store of its own. */
export async function emptyDatabase() {
  if (!POSTGRES_URL) return { env: {}, drop: async () => {} };
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await run(`create database ${name}`);
  const url = Object.assign(new URL(POSTGRES_URL), { pathname: name }).href;
  return { env: { DATABASE_URL: url }, drop: () => run(`drop database ${name} with (force)`) };
}
