import { setImmediate } from "node:timers/promises";
import { type Expression, sql } from "kysely";
import { isSuperadmin } from "../../domain/roles";
import type { TaskConditions } from "../../domain/taskFilter";
import { FINISHED, UNFINISHED } from "../../domain/tasks";
import type { ServerContext } from "../db/context";
import { type Condition, allOf, pacedBy, through } from "../db/sqlParts";
import type { Db } from "../db/store";
import { Stage } from "../db/tables";
import type { Viewer } from "../http/routes";
import { atStage, inScopeOf, meets } from "./conditions";
import type { TaskSource } from "./merging";
import { titledLike } from "./titleIndex";

// Ways to reach the tasks of one stage. Each holds the scope and the filters, so the choice among
// them decides only how fast the answer comes.

export interface TaskSearch {
  context: ServerContext;
  viewer: Viewer;
  all: TaskConditions[];
  stage: Stage;
}

export type SortedBy = "due" | "revision";
export type PeopleQuery = Expression<{ id: string }>;

/** Leaves out a status that the stage implies, since testing it would double the time of a long walk. */
export function conditionsWithin({ all, stage }: TaskSearch): TaskConditions[] {
  const ofStage = stage === Stage.Finished ? FINISHED : UNFINISHED;
  return all.map(one =>
    ofStage.every(status => one.status?.includes(status)) ? { ...one, status: undefined } : one
  );
}

function matching(search: TaskSearch, assignee?: string): Condition {
  const tests = conditionsWithin(search).map(one => meets(one, search.viewer.calendar, assignee));
  return allOf([pacedBy("tasks.number"), atStage(search.stage), ...tests]);
}

function visibleIn(tasks: TaskSource, search: TaskSearch): TaskSource {
  return tasks.where(allOf([matching(search), inScopeOf(search.viewer)]));
}

export function throughIndex(search: TaskSearch, index: string): TaskSource {
  return visibleIn(search.context.db.selectFrom(through("tasks", index)), search);
}

/** Undefined if the search is not of finished titles, or over `most` of them match. */
export async function throughTitles(
  search: TaskSearch,
  most: number
): Promise<TaskSource | undefined> {
  const q = search.stage === Stage.Finished && search.all.find(one => one.q)?.q;
  const titled = q && most > 0 && (await titledLike(search.context, q, most));
  return titled ? visibleIn(titled, search) : undefined;
}

/** Goes through these people one by one. Their ids are in the column `people.id`. */
export function throughPeople(search: TaskSearch, people: PeopleQuery, index: string): TaskSource {
  const { context, viewer } = search;
  const tasks = context.db
    .selectFrom(sql<{ id: string }>`${people}`.as("people"))
    .leftJoin("lines as team", join =>
      join.on("team.managerId", "=", viewer.id).onRef("team.personId", "=", "people.id")
    )
    .crossJoin(through("tasks", index))
    .whereRef("tasks.assigneeId", "=", "people.id") as unknown as TaskSource;
  const isVisible = inScopeOf(viewer, sql`team.depth is not null`);
  return tasks.where(allOf([matching(search, "people.id"), isVisible]));
}

/** Unfinished tasks are few enough to sort, so they have no such indexes by revision. */
export function indexBy(column: "assignee" | "creator", stage: Stage, by: SortedBy): string {
  return stage === Stage.Finished ? `finished_by_${column}_${by}` : `unfinished_by_${column}_due`;
}

export const BY_ASSIGNEE_AND_FINISH = "finished_by_assignee_finish";

/** This person and everyone under them. */
export function teamOf(db: Db, managerId: string): PeopleQuery {
  return db.selectFrom("lines").select("personId as id").where("managerId", "=", managerId);
}

/**
 * Conditions on `people.id` that cut these people into batches. A whole company's work takes long
 * to read, so other calls get a turn between them.
 */
export async function* inBatches(
  db: Db,
  people: PeopleQuery,
  size: number
): AsyncGenerator<Condition> {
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

export function namesOneAssignee({ all }: TaskSearch): boolean {
  return all.some(
    ({ assigneeId }) => assigneeId && assigneeId !== "inactive" && assigneeId !== "away"
  );
}

/** The few people to whom `assigneeId=inactive` or `assigneeId=away` narrows a list. */
export function absentPeople({ context, viewer, all }: TaskSearch): PeopleQuery | undefined {
  const users = context.db.selectFrom("users").select("id");
  if (all.some(one => one.assigneeId === "inactive")) return users.where("active", "=", sql.lit(0));
  if (all.some(one => one.assigneeId === "away"))
    return users.where("awayUntil", ">", viewer.calendar.now);
  return undefined;
}

/**
 * Splits what the viewer sees into the tasks of some people, and the `rest`: those that they made
 * for others or, for a Superadmin, those with no assignee. The two may overlap.
 */
export function byAssignee(
  search: TaskSearch,
  by: SortedBy
): { people: PeopleQuery; rest?: TaskSource } {
  const { context, viewer, all, stage } = search;
  const under = all.find(one => one.under)?.under;
  const people = absentPeople(search) ?? (under && teamOf(context.db, under));
  if (people) return { people };
  return isSuperadmin(viewer)
    ? {
        people: context.db.selectFrom("users").select("id"),
        rest: throughIndex(search, indexBy("assignee", stage, by)).where("assigneeId", "is", null),
      }
    : {
        people: teamOf(context.db, viewer.id),
        rest: throughIndex(search, indexBy("creator", stage, by)).where(
          "creatorId",
          "=",
          viewer.id
        ),
      };
}
