import { addDays } from "date-fns/addDays";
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

/** The usual deadlines, a tap each. A day means 17:00, or its last minute once that has passed. */
export function quickDues(now: number): Choice<string | null>[] {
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
