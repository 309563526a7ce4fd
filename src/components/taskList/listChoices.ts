import type { DuePeriod } from "../../../domain/calendar";
import type { PersonRef } from "../../../domain/schemas/common";
import type { TaskFilter, TaskSort } from "../../../domain/taskFilter";
import { FINISHED, type Priority, type TaskStatus } from "../../../domain/tasks";

/** What the search box and the chips add to the list that was opened. */
export interface ListChoices {
  q?: string;
  status?: TaskStatus | "finished";
  priority?: Priority;
  due?: DuePeriod;
  /** Its id may be `none` or `inactive`. */
  assignee?: PersonRef;
}

/** Any other view, or a status in the link, has settled which statuses the list is about. */
export function leavesStatusOpen({ view = "unfinished", status }: TaskFilter): boolean {
  return view === "unfinished" && !status;
}

export function narrow(
  opened: TaskFilter,
  { q, status, priority, due, assignee }: ListChoices
): { filter: TaskFilter; sort: TaskSort } {
  const statuses = status === "finished" ? FINISHED : status && [status];
  const finished = (statuses ?? opened.status)?.every(one => FINISHED.includes(one));
  return {
    filter: {
      ...opened,
      ...(q && { q }),
      ...(statuses && { status: statuses }),
      ...(statuses && finished && { view: undefined }),
      ...(priority && { priority: [priority] }),
      ...(due && { due }),
      ...(assignee && { assigneeId: assignee.id }),
    },
    sort: finished ? "recent" : "due",
  };
}
