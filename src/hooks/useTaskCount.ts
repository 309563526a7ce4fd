import type { TaskFilter } from "../../domain/taskFilter";
import { taskCalls } from "../api/tasks";
import { useServerData } from "./useServerData";
import type { TaskListRead } from "./useTaskList";

/** How long a list is. The server is asked only when the list has more than its loaded pages. */
export function useTaskCount(list: TaskListRead, filter: TaskFilter): number | undefined {
  const { data } = useServerData(taskCalls.count(filter), { enabled: list.hasNextPage });
  if (!list.hasNextPage) return list.data?.length;
  return data && data.unfinished + data.finished;
}
