import type { User } from "../../../domain/schemas/people";
import type { LiveLink } from "../../api/liveLink";
import { alertTray } from "../../lib/alertTray";
import { reportCrash } from "../../lib/crashReports";
import { newId } from "../../lib/newId";
import type { StoredMap } from "../../lib/storedMap";
import { createAlertToasts } from "./alertToasts";
import { createNotifier } from "./notifier";
import { createLivePushGateway } from "./pushGateway";
import { type ReminderSchedule, type ReminderSources, keepRemindersScheduled } from "./reminders";
import { type StayConnected, withConnectionService } from "./stayConnected";

export interface Pushes {
  reminders: ReminderSchedule;
  stayConnected: StayConnected;
  /** Takes the person's latest name and toggles. */
  setViewer: (viewer: User) => void;
  /** Stops following changes. What the phone has scheduled still rings. */
  pause: () => void;
  /** Removes the registration, then whatever the phone still holds of this person's. */
  end: () => Promise<void>;
}

export interface PushOptions extends ReminderSources {
  link: LiveLink;
  /** The ids of the alerts that have been shown. */
  saved: StoredMap<string[]>;
  stayConnected: StayConnected;
}

/** The one place that chooses the gateway and the token that it registers. */
export function startPushes({ link, saved, stayConnected, ...sources }: PushOptions): Pushes {
  let viewer = sources.server.session().user;
  const notice = (): string => `Signed in as ${viewer.displayName}`;
  const gateway = withConnectionService(createLivePushGateway(link), stayConnected, notice);
  const toasts = createAlertToasts();
  const notifier = createNotifier({
    tray: alertTray,
    saved,
    onFailure: reportCrash,
    showInApp: toasts.show,
  });
  const reminders = keepRemindersScheduled(sources, () => viewer, notifier.schedule);
  gateway.onMessage(notifier.show);
  void gateway.register(newId());

  function pause(): void {
    reminders.stop();
    toasts.stop();
  }

  return {
    reminders,
    stayConnected,
    setViewer(user) {
      viewer = user;
      void reminders.update();
    },
    pause,
    end: () => gateway.unregister().finally(notifier.clear),
  };
}
