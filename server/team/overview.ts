import { sql } from "kysely";
import { type Calendar, UNDATED } from "../../domain/calendar";
import { isSuperadmin } from "../../domain/roles";
import type { Paged } from "../../domain/schemas/common";
import type { Colleague } from "../../domain/schemas/people";
import type { Overview, Report, TeamSearch } from "../../domain/schemas/team";
import { REPORT_ORDERS, sumLoads } from "../../domain/workload";
import { type Board, currentBoard } from "../counts/board";
import type { Member, Roster } from "../counts/roster";
import { type Tally, freshnessOf } from "../counts/tally";
import { pageInMemory } from "../db/paging";
import { prepared } from "../db/prepared";
import { isAmong, through } from "../db/sqlParts";
import type { Db } from "../db/store";
import { isoTime } from "../db/isoTime";
import { Stage } from "../db/tables";
import type { Viewer } from "../http/routes";
import { personRef } from "../people/users";
import { notFound } from "../common/refusal";
import type { ServerContext } from "../db/context";
import { atStage, meets } from "../tasks/conditions";

/** From the viewer down to the manager, who must be the viewer or someone under them. */
function trailTo(roster: Roster, fromId: string, managerId: string): Colleague[] {
  const from = roster.members.get(fromId);
  if (!from || !roster.isUnderOrSelf(managerId, fromId)) throw notFound("person");
  if (fromId === managerId) return [from.user];
  const next = roster.directReports(fromId).find(one => roster.isUnderOrSelf(managerId, one.id));
  return [from.user, ...trailTo(roster, next?.id ?? "", managerId)];
}

function talliesBelow({ roster, piles }: Board, managerId: string, calendar: Calendar): Tally[] {
  return [...roster.subtree(managerId)].map(member => piles.heldBy(member.id, calendar));
}

const countDone = prepared((db, given: Calendar & { ids: string[] }) =>
  db
    .selectFrom(through("tasks", "finished_by_assignee_due"))
    .select(["assigneeId", sql<number>`count(*)`.as("count")])
    .where(atStage(Stage.Finished))
    .where(isAmong("assigneeId", given.ids))
    .where(meets({ status: ["done"], due: "today" }, given))
    .groupBy("assigneeId")
);

async function doneTodayBy(
  db: Db,
  people: Member[],
  calendar: Calendar
): Promise<Map<string | null, number>> {
  const rows = await countDone(db, { ...calendar, ids: people.map(person => person.id) });
  return new Map(rows.map(row => [row.assigneeId, row.count]));
}

function isListed({ roster, piles }: Board, { id, user }: Member, calendar: Calendar): boolean {
  return user.active || piles.heldBy(id, calendar).open > 0 || roster.subtree(id).size > 0;
}

function reportOn(
  board: Board,
  { id, user }: Member,
  doneToday: number,
  calendar: Calendar
): Report {
  const own = board.piles.heldBy(id, calendar);
  const { open, overdue, dueToday, notStarted, inProgress, blocked } = own;
  const below = talliesBelow(board, id, calendar);
  const manager = board.roster.members.get(user.managerId ?? "");
  return {
    user,
    manager: personRef(user.managerId, manager?.user.displayName ?? null),
    own: {
      open,
      overdue,
      dueToday,
      notStarted,
      inProgress,
      blocked,
      doneToday,
      oldestOverdueAt: overdue > 0 ? isoTime(own.firstDue) : null,
      nextDueAt: own.nextDue === UNDATED ? null : isoTime(own.nextDue),
    },
    below: below.length > 0 ? { ...sumLoads(below), people: below.length } : null,
    flag: !user.active && open > 0 ? "unassigned-inactive" : null,
  };
}

function needsOwner(
  { roster, piles }: Board,
  viewer: Viewer,
  managerId: string
): Overview["needsOwner"] {
  const leavers = [...roster.subtree(managerId)].filter(member => !member.user.active);
  return {
    unassigned: isSuperadmin(viewer)
      ? piles.heldBy(null, viewer.calendar).open
      : [...piles.createdBy(viewer.id).slips].filter(slip => slip.assigneeId === null).length,
    inactive: sumLoads(leavers.map(member => piles.heldBy(member.id, viewer.calendar))).open,
  };
}

export async function readOverview(
  context: ServerContext,
  viewer: Viewer,
  managerId: string = viewer.id
): Promise<Overview> {
  const { calendar } = viewer;
  const board = await currentBoard(context);
  const trail = trailTo(board.roster, viewer.id, managerId);
  const direct = board.roster.directReports(managerId);
  const done = await doneTodayBy(context.db, direct, calendar);
  const everyone = talliesBelow(board, managerId, calendar);
  return {
    trail,
    totals: sumLoads(everyone),
    reports: direct
      .filter(member => isListed(board, member, calendar))
      .map(member => reportOn(board, member, done.get(member.id) ?? 0, calendar))
      .sort(REPORT_ORDERS.worst),
    needsOwner: needsOwner(board, viewer, managerId),
    ...freshnessOf(everyone, calendar),
  };
}

export async function searchSubtree(
  context: ServerContext,
  viewer: Viewer,
  search: TeamSearch
): Promise<Paged<Report>> {
  const { calendar } = viewer;
  const { managerId = viewer.id, q } = search;
  const board = await currentBoard(context);
  if (!board.roster.isUnderOrSelf(managerId, viewer.id)) throw notFound("person");
  const subtree = board.roster.subtree(managerId);
  const matches = board.roster
    .named(q)
    .filter(member => subtree.has(member) && isListed(board, member, calendar));
  const { items, next } = pageInMemory(matches, { by: { nameKey: "text", id: "text" } }, search);
  const done = await doneTodayBy(context.db, items, calendar);
  return {
    items: items.map(member => reportOn(board, member, done.get(member.id) ?? 0, calendar)),
    next,
  };
}
