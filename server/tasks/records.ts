import type { SelectQueryBuilder } from "kysely";
import type { Actor } from "../../domain/roles";
import type { Task } from "../../domain/schemas/tasks";
import { isAmong } from "../db/sqlParts";
import type { Db } from "../db/store";
import { isoDueTime, isoTime } from "../db/isoTime";
import { type Flag, Stage, type Tables, type TaskRow } from "../db/tables";
import { notFound } from "../common/refusal";
import { visibleTo } from "./conditions";

/** What a task shows of its people. */
export interface TaskPeople {
  assigneeName: string | null;
  assigneeActive: Flag | null;
  teamId: string | null;
  creatorName: string | null;
}

export type NamedTaskRow = TaskRow & TaskPeople;

type TaskQuery<Row> = SelectQueryBuilder<Tables, "tasks", Row>;

export function withPeople(tasks: TaskQuery<object>): TaskQuery<NamedTaskRow> {
  return tasks
    .leftJoin("users as assignee", "assignee.id", "tasks.assigneeId")
    .leftJoin("users as creator", "creator.id", "tasks.creatorId")
    .selectAll("tasks")
    .select([
      "assignee.displayName as assigneeName",
      "assignee.active as assigneeActive",
      "assignee.teamId",
      "creator.displayName as creatorName",
    ]) as unknown as TaskQuery<NamedTaskRow>;
}

export function toTask(row: NamedTaskRow): Task {
  const { assigneeId, assigneeName, assigneeActive, creatorId, creatorName, teamId } = row;
  return {
    id: row.id,
    title: row.title,
    description: row.description,
    priority: row.priority,
    status: row.status,
    dueAt: isoDueTime(row.dueAt),
    assigneeId,
    assignee:
      assigneeId === null
        ? null
        : { id: assigneeId, displayName: assigneeName ?? "", active: assigneeActive === 1 },
    creatorId,
    creator: { id: creatorId, displayName: creatorName ?? "" },
    teamId,
    sourceIssueId: row.sourceIssueId,
    fromNotion: row.fromNotion === 1,
    notionPageId: row.notionPageId,
    notionSyncedAt: isoTime(row.notionSyncedAt),
    routineId: row.routineId,
    blockedReason: row.blockedReason,
    blockedAt: isoTime(row.blockedAt),
    finishedAt: isoTime(row.finishedAt),
    createdAt: isoTime(row.createdAt),
    updatedAt: isoTime(row.updatedAt),
    revision: row.revision,
    deleted: row.stage === Stage.Deleted,
  };
}

/** Those of these tasks that the viewer can see. */
export function findTaskRows(db: Db, viewer: Actor, ids: string[]): Promise<NamedTaskRow[]> {
  const tasks = db.selectFrom("tasks").where(isAmong("tasks.id", ids)).where(visibleTo(viewer));
  return withPeople(tasks).execute();
}

export async function readTaskRow(db: Db, viewer: Actor, id: string): Promise<NamedTaskRow> {
  const [row] = await findTaskRows(db, viewer, [id]);
  if (!row) throw notFound("task");
  return row;
}

export async function readTask(db: Db, viewer: Actor, id: string): Promise<Task> {
  return toTask(await readTaskRow(db, viewer, id));
}
