import { expect, onTestFinished, test, vi } from "vitest";
import { lapsedSessionCleaner } from "../../server/auth/sessions";
import { repeat } from "../../server/http/jobs";
import { REQUESTS_PER_MINUTE } from "../../server/http/rateLimits";
import { issueLink } from "../../server/passwords/resetLinks";
import { ADMIN, connect } from "../support/client";
import { eventually } from "../support/liveSocket";
import { DAY, HOUR, MINUTE, startServer } from "../support/testServer";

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

test("a clock that is a year ahead for a while signs nobody out", async () => {
  const server = await startServer();
  const [active, idle] = [await server.signIn(ADMIN), await server.signIn(ADMIN)];
  const clean = lapsedSessionCleaner(server.context);
  server.advance(YEAR);
  await clean();
  expect(await refresh(server, active)).toMatchObject({
    status: 503,
    body: { code: "clock_in_doubt" },
  });
  server.advance(MINUTE);
  await clean();
  server.advance(-YEAR);
  await clean();
  for (const device of [active, idle]) expect((await refresh(server, device)).status).toBe(200);
});

test("if the year has really passed, sign-ins end an hour later", async () => {
  const server = await startServer();
  const admin = await server.signIn(ADMIN);
  server.advance(YEAR);
  const clean = lapsedSessionCleaner(server.context);
  server.advance(HOUR);
  await clean();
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

test("an entry written a year ahead does not stay on top of the audit log", async () => {
  const server = await startServer();
  const admin = await server.signIn(ADMIN);
  server.advance(YEAR);
  await server.signIn(ADMIN);
  server.advance(-YEAR);
  await admin.post("/admin/teams", { name: "Picking" });
  expect((await admin.get("/audit")).items[0]).toMatchObject({ action: "team.create" });
});
