import type { Ddl } from "../ddl";

export function addInbox({ run, keyed }: Ddl): Promise<void> {
  return run(
    `alter table users add column "pushUpdates" smallint not null default 1`,
    `alter table notifications rename column kind to event`,
    `alter table notifications add column about text not null default 'task'`,
    `alter table notifications add column detail text`,
    `alter table notifications add column "addedAt" bigint not null default 0`,
    `alter table notifications add column read smallint not null default 0`,
    `alter table notifications add column matters smallint not null default 1`,
    `update notifications set read = delivered, "addedAt" = "createdAt"`,
    `update notifications set event = 'team_added', about = 'issue' where event = 'issue'`,
    `create table "zoneChanges" (
      "userId" text primary key, "dueAt" bigint not null, number integer not null
    ) ${keyed}`
  );
}
