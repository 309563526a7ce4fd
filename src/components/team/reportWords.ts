import { ROLE_NAMES } from "../../../domain/roles";
import type { Load, OwnLoad, Report } from "../../../domain/schemas/team";
import { pluralize } from "../../../domain/text";
import type { Tone } from "../../theme";
import { dueTimeWords, lateWords } from "../taskList/dueWords";
import type { Glyph } from "../ui/Icon";

export const LOAD_WORDS: Record<keyof Load, string> = {
  open: "open",
  overdue: "overdue",
  dueToday: "due today",
  blocked: "blocked",
  doneToday: "done today",
};
export const LOAD_PARTS = ["open", "overdue", "dueToday"] as const;

export const STAGE_WORDS = {
  notStarted: "not started",
  inProgress: "in progress",
  blocked: "blocked",
} as const;
export const STAGES = ["notStarted", "inProgress", "blocked"] as const;

/** "1,200 overdue" */
export function figureWords(count: number, words: string): string {
  return pluralize(count, words, words);
}

export function peopleWords(count: number): string {
  return pluralize(count, "person", "people");
}

/** "4 open, 1 overdue, 2 due today" */
export function loadWords(load: Load): string {
  return LOAD_PARTS.map(part => figureWords(load[part], LOAD_WORDS[part])).join(", ");
}

/** A zero is quiet, so that the eye goes to what needs attention. */
export function loadTone(part: (typeof LOAD_PARTS)[number], count: number): Tone | undefined {
  if (count === 0) return "quiet";
  return ({ open: undefined, overdue: "danger", dueToday: "warning" } as const)[part];
}

interface Standing {
  label: string;
  tone: Tone;
  icon: Glyph;
}

/** The one line on a card: how late the oldest task is, or else when the next is due. */
export function standingOf({ own, below }: Report, now: number): Standing {
  if (own.oldestOverdueAt) {
    const label = `Oldest is ${lateWords(own.oldestOverdueAt, now)}`;
    return { label, tone: "danger", icon: "alert-circle" };
  }
  if (own.nextDueAt) {
    return { label: `Next due ${dueTimeWords(own.nextDueAt, now)}`, tone: "quiet", icon: "clock" };
  }
  if (own.open > 0) return { label: "No deadlines", tone: "quiet", icon: "clock" };
  // Green would read as "all is well" on the card of a manager whose people are late.
  if (below) return { label: "No tasks of their own", tone: "quiet", icon: "user" };
  return { label: "No open tasks", tone: "good", icon: "check-circle" };
}

export function todayTotal(own: OwnLoad): number {
  return own.doneToday + own.dueToday;
}

export function todayWords(own: OwnLoad): string {
  return `${own.doneToday} of ${todayTotal(own)} done today`;
}

/** A whole card, for a screen reader. */
export function reportSentence(report: Report, now: number): string {
  const { user, own, below, flag } = report;
  const stages = STAGES.filter(stage => own[stage] > 0);
  const clauses = [
    `${user.displayName}, ${ROLE_NAMES[user.role]}${user.active ? "" : ", deactivated"}: ${loadWords(own)}`,
    flag,
    standingOf(report, now).label,
    stages.map(stage => figureWords(own[stage], STAGE_WORDS[stage])).join(", "),
    todayTotal(own) > 0 && todayWords(own),
    below && `their team of ${peopleWords(below.people)} has ${loadWords(below)}`,
  ];
  return `${clauses.filter(Boolean).join("; ")}.`;
}
