import { expect, test } from "vitest";
import { DUE_PERIODS } from "../../domain/calendar";
import { OUTCOME_CONDITIONS, sumResults } from "../../domain/results";
import { matchesFilter } from "../../domain/taskFilter";
import { LOAD_CONDITIONS, sumLoads } from "../../domain/workload";
import { write } from "../../server/db/change";
import { createUser } from "../../server/people/accounts";
import { calendarIn } from "../../server/common/zones";
import { ADMIN, connect, hire, signIn } from "../support/client";
import { dice } from "../../bench/dice";
import { NaiveCompany } from "../support/naiveCompany";
import { DAY, HOUR, MINUTE, startServer } from "../support/testServer";

const STATUSES = ["open", "in_progress", "blocked", "done", "cancelled"];
const PRIORITIES = ["low", "medium", "high", "urgent"];
const VIEWS = ["unfinished", "overdue", "dueToday", "highPriority", "myTasks"];
const TITLES = ["Café pallets", "CAFE cups", "Count 100% of bay_2", "Sweep bay 2", "Écrous M8"];
const SEARCHES = ["cafe", " CAFÉ ", "bay_", "%", "ecrou", "2", "nothing"];
const ZONES = ["UTC", "Europe/London", "Asia/Kathmandu", "America/Santiago", "Pacific/Kiritimati"];
// Ordinary days, and days on which London's and Santiago's clocks change.
const MOMENTS = [
  "2027-03-10T23:55:00Z",
  "2027-03-28T00:55:00Z",
  "2027-09-05T03:55:00Z",
  "2027-10-31T11:00:00Z",
];

const ids = tasks => tasks.map(task => task.id);

/** Enough people under one manager that the server reaches their tasks by another index. */
async function addCrowd(server, naive, admin, manager) {
  await write(server.context, admin, async change => {
    for (let n = 0; n < 101; n++) {
      const fields = { email: `extra${n}@example.test`, displayName: `Extra ${n}`, role: 6 };
      naive.crowd.push(
        await createUser(change, { ...fields, managerId: manager.id, passwordHash: "" })
      );
    }
  });
}

async function randomCompany(seed) {
  const roll = dice(seed);
  const server = await startServer({ now: MOMENTS[seed % MOMENTS.length] });
  const naive = new NaiveCompany();
  const admin = await signIn(server.url, ADMIN);
  naive.people.push(admin);
  const managerFor = role =>
    roll.chance(10)
      ? null
      : (roll.pick(naive.people.filter(one => one.active && one.role < role).slice(-4)) ?? null);
  for (const [n, role] of [1, 2, 3, 3, 4, 4, 5, 5, 5, 6, 6, 6, 6, 6].entries()) {
    naive.people.push(await hire(server.url, admin, `Person ${n}`, role, managerFor(role)));
  }
  if (seed % 2 === 0) await addCrowd(server, naive, admin, managerFor(6) ?? admin);
  return { roll, server, naive, admin, managerFor };
}

