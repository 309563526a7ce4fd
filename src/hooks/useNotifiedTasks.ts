import { compact } from "es-toolkit/array/compact";
import type { Task } from "../../domain/schemas/tasks";
import { notificationCalls } from "../api/notifications";
import { ALWAYS_HELD } from "../store/cache/alwaysHeld";
import { knownTasks } from "../store/cache/knownTasks";
import { type TaskEntry, editsByTask, withEdits } from "../store/outbox/taskOverlay";
import { useUserSession } from "../store/session/signIn";
import { useHeld, useIsStranded } from "./useHeld";
import { useOutboxEntries } from "./useOutbox";
import { type PagedRead, usePagedList } from "./useServerData";

/** The tasks that a notification names, with the viewer's edits. Offline, those that the device holds. */
export function useNotifiedTasks(id: string, taskIds: string[] = []): PagedRead<Task> {
  const { queries } = useUserSession().cache;
  const read = usePagedList(notificationCalls.tasks({ id }));
  const edits = editsByTask(useOutboxEntries(({ kind }) => kind === "task") as TaskEntry[]);
  const stranded = useIsStranded(read) && !read.data;
  const own = useHeld(ALWAYS_HELD.own, stranded);
  const visible = useHeld(ALWAYS_HELD.visible, stranded);

  const { editsSent, dataUpdatedAt } = read;
  const held = visible ?? own;
  const known = held && knownTasks(queries);
  const copies =
    read.data?.map(task => ({ task, editsSent, fetchedAt: dataUpdatedAt })) ??
    compact(taskIds.map(taskId => known?.get(taskId)));
  if (!read.data && copies.length === 0) return read;
  const tasks = compact(copies.map(copy => withEdits(copy, edits.get(copy.task.id))));
  return {
    ...read,
    data: tasks.filter(task => !task.deleted),
    partial: !read.data && copies.length < taskIds.length,
    dataUpdatedAt: held?.fetchedAt ?? dataUpdatedAt,
  };
}
