import { Mutex } from "es-toolkit/promise/mutex";
import { withTimeout } from "es-toolkit/promise/withTimeout";
import { NativeModules } from "react-native";
import service from "react-native-background-actions";
import type { ConnectionService } from "./connectionService.types";

/** Android itself gives a service ten seconds to show its notice. */
const START_PATIENCE_MS = 15_000;

const mutex = new Mutex();

async function exclusively(work: () => Promise<void>): Promise<void> {
  await mutex.acquire();
  await work().finally(() => mutex.release());
}

/** Waits until the service runs, because Android ends an app that stops one before then. */
function start(notice: string): Promise<void> {
  return new Promise((running, refused) => {
    // React Native runs timers, under a wake lock, for as long as a headless task is unfinished.
    const task = (): Promise<void> => new Promise(() => running());
    service
      .start(task, {
        taskName: "connection",
        taskTitle: "Ready for new work",
        taskDesc: notice,
        taskIcon: { name: "notification_icon", type: "drawable" },
        foregroundServiceType: ["specialUse"],
      })
      .catch(refused);
  });
}

/** A foreground service. Expo Go does not contain its native half. */
export const connectionService: ConnectionService = {
  get isAvailable() {
    return Boolean(NativeModules.RNBackgroundActions);
  },

  show: notice =>
    exclusively(async () => {
      if (service.isRunning()) return service.updateNotification({ taskDesc: notice });
      await withTimeout(() => start(notice), START_PATIENCE_MS).catch(async (failure: unknown) => {
        await service.stop();
        throw failure;
      });
    }),

  stop: () =>
    exclusively(async () => {
      if (service.isRunning()) await service.stop();
    }),
};
