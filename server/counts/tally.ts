import { type Calendar, UNDATED } from "../../domain/calendar";
import type { Dashboard } from "../../domain/schemas/taskLists";
import type { Load } from "../../domain/schemas/team";
import {
  type Countable,
  type TaskConditions,
  testFor,
  viewConditions,
} from "../../domain/taskFilter";
import { UNDER_WAY } from "../../domain/tasks";
import { isoTime } from "../db/isoTime";

export interface Tally extends Load {
  highPriority: number;
  highPriorityUnderWay: number;
  notStarted: number;
  inProgress: number;
  blocked: number;
  /** The earliest due time, and the earliest that has not passed; `UNDATED` if there is none. */
  firstDue: number;
  nextDue: number;
}

/** Counts unfinished tasks, each count by the conditions of the list that it opens. */
export function tallyOf(tasks: Countable[], calendar: Calendar): Tally {
  const count = (wanted: TaskConditions): number => tasks.filter(testFor(wanted, calendar)).length;
  const earliestFrom = (from: number): number =>
    tasks.reduce(
      (least, { dueTime }) => (dueTime >= from && dueTime < least ? dueTime : least),
      UNDATED
    );
  const highPriority = viewConditions("highPriority", "");
  return {
    open: tasks.length,
    overdue: count(viewConditions("overdue", "")),
    dueToday: count(viewConditions("dueToday", "")),
    highPriority: count(highPriority),
    highPriorityUnderWay: count({ priority: highPriority.priority, status: UNDER_WAY }),
    notStarted: count({ status: ["open"] }),
    inProgress: count({ status: ["in_progress"] }),
    blocked: count({ status: ["blocked"] }),
    firstDue: earliestFrom(-UNDATED),
    nextDue: earliestFrom(calendar.now),
  };
}

export function freshnessOf(
  tallies: Tally[],
  calendar: Calendar
): Pick<Dashboard, "asOf" | "nextChangeAt"> {
  const next = tallies.reduce((least, tally) => Math.min(least, tally.nextDue), calendar.tomorrow);
  return { asOf: isoTime(calendar.now), nextChangeAt: isoTime(next) };
}
