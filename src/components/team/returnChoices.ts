import { addDays } from "date-fns/addDays";
import { addHours } from "date-fns/addHours";
import { upperFirst } from "es-toolkit/string/upperFirst";
import type { Calendar } from "../../../domain/calendar";
import { longDateWords, momentWords } from "../ui/timeWords";
import { SHIFT_HOURS } from "./personWords";

interface ReturnChoice {
  label: string;
  detail: string;
  until: string;
}

const WHOLE_DAYS = [
  { days: 1, label: "Back tomorrow" },
  { days: 2, label: "Back in 2 days" },
  { days: 7, label: "Back in a week" },
];

/** "Tomorrow" begins at midnight, when a night shift is still at work, so late in the day a shift's length is offered too. */
export function returnChoices({ now, today, tomorrow }: Calendar): ReturnChoice[] {
  const midnights = WHOLE_DAYS.map(({ days, label }) => {
    const until = addDays(today, days).toISOString();
    return { label, detail: longDateWords(until), until };
  });
  const until = addHours(now, SHIFT_HOURS).toISOString();
  if (Date.parse(until) <= tomorrow) return midnights;
  const detail = upperFirst(momentWords(until, now));
  return [{ label: `Back in ${SHIFT_HOURS} hours`, detail, until }, ...midnights];
}
