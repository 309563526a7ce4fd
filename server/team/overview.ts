import { sql } from "kysely";
import type { Paged } from "../../domain/schemas/common";
import type { Colleague } from "../../domain/schemas/people";
import type { Overview, Report, TeamSearch } from "../../domain/schemas/team";
import { REPORT_ORDERS, sumLoads, wholeLoad } from "../../domain/workload";
import { readPage } from "../db/paging";
import { allOf, contains } from "../db/sqlParts";
import type { Db } from "../db/store";
import { Stage } from "../db/tables";
import type { Viewer } from "../http/routes";
import { isBelow } from "../people/lines";
import { BY_NAME, type NamedUserRow, personRef, selectUsers, toColleague } from "../people/users";
import { notFound } from "../refusal";
import { atStage, inScopeOf } from "../tasks/conditions";
import { freshness } from "../tasks/counts";
import { heldBy } from "../tasks/sources";
import { NO_LOAD, loadsBelow, ownLoadsOf } from "./loads";

/** From the viewer down to the manager, who must be the viewer or someone under them. */
async function trailTo(db: Db, viewer: Viewer, managerId: string): Promise<Colleague[]> {
  const trail = await db
    .selectFrom("lines")
    .crossJoin("users")
    .selectAll("users")
    .whereRef("users.id", "=", "lines.managerId")
    .where("personId", "=", managerId)
    .where(isBelow("lines.managerId", viewer.id, "orSelf"))
    .orderBy("depth", "desc")
    .execute();
  if (trail.length === 0) throw notFound("person");
  return trail.map(toColleague);
}

async function reportsFor(
  db: Db,
  { calendar }: Viewer,
  people: NamedUserRow[]
): Promise<{ reports: Report[]; dueTimes: (number | null)[] }> {
  if (people.length === 0) return { reports: [], dueTimes: [] };
  const ids = db
    .selectFrom("users")
    .select("id")
    .where(
      "id",
      "in",
      people.map(person => person.id)
    );
  const ownLoad = await ownLoadsOf(db, ids, calendar);
  const below = await loadsBelow(db, ids, calendar);
  const reports = people.map((person): Report => {
    const own = ownLoad(person.id);
    const { open, overdue, dueToday } = below.get(person.id) ?? NO_LOAD;
    return {
      user: toColleague(person),
      manager: personRef(person.managerId, person.managerName),
      own,
      below: person.reach > 0 ? { open, overdue, dueToday, people: person.reach } : null,
      flag: !person.active && own.open > 0 ? "unassigned-inactive" : null,
    };
  });
  return {
    reports: reports.filter(({ user, own, below }) => user.active || own.open > 0 || below),
    dueTimes: [
      ...reports.map(({ own }) => (own.nextDueAt ? Date.parse(own.nextDueAt) : null)),
      ...[...below.values()].map(load => load.nextDue),
    ],
  };
}

export async function readOverview(
  db: Db,
  viewer: Viewer,
  managerId: string = viewer.id
): Promise<Overview> {
  const trail = await trailTo(db, viewer, managerId);
  const direct = db
    .selectFrom("lines")
    .select("personId")
    .where("lines.managerId", "=", managerId)
    .where("depth", "=", sql.lit(1));
  const { reports, dueTimes } = await reportsFor(
    db,
    viewer,
    await selectUsers(db).where("users.id", "in", direct).execute()
  );
  const count = sql<number>`count(*)`.as("count");
  const unassigned = await db
    .selectFrom("tasks")
    .select(count)
    .where(atStage(Stage.Unfinished))
    .where("assigneeId", "is", null)
    .where(inScopeOf(viewer))
    .executeTakeFirstOrThrow();
  const inactive = await heldBy(
    db,
    db
      .selectFrom("users")
      .select("id")
      .where("active", "=", sql.lit(0))
      .where(isBelow("users.id", managerId))
  )
    .select(count)
    .where(atStage(Stage.Unfinished))
    .executeTakeFirstOrThrow();
  return {
    trail,
    totals: sumLoads(reports.map(wholeLoad)),
    reports: reports.sort(REPORT_ORDERS.worst),
    needsOwner: { unassigned: unassigned.count, inactive: inactive.count },
    ...freshness(viewer.calendar, dueTimes),
  };
}

export async function searchSubtree(
  db: Db,
  viewer: Viewer,
  search: TeamSearch
): Promise<Paged<Report>> {
  const { managerId = viewer.id, q } = search;
  await trailTo(db, viewer, managerId);
  const matches = selectUsers(db).where(
    allOf([q && contains("users.nameKey", q), isBelow("users.id", managerId)])
  );
  const { items, next } = await readPage(matches, BY_NAME, search, row => row);
  return { items: (await reportsFor(db, viewer, items)).reports, next };
}
