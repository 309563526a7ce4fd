import { setTimeout as sleep } from "node:timers/promises";
import { range } from "es-toolkit";
import { expect, onTestFinished, test } from "vitest";
import { serveStandIn } from "../../server/demo/notion/standIn";
import { ADMIN, buildCompany, connect, signIn } from "../support/client";
import { printedPassword, scratchStore, serving } from "../support/command";
import { eventually, openLive } from "../support/liveSocket";
import { peopleAt } from "../support/notionPeople";
import { everything, stock } from "../support/stock";
import { HOUR } from "../support/testServer";

/** Two servers, started together on one empty database. */
async function startPair(env = {}) {
  const { DATABASE_URL } = await scratchStore();
  return Promise.all(range(2).map(() => serving({ DATABASE_URL, ...env })));
}

/** The company calls the first server, and `there(person)` is the same sign-in on the second. */
async function startCompanyOnTwo(env?) {
  const [first, second] = await startPair(env);
  const there = person => connect(second.url, person.session);
  return { ...(await buildCompany(first.url)), first, second, there };
}

test("started together on an empty database, they make one Superadmin and print one password", async () => {
  const pair = await startPair({ ADMIN_PASSWORD: "" });
  const printers = pair.filter(server => server.output.includes("Password"));
  expect(printers).toHaveLength(1);
  const password = printedPassword(printers[0].output);
  for (const { url } of pair) {
    const admin = await signIn(url, { ...ADMIN, password });
    expect(await admin.all("/admin/users")).toHaveLength(1);
  }
});

test("a sign-in, its end and the throttling of guesses hold on both", async () => {
  const { first, second, there, admin, lead, picker } = await startCompanyOnTwo();
  const { refreshToken } = picker.session;
  const renewed = await there(picker).post("/auth/refresh", { refreshToken });
  expect(await connect(first.url, renewed).get("/me")).toMatchObject({ id: picker.id });

  const live = await openLive(second.url, picker);
  await admin.patch(`/admin/users/${picker.id}`, { active: false });
  expect((await there(picker).send("GET", "/me")).status).toBe(401);
  await eventually(() => expect(live.closedWith).toBe(4401));

  const guess = { email: lead.email, password: "a guess" };
  const answers = await Promise.all(
    range(16).map(n => connect([first, second][n % 2].url).send("POST", "/auth/login", guess))
  );
  const statuses = answers.map(answer => answer.status).sort();
  expect(statuses).toEqual([...Array(10).fill(401), ...Array(6).fill(429)]);
});

test("a change on one is at once in the other's counts, photos and live updates", async () => {
  const company = await startCompanyOnTwo();
  const { first, second, there, admin, lead, picker } = company;
  const live = await openLive(second.url, picker, { register: true });
  expect(await there(picker).get("/dashboard")).toMatchObject({ myTasks: 0 });

  const { task } = await stock(company);
  expect(await there(picker).get("/dashboard")).toMatchObject({ myTasks: 1 });
  expect((await there(lead).get("/team/overview")).totals.open).toBe(1);
  expect(await everything(second.url, there(admin))).toEqual(await everything(first.url, admin));
  await eventually(() => {
    expect(live.topics()).toEqual(expect.arrayContaining(["tasks", "issues", "broadcasts"]));
    expect(live.notifications()).toMatchObject([{ kind: "assignment", taskIds: [task.id] }]);
  });
});

test("the change feed, read from each in turn, misses no write, and a repeat applies once", async () => {
  const { there, lead } = await startCompanyOnTwo();
  const both = [lead, there(lead)];
  let writing = true;
  const writers = range(4).map(async writer => {
    for (const n of range(15)) {
      const key = { "Idempotency-Key": `${writer}.${n}` };
      await Promise.all(both.map(side => side.post("/tasks", { title: "Count" }, key)));
    }
  });
  const written = Promise.all(writers).finally(() => (writing = false));

  const seen = new Set();
  for (let turn = 0, since = "0", more = true; more; turn++) {
    const wasWriting = writing;
    const feed = await both[turn % 2].get(`/tasks?since=${since}&limit=7`);
    for (const task of feed.items) seen.add(task.id);
    [since, more] = [feed.cursor, feed.more || wasWriting];
  }
  await written;
  expect(seen.size).toBe(60);
  expect(new Set((await lead.all("/tasks")).map(task => task.id))).toEqual(seen);
});

test("each reminder is sent once", async () => {
  // Somewhere that it is not about to be 08:00, which would add a reminder of the other kind.
  const SITE_TIME_ZONE = new Date().getUTCHours() < 10 ? "Etc/GMT-12" : "UTC";
  const { first, second, lead, picker } = await startCompanyOnTwo({ SITE_TIME_ZONE });
  const devices = await Promise.all(
    [first, second].map(({ url }) => openLive(url, picker, { register: true }))
  );
  const ids = [];
  while (ids.length < 10) {
    const dueAt = new Date(Date.now() + 2 * HOUR + 4000).toISOString();
    ids.push((await lead.post("/tasks", { title: "Count", assigneeId: picker.id, dueAt })).id);
  }
  const remindedOf = list =>
    list.flatMap(({ kind, taskIds }) => (kind === "reminder" ? taskIds : [])).sort();
  for (const live of devices) {
    await eventually(() => expect(remindedOf(live.notifications())).toEqual(ids.sort()));
  }
  expect(remindedOf(await picker.all("/notifications"))).toEqual(ids);
  expect(first.output + second.output).not.toMatch(/failed/);
});

test("asked on both at once, the Notion sync runs on one", async () => {
  const notion = await serveStandIn();
  onTestFinished(notion.close);
  const { databases, pages } = peopleAt(notion);
  const { admin, there } = await startCompanyOnTwo(notion.env);
  for (const n of range(3)) await admin.post("/tasks", { title: `Count aisle ${n}` });
  await admin.put("/notion/config", databases);

  let [inFlight, mostAtOnce] = [0, 0];
  // Held for most of the gap between requests, so that two runs would overlap.
  notion.intercept = async () => {
    mostAtOnce = Math.max(mostAtOnce, ++inFlight);
    await sleep(250);
    inFlight--;
  };
  await Promise.all([admin, there(admin)].map(side => side.post("/notion/sync")));
  await eventually(async () =>
    expect(await there(admin).get("/notion/config")).toMatchObject({ running: false, linked: 3 })
  );
  expect([pages().length, mostAtOnce]).toEqual([3, 1]);
});
