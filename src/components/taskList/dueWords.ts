import { calendarAt } from "../../../domain/calendar";
import type { Task } from "../../../domain/schemas/tasks";
import { isDueIn } from "../../../domain/taskFilter";
import { TASK_STATUS_NAMES } from "../../../domain/tasks";
import type { Tone } from "../../theme";
import { clockWords, dayWords, momentWords, durationWords } from "../ui/timeWords";

/** "3 h late" */
export function lateWords(dueAt: string, now: number): string {
  return `${durationWords(now - Date.parse(dueAt))} late`;
}

/** "today 14:30", "tomorrow 06:00", "Fri 8 Jan 09:00" */
export function dueTimeWords(dueAt: string, now: number): string {
  return `${dayWords(dueAt, now)} ${clockWords(dueAt)}`;
}

/** "Done 10:41 · 31 min late". A cancelled task is neither late nor on time. */
function finishWords(
  { status, dueAt }: Pick<Task, "dueAt" | "status">,
  finishedAt: string,
  now: number
): { label: string; tone: Tone } {
  const label = `${TASK_STATUS_NAMES[status]} ${momentWords(finishedAt, now)}`;
  const finished = Date.parse(finishedAt);
  if (status !== "done" || !dueAt || finished <= Date.parse(dueAt)) return { label, tone: "quiet" };
  return { label: `${label} · ${lateWords(dueAt, finished)}`, tone: "warning" };
}

/** How a task's deadline reads, or its finish, and how urgent that looks. */
export function dueWords(
  task: Pick<Task, "dueAt" | "status" | "finishedAt">,
  now: number
): { label: string; tone: Tone } {
  if (task.finishedAt) return finishWords(task, task.finishedAt, now);
  if (task.dueAt === null) return { label: "No due date", tone: "quiet" };
  const label = `Due ${dueTimeWords(task.dueAt, now)}`;
  const calendar = calendarAt(now);
  if (isDueIn(task, "past", calendar)) return { label: lateWords(task.dueAt, now), tone: "danger" };
  return { label, tone: isDueIn(task, "today", calendar) ? "warning" : "quiet" };
}
