import type { Ddl } from "../ddl";

/** Finished tasks gather for years, too many to count each time that their list is opened. */
export function addFinishedCounts({ run }: Ddl): Promise<void> {
  return run(
    `create table "finishedCounts" (
      "assigneeId" text, "creatorId" text not null, status text not null, count integer not null
    )`,
    `insert into "finishedCounts" select "assigneeId", "creatorId", status, count(*)
      from tasks where stage = 1 group by "assigneeId", "creatorId", status`,
    `create unique index finished_counts_by_people
      on "finishedCounts" (coalesce("assigneeId", ''), "creatorId", status)`
  );
}
