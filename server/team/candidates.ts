import { keyBy } from "es-toolkit/array";
import { isSuperadmin } from "../../domain/roles";
import type { Paged } from "../../domain/schemas/common";
import type { User } from "../../domain/schemas/people";
import type { AssigneeSearch, Candidate } from "../../domain/schemas/team";
import { sumLoads } from "../../domain/workload";
import { currentBoard } from "../counts/board";
import { type Sorting, pageInMemory } from "../db/paging";
import type { Viewer } from "../http/routes";
import { selectUsers, toUser } from "../people/users";
import type { ServerContext } from "../db/context";

const SORTINGS: Record<AssigneeSearch["sort"], Sorting> = {
  name: { by: { nameKey: "text", id: "text" } },
  load: { by: { open: "number", nameKey: "text", id: "text" } },
};

export async function listCandidates(
  context: ServerContext,
  viewer: Viewer,
  search: AssigneeSearch
): Promise<Paged<Candidate>> {
  const { roster, piles } = await currentBoard(context);
  const { q, managerId, sort } = search;
  const subtree = roster.subtree(viewer.id);
  const choices = roster
    .named(q)
    .filter(member => isSuperadmin(viewer) || subtree.has(member) || member.id === viewer.id)
    .filter(({ user }) => user.active && (!managerId || user.managerId === managerId))
    .map(({ id, nameKey }) => ({ id, nameKey, open: sort === "load" ? piles.sizeOf(id) : 0 }))
    .sort((a, b) => a.open - b.open);
  const { items, next } = pageInMemory(choices, SORTINGS[sort], search);
  if (items.length === 0) return { items: [], next };

  const rows = await selectUsers(context.db)
    .where(
      "users.id",
      "in",
      items.map(({ id }) => id)
    )
    .execute();
  const users = keyBy(rows.map(toUser), user => user.id);
  const withLoad = (user: User): Candidate =>
    Object.assign(user, { load: sumLoads([piles.heldBy(user.id, viewer.calendar)]) });
  return { items: items.flatMap(({ id }) => users[id] ?? []).map(withLoad), next };
}
