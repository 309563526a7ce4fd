import { compact } from "es-toolkit/array/compact";
import { upperFirst } from "es-toolkit/string/upperFirst";
import { type Calendar, calendarAt } from "../../../domain/calendar";
import type { Task } from "../../../domain/schemas/tasks";
import { isDueIn } from "../../../domain/taskFilter";
import {
  PRIORITY_NAMES,
  type Priority,
  TASK_STATUS_NAMES,
  isUnfinished,
} from "../../../domain/tasks";
import type { Tone } from "../../theme";
import { clockWords, durationWords } from "../ui/timeWords";
import { dueTimeWords, dueWords } from "./dueWords";

/** A few words on a row. The usual, such as being open or of medium priority, has none. */
export interface News {
  label: string;
  tone: Tone;
}

/** The heading that an unfinished task stands under. */
export function dueSection(task: Task, calendar: Calendar): string {
  if (task.dueAt === null) return "No due date";
  if (isDueIn(task, "past", calendar)) return "Overdue";
  if (isDueIn(task, "today", calendar)) return "Today";
  return isDueIn(task, "tomorrow", calendar) ? "Tomorrow" : "Later";
}

/** Under a heading that names the day, the time of day is enough. */
export function dueNews(task: Task, now: number, underHeading?: boolean): News | undefined {
  const words = dueWords(task, now);
  if (task.finishedAt || words.tone === "danger") return words;
  if (task.dueAt === null) return undefined;
  const dayIsNamed = underHeading && dueSection(task, calendarAt(now)) !== "Later";
  const label = dayIsNamed ? clockWords(task.dueAt) : upperFirst(dueTimeWords(task.dueAt, now));
  return { label, tone: "quiet" };
}

export function assigneeNews({ assignee }: Task, viewerId: string): News {
  if (!assignee) return { label: "Unassigned", tone: "warning" };
  if (!assignee.active) return { label: `${assignee.displayName} (deactivated)`, tone: "warning" };
  return { label: assignee.id === viewerId ? "You" : assignee.displayName, tone: "quiet" };
}

/** Says how long a task has been blocked, as in "Blocked 2 h". */
export function blockedWords({ blockedAt }: Task, now: number): string {
  const { blocked } = TASK_STATUS_NAMES;
  return blockedAt ? `${blocked} ${durationWords(now - Date.parse(blockedAt))}` : blocked;
}

const PRIORITY_TONES: Record<Priority, Tone | undefined> = {
  urgent: "danger",
  high: "warning",
  medium: undefined,
  low: "quiet",
};

/** What stands out about an unfinished task, the most pressing first. */
export function stateNews(task: Task, now: number): News[] {
  if (!isUnfinished(task)) return [];
  const priorityTone = PRIORITY_TONES[task.priority];
  return compact<News | false | undefined>([
    task.status === "blocked" && { label: blockedWords(task, now), tone: "warning" },
    priorityTone && { label: PRIORITY_NAMES[task.priority], tone: priorityTone },
    task.status === "in_progress" && { label: TASK_STATUS_NAMES.in_progress, tone: "quiet" },
  ]);
}

/** A screen reader gets every fact, since it cannot glance at the heading above. */
export function spokenTask(task: Task, viewerId: string, now: number): string {
  return compact([
    task.title,
    dueWords(task, now).label,
    assigneeNews(task, viewerId).label,
    task.status === "blocked" ? blockedWords(task, now) : TASK_STATUS_NAMES[task.status],
    task.blockedReason,
    task.routineId && "routine",
    `${PRIORITY_NAMES[task.priority]} priority`,
  ]).join(", ");
}
