import type { Task } from "../../../domain/schemas/tasks";
import { type OutboxEntry, isMissingFrom } from "./edits";

export type TaskEntry = OutboxEntry<Partial<Task>>;

/** A task as some read gave it. */
export interface TaskCopy {
  task: Task;
  editsSent: number;
  fetchedAt: number;
}

export function editsByTask(entries: TaskEntry[]): Map<string, TaskEntry[]> {
  const byTask = new Map<string, TaskEntry[]>();
  for (const entry of entries) {
    for (const id of entry.about) byTask.set(id, [...(byTask.get(id) ?? []), entry]);
  }
  return byTask;
}

/** The task with the edits that its copy lacks. With no copy, only a create can yield one. */
export function withEdits(copy: TaskCopy | undefined, edits: TaskEntry[] = []): Task | undefined {
  let task = copy?.task;
  for (const edit of edits) {
    if (!isMissingFrom(edit, copy?.editsSent ?? 0)) continue;
    if (edit.creates) task ??= edit.shown as Task;
    else if (task) {
      // The team follows the assignee, and only the server knows the new one's.
      const teamId = "assigneeId" in edit.shown ? null : task.teamId;
      task = { ...task, ...edit.shown, teamId, updatedAt: edit.queuedAt };
    }
  }
  return task;
}
