import { compact } from "es-toolkit/array/compact";
import { calendarAt } from "../../../domain/calendar";
import { type Presence, isAway, isConnected } from "../../../domain/presence";
import { ROLE_NAMES } from "../../../domain/roles";
import type { Candidate } from "../../../domain/schemas/team";
import { foldText } from "../../../domain/text";
import { clockWords, dayWords, momentWords } from "../ui/timeWords";

/** "Away until Tue 12 Jan", with a time only if they return in the middle of a day. */
export function awayWords({ awayUntil }: Partial<Presence>, now: number): string | undefined {
  if (!awayUntil || !isAway({ awayUntil }, now)) return undefined;
  const returns = Date.parse(awayUntil);
  const words = calendarAt(returns).today === returns ? dayWords : momentWords;
  return `Away until ${words(returns, now)}`;
}

export const SHIFT_HOURS = 8;

/** A night shift runs across midnight, so nearness is not told by the date. */
export function isWithinAShift(moment: string, now: number): boolean {
  return Math.abs(Date.parse(moment) - now) <= SHIFT_HOURS * 3_600_000;
}

/** "13:10" today or within a shift of now, and otherwise only the day, so that it fits a row. */
export function timeOrDayWords(moment: string, now: number): string {
  const day = dayWords(moment, now);
  return day === "today" || isWithinAShift(moment, now) ? clockWords(moment) : day;
}

export function lastSeenWords(person: Presence, now: number): string {
  if (!person.lastSeenAt) return "Not seen yet";
  if (isConnected(person, now)) return "Connected";
  return `Last seen ${timeOrDayWords(person.lastSeenAt, now)}`;
}

export type Listed = Pick<Candidate, "id" | "displayName" | "role" | "email" | "team" | "manager">;

const DISTINCTIONS: ((person: Listed) => string | undefined)[] = [
  ({ team }) => team?.name,
  ({ manager }) => (manager ? `reports to ${manager.displayName}` : undefined),
  ({ email }) => email,
];

/** Their role and team. Beside a namesake in the same team, their manager or else their email. */
export function postWords(person: Listed, listed: readonly Listed[]): string {
  const name = foldText(person.displayName);
  const namesakes = listed.filter(
    one => one.id !== person.id && foldText(one.displayName) === name
  );
  const distinction = DISTINCTIONS.find(wordsFor =>
    namesakes.every(other => wordsFor(person) && wordsFor(other) !== wordsFor(person))
  );
  return compact([ROLE_NAMES[person.role], distinction?.(person)]).join(" · ");
}
