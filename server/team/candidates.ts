import { keyBy } from "es-toolkit/array";
import { isSuperadmin } from "../../domain/roles";
import type { Paged } from "../../domain/schemas/common";
import type { AssigneeSearch, Candidate } from "../../domain/schemas/team";
import { foldText } from "../../domain/text";
import { sumLoads } from "../../domain/workload";
import { currentBoard } from "../counts/board";
import { type Sorting, pageInMemory } from "../db/paging";
import type { Viewer } from "../http/routes";
import { selectUsers, toUser } from "../people/users";
import type { Site } from "../site";

const SORTINGS: Record<AssigneeSearch["sort"], Sorting> = {
  name: { by: { nameKey: "text", id: "text" } },
  load: { by: { open: "number", nameKey: "text", id: "text" } },
};

export async function listCandidates(
  site: Site,
  viewer: Viewer,
  search: AssigneeSearch
): Promise<Paged<Candidate>> {
  const { roster, piles } = await currentBoard(site);
  const { q = "", managerId, sort } = search;
  const typed = foldText(q);
  const choices = [...roster.members.values()]
    .filter(({ user, nameKey }) => user.active && nameKey.includes(typed))
    .filter(({ user }) => !managerId || user.managerId === managerId)
    .filter(({ id }) => isSuperadmin(viewer) || roster.isUnderOrSelf(id, viewer.id))
    .map(({ id, nameKey }) => {
      const tally = piles.heldBy(id, viewer.calendar);
      return { id, nameKey, open: tally.open, tally };
    });
  const { items, next } = pageInMemory(choices, SORTINGS[sort], search);
  if (items.length === 0) return { items: [], next };

  const rows = await selectUsers(site.db)
    .where(
      "users.id",
      "in",
      items.map(({ id }) => id)
    )
    .execute();
  const users = keyBy(rows.map(toUser), user => user.id);
  return {
    items: items.flatMap(({ id, tally }) =>
      users[id] ? { ...users[id], load: sumLoads([tally]) } : []
    ),
    next,
  };
}
