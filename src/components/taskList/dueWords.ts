import { calendarAt } from "../../../domain/calendar";
import type { Task } from "../../../domain/schemas/tasks";
import { isDueIn } from "../../../domain/taskFilter";
import { isUnfinished } from "../../../domain/tasks";
import type { Tone } from "../../theme";
import { clockWords, dayWords, spanWords } from "../ui/timeWords";

/** "3 h late" */
export function lateWords(dueAt: string, now: number): string {
  return `${spanWords(now - Date.parse(dueAt))} late`;
}

/** "today 14:30", "tomorrow 06:00", "Fri 8 Jan 09:00" */
export function dueTimeWords(dueAt: string, now: number): string {
  return `${dayWords(dueAt, now)} ${clockWords(dueAt)}`;
}

/** How a task's deadline reads, and how urgent it looks. Finished work is never late. */
export function dueWords(
  task: Pick<Task, "dueAt" | "status">,
  now: number
): { label: string; tone: Tone } {
  if (task.dueAt === null) return { label: "No due date", tone: "quiet" };
  const label = `Due ${dueTimeWords(task.dueAt, now)}`;
  if (!isUnfinished(task)) return { label, tone: "quiet" };
  const calendar = calendarAt(now);
  if (isDueIn(task, "past", calendar)) return { label: lateWords(task.dueAt, now), tone: "danger" };
  return { label, tone: isDueIn(task, "today", calendar) ? "warning" : "quiet" };
}
