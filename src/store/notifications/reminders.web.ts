import type { ReminderSchedule } from "./reminders";

async function nothing(): Promise<void> {}

/** A browser tab cannot ring later, so its reminders come from the server at their time. */
export function keepRemindersScheduled(): ReminderSchedule {
  return { update: nothing, refresh: nothing, stop: nothing };
}
