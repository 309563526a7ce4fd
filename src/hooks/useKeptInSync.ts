import { useQuery } from "@tanstack/react-query";
import { useEffect, useRef } from "react";
import { peopleCalls } from "../api/people";
import type { Stamped } from "../store/cache/cache";
import { OWN_TASKS_KEY, type OwnTasks, catchUp } from "../store/cache/ownTasks";
import { replaceViewer, useUserSession } from "../store/session/signIn";
import { useCalendar } from "./useClock";
import { useServerData } from "./useServerData";

function useOwnTasksCopy(): void {
  const { personId, server, outbox, cache } = useUserSession();
  useQuery({
    queryKey: OWN_TASKS_KEY,
    meta: { saved: true },
    notifyOnChangeProps: [],
    async queryFn(): Promise<Stamped<OwnTasks>> {
      const editsSent = outbox.editsSent();
      const copy = cache.queries.getQueryData<Stamped<OwnTasks>>(OWN_TASKS_KEY)?.answer;
      const feed = { call: server.call, personId, onReset: cache.startAfresh };
      return { editsSent, answer: await catchUp(copy, feed) };
    },
  });
}

function useFreshViewer(): void {
  const { data, dataUpdatedAt } = useServerData(peopleCalls.me(), { saved: false });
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

/** What stays up to date for the whole of a shift, whichever screen is open. */
export function useKeptInSync(): void {
  useOwnTasksCopy();
  useFreshViewer();
  useNewDayRefresh();
}
