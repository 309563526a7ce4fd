import { sql } from "kysely";
import pLimit, { type LimitFunction } from "p-limit";
import { type AuditMark, isStillLogged } from "../db/auditMarks";
import { latestEntry } from "../db/change";
import type { ServerContext } from "../db/context";
import { prepared } from "../db/prepared";
import type { Db, Store } from "../db/store";
import { Stage } from "../db/tables";
import { isCounted, readChangedTasks, readCountedTasks } from "./countedTasks";
import { OrgChart } from "./orgChart";
import type { TaskGroups } from "./taskGroups";

/**
 * What the tiles, the overview and the results are counted from: the people, and the tasks that are
 * unfinished or lately finished. It holds no task's id or text, so no list can come from it.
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
  /** It holds what is needed for any day that began at this time or later. */
  from: number;
}

const HOUR_MS = 3_600_000;
/** No zone's day began longer ago than this. */
const LONGEST_DAY_MS = 26 * HOUR_MS;
/** Longer than a day, so that a clock that steps back does not force a new read. */
const LOOK_BACK_MS = 36 * HOUR_MS;

const findChangeToPeople = prepared((db, { since }: { since: number }) =>
  db
    .selectFrom("audit")
    .select("seq")
    .where("seq", ">", since)
    .where(sql<boolean>`substr(action, 1, 5) = 'user.'`)
    .limit(sql.lit(1))
);

async function readAfresh(db: Db, readUpTo: number, now: number): Promise<CacheState> {
  const from = now - LOOK_BACK_MS;
  const groups = await readCountedTasks(db, from);
  const chart = await OrgChart.read(db, groups);
  return { chart, groups, from, readUpTo, newest: await latestEntry(db) };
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
  const isTimeToTidy = state.from < now - LOOK_BACK_MS - HOUR_MS;
  const from = isTimeToTidy ? now - LOOK_BACK_MS : state.from;
  if (isTimeToTidy) groups.keepOnly(task => isCounted(task, from));
  return { chart, groups, from, readUpTo, newest: await latestEntry(db) };
}

interface Kept {
  oneAtATime: LimitFunction;
  state?: CacheState;
}

/** What changes during the reads is later than `head`, so the next catch-up reads it again. */
async function catchUp(db: Db, kept: Kept, now: number): Promise<CacheState> {
  const head = await latestEntry(db);
  const state = kept.state && kept.state.from <= now - LONGEST_DAY_MS ? kept.state : undefined;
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
