import type { QueryClient } from "@tanstack/react-query";
import { useCallback, useMemo } from "react";
import { LIMITS } from "../../domain/limits";
import { ROLES } from "../../domain/roles";
import type { Paged } from "../../domain/schemas/common";
import type { Task } from "../../domain/schemas/tasks";
import {
  type FilterContext,
  TASK_ORDERS,
  type TaskFilter,
  type TaskSort,
  matchesFilter,
} from "../../domain/taskFilter";
import { isMissingFrom } from "../store/edits";
import { knownManagers, knownTasks, outdatedBy } from "../store/knownTasks";
import { OWN_TASKS_KEY } from "../store/ownTasks";
import { useShift } from "../store/session";
import { editsByTask, overlayList, withEdits } from "../store/taskOverlay";
import { useCalendar } from "./useNow";
import { useEditsOver } from "./useOutbox";
import { type PagedRead, keyOf, usePagedList } from "./useServerData";

export interface TaskListRead extends PagedRead<Task> {
  /** Offline, and this list was never fetched: it holds only the tasks that are on this device. */
  partial: boolean;
}

const EVERY_EDIT = { editsSent: 0 };

/** A person is under a manager if the server's rows or the known reporting line say so. */
function subtreeGuess(
  queries: QueryClient,
  viewerId: string,
  rows: Task[]
): FilterContext["isUnder"] {
  const listed = new Set(rows.map(row => row.assigneeId));
  const managers = knownManagers(queries);
  return (personId, managerId) => {
    if (personId === managerId || personId === viewerId) return false;
    if (managerId === viewerId || listed.has(personId)) return true;
    let above = managers.get(personId);
    for (let step = 0; above && above !== managerId && step < ROLES.length; step++) {
      above = managers.get(above);
    }
    return above === managerId;
  };
}

/**
 * The tasks that match, page by page, with the viewer's edits already applied. Offline, any filter
 * or search works on the tasks that the device holds, which include all of the viewer's own.
 */
export function useTaskList(given: TaskFilter, sort: TaskSort = "due"): TaskListRead {
  const { personId, cache } = useShift();
  const { queries } = cache;
  const calendar = useCalendar();
  const read = usePagedList<Task>({ topic: "tasks", path: "/tasks", params: { ...given, sort } });
  const edits = useEditsOver<Partial<Task>>(EVERY_EDIT, "task");
  const { data: rows, editsSent, dataUpdatedAt, hasNextPage } = read;
  const offline = read.fetchStatus === "paused";
  const filterText = JSON.stringify(given, (_, part) => (part?.length === 0 ? undefined : part));
  const ownAsOf = queries.getQueryState(OWN_TASKS_KEY)?.dataUpdatedAt ?? 0;
  const partial = offline && !rows && ownAsOf > 0;

  const data = useMemo(() => {
    if (!rows && !partial) return undefined;
    const missing = edits.filter(edit => isMissingFrom(edit, editsSent));
    if (missing.length === 0 && !offline) return rows;

    const filter = JSON.parse(filterText) as TaskFilter;
    const known = knownTasks(queries);
    const isOutdated = outdatedBy(queries, personId);
    const byTask = editsByTask(edits);
    const changed = new Map<string, Task | undefined>();
    const edited = new Set(missing.flatMap(edit => edit.about));
    for (const id of edited) changed.set(id, withEdits(known.get(id), byTask.get(id)));
    if (offline) {
      const listed = new Set(rows?.map(row => row.id));
      for (const [id, copy] of known) {
        const isOwn = copy.task.assigneeId === personId;
        if (!isOwn && !listed.has(id) && copy.fetchedAt < dataUpdatedAt) continue;
        // An edit of the viewer's own explains why a task has left their copy.
        const isGone = isOutdated(copy) && !byTask.has(id);
        changed.set(id, isGone ? undefined : withEdits(copy, byTask.get(id)));
      }
    }

    const isUnder = subtreeGuess(queries, personId, rows ?? []);
    return overlayList({
      rows: rows ?? [],
      changed,
      belongs: task => matchesFilter(task, filter, { viewerId: personId, calendar, isUnder }),
      order: TASK_ORDERS[sort],
      hasMore: hasNextPage && !offline,
    });
  }, [
    rows,
    partial,
    edits,
    editsSent,
    offline,
    filterText,
    queries,
    personId,
    dataUpdatedAt,
    calendar,
    sort,
    hasNextPage,
  ]);

  return { ...read, data, partial, dataUpdatedAt: partial ? ownAsOf : dataUpdatedAt };
}

/**
 * For "Select all": gives a function that fetches the ids of the tasks that match, up to the largest
 * move, and says whether there are more. It needs a connection, and throws a ServerError without.
 */
export function useMatchingTaskIds(): (
  filter: TaskFilter,
  sort?: TaskSort
) => Promise<{ ids: string[]; more: boolean }> {
  const { server } = useShift();
  return useCallback(
    async (filter, sort) => {
      const ids = new Set<string>();
      let after: string | null = null;
      do {
        const limit = Math.min(LIMITS.page, LIMITS.tasksPerMove - ids.size);
        const request = { path: "/tasks", params: { ...filter, sort, limit, after } };
        const [, path, params] = keyOf({ topic: "tasks", ...request });
        const page: Paged<Task> = await server.call({ path, params });
        for (const task of page.items) ids.add(task.id);
        after = page.next;
      } while (after !== null && ids.size < LIMITS.tasksPerMove);
      return { ids: [...ids], more: after !== null };
    },
    [server]
  );
}
