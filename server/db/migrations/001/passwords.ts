import type { Ddl } from "../ddl";

export function createPasswordTables({ run, keyed }: Ddl): Promise<void> {
  return run(
    `create table "resetLinks" (
      "tokenHash" text primary key, "userId" text not null references users (id),
      "sentAt" bigint not null
    ) ${keyed}`,
    `create index reset_links_by_user on "resetLinks" ("userId")`
  );
}
