import { useMemo } from "react";
import { type Actor, leadsPeople } from "../../domain/roles";
import type { Task } from "../../domain/schemas/tasks";
import {
  type TaskFilter,
  type TaskSort,
  conditionsOf,
  holdsOnlyUnfinished,
} from "../../domain/taskFilter";
import { taskCalls } from "../api/tasks";
import { ownTasksIn } from "../store/cache/knownTasks";
import { useUserSession, useViewer } from "../store/session/signIn";
import { taskListView } from "../store/cache/taskListView";
import { useCalendar } from "./useClock";
import { useEditsOver } from "./useOutbox";
import { type PagedRead, usePagedList } from "./useServerData";

export interface TaskListRead extends PagedRead<Task> {
  /** Offline, and this list was never fetched: it holds only the tasks that are on this device. */
  partial: boolean;
}

const EVERY_EDIT = { editsSent: 0 };

/** The device keeps a copy of all that such a list can hold. */
function isAllOwn(filter: TaskFilter, viewer: Actor): boolean {
  const namesViewer = conditionsOf(filter, viewer.id).some(one => one.assigneeId === viewer.id);
  return holdsOnlyUnfinished(filter) && (namesViewer || !leadsPeople(viewer));
}

/**
 * The tasks that match, page by page, with the viewer's edits already applied. Offline, any filter
 * or search works on the tasks that the device holds, which include all of the viewer's own.
 */
export function useTaskList(given: TaskFilter, sort: TaskSort = "due"): TaskListRead {
  const { personId: viewerId, cache } = useUserSession();
  const { queries } = cache;
  const calendar = useCalendar();
  const read = usePagedList(taskCalls.list({ ...given, sort }));
  const edits = useEditsOver<Partial<Task>>(EVERY_EDIT, "task");
  const { data: rows, dataUpdatedAt: fetchedAt, hasNextPage: hasMore } = read;
  const allOwn = isAllOwn(given, useViewer());
  const paused = read.fetchStatus === "paused";
  // Wi-Fi that hangs is taken for offline only after ten seconds, too long to wait for one's own work.
  const standIn = !rows && (paused || (allOwn && !read.error)) ? ownTasksIn(queries) : undefined;
  const standInAt = standIn?.fetchedAt;
  const { editsSent } = standIn ?? read;
  // As text, so that callers need not memoise it. An empty list of choices filters nothing.
  const filterText = JSON.stringify(given, (_, part) => (part?.length === 0 ? undefined : part));

  const asked = useMemo(
    () => ({ queries, viewerId, calendar, sort, filter: JSON.parse(filterText) as TaskFilter }),
    [queries, viewerId, calendar, sort, filterText]
  );
  const data = useMemo(() => {
    if (!rows && standInAt === undefined) return undefined;
    const offline = paused || !rows;
    const facts = { ...asked, rows: rows ?? [], fetchedAt, editsSent, hasMore, edits, offline };
    const tasks = taskListView(facts);
    // While the server may yet answer, an empty copy does not mean "No tasks yet".
    return rows || paused || tasks.length > 0 ? tasks : undefined;
  }, [asked, rows, standInAt, fetchedAt, editsSent, hasMore, edits, paused]);

  const partial = standIn !== undefined && !allOwn;
  return { ...read, data, partial, dataUpdatedAt: standInAt ?? fetchedAt };
}
