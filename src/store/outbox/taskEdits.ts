import type { PersonRef } from "../../../domain/schemas/common";
import type { Task } from "../../../domain/schemas/tasks";
import { TASK_STATUS_NAMES, type TaskStatus } from "../../../domain/tasks";
import { pluralize } from "../../../domain/text";
import { isoNow } from "../../lib/clock";
import type { Edit } from "./edits";

/** What Task edit holds. The assignee comes with a name, to show before the server has answered. */
export interface TaskFields extends Pick<Task, "title" | "description" | "priority" | "dueAt"> {
  assignee: PersonRef | null;
}

/** The fields to lay over each task that the edit is about. A create gives all of them. */
export type TaskEdit = Edit<Partial<Task>>;

type Named = Pick<Task, "id" | "title">;

function assignedTo(person: PersonRef | null): Pick<Task, "assigneeId" | "assignee"> {
  return {
    assigneeId: person?.id ?? null,
    assignee: person && { id: person.id, displayName: person.displayName, active: true },
  };
}

function typedIn({ title, description }: Partial<TaskFields>): string | undefined {
  return [title, description].filter(Boolean).join("\n\n") || undefined;
}

function taskEdit(edit: Omit<TaskEdit, "kind" | "topics">): TaskEdit {
  return { kind: "task", topics: ["tasks"], ...edit };
}

export function creation(id: string, fields: TaskFields, creator: PersonRef): TaskEdit {
  const { title, description, priority, dueAt, assignee } = fields;
  const given = { id, title, description, priority, dueAt };
  const now = isoNow();
  const task: Task = {
    ...given,
    ...assignedTo(assignee),
    status: "open",
    creatorId: creator.id,
    creator: { id: creator.id, displayName: creator.displayName },
    teamId: null,
    sourceIssueId: null,
    notionPageId: null,
    notionSyncedAt: null,
    routineId: null,
    blockedReason: null,
    blockedAt: null,
    finishedAt: null,
    createdAt: now,
    updatedAt: now,
    revision: 0,
    deleted: false,
  };
  return taskEdit({
    shown: task,
    call: { method: "POST", path: "/tasks", body: { ...given, assigneeId: task.assigneeId } },
    about: [id],
    creates: id,
    summary: `New task “${title}”`,
    typed: typedIn(fields),
  });
}

function instantOf(time: string | null): number | null {
  return time === null ? null : Date.parse(time);
}

/** Carries only what differs from `before`, so that two people editing different fields both win. */
export function taskPatch(before: Task, after: Partial<TaskFields>): TaskEdit | undefined {
  const { title, description, priority, dueAt, assignee } = { ...before, ...after };
  const changed = {
    ...(title !== before.title && { title }),
    ...(description !== before.description && { description }),
    ...(priority !== before.priority && { priority }),
    ...(instantOf(dueAt) !== instantOf(before.dueAt) && { dueAt }),
    ...((assignee?.id ?? null) !== before.assigneeId && assignedTo(assignee)),
  };
  if (Object.keys(changed).length === 0) return undefined;
  const { assignee: _named, ...body } = changed;
  return taskEdit({
    shown: changed,
    call: { method: "PATCH", path: `/tasks/${before.id}`, body },
    about: [before.id],
    summary: `Change to “${before.title}”`,
    typed: typedIn(changed),
  });
}

export function statusChange(task: Named, status: TaskStatus): TaskEdit {
  return taskEdit({
    shown: { status },
    call: { method: "PATCH", path: `/tasks/${task.id}`, body: { status } },
    about: [task.id],
    summary: `“${task.title}” to ${TASK_STATUS_NAMES[status]}`,
  });
}

export function reassignment(taskIds: string[], assignee: PersonRef | null): TaskEdit {
  const shown = assignedTo(assignee);
  const body = { taskIds, assigneeId: shown.assigneeId, onlyUnfinished: true };
  return taskEdit({
    shown,
    call: { method: "POST", path: "/tasks/reassign", body },
    about: taskIds,
    summary: `Move of ${pluralize(taskIds.length, "task")} to ${assignee?.displayName ?? "nobody"}`,
  });
}

export function deletion(task: Named): TaskEdit {
  return taskEdit({
    shown: { deleted: true },
    call: { method: "DELETE", path: `/tasks/${task.id}` },
    about: [task.id],
    summary: `Deletion of “${task.title}”`,
  });
}
