import { sumBy } from "es-toolkit/math";
import { isSuperadmin } from "../../domain/roles";
import type { Dashboard } from "../../domain/schemas/taskLists";
import { sumLoads } from "../../domain/workload";
import type { Viewer } from "../http/routes";
import type { CountsCache } from "./cache";
import { type Tally, freshnessOf, tallyOf } from "./tally";

/** Everything that the viewer sees, with no task in two tallies. */
function visibleTallies({ chart, groups }: CountsCache, viewer: Viewer): Tally[] {
  const { id, calendar } = viewer;
  const team = isSuperadmin(viewer) ? chart.people : chart.selfAndBelow(id);
  const rest = isSuperadmin(viewer)
    ? groups.assignedTo(null).tally(calendar)
    : tallyOf(
        groups.unfinishedMadeBy(id).filter(task => !team.has(task.assigneeId ?? "")),
        calendar
      );
  return [...team.values()].map(person => person.assigned.tally(calendar)).concat(rest);
}

export function dashboardFor(cache: CountsCache, viewer: Viewer): Dashboard {
  const visible = visibleTallies(cache, viewer);
  const { overdue, dueToday } = sumLoads(visible);
  const highPriorityBlocked = sumBy(visible, tally => tally.highPriorityBlocked);
  const own = cache.groups.assignedTo(viewer.id).tally(viewer.calendar);
  return {
    overdue,
    dueToday,
    highPriority: sumBy(visible, tally => tally.highPriority),
    highPriorityUnderWay:
      sumBy(visible, tally => tally.highPriorityInProgress) + highPriorityBlocked,
    highPriorityBlocked,
    myTasks: own.notStarted,
    myTasksUnderWay: own.inProgress + own.blocked,
    myTasksBlocked: own.blocked,
    ...freshnessOf(
      visible.map(tally => tally.nextDue),
      viewer.calendar
    ),
  };
}
