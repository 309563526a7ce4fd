import type { Ddl } from "../ddl";

export function addRoutines({ run, keyed }: Ddl): Promise<void> {
  return run(
    `create table routines (
      number integer primary key, id text not null unique,
      "ownerId" text not null references users (id),
      "checkedAt" bigint not null, "nextCheckAt" bigint not null,
      "startTime" text not null, "dueTime" text not null, "timeZone" text not null,
      weekdays text not null, title text not null, priority text not null,
      "createdAt" bigint not null, "updatedAt" bigint not null,
      description text not null, "assigneeIds" text not null
    )`,
    `create index routines_by_owner on routines ("ownerId")`,
    `create table "routineTasks" (
      "routineNumber" integer not null, day integer not null, "assigneeId" text not null,
      primary key ("routineNumber", day, "assigneeId")
    ) ${keyed}`
  );
}
