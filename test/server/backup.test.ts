import { copyFileSync, readFileSync, readdirSync, rmSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import Database from "better-sqlite3";
import { expect, test } from "vitest";
import { checksumFile, checksumOf } from "../../server/backups/backupFiles";
import { sqliteFile } from "../../server/db/sqlite";
import { ADMIN, buildCompany, connect, signIn } from "../support/client";
import { expectOneLine, filesIn, scratchFolder, serving, teamTasks } from "../support/command";
import { everything, stock } from "../support/stock";

async function backUp(DATA_DIR) {
  const folder = join(scratchFolder(), "Monday's backup");
  expect(await teamTasks(["backup", folder], { DATA_DIR })).toMatchObject({ code: 0, stderr: "" });
  return folder;
}

async function serveRestored(folder, DATA_DIR = join(scratchFolder(), "data")) {
  expect(await teamTasks(["restore", folder], { DATA_DIR })).toMatchObject({ code: 0, stderr: "" });
  expect(readdirSync(DATA_DIR)).toEqual(["team-tasks.db"]);
  expect(statSync(sqliteFile(DATA_DIR)).mode & 0o077).toBe(0);
  return serving({ DATA_DIR });
}

test("a restored copy equals the original, photos included, and every change feed starts again", async () => {
  const original = await serving({});
  const company = await buildCompany(original.url);
  const { task } = await stock(company);
  await company.picker.patch(`/tasks/${task.id}`, { status: "done" });
  const { cursor } = await company.picker.get("/tasks?since=0");
  const folder = await backUp(original.dataDir);
  expect(statSync(sqliteFile(folder)).mode & 0o077).toBe(0);

  const { url } = await serveRestored(folder);
  const [admin, picker] = [company.admin, company.picker].map(one => connect(url, one.session));
  expect(await everything(url, admin)).toEqual(await everything(original.url, company.admin));
  expect(await picker.all("/tasks?q=dock&status=done")).toHaveLength(1);
  expect(await picker.get(`/tasks?since=${cursor}`)).toMatchObject({ reset: true });
  expect(await company.picker.get(`/tasks?since=${cursor}`)).toMatchObject({ reset: false });
});

test("a backup made during writes holds one moment, and no write fails for it", async () => {
  const original = await serving({});
  const admin = await signIn(original.url, ADMIN);
  const write = () => admin.post("/tasks", { title: "Count" });
  const first = await write();
  let folder;
  const backup = backUp(original.dataDir).then(
    made => (folder = made),
    () => (folder = "failed")
  );
  while (!folder) await write();
  await backup;

  const restored = await signIn((await serveRestored(folder)).url, ADMIN);
  const tasks = (await restored.all("/tasks")).map(task => task.id);
  const entries = (await restored.all("/audit?entityType=task")).map(entry => entry.entityId);
  expect(tasks).toContain(first.id);
  expect(tasks.sort()).toEqual(entries.sort());
});

test("neither command overwrites anything, and the log of a deleted store is not replayed", async () => {
  const server = await serving({});
  const env = { DATA_DIR: server.dataDir };
  const folder = await backUp(server.dataDir);
  const admin = await signIn(server.url, ADMIN);
  await admin.post("/tasks", { title: "After the backup" });

  const before = filesIn(folder);
  expectOneLine(await teamTasks(["restore", folder], env), /is not empty/);
  expectOneLine(await teamTasks(["backup", folder], env), /already holds a backup/);
  expectOneLine(await teamTasks(["backup", server.dataDir], env), /already holds/);
  expectOneLine(
    await teamTasks(["backup", scratchFolder()], { DATA_DIR: scratchFolder() }),
    /no store in/
  );
  expect(filesIn(folder)).toEqual(before);
  expect(await admin.all("/tasks")).toHaveLength(1);

  await server.stop("SIGKILL");
  rmSync(sqliteFile(server.dataDir));
  const { url } = await serveRestored(folder, server.dataDir);
  expect(await (await signIn(url, ADMIN)).all("/tasks")).toEqual([]);
});

test("a damaged, unfinished or newer backup is refused, and leaves no store", async () => {
  const sound = await backUp((await serving({})).dataDir);
  const bytes = readFileSync(sqliteFile(sound));
  const flipped = Buffer.from(bytes);
  flipped[bytes.indexOf("Administrator")] ^= 1;
  const fromLater = async folder => {
    new Database(sqliteFile(folder))
      .exec("insert into kysely_migration values ('999', '')")
      .close();
    writeFileSync(checksumFile(folder), await checksumOf(folder));
  };
  for (const [spoil, saying] of [
    [folder => writeFileSync(sqliteFile(folder), flipped), /damaged/],
    [folder => writeFileSync(sqliteFile(folder), bytes.subarray(0, 8192)), /damaged/],
    [folder => rmSync(checksumFile(folder)), /no complete backup/],
    [fromLater, /newer release/],
  ]) {
    const [folder, DATA_DIR] = [scratchFolder(), scratchFolder()];
    for (const file of [sqliteFile, checksumFile]) copyFileSync(file(sound), file(folder));
    await spoil(folder);
    expectOneLine(await teamTasks(["restore", folder], { DATA_DIR }), saying);
    expect(readdirSync(DATA_DIR)).toEqual([]);
  }
});

test("on PostgreSQL, backup points to pg_dump", async () => {
  const env = { DATABASE_URL: "postgres://127.0.0.1:1/tasks" };
  expectOneLine(await teamTasks(["backup", scratchFolder()], env), /pg_dump/);
});
