import { groupBy } from "es-toolkit/array";
import { type SelectQueryBuilder, sql } from "kysely";
import { type Actor, isSuperadmin } from "../../domain/roles";
import type { Paged, Paging } from "../../domain/schemas/common";
import type { Issue } from "../../domain/schemas/issues";
import { type Sorting, onePage, readPage } from "../db/paging";
import type { Condition } from "../db/sqlParts";
import type { Db } from "../db/store";
import { isoTime } from "../db/isoTime";
import type { Tables } from "../db/tables";
import { notFound } from "../common/refusal";
import { inScopeOf } from "../tasks/conditions";
import { MADE_FROM_ISSUE, issueNumbersFor, issueVisibleTo } from "./scope";
import type { IssueRow } from "../db/tables/issues";

const NEWEST_FIRST: Sorting = { by: { "issues.number": "number" }, descending: true };

/** A manager of more people than this usually finds a page among the company's latest issues. */
const SMALL_SUBTREE = 150;
const CHECKED_PER_ROW = 16;

/** An issue with its reporter's name, and what the viewer may know of the task made from it. */
export type SeenIssueRow = IssueRow & {
  reporterName: string | null;
  taskId: string | null;
  /** Null if there is no task. */
  seesTask: 0 | 1 | null;
};

function selectIssues(db: Db, viewer: Actor): SelectQueryBuilder<Tables, "issues", SeenIssueRow> {
  const seen = sql`case when ${inScopeOf(viewer)} then 1 else 0 end`;
  return db
    .selectFrom("issues")
    .selectAll("issues")
    .select([
      sql<string>`(select "displayName" from users where id = "reporterId")`.as("reporterName"),
      sql<string>`(select tasks.id from tasks where ${MADE_FROM_ISSUE})`.as("taskId"),
      sql<0 | 1>`(select ${seen} from tasks where ${MADE_FROM_ISSUE})`.as("seesTask"),
    ]);
}

export function photoKeysOf(row: IssueRow): string[] {
  return JSON.parse(row.photoKeys) as string[];
}

async function toIssues(db: Db, rows: SeenIssueRow[]): Promise<Issue[]> {
  if (rows.length === 0) return [];
  const numbers = rows.map(row => row.number);
  const broughtIn = await db
    .selectFrom("issueTeams")
    .innerJoin("teams", "teams.id", "teamId")
    .select(["issueNumber", "id", "name"])
    .where("issueNumber", "in", numbers)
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
    teams: (teamsByIssue[row.number] ?? []).map(({ id, name }) => ({ id, name })),
    converted: row.taskId !== null,
    taskId: row.seesTask ? row.taskId : null,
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

async function readVisiblePage(
  db: Db,
  viewer: Actor & { reach: number },
  paging: Paging
): Promise<Paged<SeenIssueRow>> {
  const pageWhere = (scope: Condition): Promise<Paged<SeenIssueRow>> =>
    readPage(selectIssues(db, viewer).where(scope), NEWEST_FIRST, paging, row => row);
  if (isSuperadmin(viewer)) return pageWhere(issueVisibleTo(viewer));

  if (viewer.reach > SMALL_SUBTREE) {
    const stretch = { ...paging, limit: paging.limit * CHECKED_PER_ROW };
    const latest = onePage(db.selectFrom("issues").select("number"), NEWEST_FIRST, stretch);
    const oldest = sql`(select min(number) from ${latest.as("latest")})`;
    const page = await pageWhere(sql`issues.number >= ${oldest} and ${issueVisibleTo(viewer)}`);
    if (page.next) return page;
  }
  const seen = db.selectFrom(issueNumbersFor(viewer).as("issues")).select("number").distinct();
  return pageWhere(sql`issues.number in ${onePage(seen, NEWEST_FIRST, paging)}`);
}

export async function listIssues(
  db: Db,
  viewer: Actor & { reach: number },
  paging: Paging
): Promise<Paged<Issue>> {
  const { items, next } = await readVisiblePage(db, viewer, paging);
  return { items: await toIssues(db, items), next };
}
