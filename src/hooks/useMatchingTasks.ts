import { useCallback } from "react";
import { LIMITS } from "../../domain/limits";
import type { Task } from "../../domain/schemas/tasks";
import type { TaskFilter, TaskSort } from "../../domain/taskFilter";
import { taskCalls } from "../api/tasks";
import { fetchListStart } from "../store/cache/listStart";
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
      const list = taskCalls.list({ ...filter, sort });
      const { items, more } = await fetchListStart(server.call, list, LIMITS.tasksPerMove);
      return { tasks: items, more };
    },
    [server]
  );
}
