import { type Calendar, UNDATED } from "../../domain/calendar";
import type { Dashboard } from "../../domain/schemas/taskLists";
import type { Load } from "../../domain/schemas/team";
import {
  type Countable,
  type TaskConditions,
  testFor,
  viewConditions,
} from "../../domain/taskFilter";
import { HIGH_PRIORITIES, isUnfinished } from "../../domain/tasks";
import { LOAD_CONDITIONS } from "../../domain/workload";
import { isoTime } from "../db/isoTime";

export interface Tally extends Load {
  notStarted: number;
  inProgress: number;
  highPriority: number;
  highPriorityInProgress: number;
  highPriorityBlocked: number;
  /** The earliest due time of an unfinished task, and the next one to come, or `UNDATED`. */
  firstDue: number;
  nextDue: number;
}

/** Each count is made by the conditions of the list that it opens. */
export function tallyOf(tasks: Countable[], calendar: Calendar): Tally {
  const count = (wanted: TaskConditions): number => tasks.filter(testFor(wanted, calendar)).length;
  const dueTimes = tasks.filter(isUnfinished).map(task => task.dueTime);
  const earliestFrom = (from: number): number =>
    dueTimes.reduce((least, time) => (time >= from && time < least ? time : least), UNDATED);
  return {
    open: count(LOAD_CONDITIONS.open),
    overdue: count(LOAD_CONDITIONS.overdue),
    dueToday: count(LOAD_CONDITIONS.dueToday),
    blocked: count(LOAD_CONDITIONS.blocked),
    doneToday: count(LOAD_CONDITIONS.doneToday),
    notStarted: count({ status: ["open"] }),
    inProgress: count({ status: ["in_progress"] }),
    highPriority: count(viewConditions("highPriority", "")),
    highPriorityInProgress: count({ status: ["in_progress"], priority: HIGH_PRIORITIES }),
    highPriorityBlocked: count({ status: ["blocked"], priority: HIGH_PRIORITIES }),
    firstDue: earliestFrom(-UNDATED),
    nextDue: earliestFrom(calendar.now),
  };
}

/** Numbers hold until the first of these times, or midnight. */
export function freshnessOf(
  changesAt: number[],
  calendar: Calendar
): Pick<Dashboard, "asOf" | "nextChangeAt"> {
  const next = changesAt.reduce((least, time) => Math.min(least, time), calendar.tomorrow);
  return { asOf: isoTime(calendar.now), nextChangeAt: isoTime(next) };
}
