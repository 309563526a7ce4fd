import type { QueryClient } from "@tanstack/react-query";
import type { Task } from "../../../domain/schemas/tasks";
import type { ReadKey } from "../../api/call";
import { taskCalls } from "../../api/tasks";
import type { TaskCopy } from "../outbox/taskOverlay";
import { ALWAYS_HELD } from "./alwaysHeld";
import type { HeldTasks } from "./heldTasks";
import type { CachedPages, CachedRecord, Stamped } from "./readOptions";

function isNewer(copy: TaskCopy, other: TaskCopy | undefined): boolean {
  if (!other) return true;
  return (copy.task.revision - other.task.revision || copy.fetchedAt - other.fetchedAt) > 0;
}

/** The newest copy of every task in the cache, whether it is always held, in a list, or opened. */
export function knownTasks(queries: QueryClient): Map<string, TaskCopy> {
  const cache = queries.getQueryCache();
  const known = new Map<string, TaskCopy>();
  function learn(tasks: Task[], editsSent: number, fetchedAt: number): void {
    for (const task of tasks) {
      const copy = { task, editsSent, fetchedAt };
      if (isNewer(copy, known.get(task.id))) known.set(task.id, copy);
    }
  }

  for (const { key } of [ALWAYS_HELD.own, ALWAYS_HELD.visible]) {
    const state = queries.getQueryState<Stamped<HeldTasks>>(key);
    if (state?.data) learn(state.data.answer.tasks, state.data.editsSent, state.dataUpdatedAt);
  }
  for (const { state } of cache.findAll({ queryKey: taskCalls.list.keyPrefix })) {
    for (const page of (state.data as CachedPages<Task> | undefined)?.pages ?? []) {
      learn(page.answer.items, page.editsSent, state.dataUpdatedAt);
    }
  }
  for (const { queryKey, state } of cache.findAll({ queryKey: taskCalls.one.keyPrefix })) {
    const { answer, refusal, editsSent = 0 } = (state.data ?? {}) as Partial<CachedRecord<Task>>;
    const [, , { id = "" }] = queryKey as ReadKey;
    if (answer) learn([answer], editsSent, state.dataUpdatedAt);
    if (refusal && (known.get(id)?.fetchedAt ?? 0) <= state.dataUpdatedAt) known.delete(id);
  }
  return known;
}
