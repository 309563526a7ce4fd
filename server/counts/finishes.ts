import type { Calendar, LocalDay } from "../../domain/calendar";
import { OUTCOME_CONDITIONS, type Outcome } from "../../domain/results";
import type { Results } from "../../domain/schemas/team";
import { type Countable, testFor } from "../../domain/taskFilter";

/**
 * On which day a task was finished and with what outcome, in one small number. A company's month
 * of these is added up several times faster than its tasks, which lie scattered in memory.
 */
export type Finish = number;

/** Each task gets the first of these outcomes that fits it. */
const NARROWEST_FIRST: Outcome[] = ["late", "onTime", "cancelled", "done"];

/** Of the tasks that were finished on these days. Outcomes follow the lists that they open. */
export function finishesOf(tasks: Countable[], days: LocalDay[], calendar: Calendar): Finish[] {
  const tests = NARROWEST_FIRST.map(outcome => testFor(OUTCOME_CONDITIONS[outcome], calendar));
  const finishes: Finish[] = [];
  for (const task of tasks) {
    const time = task.finishTime;
    const day = time === null ? -1 : days.findIndex(({ from, to }) => from <= time && time < to);
    if (day >= 0) finishes.push(day * tests.length + tests.findIndex(fits => fits(task)));
  }
  return finishes;
}

/** Its place among the days that `finishesOf` was given. */
export function dayOf(finish: Finish): number {
  return Math.floor(finish / NARROWEST_FIRST.length);
}

export function addFinish(results: Results, finish: Finish): void {
  const outcome = NARROWEST_FIRST[finish % NARROWEST_FIRST.length];
  if (outcome === "cancelled") results.cancelled++;
  else results.done++;
  if (outcome === "late") results.late++;
  if (outcome === "onTime") results.onTime++;
}
