import type { Ddl } from "../ddl";

/** Inside a title or description the quotes are escaped, so only the field itself can match. */
const LAST_STATUS_CHANGE = `coalesce((
  select max(at) from audit
  where "entityId" = tasks.id and action in ('task.create', 'task.update')
    and after like '%"status":"%'
), "updatedAt")`;

export function addTaskTimes({ run }: Ddl): Promise<void> {
  return run(
    `alter table tasks add column "finishedAt" bigint`,
    `alter table tasks add column "blockedAt" bigint`,
    `alter table tasks add column "blockedReason" text`,
    `alter table tasks add column "routineId" text`,
    `alter table audit add column "madeAt" bigint`,
    `alter table audit add column "deviceId" text`,
    `update tasks set "finishedAt" = ${LAST_STATUS_CHANGE} where status in ('done', 'cancelled')`,
    `update tasks set "blockedAt" = ${LAST_STATUS_CHANGE} where status = 'blocked'`
  );
}
