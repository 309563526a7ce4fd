import { compact, uniq } from "es-toolkit/array";
import { type AuditEvent, type Change, madeNoEarlierThan } from "../db/change";
import { MADE_FROM_ISSUE } from "./scope";
import type { IssueRow } from "../db/tables/issues";

/** Tells the open screens of everyone who sees the issue. */
export async function announceIssueChange(
  { tx, announce }: Change,
  issue: IssueRow
): Promise<void> {
  const teams = await tx
    .selectFrom("issueTeams")
    .innerJoin("teams", "teams.id", "issueTeams.teamId")
    .leftJoin("users", "users.teamId", "teams.id")
    .select(["leadUserId", "users.id as memberId"])
    .where("issueNumber", "=", issue.number)
    .execute();
  const task = await tx
    .selectFrom(["issues", "tasks"])
    .select(["creatorId", "assigneeId"])
    .where("issues.number", "=", issue.number)
    .where(MADE_FROM_ISSUE)
    .executeTakeFirst();
  const leadIds = teams.map(team => team.leadUserId);
  announce({
    topic: "issues",
    to: compact([task?.creatorId, ...teams.map(team => team.memberId)]),
    lineOf: uniq(compact([issue.reporterId, task?.assigneeId, ...leadIds])),
  });
}

/** Every change to an existing issue ends here: its columns, revision, audit entry and change event. */
export async function reviseIssue(
  change: Change,
  issue: IssueRow,
  event: Pick<AuditEvent, "action" | "before" | "after">,
  columns: Partial<IssueRow> = {}
): Promise<void> {
  const entityName = columns.title ?? issue.title;
  const madeAt = madeNoEarlierThan(change, issue.createdAt);
  const revision = change.audit({ ...event, entityId: issue.id, entityName, madeAt });
  await change.tx
    .updateTable("issues")
    .set({ ...columns, revision, updatedAt: change.now })
    .where("number", "=", issue.number)
    .execute();
  await announceIssueChange(change, issue);
}
