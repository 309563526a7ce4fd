import { useEffect, useSyncExternalStore } from "react";
import { Platform } from "react-native";
import type { Task } from "../../domain/schemas/tasks";
import { isUnfinished } from "../../domain/tasks";
import { notificationCalls } from "../api/notifications";
import { alertTray } from "../lib/alertTray";
import { clock } from "../lib/clock";
import { openAlert } from "../store/notifications/pushes";
import { useUserSession, useViewer } from "../store/session/signIn";
import { useEditsOver } from "./useOutbox";
import { usePagedList } from "./useServerData";

function endsReminders(change: Partial<Task>, viewerId: string): boolean {
  const { deleted, status, dueAt, assigneeId = viewerId } = change;
  const finished = status !== undefined && !isUnfinished({ status });
  return deleted === true || finished || dueAt !== undefined || assigneeId !== viewerId;
}

/** Hands the server's upcoming reminders to the phone, and opens whichever alert is tapped. */
export function usePhoneAlerts(): void {
  const { pushes, personId } = useUserSession();
  const { pushEnabled, pushReminders } = useViewer();
  // Only the first page: its 50 soonest stay within the 64 that iOS keeps.
  const read = usePagedList(notificationCalls.reminders(), {
    enabled: Platform.OS !== "web",
  });
  const edits = useEditsOver<Partial<Task>>(read, "task");
  const { data: reminders, dataUpdatedAt } = read;
  const wanted = pushEnabled && pushReminders;
  const skew = useSyncExternalStore(clock.subscribe, clock.skew);

  useEffect(() => {
    if (!reminders) return;
    // A task finished in a dead spot must not ring, though the server has not heard yet.
    const ended = new Set(
      edits
        .filter(edit => !edit.creates && endsReminders(edit.shown, personId))
        .flatMap(edit => edit.about)
    );
    void pushes.scheduleReminders(reminders.filter(({ taskId }) => wanted && !ended.has(taskId)));
  }, [reminders, dataUpdatedAt, edits, wanted, skew, pushes, personId]);

  useEffect(() => alertTray.onTap(openAlert), []);
}
