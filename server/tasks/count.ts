import { setImmediate } from "node:timers/promises";
import { type Compilable, sql } from "kysely";
import { isSuperadmin } from "../../domain/roles";
import type { TaskCount } from "../../domain/schemas/taskLists";
import { type TaskConditions, type TaskFilter, conditionsOf } from "../../domain/taskFilter";
import type { ServerContext } from "../db/context";
import { type Condition, allOf } from "../db/sqlParts";
import type { Db, Dialect } from "../db/store";
import { Stage } from "../db/tables";
import type { Viewer } from "../http/routes";
import { isBelow } from "../people/lines";
import { inScopeOf, meets, stagesFor } from "./conditions";
import type { TaskSource } from "./merging";
import { type PlannedSearch, assigneeIndex, narrowLookup, peopleCovered } from "./shortcuts";
import {
  type PeopleQuery,
  type TaskSearch,
  byAssignee,
  conditionsWithin,
  throughIndex,
  throughLookup,
  throughPeople,
} from "./sources";

type CountQuery = Compilable<{ count: number | null }>;

/** Finished tasks gather for years, so fewer people's fit in a batch. */
const PEOPLE_PER_BATCH = { finished: 100, unfinished: 1500 };

function nameOf(stage: Stage): keyof TaskCount {
  return stage === Stage.Finished ? "finished" : "unfinished";
}

function filtersOnlyBy(search: TaskSearch, names: (keyof TaskConditions)[]): boolean {
  return conditionsWithin(search).every(one =>
    Object.entries(one).every(
      ([name, value]) => value === undefined || names.includes(name as keyof TaskConditions)
    )
  );
}

/** Conditions on `people.id` that cut these people into batches, with a turn for others between. */
async function* inBatches(db: Db, people: PeopleQuery, size: number): AsyncGenerator<Condition> {
  for (let from = ""; ; await setImmediate()) {
    const onward: Condition = sql`people.id >= ${from}`;
    const { rows } = await sql<{ id: string }>`select id from ${people} as people where ${onward}
      order by id limit 1 offset ${sql.lit(size)}`.execute(db);
    const next = rows[0]?.id;
    yield allOf([onward, next && sql`people.id < ${next}`]);
    if (!next) return;
    from = next;
  }
}

function countingQuery(source: TaskSource): CountQuery {
  return source.select(sql<number>`count(*)`.as("count"));
}

/** The table's columns are named as a task's are, so the same conditions and scope apply to it. */
function sumOfFinishedCounts({ db, viewer, all }: TaskSearch): CountQuery {
  return db
    .selectFrom("finishedCounts as tasks")
    .select(sql<number | null>`sum(count)`.as("count"))
    .where(allOf([...all.map(one => meets(one, viewer.calendar)), inScopeOf(viewer)]));
}

/** Together these count each visible task of the stage that matches, once. */
async function* countQueries(search: PlannedSearch, dialect: Dialect): AsyncGenerator<CountQuery> {
  const { db, viewer, stage } = search;
  // The index by revision holds nothing to filter by, and so is a third of the size.
  const by = filtersOnlyBy(search, ["assigneeId", "under"]) ? "revision" : "due";
  const covered = await peopleCovered(search);
  const narrow = await narrowLookup(search, dialect, covered, by);
  if (narrow) return yield countingQuery(throughLookup(search, narrow));
  if (stage === Stage.Unfinished && covered === Infinity) {
    return yield countingQuery(throughIndex(search, "unfinished_by_due"));
  }
  const isSummed = filtersOnlyBy(search, ["status", "under", "creatorId"]);
  if (stage === Stage.Finished && covered > 0 && isSummed) {
    return yield sumOfFinishedCounts(search);
  }

  const { people, rest } = byAssignee(search, "due");
  for await (const batch of inBatches(db, people, PEOPLE_PER_BATCH[nameOf(stage)])) {
    yield countingQuery(throughPeople(search, people, assigneeIndex(search, by)).where(batch));
  }
  const outsideTeam = sql<boolean>`not (${isBelow("tasks.assigneeId", viewer.id, "orSelf")})`;
  if (rest) yield countingQuery(isSuperadmin(viewer) ? rest : rest.where(outsideTeam));
}

export async function countTasks(
  { db, store }: ServerContext,
  viewer: Viewer,
  filter: TaskFilter
): Promise<TaskCount> {
  const all = conditionsOf(filter, viewer.id);
  const counts = { unfinished: 0, finished: 0 };
  for (const stage of stagesFor(all)) {
    for await (const query of countQueries({ db, viewer, all, stage }, store.dialect)) {
      const [row] = await store.readLong(query.compile());
      counts[nameOf(stage)] += row?.count ?? 0;
    }
  }
  return counts;
}
