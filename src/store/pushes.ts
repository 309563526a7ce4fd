import { type Href, router } from "expo-router";
import type { LiveLink } from "../api/liveLink";
import { alertTray } from "../lib/alertTray";
import { reportCrash } from "../lib/crashReports";
import { newId } from "../lib/newId";
import { createLivePushGateway } from "../lib/pushGateway";
import { type Notifier, createNotifier } from "./notifier";
import type { Shelf } from "./shelf";
import { showToast } from "./toasts";

export interface Pushes {
  scheduleReminders: Notifier["schedule"];
  /** Removes the registration, then whatever the phone still holds of this person's. */
  end: () => Promise<void>;
}

export function openAlert(href: string): void {
  router.navigate(href as Href);
}

/** The one place that chooses the gateway and the token that it registers. */
export function startPushes(link: LiveLink, shelf: Shelf<string[]>): Pushes {
  const gateway = createLivePushGateway(link);
  const notifier = createNotifier({
    tray: alertTray,
    shelf,
    onFailure: reportCrash,
    showInApp: ({ title, body, href }) =>
      showToast({
        tone: "info",
        message: `${title}: ${body}`,
        action: { label: "Open", onPress: () => openAlert(href) },
      }),
  });
  gateway.onMessage(notifier.show);
  void gateway.register(newId());

  return {
    scheduleReminders: notifier.schedule,
    end: () => gateway.unregister().finally(notifier.clear),
  };
}
