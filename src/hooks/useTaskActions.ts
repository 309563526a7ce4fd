import { useMemo } from "react";
import type { PersonRef } from "../../domain/schemas/common";
import type { Task } from "../../domain/schemas/tasks";
import type { TaskStatus } from "../../domain/tasks";
import { newId } from "../lib/newId";
import { submitNewRecord } from "../store/outbox/reopening";
import { routineCreation } from "../store/outbox/routineEdits";
import {
  type TaskChanges,
  creation,
  deletion,
  finishing,
  reassignment,
  statusChange,
  taskPatch,
} from "../store/outbox/taskEdits";
import type { TaskPlan } from "../store/outbox/taskPlan";
import { useUserSession, useViewer } from "../store/session/signIn";

/**
 * Each shows at once, resolves when it is on disk, and never throws: a rejection is a toast.
 * `seen` is the task as the person saw it when they decided, so that nothing newer is overwritten.
 */
export interface TaskActions {
  /** Take `id` from `useNewRecord`, so that a double tap makes the work once. */
  create: (id: string, plan: TaskPlan) => Promise<void>;
  /** Only what differs from `seen` is sent. */
  edit: (seen: Task, changes: TaskChanges) => Promise<void>;
  setStatus: (seen: Task, status: TaskStatus) => Promise<void>;
  /** Marks it done, with a few seconds for Undo before it is sent. */
  finish: (seen: Task) => Promise<void>;
  /** At most LIMITS.tasksPerMove. Any that has moved on since it was seen is left out, and named. */
  move: (seen: readonly Task[], assignee: PersonRef | null) => Promise<void>;
  remove: (task: Task) => Promise<void>;
}

/** Every write to a task, online or not. Comments are added through `useComments`. */
export function useTaskActions(): TaskActions {
  const { outbox } = useUserSession();
  const viewer = useViewer();
  return useMemo(
    () => ({
      create: (id, plan) => {
        if (plan.repeat) return submitNewRecord(outbox, routineCreation(id, plan, viewer));
        const more = plan.moreAssignees.map(assignee =>
          creation(newId(), { ...plan, assignee }, viewer)
        );
        return submitNewRecord(outbox, creation(id, plan, viewer), ...more);
      },
      edit: async (seen, changes) => {
        const edit = taskPatch(seen, changes);
        if (edit) await outbox.add(edit);
      },
      setStatus: (seen, status) => outbox.add(statusChange(seen, status)),
      finish: seen => outbox.add(finishing(seen)),
      move: (seen, assignee) => outbox.add(reassignment(seen, assignee)),
      remove: task => outbox.add(deletion(task)),
    }),
    [outbox, viewer]
  );
}
