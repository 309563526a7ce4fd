import { compact, uniq } from "es-toolkit/array";
import { omit } from "es-toolkit/object";
import { UNDATED } from "../../domain/calendar";
import type { AuditFields } from "../../domain/schemas/audit";
import { isUnfinished } from "../../domain/tasks";
import { foldText } from "../../domain/text";
import { differences } from "../audit/differences";
import { type Change, insertAll } from "../db/change";
import { prepared } from "../db/prepared";
import { isoTime } from "../db/isoTime";
import { Stage, type TaskRow } from "../db/tables";
import { notifyAssignees } from "../notifications/send";
import { scheduleReminders, withdrawMissedReminders } from "../notifications/reminders";
import { personRef } from "../people/users";
import type { NamedTaskRow } from "./records";

export interface TaskEdit {
  /** Absent for a new task. */
  before?: NamedTaskRow;
  after: NamedTaskRow;
}

function audited(task: NamedTaskRow): AuditFields {
  const { title, description, priority, status, assigneeId, sourceIssueId } = task;
  const dueAt = task.dueAt === UNDATED ? null : isoTime(task.dueAt);
  const assignee = personRef(assigneeId, task.assigneeName);
  const deleted = task.stage === Stage.Deleted;
  return {
    title,
    description,
    priority,
    status,
    dueAt,
    assigneeId,
    assignee,
    sourceIssueId,
    deleted,
  };
}

/** Audits one edit and fills in what follows from it. Undefined if it changes nothing. */
function stamp({ audit, now }: Change, { before, after }: TaskEdit): TaskEdit | undefined {
  const changed = before ? differences(audited(before), audited(after)) : { after: audited(after) };
  if (!changed) return undefined;
  const deleted = after.stage === Stage.Deleted;
  const action = deleted ? "task.delete" : before ? "task.update" : "task.create";
  const revision = audit({ action, entityId: after.id, entityName: after.title, ...changed });
  const stage = deleted ? Stage.Deleted : isUnfinished(after) ? Stage.Unfinished : Stage.Finished;
  const number = before?.number ?? revision;
  const titleKey = foldText(after.title);
  return { before, after: { ...after, number, revision, stage, titleKey, updatedAt: now } };
}

const updateRow = prepared((db, row: TaskRow) => {
  const { revision, title, titleKey, description, priority, status, stage } = row;
  const { dueAt, assigneeId, updatedAt } = row;
  return db
    .updateTable("tasks")
    .set({
      revision,
      title,
      titleKey,
      description,
      priority,
      status,
      stage,
      dueAt,
      assigneeId,
      updatedAt,
    })
    .where("number", "=", row.number);
});

/**
 * The one place where tasks are written, whoever asks: the rows, their audit entries, handovers,
 * reminders and notifications. The caller has checked that the edits are allowed.
 */
export async function saveTasks(change: Change, wanted: TaskEdit[]): Promise<NamedTaskRow[]> {
  const { tx } = change;
  const stamped = wanted.map(edit => stamp(change, edit));
  const edits = compact(stamped);

  for (const { before, after } of edits) {
    const row = omit(after, ["assigneeName", "assigneeActive", "teamId", "creatorName"]);
    await (before ? updateRow(tx, row) : insertAll(tx, "tasks", [row]));
  }

  const reassigned = edits.filter(({ before, after }) => before?.assigneeId !== after.assigneeId);
  const handovers = reassigned.flatMap(({ before, after: { number, revision } }) =>
    before?.assigneeId ? { taskNumber: number, revision, fromId: before.assigneeId } : []
  );
  await insertAll(tx, "handovers", handovers);
  await notifyAssignees(
    change,
    reassigned.map(edit => edit.after)
  );

  const retimed = edits.filter(
    ({ before, after }) =>
      before?.assigneeId !== after.assigneeId ||
      before.dueAt !== after.dueAt ||
      before.stage !== after.stage
  );
  for (const { before, after } of retimed) {
    if (before && before.dueAt !== after.dueAt) await withdrawMissedReminders(change, before);
  }
  await scheduleReminders(
    change,
    retimed.map(edit => edit.after)
  );

  if (edits.length > 0)
    nudgeViewers(
      change,
      edits.flatMap(({ before, after }) => compact([before, after]))
    );
  return wanted.map((edit, index) => (stamped[index] ?? edit).after);
}

export function nudgeViewers({ nudge }: Change, tasks: TaskRow[]): void {
  const to = uniq(tasks.map(task => task.creatorId));
  const lineOf = uniq(compact(tasks.map(task => task.assigneeId)));
  nudge({ topic: "tasks", to, lineOf });
  // Whoever sees a task sees the issue that it was made from.
  if (tasks.some(task => task.sourceIssueId)) nudge({ topic: "issues", to, lineOf });
}
