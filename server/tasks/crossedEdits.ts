import { uniqBy } from "es-toolkit/array";
import { type FieldClash, findClashes } from "../../domain/clashes";
import { ErrorCode } from "../../domain/errors";
import type { Clash } from "../../domain/schemas/clashes";
import type { TaskPatch } from "../../domain/schemas/tasks";
import { FIELD_NAMES } from "../../domain/taskFields";
import { TASK_STATUS_NAMES, type TaskStatus } from "../../domain/tasks";
import { Refusal } from "../common/refusal";
import { type Change, madeNoEarlierThan } from "../db/change";
import { isoTime } from "../db/isoTime";
import type { TaskRow } from "../db/tables";
import { type NamedTaskRow, toTask } from "./records";
import type { Seen, AuditedChange } from "./seen";

export function unseenChanges({ revision = 0, entries }: Seen): AuditedChange[] {
  return entries.filter(entry => entry.revision > revision && !entry.own);
}

/** An edit was made no earlier than the task, or than the revision that its author saw. */
export function dateOfEdit(change: Change, task: TaskRow, { revision, entries }: Seen): number {
  const seenEntry = entries.find(entry => entry.revision === revision);
  return madeNoEarlierThan(change, Math.max(task.createdAt, seenEntry?.madeAt ?? 0));
}

function whoDidWhat({ actor }: Change, { changed, by: entry }: FieldClash<AuditedChange>): string {
  const deed =
    changed === "status"
      ? `marked it ${TASK_STATUS_NAMES[entry.after.status as TaskStatus].toLowerCase()}`
      : `changed the ${FIELD_NAMES[changed]}`;
  if (entry.source === "notion") return `Someone in Notion ${deed}`;
  return entry.by.id === actor.id
    ? `You ${deed} on another device`
    : `${entry.by.displayName} ${deed}`;
}

/** Refuses a patch that would undo a change which its author had not seen. */
export function checkClashes(
  change: Change,
  row: NamedTaskRow,
  patch: TaskPatch,
  seen: Seen
): void {
  const task = toTask(row);
  const clashes = findClashes(task, patch, unseenChanges(seen));
  if (clashes.length === 0) return;
  const latest = uniqBy([...clashes].reverse(), one => one.changed).reverse();
  const fields = Object.fromEntries([
    ...clashes.map(one => [one.wanted, whoDidWhat(change, one)]),
    ...latest.map(one => [one.changed, whoDidWhat(change, one)]),
  ]) as Record<string, string>;
  const clash: Clash = {
    task,
    changes: latest.map(({ changed: field, by: { by, source, madeAt } }) => ({
      field,
      by,
      source,
      madeAt: isoTime(madeAt),
    })),
  };
  const deeds = latest.map(one => whoDidWhat(change, one)).join(". ");
  const message = `“${task.title}” was changed meanwhile. ${deeds}`;
  throw new Refusal(409, ErrorCode.ChangedMeanwhile, message, fields, { clash });
}
