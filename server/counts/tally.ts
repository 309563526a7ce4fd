import { mapValues } from "es-toolkit/object";
import { type Calendar, UNDATED } from "../../domain/calendar";
import type { Dashboard } from "../../domain/schemas/tasks";
import {
  type Countable,
  type TaskConditions,
  testFor,
  viewConditions,
} from "../../domain/taskFilter";
import { UNDER_WAY } from "../../domain/tasks";
import { isoTime } from "../db/tables";

/** Each count is defined by the conditions of the list that it opens. */
const COUNTED = {
  open: viewConditions("unfinished", ""),
  overdue: viewConditions("overdue", ""),
  dueToday: viewConditions("dueToday", ""),
  highPriority: viewConditions("highPriority", ""),
  highPriorityUnderWay: { ...viewConditions("highPriority", ""), status: UNDER_WAY },
  notStarted: { status: ["open"] },
  inProgress: { status: ["in_progress"] },
  blocked: { status: ["blocked"] },
} satisfies Record<string, TaskConditions>;

export interface Tally extends Record<keyof typeof COUNTED, number> {
  /** The earliest due time, and the earliest that has not passed; `UNDATED` if there is none. */
  firstDue: number;
  nextDue: number;
}

export function tallyOf(tasks: Countable[], calendar: Calendar): Tally {
  const counts = mapValues(COUNTED, wanted => tasks.filter(testFor(wanted, calendar)).length);
  const earliestFrom = (from: number): number =>
    tasks.reduce(
      (least, { dueTime }) => (dueTime >= from && dueTime < least ? dueTime : least),
      UNDATED
    );
  return { ...counts, firstDue: earliestFrom(-UNDATED), nextDue: earliestFrom(calendar.now) };
}

export function totalOf(tallies: Tally[], count: keyof typeof COUNTED): number {
  return tallies.reduce((sum, tally) => sum + tally[count], 0);
}

export function freshnessOf(
  tallies: Tally[],
  calendar: Calendar
): Pick<Dashboard, "asOf" | "nextChangeAt"> {
  const next = tallies.reduce((least, tally) => Math.min(least, tally.nextDue), calendar.tomorrow);
  return { asOf: isoTime(calendar.now), nextChangeAt: isoTime(next) };
}
