import { pick } from "es-toolkit/object/pick";
import type { PersonRef } from "../../../domain/schemas/common";
import type { NewTask, Task, TaskPatch } from "../../../domain/schemas/tasks";
import {
  BLANK_TASK,
  type EditableField,
  type TaskValues,
  changedFields,
  patched,
} from "../../../domain/taskFields";
import { TASK_STATUS_NAMES, type TaskStatus } from "../../../domain/tasks";
import { pluralize } from "../../../domain/text";
import { taskCalls } from "../../api/tasks";
import { isoNow } from "../../lib/clock";
import type { Edit } from "./edits";
import { type ShownTask, revisionSeen } from "./taskOverlay";

/** New values for a task. The assignee comes with a name, to show before the server has answered. */
export type TaskChanges = Partial<Omit<TaskValues, "assigneeId"> & { assignee: PersonRef | null }>;

export const FORM_FIELDS = ["title", "assignee", "priority", "dueAt", "description"] as const;

/** What the task form holds. */
export type TaskFields = Required<Pick<TaskChanges, (typeof FORM_FIELDS)[number]>>;

/** The fields to lay over each task that the edit is about. A create gives all of them. */
export type TaskEdit = Edit<Partial<Task>>;

export function patchOf({ assignee, ...values }: TaskChanges): TaskPatch {
  return { ...values, ...(assignee !== undefined && { assigneeId: assignee?.id ?? null }) };
}

function assignedTo(person: PersonRef | null): Pick<Task, "assigneeId" | "assignee"> {
  return {
    assigneeId: person?.id ?? null,
    assignee: person && { id: person.id, displayName: person.displayName, active: true },
  };
}

export function typedIn({ title, description, blockedReason }: TaskChanges): string | undefined {
  return [title, description, blockedReason].filter(Boolean).join("\n\n") || undefined;
}

function taskEdit(edit: Omit<TaskEdit, "kind" | "topics">): TaskEdit {
  return { kind: "task", topics: ["tasks"], ...edit };
}

export function newTaskBody(id: string, fields: TaskFields): NewTask {
  return { id, ...patchOf(pick(fields, FORM_FIELDS)), title: fields.title };
}

export function creation(id: string, fields: TaskFields, creator: PersonRef): TaskEdit {
  const body = newTaskBody(id, fields);
  const now = isoNow();
  const task: Task = {
    ...patched(BLANK_TASK, body, now),
    ...assignedTo(fields.assignee),
    id,
    creatorId: creator.id,
    creator: { id: creator.id, displayName: creator.displayName },
    teamId: null,
    sourceIssueId: null,
    routineId: null,
    fromNotion: false,
    notionPageId: null,
    notionSyncedAt: null,
    createdAt: now,
    updatedAt: now,
    revision: 0,
    deleted: false,
  };
  return taskEdit({
    shown: task,
    call: taskCalls.create(body),
    about: [id],
    creates: id,
    summary: `New task “${fields.title}”`,
    typed: typedIn(fields),
  });
}

/** The server is told one revision for a task, but the edits that follow need each field's own. */
function whatWasSeen(tasks: readonly ShownTask[]): Pick<Edit, "seenRevisions" | "coveredSince"> {
  return {
    seenRevisions: Object.fromEntries(tasks.map(task => [task.id, task.revision])),
    coveredSince: Object.fromEntries(tasks.map(task => [task.id, task.coveredSince])),
  };
}

function fieldEdit(task: ShownTask, changes: TaskChanges, fields: EditableField[]): TaskEdit {
  const patch = pick(patchOf(changes), fields);
  const seenRevision = revisionSeen(task, fields);
  const shown = {
    ...(patch as Partial<TaskValues>),
    ...("assigneeId" in patch && assignedTo(changes.assignee ?? null)),
  };
  return taskEdit({
    shown,
    call: taskCalls.edit(task.id, { ...patch, seenRevision }),
    about: [task.id],
    ...whatWasSeen([task]),
    replaces: pick(
      task,
      FORM_FIELDS.filter(field => field in shown)
    ),
    summary: shown.status
      ? `“${task.title}” to ${TASK_STATUS_NAMES[shown.status]}`
      : `Change to “${task.title}”`,
    typed: typedIn(shown),
  });
}

/** Carries only what differs from the task as it was seen, so that edits to different fields both win. */
export function taskPatch(seen: ShownTask, changes: TaskChanges): TaskEdit | undefined {
  const fields = changedFields(seen, patchOf(changes));
  return fields.length > 0 ? fieldEdit(seen, changes, fields) : undefined;
}

export function statusChange(seen: ShownTask, status: TaskStatus): TaskEdit {
  return fieldEdit(seen, { status }, ["status"]);
}

export function finishing(seen: ShownTask): TaskEdit {
  return { ...statusChange(seen, "done"), undoable: { message: `Done: ${seen.title}` } };
}

export function moveSummary(count: number, assignee: PersonRef | null | undefined): string {
  return `Move of ${pluralize(count, "task")} to ${assignee?.displayName ?? "nobody"}`;
}

/** The tasks are as they were when chosen. The server leaves out any that has moved on since. */
export function reassignment(seen: readonly ShownTask[], assignee: PersonRef | null): TaskEdit {
  const shown = assignedTo(assignee);
  const taskIds = seen.map(task => task.id);
  const seenRevisions = Object.fromEntries(
    seen.map(task => [task.id, revisionSeen(task, ["assigneeId"])])
  );
  const { assigneeId } = shown;
  return taskEdit({
    shown,
    call: taskCalls.reassign({ taskIds, assigneeId, onlyUnfinished: true, seenRevisions }),
    about: taskIds,
    ...whatWasSeen(seen),
    titles: Object.fromEntries(seen.map(task => [task.id, task.title])),
    summary: moveSummary(seen.length, assignee),
  });
}

export function deletion(task: Pick<Task, "id" | "title">): TaskEdit {
  return taskEdit({
    shown: { deleted: true },
    call: taskCalls.remove(task.id),
    about: [task.id],
    summary: `Deletion of “${task.title}”`,
  });
}
