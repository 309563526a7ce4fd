import { once } from "node:events";
import { readFileSync, readdirSync, symlinkSync, writeFileSync } from "node:fs";
import { Agent, request } from "node:http";
import { createConnection } from "node:net";
import { join, resolve } from "node:path";
import { text } from "node:stream/consumers";
import { sql } from "kysely";
import pg from "pg";
import { expect, onTestFinished, test } from "vitest";
import { CLOSED_SIGNED_OUT } from "../../domain/live";
import { openContext } from "../../server/db/open";
import { FINISH_WITHIN_MS } from "../../server/cli/serve";
import { readSettings } from "../../server/common/settings";
import { ADMIN, connect, hire, signIn } from "../support/client";
import { freePort } from "../support/cluster";
import {
  expectOneLine,
  filesIn,
  printedPassword,
  scratchFolder,
  scratchStore,
  serving,
  teamTasks,
} from "../support/command";
import { eventually, openLive } from "../support/liveSocket";

test.for([
  [{ PORT: "http" }, /PORT: must be a whole number/],
  [{ SITE_TIME_ZONE: "Mars/Olympus" }, /SITE_TIME_ZONE: must be an IANA time zone/],
  [{ DATABASE_URL: "mysql://127.0.0.1/tasks" }, /DATABASE_URL: must start with postgres/],
  [{ DATABASE_URL: "postgres://tasks:a#b@127.0.0.1/tasks" }, /password percent-encoded/],
  [{ PUBLIC_URL: "https://example.test/tasks/" }, /PUBLIC_URL: must have no path/],
  [{ ADMIN_PASSWORD: "short" }, /ADMIN_PASSWORD: Password needs at least 8/],
])("the setting %j gets one clear line, and makes no store", async ([setting, saying]) => {
  const DATA_DIR = scratchFolder();
  expectOneLine(await teamTasks([], { DATA_DIR, ...setting }), saying);
  expect(readdirSync(DATA_DIR)).toEqual([]);
});

test("a folder that cannot be written, or a file that is no store, gets one clear line", async () => {
  const folder = scratchFolder();
  const file = join(folder, "team-tasks.db");
  writeFileSync(file, "Not a store, though long enough to be mistaken for the start of one.");
  const DATA_DIR = join(file, "data");
  expectOneLine(await teamTasks([], { DATA_DIR }), /Cannot open the store in .*data \(DATA_DIR\)/);
  expectOneLine(await teamTasks([], { DATA_DIR: folder }), /Cannot open .* not a database/);
});

test("an unreachable database gets one clear line, without its password", async () => {
  const DATABASE_URL = `postgres://tasks:hunter2@localhost:${await freePort()}/tasks`;
  const run = await teamTasks([], { DATABASE_URL });
  expectOneLine(run, /Cannot open the database at localhost:\d+\/tasks .*ECONNREFUSED/);
  expect(run.stderr).not.toContain("hunter2");
});

test("a database's address may name a socket, but no password may pass for a path", () => {
  const read = DATABASE_URL => readSettings({ DATABASE_URL }).DATABASE_URL;
  const client = new pg.Client(read("postgres://me:a%2Fb@/tasks?host=/sockets"));
  expect(client).toMatchObject({
    user: "me",
    password: "a/b",
    host: "/sockets",
    database: "tasks",
  });
  expect(() => read("postgres://me:12/ab@127.0.0.1/tasks")).toThrow("percent-encoded");
});

test("a taken port gets one clear line, and the first password waits for a start that works", async () => {
  const PORT = new URL((await serving({})).url).port;
  const store = await scratchStore();
  for (const command of ["start", "demo"]) {
    expectOneLine(await teamTasks([command], { ...store, PORT }), /port \d+ .* already in use/);
  }
  const server = await serving({ ...store, ADMIN_EMAIL: "", ADMIN_PASSWORD: "" });
  const first = { email: "admin@localhost", password: printedPassword(server.output) };
  await server.stop();
  await server.start();
  expect(server.output).not.toMatch(/password/i);
  expect(await signIn(server.url, first)).toMatchObject({ role: 1 });
});

/** The package's own `start` script, beside the bundle that the test run has already built. */
function throughNpm() {
  const cwd = scratchFolder();
  const { start } = JSON.parse(readFileSync("package.json", "utf8")).scripts;
  writeFileSync(join(cwd, "package.json"), JSON.stringify({ scripts: { start, build: "true" } }));
  symlinkSync(resolve("dist"), join(cwd, "dist"));
  return { cwd, executable: "npm", program: ["--no-update-notifier"] };
}

