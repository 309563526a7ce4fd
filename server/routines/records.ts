import { keyBy, uniq } from "es-toolkit/array";
import { pick } from "es-toolkit/object";
import { sql } from "kysely";
import { type Actor, isSuperadmin } from "../../domain/roles";
import type { Paged, Paging } from "../../domain/schemas/common";
import type { Routine } from "../../domain/schemas/routines";
import { notFound } from "../common/refusal";
import { isoTime } from "../db/isoTime";
import { type Sorting, readPage } from "../db/paging";
import { type Condition, isAmong } from "../db/sqlParts";
import type { Db } from "../db/store";
import type { RoutineRow } from "../db/tables/routines";
import { isBelow } from "../people/lines";
import { scheduleAt } from "./schedule";

const BY_START: Sorting = { by: { startTime: "text", number: "number" } };

/** A routine is seen by its owner and everyone above them. */
export function routineVisibleTo(viewer: Actor): Condition {
  return isSuperadmin(viewer) ? sql`true` : isBelow("routines.ownerId", viewer.id, "orSelf");
}

export function assigneeIdsOf(row: RoutineRow): string[] {
  return JSON.parse(row.assigneeIds) as string[];
}

export async function toRoutines(db: Db, rows: RoutineRow[], now: number): Promise<Routine[]> {
  const ids = uniq(rows.flatMap(row => [row.ownerId, ...assigneeIdsOf(row)]));
  const people = keyBy(
    await db
      .selectFrom("users")
      .select(["id", "displayName", "active"])
      .where(isAmong("id", ids))
      .execute(),
    person => person.id
  );
  const named = (id: string): Routine["owner"] => ({
    id,
    displayName: people[id]?.displayName ?? "",
  });
  return rows.map(row => ({
    ...pick(row, ["id", "title", "description", "priority"]),
    assigneeIds: assigneeIdsOf(row),
    assignees: assigneeIdsOf(row).map(id => ({ ...named(id), active: people[id]?.active === 1 })),
    weekdays: JSON.parse(row.weekdays) as number[],
    ...pick(row, ["startTime", "dueTime", "timeZone", "ownerId"]),
    owner: named(row.ownerId),
    nextStartAt: isoTime(scheduleAt(row, now).nextStartAt),
    createdAt: isoTime(row.createdAt),
    updatedAt: isoTime(row.updatedAt),
  }));
}

export async function toRoutine(db: Db, row: RoutineRow, now: number): Promise<Routine> {
  return (await toRoutines(db, [row], now))[0] as Routine;
}

export async function readRoutineRow(db: Db, viewer: Actor, id: string): Promise<RoutineRow> {
  const row = await db
    .selectFrom("routines")
    .selectAll()
    .where("id", "=", id)
    .where(routineVisibleTo(viewer))
    .executeTakeFirst();
  if (!row) throw notFound("routine");
  return row;
}

export async function readRoutine(
  db: Db,
  viewer: Actor,
  id: string,
  now: number
): Promise<Routine> {
  return toRoutine(db, await readRoutineRow(db, viewer, id), now);
}

export async function listRoutines(
  db: Db,
  viewer: Actor,
  paging: Paging,
  now: number
): Promise<Paged<Routine>> {
  const visible = db.selectFrom("routines").selectAll().where(routineVisibleTo(viewer));
  const { items, next } = await readPage(visible, BY_START, paging, row => row);
  return { items: await toRoutines(db, items, now), next };
}
