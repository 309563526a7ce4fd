import { pick } from "es-toolkit/object";
import { v7 as timeOrderedId } from "uuid";
import { dueTimeOf } from "../../domain/calendar";
import type { Actor } from "../../domain/roles";
import type { NewTask, Task, TaskPatch } from "../../domain/schemas/tasks";
import { BLANK_TASK, EDITABLE_FIELDS, type TaskState, patched } from "../../domain/taskFields";
import {
  TASK_STATUS_NAMES,
  type TaskStatus,
  isStatusMove,
  mayDelete,
  nextStatuses,
} from "../../domain/tasks";
import type { Commentable } from "../comments/comments";
import { type Refusal, conflict, invalid, notAllowed, notFound } from "../common/refusal";
import type { Change } from "../db/change";
import { isoTime } from "../db/isoTime";
import { prepared } from "../db/prepared";
import { Stage, type TaskRow } from "../db/tables";
import { type AssigneeColumns, checkedAssignee, findPerson } from "./assignees";
import { atStage, inScopeOf } from "./conditions";
import { checkClashes, dateOfEdit } from "./crossedEdits";
import { type NamedTaskRow, findTaskRows, readTaskRow, toTask } from "./records";
import { type TaskWrite, announceTaskChange, saveTasks } from "./save";
import { readSeen } from "./seen";

/** For a task that comes from an issue, a routine or Notion. */
type Provenance = Partial<Pick<TaskRow, "sourceIssueId" | "routineId" | "status">>;

const findTaskId = prepared((db, { id }: { id: string }) =>
  db.selectFrom("tasks").select("id").where("id", "=", id)
);

function columnsOf(state: TaskState): Pick<TaskRow, keyof TaskState> {
  const { finishedAt, blockedAt } = state;
  return {
    ...pick(state, EDITABLE_FIELDS),
    dueAt: dueTimeOf(state),
    finishedAt: finishedAt === null ? null : Date.parse(finishedAt),
    blockedAt: blockedAt === null ? null : Date.parse(blockedAt),
  };
}

function checkStatusMove(actor: Actor, task: NamedTaskRow, status: TaskStatus): void {
  if (status === task.status || nextStatuses(actor, task).includes(status)) return;
  if (isStatusMove(task.status, status)) {
    throw notAllowed("Only its creator, or a Supervisor or above, can reopen a task");
  }
  const [from, to] = [task.status, status].map(one => TASK_STATUS_NAMES[one].toLowerCase());
  throw conflict(`“${task.title}” is ${from} and cannot be moved to ${to}`);
}

async function saveOne(change: Change, task: TaskWrite): Promise<Task> {
  const [saved = task.after] = await saveTasks(change, [task]);
  return toTask(saved);
}

/** A new task, ready for `saveTasks`. The caller has checked that its people may have it. */
export function newTaskRow(
  { now, madeAt }: Change,
  { id = timeOrderedId(), ...fields }: NewTask,
  people: AssigneeColumns & Pick<NamedTaskRow, "creatorId" | "creatorName">,
  { status, sourceIssueId = null, routineId = null }: Provenance = {}
): NamedTaskRow {
  return {
    id,
    ...columnsOf(patched(BLANK_TASK, { ...fields, status }, isoTime(madeAt))),
    ...people,
    sourceIssueId,
    routineId,
    notionPageId: null,
    notionSyncedAt: null,
    createdAt: madeAt,
    // Saving fills in the rest.
    number: 0,
    revision: 0,
    titleKey: "",
    stage: Stage.Unfinished,
    updatedAt: now,
  };
}

export async function createTask(
  change: Change,
  fields: NewTask,
  provenance?: Provenance
): Promise<Task> {
  const { tx, actor, madeAt } = change;
  if (fields.id && (await findTaskId(tx, { id: fields.id })).length > 0) {
    throw conflict("A task with this id already exists");
  }
  const [creator] = await findPerson(tx, { id: actor.id, actorId: actor.id });
  const people = {
    creatorId: actor.id,
    creatorName: creator?.displayName ?? null,
    ...(await checkedAssignee(change, fields.assigneeId ?? null)),
  };
  return saveOne(change, { after: newTaskRow(change, fields, people, provenance), madeAt });
}

export async function updateTask(change: Change, id: string, patch: TaskPatch): Promise<Task> {
  const before = await readTaskRow(change.tx, change.actor, id);
  const { seenRevision, status = before.status, assigneeId = before.assigneeId } = patch;
  const seenOf = await readSeen(change, [before], { [id]: seenRevision });
  const seen = seenOf(before);
  checkClashes(change, before, patch, seen);
  checkStatusMove(change.actor, before, status);
  if (patch.blockedReason && status !== "blocked") {
    throw invalid("blockedReason", "Only a blocked task has a blockedReason");
  }
  const madeAt = dateOfEdit(change, before, seen);
  const after = {
    ...before,
    ...columnsOf(patched(toTask(before), patch, isoTime(madeAt))),
    ...(assigneeId !== before.assigneeId && (await checkedAssignee(change, assigneeId))),
  };
  return saveOne(change, { before, after, madeAt });
}

/** Someone who would otherwise see the task is told that it has been deleted already. */
async function nothingToDelete({ tx, actor }: Change, id: string): Promise<Refusal> {
  const deleted = await tx
    .selectFrom("tasks")
    .select("id")
    .where("id", "=", id)
    .where(atStage(Stage.Deleted))
    .where(inScopeOf(actor))
    .executeTakeFirst();
  return notFound("task", deleted && { deleted: "It has been deleted already" });
}

export async function deleteTask(change: Change, id: string): Promise<void> {
  const [before] = await findTaskRows(change.tx, change.actor, [id]);
  if (!before) throw await nothingToDelete(change, id);
  if (!mayDelete(change.actor, before)) {
    throw notAllowed("Only its creator, or an Area Manager or above, can delete a task");
  }
  const after = { ...before, stage: Stage.Deleted };
  await saveOne(change, { before, after, madeAt: dateOfEdit(change, before, { entries: [] }) });
}

export const TASK_COMMENTS: Commentable<NamedTaskRow> = {
  type: "task",
  read: readTaskRow,
  followers: task => [task.assigneeId, task.creatorId],
  announce: (change, task) => announceTaskChange(change, [task]),
};
