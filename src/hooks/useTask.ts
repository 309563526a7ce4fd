import { useMemo } from "react";
import type { AuditEntry } from "../../domain/schemas/audit";
import type { Task } from "../../domain/schemas/tasks";
import { ServerError, isRejection } from "../api/serverError";
import { taskCalls } from "../api/tasks";
import { ALWAYS_HELD } from "../store/cache/alwaysHeld";
import { knownTasks } from "../store/cache/knownTasks";
import { useUserSession } from "../store/session/signIn";
import { type TaskEntry, withEdits } from "../store/outbox/taskOverlay";
import { useHeld } from "./useHeld";
import { useIsUnsent, useOutboxEntries } from "./useOutbox";
import { type PagedRead, type Read, usePagedList, useServerData } from "./useServerData";

const DELETED = new ServerError(404, { code: "not_found", message: "This task was deleted." });

/**
 * One task with the viewer's edits applied. It shows at once if the device holds it anywhere.
 * One that is deleted or out of sight has no `data`, and an `error` with status 404.
 */
export function useTask(id: string): Read<Task> {
  const { queries } = useUserSession().cache;
  const enabled = !useIsUnsent(id);
  const read = useServerData(taskCalls.one({ id }), { enabled });
  const edits = useOutboxEntries(entry => entry.kind === "task" && entry.about.includes(id));
  const refused = enabled && isRejection(read.error);
  const { dataUpdatedAt } = read;
  const held = useHeld(ALWAYS_HELD.visible, !read.data);

  const { task, fetchedAt } = useMemo(() => {
    const copy = knownTasks(queries).get(id);
    return {
      task: refused ? undefined : withEdits(copy, edits as TaskEntry[]),
      fetchedAt: copy?.fetchedAt ?? held?.fetchedAt ?? dataUpdatedAt,
    };
  }, [refused, queries, id, edits, dataUpdatedAt, held]);

  if (task?.deleted) return { ...read, data: undefined, error: DELETED };
  return { ...read, data: task, dataUpdatedAt: fetchedAt };
}

const NO_ENTRIES: never[] = [];

/** A task's audit entries, newest first. Empty while the task itself waits to be sent. */
export function useTaskHistory(id: string): PagedRead<AuditEntry> {
  const unsent = useIsUnsent(id);
  const read = usePagedList(taskCalls.history({ id }), { enabled: !unsent });
  return unsent ? { ...read, data: NO_ENTRIES } : read;
}
