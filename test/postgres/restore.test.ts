import { readFileSync, readdirSync, writeFileSync } from "node:fs";
import { gunzipSync } from "node:zlib";
import Database from "better-sqlite3";
import pg from "pg";
import { expect, test } from "vitest";
import { checksumFile, checksumOf } from "../../server/backups/backupFiles";
import { sqliteFile } from "../../server/db/sqlite";
import { ADMIN, buildCompany, connect, signIn } from "../support/client";
import { expectOneLine, scratchFolder, scratchStore, serving, teamTasks } from "../support/command";
import { everything, stock } from "../support/stock";

const FIXTURES = readdirSync("test/fixtures").filter(name => name.startsWith("format-"));

async function backupOfFixture(name, change = "") {
  const folder = scratchFolder();
  writeFileSync(sqliteFile(folder), gunzipSync(readFileSync(`test/fixtures/${name}/store.db.gz`)));
  new Database(sqliteFile(folder)).exec(change).close();
  writeFileSync(checksumFile(folder), await checksumOf(folder));
  return folder;
}

async function query({ DATABASE_URL }, statement) {
  const client = new pg.Client(DATABASE_URL);
  await client.connect();
  return (await client.query(statement).finally(() => client.end())).rows;
}

test("a site moves from the embedded store to PostgreSQL with all its records and sign-ins", async () => {
  const original = await serving({});
  const company = await buildCompany(original.url);
  const { task } = await stock(company);
  await company.lead.post("/tasks", { title: 'NULL {a,"b"} \\N', description: "" });
  await company.picker.patch(`/tasks/${task.id}`, { status: "done" });
  const { cursor } = await company.picker.get("/tasks?since=0");
  const backup = scratchFolder();
  await teamTasks(["backup", backup], { DATA_DIR: original.dataDir });

  const store = await scratchStore();
  const run = await teamTasks(["restore", backup], store);
  expect(run).toMatchObject({ code: 0, stderr: "" });
  expect(run.stdout).toMatch(/^users: 9 of 9 rows$.*^Restored to the database/ms);
  expect(readdirSync(store.DATA_DIR)).toEqual([]);

  const { url } = await serving(store);
  const [admin, picker] = [company.admin, company.picker].map(one => connect(url, one.session));
  expect(await everything(url, admin)).toEqual(await everything(original.url, company.admin));
  expect(await picker.all("/tasks?q=dock&status=done")).toHaveLength(1);
  expect(await picker.get(`/tasks?since=${cursor}`)).toMatchObject({ reset: true });
  await admin.post("/tasks", { title: "After the move" });
  await expect(query(store, `update users set "teamId" = 'none'`)).rejects.toThrow(/foreign key/);

  expectOneLine(await teamTasks(["restore", backup], store), /is not empty/);
  expect(await admin.all("/tasks?q=after+move")).toHaveLength(1);
});

test.for(FIXTURES)("a backup of %s fills a database, row for row", async name => {
  const backup = await backupOfFixture(name);
  const [store, embedded] = [await scratchStore(), { DATA_DIR: scratchFolder() }];
  for (const target of [store, embedded]) {
    expect(await teamTasks(["restore", backup], target)).toMatchObject({ code: 0, stderr: "" });
  }
  const file = new Database(sqliteFile(embedded.DATA_DIR));
  for (const table of file.pragma("main.table_list")) {
    if (table.type !== "table" || /^(sqlite_|unfinished_titles)/.test(table.name)) continue;
    const count = `select cast(count(*) as integer) as count from "${table.name}"`;
    expect(await query(store, count), table.name).toEqual(file.prepare(count).all());
  }
  file.close();

  const { url } = await serving(store);
  const records = JSON.parse(readFileSync(`test/fixtures/${name}/records.json`, "utf8"));
  expect(await everything(url, await signIn(url, ADMIN))).toMatchObject(records);
});

test("a restore that fails part way leaves no row, and can be made again", async () => {
  const store = await scratchStore();
  const dangling = `pragma foreign_keys = off; update comments set "authorId" = 'nobody'`;
  const failed = await teamTasks(["restore", await backupOfFixture(FIXTURES[0], dangling)], store);
  expect(failed).toMatchObject({ code: 1, stderr: expect.stringMatching(/foreign key/) });
  expect(await query(store, "select id from users union select id from audit")).toEqual([]);
  const sound = await backupOfFixture(FIXTURES[0]);
  expect(await teamTasks(["restore", sound], store)).toMatchObject({ code: 0 });
});
