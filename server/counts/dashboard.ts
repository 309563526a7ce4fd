import { sumBy } from "es-toolkit/math";
import { isSuperadmin } from "../../domain/roles";
import type { Dashboard } from "../../domain/schemas/tasks";
import { sumLoads } from "../../domain/workload";
import type { Viewer } from "../http/routes";
import type { Board } from "./board";
import { type Tally, freshnessOf, tallyOf } from "./tally";

/** Everything that the viewer sees, with no task in two tallies. */
function visibleTallies({ roster, piles }: Board, viewer: Viewer): Tally[] {
  const { id, calendar } = viewer;
  if (isSuperadmin(viewer)) {
    return [null, ...roster.members.keys()].map(holder => piles.heldBy(holder, calendar));
  }
  const handedOut = piles.createdBy(id).filter(slip => !roster.isUnderOrSelf(slip.assigneeId, id));
  const held = [viewer, ...roster.subtree(id)].map(person => piles.heldBy(person.id, calendar));
  return [...held, tallyOf(handedOut, calendar)];
}

export function dashboardFor(board: Board, viewer: Viewer): Dashboard {
  const visible = visibleTallies(board, viewer);
  const { overdue, dueToday } = sumLoads(visible);
  const own = board.piles.heldBy(viewer.id, viewer.calendar);
  return {
    overdue,
    dueToday,
    highPriority: sumBy(visible, tally => tally.highPriority),
    highPriorityUnderWay: sumBy(visible, tally => tally.highPriorityUnderWay),
    myTasks: own.notStarted,
    myTasksUnderWay: own.inProgress + own.blocked,
    ...freshnessOf(visible, viewer.calendar),
  };
}
