import { TZDate } from "@date-fns/tz";

const LEAD_TIME_MS = 2 * 3_600_000;
const MORNING_HOUR = 8;

export interface ReminderTime {
  kind: "morning" | "soon";
  fireAt: number;
}

/** Two hours before the deadline, and at 08:00 on its day unless that is too late or the same. */
export function reminderTimes(dueAt: number, zone: string): ReminderTime[] {
  const soon = dueAt - LEAD_TIME_MS;
  const morning = new TZDate(dueAt, zone).setHours(MORNING_HOUR, 0, 0, 0);
  const sameMinute = Math.floor(soon / 60_000) === Math.floor(morning / 60_000);
  const times: ReminderTime[] = [{ kind: "soon", fireAt: soon }];
  return morning > dueAt || sameMinute ? times : [...times, { kind: "morning", fireAt: morning }];
}
