import type { QueryClient } from "@tanstack/react-query";
import type { Task } from "../../../domain/schemas/tasks";
import type { ReadKey } from "../../api/call";
import { taskCalls } from "../../api/tasks";
import type { CachedPages, CachedRecord, Stamped } from "./cache";
import { OWN_TASKS_KEY, type OwnTasks, isOwnTasksKey } from "./ownTasks";
import type { TaskCopy } from "../outbox/taskOverlay";

function isNewer(copy: TaskCopy, other: TaskCopy | undefined): boolean {
  if (!other) return true;
  return (copy.task.revision - other.task.revision || copy.fetchedAt - other.fetchedAt) > 0;
}

/** The newest copy of every task in the cache: among the person's own, in any list, or opened. */
export function knownTasks(queries: QueryClient): Map<string, TaskCopy> {
  const known = new Map<string, TaskCopy>();
  const refusedAt = new Map<string, number>();

  for (const { queryKey, state } of queries.getQueryCache().findAll({ queryKey: ["tasks"] })) {
    const { data, dataUpdatedAt: fetchedAt } = state;
    if (data === undefined) continue;
    const learn = (tasks: Task[], editsSent: number): void => {
      for (const task of tasks) {
        const copy = { task, editsSent, fetchedAt };
        if (isNewer(copy, known.get(task.id))) known.set(task.id, copy);
      }
    };
    const [, name, { id: openedId }] = queryKey as ReadKey;

    if (name === taskCalls.list.keyPrefix[1]) {
      for (const page of (data as CachedPages<Task>).pages)
        learn(page.answer.items, page.editsSent);
    } else if (isOwnTasksKey(queryKey)) {
      const { answer, editsSent } = data as Stamped<OwnTasks>;
      learn(answer.tasks, editsSent);
    } else if (name === taskCalls.one.keyPrefix[1] && openedId) {
      const { answer, editsSent } = data as CachedRecord<Task>;
      if (answer) learn([answer], editsSent);
      else refusedAt.set(openedId, fetchedAt);
    }
  }

  for (const [id, at] of refusedAt) if ((known.get(id)?.fetchedAt ?? 0) <= at) known.delete(id);
  return known;
}

export function ownTasksIn(
  queries: QueryClient
): { tasks: Task[]; editsSent: number; fetchedAt: number } | undefined {
  const own = queries.getQueryState<Stamped<OwnTasks>>(OWN_TASKS_KEY);
  if (!own?.data) return undefined;
  const { answer, editsSent } = own.data;
  return { tasks: answer.tasks, editsSent, fetchedAt: own.dataUpdatedAt };
}
