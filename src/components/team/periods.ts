import { RESULT_DAYS, type ResultDays } from "../../../domain/teamChoices";
import type { Choice } from "../ui/chips";

/** How many days of results are shown. Undefined stands for the work that is open now. */
export type Days = ResultDays | undefined;

export const PERIOD_CHOICES: Choice<Days>[] = [
  { value: undefined, label: "Now" },
  ...RESULT_DAYS.map(days => ({ value: days, label: days === 1 ? "Today" : `${days} days` })),
];

/** `from` is inclusive and `to` exclusive. */
export interface Period {
  from: string;
  to: string;
  name: string;
}

export function periodName(days: number): string {
  return days === 1 ? "today" : `last ${days} days`;
}

export function daysInLink(text: string | undefined): Days {
  return RESULT_DAYS.find(days => String(days) === text);
}
