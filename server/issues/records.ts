import { difference, groupBy } from "es-toolkit/array";
import { type RawBuilder, type SelectQueryBuilder, sql } from "kysely";
import type { Actor } from "../../domain/roles";
import type { Issue } from "../../domain/schemas/issues";
import type { TaskStatus } from "../../domain/tasks";
import { notFound } from "../common/refusal";
import { isoTime } from "../db/isoTime";
import { isAmong } from "../db/sqlParts";
import type { Db } from "../db/store";
import type { Flag, Tables } from "../db/tables";
import type { IssueRow } from "../db/tables/issues";
import { personRef } from "../people/users";
import { MADE_FROM_ISSUE, issueVisibleTo, seesTask } from "./scope";

/** An issue with its people's names, and the latest task made from it, if there is one. */
export type SeenIssueRow = IssueRow & {
  reporterName: string | null;
  resolverName: string | null;
  taskId: string | null;
  taskStatus: TaskStatus | null;
  seesTask: Flag | null;
};

function ofLatestTask<Value>(value: RawBuilder<Value>): RawBuilder<Value> {
  return sql`(select ${value} from tasks where ${MADE_FROM_ISSUE}
    order by tasks.number desc limit 1)`;
}

/** The caller adds the condition that the viewer sees the issue. */
export function selectIssues(
  db: Db,
  viewer: Actor
): SelectQueryBuilder<Tables, "issues", SeenIssueRow> {
  return db
    .selectFrom("issues")
    .selectAll("issues")
    .select([
      sql<string>`(select "displayName" from users where id = "reporterId")`.as("reporterName"),
      sql<string>`(select "displayName" from users where id = "resolvedById")`.as("resolverName"),
      ofLatestTask(sql<string>`tasks.id`).as("taskId"),
      ofLatestTask(sql<TaskStatus>`tasks.status`).as("taskStatus"),
      ofLatestTask(seesTask(viewer)).as("seesTask"),
    ]);
}

/** A cancelled task no longer counts, so that the issue can be converted again. */
export function currentTaskId({ taskId, taskStatus }: SeenIssueRow): string | null {
  return taskStatus === "cancelled" ? null : taskId;
}

export function announcedPhotosOf(row: IssueRow): string[] {
  return JSON.parse(row.announcedPhotos) as string[];
}

export function photoKeysOf(row: IssueRow): string[] {
  return JSON.parse(row.photoKeys) as string[];
}

export async function toIssues(db: Db, rows: SeenIssueRow[]): Promise<Issue[]> {
  if (rows.length === 0) return [];
  const numbers = rows.map(row => row.number);
  const broughtIn = await db
    .selectFrom("issueTeams")
    .innerJoin("teams", "teams.id", "teamId")
    .select(["issueNumber", "id", "name"])
    .where(isAmong("issueNumber", numbers))
    .orderBy("sortKey")
    .execute();
  const teamsByIssue = groupBy(broughtIn, team => team.issueNumber);
  return rows.map(row => ({
    id: row.id,
    title: row.title,
    description: row.description,
    category: row.category,
    severity: row.severity,
    status: row.status,
    locationText: row.locationText,
    reporterId: row.reporterId,
    reporter: { id: row.reporterId, displayName: row.reporterName ?? "" },
    photoKeys: photoKeysOf(row),
    photosToCome: difference(announcedPhotosOf(row), photoKeysOf(row)).length,
    teams: (teamsByIssue[row.number] ?? []).map(({ id, name }) => ({ id, name })),
    converted: currentTaskId(row) !== null,
    taskId: row.seesTask ? currentTaskId(row) : null,
    taskStatus: row.taskStatus,
    resolvedAt: isoTime(row.resolvedAt),
    resolvedBy: personRef(row.resolvedById, row.resolverName),
    fromNotion: row.fromNotion === 1,
    notionPageId: row.notionPageId,
    createdAt: isoTime(row.createdAt),
    updatedAt: isoTime(row.updatedAt),
  }));
}

export async function readIssueRow(db: Db, viewer: Actor, id: string): Promise<SeenIssueRow> {
  const row = await selectIssues(db, viewer)
    .where("issues.id", "=", id)
    .where(issueVisibleTo(viewer))
    .executeTakeFirst();
  if (!row) throw notFound("issue");
  return row;
}

export async function readIssue(db: Db, viewer: Actor, id: string): Promise<Issue> {
  const [issue] = await toIssues(db, [await readIssueRow(db, viewer, id)]);
  return issue as Issue;
}
