import { type AliasedRawBuilder, type Expression, sql } from "kysely";
import type { Calendar } from "../../domain/calendar";
import type { Load, OwnLoad } from "../../domain/schemas/team";
import { viewConditions } from "../../domain/taskFilter";
import type { Db } from "../db/store";
import { Stage, isoTime } from "../db/tables";
import { atStage, meets } from "../tasks/conditions";
import { countWhere, nextDue } from "../tasks/counts";
import { heldBy } from "../tasks/sources";

export const NO_LOAD: Load = { open: 0, overdue: 0, dueToday: 0 };

type People = Expression<{ id: string }>;

function loadColumns(calendar: Calendar): AliasedRawBuilder<number, keyof Load>[] {
  return [
    sql<number>`count(*)`.as("open"),
    countWhere(viewConditions("overdue", ""), calendar).as("overdue"),
    countWhere(viewConditions("dueToday", ""), calendar).as("dueToday"),
  ];
}

const holderId = sql<string>`holders.id`;

export async function loadsOf(
  db: Db,
  people: People,
  calendar: Calendar
): Promise<Map<string, Load>> {
  const rows = await heldBy(db, people)
    .where(atStage(Stage.Unfinished))
    .select([holderId.as("id"), ...loadColumns(calendar)])
    .groupBy(holderId)
    .execute();
  return new Map(rows.map(({ id, ...load }) => [id, load]));
}

export async function ownLoadsOf(
  db: Db,
  people: People,
  calendar: Calendar
): Promise<(id: string) => OwnLoad> {
  const unfinished = await heldBy(db, people)
    .where(atStage(Stage.Unfinished))
    .select([
      holderId.as("id"),
      ...loadColumns(calendar),
      countWhere({ status: ["open"] }, calendar).as("notStarted"),
      countWhere({ status: ["in_progress"] }, calendar).as("inProgress"),
      countWhere({ status: ["blocked"] }, calendar).as("blocked"),
      sql<number>`min(tasks."dueAt")`.as("firstDue"),
      nextDue(calendar).as("nextDue"),
    ])
    .groupBy(holderId)
    .execute();
  const done = await heldBy(db, people)
    .where(atStage(Stage.Finished))
    .where(meets({ status: ["done"], due: "today" }, calendar, Stage.Finished))
    .select([holderId.as("id"), sql<number>`count(*)`.as("count")])
    .groupBy(holderId)
    .execute();
  const doneToday = new Map(done.map(row => [row.id, row.count]));
  const byId = new Map(unfinished.map(row => [row.id, row]));
  return id => {
    const row = byId.get(id);
    const { open, overdue, dueToday } = row ?? NO_LOAD;
    return {
      open,
      overdue,
      dueToday,
      notStarted: row?.notStarted ?? 0,
      inProgress: row?.inProgress ?? 0,
      blocked: row?.blocked ?? 0,
      doneToday: doneToday.get(id) ?? 0,
      oldestOverdueAt: row?.overdue ? isoTime(row.firstDue) : null,
      nextDueAt: isoTime(row?.nextDue ?? null),
    };
  };
}

export async function loadsBelow(
  db: Db,
  people: People,
  calendar: Calendar
): Promise<Map<string, Load & { nextDue: number | null }>> {
  const rows = await db
    .selectFrom(sql`${people}`.as("holders"))
    .crossJoin("lines")
    .crossJoin("tasks")
    .where("lines.managerId", "=", holderId)
    .where("lines.depth", ">", sql.lit(0))
    .whereRef("tasks.assigneeId", "=", "lines.personId")
    .where(atStage(Stage.Unfinished))
    .select([holderId.as("id"), ...loadColumns(calendar), nextDue(calendar).as("nextDue")])
    .groupBy(holderId)
    .execute();
  return new Map(rows.map(({ id, ...load }) => [id, load]));
}
