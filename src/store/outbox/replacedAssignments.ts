import { omit } from "es-toolkit/object/omit";
import type { Reassignment, Task, TaskPatch } from "../../../domain/schemas/tasks";
import { type Edit, type OutboxEntry, isWaiting, ofKind } from "./edits";

/** The tasks that a later edit gives to someone else or deletes, before any work is done on them. */
function replacedIn(entry: OutboxEntry, queue: OutboxEntry[]): Set<string> {
  const undecided = new Set(entry.about);
  const replaced = new Set<string>();
  const later = queue.filter(other => other.position > entry.position && isWaiting(other));
  for (const { shown, about } of ofKind<Partial<Task>>(later, "task")) {
    const replaces = shown.assigneeId !== undefined || shown.deleted;
    if (!replaces && !shown.status) continue;
    for (const id of about) if (undecided.delete(id) && replaces) replaced.add(id);
  }
  return replaced;
}

/**
 * The entry's call without any assignment that a later edit replaces, so that nobody is told of work
 * that is no longer meant for them. Undefined if that leaves nothing to send.
 */
export function withoutReplacedAssignments(
  entry: OutboxEntry,
  queue: OutboxEntry[]
): Edit["call"] | undefined {
  const { call } = entry;
  if (entry.kind !== "task" || !(entry.shown as Partial<Task>).assigneeId) return call;
  const replaced = replacedIn(entry, queue);
  if (replaced.size === 0) return call;

  const body = call.body as Reassignment | TaskPatch;
  if ("taskIds" in body) {
    const taskIds = body.taskIds.filter(id => !replaced.has(id));
    return taskIds.length > 0 ? { ...call, body: { ...body, taskIds } } : undefined;
  }
  const rest = omit(body, ["assigneeId"]);
  const hasMore = Object.keys(rest).some(field => field !== "seenRevision");
  return hasMore ? { ...call, body: rest } : undefined;
}
