import { useMemo } from "react";
import type { PersonRef } from "../../domain/schemas/common";
import type { Task } from "../../domain/schemas/tasks";
import type { TaskStatus } from "../../domain/tasks";
import { knownTasks } from "../store/cache/knownTasks";
import { useUserSession, useViewer } from "../store/session/signIn";
import {
  type TaskFields,
  taskPatch,
  creation,
  deletion,
  reassignment,
  statusChange,
} from "../store/outbox/taskEdits";

/** Each shows at once, resolves when it is on disk, and never throws: a rejection is a toast. */
export interface TaskActions {
  /** Take `id` from `useState(newId)` when the form opens, so that a double tap makes one task. */
  create: (id: string, fields: TaskFields) => Promise<void>;
  /** `before` is the task as the form first showed it. Only what differs from it is sent. */
  edit: (before: Task, after: Partial<TaskFields>) => Promise<void>;
  setStatus: (task: Task, status: TaskStatus) => Promise<void>;
  /** All move or none does. At most LIMITS.tasksPerMove. */
  move: (taskIds: string[], assignee: PersonRef | null) => Promise<void>;
  remove: (task: Task) => Promise<void>;
}

/** Every write to a task, online or not. Comments are added through `useComments`. */
export function useTaskActions(): TaskActions {
  const { outbox, cache } = useUserSession();
  const viewer = useViewer();
  return useMemo(
    () => ({
      create: (id, fields) => outbox.add(creation(id, fields, viewer)),
      edit: async (before, after) => {
        const edit = taskPatch(before, after);
        if (edit) await outbox.add(edit);
      },
      setStatus: (task, status) => outbox.add(statusChange(task, status)),
      move: (taskIds, assignee) => {
        const known = knownTasks(cache.queries);
        const titles = Object.fromEntries(taskIds.map(id => [id, known.get(id)?.task.title ?? ""]));
        return outbox.add({ ...reassignment(taskIds, assignee), titles });
      },
      remove: task => outbox.add(deletion(task)),
    }),
    [outbox, cache, viewer]
  );
}
