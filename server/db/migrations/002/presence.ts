import type { Ddl } from "../ddl";

export function addPresence({ run }: Ddl): Promise<void> {
  return run(
    `alter table users add column "awayUntil" bigint`,
    `alter table users add column "lastSeenAt" bigint`,
    `create index users_away on users ("awayUntil") where "awayUntil" is not null`
  );
}
