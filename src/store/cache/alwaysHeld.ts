import { hashKey } from "@tanstack/react-query";
import { mayBroadcast } from "../../../domain/broadcasts";
import { leadsPeople } from "../../../domain/roles";
import { broadcastCalls } from "../../api/broadcasts";
import { issueCalls } from "../../api/issues";
import { notificationCalls } from "../../api/notifications";
import { FIRST_ROWS, overviewCalls } from "../../api/overview";
import { routineCalls } from "../../api/routines";
import { teamCalls } from "../../api/teams";
import { holdFirstPage, holdList, holdRecord, holdResult } from "./heldRead";
import { type HeldTasks, syncHeldTasks } from "./heldTasks";

/** Asking the change feed costs little, so it is asked often, and with the phone in a pocket too. */
const BY_FEED = { pollMs: 30_000, inBackground: true };

/** Results cost the server more than counts do, and change slowly. */
const RESULTS = { isFor: leadsPeople, lagMs: 300_000 };

/** What the device always holds. Each entry is kept fresh, and saved in a storage row of its name. */
export const ALWAYS_HELD = {
  own: holdResult<HeldTasks>(
    ["tasks", "own", {}],
    ({ server, viewer, cache }, held) =>
      syncHeldTasks(held, { call: server.call, assigneeId: viewer.id, onReset: cache.startAfresh }),
    { ...BY_FEED, lagMs: 300 }
  ),
  visible: holdResult<HeldTasks>(
    ["tasks", "visible", {}],
    ({ server }, held) => syncHeldTasks(held, { call: server.call }),
    { ...BY_FEED, isFor: leadsPeople, lagMs: 3000, restoredLate: true }
  ),
  assignees: holdList(overviewCalls.assignees({}), { isFor: leadsPeople, lagMs: 120_000 }),
  overview: holdRecord(overviewCalls.overview({ limit: FIRST_ROWS }), { isFor: leadsPeople }),
  resultsToday: holdRecord(overviewCalls.results({ days: 1, limit: FIRST_ROWS }), RESULTS),
  resultsOfWeek: holdRecord(overviewCalls.results({ days: 7, limit: FIRST_ROWS }), RESULTS),
  resultsOfMonth: holdRecord(overviewCalls.results({ days: 30, limit: FIRST_ROWS }), RESULTS),
  routines: holdFirstPage(routineCalls.list(), { isFor: leadsPeople, lagMs: 120_000 }),
  teams: holdList(teamCalls.list({})),
  audiences: holdList(broadcastCalls.teams({}), { isFor: mayBroadcast }),
  broadcasts: holdFirstPage(broadcastCalls.list()),
  issues: holdFirstPage(issueCalls.list()),
  inbox: holdFirstPage(notificationCalls.inbox()),
  unread: holdRecord(notificationCalls.unread(), { lagMs: 300, pollMs: 60_000 }),
};

const ROWS = new Map(Object.entries(ALWAYS_HELD).map(([row, { key }]) => [hashKey(key), row]));

/** The storage row of a cached read, if it is one that is always held. */
export function heldRowOf({ queryHash }: { queryHash: string }): string | undefined {
  return ROWS.get(queryHash);
}
