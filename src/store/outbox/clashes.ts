import { omit } from "es-toolkit/object/omit";
import { pick } from "es-toolkit/object/pick";
import type { Actor } from "../../../domain/roles";
import type { Clash } from "../../../domain/schemas/clashes";
import type { Task } from "../../../domain/schemas/tasks";
import { type EditableField, changedFields } from "../../../domain/taskFields";
import { isUnfinished, nextStatuses } from "../../../domain/tasks";
import { type TaskChanges, type TaskEdit, taskPatch } from "./taskEdits";
import { withLinkedFields } from "./taskOverlay";

/** The two ways to settle a clash. Each is the edit to send, or undefined if there is none to send. */
export interface ClashChoices {
  /** The author's fields that are in dispute. */
  disputed: EditableField[];
  /** Their other fields, which were refused only because the edit goes whole. */
  keepTheirs: TaskEdit | undefined;
  /** Undefined if the rules no longer allow the author's change. */
  useMine: TaskEdit | undefined;
}

/** Finished work stays with whoever did it, and a status moves only as the rules allow. */
export function isStillAllowed(
  actor: Actor,
  task: Task,
  field: EditableField,
  { status = task.status }: TaskChanges
): boolean {
  if (field === "assigneeId") return isUnfinished(task);
  if (field === "blockedReason") return status === "blocked";
  return field !== "status" || nextStatuses(actor, task).includes(status);
}

export function clashChoices(actor: Actor, mine: Partial<Task>, clash: Clash): ClashChoices {
  const { task, changes } = clash;
  const wanted = changedFields(task, mine);
  const theirs = withLinkedFields(changes.map(change => change.field));
  const disputed = wanted.filter(field => theirs.includes(field));
  const mayInsist = disputed.every(field => isStillAllowed(actor, task, field, mine));
  const rest = pick(
    mine,
    wanted.filter(field => !disputed.includes(field))
  );
  return {
    disputed,
    keepTheirs: taskPatch(task, {
      ...omit(rest, ["assigneeId"]),
      ...("assigneeId" in rest && { assignee: mine.assignee }),
    }),
    useMine: mayInsist ? taskPatch(task, mine) : undefined,
  };
}
