import { expect, test } from "vitest";
import { dueWords } from "../../src/components/taskList/dueWords";
import { narrow } from "../../src/components/taskList/listChoices";
import { filterInLink } from "../../src/components/taskList/taskListHref";
import { reportSentence, standingOf } from "../../src/components/team/reportWords";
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
  ...more,
});

test.each([
  [{ oldestOverdueAt: at(10, 23, 25), nextDueAt: at(11, 6) }, "Oldest is 25 min late"],
  [{ oldestOverdueAt: at(9, 20) }, "Oldest is 27 h late"],
  [{ oldestOverdueAt: at(7, 20) }, "Oldest is 3 days late"],
  [{ nextDueAt: at(10, 23, 55) }, "Next due today 23:55"],
  [{ nextDueAt: at(11, 0, 10) }, "Next due tomorrow 00:10"],
  [{ nextDueAt: at(12, 9) }, "Next due Fri 12 Mar 09:00"],
  [{ open: 2 }, "No deadlines"],
  [{}, "No open tasks"],
])("ten minutes before midnight, a card with %o says “%s”", (own, words) => {
  expect(standingOf(report("Pia", own), LATE_EVENING).label).toBe(words);
});

test("a screen reader hears a card as one sentence", () => {
  const own = { open: 3, overdue: 1, dueToday: 2, notStarted: 2, blocked: 1, doneToday: 1 };
  const below = { people: 4, open: 1200, overdue: 0, dueToday: 5 };
  const user = { displayName: "Lena", role: 5, active: true };
  const lena = report("Lena", { ...own, oldestOverdueAt: at(10, 20) }, { below, user });
  expect(reportSentence(lena, LATE_EVENING)).toBe(
    "Lena, Team Lead: 3 open, 1 overdue, 2 due today; Oldest is 3 h late; 2 not started, 1 blocked; " +
      "1 of 3 done today; their team of 4 people has 1,200 open, 0 overdue, 5 due today."
  );
});

test("finished work is never called late", () => {
  const dueAt = at(9, 8);
  expect(dueWords({ dueAt, status: "blocked" }, LATE_EVENING).label).toBe("39 h late");
  expect(dueWords({ dueAt, status: "done" }, LATE_EVENING).label).toBe("Due yesterday 08:00");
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
  expect(filterInLink({ view: "late", status: "blocked,stuck", due: "soon" })).toEqual({
    status: ["blocked"],
  });
});
