import { readFileSync, readdirSync, writeFileSync } from "node:fs";
import { gunzipSync } from "node:zlib";
import { sql } from "kysely";
import { expect, test } from "vitest";
import { sqliteFile } from "../../server/db/sqlite";
import { ADMIN } from "../support/client";
import { scratchFolder } from "../support/command";
import { everything } from "../support/stock";
import { startServer } from "../support/testServer";

const FIXTURES = readdirSync("test/fixtures").filter(name => name.startsWith("format-"));

function serveFixture(name) {
  const DATA_DIR = scratchFolder();
  writeFileSync(
    sqliteFile(DATA_DIR),
    gunzipSync(readFileSync(`test/fixtures/${name}/store.db.gz`))
  );
  return startServer({ env: { DATA_DIR, DATABASE_URL: "" } });
}

const rowsOf = async ({ context }, query) => (await query.execute(context.db)).rows;

test.for(FIXTURES)("a store of %s opens whole, and can be worked in", async name => {
  const server = await serveFixture(name);
  const admin = await server.signIn(ADMIN);
  const records = JSON.parse(readFileSync(`test/fixtures/${name}/records.json`, "utf8"));
  expect(await everything(server.url, admin)).toMatchObject(records);
  expect(await admin.get("/notion/config")).toMatchObject({ taskDatabaseName: "Tasks", linked: 4 });

  const [picker, lead] = await Promise.all(
    ["pia.picker", "lena.lead"].map(who => server.signIn({ email: `${who}@example.test` }))
  );
  expect(await picker.all("/broadcasts")).toMatchObject([{ read: true }]);
  expect(await picker.all("/reminders")).toHaveLength(2);
  const [sweep] = await picker.all("/tasks");
  await picker.patch(`/tasks/${sweep.id}`, { status: "done" });
  expect(await lead.all("/tasks?q=creme")).toMatchObject([{ status: "done" }]);
  expect((await lead.get("/team/overview")).totals.open).toBe(1);
});

test("every format has a fixture, and each ends up with the tables of a new store", async () => {
  const fresh = await startServer({ env: { DATABASE_URL: "" } });
  const formats = await rowsOf(fresh, sql`select name from kysely_migration order by name`);
  expect(FIXTURES).toEqual(formats.map(({ name }) => `format-${name}`));

  // A difference means that a released migration was edited, instead of a new one being added.
  const tables = sql`select name, sql from sqlite_schema order by name`;
  for (const name of FIXTURES) {
    expect(await rowsOf(await serveFixture(name), tables)).toEqual(await rowsOf(fresh, tables));
  }
});
