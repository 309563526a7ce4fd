import { randomUUID } from "node:crypto";
import { copyFileSync, existsSync, readFileSync, renameSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import Database from "better-sqlite3";
import { expect, test } from "vitest";
import { sqliteFile } from "../../server/db/sqlite";
import { ADMIN, connect, signIn } from "../support/client";
import { expectOneLine, scratchFolder, serving, teamTasks } from "../support/command";
import { startServer } from "../support/testServer";

const MOVED = {
  status: 503,
  body: { code: "store_unavailable", message: expect.stringMatching(/moved or replaced/) },
};

function swapForCopy(dataDir) {
  copyFileSync(sqliteFile(dataDir), join(dataDir, "copy"));
  renameSync(join(dataDir, "copy"), sqliteFile(dataDir));
}

function overwrite(dataDir) {
  writeFileSync(sqliteFile(dataDir), readFileSync(sqliteFile(dataDir)));
}

test.for([
  ["its folder is moved", dataDir => renameSync(dataDir, `${dataDir} aside`)],
  ["its file is swapped for another", swapForCopy],
  ["its file is copied over in place", overwrite],
  ["its log is deleted", dataDir => rmSync(`${sqliteFile(dataDir)}-wal`)],
])("a server acknowledges no write once %s", async ([, disturb]) => {
  const DATA_DIR = join(scratchFolder(), "data");
  const admin = await (await startServer({ env: { DATA_DIR } })).signIn(ADMIN);
  disturb(DATA_DIR);
  const { refreshToken } = admin.session;
  expect(await admin.send("POST", "/tasks", { title: "Count" })).toMatchObject(MOVED);
  expect(await admin.send("POST", "/auth/refresh", { refreshToken })).toMatchObject(MOVED);
  expect(await admin.send("POST", "/auth/login", ADMIN)).toMatchObject(MOVED);
  expect(await admin.send("GET", "/health")).toMatchObject(MOVED);
});

test("a store that is put back takes writes again, and holds none that was refused", async () => {
  const DATA_DIR = join(scratchFolder(), "data");
  const server = await startServer({ env: { DATA_DIR } });
  const admin = await server.signIn(ADMIN);
  renameSync(DATA_DIR, `${DATA_DIR} aside`);
  expect(await admin.send("POST", "/tasks", { title: "Refused" })).toMatchObject(MOVED);
  renameSync(`${DATA_DIR} aside`, DATA_DIR);
  await admin.post("/tasks", { title: "Saved" });
  expect(await admin.get("/health")).toEqual({ ok: true });
  await server.restart();
  expect(await admin.all("/tasks")).toMatchObject([{ title: "Saved" }]);
});

test("a checkpoint, its own or another program's, is not taken for an overwrite", async () => {
  const DATA_DIR = join(scratchFolder(), "data");
  const server = await startServer({ env: { DATA_DIR } });
  const admin = await server.signIn(ADMIN);
  const other = new Database(sqliteFile(DATA_DIR));
  for (const mode of ["passive", "restart", "truncate", "truncate"]) {
    // Long enough for the server to fold its log in by itself.
    const value = mode.repeat(500_000);
    await server.context.db.insertInto("secrets").values({ name: randomUUID(), value }).execute();
    await admin.post("/tasks", { title: "Before" });
    other.pragma(`wal_checkpoint(${mode})`);
    await admin.post("/tasks", { title: "After" });
  }
  other.close();
  expect(await admin.get("/health")).toEqual({ ok: true });
});

test("a move in the middle of a write is noticed before the write is acknowledged", async () => {
  const DATA_DIR = join(scratchFolder(), "data");
  const { context } = await startServer({ env: { DATA_DIR } });
  const write = context.store.transact(async tx => {
    await tx.deleteFrom("attempts").execute();
    renameSync(DATA_DIR, `${DATA_DIR} aside`);
  });
  await expect(write).rejects.toThrow(/was moved/);
});

test("a second server on one folder is refused, under any name for it, until the first ends", async () => {
  const DATA_DIR = join(scratchFolder(), "data");
  const first = await serving({ DATA_DIR });
  expectOneLine(await teamTasks([], { DATA_DIR }), /a server is still running/);
  renameSync(DATA_DIR, `${DATA_DIR} aside`);
  expectOneLine(await teamTasks([], { DATA_DIR: `${DATA_DIR} aside` }), /still running/);

  await first.stop("SIGKILL");
  const second = await serving({ DATA_DIR: `${DATA_DIR} aside` });
  expect(await connect(second.url).get("/health")).toEqual({ ok: true });
});

test.runIf(process.platform === "linux")(
  "restore refuses while the server whose folder was moved aside still runs",
  async () => {
    const [DATA_DIR, backup] = [join(scratchFolder(), "data"), scratchFolder()];
    const server = await serving({ DATA_DIR });
    await (await signIn(server.url, ADMIN)).post("/tasks", { title: "Count" });
    await teamTasks(["backup", backup], { DATA_DIR });
    renameSync(DATA_DIR, `${DATA_DIR} aside`);
    expectOneLine(await teamTasks(["restore", backup], { DATA_DIR }), /a server is still running/);
    expect(existsSync(DATA_DIR)).toBe(false);

    await server.stop();
    expect(await teamTasks(["restore", backup], { DATA_DIR })).toMatchObject({ code: 0 });
    await server.start();
    expect(await (await signIn(server.url, ADMIN)).all("/tasks")).toHaveLength(1);
  }
);