/** Tries a random edit, and expects the server to allow it exactly when the naive rules do. */
async function randomEdit({ roll, server, naive }) {
  const actor = roll.pick(naive.people.filter(one => one.active));
  const likely = (choices, fits) =>
    roll.pick(roll.chance(85) ? choices.filter(fits) : choices) ?? roll.pick(choices);
  const assigneeId = roll.chance(10)
    ? null
    : likely(naive.people, one => naive.mayAssign(actor, one.id)).id;
  const dueAt = roll.chance(20) ? null : server.in((roll.between(-60, 60) * HOUR) / 2);
  const task = likely(naive.tasks, one => naive.sees(actor, one));
  const attempt = async (allowed, ...request) => {
    const { status, body } = await actor.send(...request);
    expect([request, status < 300]).toEqual([request, allowed]);
    return allowed && (body || true);
  };

  const kind = task ? roll.between(1, 20) : 1;
  if (kind <= 8) {
    const fields = { title: roll.pick(TITLES), priority: roll.pick(PRIORITIES), dueAt, assigneeId };
    const made = await attempt(
      actor.role <= 5 && naive.mayAssign(actor, assigneeId),
      "POST",
      "/tasks",
      fields
    );
    if (made) naive.tasks.push({ ...fields, id: made.id, creatorId: actor.id, status: "open" });
    return;
  }
  const status = roll.pick(STATUSES);
  const [allowed, patch] =
    kind <= 13
      ? [naive.mayMove(actor, task, status), { status }]
      : kind <= 17
        ? [assigneeId === task.assigneeId || naive.mayAssign(actor, assigneeId), { assigneeId }]
        : kind <= 19
          ? [true, { dueAt, title: roll.pick(TITLES), priority: roll.pick(PRIORITIES) }]
          : [task.creatorId === actor.id || actor.role <= 3, undefined];
  if (
    await attempt(
      naive.sees(actor, task) && allowed,
      patch ? "PATCH" : "DELETE",
      `/tasks/${task.id}`,
      patch
    )
  ) {
    if (patch?.status && patch.status !== task.status) {
      task.finishedAt = naive.unfinished(patch) ? null : server.in(0);
    }
    Object.assign(task, patch ?? { deleted: true });
  }
}

async function randomReshuffle({ roll, server, naive, admin, managerFor }) {
  const person = roll.pick(naive.people.slice(1));
  const role = roll.between(1, 6);
  const patch = roll.pick([
    { active: !person.active },
    { managerId: managerFor(person.role)?.id ?? null },
    { role, managerId: managerFor(role)?.id ?? null },
  ]);
  if ((await admin.send("PATCH", `/admin/users/${person.id}`, patch)).status !== 200) return;
  Object.assign(person, patch, patch.active && (await server.signIn(person)));
}

async function randomAbsence({ roll, server, naive }) {
  const actor = roll.pick(naive.people.filter(one => one.active));
  const person = roll.pick(naive.people);
  const until = roll.chance(15) ? null : server.in(roll.between(1, 40) * HOUR);
  const allowed = person.id === actor.id || naive.isUnder(person.id, actor.id);
  const { status } = await actor.send("PUT", `/team/people/${person.id}/away`, { until });
  expect(status).toBe(allowed ? 200 : 404);
  if (allowed) person.awayUntil = until;
}

const byId = team => ({
  ...team,
  reports: team.reports.toSorted((a, b) => a.user.id.localeCompare(b.user.id)),
});

/** The overview and the results equal a naive count, and each of a few numbers its list's length. */
async function checkTeam({ roll, naive }, viewer, manager, moment) {
  const headers = { "Time-Zone": moment.zone };
  const everyone = roll.chance(40);
  const days = roll.pick([1, 7, 30]);
  const chosen = `managerId=${manager.id}&everyone=${everyone}`;
  const overview = await viewer.get(`/team/overview?${chosen}`, headers);
  expect(byId(overview)).toMatchObject(byId(naive.overview(viewer, manager, moment, everyone)));
  const results = await viewer.get(`/team/results?days=${days}&${chosen}`, headers);
  expect(byId(results)).toMatchObject(byId(naive.results(viewer, manager, moment, days, everyone)));

  const rowsOf = team =>
    team.reports.flatMap(({ own, below }) => (everyone || !below ? [own] : [own, below]));
  expect(sumResults(rowsOf(results))).toEqual(results.totals);
  expect(sumResults(results.byDay)).toEqual(results.totals);
  // A leaver whose tasks are all finished has no row, though their work counts in today's progress.
  expect({ ...sumLoads(rowsOf(overview)), doneToday: 0 }).toEqual({
    ...overview.totals,
    doneToday: 0,
  });

  const linksOf = (conditions, numbers, whose) =>
    Object.entries(conditions).map(([name, filter]) => [numbers[name], { ...filter, ...whose }]);
  const within = ({ from, to }) => ({ finishedFrom: from, finishedTo: to });
  const under = manager.id;
  const links = [
    ...linksOf(LOAD_CONDITIONS, overview.totals, { under }),
    [overview.needsOwner.away, { view: "unfinished", assigneeId: "away", under }],
    ...overview.reports.flatMap(({ own, user }) =>
      linksOf(LOAD_CONDITIONS, own, { assigneeId: user.id })
    ),
    ...linksOf(OUTCOME_CONDITIONS, results.totals, { under, ...within(results) }),
    ...results.byDay.flatMap(day => linksOf(OUTCOME_CONDITIONS, day, { under, ...within(day) })),
    ...results.reports.flatMap(({ own, user }) =>
      linksOf(OUTCOME_CONDITIONS, own, { assigneeId: user.id, ...within(results) })
    ),
  ].filter(([count]) => count > 0);
  for (let n = 0; n < Math.min(3, links.length); n++) {
    const [count, filter] = roll.pick(links);
    const query = new URLSearchParams({ ...filter, sort: roll.pick(["due", "recent"]) });
    expect([filter, (await viewer.all(`/tasks?${query}`, headers)).length]).toEqual([
      filter,
      count,
    ]);
  }
}

