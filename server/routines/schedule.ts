import { range } from "es-toolkit/math";
import { wallClock } from "../common/zones";
import type { RoutineRow } from "../db/tables/routines";

const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = 86_400_000;

export type Schedule = Pick<RoutineRow, "weekdays" | "startTime" | "dueTime" | "timeZone">;

/** A routine on one of its days. */
export interface Occurrence {
  /** The local date on which it starts, in days since 1970. */
  day: number;
  startAt: number;
  dueAt: number;
}

function sinceMidnight(time: string): number {
  return (Number(time.slice(0, 2)) * 60 + Number(time.slice(3))) * MS_PER_MINUTE;
}

/** A time that the clocks repeat is its first showing. One that they skip is read by the old clock. */
function instantOf(wall: number, zone: string): number {
  const [byOldClock, byNewClock] = [wall - MS_PER_DAY, wall + MS_PER_DAY].map(
    near => wall - (wallClock(near, zone) - near)
  ) as [number, number];
  return [byOldClock, byNewClock].find(time => wallClock(time, zone) === wall) ?? byOldClock;
}

function occurrenceOn(day: number, { startTime, dueTime, timeZone }: Schedule): Occurrence {
  const start = day * MS_PER_DAY + sinceMidnight(startTime);
  const due = (dueTime > startTime ? day : day + 1) * MS_PER_DAY + sinceMidnight(dueTime);
  const [startAt, dueAt] = [instantOf(start, timeZone), instantOf(due, timeZone)];
  // A start in the skipped hour can land after the due time. It then keeps its usual length.
  return { day, startAt, dueAt: dueAt > startAt ? dueAt : startAt + due - start };
}

/** The occurrence that has started and is not yet due, if there is one, and when the next one starts. */
export function scheduleAt(
  schedule: Schedule,
  now: number
): { current?: Occurrence; nextStartAt: number } {
  const weekdays = JSON.parse(schedule.weekdays) as number[];
  const today = Math.floor(wallClock(now, schedule.timeZone) / MS_PER_DAY);
  const occurrences = range(today - 1, today + 8)
    .filter(day => weekdays.includes(new Date(day * MS_PER_DAY).getUTCDay() || 7))
    .slice(0, 3)
    .map(day => occurrenceOn(day, schedule));
  return {
    current: occurrences.findLast(({ startAt, dueAt }) => startAt <= now && now < dueAt),
    nextStartAt: (occurrences.find(({ startAt }) => startAt > now) as Occurrence).startAt,
  };
}
