import type { QueryKey } from "@tanstack/react-query";
import { LIMITS } from "../../../domain/limits";
import type { Task } from "../../../domain/schemas/tasks";
import { TASK_ORDERS } from "../../../domain/taskFilter";
import type { ReadKey, Send } from "../../api/call";
import { taskCalls } from "../../api/tasks";

/** The device's copy of the person's unfinished tasks, and where the change feed left off. */
export interface OwnTasks {
  tasks: Task[];
  cursor: string;
}

export const OWN_TASKS_KEY: ReadKey = ["tasks", "own", {}];

export function isOwnTasksKey(key: QueryKey): boolean {
  return key[1] === OWN_TASKS_KEY[1];
}

const FROM_THE_START = "0";

/** The soonest due tasks that fit. A copy that had to be cut is fetched whole at the next sync. */
export function cutToFit(copy: OwnTasks, characters: number): OwnTasks {
  let used = 0;
  const tasks = [...copy.tasks]
    .sort(TASK_ORDERS.due)
    .filter(task => (used += JSON.stringify(task).length + 1) <= characters);
  return tasks.length === copy.tasks.length ? copy : { tasks, cursor: FROM_THE_START };
}

/** Applies the change feed to the copy. `onReset` is told when the person's scope has changed. */
export async function catchUp(
  copy: OwnTasks | undefined,
  { call, personId, onReset }: { call: Send; personId: string; onReset: () => void }
): Promise<OwnTasks> {
  const tasks = new Map(copy?.tasks.map(task => [task.id, task]));
  let since = copy?.cursor ?? FROM_THE_START;
  for (;;) {
    if (since === FROM_THE_START) {
      tasks.clear();
      if (copy) onReset();
    }
    const feed = await call(
      taskCalls.changes({ since, assigneeId: personId, view: "unfinished", limit: LIMITS.page })
    );
    for (const id of feed.removed) tasks.delete(id);
    for (const task of feed.items) tasks.set(task.id, task);
    since = feed.reset ? FROM_THE_START : feed.cursor;
    if (!feed.more && !feed.reset) return { tasks: [...tasks.values()], cursor: since };
  }
}
