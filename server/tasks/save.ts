import { compact, uniq } from "es-toolkit/array";
import { pick } from "es-toolkit/object";
import type { AuditFields } from "../../domain/schemas/audit";
import { EDITABLE_FIELDS } from "../../domain/taskFields";
import { isUnfinished } from "../../domain/tasks";
import { foldText } from "../../domain/text";
import { differences } from "../audit/differences";
import type { Change } from "../db/change";
import { insertAll } from "../db/insertAll";
import { isoDueTime } from "../db/isoTime";
import { prepared } from "../db/prepared";
import type { Db } from "../db/store";
import { Stage, type TaskRow, flag } from "../db/tables";
import { notifyOfTasks } from "../notifications/taskNotices";
import { personRef } from "../people/users";
import { updateFinishedCounts } from "./finishedCounts";
import type { NamedTaskRow } from "./records";
import { announceIssueChange } from "../issues/save";

export interface TaskWrite {
  /** Absent for a new task. */
  before?: NamedTaskRow;
  after: NamedTaskRow;
  madeAt: number;
}

const UPDATED_COLUMNS = [
  ...EDITABLE_FIELDS,
  ...(["finishedAt", "blockedAt", "revision", "titleKey", "stage", "updatedAt"] as const),
];

function audited(row: NamedTaskRow): AuditFields {
  return Object.assign(pick(row, EDITABLE_FIELDS), {
    dueAt: isoDueTime(row.dueAt),
    sourceIssueId: row.sourceIssueId,
    deleted: row.stage === Stage.Deleted,
    assignee: personRef(row.assigneeId, row.assigneeName),
  });
}

/** Audits one write and fills in the columns that follow from it. Undefined if nothing changes. */
function withAuditEntry({ audit, now, source }: Change, task: TaskWrite): TaskWrite | undefined {
  const { before, after, madeAt } = task;
  const changed = before ? differences(audited(before), audited(after)) : { after: audited(after) };
  if (!changed) return undefined;
  const deleted = after.stage === Stage.Deleted;
  const action = deleted ? "task.delete" : before ? "task.update" : "task.create";
  const revision = audit({
    // A routine's tasks are made by the server, in the name of its owner.
    actorId: before ? undefined : after.creatorId,
    action,
    entityId: after.id,
    entityName: after.title,
    madeAt,
    ...changed,
  });
  const stage = deleted ? Stage.Deleted : isUnfinished(after) ? Stage.Unfinished : Stage.Finished;
  const number = before?.number ?? revision;
  const titleKey = before?.title === after.title ? before.titleKey : foldText(after.title);
  const fromNotion = before?.fromNotion ?? flag(source === "notion");
  return {
    ...task,
    after: { ...after, number, revision, stage, titleKey, fromNotion, updatedAt: now },
  };
}

function withoutPeople(task: NamedTaskRow): TaskRow {
  const { assigneeName, assigneeActive, teamId, creatorName, ...row } = task;
  return row;
}

/** Only what changed is set, since SQLite rewrites every index that holds a column which is set. */
const updateRow = prepared((db, row: TaskRow, columns: (keyof TaskRow)[]) =>
  db
    .updateTable("tasks")
    .set(Object.fromEntries(columns.map(column => [column, row[column]])))
    .where("number", "=", row.number)
);

/**
 * The one place where tasks are written, whoever asks: the rows, their audit entries, handovers,
 * reminders and notifications. The caller has checked that the edits are allowed.
 */
export async function saveTasks(change: Change, wanted: TaskWrite[]): Promise<NamedTaskRow[]> {
  const { tx } = change;
  const outcomes = wanted.map(task => withAuditEntry(change, task));
  const edits = compact(outcomes);

  const created = edits.filter(task => !task.before).map(task => withoutPeople(task.after));
  await insertAll(tx, "tasks", created);
  for (const { before, after } of edits) {
    if (!before) continue;
    const changed = UPDATED_COLUMNS.filter(column => before[column] !== after[column]);
    await updateRow(tx, after, changed);
  }
  await updateFinishedCounts(tx, edits);

  const reassigned = edits.filter(({ before, after }) => before?.assigneeId !== after.assigneeId);
  const handovers = reassigned.flatMap(({ before, after: { number, revision } }) =>
    before?.assigneeId ? { taskNumber: number, revision, fromId: before.assigneeId } : []
  );
  await insertAll(tx, "handovers", handovers);
  await notifyOfTasks(change, edits);

  if (edits.length > 0)
    announceTaskChange(
      change,
      edits.flatMap(({ before, after }) => compact([before, after]))
    );
  // An issue shows its task's status, also to people who do not see the task.
  for (const { before, after } of edits) {
    const moved = before?.status !== after.status || before.stage !== after.stage;
    if (moved && after.sourceIssueId)
      await announceIssueChange(change, { id: after.sourceIssueId });
  }
  return wanted.map((edit, index) => (outcomes[index] ?? edit).after);
}

/** A link to a Notion page is the sync's bookkeeping, so it gets no audit entry or new revision. */
export async function saveNotionLink(
  tx: Db,
  ids: string[],
  notionPageId: string | null,
  now: number
): Promise<void> {
  await tx
    .updateTable("tasks")
    .set({ notionPageId, notionSyncedAt: notionPageId === null ? null : now })
    .where("id", "in", ids)
    .execute();
}

export function announceTaskChange({ announce }: Change, tasks: TaskRow[]): void {
  const to = uniq(tasks.map(task => task.creatorId));
  const lineOf = uniq(compact(tasks.map(task => task.assigneeId)));
  announce({ topic: "tasks", to, lineOf });
  // Whoever sees a task sees the issue that it was made from.
  if (tasks.some(task => task.sourceIssueId)) announce({ topic: "issues", to, lineOf });
}
