import { compact, uniq } from "es-toolkit/array";
import { UNDATED } from "../../domain/calendar";
import type { AuditFields } from "../../domain/schemas/audit";
import { isUnfinished } from "../../domain/tasks";
import { foldText } from "../../domain/text";
import { differences } from "../audit/differences";
import type { Change } from "../db/change";
import { insertAll } from "../db/insertAll";
import { prepared } from "../db/prepared";
import { isoTime } from "../db/isoTime";
import { Stage, type TaskRow } from "../db/tables";
import { notifyAssignees, withdrawNotices } from "../notifications/send";
import {
  cancelReminders,
  scheduleReminders,
  withdrawMissedReminders,
} from "../notifications/reminders";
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

/** Notifications and reminders follow the assignee, and stop with the task. */
async function keepAssigneesTold(change: Change, edits: TaskEdit[]): Promise<void> {
  const changing = (...fields: (keyof TaskRow)[]): TaskEdit[] =>
    edits.filter(({ before, after }) => fields.some(field => before?.[field] !== after[field]));
  const were = (some: TaskEdit[]): TaskRow[] => compact(some.map(edit => edit.before));
  const are = (some: TaskEdit[]): TaskRow[] => some.map(edit => edit.after);

  await withdrawNotices(change, were(changing("assigneeId", "stage")));
  await notifyAssignees(change, are(changing("assigneeId")));
  for (const { before, after } of changing("dueAt")) {
    if (before) await withdrawMissedReminders(change, after);
  }
  const retimed = changing("assigneeId", "stage", "dueAt");
  await cancelReminders(change, were(retimed));
  await scheduleReminders(change, are(retimed));
}

/**
 * The one place where tasks are written, whoever asks: the rows, their audit entries, handovers,
 * reminders and notifications. The caller has checked that the edits are allowed.
 */
export async function saveTasks(change: Change, wanted: TaskEdit[]): Promise<NamedTaskRow[]> {
  const { tx } = change;
  const stamped = wanted.map(edit => stamp(change, edit));
  const edits = compact(stamped);

  for (const { before, after } of edits) {
    const { assigneeName, assigneeActive, teamId, creatorName, ...row } = after;
    await (before ? updateRow(tx, row) : insertAll(tx, "tasks", [row]));
  }

  const reassigned = edits.filter(({ before, after }) => before?.assigneeId !== after.assigneeId);
  const handovers = reassigned.flatMap(({ before, after: { number, revision } }) =>
    before?.assigneeId ? { taskNumber: number, revision, fromId: before.assigneeId } : []
  );
  await insertAll(tx, "handovers", handovers);
  await keepAssigneesTold(change, edits);

  if (edits.length > 0)
    announceTaskChange(
      change,
      edits.flatMap(({ before, after }) => compact([before, after]))
    );
  return wanted.map((edit, index) => (stamped[index] ?? edit).after);
}

export function announceTaskChange({ announce }: Change, tasks: TaskRow[]): void {
  const to = uniq(tasks.map(task => task.creatorId));
  const lineOf = uniq(compact(tasks.map(task => task.assigneeId)));
  announce({ topic: "tasks", to, lineOf });
  // Whoever sees a task sees the issue that it was made from.
  if (tasks.some(task => task.sourceIssueId)) announce({ topic: "issues", to, lineOf });
}
