import { useEffect } from "react";
import type { Dashboard } from "../../domain/schemas/taskLists";
import type { Overview } from "../../domain/schemas/team";
import type { ReadCall } from "../api/call";
import { overviewCalls } from "../api/overview";
import { taskCalls } from "../api/tasks";
import { useUserSession } from "../store/session/signIn";
import { tickClock } from "./useClock";
import { type Read, useServerData } from "./useServerData";

/** A task is overdue only once its due time has passed, not at it. */
const JUST_AFTER_MS = 50;

function useCounts<Counts extends Dashboard | Overview>(call: ReadCall<Counts>): Read<Counts> {
  const { cache } = useUserSession();
  const read = useServerData(call);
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

/** The overview of the viewer, or of a manager under them, as fresh as the Dashboard. Roles 1 to 5. */
export function useTeamOverview(managerId?: string): Read<Overview> {
  return useCounts(overviewCalls.overview({ managerId }));
}
