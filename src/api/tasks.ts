import type { AuditEntry } from "../../domain/schemas/audit";
import type { Paged } from "../../domain/schemas/common";
import type { Dashboard, TaskCount, TaskFeed } from "../../domain/schemas/taskLists";
import type { NewTask, Reassignment, Task, TaskPatch } from "../../domain/schemas/tasks";
import type { TaskFilter, TaskSort } from "../../domain/taskFilter";
import { type ById, type Call, defineRead, queryParams } from "./call";

type ListArgs = TaskFilter & { sort?: TaskSort };
type FeedArgs = Pick<ListArgs, "assigneeId" | "view"> & { since: string; limit?: number };

export const taskCalls = {
  dashboard: defineRead<Dashboard>("tasks", "dashboard", "/dashboard"),
  list: defineRead<Paged<Task>, ListArgs>("tasks", "list", "/tasks"),
  count: defineRead<TaskCount, TaskFilter>("tasks", "count", "/tasks/count"),
  one: defineRead<Task, ById>("tasks", "one", "/tasks/:id"),
  history: defineRead<Paged<AuditEntry>, ById>("tasks", "history", "/tasks/:id/history"),
  export: (args: ListArgs): Call<string> => ({ path: "/tasks/export", params: queryParams(args) }),
  changes: (args: FeedArgs): Call<TaskFeed> => ({ path: "/tasks", params: queryParams(args) }),

  create: (body: NewTask): Call<Task> => ({ method: "POST", path: "/tasks", body }),
  edit: (id: string, body: TaskPatch): Call<Task> => ({
    method: "PATCH",
    path: `/tasks/${id}`,
    body,
  }),
  reassign: (body: Reassignment): Call<{ items: Task[] }> => ({
    method: "POST",
    path: "/tasks/reassign",
    body,
  }),
  remove: (id: string): Call => ({ method: "DELETE", path: `/tasks/${id}` }),
};