test.for([
  ["the command", () => ({})],
  ["npm start", throughNpm],
])("SIGTERM to %s lets a request finish, then exits", async ([, options]) => {
  const server = await serving(await scratchStore(), options());
  // npm cannot pass on a SIGKILL, which would leave the server running.
  onTestFinished(() => server.stop());
  const admin = await signIn(server.url, ADMIN);
  const live = await openLive(server.url, admin);
  const headers = {
    authorization: `Bearer ${admin.session.accessToken}`,
    "content-type": "application/json",
    expect: "100-continue",
  };
  const agent = new Agent({ keepAlive: true });
  const slow = request(`${server.url}/tasks`, { method: "POST", headers, agent });
  await once(slow, "continue");

  const stopped = server.stop("SIGTERM");
  await eventually(() => expect(connect(server.url).get("/health")).rejects.toThrow(/REFUSED/));
  process.kill(server.pid(), "SIGTERM");
  const [answer] = await once(slow.end(JSON.stringify({ title: "Sent slowly" })), "response");
  expect([answer.statusCode, await text(answer)]).toEqual([201, expect.stringMatching(/slowly/)]);
  await eventually(() => expect(server.exitCode()).toBe(0));
  await stopped;
  expect(live.closedWith).toBeDefined();

  await server.start();
  expect(await admin.all("/tasks")).toMatchObject([{ title: "Sent slowly" }]);
});

test("a connection that has sent nothing does not delay the stop", async () => {
  const server = await serving({});
  const unused = createConnection(Number(new URL(server.url).port), "127.0.0.1");
  await once(unused, "connect");
  await connect(server.url).get("/health");
  const askedAt = performance.now();
  await server.stop();
  expect(performance.now() - askedAt).toBeLessThan(FINISH_WITHIN_MS);
});

test("reset-password lets a locked-out Superadmin back in, ends their sign-ins and is audited", async () => {
  const store = await scratchStore();
  const { url } = await serving(store);
  const before = await signIn(url, ADMIN);
  const live = await openLive(url, before);
  const attempt = async password =>
    (await connect(url).send("POST", "/auth/login", { ...ADMIN, password })).status;
  while ((await attempt("a guess")) !== 429);

  const { stdout, code } = await teamTasks(["reset-password", " Admin@Example.test "], store);
  expect(code).toBe(0);
  const password = printedPassword(stdout);
  expect([await attempt(ADMIN.password), (await before.send("GET", "/me")).status]).toEqual([
    401, 401,
  ]);
  await eventually(() => expect(live.closedWith).toBe(CLOSED_SIGNED_OUT));
  const admin = await signIn(url, { ...ADMIN, password });
  const entries = await admin.all("/audit");
  expect(entries[1]).toMatchObject({
    action: "user.password_change",
    source: "server",
    entityId: admin.id,
  });
  expect(JSON.stringify(entries)).not.toContain(password);

  const leaver = await hire(url, admin, "Lee Leaver", 6);
  await admin.patch(`/admin/users/${leaver.id}`, { active: false });
  const reset = (email, env = store) => teamTasks(["reset-password", email], env);
  expectOneLine(await reset(leaver.email), /is deactivated/);
  expectOneLine(await reset("nobody@example.test"), /No account has the address/);
  const elsewhere = scratchFolder();
  expectOneLine(await reset(ADMIN.email, { DATA_DIR: elsewhere }), /no accounts in the store/);
  expect(readdirSync(elsewhere)).toEqual([]);
});

test.for(["stopped", "killed"])(
  "a store from a newer release that was %s is refused, untouched",
  async ending => {
    const store = await scratchStore();
    const server = await serving(store);
    const context = await openContext(readSettings(store));
    await sql`insert into kysely_migration values ('999', '2099-01-01T00:00:00.000Z')`.execute(
      context.db
    );
    await context.store.close();
    await server.stop(ending === "killed" ? "SIGKILL" : "SIGTERM");

    // SQLite's shared memory holds no data, and any reader rebuilds it.
    const files = () => ({
      ...filesIn(store.DATA_DIR),
      ...(ending === "killed" && { "team-tasks.db-shm": "" }),
    });
    const before = files();
    for (const args of [["start"], ["reset-password", ADMIN.email]]) {
      expectOneLine(await teamTasks(args, store), /written by a newer release/);
    }
    expect(files()).toEqual(before);
  }
);
