import { useEffect, useRef } from "react";
import { peopleCalls } from "../api/people";
import { keepHeld } from "../store/cache/keepHeld";
import { replaceViewer, useUserSession, useViewer } from "../store/session/signIn";
import { useCalendar } from "./useClock";
import { useServerData } from "./useServerData";

function useAlwaysHeld(): void {
  const userSession = useUserSession();
  const { id, role } = useViewer();
  useEffect(() => keepHeld({ ...userSession, viewer: { id, role } }), [userSession, id, role]);
}

function useFreshViewer(): void {
  const { data, dataUpdatedAt } = useServerData(peopleCalls.me(), {
    saved: false,
    inBackground: true,
  });
  useEffect(() => {
    if (data) replaceViewer(data);
  }, [data, dataUpdatedAt]);
}

function useNewDayRefresh(): void {
  const { cache } = useUserSession();
  const { today } = useCalendar();
  const shownDay = useRef(today);
  useEffect(() => {
    if (shownDay.current !== today) cache.refresh("tasks");
    shownDay.current = today;
  }, [today, cache]);
}

/** What stays up to date for as long as someone is signed in, whichever screen is open. */
export function useKeptInSync(): void {
  useAlwaysHeld();
  useFreshViewer();
  useNewDayRefresh();
}
