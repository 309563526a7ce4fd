import type { ContextOptions } from "date-fns";
import { addDays } from "date-fns/addDays";
import { formatISO } from "date-fns/formatISO";
import { startOfDay } from "date-fns/startOfDay";

/** A moment and the local midnights around it, in epoch milliseconds. */
export interface Calendar {
  now: number;
  today: number;
  tomorrow: number;
  dayAfterTomorrow: number;
  inAWeek: number;
}

/** A phone passes no zone and gets its own; the server passes the caller's. */
export function calendarAt(now: number, zone?: ContextOptions<Date>): Calendar {
  const midnight = (days: number): number => startOfDay(addDays(now, days, zone), zone).getTime();
  return {
    now,
    today: midnight(0),
    tomorrow: midnight(1),
    dayAfterTomorrow: midnight(2),
    inAWeek: midnight(7),
  };
}

export interface LocalDay {
  /** The date is written as 2027-03-10. */
  date: string;
  from: number;
  to: number;
}

/** Today and the days before it, oldest first. */
export function lastDays(count: number, now: number, zone?: ContextOptions<Date>): LocalDay[] {
  const midnight = (days: number): Date => startOfDay(addDays(now, days, zone), zone);
  return Array.from({ length: count }, (_, at) => {
    const start = midnight(at + 1 - count);
    const date = formatISO(start, { representation: "date", ...zone });
    return { date, from: start.getTime(), to: midnight(at + 2 - count).getTime() };
  });
}

/** Stands for "no due time" wherever due times are compared, so that undated tasks sort last. */
export const UNDATED = 9e15;

export function dueTimeOf(task: { dueAt: string | null }): number {
  return task.dueAt === null ? UNDATED : Date.parse(task.dueAt);
}

export const DUE_PERIODS = ["past", "today", "tomorrow", "week", "none"] as const;
export type DuePeriod = (typeof DUE_PERIODS)[number];

/** From the first millisecond inside the period to the first one after it. */
export function boundsOf(period: DuePeriod, calendar: Calendar): [from: number, until: number] {
  switch (period) {
    case "past":
      return [-UNDATED, calendar.now];
    case "today":
      return [calendar.today, calendar.tomorrow];
    case "tomorrow":
      return [calendar.tomorrow, calendar.dayAfterTomorrow];
    case "week":
      return [calendar.today, calendar.inAWeek];
    case "none":
      return [UNDATED, UNDATED + 1];
  }
}
