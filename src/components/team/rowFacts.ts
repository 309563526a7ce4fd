import { compact } from "es-toolkit/array/compact";
import { isAway, isConnected, mayBeSuggested } from "../../../domain/presence";
import { ROLE_NAMES } from "../../../domain/roles";
import type { Load, Report, Results, ResultsRow } from "../../../domain/schemas/team";
import { inThousands } from "../../../domain/text";
import { todaysProgress } from "../../../domain/workload";
import type { Tone } from "../../theme";
import { lateWords } from "../taskList/dueWords";
import type { News } from "../taskList/taskNews";
import {
  type CountLink,
  type Whose,
  loadLinks,
  outcomeLinks,
  tasksOf,
  tasksUnder,
} from "./countLinks";
import { type Figure, loadFigures, resultFigures } from "./figures";
import type { Period } from "./periods";
import { awayWords, isWithinAShift, lastSeenWords, timeOrDayWords } from "./personWords";

export interface Progress {
  link: CountLink;
  share: number;
  /** "3 of 9" */
  text: string;
  spoken: string;
}

/** What a row says of one person, or of everyone under them. */
export interface Line {
  /** The most pressing first. */
  news: News[];
  progress: Progress | undefined;
  figures: Figure[];
}

export interface RowFacts {
  own: Line;
  team: Line | undefined;
  /** They are away or deactivated. */
  absent: boolean;
  /** It is absent when the row shows a period's results. */
  connected?: boolean;
}

function told(label: string | false | null | undefined, tone: Tone = "quiet"): News | undefined {
  return label ? { label, tone } : undefined;
}

function counted(count: number, words: string, tone?: Tone): News | undefined {
  return told(count > 0 && `${inThousands(count)} ${words}`, tone);
}

function progressOf(link: CountLink, of: number, words: string): Progress | undefined {
  if (of === 0) return undefined;
  const text = `${inThousands(link.count)} of ${inThousands(of)}`;
  return { link, share: link.count / of, text, spoken: `${text} ${words}` };
}

function loadLine(load: Load, whose: Whose, news: (News | undefined)[]): Line {
  return {
    news: compact(news),
    progress: progressOf(loadLinks(load, whose).doneToday, todaysProgress(load).of, "done today"),
    figures: loadFigures(load, whose),
  };
}

/** For someone about whom there is nothing more pressing to say. */
function calmNews({ own }: Report, now: number): News | undefined {
  const dueSoon = own.nextDueAt && isWithinAShift(own.nextDueAt, now);
  if (own.doneToday > 0 && own.dueToday === 0 && !dueSoon) return told("Today is done", "good");
  if (own.nextDueAt) return told(`Next due ${timeOrDayWords(own.nextDueAt, now)}`);
  return told(own.open > 0 ? "No deadlines" : "No open tasks");
}

function ownNews(report: Report, now: number, hasMostRoom: boolean): (News | undefined)[] {
  const { user, own, flag } = report;
  if (!user.active) return [told(flag, "warning") ?? told("Deactivated")];
  const isThere = mayBeSuggested(report, now);
  const news = compact([
    told(awayWords(report, now), own.open > 0 ? "warning" : "quiet"),
    told(own.oldestOverdueAt && lateWords(own.oldestOverdueAt, now), "danger"),
    counted(own.blocked, "blocked", "warning"),
    told(!isThere && !isAway(report, now) && lastSeenWords(report, now)),
    told(isThere && hasMostRoom && "Most room", "good"),
  ]);
  return news.length > 0 ? news : [calmNews(report, now)];
}

function teamSize(people: number): News | undefined {
  return told(`Team of ${inThousands(people)}`, "brand");
}

export function reportFacts(report: Report, now: number, hasMostRoom: boolean): RowFacts {
  const { user, own, below } = report;
  return {
    own: loadLine(own, tasksOf(user), ownNews(report, now, hasMostRoom)),
    team: below?.people
      ? loadLine(below, tasksUnder(user), [
          teamSize(below.people),
          counted(below.blocked, "blocked", "warning"),
        ])
      : undefined,
    absent: !user.active || isAway(report, now),
    connected: user.active ? isConnected(report, now) : undefined,
  };
}

/** A table has a column for cancelled tasks, and any other row tells of them in words. */
export function resultsFacts(
  { user, own, below }: ResultsRow,
  period: Period,
  inTable: boolean
): RowFacts {
  const line = (results: Results, whose: Whose, first: News | undefined): Line => ({
    news: compact([
      first,
      !inTable && counted(results.cancelled, "cancelled"),
      told(results.done + results.cancelled === 0 && "Nothing finished"),
    ]),
    progress: progressOf(
      outcomeLinks(results, whose, period).onTime,
      results.onTime + results.late,
      "on time"
    ),
    figures: resultFigures(results, whose, period),
  });
  return {
    own: line(own, tasksOf(user), told(!user.active && "Deactivated")),
    team: below?.people ? line(below, tasksUnder(user), teamSize(below.people)) : undefined,
    absent: !user.active,
  };
}

/** For a screen reader, which reaches the figures straight after it. */
export function spokenLine(subject: string, { news, progress }: Line, more?: string): string {
  const clauses = compact([...news.map(({ label }) => label), progress?.spoken, more]);
  return clauses.length > 0 ? `${subject}: ${clauses.join("; ")}` : subject;
}

export function spokenPerson({ user, manager }: Report | ResultsRow, flat: boolean): string {
  const line = flat && manager && `reports to ${manager.displayName}`;
  return compact([user.displayName, ROLE_NAMES[user.role], line]).join(", ");
}
