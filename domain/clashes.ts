import type { AuditFields } from "./schemas/audit";
import type { TaskPatch } from "./schemas/tasks";
import { type EditableField, type TaskValues, changedFields } from "./taskFields";
import { FINISHED } from "./tasks";

function finishes(values: { status?: unknown }): boolean {
  return FINISHED.some(status => status === values.status);
}

/** The field of an unseen change that keeps the patch from changing `field`, if there is one. */
function obstacleIn(
  unseen: AuditFields,
  field: EditableField,
  patch: TaskPatch
): EditableField | undefined {
  const doneAfterStart =
    field === "status" && patch.status === "done" && unseen.status === "in_progress";
  if (field in unseen && !doneAfterStart) return field;
  // Finishing and reassigning exclude each other, so that work is credited to whoever did it.
  if (field === "status" && finishes(patch) && "assigneeId" in unseen) return "assigneeId";
  if (field === "assigneeId" && finishes(unseen)) return "status";
  return undefined;
}

export interface FieldClash<Unseen> {
  /** The field that the patch may not change. */
  wanted: EditableField;
  /** The field that was changed meanwhile. */
  changed: EditableField;
  by: Unseen;
}

/** Finds the changes that a patch's author had not seen and that clash with it, in their order. */
export function findClashes<Unseen extends { after: AuditFields }>(
  task: TaskValues,
  patch: TaskPatch,
  unseen: Unseen[]
): FieldClash<Unseen>[] {
  const wantedFields = changedFields(task, patch);
  return unseen.flatMap(by =>
    wantedFields.flatMap(wanted => {
      const changed = obstacleIn(by.after, wanted, patch);
      return changed ? [{ wanted, changed, by }] : [];
    })
  );
}
