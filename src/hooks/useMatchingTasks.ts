import { useCallback } from "react";
import { LIMITS } from "../../domain/limits";
import type { Paged } from "../../domain/schemas/common";
import type { Task } from "../../domain/schemas/tasks";
import type { TaskFilter, TaskSort } from "../../domain/taskFilter";
import { taskCalls } from "../api/tasks";
import { useUserSession } from "../store/session/signIn";

/**
 * For "Select all": gives a function that fetches the tasks that match, up to the largest move,
 * and says whether there are more. It needs a connection, and throws a ServerError without.
 */
export function useMatchingTasks(): (
  filter: TaskFilter,
  sort?: TaskSort
) => Promise<{ tasks: Task[]; more: boolean }> {
  const { server } = useUserSession();
  return useCallback(
    async (filter, sort) => {
      const tasks = new Map<string, Task>();
      let after: string | null = null;
      do {
        const limit = Math.min(LIMITS.page, LIMITS.tasksPerMove - tasks.size);
        const page: Paged<Task> = await server.call(
          taskCalls.list({ ...filter, sort, limit, after })
        );
        for (const task of page.items) tasks.set(task.id, task);
        after = page.next;
      } while (after !== null && tasks.size < LIMITS.tasksPerMove);
      return { tasks: [...tasks.values()], more: after !== null };
    },
    [server]
  );
}
