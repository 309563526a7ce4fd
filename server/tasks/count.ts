import { setImmediate } from "node:timers/promises";
import { chunk } from "es-toolkit/array";
import { sql } from "kysely";
import { isSuperadmin } from "../../domain/roles";
import type { TaskCount } from "../../domain/schemas/taskLists";
import { type TaskFilter, conditionsOf } from "../../domain/taskFilter";
import type { ServerContext } from "../db/context";
import type { Db } from "../db/store";
import { Stage } from "../db/tables";
import type { Viewer } from "../http/routes";
import { isBelow } from "../people/lines";
import { stagesFor } from "./conditions";
import type { TaskSource } from "./merging";
import {
  BY_ASSIGNEE_AND_FINISH,
  type People,
  type TaskSearch,
  byAssignee,
  indexBy,
  namesOneAssignee,
  peopleAmong,
  throughIndex,
  throughPeople,
  throughTitles,
} from "./sources";

/** Years of a whole company's work take long to count, so other calls get a turn between batches. */
const PEOPLE_PER_BATCH = 100;
const FEW_MATCHES = 1000;

async function inBatches(db: Db, people: People): Promise<People[]> {
  const { rows } = await sql<{ id: string }>`select id from ${people} as people`.execute(db);
  return chunk(
    rows.map(person => person.id),
    PEOPLE_PER_BATCH
  ).map(ids => peopleAmong(db, ids));
}

/** The sources of a list, but with no task in two of them. */
async function disjointSources(search: TaskSearch): Promise<TaskSource[]> {
  const { context, viewer, all, stage } = search;
  const hasPeriod = all.some(one => one.finishedFrom);
  const index = hasPeriod ? BY_ASSIGNEE_AND_FINISH : indexBy("assignee", stage, "due");
  if (namesOneAssignee(search)) return [throughIndex(search, index)];
  const titled = await throughTitles(search, Math.min(viewer.reach, FEW_MATCHES));
  if (titled) return [titled];

  const { people, rest } = byAssignee(search, "due");
  const batches = stage === Stage.Finished ? await inBatches(context.db, people) : [people];
  const sources = batches.map(batch => throughPeople(search, batch, index));
  if (!rest) return sources;
  const outsideTeam = sql<boolean>`not (${isBelow("tasks.assigneeId", viewer.id, "orSelf")})`;
  return [...sources, isSuperadmin(viewer) ? rest : rest.where(outsideTeam)];
}

export async function countTasks(
  context: ServerContext,
  viewer: Viewer,
  filter: TaskFilter
): Promise<TaskCount> {
  const all = conditionsOf(filter, viewer.id);
  const counts = { unfinished: 0, finished: 0 };
  for (const stage of stagesFor(all)) {
    for (const source of await disjointSources({ context, viewer, all, stage })) {
      const { count } = await source
        .select(sql<number>`count(*)`.as("count"))
        .executeTakeFirstOrThrow();
      counts[stage === Stage.Finished ? "finished" : "unfinished"] += count;
      if (stage === Stage.Finished) await setImmediate();
    }
  }
  return counts;
}
