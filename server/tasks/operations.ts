import { uniq } from "es-toolkit/array";
import { v7 as timeOrderedId } from "uuid";
import { UNDATED } from "../../domain/calendar";
import { type Actor, isSuperadmin } from "../../domain/roles";
import type { NewTask, Reassignment, Task, TaskPatch } from "../../domain/schemas/tasks";
import {
  TASK_STATUS_NAMES,
  type TaskStatus,
  isStatusMove,
  isUnfinished,
  mayDelete,
  mayUnassign,
  nextStatuses,
} from "../../domain/tasks";
import type { Commentable } from "../comments/comments";
import type { Change } from "../db/change";
import { prepared } from "../db/prepared";
import { Stage } from "../db/tables";
import { Refusal, conflict, invalid, notAllowed } from "../common/refusal";
import { type NamedTaskRow, findTaskRows, readTaskRow, toTask } from "./records";
import { type TaskEdit, announceTaskChange, saveTasks } from "./save";

type Holder = Pick<NamedTaskRow, "assigneeId" | "assigneeName" | "assigneeActive" | "teamId">;

const NOBODY: Holder = { assigneeId: null, assigneeName: null, assigneeActive: null, teamId: null };

const findPerson = prepared((db, { id, actorId }: { id: string; actorId: string }) =>
  db
    .selectFrom("users")
    .leftJoin("lines", join =>
      join.onRef("personId", "=", "id").on("lines.managerId", "=", actorId)
    )
    .select(["displayName", "active", "teamId", "depth"])
    .where("id", "=", id)
);

const findTaskId = prepared((db, { id }: { id: string }) =>
  db.selectFrom("tasks").select("id").where("id", "=", id)
);

/** The chosen assignee, if the actor may give them work. */
async function holderFor({ tx, actor }: Change, id: string | null): Promise<Holder> {
  if (id === null) {
    if (!mayUnassign(actor)) throw notAllowed("Your role cannot leave a task with nobody");
    return NOBODY;
  }
  const [person] = await findPerson(tx, { id, actorId: actor.id });
  if (!person && isSuperadmin(actor)) throw invalid("assigneeId", "That assignee does not exist");
  if (!person || (person.depth === null && !isSuperadmin(actor))) {
    throw notAllowed("You can assign tasks only to yourself and the people under you");
  }
  if (!person.active) {
    throw conflict(`${person.displayName} is deactivated and cannot be given new work`);
  }
  return {
    assigneeId: id,
    assigneeName: person.displayName,
    assigneeActive: 1,
    teamId: person.teamId,
  };
}

function dueTime(dueAt: string | null | undefined): number {
  return dueAt ? Date.parse(dueAt) : UNDATED;
}

function checkStatusMove(actor: Actor, task: NamedTaskRow, status: TaskStatus): void {
  if (status === task.status || nextStatuses(actor, task).includes(status)) return;
  if (isStatusMove(task.status, status)) {
    throw notAllowed("Only its creator, or a Supervisor or above, can reopen a task");
  }
  const [from, to] = [task.status, status].map(one => TASK_STATUS_NAMES[one].toLowerCase());
  throw conflict(`“${task.title}” is ${from} and cannot be moved to ${to}`);
}

async function saveOne(change: Change, edit: TaskEdit): Promise<Task> {
  const [saved = edit.after] = await saveTasks(change, [edit]);
  return toTask(saved);
}

/** `origin` is for a task that comes from an issue or from Notion. */
export async function createTask(
  change: Change,
  fields: NewTask,
  origin: Partial<Pick<NamedTaskRow, "sourceIssueId" | "status">> = {}
): Promise<Task> {
  const { tx, actor, now } = change;
  if (fields.id && (await findTaskId(tx, { id: fields.id })).length > 0) {
    throw conflict("A task with this id already exists");
  }
  const [creator] = await findPerson(tx, { id: actor.id, actorId: actor.id });
  const holder = await holderFor(change, fields.assigneeId ?? null);
  return saveOne(change, {
    after: {
      number: 0,
      revision: 0,
      id: fields.id ?? timeOrderedId(),
      title: fields.title,
      titleKey: "",
      description: fields.description ?? "",
      priority: fields.priority ?? "medium",
      status: "open",
      stage: Stage.Unfinished,
      dueAt: dueTime(fields.dueAt),
      creatorId: actor.id,
      creatorName: creator?.displayName ?? null,
      sourceIssueId: null,
      notionPageId: null,
      notionSyncedAt: null,
      routineId: null,
      blockedReason: null,
      blockedAt: null,
      finishedAt: null,
      createdAt: now,
      updatedAt: now,
      ...holder,
      ...origin,
    },
  });
}

export async function updateTask(change: Change, id: string, patch: TaskPatch): Promise<Task> {
  const before = await readTaskRow(change.tx, change.actor, id);
  const { title = before.title, priority = before.priority, status = before.status } = patch;
  const { description = before.description, assigneeId = before.assigneeId } = patch;
  checkStatusMove(change.actor, before, status);
  const after = {
    ...before,
    ...(assigneeId !== before.assigneeId && (await holderFor(change, assigneeId))),
    title,
    description: description ?? "",
    priority,
    status,
    dueAt: patch.dueAt === undefined ? before.dueAt : dueTime(patch.dueAt),
  };
  return saveOne(change, { before, after });
}

export async function deleteTask(change: Change, id: string): Promise<void> {
  const before = await readTaskRow(change.tx, change.actor, id);
  if (!mayDelete(change.actor, before)) {
    throw notAllowed("Only its creator, or an Area Manager or above, can delete a task");
  }
  await saveOne(change, { before, after: { ...before, stage: Stage.Deleted } });
}

/** All move or none does. A refusal names the task by id alone, as its title is out of sight. */
export async function reassignTasks(change: Change, move: Reassignment): Promise<Task[]> {
  const ids = uniq(move.taskIds);
  const found = new Map(
    (await findTaskRows(change.tx, change.actor, ids)).map(row => [row.id, row])
  );
  const tasks = ids.map(id => {
    const task = found.get(id);
    if (task) return task;
    const reason = "does not exist, or you can no longer see it";
    throw new Refusal(404, "not_found", `Nothing was moved: task ${id} ${reason}`, {
      [id]: reason,
    });
  });
  const finished = move.onlyUnfinished && tasks.find(task => !isUnfinished(task));
  if (finished) {
    const reason = `is already ${TASK_STATUS_NAMES[finished.status].toLowerCase()}`;
    throw conflict(`Nothing was moved: “${finished.title}” ${reason}`, { [finished.id]: reason });
  }
  const staying = tasks.every(task => task.assigneeId === move.assigneeId);
  const holder = staying ? {} : await holderFor(change, move.assigneeId);
  const saved = await saveTasks(
    change,
    tasks.map(before => ({ before, after: { ...before, ...holder } }))
  );
  return saved.map(toTask);
}

export const TASK_COMMENTS: Commentable<NamedTaskRow> = {
  type: "task",
  read: readTaskRow,
  announce: (change, task) => announceTaskChange(change, [task]),
};
