import type { Ddl } from "../ddl";

export function createIssueTables({ run, keyed, bytes }: Ddl): Promise<void> {
  return run(
    `create table issues (
      number integer primary key, revision integer not null, id text not null unique,
      "reporterId" text not null references users (id),
      title text not null, description text not null,
      category text not null, severity text not null, status text not null,
      "locationText" text, "photoKeys" text not null, "notionPageId" text,
      "createdAt" bigint not null, "updatedAt" bigint not null
    )`,
    `create index issues_by_reporter on issues ("reporterId", number)`,
    `create index issues_by_revision on issues (revision)`,
    `create table "issueTeams" (
      "issueNumber" integer not null references issues (number),
      "teamId" text not null references teams (id),
      primary key ("issueNumber", "teamId")
    ) ${keyed}`,
    `create index issues_by_team on "issueTeams" ("teamId", "issueNumber")`,
    // The thumbnail comes first, so that SQLite reaches it without reading through the image.
    `create table photos (
      key text primary key, "issueNumber" integer not null references issues (number),
      thumb ${bytes} not null, image ${bytes} not null
    )`,
    `create index conversions_by_assignee on tasks ("assigneeId", "sourceIssueId", stage)
      where "sourceIssueId" is not null`,
    `create index conversions_by_creator on tasks ("creatorId", "sourceIssueId", stage)
      where "sourceIssueId" is not null`
  );
}
