import { type Expression, type SelectQueryBuilder, sql } from "kysely";
import { type Actor, isSuperadmin } from "../../domain/roles";
import type { TaskConditions } from "../../domain/taskFilter";
import type { Db } from "../db/store";
import type { Tables } from "../db/tables";
import { inScopeOf } from "./conditions";

// Ways to reach the tasks that a person sees. They differ only in the index that they walk.

export type TaskSource = SelectQueryBuilder<Tables, "tasks", object>;

/** Up to this many people, fetching each one's tasks beats walking the whole company's. */
const SMALL_SUBTREE = 100;

/** The tasks assigned to these people, person by person: SQLite never reorders a cross join. */
export function heldBy(db: Db, people: Expression<{ id: string }>): TaskSource {
  return db
    .selectFrom(sql`${people}`.as("holders"))
    .crossJoin("tasks")
    .where(sql<boolean>`tasks."assigneeId" = holders.id`) as unknown as TaskSource;
}

export function subtreeOf(
  db: Db,
  managerId: string
): SelectQueryBuilder<Tables, "lines", { id: string }> {
  return db.selectFrom("lines").select("personId as id").where("lines.managerId", "=", managerId);
}

/** Together these hold every visible task that the conditions could match. They may overlap. */
export function sourcesFor(
  db: Db,
  viewer: Actor & { reach: number },
  all: TaskConditions[]
): TaskSource[] {
  const visible = db.selectFrom("tasks").where(inScopeOf(viewer));
  const holders = all.flatMap(({ assigneeId }) => assigneeId ?? []);
  const under = all.find(conditions => conditions.under)?.under;

  if (holders.some(holder => holder !== "inactive")) return [visible];
  if (holders.length > 0) {
    const inactive = db.selectFrom("users").select("id").where("active", "=", sql.lit(0));
    return [heldBy(db, inactive).where(inScopeOf(viewer))];
  }
  if (under) return [heldBy(db, subtreeOf(db, under)).where(inScopeOf(viewer))];
  if (isSuperadmin(viewer) || viewer.reach > SMALL_SUBTREE) return [visible];
  return [
    heldBy(db, subtreeOf(db, viewer.id)),
    db.selectFrom("tasks").where("creatorId", "=", viewer.id),
  ];
}
