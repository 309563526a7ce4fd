import { expect, onTestFinished, test, vi } from "vitest";
import { RUNS_UNTIL_BELIEVED, lapsedSessionCleaner } from "../../server/auth/sessions";
import { repeat } from "../../server/http/jobs";
import { REQUESTS_PER_MINUTE } from "../../server/http/rateLimits";
import { issueLink } from "../../server/passwords/resetLinks";
import { ADMIN, connect } from "../support/client";
import { eventually } from "../support/liveSocket";
import { DAY, HOUR, MINUTE, startCompany, startServer } from "../support/testServer";

const YEAR = 365 * DAY;

/** Stops the machine's own clock, and returns a way to step it. */
function holdMachineClock() {
  vi.useFakeTimers({ toFake: ["Date"] });
  onTestFinished(() => void vi.useRealTimers());
  return offset => vi.setSystemTime(Date.now() + offset);
}

const refresh = (server, { session: { refreshToken } }) =>
  connect(server.url).send("POST", "/auth/refresh", { refreshToken });

test("requests are counted by the minute after the clock steps back, too", async () => {
  const step = holdMachineClock();
  const stranger = connect((await startServer()).url);
  const used = async () =>
    REQUESTS_PER_MINUTE - (await stranger.send("GET", "/health")).headers["x-ratelimit-remaining"];
  expect([await used(), await used()]).toEqual([1, 2]);
  step(-HOUR);
  expect([await used(), await used()]).toEqual([1, 2]);
  step(MINUTE);
  expect(await used()).toBe(1);
});

test("a scheduled job carries on after the clock has been a year ahead", async () => {
  const step = holdMachineClock();
  const job = vi.fn(async () => {});
  await startServer({ extend: app => repeat(app, "*/5 * * * * *", job) });
  step(YEAR);
  await eventually(() => expect(job).toHaveBeenCalledTimes(1));
  step(-YEAR);
  await eventually(() => {
    step(1000);
    expect(job.mock.calls.length).toBeGreaterThan(1);
  });
});

test("a step back does not lengthen a lockout", async () => {
  const server = await startServer();
  const attempt = async password =>
    (await connect(server.url).send("POST", "/auth/login", { ...ADMIN, password })).status;
  while ((await attempt("a guess")) !== 429);
  server.advance(-HOUR + 15 * MINUTE);
  expect(await attempt(ADMIN.password)).toBe(200);
});

test.for([63, 365])("a clock that is %i days ahead for a shift signs nobody out", async days => {
  const server = await startServer();
  const [active, idle] = [await server.signIn(ADMIN), await server.signIn(ADMIN)];
  server.advance(days * DAY);
  await server.restart();
  const clean = await lapsedSessionCleaner(server.context);
  for (let hour = 0; hour < 8; hour++) {
    await clean();
    server.advance(HOUR);
  }
  expect(await refresh(server, active)).toMatchObject({
    status: 503,
    body: { code: "clock_in_doubt" },
  });
  server.advance(-days * DAY);
  await clean();
  for (const device of [active, idle]) expect((await refresh(server, device)).status).toBe(200);
});

test("if the year has really passed, sign-ins end a day later", async () => {
  const server = await startServer();
  const admin = await server.signIn(ADMIN);
  server.advance(YEAR);
  const clean = await lapsedSessionCleaner(server.context);
  for (let run = 0; run <= RUNS_UNTIL_BELIEVED; run++) await clean();
  expect((await refresh(server, admin)).status).toBe(401);
});

test("a token or a reset link from a year ahead does not last that year", async () => {
  const server = await startServer();
  server.advance(YEAR);
  const admin = await server.signIn(ADMIN);
  const token = await issueLink(server.context.db, admin.id, server.now());
  server.advance(-YEAR);
  expect((await admin.send("GET", "/me")).status).toBe(401);
  expect((await admin.send("POST", "/auth/reset/check", { token })).status).toBe(400);
  expect((await refresh(server, admin)).status).toBe(200);
});

test("an entry written a year ahead does not stay on top of the audit log, filtered or not", async () => {
  const server = await startServer();
  const admin = await server.signIn(ADMIN);
  const work = async (person, name) => {
    await person.post("/admin/teams", { name });
    await person.post("/tasks", { title: `Sweep ${name}` });
  };
  server.advance(YEAR);
  await work(await server.signIn(ADMIN), "Packing");
  server.advance(-YEAR);
  await work(admin, "Picking");
  const byAdmin = `actorId=${admin.id}`;
  const dated = `${byAdmin}&from=${server.in(-DAY)}`;
  for (const filter of ["", byAdmin, dated, "entityType=team", "entityType=task", "q=sweep"]) {
    const names = (await admin.all(`/audit?limit=1&${filter}`)).map(entry => entry.entityName);
    expect(names[0], filter).toMatch(/Picking/);
    expect(names.join(), filter).toMatch(/Packing/);
  }
});

test("a notification from a year ahead can be marked as read", async () => {
  const { server, lead, picker } = await startCompany();
  server.advance(YEAR);
  await (await server.signIn(lead)).post("/tasks", { title: "Sweep", assigneeId: picker.id });
  server.advance(-YEAR);
  expect((await picker.get("/notifications/unread")).count).toBe(1);
  await picker.post("/notifications/read");
  expect((await picker.get("/notifications/unread")).count).toBe(0);
});
