import { uniq } from "es-toolkit/array";
import { sql } from "kysely";
import { Role } from "../../domain/roles";
import { prepared } from "../db/prepared";
import { isAmong } from "../db/sqlParts";
import type { Db } from "../db/store";
import type { UserRow } from "../db/tables";
import { isBelow } from "../people/lines";
import { activeManagersOf } from "../people/managers";

export type RoutineAssignee = Pick<
  UserRow,
  "id" | "displayName" | "active" | "teamId" | "awayUntil"
>;

const COLUMNS = ["id", "displayName", "active", "teamId", "awayUntil"] as const;

/** Those of these people to whom the owner could give work, if they are active. */
export const findAssignable = prepared((db, given: { ownerId: string; ids: string[] }) =>
  db
    .selectFrom("users")
    .select(COLUMNS)
    .where(isAmong("id", given.ids))
    .where(
      sql<boolean>`(${isBelow("users.id", given.ownerId, "orSelf")}
        or (select role from users as owner where owner.id = ${given.ownerId})
          = ${sql.lit(Role.Superadmin)})`
    )
);

/** The active ones among the owner, the people above them and the Superadmins, in that order. */
export async function standInsFor(db: Db, ownerId: string): Promise<RoutineAssignee[]> {
  const line = [ownerId, ...(await activeManagersOf(db, ownerId)).map(manager => manager.id)];
  const people = await db
    .selectFrom("users")
    .select(COLUMNS)
    .where(eb => eb.or([isAmong("id", line), eb("role", "=", Role.Superadmin)]))
    .where("active", "=", 1)
    .orderBy("createdAt")
    .execute();
  return uniq([...line.flatMap(id => people.filter(person => person.id === id)), ...people]);
}
