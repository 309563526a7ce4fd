import { type RawBuilder, sql } from "kysely";
import { type Actor, isSuperadmin } from "../../domain/roles";
import type { Condition } from "../db/sqlParts";
import { type Flag, Stage } from "../db/tables";
import { isBelow } from "../people/lines";
import { inScopeOf } from "../tasks/conditions";

/**
 * Joins an issue to the tasks made from it, of which all but the latest are cancelled. It repeats
 * the condition of the index `tasks_by_issue`, or that would not be used.
 */
export const MADE_FROM_ISSUE: Condition = sql`tasks."sourceIssueId" = issues.id
  and tasks.stage < ${sql.lit(Stage.Deleted)}`;

export function seesTask(viewer: Actor): RawBuilder<Flag> {
  return sql`case when ${inScopeOf(viewer)} then 1 else 0 end`;
}

/** The viewer's own team, and those that they or someone under them lead. */
function teamsOf({ id }: Actor): Condition {
  return sql`(select "teamId" from users where id = ${id}
    union all select id from teams where ${isBelow("teams.leadUserId", id, "orSelf")})`;
}

/** An issue is seen through its reporter, a team that was brought in, or a task made from it. */
export function issueVisibleTo(viewer: Actor): Condition {
  if (isSuperadmin(viewer)) return sql`true`;
  // `|| ''` makes the planner read the issue's few teams, not look up each of the viewer's many.
  return sql`(${isBelow("issues.reporterId", viewer.id, "orSelf")}
    or exists (select 1 from "issueTeams"
      where "issueNumber" = issues.number and "teamId" || '' in ${teamsOf(viewer)})
    or (select max(${seesTask(viewer)}) from tasks where ${MADE_FROM_ISSUE}) = 1)`;
}

/** The same rule as a list of numbers. Its cost follows what the viewer sees, not how many exist. */
export function issueNumbersFor(viewer: Actor): RawBuilder<{ number: number }> {
  const subtree = sql`(select "personId" from lines where "managerId" = ${viewer.id})`;
  const converted = sql`select (select number from issues where id = "sourceIssueId") from tasks
    where "sourceIssueId" is not null and stage < ${sql.lit(Stage.Deleted)}`;
  return sql`(
    select number from issues where "reporterId" in ${subtree}
    union all select "issueNumber" from "issueTeams" where "teamId" in ${teamsOf(viewer)}
    union all ${converted} and tasks."assigneeId" in ${subtree}
    union all ${converted} and tasks."creatorId" = ${viewer.id})`;
}
