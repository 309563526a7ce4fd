import { sql } from "kysely";
import { isSuperadmin } from "../../domain/roles";
import type { TaskCount } from "../../domain/schemas/taskLists";
import { type TaskFilter, conditionsOf } from "../../domain/taskFilter";
import type { ServerContext } from "../db/context";
import { Stage } from "../db/tables";
import type { Viewer } from "../http/routes";
import { isBelow } from "../people/lines";
import { stagesFor } from "./conditions";
import type { TaskSource } from "./merging";
import {
  BY_ASSIGNEE_AND_FINISH,
  type TaskSearch,
  byAssignee,
  conditionsWithin,
  inBatches,
  indexBy,
  namesOneAssignee,
  throughIndex,
  throughPeople,
  throughTitles,
} from "./sources";

/** Finished tasks gather for years, so fewer people's fit in a batch. */
const PEOPLE_PER_BATCH = { finished: 100, unfinished: 1500 };
const FEW_MATCHES = 1000;

function nameOf(stage: Stage): keyof TaskCount {
  return stage === Stage.Finished ? "finished" : "unfinished";
}

function indexToCount(search: TaskSearch): string {
  const conditions = conditionsWithin(search);
  if (conditions.some(one => one.finishedFrom)) return BY_ASSIGNEE_AND_FINISH;
  const testsTasks = conditions.some(({ assigneeId, under, ...ofTask }) =>
    Object.values(ofTask).some(value => value !== undefined)
  );
  // The index by revision holds nothing to filter by, and so is a third of the size.
  return indexBy("assignee", search.stage, testsTasks ? "due" : "revision");
}

/** The sources of a list, but with no task in two of them. */
async function* disjointSources(search: TaskSearch): AsyncGenerator<TaskSource> {
  const { context, viewer, stage } = search;
  const index = indexToCount(search);
  const only = namesOneAssignee(search)
    ? throughIndex(search, index)
    : await throughTitles(search, Math.min(viewer.reach, FEW_MATCHES));
  if (only) return yield only;

  const { people, rest } = byAssignee(search, "due");
  for await (const batch of inBatches(context.db, people, PEOPLE_PER_BATCH[nameOf(stage)])) {
    yield throughPeople(search, people, index).where(batch);
  }
  const outsideTeam = sql<boolean>`not (${isBelow("tasks.assigneeId", viewer.id, "orSelf")})`;
  if (rest) yield isSuperadmin(viewer) ? rest : rest.where(outsideTeam);
}

export async function countTasks(
  context: ServerContext,
  viewer: Viewer,
  filter: TaskFilter
): Promise<TaskCount> {
  const all = conditionsOf(filter, viewer.id);
  const counts = { unfinished: 0, finished: 0 };
  for (const stage of stagesFor(all)) {
    for await (const source of disjointSources({ context, viewer, all, stage })) {
      const [row] = await context.store.readLong(source.select(sql<number>`count(*)`.as("count")));
      counts[nameOf(stage)] += row?.count ?? 0;
    }
  }
  return counts;
}
