import { expect, test } from "vitest";
import { dice } from "../../bench/dice";
import { narrow } from "../../src/components/taskList/listChoices";
import { filterInLink, taskListHref } from "../../src/components/taskList/taskListHref";
import { ownLinks, ownerlessLinks, teamLinks } from "../../src/components/team/countLinks";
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
    await (roll.chance(5) ? admin.delete(`/tasks/${id}`) : admin.patch(`/tasks/${id}`, { status }));
  }
  const leavers = [roll.pick(people.slice(2, 8)), roll.pick(people.slice(8))];
  for (const { id } of leavers) await admin.patch(`/admin/users/${id}`, { active: false });
  return people.filter(one => one.role < 6 && !leavers.includes(one));
}

function cardLinks(report) {
  return [ownLinks(report), ...(report.below ? [teamLinks(report.user, report.below)] : [])];
}

/** Every number that the viewer can reach, from their own overview down to the pickers'. */
async function linksFrom(viewer, headers, managerId = viewer.id) {
  const team = await viewer.get(`/team/overview?managerId=${managerId}`, headers);
  const manager = team.trail.at(-1);
  const groups = [
    teamLinks(manager, team.totals),
    // A zero is not shown, and unassigned tasks are zero on any overview but the viewer's own.
    Object.values(ownerlessLinks(manager, team.needsOwner)).filter(link => link.count > 0),
    ...team.reports.flatMap(cardLinks),
  ];
  const below = team.reports.filter(report => report.below);
  const deeper = await Promise.all(below.map(({ user }) => linksFrom(viewer, headers, user.id)));
  return [...groups.flatMap(Object.values), ...deeper.flat()];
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
    let counted = 0;
    for (const viewer of await randomCompany(server, dice(seed))) {
      const found = await viewer.all("/team/search?q=person", headers);
      const links = [
        ...(await linksFrom(viewer, headers)),
        ...found.flatMap(cardLinks).flatMap(Object.values),
      ];
      const lengths = new Map();
      for (const link of links) {
        const request = requestOf(link);
        if (!lengths.has(request))
          lengths.set(request, (await viewer.all(request, headers)).length);
        expect([request, lengths.get(request)]).toEqual([request, link.count]);
        counted += link.count;
      }
    }
    expect(counted).toBeGreaterThan(200);
  }
);
