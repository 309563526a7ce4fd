import { type Expression, sql } from "kysely";
import type { Calendar } from "../../domain/calendar";
import { type Actor, isSuperadmin } from "../../domain/roles";
import type { TaskConditions } from "../../domain/taskFilter";
import { FINISHED, UNFINISHED } from "../../domain/tasks";
import { type Condition, allOf, pacedBy, through } from "../db/sqlParts";
import type { Db } from "../db/store";
import { Stage } from "../db/tables";
import { atStage, inScopeOf, meets } from "./conditions";
import type { TaskSource } from "./merging";
import { type TitleMatches, tasksMatched } from "./titleIndex";

// Ways to reach the tasks of one stage. Each holds the scope and the filters, so the choice among
// them decides only how fast the answer comes.

export interface TaskSearch {
  db: Db;
  viewer: Actor & { calendar: Calendar };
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
  return visibleIn(search.db.selectFrom(through("tasks", index)), search);
}

/** Where to look for the tasks: in one index, or among the titles that a search has matched. */
export type Lookup = { index: string } | { matches: TitleMatches };

export function throughLookup(search: TaskSearch, lookup: Lookup): TaskSource {
  return "index" in lookup
    ? throughIndex(search, lookup.index)
    : visibleIn(tasksMatched(search.db, lookup.matches), search);
}

/** Goes through these people one by one. Their ids are in the column `people.id`. */
export function throughPeople(search: TaskSearch, people: PeopleQuery, index: string): TaskSource {
  const { db, viewer } = search;
  const tasks = db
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

/** This person and everyone under them. */
function teamOf(db: Db, managerId: string): PeopleQuery {
  return db.selectFrom("lines").select("personId as id").where("managerId", "=", managerId);
}

/** The few people to whom `assigneeId=inactive` or `assigneeId=away` narrows a list. */
export function absentPeople({ db, viewer, all }: TaskSearch): PeopleQuery | undefined {
  const users = db.selectFrom("users").select("id");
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
  const { db, viewer, all, stage } = search;
  const under = all.find(one => one.under)?.under;
  const people = absentPeople(search) ?? (under && teamOf(db, under));
  if (people) return { people };
  return isSuperadmin(viewer)
    ? {
        people: db.selectFrom("users").select("id"),
        rest: throughIndex(search, indexBy("assignee", stage, by)).where("assigneeId", "is", null),
      }
    : {
        people: teamOf(db, viewer.id),
        rest: throughIndex(search, indexBy("creator", stage, by)).where(
          "creatorId",
          "=",
          viewer.id
        ),
      };
}
