import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { reportCrash } from "../lib/crashReports";
import { isWaiting } from "./outbox/edits";
import type { Outbox } from "./outbox/outbox";
import { restoreSignIn, useSignIn } from "./session/signIn";

const TASK = "sync";
/** This is the shortest interval that Android or iOS accepts. Either may wait much longer. */
const INTERVAL_MINUTES = 15;
const SENDING_PATIENCE_MS = 20_000;

/** Resolves once nothing waits, or the time is up. Whatever is left goes at the next run. */
function sendWaiting({ store, retry }: Outbox): Promise<void> {
  return new Promise(resolve => {
    const timeUp = setTimeout(finish, SENDING_PATIENCE_MS);
    const unsubscribe = store.subscribe(check);
    function finish(): void {
      clearTimeout(timeUp);
      unsubscribe();
      resolve();
    }
    function check(): void {
      if (!store.getState().entries.some(isWaiting)) finish();
    }
    retry();
    check();
  });
}

/** The system may have started the app for this alone, with no screen. */
async function sync(): Promise<BackgroundTaskResult> {
  await restoreSignIn();
  const userSession = useSignIn.getState().current?.userSession;
  if (userSession) {
    await sendWaiting(userSession.outbox);
    await userSession.pushes.reminders.refresh();
  }
  return BackgroundTaskResult.Success;
}

/**
 * Has the system wake the app now and then while someone is signed in. It does so beside Android's
 * foreground service too, which the system may have ended. Returns how to stop.
 */
export function startBackgroundSync(): () => void {
  defineTask(TASK, sync);
  return useSignIn.subscribe(({ current }, before) => {
    if (Boolean(current) === Boolean(before.current)) return;
    const change = current
      ? registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES })
      : unregisterTaskAsync(TASK);
    change.catch(reportCrash);
  });
}
