import { calendarAt } from "../../../domain/calendar";
import { inClockStyle } from "../../lib/clockStyle";
import { deviceTimeStyle } from "../../lib/timeStyle";

// The app speaks English in every locale, so it takes only the style of times from the device.
const WEEKDAYS = "Sunday Monday Tuesday Wednesday Thursday Friday Saturday".split(" ");
const MONTHS =
  "January February March April May June July August September October November December".split(
    " "
  );
const MINUTE = 60_000;

type Moment = string | number;

/** "14:02", or "2:02 PM". */
export function clockWords(moment: Moment): string {
  return inClockStyle(new Date(moment).toTimeString().slice(0, 5));
}

/** A date in the device's order, with either its weekday or its year. */
function dateWords(date: Date, beside: "weekday" | "year", letters?: number): string {
  const { monthFirst } = deviceTimeStyle();
  const month = MONTHS[date.getMonth()]?.slice(0, letters);
  const day = monthFirst ? `${month} ${date.getDate()}` : `${date.getDate()} ${month}`;
  const weekday = WEEKDAYS[date.getDay()]?.slice(0, letters);
  const parts = beside === "year" ? [day, date.getFullYear()] : [weekday, day];
  return parts.join(monthFirst ? ", " : " ");
}

/** "Wednesday 6 January", or "Wednesday, January 6". */
export function longDateWords(moment: Moment): string {
  return dateWords(new Date(moment), "weekday");
}

/** "today", "tomorrow", "yesterday", "Fri 8 Jan", or "8 Jan 2028" in another year. */
export function dayWords(moment: Moment, now: number): string {
  const date = new Date(moment);
  const day = calendarAt(date.getTime());
  const { today, tomorrow } = calendarAt(now);
  if (day.today === today) return "today";
  if (day.today === tomorrow) return "tomorrow";
  if (day.tomorrow === today) return "yesterday";
  const isThisYear = date.getFullYear() === new Date(now).getFullYear();
  return dateWords(date, isThisYear ? "weekday" : "year", 3);
}

/** "14:02" today, else with its day: "yesterday 14:02". */
export function momentWords(moment: Moment, now: number): string {
  const day = dayWords(moment, now);
  return day === "today" ? clockWords(moment) : `${day} ${clockWords(moment)}`;
}

/** "25 min", "3 h", "2 days": rounded down, and never less than a minute. */
export function durationWords(milliseconds: number): string {
  const minutes = Math.max(1, Math.floor(milliseconds / MINUTE));
  if (minutes < 60) return `${minutes} min`;
  const hours = Math.floor(minutes / 60);
  return hours < 48 ? `${hours} h` : `${Math.floor(hours / 24)} days`;
}
