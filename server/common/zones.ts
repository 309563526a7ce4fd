import { tz, tzOffset } from "@date-fns/tz";
import { LRUCache } from "lru-cache";
import { type Calendar, type LocalDay, calendarAt, lastDays } from "../../domain/calendar";

export type ZonedCalendar = Calendar & { zone: string };

// Zone lookups cost more than most queries, and every request needs one.
const zoneNames = new LRUCache<string, string>({ max: 1000 });
const calendars = new LRUCache<string, ZonedCalendar>({ max: 1000 });
const dayLists = new LRUCache<string, LocalDay[]>({ max: 100 });
const offsets = new LRUCache<string, number>({ max: 3000 });

/** Clocks change only on a quarter of an hour. */
const QUARTER_HOUR_MS = 900_000;

/** The zone's standard spelling, or undefined if there is no such zone. */
export function canonicalZone(name: string): string | undefined {
  const known = zoneNames.get(name);
  if (known) return known;
  try {
    const { timeZone } = new Intl.DateTimeFormat("en", { timeZone: name.trim() }).resolvedOptions();
    zoneNames.set(name, timeZone);
    return timeZone;
  } catch {
    return undefined;
  }
}

export function calendarIn(zone: string, now: number): ZonedCalendar {
  const last = calendars.get(zone);
  if (last && last.today <= now && now < last.tomorrow) return { ...last, now };
  const calendar = { ...calendarAt(now, { in: tz(zone) }), zone };
  calendars.set(zone, calendar);
  return calendar;
}

export function lastDaysIn({ zone, today, now }: ZonedCalendar, count: number): LocalDay[] {
  const key = `${zone} ${today} ${count}`;
  const days = dayLists.get(key) ?? lastDays(count, now, { in: tz(zone) });
  dayLists.set(key, days);
  return days;
}

/** The moment at which a clock in UTC shows what this zone's clocks show at `time`. */
export function wallClock(time: number, zone: string): number {
  const key = `${zone} ${Math.floor(time / QUARTER_HOUR_MS)}`;
  const offset = offsets.get(key) ?? Math.round(tzOffset(zone, new Date(time)) * 60_000);
  offsets.set(key, offset);
  return time + offset;
}
