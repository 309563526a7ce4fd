import { TZDate } from "@date-fns/tz";
import { LRUCache } from "lru-cache";
import type { ReminderRow } from "../db/tables";
import { wallClock } from "../common/zones";

const LEAD_TIME_MS = 2 * 3_600_000;
const MORNING_HOUR = 8;

export type ReminderTime = Pick<ReminderRow, "kind" | "fireAt">;

// Setting the hour in a zone costs more than saving the task, and a move saves hundreds.
const mornings = new LRUCache<string, number>({ max: 1000 });

function morningOf(dueAt: number, zone: string): number {
  const localDay = Math.floor(wallClock(dueAt, zone) / 86_400_000);
  const key = `${zone} ${localDay}`;
  const morning = mornings.get(key) ?? new TZDate(dueAt, zone).setHours(MORNING_HOUR, 0, 0, 0);
  mornings.set(key, morning);
  return morning;
}

/** Two hours before the deadline, and at 08:00 on its day unless that is too late or the same. */
export function reminderTimes(dueAt: number, zone: string): ReminderTime[] {
  const soon = dueAt - LEAD_TIME_MS;
  const morning = morningOf(dueAt, zone);
  const sameMinute = Math.floor(soon / 60_000) === Math.floor(morning / 60_000);
  const times: ReminderTime[] = [{ kind: "soon", fireAt: soon }];
  return morning > dueAt || sameMinute ? times : [...times, { kind: "morning", fireAt: morning }];
}
