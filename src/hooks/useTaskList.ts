import { compact } from "es-toolkit/array/compact";
import { useNavigation } from "expo-router";
import { useDeferredValue, useMemo } from "react";
import { leadsPeople } from "../../domain/roles";
import type { Task } from "../../domain/schemas/tasks";
import type { TaskFilter, TaskSort } from "../../domain/taskFilter";
import { taskCalls } from "../api/tasks";
import { ALWAYS_HELD } from "../store/cache/alwaysHeld";
import { holdsEveryMatch } from "../store/cache/heldTasks";
import { taskListView } from "../store/cache/taskListView";
import type { OutboxEntry } from "../store/outbox/edits";
import { useUserSession, useViewer } from "../store/session/signIn";
import { useCalendar } from "./useClock";
import { useHeld, useIsStranded } from "./useHeld";
import { useEditsOver } from "./useOutbox";
import { type PagedRead, usePagedList } from "./useServerData";

export type TaskListRead = PagedRead<Task>;

const EVERY_EDIT = { editsSent: 0 };

/** A list that is out of view follows an edit only after the page on top has shown it. */
function useTaskEdits(): OutboxEntry<Partial<Task>>[] {
  const latest = useEditsOver<Partial<Task>>(EVERY_EDIT, "task");
  const deferred = useDeferredValue(latest);
  return useNavigation().isFocused() ? latest : deferred;
}

/**
 * The tasks that match, page by page, with the viewer's edits already applied. When the server does
 * not answer, any filter or search works on the tasks that the device holds.
 */
export function useTaskList(given: TaskFilter, sort: TaskSort = "due"): TaskListRead {
  const { personId: viewerId, cache } = useUserSession();
  const { queries } = cache;
  const seesOnlyOwn = !leadsPeople(useViewer());
  const calendar = useCalendar();
  const read = usePagedList(taskCalls.list({ ...given, sort }));
  const edits = useTaskEdits();
  const { data: rows, dataUpdatedAt: fetchedAt, hasNextPage: hasMore, editsSent } = read;
  const paused = read.fetchStatus === "paused";
  const stranded = useIsStranded(read);
  const own = useHeld(ALWAYS_HELD.own, stranded || (!rows && !read.error));
  const visible = useHeld(ALWAYS_HELD.visible, stranded);
  // The filter is compared as text, so that callers need not memoise it. An empty list filters nothing.
  const filterText = JSON.stringify(given, (_, part) => (part?.length === 0 ? undefined : part));

  const asked = useMemo(
    () => ({ queries, viewerId, calendar, sort, filter: JSON.parse(filterText) as TaskFilter }),
    [queries, viewerId, calendar, sort, filterText]
  );
  const shown = useMemo((): Partial<TaskListRead> => {
    const facts = { ...asked, rows: rows ?? [], fetchedAt, editsSent, hasMore, edits };
    if (rows && !paused) return { data: taskListView(facts).tasks };

    const held = compact([own, visible]);
    const filter = seesOnlyOwn ? { ...asked.filter, assigneeId: viewerId } : asked.filter;
    const whole = held.find(set => holdsEveryMatch(set.answer, filter, asked));
    // While the server may yet answer, a part of the list would pass for all of it.
    if (!whole && !paused) return {};
    const { tasks, guessed } = taskListView({ ...facts, held });
    const partial = (!whole || guessed) && (!rows || hasMore);
    // An empty list reads as an all-clear, so it shows only when nothing can be missing from it.
    if (tasks.length === 0 && (partial || !paused)) return { data: undefined };
    return {
      data: tasks,
      partial,
      hasNextPage: hasMore && partial,
      dataUpdatedAt: whole?.fetchedAt ?? (fetchedAt || held[0]?.fetchedAt) ?? 0,
    };
  }, [
    asked,
    rows,
    fetchedAt,
    editsSent,
    hasMore,
    edits,
    paused,
    own,
    visible,
    seesOnlyOwn,
    viewerId,
  ]);

  return { ...read, ...shown };
}
