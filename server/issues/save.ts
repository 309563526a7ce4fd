import { compact, uniq } from "es-toolkit/array";
import { searchedText, urgencyOf } from "../../domain/issues";
import { foldText } from "../../domain/text";
import { type AuditEvent, type Change, madeNoEarlierThan } from "../db/change";
import { MADE_FROM_ISSUE } from "./scope";
import type { IssueRow } from "../db/tables/issues";

/** The columns by which the list is searched and sorted. */
export function listKeys(
  issue: Pick<IssueRow, "title" | "locationText" | "status" | "severity">
): Pick<IssueRow, "searchKey" | "urgency"> {
  return { searchKey: foldText(searchedText(issue)), urgency: urgencyOf(issue) };
}

/** Tells the open screens of everyone who sees the issue. */
export async function announceIssueChange(
  { tx, announce }: Change,
  { id }: Pick<IssueRow, "id">
): Promise<void> {
  const issue = tx.selectFrom("issues").where("issues.id", "=", id);
  const people = await issue
    .leftJoin("issueTeams", "issueNumber", "issues.number")
    .leftJoin("teams", "teams.id", "issueTeams.teamId")
    .leftJoin("users", "users.teamId", "teams.id")
    .select(["reporterId", "leadUserId", "users.id as memberId"])
    .execute();
  const tasks = await issue
    .innerJoin("tasks", join => join.on(MADE_FROM_ISSUE))
    .select(["creatorId", "assigneeId"])
    .execute();
  const direct = [...people.map(row => row.memberId), ...tasks.map(task => task.creatorId)];
  const withManagers = [
    ...people.flatMap(row => [row.reporterId, row.leadUserId]),
    ...tasks.map(task => task.assigneeId),
  ];
  announce({ topic: "issues", to: compact(direct), lineOf: uniq(compact(withManagers)) });
}

/** Who resolved an issue and when, for one that has just been given this status. */
export function resolution(
  { source, actor }: Change,
  status: IssueRow["status"],
  madeAt: number
): Pick<IssueRow, "resolvedAt" | "resolvedById"> {
  if (status !== "resolved") return { resolvedAt: null, resolvedById: null };
  return { resolvedAt: madeAt, resolvedById: source === "notion" ? null : actor.id };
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
  const { status = issue.status } = columns;
  const resolved = status !== issue.status && resolution(change, status, madeAt);
  await change.tx
    .updateTable("issues")
    .set({
      ...columns,
      ...resolved,
      ...listKeys({ ...issue, ...columns }),
      revision,
      updatedAt: change.now,
    })
    .where("number", "=", issue.number)
    .execute();
  await announceIssueChange(change, issue);
}
