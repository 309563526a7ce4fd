import type { Task } from "../../../domain/schemas/tasks";
import { type EditableField, changedFields, patched } from "../../../domain/taskFields";
import { type FieldRevisions, type OutboxEntry, isMissingFrom } from "./edits";

export type TaskEntry = OutboxEntry<Partial<Task>>;

/** A task as some read gave it. */
export interface TaskCopy {
  task: Task;
  editsSent: number;
  fetchedAt: number;
}

/** A task as its viewer sees it, with their own edits laid over the server's copy. */
export interface ShownTask extends Task {
  /** For each field, the revision at which a waiting edit began to hide a newer value. */
  coveredSince?: FieldRevisions;
}

/** Finishing a task clashes with reassigning it, so an edit of either depends on both. */
export function withLinkedFields(fields: EditableField[]): EditableField[] {
  const linked: EditableField[] = ["status", "assigneeId", "blockedReason"];
  return fields.some(field => linked.includes(field)) ? [...fields, ...linked] : fields;
}

/** The latest revision up to which the viewer has really seen these fields. */
export function revisionSeen(task: ShownTask, fields: EditableField[]): number {
  const covered = withLinkedFields(fields).flatMap(field => task.coveredSince?.[field] ?? []);
  return Math.min(task.revision, ...covered);
}

export function editsByTask(entries: TaskEntry[]): Map<string, TaskEntry[]> {
  const byTask = new Map<string, TaskEntry[]>();
  for (const entry of entries) {
    for (const id of entry.about) byTask.set(id, [...(byTask.get(id) ?? []), entry]);
  }
  return byTask;
}

function withEdit(task: ShownTask, edit: TaskEntry): ShownTask {
  const { shown, queuedAt, seenRevisions, coveredSince } = edit;
  const { assignee, deleted = task.deleted } = shown;
  const edited = patched(task, shown, queuedAt);
  const seenAt = (field: EditableField): number =>
    Math.min(seenRevisions?.[task.id] ?? Infinity, coveredSince?.[task.id]?.[field] ?? Infinity);
  // A new status also hides the reason for a block, though the edit does not name it.
  const covered = changedFields(task, edited).filter(field => seenAt(field) < task.revision);
  return {
    ...edited,
    // The team follows the assignee, and only the server knows the new one's.
    ...(assignee !== undefined && { assignee, teamId: null }),
    ...(covered.length > 0 && {
      coveredSince: {
        ...Object.fromEntries(covered.map(field => [field, seenAt(field)])),
        ...task.coveredSince,
      },
    }),
    deleted,
    updatedAt: queuedAt,
  };
}

/** The task with the edits that its copy lacks. With no copy, only a create can yield one. */
export function withEdits(
  copy: TaskCopy | undefined,
  edits: TaskEntry[] = []
): ShownTask | undefined {
  let task: ShownTask | undefined = copy?.task;
  for (const edit of edits) {
    if (!isMissingFrom(edit, copy?.editsSent ?? 0)) continue;
    if (edit.creates) task ??= edit.shown as Task;
    else if (task) task = withEdit(task, edit);
  }
  return task;
}
