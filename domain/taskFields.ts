import type { Task, TaskPatch } from "./schemas/tasks";
import { isUnfinished } from "./tasks";

/** Every field of `taskPatchSchema`, which is the one list of what can be edited. */
export type EditableField = Exclude<keyof TaskPatch, "seenRevision">;

export const FIELD_NAMES: Record<EditableField, string> = {
  title: "title",
  description: "description",
  priority: "priority",
  status: "status",
  blockedReason: "reason for the block",
  dueAt: "due time",
  assigneeId: "assignee",
};

export const EDITABLE_FIELDS = Object.keys(FIELD_NAMES) as EditableField[];

export type TaskValues = Pick<Task, EditableField>;

/** The editable fields, and the times that follow from them. */
export type TaskState = TaskValues & Pick<Task, "finishedAt" | "blockedAt">;

/** A new task is its fields patched over these. */
export const BLANK_TASK: TaskState = {
  title: "",
  description: "",
  priority: "medium",
  dueAt: null,
  assigneeId: null,
  status: "open",
  blockedReason: null,
  finishedAt: null,
  blockedAt: null,
};

/** The values that a patch asks for, spelt as a Task spells them. */
export function wantedValues(patch: TaskPatch): Partial<TaskValues> {
  const given = EDITABLE_FIELDS.filter(field => patch[field] !== undefined);
  return {
    ...Object.fromEntries(given.map(field => [field, patch[field]])),
    ...(patch.description === null && { description: "" }),
    ...(patch.dueAt && { dueAt: new Date(patch.dueAt).toISOString() }),
    ...(patch.blockedReason === "" && { blockedReason: null }),
  };
}

export function changedFields(task: TaskValues, patch: TaskPatch): EditableField[] {
  const wanted = wantedValues(patch);
  return EDITABLE_FIELDS.filter(field => field in wanted && wanted[field] !== task[field]);
}

/** The task after a patch that was made at the instant `madeAt`. */
export function patched<State extends TaskState>(
  task: State,
  patch: TaskPatch,
  madeAt: string
): State {
  const next = { ...task, ...wantedValues(patch) };
  const blocked = next.status === "blocked";
  const moved = next.status !== task.status && {
    finishedAt: isUnfinished(next) ? null : madeAt,
    blockedAt: blocked ? madeAt : null,
  };
  return { ...next, ...moved, blockedReason: blocked ? next.blockedReason : null };
}
