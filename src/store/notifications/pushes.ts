import { type Href, router } from "expo-router";
import { pluralize } from "../../../domain/text";
import type { LiveLink } from "../../api/liveLink";
import { alertTray } from "../../lib/alertTray";
import type { PhoneAlert } from "../../lib/alertTray.types";
import { reportCrash } from "../../lib/crashReports";
import { newId } from "../../lib/newId";
import { createLivePushGateway } from "./pushGateway";
import { ASSIGNED_TO_ME, type Notifier, createNotifier } from "./notifier";
import type { StoredMap } from "../../lib/storedMap";
import { isShowing, showToast } from "../toasts";

export interface Pushes {
  scheduleReminders: Notifier["schedule"];
  /** Removes the registration, then whatever the phone still holds of this person's. */
  end: () => Promise<void>;
}

export function openAlert(href: string): void {
  router.navigate(href as Href);
}

/** Alerts that arrive together share a toast, so that none is pushed out unseen by the next. */
function mergingToasts(): (alert: PhoneAlert) => void {
  const counts = new Map<string, number>();
  return ({ title, body, href }) => {
    const list = href.startsWith("/issue") ? "/issues" : ASSIGNED_TO_ME;
    const earlier = isShowing(list) ? (counts.get(list) ?? 0) : 0;
    counts.set(list, earlier + 1);
    const others = earlier > 0 ? `\n+ ${pluralize(earlier, "more notification")}` : "";
    showToast({
      tone: "info",
      slot: list,
      message: `${title}: ${body}${others}`,
      action: { label: "Open", onPress: () => openAlert(earlier > 0 ? list : href) },
    });
  };
}

/** The one place that chooses the gateway and the token that it registers. */
export function startPushes(link: LiveLink, saved: StoredMap<string[]>): Pushes {
  const gateway = createLivePushGateway(link);
  const notifier = createNotifier({
    tray: alertTray,
    saved,
    onFailure: reportCrash,
    showInApp: mergingToasts(),
  });
  gateway.onMessage(notifier.show);
  void gateway.register(newId());

  return {
    scheduleReminders: notifier.schedule,
    end: () => gateway.unregister().finally(notifier.clear),
  };
}
