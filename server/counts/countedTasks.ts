import { setImmediate } from "node:timers/promises";
import { memoize } from "es-toolkit/function";
import { sql } from "kysely";
import { UNDATED } from "../../domain/calendar";
import { isUnfinished } from "../../domain/tasks";
import { LONGEST_RESULT_DAYS } from "../../domain/teamChoices";
import { prepared } from "../db/prepared";
import { through } from "../db/sqlParts";
import type { Db } from "../db/store";
import { Stage, type TaskRow } from "../db/tables";
import { atStage } from "../tasks/conditions";
import { type CachedTask, TaskGroups } from "./taskGroups";

// Which tasks the cache holds, and how they are read. `from` is a time before any zone's today.

const ROWS_PER_READ = 2000;
const LONGEST_PERIOD_MS = LONGEST_RESULT_DAYS * 86_400_000;

const COLUMNS = [
  "number",
  "status",
  "priority",
  "dueAt",
  "finishedAt",
  "assigneeId",
  "creatorId",
] as const;
type CountedRow = Pick<TaskRow, (typeof COLUMNS)[number]>;

/** It is unfinished, could be among the results, or is done and could be due today. */
export function isCounted(task: CachedTask, from: number): boolean {
  const { status, dueTime, finishTime } = task;
  return (
    isUnfinished(task) ||
    (finishTime !== null && finishTime >= from - LONGEST_PERIOD_MS) ||
    (status === "done" && dueTime >= from && dueTime < UNDATED)
  );
}

/** Each row arrives with its own copy of a few common strings, which would triple the memory. */
const interned = memoize(<Text>(text: Text): Text => text) as <Text>(text: Text) => Text;

function toCached(row: CountedRow): CachedTask {
  return {
    dueTime: row.dueAt,
    finishTime: row.finishedAt,
    status: interned(row.status),
    priority: interned(row.priority),
    assigneeId: interned(row.assigneeId),
    creatorId: interned(row.creatorId),
  };
}

/** `read` is given the last row so far. Other calls get a turn between reads. */
async function readInParts<Row>(
  read: (last?: Row) => Promise<Row[]>,
  use: (row: Row) => void
): Promise<void> {
  for (let last: Row | undefined; ; await setImmediate()) {
    const rows = await read(last);
    rows.forEach(use);
    last = rows[ROWS_PER_READ - 1];
    if (!last) return;
  }
}

const findChanged = prepared((db, { since }: { since: number }, stage: Stage) =>
  db
    .selectFrom(through("tasks", "tasks_by_revision"))
    .select([...COLUMNS, "revision"])
    .where(atStage(stage))
    .where("revision", ">", since)
    .orderBy("revision")
    .limit(sql.lit(ROWS_PER_READ))
);

const findFinished = prepared((db, { time, number }: { time: number; number: number }) =>
  db
    .selectFrom(through("tasks", "finished_by_finish"))
    .select(COLUMNS)
    .where(atStage(Stage.Finished))
    .where(sql<boolean>`("finishedAt", number) > (${time}, ${number})`)
    .orderBy("finishedAt")
    .orderBy("number")
    .limit(sql.lit(ROWS_PER_READ))
);

/** Takes in the tasks of a stage that changed after the revision `since`. */
export function readChangedTasks(
  db: Db,
  { groups, from }: { groups: TaskGroups; from: number },
  stage: Stage,
  since: number
): Promise<void> {
  return readInParts<CountedRow & Pick<TaskRow, "revision">>(
    last => findChanged(db, { since: last?.revision ?? since }, stage),
    row => {
      const task = toCached(row);
      const isKept = stage !== Stage.Deleted && isCounted(task, from);
      groups.replace(row.number, isKept ? task : undefined);
    }
  );
}

export async function readCountedTasks(db: Db, from: number): Promise<TaskGroups> {
  const groups = new TaskGroups();
  const keep = (row: CountedRow): void => groups.replace(row.number, toCached(row));
  await readChangedTasks(db, { groups, from }, Stage.Unfinished, 0);
  const earliest = from - LONGEST_PERIOD_MS;
  await readInParts<CountedRow>(
    last => findFinished(db, { time: last?.finishedAt ?? earliest, number: last?.number ?? 0 }),
    keep
  );
  const doneFarAhead = db
    .selectFrom(through("tasks", "finished_by_due"))
    .select(COLUMNS)
    .where(atStage(Stage.Finished))
    .where("status", "=", "done")
    .where("finishedAt", "<", earliest)
    .where("dueAt", ">=", from)
    .where("dueAt", "<", UNDATED);
  (await doneFarAhead.execute()).forEach(keep);
  return groups;
}
