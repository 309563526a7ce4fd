import { isSuperadmin } from "../../domain/roles";
import type { Paged } from "../../domain/schemas/common";
import type { AssigneeSearch, Candidate, Load } from "../../domain/schemas/team";
import { holdsWords, searchWords } from "../../domain/text";
import { sumLoads } from "../../domain/workload";
import { currentCounts } from "../counts/cache";
import type { Person } from "../counts/orgChart";
import type { ServerContext } from "../db/context";
import { isoTime } from "../db/isoTime";
import { pageInMemory } from "../db/paging";
import { prepared } from "../db/prepared";
import { isAmong } from "../db/sqlParts";
import type { Viewer } from "../http/routes";
import { selectUsers, toUser } from "../people/users";
import { returnTime } from "./away";
import { lastSeenBy } from "./lastSeen";

const findUsers = prepared((db, { ids }: { ids: string[] }) =>
  selectUsers(db).where(isAmong("users.id", ids))
);

export async function listCandidates(
  context: ServerContext,
  viewer: Viewer,
  search: AssigneeSearch
): Promise<Paged<Candidate>> {
  const { calendar } = viewer;
  const { q = "", managerId, sort } = search;
  const { chart } = await currentCounts(context);
  const team = chart.selfAndBelow(viewer.id);
  const words = searchWords(q);
  const loadOf = ({ assigned }: Person): Load => assigned.tally(calendar);
  const choices = [...chart.people.values()]
    .filter(({ id, user }) => user.active && (isSuperadmin(viewer) || team.has(id)))
    .filter(({ user }) => !managerId || user.managerId === managerId)
    .filter(({ nameKey }) => holdsWords(nameKey, words));
  const { items, next } = pageInMemory(
    choices,
    person => [
      Number(returnTime(person, calendar.now) !== null),
      sort === "load" ? loadOf(person).open : 0,
      person.sortKey,
      person.id,
    ],
    search
  );
  const loads = items.map(person => sumLoads([loadOf(person)]));

  const ids = items.map(person => person.id);
  const rows = new Map((await findUsers(context.db, { ids })).map(row => [row.id, row]));
  const lastSeen = await lastSeenBy(context, viewer.id, ids);
  const candidates = ids.flatMap((id, at): Candidate[] => {
    const [row, load] = [rows.get(id), loads[at]];
    if (!row || !load) return [];
    const awayUntil = isoTime(returnTime(row, calendar.now));
    const lastSeenAt = isoTime(lastSeen.get(id) ?? null);
    return [Object.assign(toUser(row), { load, awayUntil, lastSeenAt })];
  });
  return { items: candidates, next };
}
