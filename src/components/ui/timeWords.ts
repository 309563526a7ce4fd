import { calendarAt } from "../../../domain/calendar";

// Spelt out, because Intl's first use holds up the first screen.
const WEEKDAYS = "Sunday Monday Tuesday Wednesday Thursday Friday Saturday".split(" ");
const MONTHS =
  "January February March April May June July August September October November December".split(
    " "
  );
const MINUTE = 60_000;

type Moment = string | number;

/** "14:02" */
export function clockWords(moment: Moment): string {
  return new Date(moment).toTimeString().slice(0, 5);
}

/** "Wednesday 6 January" */
export function longDateWords(moment: Moment): string {
  const date = new Date(moment);
  return `${WEEKDAYS[date.getDay()]} ${date.getDate()} ${MONTHS[date.getMonth()]}`;
}

/** "today", "tomorrow", "yesterday", "Fri 8 Jan", or "8 Jan 2028" in another year. */
export function dayWords(moment: Moment, now: number): string {
  const date = new Date(moment);
  const day = calendarAt(date.getTime());
  const { today, tomorrow } = calendarAt(now);
  if (day.today === today) return "today";
  if (day.today === tomorrow) return "tomorrow";
  if (day.tomorrow === today) return "yesterday";
  const dayAndMonth = `${date.getDate()} ${MONTHS[date.getMonth()]?.slice(0, 3)}`;
  return date.getFullYear() === new Date(now).getFullYear()
    ? `${WEEKDAYS[date.getDay()]?.slice(0, 3)} ${dayAndMonth}`
    : `${dayAndMonth} ${date.getFullYear()}`;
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