async function checkView(world, viewer) {
  const { roll, server, naive } = world;
  const moment = { now: server.now(), zone: roll.pick(ZONES) };
  const headers = { "Time-Zone": moment.zone };
  const expected = filter => naive.list(viewer, filter, moment);
  const everything = await viewer.all("/tasks?limit=200", headers);
  expect(ids(everything)).toEqual(ids(expected({})));

  for (let n = 0; n < 4; n++) {
    const parts = Object.entries({
      view: roll.pick(VIEWS),
      status: [roll.pick(STATUSES), roll.pick(STATUSES)],
      priority: [roll.pick(PRIORITIES), roll.pick(PRIORITIES)],
      assigneeId: roll.pick(["none", "inactive", "away", viewer.id, roll.pick(naive.people).id]),
      under: roll.pick(naive.people).id,
      q: roll.pick(SEARCHES),
      creatorId: viewer.id,
    }).filter(() => roll.chance(25));
    const finishParts = Object.entries({
      finishedFrom: server.in(-roll.pick([0, 4 * MINUTE, 20 * HOUR, 40 * DAY])),
      finishedTo: server.in(-roll.pick([0, -1, 20 * HOUR])),
      late: roll.chance(50),
    }).filter(() => roll.chance(12));
    const filter = Object.fromEntries([...parts, ...finishParts]);
    const listed = await viewer.all(`/tasks?limit=7&${new URLSearchParams(filter)}`, headers);
    expect([filter, ids(listed)]).toEqual([filter, ids(expected(filter))]);
    const context = {
      viewerId: viewer.id,
      calendar: calendarIn(moment.zone, moment.now),
      isUnder: naive.isUnder,
      awayUntil: id => naive.person(id).awayUntil,
    };
    expect(everything.filter(task => matchesFilter(task, filter, context))).toEqual(listed);

    const narrowed = { ...filter, due: roll.pick(DUE_PERIODS) };
    const fetch = query => viewer.all(`/tasks?limit=7&${new URLSearchParams(query)}`, headers);
    expect(await fetch(narrowed)).toEqual(
      everything.filter(task => matchesFilter(task, narrowed, context))
    );
    for (const query of [filter, narrowed]) {
      const tasks = everything.filter(task => matchesFilter(task, query, context));
      expect(await viewer.get(`/tasks/count?${new URLSearchParams(query)}`, headers)).toEqual({
        unfinished: tasks.filter(naive.unfinished).length,
        finished: tasks.filter(task => !naive.unfinished(task)).length,
      });
    }
    expect(await fetch({ ...filter, sort: "recent" })).toEqual(
      listed.toSorted((a, b) => b.revision - a.revision)
    );
  }

  const underWay = ["in_progress", "blocked"];
  expect(await viewer.get("/dashboard", headers)).toMatchObject({
    ...Object.fromEntries(VIEWS.slice(1).map(view => [view, expected({ view }).length])),
    highPriorityUnderWay: expected({ status: underWay, priority: ["high", "urgent"] }).length,
    myTasksUnderWay: expected({ status: underWay, assigneeId: viewer.id }).length,
    highPriorityBlocked: expected({ status: ["blocked"], priority: ["high", "urgent"] }).length,
    myTasksBlocked: expected({ status: ["blocked"], assigneeId: viewer.id }).length,
  });

  const task = roll.pick(naive.tasks);
  expect((await viewer.send("GET", `/tasks/${task.id}`)).status).toBe(
    naive.sees(viewer, task) ? 200 : 404
  );
  const candidates = await viewer.all(
    `/assignees?limit=${naive.crowd.length + 5}&sort=${roll.pick(["name", "load"])}`,
    headers
  );
  expect(candidates.map(one => [one.id, one.load.open]).sort()).toEqual(
    naive
      .everyone()
      .filter(one => naive.mayAssign(viewer, one.id))
      .map(one => [one.id, expected({ view: "unfinished", assigneeId: one.id }).length])
      .sort()
  );

  if (viewer.role === 6) return;
  for (const manager of [viewer, roll.pick(naive.subtree(viewer)) ?? viewer]) {
    await checkTeam(world, viewer, manager, moment);
  }
}

