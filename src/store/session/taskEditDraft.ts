import { omit } from "es-toolkit/object/omit";
import { pick } from "es-toolkit/object/pick";
import { findClashes } from "../../../domain/clashes";
import { type EditableField, changedFields } from "../../../domain/taskFields";
import { FORM_FIELDS, type TaskFields, patchOf } from "../outbox/taskEdits";
import { type ShownTask, revisionSeen } from "../outbox/taskOverlay";
import type { TaskEditDraft } from "./drafts";

export type FormField = keyof TaskFields;

/** A field of the draft, and the change to the task that its author has not seen yet. */
export interface DraftClash {
  field: FormField;
  wanted: EditableField;
  changed: EditableField;
}

function differing(task: ShownTask, values: Partial<TaskFields>): EditableField[] {
  return changedFields(task, patchOf(values));
}

/** The draft once its author has set a field while looking at the task. Undefined if that empties it. */
export function withField(
  draft: TaskEditDraft | undefined,
  task: ShownTask,
  field: FormField,
  value: TaskFields[FormField]
): TaskEditDraft | undefined {
  const changes = { ...draft?.changes, [field]: value };
  if (differing(task, { [field]: value }).length === 0) return draft && withoutField(draft, field);
  if (draft && field in draft.changes) return { ...draft, changes };
  const before = { ...draft?.before, ...pick(task, [field]) };
  const revision = revisionSeen(task, differing(task, changes));
  // The earlier revision stays where it can, so that the server finds a field that was changed back.
  if (draft?.seen && differing(task, pick(draft.seen, [field])).length === 0) {
    return { ...draft, changes, before, revision: Math.min(draft.revision, revision) };
  }
  return { changes, before, revision, seen: pick(task, FORM_FIELDS) };
}

export function withoutField(draft: TaskEditDraft, field: FormField): TaskEditDraft | undefined {
  const changes = omit(draft.changes, [field]);
  if (Object.keys(changes).length === 0) return undefined;
  return { ...draft, changes, before: omit(draft.before, [field]) };
}

export function clashesIn(draft: TaskEditDraft, task: ShownTask): DraftClash[] {
  const known = patchOf(draft.before);
  const patch = patchOf(draft.changes);
  const unseen = [
    ...differing(task, draft.before),
    ...changedFields(task, patch).filter(field => !(field in known)),
  ];
  // The status is always given, because a finished task is not reassigned whenever it was finished.
  const after = pick(task, [...unseen, "status"]);
  return findClashes(task, patch, [{ after }]).map(({ wanted, changed }) => {
    const field = (wanted === "assigneeId" ? "assignee" : wanted) as FormField;
    return { field, wanted, changed };
  });
}
