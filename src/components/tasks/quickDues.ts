import { addDays } from "date-fns/addDays";
import { inClockStyle } from "../../lib/clockStyle";
import type { Choice } from "../ui/chips";

const QUARTER_HOUR_MS = 15 * 60_000;
const TWO_HOURS_MS = 8 * QUARTER_HOUR_MS;
const DAY_SHIFT_ENDS = 17;

function endOfWork(now: number, daysAhead: number): number {
  const day = addDays(now, daysAhead);
  const dayShift = day.setHours(DAY_SHIFT_ENDS, 0, 0, 0);
  return dayShift > now ? dayShift : day.setHours(23, 59, 0, 0);
}

/** Where the picker starts when a task has no due time yet. */
export function soonAfter(now: number): number {
  return Math.ceil((now + TWO_HOURS_MS) / QUARTER_HOUR_MS) * QUARTER_HOUR_MS;
}

/** "06:00", on the device's clock. */
export function timeOfDay(moment: string | number): string {
  return new Date(moment).toTimeString().slice(0, 5);
}

/** When the device's clock next reads this time of day. */
export function nextOccurrence(time: string, now: number): string {
  const [hours = 0, minutes = 0] = time.split(":").map(Number);
  const onDay = (daysAhead: number): number =>
    addDays(now, daysAhead).setHours(hours, minutes, 0, 0);
  return new Date(onDay(0) > now ? onDay(0) : onDay(1)).toISOString();
}

/** A day means 17:00, or its last minute once that has passed. */
function standardDues(now: number): Choice<string | null>[] {
  const times = {
    "In 2 hours": soonAfter(now),
    Today: endOfWork(now, 0),
    Tomorrow: endOfWork(now, 1),
  };
  return [
    { label: "None", value: null },
    ...Object.entries(times).map(([label, time]) => ({
      label,
      value: new Date(time).toISOString(),
    })),
  ];
}

/** Whether a standard choice gave this time, now or while the form was being filled in. */
export function isStandardDue(dueAt: string, now: number): boolean {
  const offered = [now, now - QUARTER_HOUR_MS].flatMap(standardDues);
  return offered.some(({ value }) => value === dueAt);
}

/** The deadlines that are a tap each: the standard ones, then the times of day used last. */
export function quickDues(now: number, recentTimes: string[] = []): Choice<string | null>[] {
  const recent = recentTimes.map((time): Choice<string> => ({
    label: inClockStyle(time),
    icon: "clock",
    value: nextOccurrence(time, now),
  }));
  return [...standardDues(now), ...recent];
}
