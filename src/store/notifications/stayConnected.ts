import { AppState } from "react-native";
import { type StoreApi, createStore } from "zustand/vanilla";
import { connectionService } from "../../lib/connectionService";
import { reportCrash } from "../../lib/crashReports";
import type { StoredMap } from "../../lib/storedMap";
import type { PushGateway } from "./pushGateway";

/** One person's switch on this device, so that the next person on a handheld starts with it on. */
export type StayConnected = StoreApi<{ on: boolean }>;

export async function openStayConnected(saved: StoredMap<boolean>): Promise<StayConnected> {
  const { stayConnected = true } = await saved.readAll();
  const setting = createStore(() => ({ on: stayConnected }));
  setting.subscribe(({ on }) => void saved.put({ stayConnected: on }));
  return setting;
}

/** A gateway that goes on delivering in a pocket, for as long as it is registered and switched on. */
export function withConnectionService(
  gateway: PushGateway,
  setting: StayConnected,
  notice: () => string
): PushGateway {
  if (!connectionService.isAvailable) return gateway;
  let stops: (() => void)[] = [];

  // Each return to the app shows the notice again, since notifications may just have been allowed.
  function follow(): void {
    if (!setting.getState().on) connectionService.stop().catch(reportCrash);
    else if (AppState.currentState === "active")
      connectionService.show(notice()).catch(reportCrash);
  }

  return {
    onMessage: gateway.onMessage,
    register(token) {
      const waking = AppState.addEventListener("change", follow);
      stops = [setting.subscribe(follow), () => waking.remove()];
      follow();
      return gateway.register(token);
    },
    async unregister() {
      for (const stop of stops) stop();
      await Promise.all([gateway.unregister(), connectionService.stop().catch(reportCrash)]);
    },
  };
}
