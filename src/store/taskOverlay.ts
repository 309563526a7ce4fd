import type { Task } from "../../domain/schemas/tasks";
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
    else if (task) task = { ...task, ...edit.shown, updatedAt: edit.queuedAt };
  }
  return task;
}

export interface ListOverlay {
  rows: Task[];
  /** The present state of each task that the rows may have wrong. `undefined` takes one out. */
  changed: Map<string, Task | undefined>;
  belongs: (task: Task) => boolean;
  order: (a: Task, b: Task) => number;
  /** More pages will follow, and a task that sorts after the last row will arrive with them. */
  hasMore: boolean;
}

export function overlayList({ rows, changed, belongs, order, hasMore }: ListOverlay): Task[] {
  if (changed.size === 0) return rows;
  const last = hasMore ? rows.at(-1) : undefined;
  const fits = (task: Task | undefined): task is Task =>
    task !== undefined && !task.deleted && belongs(task);
  const listed = new Set(rows.map(row => row.id));
  const staying = rows.flatMap(row =>
    changed.has(row.id) ? [changed.get(row.id)].filter(fits) : [row]
  );
  const joining = [...changed.values()]
    .filter(fits)
    .filter(task => !listed.has(task.id) && (!last || order(task, last) <= 0));
  return [...staying, ...joining].sort(order);
}
