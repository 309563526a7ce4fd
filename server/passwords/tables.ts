import type { Ddl } from "../db/ddl";

export interface PasswordTables {
  resetLinks: { tokenHash: string; userId: string; sentAt: number };
}

export function createPasswordTables({ run, keyed }: Ddl): Promise<void> {
  return run(
    `create table "resetLinks" (
      "tokenHash" text primary key, "userId" text not null references users (id),
      "sentAt" bigint not null
    ) ${keyed}`,
    `create index reset_links_by_user on "resetLinks" ("userId")`
  );
}
