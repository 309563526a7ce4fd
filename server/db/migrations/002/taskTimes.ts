import type { Ddl } from "../ddl";

/** Inside a title or description the quotes are escaped, so only the field itself can match. */
const SETS_STATUS = `"entityId" = tasks.id and action in ('task.create', 'task.update')
  and after like '%"status":"%'`;

/** It is nearly always the task's latest entry, which is quick to find by its number. */
const LAST_STATUS_CHANGE = `coalesce(
  (select at from audit where seq = tasks.revision and ${SETS_STATUS}),
  (select max(at) from audit where ${SETS_STATUS}),
  "updatedAt"
)`;

const FILL = `update tasks set
    "finishedAt" = case when status <> 'blocked' then ${LAST_STATUS_CHANGE} end,
    "blockedAt" = case when status = 'blocked' then ${LAST_STATUS_CHANGE} end
  where status in ('done', 'cancelled', 'blocked')`;

/** PostgreSQL indexes each updated row anew, and builds this index faster than it adds to it. */
const FILL_IN_POSTGRES = [
  `drop index finished_titles`,
  FILL,
  `create index finished_titles on tasks using gin ("titleKey" gin_trgm_ops) where stage = 1`,
];

export function addTaskTimes({ run, dialect }: Ddl): Promise<void> {
  return run(
    `alter table tasks add column "finishedAt" bigint`,
    `alter table tasks add column "blockedAt" bigint`,
    `alter table tasks add column "blockedReason" text`,
    `alter table tasks add column "routineId" text`,
    `alter table audit add column "madeAt" bigint`,
    `alter table audit add column "deviceId" text`,
    ...(dialect === "postgres" ? FILL_IN_POSTGRES : [FILL])
  );
}
