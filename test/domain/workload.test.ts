import { range } from "es-toolkit";
import { expect, test } from "vitest";
import { shareOut } from "../../domain/shareOut";
import { withMostRoom } from "../../domain/workload";

const NOW = Date.parse("2027-03-10T12:00:00Z");
const inMinutes = minutes => new Date(NOW + minutes * 60_000).toISOString();

const report = (own = {}, more = {}) => ({
  user: { active: true },
  own: { open: 0, overdue: 0, dueToday: 0, ...own },
  below: null,
  awayUntil: null,
  lastSeenAt: inMinutes(-5),
  ...more,
});

test("most room goes to the least loaded person who is active, on time and leads nobody", () => {
  const [busy, calm, late] = [
    report({ open: 9 }),
    report({ open: 3 }),
    report({ open: 1, overdue: 1 }),
  ];
  const others = [report({}, { below: { people: 5 } }), report({}, { user: { active: false } })];
  expect(withMostRoom([busy, late, ...others, calm], NOW)).toBe(calm);
  expect(withMostRoom([report({ open: 2, overdue: 2 }), late], NOW)).toBe(late);
  expect(withMostRoom([calm], NOW)).toBeUndefined();
});

test("most room never names someone who is away, or has not been seen for an hour", () => {
  const absent = [
    { awayUntil: inMinutes(1) },
    { lastSeenAt: inMinutes(-65) },
    { lastSeenAt: null },
  ].map(more => report({}, more));
  const back = report({ open: 9 }, { awayUntil: inMinutes(-1) });
  expect(withMostRoom([...absent, back], NOW)).toBe(back);
  expect(withMostRoom(absent, NOW)).toBeUndefined();
});

const person = (id, open) => ({ id, load: { open } });
const task = (id, dueIn, assigneeId = "sick") => ({
  id,
  assigneeId,
  dueAt: dueIn === null ? null : inMinutes(dueIn),
  createdAt: inMinutes(-60),
});
const dealt = shares =>
  shares.map(share => [share.tasks.map(one => one.id).join(""), share.openAfter]);

test("sharing out deals the soonest task first, each to whoever then has the fewest", () => {
  const tasks = [task("d", null), task("b", 20), task("a", -5), task("c", 30)];
  const people = [person("Ana", 2), person("Ben", 0), person("Cy", 9)];
  expect(dealt(shareOut(tasks, people))).toEqual([
    ["c", 3],
    ["abd", 3],
    ["", 9],
  ]);
});

test("a person's own tasks among those shared out are not counted twice", () => {
  const tasks = range(6).map(n => task(String(n), n, "Ana"));
  expect(dealt(shareOut(tasks, [person("Ana", 6), person("Ben", 0)]))).toEqual([
    ["024", 3],
    ["135", 3],
  ]);
  expect(shareOut(tasks, [])).toEqual([]);
});
