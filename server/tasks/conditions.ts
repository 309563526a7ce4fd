import { type RawBuilder, sql } from "kysely";
import { type Calendar, boundsOf } from "../../domain/calendar";
import { type Actor, isSuperadmin } from "../../domain/roles";
import type { TaskConditions } from "../../domain/taskFilter";
import { TASK_STATUSES, isUnfinished } from "../../domain/tasks";
import { type Condition, allOf, contains } from "../db/sqlParts";
import { Stage } from "../db/tables";
import { isBelow } from "../people/lines";

/** The spec's visibility rule. It holds for a deleted task too, so callers also name a stage. */
export function inScopeOf(viewer: Actor): Condition {
  if (isSuperadmin(viewer)) return sql`true`;
  return sql`(tasks."creatorId" = ${viewer.id} or ${isBelow("tasks.assigneeId", viewer.id, "orSelf")})`;
}

export function visibleTo(viewer: Actor): Condition {
  return allOf([sql`tasks.stage <> ${sql.lit(Stage.Deleted)}`, inScopeOf(viewer)]);
}

export function atStage(stage: Stage): Condition {
  return sql`tasks.stage = ${sql.lit(stage)}`;
}

/** The stages in which a task could meet all of these conditions. */
export function stagesFor(all: TaskConditions[]): Stage[] {
  const possible = TASK_STATUSES.filter(one =>
    all.every(({ status }) => status?.includes(one) ?? true)
  );
  const stages = possible.map(status =>
    isUnfinished({ status }) ? Stage.Unfinished : Stage.Finished
  );
  return [...new Set(stages)];
}

function oneOf(column: string, values: readonly string[]): Condition {
  return sql`${sql.ref(column)} in (${sql.join(values.map(value => sql.lit(value)))})`;
}

function assignedAs(assigneeId: string): Condition {
  if (assigneeId === "none") return sql`tasks."assigneeId" is null`;
  if (assigneeId === "inactive") {
    return sql`(select active from users as holder where holder.id = tasks."assigneeId") = 0`;
  }
  return sql`tasks."assigneeId" = ${assigneeId}`;
}

/** The SQL twin of `matchesFilter`. */
export function meets(
  { status, priority, assigneeId, due, under, q }: TaskConditions,
  calendar: Calendar
): RawBuilder<boolean | 0 | 1> {
  const [from, until] = due ? boundsOf(due, calendar) : [];
  return allOf([
    status && oneOf("tasks.status", status),
    priority && oneOf("tasks.priority", priority),
    due && sql`tasks."dueAt" < ${until} and tasks."dueAt" >= ${from}`,
    q && contains("tasks.titleKey", q),
    assigneeId && assignedAs(assigneeId),
    under && isBelow("tasks.assigneeId", under),
  ]);
}
