import { sql } from "kysely";
import { isSuperadmin } from "../../domain/roles";
import type { Paged } from "../../domain/schemas/common";
import type { AssigneeSearch, Candidate } from "../../domain/schemas/team";
import { type Sorting, readPage } from "../db/paging";
import { allOf, contains } from "../db/sqlParts";
import type { Db } from "../db/store";
import type { Viewer } from "../http/routes";
import { isBelow } from "../people/lines";
import { selectUsers, toUser } from "../people/users";
import { NO_LOAD, loadsOf } from "./loads";

const SORTINGS: Record<AssigneeSearch["sort"], Sorting> = {
  name: { by: { nameKey: "text", id: "text" } },
  load: { by: { open: "number", nameKey: "text", id: "text" } },
};

export async function listCandidates(
  db: Db,
  viewer: Viewer,
  search: AssigneeSearch
): Promise<Paged<Candidate>> {
  const { q, managerId, sort } = search;
  const people = selectUsers(db)
    .select(
      sql<number>`(select count(*) from tasks where stage = 0 and "assigneeId" = users.id)`.as(
        "open"
      )
    )
    .where("active", "=", 1)
    .where(
      allOf([
        q && contains("users.nameKey", q),
        managerId && sql`users."managerId" = ${managerId}`,
        !isSuperadmin(viewer) && isBelow("users.id", viewer.id, "orSelf"),
      ])
    );
  const { items, next } = await readPage(
    db.selectFrom(people.as("people")).selectAll(),
    SORTINGS[sort],
    search,
    toUser
  );
  if (items.length === 0) return { items: [], next };
  const ids = db
    .selectFrom("users")
    .select("id")
    .where(
      "id",
      "in",
      items.map(person => person.id)
    );
  const loads = await loadsOf(db, ids, viewer.calendar);
  return { items: items.map(user => ({ ...user, load: loads.get(user.id) ?? NO_LOAD })), next };
}