async function renewTokens({ server, naive }) {
  for (const person of naive.people.filter(one => one.active)) {
    const { refreshToken } = person.session;
    Object.assign(
      person.session,
      await connect(server.url).post("/auth/refresh", { refreshToken })
    );
  }
}

/** A phone's copy, kept by the change feed a page at a time while others go on editing. */
function follower({ naive }, viewer, filter) {
  const [copy, onceSeen] = [new Map(), new Set()];
  let cursor = "0";
  const step = async () => {
    const feed = await viewer.get(
      `/tasks?limit=3&${new URLSearchParams({ ...filter, since: cursor })}`
    );
    if (feed.reset) copy.clear();
    for (const task of feed.items) copy.set(task.id, task);
    for (const id of feed.removed) copy.delete(id);
    expect(feed.removed.filter(id => !onceSeen.has(id))).toEqual([]);
    cursor = feed.cursor;
    return feed.more;
  };
  return {
    viewer,
    step,
    look: () =>
      naive.tasks.filter(task => naive.sees(viewer, task)).forEach(task => onceSeen.add(task.id)),
    async check() {
      while (await step());
      const summary = tasks =>
        tasks.map(({ id, title, status, assigneeId }) => [id, title, status, assigneeId]).sort();
      expect(summary([...copy.values()])).toEqual(summary(naive.list(viewer, filter, {})));
    },
  };
}

test.each([1, 2, 3, 4])(
  "what each person lists, counts, searches, opens and follows equals a naive reading (seed %i)",
  async seed => {
    const world = await randomCompany(seed);
    const { roll, server, naive } = world;
    const followers = naive.people.map((person, n) =>
      follower(
        world,
        person,
        [{}, { view: "unfinished" }, { view: "unfinished", assigneeId: person.id }][(n + seed) % 3]
      )
    );
    const active = () => followers.filter(one => one.viewer.active);

    for (let round = 0; round < 3; round++) {
      for (let edit = 0; edit < 90; edit++) {
        await (roll.chance(5) ? randomReshuffle(world) : randomEdit(world));
        if (roll.chance(8)) await randomAbsence(world);
        for (const one of followers) one.look();
        if (roll.chance(50)) await roll.pick(active()).step();
      }
      for (const one of active()) {
        await checkView(world, one.viewer);
        await one.check();
      }
      // The second jump crosses a midnight, and the change of the clocks if there is one.
      server.advance(round === 0 ? 4 * MINUTE : roll.between(12, 30) * HOUR);
      if (round === 1) await renewTokens(world);
    }
    expect(naive.tasks.length).toBeGreaterThan(30);
  }
);
