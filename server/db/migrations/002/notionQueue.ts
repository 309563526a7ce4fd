import type { Ddl } from "../ddl";

export function updateNotionQueue({ run }: Ddl): Promise<void> {
  return run(
    `alter table "notionLinks" rename column turn to "queueRank"`,
    // The next run looks at every record again, and so finds reopened tasks that lack a page.
    `update "notionSources" set revision = 0`
  );
}
