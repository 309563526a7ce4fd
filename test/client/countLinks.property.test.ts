import { expect, test } from "vitest";
import { dice } from "../../bench/dice";
import { narrow } from "../../src/components/taskList/listChoices";
import { filterInLink, taskListHref } from "../../src/components/taskList/taskListHref";
import {
  outcomeLinks,
  ownerlessLinks,
  tasksOf,
  tasksUnder,
} from "../../src/components/team/countLinks";
import { loadFigures, resultFigures } from "../../src/components/team/figures";
import { reportFacts, resultsFacts } from "../../src/components/team/rowFacts";
import { ADMIN, hire, signIn } from "../support/client";
import { HOUR, startServer } from "../support/testServer";

// An ordinary midnight, and days on which the clocks change.
const SETTINGS = [
  [1, "Asia/Kathmandu", "2027-03-10T18:10:00Z"],
  [2, "Europe/London", "2027-03-28T00:55:00Z"],
  [3, "America/Santiago", "2027-09-05T03:55:00Z"],
  [4, "Europe/London", "2027-10-31T23:30:00Z"],
];

async function randomCompany(server, roll) {
  const admin = await signIn(server.url, ADMIN);
  const people = [admin];
  for (const [n, role] of [2, 3, 3, 4, 4, 5, 5, 6, 6, 6, 6, 6].entries()) {
    const manager = roll.pick(people.filter(one => one.role < role).slice(-3));
    people.push(
      await hire(server.url, admin, `Person ${n}`, role, roll.chance(90) ? manager : null)
    );
  }
  for (let n = 0; n < 100; n++) {
    const assigneeId = roll.chance(15) ? null : roll.pick(people).id;
    const creator = assigneeId ? admin : roll.pick(people.filter(one => one.role < 6));
    const dueAt = roll.chance(15) ? null : server.in((roll.between(-60, 60) * HOUR) / 2);
    const { id } = await creator.post("/tasks", { title: `Task ${n}`, assigneeId, dueAt });
    const status = roll.pick(["open", "open", "in_progress", "blocked", "done", "cancelled"]);
    // A task is finished at some time in the last days, as if its edit had waited on a device.
    const waited = { "Waited-Ms": String(roll.between(0, 60) * HOUR) };
    await (roll.chance(5)
      ? admin.delete(`/tasks/${id}`)
      : admin.patch(`/tasks/${id}`, { status }, waited));
  }
  for (const { id } of [roll.pick(people.slice(8)), roll.pick(people.slice(2))])
    await admin.put(`/team/people/${id}/away`, { until: server.in(roll.between(1, 30) * HOUR) });
  const leavers = [roll.pick(people.slice(2, 8)), roll.pick(people.slice(8))];
  for (const { id } of leavers) await admin.patch(`/admin/users/${id}`, { active: false });
  return people.filter(one => one.role < 6 && !leavers.includes(one));
}

function rowLinks({ own, team }) {
  const lines = [own, team ?? []].flat();
  return lines.flatMap(({ figures, progress }) => [...figures, progress ?? []].flat());
}

/** Every number of one view: the open work without `days`, and otherwise that period's results. */
function linksOn(team, days) {
  const { user } = team.person;
  const figures = days
    ? [
        ...resultFigures(team.totals, tasksUnder(user), team),
        ...[team.person, ...team.reports].flatMap(row => rowLinks(resultsFacts(row, team))),
      ]
    : [
        ...loadFigures(team.totals, tasksUnder(user)),
        ...team.reports.flatMap(row => rowLinks(reportFacts(row, 0, false))),
      ];
  const bars = (byDay, whose) => byDay.slice(-4).map(day => outcomeLinks(day, whose, day).done);
  const others = days
    ? [...bars(team.byDay, tasksUnder(user)), ...bars(team.person.byDay, tasksOf(user))]
    : ownerlessLinks(user, team.needsOwner);
  return [...figures.map(figure => figure.link), ...others];
}

/** Every number that the viewer can reach, from their own team down to the pickers'. */
async function linksFrom(viewer, headers, days, query = "everyone=false") {
  const path = days ? `/team/results?days=${days}&` : "/team/overview?";
  const team = await viewer.get(path + query, headers);
  const below = query === "everyone=true" ? [] : team.reports.filter(row => row.below);
  const deeper = await Promise.all(
    below.map(({ user }) => linksFrom(viewer, headers, days, `managerId=${user.id}`))
  );
  return [...linksOn(team, days), ...deeper.flat()];
}

/** The way that a tap takes: into a link, out of it again, and through the untouched chips. */
function requestOf({ filter, title }) {
  const wanted = narrow(filterInLink(taskListHref(filter, title).params), {});
  const given = Object.entries({ ...wanted.filter, sort: wanted.sort, limit: 20 });
  return `/tasks?${new URLSearchParams(given.filter(([, value]) => value !== undefined))}`;
}

test.each(SETTINGS)(
  "every number on the overview opens a list of that length (seed %i, %s, %s)",
  async (seed, zone, now) => {
    const server = await startServer({ now });
    const headers = { "Time-Zone": zone };
    const days = [1, 7, 30, 1][seed - 1];
    const counted = new Map();
    const viewers = await randomCompany(server, dice(seed));
    for (const viewer of [viewers[0], viewers[2], viewers.at(-1)]) {
      const links = [
        ...(await linksFrom(viewer, headers)),
        ...(await linksFrom(viewer, headers, undefined, "everyone=true")),
        ...(await linksFrom(viewer, headers, days)),
      ];
      const lengths = new Map();
      for (const link of links) {
        const request = requestOf(link);
        if (!lengths.has(request))
          lengths.set(request, (await viewer.all(request, headers)).length);
        expect([request, lengths.get(request)]).toEqual([request, link.count]);
        const list = link.subtitle?.split(" · ")[0] ?? link.filter.view;
        counted.set(list, (counted.get(list) ?? 0) + link.count);
      }
    }
    for (const list of [
      "unfinished",
      "overdue",
      "dueToday",
      "Blocked",
      "Done",
      "Done late",
      "Done on time",
      "Cancelled",
      "assignee away",
    ])
      expect(counted.get(list), list).toBeGreaterThan(0);
  }
);
