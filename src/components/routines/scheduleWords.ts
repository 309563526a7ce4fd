import { inClockStyle } from "../../lib/clockStyle";
import type { Schedule } from "../../store/outbox/taskPlan";

/** A routine counts its days from Monday, which is 1. */
export const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

export function weekdayWords(day: number): string {
  return ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"][day - 1] ?? "";
}

export function crossesMidnight({ startTime, dueTime }: Schedule): boolean {
  return !!dueTime && dueTime <= startTime;
}

/** "Every day", "Mon to Fri", "Mon, Wed, Sat" */
export function daysWords({ weekdays }: Schedule): string {
  if (weekdays.length === EVERY_DAY.length) return "Every day";
  const [first, last] = [Math.min(...weekdays), Math.max(...weekdays)];
  const isRun = weekdays.length > 2 && last - first === weekdays.length - 1;
  return isRun
    ? `${weekdayWords(first)} to ${weekdayWords(last)}`
    : weekdays.map(weekdayWords).join(", ");
}

/** "due 14:00", "due 06:00 the next day" */
export function routineDueWords(schedule: Schedule): string {
  return `due ${inClockStyle(schedule.dueTime)}${crossesMidnight(schedule) ? " the next day" : ""}`;
}
