import type { QueryKey } from "@tanstack/react-query";
import type { Task, TaskFeed } from "../../domain/schemas/tasks";
import type { Caller } from "../api/http";
import type { ReadKey } from "./cache";

/** The device's copy of the person's unfinished tasks, and where the change feed left off. */
export interface OwnTasks {
  tasks: Task[];
  cursor: string;
}

export const OWN_TASKS_KEY: ReadKey = ["tasks", "own", {}];

export function isOwnTasksKey(key: QueryKey): boolean {
  return key[1] === OWN_TASKS_KEY[1];
}

/** Applies the change feed to the copy. `onReset` is told when the person's scope has changed. */
export async function catchUp(
  copy: OwnTasks | undefined,
  { call, personId, onReset }: { call: Caller; personId: string; onReset: () => void }
): Promise<OwnTasks> {
  const tasks = new Map(copy?.tasks.map(task => [task.id, task]));
  let since = copy?.cursor ?? "0";
  for (;;) {
    const params = { since, assigneeId: personId, view: "unfinished", limit: "200" };
    const feed = await call<TaskFeed>({ path: "/tasks", params });
    if (feed.reset) {
      onReset();
      tasks.clear();
      since = "0";
      continue;
    }
    for (const id of feed.removed) tasks.delete(id);
    for (const task of feed.items) tasks.set(task.id, task);
    since = feed.cursor;
    if (!feed.more) return { tasks: [...tasks.values()], cursor: since };
  }
}
