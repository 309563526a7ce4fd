import type { Ddl } from "../ddl";

// Each index holds every column that a list filters by, so that only a page's own rows are read.

const BY_DUE = {
  by_due: `"dueAt", number, status, priority, "assigneeId", "creatorId", "titleKey"`,
  by_assignee_due: `"assigneeId", "dueAt", number, status, priority, "creatorId", "titleKey"`,
  by_creator_due: `"creatorId", "dueAt", number, status, priority, "assigneeId", "titleKey"`,
};

const BY_FINISH = `"finishedAt", number, status, "dueAt", revision, priority,
  "assigneeId", "creatorId"`;

/** This goes first, so that the steps that rewrite tasks need not keep these indexes up to date. */
export function dropOldListIndexes({ run }: Ddl): Promise<void> {
  return run(...Object.keys(BY_DUE).map(name => `drop index finished_${name}`));
}

export function addListIndexes({ run }: Ddl): Promise<void> {
  return run(
    ...Object.entries(BY_DUE).flatMap(([name, key]) => [
      `create index unfinished_${name} on tasks (${key}) where stage = 0`,
      `create index finished_${name} on tasks (${key}, "finishedAt") where stage = 1`,
    ]),
    `create index finished_by_assignee_finish on tasks
      ("assigneeId", "finishedAt", status, "dueAt", number, revision, priority, "creatorId")
      where stage = 1`,
    `create index finished_by_finish on tasks (${BY_FINISH}) where stage = 1`,
    `create index late_by_finish on tasks (${BY_FINISH}) where stage = 1 and "finishedAt" > "dueAt"`
  );
}
