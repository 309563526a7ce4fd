import { sql } from "kysely";
import { searchedText } from "../../../../domain/issues";
import { foldText } from "../../../../domain/text";
import type { Ddl } from "../ddl";
import { rewriteColumn } from "../rewriteColumn";

/** Inside a title or description the quotes are escaped, so only the field itself can match. */
const RESOLUTION = `from audit where "entityId" = issues.id
  and action in ('issue.create', 'issue.update') and after like '%"status":"resolved"%'`;

const MADE_FROM_AN_ISSUE = `"sourceIssueId" is not null and stage < 2`;

export async function addIssueProgress(ddl: Ddl): Promise<void> {
  await ddl.run(
    `alter table issues add column "searchKey" text not null default ''`,
    `alter table issues add column urgency smallint not null default 0`,
    `alter table issues add column "announcedPhotos" text not null default '[]'`,
    `alter table issues add column "resolvedAt" bigint`,
    `alter table issues add column "resolvedById" text references users (id)`,
    `update issues set urgency = case status when 'open' then 3 else 0 end
        + case severity when 'low' then 1 when 'medium' then 2 else 3 end
      where status <> 'resolved'`,
    `update issues set
        "resolvedAt" = coalesce((select max(at) ${RESOLUTION}), "updatedAt"),
        "resolvedById" = (select max("actorId") ${RESOLUTION} and source <> 'notion')
      where status = 'resolved'`,
    `drop index tasks_by_issue`,
    `create index tasks_by_issue on tasks ("sourceIssueId", number) where ${MADE_FROM_AN_ISSUE}`,
    `create unique index one_task_per_issue on tasks ("sourceIssueId")
      where ${MADE_FROM_AN_ISSUE} and status <> 'cancelled'`
  );
  const { rows } = await sql<{ id: string; title: string; locationText: string | null }>`
    select id, title, "locationText" from issues`.execute(ddl.db);
  const keys = rows.map((row): [string, string] => [row.id, foldText(searchedText(row))]);
  await rewriteColumn(ddl, "issues", "searchKey", keys);
  await ddl.run(
    `create index issues_by_urgency on issues (urgency, number, status, "searchKey", "reporterId")`
  );
}
