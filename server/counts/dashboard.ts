import { sumBy } from "es-toolkit/math";
import { isSuperadmin } from "../../domain/roles";
import type { Dashboard } from "../../domain/schemas/taskLists";
import { sumLoads } from "../../domain/workload";
import type { Viewer } from "../http/routes";
import { type Board, holdersSeenBy } from "./board";
import { type Tally, freshnessOf, tallyOf } from "./tally";

/** Everything that the viewer sees, with no task in two tallies. */
function visibleTallies(board: Board, viewer: Viewer): Tally[] {
  const { roster, piles } = board;
  const { id, calendar } = viewer;
  const held = holdersSeenBy(board, viewer).map(holder => piles.heldBy(holder, calendar));
  if (isSuperadmin(viewer)) return held;
  const slips = [...piles.createdBy(id).slips];
  const handedOut = slips.filter(slip => !roster.isUnderOrSelf(slip.assigneeId, id));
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
