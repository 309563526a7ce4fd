import { uniq } from "es-toolkit/array";
import { sumBy } from "es-toolkit/math";
import { UNDATED } from "../../domain/calendar";
import { isSuperadmin } from "../../domain/roles";
import type { Paged } from "../../domain/schemas/common";
import type {
  Load,
  Overview,
  OverviewQuery,
  OwnLoad,
  Report,
  TeamSearch,
} from "../../domain/schemas/team";
import { isUnfinished } from "../../domain/tasks";
import { REPORT_SORT_KEYS, sumLoads, withMostRoom } from "../../domain/workload";
import { type CountsCache, currentCounts } from "../counts/cache";
import type { Person } from "../counts/orgChart";
import { type Tally, freshnessOf } from "../counts/tally";
import type { ServerContext } from "../db/context";
import { isoDueTime, isoTime } from "../db/isoTime";
import type { Viewer } from "../http/routes";
import { returnTime } from "./away";
import { lastSeenBy } from "./lastSeen";
import { type Branch, chooseRows, findManager, headcountOf, rollUp, rowFor } from "./rollUp";

type LoadBranch = Branch<Load, Tally>;

function ownLoad(tally: Tally): OwnLoad {
  const { open, overdue, dueToday, blocked, doneToday, notStarted, inProgress } = tally;
  return {
    open,
    overdue,
    dueToday,
    blocked,
    doneToday,
    notStarted,
    inProgress,
    oldestOverdueAt: overdue > 0 ? isoTime(tally.firstDue) : null,
    nextDueAt: isoDueTime(tally.nextDue),
  };
}

function needsOwner(
  { groups }: CountsCache,
  viewer: Viewer,
  manager: Person,
  absent: Person[]
): Overview["needsOwner"] {
  const { calendar } = viewer;
  const countUnassigned = (): number =>
    isSuperadmin(viewer)
      ? groups.assignedTo(null).tally(calendar).open
      : groups.unfinishedMadeBy(viewer.id).filter(task => task.assigneeId === null).length;
  const dueWhileAway = (person: Person): number => {
    const returns = returnTime(person, calendar.now);
    if (returns === null || !person.user.active) return 0;
    const { tasks } = person.assigned;
    return tasks.filter(task => isUnfinished(task) && task.dueTime < returns).length;
  };
  const under = absent.filter(person => person !== manager);
  return {
    unassigned: manager.id === viewer.id ? countUnassigned() : 0,
    inactive: sumBy(under, ({ user, assigned }) =>
      user.active ? 0 : assigned.tally(calendar).open
    ),
    away: sumBy(under, dueWhileAway),
  };
}

function nextDueIn({ own, reports }: LoadBranch): number {
  return reports.reduce((soonest, report) => Math.min(soonest, nextDueIn(report)), own.nextDue);
}

export async function readOverview(
  context: ServerContext,
  viewer: Viewer,
  query: OverviewQuery
): Promise<Overview> {
  const { calendar } = viewer;
  const cache = await currentCounts(context);
  const { manager, trail } = findManager(cache.chart, viewer.id, query.managerId);
  const top = rollUp<Load, Tally>(manager, {
    of: person => person.assigned.tally(calendar),
    sum: sumLoads,
    keepsListed: own => own.open > 0,
  });
  const team = cache.chart.selfAndBelow(manager.id);
  const absent = cache.chart.perhapsAbsent.filter(person => team.has(person.id));
  const unowned = needsOwner(cache, viewer, manager, absent);
  const { items, next } = chooseRows(top, query, REPORT_SORT_KEYS[query.sort]);

  const ids = uniq([top, ...top.reports, ...items].map(branch => branch.person.id));
  const lastSeen = await lastSeenBy(context, viewer.id, ids);
  const reportOn = (branch: LoadBranch): Report => ({
    ...rowFor<Load>(cache.chart, branch),
    own: ownLoad(branch.own),
    flag: !branch.person.user.active && branch.own.open > 0 ? "unassigned-inactive" : null,
    awayUntil: isoTime(returnTime(branch.person, calendar.now)),
    lastSeenAt: isoTime(lastSeen.get(branch.person.id) ?? null),
  });
  const direct = new Map(top.reports.map(branch => [branch, reportOn(branch)]));
  const returns = absent.map(person => returnTime(person, calendar.now) ?? UNDATED);
  return {
    trail,
    person: reportOn(top),
    totals: top.below ?? sumLoads([]),
    headcount: headcountOf(top),
    reports: items.map(branch => direct.get(branch) ?? reportOn(branch)),
    next,
    mostRoom: withMostRoom([...direct.values()], calendar.now) ?? null,
    needsOwner: unowned,
    ...freshnessOf([nextDueIn(top), ...returns], calendar),
  };
}

export async function searchSubtree(
  context: ServerContext,
  viewer: Viewer,
  search: TeamSearch
): Promise<Paged<Report>> {
  const query = { ...search, everyone: true, sort: "name" } as const;
  const { reports, next } = await readOverview(context, viewer, query);
  return { items: reports, next };
}
