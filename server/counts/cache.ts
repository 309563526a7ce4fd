import { setImmediate } from "node:timers/promises";
import { memoize } from "es-toolkit/function";
import { sql } from "kysely";
import pLimit, { type LimitFunction } from "p-limit";
import { UNDATED } from "../../domain/calendar";
import { type AuditMark, isStillLogged } from "../db/auditMarks";
import { latestEntry } from "../db/change";
import type { ServerContext } from "../db/context";
import { prepared } from "../db/prepared";
import { through } from "../db/sqlParts";
import type { Db, Store } from "../db/store";
import { Stage, type TaskRow } from "../db/tables";
import { atStage } from "../tasks/conditions";
import { OrgChart } from "./orgChart";
import { TaskGroups } from "./taskGroups";

/**
 * What the tiles and the overview are counted from: the people, the unfinished tasks, and the done
 * ones that could be due today. It holds no task's id or text, so no list can come from it.
 */
export interface CountsCache {
  chart: OrgChart;
  groups: TaskGroups;
}

interface CacheState extends CountsCache {
  /** Every change up to this audit entry has been read. */
  readUpTo: number;
  /** Nothing later than this has been read. */
  newest: AuditMark;
  /** Done tasks that were due before this are left out. */
  doneFrom: number;
}

const ROWS_PER_READ = 2000;
const HOUR_MS = 3_600_000;
/** No zone's day began longer ago than this. */
const LONGEST_DAY_MS = 26 * HOUR_MS;
/** Longer than a day, so that a clock that steps back does not force a new read. */
const DONE_KEPT_MS = 36 * HOUR_MS;

const COLUMNS = ["number", "status", "priority", "dueAt", "assigneeId", "creatorId"] as const;
type CountedRow = Pick<TaskRow, (typeof COLUMNS)[number]>;

const findChangedTasks = prepared((db, { stage, since }: { stage: Stage; since: number }) =>
  db
    .selectFrom(through("tasks", "tasks_by_revision"))
    .select([...COLUMNS, "revision"])
    .where("stage", "=", stage)
    .where("revision", ">", since)
    .orderBy("revision")
    .limit(sql.lit(ROWS_PER_READ))
);

const findChangeToPeople = prepared((db, { since }: { since: number }) =>
  db
    .selectFrom("audit")
    .select("seq")
    .where("seq", ">", since)
    .where(sql<boolean>`substr(action, 1, 5) = 'user.'`)
    .limit(sql.lit(1))
);

/** Each row arrives with its own copy of a few common strings, which would triple the memory. */
const interned = memoize(<Text>(text: Text): Text => text) as <Text>(text: Text) => Text;

function keep(groups: TaskGroups, row: CountedRow): void {
  groups.replace(row.number, {
    dueTime: row.dueAt,
    status: interned(row.status),
    priority: interned(row.priority),
    assigneeId: interned(row.assigneeId),
    creatorId: interned(row.creatorId),
  });
}

async function readChangedTasks(
  db: Db,
  { groups, doneFrom }: Pick<CacheState, "groups" | "doneFrom">,
  stage: Stage,
  from: number
): Promise<void> {
  const isCounted = ({ status, dueAt }: CountedRow): boolean =>
    stage === Stage.Unfinished ||
    (stage === Stage.Finished && status === "done" && dueAt >= doneFrom && dueAt < UNDATED);
  for (let since = from; ; await setImmediate()) {
    const rows = await findChangedTasks(db, { stage, since });
    for (const row of rows) {
      if (isCounted(row)) keep(groups, row);
      else groups.replace(row.number);
      since = row.revision;
    }
    if (rows.length < ROWS_PER_READ) return;
  }
}

async function readAfresh(db: Db, readUpTo: number, now: number): Promise<CacheState> {
  const tasks = { groups: new TaskGroups(), doneFrom: now - DONE_KEPT_MS };
  await readChangedTasks(db, tasks, Stage.Unfinished, 0);
  const done = await db
    .selectFrom(through("tasks", "finished_by_due"))
    .select(COLUMNS)
    .where(atStage(Stage.Finished))
    .where("status", "=", "done")
    .where("dueAt", ">=", tasks.doneFrom)
    .where("dueAt", "<", UNDATED)
    .execute();
  for (const row of done) keep(tasks.groups, row);
  const chart = await OrgChart.read(db, tasks.groups);
  return { ...tasks, chart, readUpTo, newest: await latestEntry(db) };
}

async function readChanges(
  db: Db,
  state: CacheState,
  readUpTo: number,
  now: number
): Promise<CacheState> {
  const { groups, readUpTo: since } = state;
  for (const stage of Object.values(Stage)) await readChangedTasks(db, state, stage, since);
  const peopleChanged = (await findChangeToPeople(db, { since })).length > 0;
  const chart = peopleChanged ? await OrgChart.read(db, groups) : state.chart;
  const isTimeToTidy = state.doneFrom < now - DONE_KEPT_MS - HOUR_MS;
  const doneFrom = isTimeToTidy ? now - DONE_KEPT_MS : state.doneFrom;
  if (isTimeToTidy) groups.forgetDoneDueBefore(doneFrom);
  return { chart, groups, doneFrom, readUpTo, newest: await latestEntry(db) };
}

interface Kept {
  oneAtATime: LimitFunction;
  state?: CacheState;
}

/** What changes during the reads is later than `head`, so the next catch-up reads it again. */
async function catchUp(db: Db, kept: Kept, now: number): Promise<CacheState> {
  const head = await latestEntry(db);
  const state = kept.state && kept.state.doneFrom <= now - LONGEST_DAY_MS ? kept.state : undefined;
  if (state?.readUpTo === head.seq && state.newest.id === head.id) return state;
  const canGoOn = state && (await isStillLogged(db, state.newest));
  // A read that fails halfway may have taken in writes that the store is about to lose.
  kept.state = undefined;
  kept.state = await (canGoOn
    ? readChanges(db, state, head.seq, now)
    : readAfresh(db, head.seq, now));
  return kept.state;
}

const keptByStore = new WeakMap<Store, Kept>();

/**
 * Catches up with the store first, so it never lags, also behind another server process. Count
 * from it before the next `await`, since another request may then change it.
 */
export function currentCounts({ store, db, clock }: ServerContext): Promise<CountsCache> {
  const kept = keptByStore.get(store) ?? { oneAtATime: pLimit(1) };
  keptByStore.set(store, kept);
  return kept.oneAtATime(() => catchUp(db, kept, clock()));
}
