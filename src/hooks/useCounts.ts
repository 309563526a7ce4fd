import { useEffect } from "react";
import type { Dashboard } from "../../domain/schemas/taskLists";
import type { Overview, TeamResults } from "../../domain/schemas/team";
import type { ReadCall } from "../api/call";
import { FIRST_ROWS, overviewCalls } from "../api/overview";
import { taskCalls } from "../api/tasks";
import type { CachedRecord } from "../store/cache/readOptions";
import { useUserSession } from "../store/session/signIn";
import { tickClock } from "./useClock";
import { type Read, useServerData } from "./useServerData";

/** A task is overdue only once its due time has passed, not at it. */
const JUST_AFTER_MS = 50;

/** A row is about 600 bytes, so a busy team's list takes some 20 KB a second however long it is. */
const REST_FOR_EACH_ROW_MS = 30;
const REST_OF_RESULTS_MS = 1000;

function useCounts<Counts extends Dashboard | Overview | TeamResults>(
  call: ReadCall<Counts>,
  restMs?: number
): Read<Counts> {
  const { cache } = useUserSession();
  const read = useServerData(call, { restMs });
  // This is measured between two of the server's times, since the phone's clock may be minutes out.
  const lifeMs = read.data && Date.parse(read.data.nextChangeAt) - Date.parse(read.data.asOf);
  const expiry = lifeMs === undefined ? undefined : read.dataUpdatedAt + lifeMs + JUST_AFTER_MS;

  useEffect(() => {
    if (expiry === undefined) return;
    const timer = setTimeout(() => {
      tickClock();
      cache.refresh("tasks");
    }, expiry - Date.now());
    return () => clearTimeout(timer);
  }, [expiry, cache]);

  return read;
}

/** The Dashboard's counts: refreshed live, every 30 s, when a task falls due, at midnight and on wake. */
export function useDashboard(): Read<Dashboard> {
  return useCounts(taskCalls.dashboard());
}

/** An overview or a period's results, as fresh as the Dashboard unless they are long. Roles 1 to 5. */
export function useTeamCounts<Team extends Overview | TeamResults>(
  call: ReadCall<Team>
): Read<Team> {
  const last = useUserSession().cache.queries.getQueryData<CachedRecord<Team>>(call.key)?.answer;
  const forRows = (last?.reports.length ?? 0) * REST_FOR_EACH_ROW_MS;
  return useCounts(call, forRows + (last && "byDay" in last ? REST_OF_RESULTS_MS : 0));
}

/** The start of the viewer's own overview. */
export function useTeamOverview(): Read<Overview> {
  return useTeamCounts(overviewCalls.overview({ limit: FIRST_ROWS }));
}
