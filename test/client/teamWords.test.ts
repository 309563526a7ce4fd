import { expect, test } from "vitest";
import { dueWords } from "../../src/components/taskList/dueWords";
import { narrow } from "../../src/components/taskList/listChoices";
import { filterInLink } from "../../src/components/taskList/taskListHref";
import { resultFigures } from "../../src/components/team/figures";
import { postWords } from "../../src/components/team/personWords";
import { reportFacts, spokenLine } from "../../src/components/team/rowFacts";
import { momentWords } from "../../src/components/ui/timeWords";

/** A day and time in March 2027, in whatever zone the test runs in. */
const at = (day, hour, minute = 0) => new Date(2027, 2, day, hour, minute).toISOString();
const LATE_EVENING = Date.parse(at(10, 23, 50));
const IDLE = { open: 0, overdue: 0, dueToday: 0, notStarted: 0, inProgress: 0, blocked: 0 };

const report = (displayName, own = {}, more = {}) => ({
  user: { displayName, role: 6, active: true },
  own: { ...IDLE, doneToday: 0, oldestOverdueAt: null, nextDueAt: null, ...own },
  below: null,
  flag: null,
  awayUntil: null,
  lastSeenAt: at(10, 23, 45),
  ...more,
});

const newsOf = (row, hasMostRoom = false) =>
  reportFacts(row, LATE_EVENING, hasMostRoom)
    .own.news.map(news => news.label)
    .join(" · ");

test.each([
  [{ oldestOverdueAt: at(10, 23, 25), nextDueAt: at(11, 6) }, {}, "25 min late"],
  [{ oldestOverdueAt: at(9, 20), blocked: 1 }, {}, "27 h late · 1 blocked"],
  [{ oldestOverdueAt: at(7, 20) }, { awayUntil: at(12, 0) }, "Away until Fri 12 Mar · 3 days late"],
  [{}, { awayUntil: at(11, 14) }, "Away until tomorrow 14:00"],
  [{}, { awayUntil: at(10, 14) }, "No open tasks"],
  [{ nextDueAt: at(11, 6) }, { lastSeenAt: at(10, 13, 10) }, "Last seen 13:10"],
  [{}, { lastSeenAt: at(9, 13) }, "Last seen yesterday"],
  [{}, { lastSeenAt: null }, "Not seen yet"],
  [{ nextDueAt: at(10, 23, 55), dueToday: 1, doneToday: 2 }, {}, "Next due 23:55"],
  [{ nextDueAt: at(11, 0, 10) }, {}, "Next due 00:10"],
  [{ nextDueAt: at(11, 6), doneToday: 2 }, {}, "Next due 06:00"],
  [{ nextDueAt: at(11, 17) }, {}, "Next due tomorrow"],
  [{ nextDueAt: at(11, 17), doneToday: 2 }, {}, "Today is done"],
  [{ open: 2 }, {}, "No deadlines"],
])("ten minutes before midnight, a row with %o and %o says “%s”", (own, more, words) => {
  expect(newsOf(report("Pia", own, more))).toBe(words);
});

test("someone marked away on this device is no longer said to have most room", () => {
  expect(newsOf(report("Pia"), true)).toBe("Most room");
  expect(newsOf(report("Pia", {}, { awayUntil: at(11, 0) }), true)).toBe("Away until tomorrow");
});

test("a manager's row tells of their team's progress and blocked work, apart from their own", () => {
  const below = { people: 4, open: 1200, overdue: 0, dueToday: 5, blocked: 2, doneToday: 3 };
  const { own, team } = reportFacts(report("Lena", {}, { below }), LATE_EVENING, false);
  expect(spokenLine("Team", team)).toBe("Team: Team of 4; 2 blocked; 3 of 8 done today");
  expect(team.figures.map(figure => figure.text)).toEqual(["1,200", "0", "5", "2"]);
  expect(own.figures.map(figure => figure.text)).toEqual(["0", "0", "0", "0"]);
});

test.each([
  [999, 1, "99%"],
  [29, 71, "29%"],
  [3, 0, "100%"],
  [0, 0, "–"],
])("%i on time and %i late is shown as %s", (onTime, late, text) => {
  const results = { done: onTime + late + 1, onTime, late, cancelled: 0 };
  expect(resultFigures(results, { filter: {} }, {})[1].text).toBe(text);
});

test("namesakes are told apart by their team, else their manager, else their email", () => {
  const sam = (id, team, manager) => ({
    id,
    displayName: id === "a" ? "Sam Lee" : "sam lee",
    role: 6,
    email: `${id}@example.test`,
    team: { name: team },
    manager: { displayName: manager },
  });
  const first = sam("a", "Dock", "Lena");
  const beside = other => postWords(first, [first, other]);
  expect(beside(sam("b", "Picking", "Lena"))).toBe("Senior Picker · Dock");
  expect(beside(sam("b", "Dock", "Omar"))).toBe("Senior Picker · reports to Lena");
  expect(beside(sam("b", "Dock", "Lena"))).toBe("Senior Picker · a@example.test");
});

test("finished work is never called late", () => {
  const dueAt = at(9, 8);
  expect(dueWords({ dueAt, status: "blocked" }, LATE_EVENING).label).toBe("39 h late");
  const done = { dueAt, status: "done", finishedAt: at(9, 7) };
  expect(dueWords(done, LATE_EVENING).label).toBe("Done yesterday 07:00");
});

test("figures saved on an earlier day say which", () => {
  expect(momentWords(at(10, 14, 2), LATE_EVENING)).toBe("14:02");
  expect(momentWords(at(9, 14, 2), LATE_EVENING)).toBe("yesterday 14:02");
});

test("a person's finished tasks come most recent first, and stay theirs", () => {
  expect(narrow({ view: "unfinished", assigneeId: "pia" }, { status: "done" })).toEqual({
    filter: { assigneeId: "pia", status: ["done"] },
    sort: "recent",
  });
});

test("unknown words in a pasted link are left out", () => {
  expect(
    filterInLink({
      view: "late",
      status: "blocked,stuck",
      due: "soon",
      finishedTo: "never",
      late: "maybe",
    })
  ).toEqual({
    status: ["blocked"],
  });
});
