import { execFileSync, spawnSync } from "node:child_process";
import { once } from "node:events";
import { chmodSync, rmSync, statfsSync, writeFileSync } from "node:fs";
import { createConnection, createServer } from "node:net";
import { join } from "node:path";
import { range } from "es-toolkit";
import { sql } from "kysely";
import pg from "pg";
import { expect, onTestFinished, test } from "vitest";
import { openPostgres } from "../../server/db/postgres";
import { ADMIN, buildCompany, connect, signIn } from "../support/client";
import { postgresProgram, startCluster } from "../support/cluster";
import { expectOneLine, scratchFolder, scratchStore, serving, teamTasks } from "../support/command";
import { eventually, openLive } from "../support/liveSocket";
import { expectOutageThenRecovery } from "../support/outage";
import { everything, stock } from "../support/stock";

async function ownCluster(parent?) {
  const cluster = await startCluster(parent);
  onTestFinished(cluster.discard);
  return cluster;
}

test.for([
  ["restarting", "SIGINT"],
  ["crashing", "SIGQUIT"],
])("PostgreSQL %s gives 503s, then calls and live updates work again", async ([, signal]) => {
  const cluster = await ownCluster();
  const { url } = await serving({ DATABASE_URL: cluster.url });
  const admin = await signIn(url, ADMIN);
  const live = await openLive(url, admin);

  async function stopDuringCalls() {
    const callers = range(8).map(async n => {
      for (;;) {
        const { status } = await admin.send("PATCH", "/me", { pushReminders: n % 2 === 0 });
        if (status !== 200) return status;
      }
    });
    await admin.get("/me");
    await cluster.stop(signal);
    expect(await Promise.all(callers)).toEqual(Array(8).fill(503));
    expect((await admin.send("GET", "/health")).status).toBe(503);
  }
  await expectOutageThenRecovery(admin, { begin: stopDuringCalls, end: cluster.start });

  await eventually(() => expect(live.topics()).toContain("broadcasts"));
  await eventually(async () => {
    live.heard.length = 0;
    await admin.post("/tasks", { title: "Heard" });
    await eventually(() => expect(live.topics()).toContain("tasks"));
  });
});

/** A way to the database whose open connections can go silent, as in a failover. */
async function relayTo(databaseUrl) {
  const url = new URL(databaseUrl);
  const { port, hostname } = url;
  const pairs = [];
  const relay = createServer(near => {
    const far = createConnection(Number(port), hostname);
    near.pipe(far).pipe(near);
    pairs.push([near, far].map(socket => socket.on("error", () => {})));
  });
  await once(relay.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => {
    relay.close();
    pairs.flat().forEach(socket => socket.destroy());
  });
  url.port = relay.address().port;
  return { url: url.href, silence: () => pairs.flat().forEach(socket => socket.unpipe()) };
}

test("connections that go silent give 503s and are replaced, while a slow query is left to finish", async () => {
  const { DATABASE_URL } = await scratchStore();
  const relay = await relayTo(DATABASE_URL);
  const { url } = await serving({ DATABASE_URL: relay.url });
  const admin = await signIn(url, ADMIN);
  const live = await openLive(url, admin);
  const direct = openPostgres(`${DATABASE_URL}?application_name=chosen`);
  onTestFinished(direct.close);
  const slow = sql`select pg_sleep(14)`.execute(direct.db);
  const statuses = () =>
    Promise.all(range(8).map(async () => (await admin.send("GET", "/health")).status));

  await statuses();
  relay.silence();
  expect(await statuses()).toContain(503);
  await slow;
  await eventually(() => expect(live.topics()).toContain("broadcasts"));
  expect(await statuses()).toEqual(Array(8).fill(200));
});

test("SIGTERM ends a server whose query never finishes", async () => {
  const store = await scratchStore();
  const server = await serving(store);
  const other = new pg.Client(store.DATABASE_URL);
  await other.connect();
  onTestFinished(() => other.end());
  await other.query("begin; lock table audit");
  connect(server.url)
    .get("/health")
    .catch(() => {});
  const waiters = "select from pg_locks where not granted and relation = 'audit'::regclass";
  await eventually(async () => expect((await other.query(waiters)).rows).not.toEqual([]));
  await server.stop();
  expect([server.exitCode(), server.output]).toEqual([
    1,
    expect.stringContaining("Stopped before"),
  ]);
});

/** A small disk of the test's own, which a ballast file fills. Mounting one needs root. */
function smallDisk(skip) {
  const folder = scratchFolder();
  const { status } = spawnSync("mount", ["-t", "tmpfs", "-o", "size=100m", "tmpfs", folder]);
  skip(status !== 0, "Mounting a tmpfs is not allowed here");
  onTestFinished(() => void execFileSync("umount", ["--lazy", folder]));
  chmodSync(folder, 0o755);
  const ballast = join(folder, "ballast");
  const room = () => statfsSync(folder).bavail * statfsSync(folder).bsize;
  return {
    folder,
    begin: () => writeFileSync(ballast, Buffer.alloc(room())),
    end: () => rmSync(ballast),
  };
}

test("a full disk under PostgreSQL gives 503s, then recovers", async ({ skip }) => {
  const disk = smallDisk(skip);
  const { url } = await serving({ DATABASE_URL: (await ownCluster(disk.folder)).url });
  await expectOutageThenRecovery(await signIn(url, ADMIN), disk);
});

test("a full disk under the embedded store gives 503s, refuses a backup, then recovers", async ({
  skip,
}) => {
  const disk = smallDisk(skip);
  const env = { DATA_DIR: disk.folder };
  const { url } = await serving(env);
  await expectOutageThenRecovery(await signIn(url, ADMIN), {
    begin: disk.begin,
    async end() {
      expectOneLine(await teamTasks(["backup", join(disk.folder, "backup")], env), /full/);
      disk.end();
    },
  });
});

test("a copy through pg_dump and pg_restore equals the original", async () => {
  const [from, to] = [await scratchStore(), await scratchStore()];
  const original = await serving(from);
  const company = await buildCompany(original.url);
  await stock(company);
  const dump = join(scratchFolder(), "team-tasks.dump");
  execFileSync(postgresProgram("pg_dump"), ["--format=custom", "--file", dump, from.DATABASE_URL]);
  const restoring = ["--single-transaction", "--no-owner", "--dbname", to.DATABASE_URL, dump];
  execFileSync(postgresProgram("pg_restore"), restoring);

  const { url } = await serving(to);
  const copy = await everything(url, connect(url, company.admin.session));
  expect(copy).toEqual(await everything(original.url, company.admin));
});
