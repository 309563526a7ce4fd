import { type RawBuilder, type SqlBool, sql } from "kysely";
import { type Calendar, UNDATED, boundsOf } from "../../domain/calendar";
import { type Actor, isSuperadmin } from "../../domain/roles";
import type { TaskConditions } from "../../domain/taskFilter";
import { TASK_STATUSES, isUnfinished } from "../../domain/tasks";
import { type Condition, allOf, contains } from "../db/sqlParts";
import { Stage } from "../db/tables";
import { isBelow } from "../people/lines";

/**
 * Who sees a task. It holds for a deleted task too, so callers also name a stage. A statement that
 * has already looked up whether the assignee is the viewer or under them passes `isInTeam`.
 */
export function inScopeOf(viewer: Actor, isInTeam?: Condition): Condition {
  if (isSuperadmin(viewer)) return sql`true`;
  const isCreator = sql`tasks."creatorId" = ${viewer.id}`;
  // The cheaper test goes first.
  return isInTeam
    ? sql`(${isInTeam} or ${isCreator})`
    : sql`(${isCreator} or ${isBelow("tasks.assigneeId", viewer.id, "orSelf")})`;
}

export function visibleTo(viewer: Actor): Condition {
  return allOf([sql`tasks.stage <> ${sql.lit(Stage.Deleted)}`, inScopeOf(viewer)]);
}

export function atStage(stage: Stage): Condition {
  return sql`tasks.stage = ${sql.lit(stage)}`;
}

/** The stages in which a task could meet all of these conditions. */
export function stagesFor(all: TaskConditions[]): Stage[] {
  const needsFinish = all.some(one => one.finishedFrom || one.finishedTo || one.late !== undefined);
  const stages = TASK_STATUSES.filter(one =>
    all.every(({ status }) => status?.includes(one) ?? true)
  )
    .map(status => (isUnfinished({ status }) ? Stage.Unfinished : Stage.Finished))
    .filter(stage => stage === Stage.Finished || !needsFinish);
  return [...new Set(stages)];
}

function oneOf(column: string, values: readonly string[]): Condition {
  return sql`${sql.ref(column)} in (${sql.join(values.map(value => sql.lit(value)))})`;
}

function assignedAs(assigneeId: string, column: string, now: number): Condition {
  const ofAssignee = (value: string): RawBuilder<unknown> =>
    sql`(select ${sql.raw(value)} from users as one where one.id = ${sql.ref(column)})`;
  if (assigneeId === "none") return sql`tasks."assigneeId" is null`;
  if (assigneeId === "inactive") return sql`${ofAssignee("active")} = 0`;
  if (assigneeId === "away") {
    const returns = ofAssignee(`case when active = 1 then "awayUntil" end`);
    return sql`${returns} > ${now} and tasks."dueAt" < ${returns}`;
  }
  return sql`tasks."assigneeId" = ${assigneeId}`;
}

function doneLate(late: boolean): Condition {
  return sql`tasks.status = 'done' and tasks."dueAt" < ${sql.lit(UNDATED)}
    and tasks."finishedAt" ${sql.raw(late ? ">" : "<=")} tasks."dueAt"`;
}

/**
 * The SQL twin of `matchesFilter`. A statement that goes through people one by one names their
 * column as `assignee`, so that what depends on the person alone is tested once for each.
 */
export function meets(
  conditions: TaskConditions,
  calendar: Calendar,
  assignee: string = "tasks.assigneeId"
): RawBuilder<SqlBool> {
  const { status, priority, assigneeId, due, under, q, finishedFrom, finishedTo, late } =
    conditions;
  const [from, until] = due ? boundsOf(due, calendar) : [];
  return allOf([
    status && oneOf("tasks.status", status),
    priority && oneOf("tasks.priority", priority),
    due && sql`tasks."dueAt" < ${until} and tasks."dueAt" >= ${from}`,
    finishedFrom && sql`tasks."finishedAt" >= ${Date.parse(finishedFrom)}`,
    finishedTo && sql`tasks."finishedAt" < ${Date.parse(finishedTo)}`,
    late !== undefined && doneLate(late),
    q && contains("tasks.titleKey", q),
    assigneeId && assignedAs(assigneeId, assignee, calendar.now),
    under && isBelow(assignee, under),
    conditions.creatorId && sql`tasks."creatorId" = ${conditions.creatorId}`,
  ]);
}
