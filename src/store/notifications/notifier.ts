import type { Notification, Reminder } from "../../../domain/schemas/notifications";
import type { AlertTray, PhoneAlert } from "../../lib/alertTray.types";
import { clock } from "../../lib/clock";
import { inClockStyle } from "../../lib/clockStyle";
import type { StoredMap } from "../../lib/storedMap";
import { INBOX, linkOf } from "./links";

const IDS_REMEMBERED = 500;

/** Shows each push and reminder once, whether the server or the phone's own clock brings it first. */
export interface Notifier {
  show: (notification: Notification) => Promise<void>;
  /** Makes the phone's schedule equal to this list, touching only what differs. */
  schedule: (reminders: Reminder[]) => Promise<void>;
  /** Leaves nothing of this person's on show or due to ring, and shows nothing more. */
  clear: () => Promise<void>;
}

export interface NotifierOptions {
  tray: AlertTray;
  saved: StoredMap<string[]>;
  /**
   * Shows an alert when the system will not: in a browser tab that is in view, or without
   * permission.
   */
  showInApp: (alert: PhoneAlert) => void;
  onFailure: (error: unknown) => void;
}

function isSame(a: PhoneAlert | undefined, b: PhoneAlert): boolean {
  return a?.fireAt === b.fireAt && a?.title === b.title && a.body === b.body;
}

export function createNotifier({ tray, saved, showInApp, onFailure }: NotifierOptions): Notifier {
  /** The ids that have been shown or given to the phone. One that is no longer pending has rung. */
  let handed = new Set<string>();
  /** Android drops the alarms of an app that is force-stopped, yet still lists them as pending. */
  const setSinceLaunch = new Map<string, PhoneAlert>();
  let cleared = false;
  let queue = saved
    .readAll()
    .then(rows => void (handed = new Set(rows.ids)))
    .then(tray.askPermission)
    .catch(onFailure);

  function enqueue(work: (pending: Map<string, PhoneAlert>) => Promise<void>): Promise<void> {
    queue = queue
      .then(tray.pending)
      .then(pending => work(new Map(pending.map(alert => [alert.id, alert]))))
      .then(() => saved.put({ ids: [...handed].slice(-IDS_REMEMBERED) }))
      .catch(onFailure);
    return queue;
  }

  async function withdraw(id: string): Promise<void> {
    await tray.cancel(id);
    handed.delete(id);
    setSinceLaunch.delete(id);
  }

  return {
    show: ({ id, title, body, ...about }) =>
      enqueue(async pending => {
        if (cleared) return;
        // The phone's clock is behind the server's.
        if (pending.has(id)) await withdraw(id);
        if (handed.has(id)) return;
        const alert = {
          id,
          title: inClockStyle(title),
          body,
          href: linkOf({ id, ...about }) ?? INBOX,
        };
        if (await tray.isAllowed()) await tray.post(alert).catch(() => showInApp(alert));
        else showInApp(alert);
        handed.add(id);
      }),

    schedule: reminders =>
      enqueue(async pending => {
        const wanted = !cleared && (await tray.isAllowed()) ? reminders : [];
        for (const id of pending.keys()) {
          if (!wanted.some(reminder => reminder.id === id)) await withdraw(id);
        }
        for (const { taskId, ...reminder } of wanted) {
          // The phone rings by its own clock, however wrong that is.
          const fireAt = new Date(Date.parse(reminder.fireAt) - clock.skew()).toISOString();
          const alert = {
            ...reminder,
            title: inClockStyle(reminder.title),
            fireAt,
            href: `/task/${taskId}`,
          };
          const hasRung = handed.has(alert.id) && !pending.has(alert.id);
          const isPast = Date.parse(reminder.fireAt) <= clock.now();
          if (hasRung || isPast || isSame(setSinceLaunch.get(alert.id), alert)) continue;
          await tray.post(alert);
          setSinceLaunch.set(alert.id, alert);
          handed.add(alert.id);
        }
      }),

    clear() {
      cleared = true;
      return enqueue(async pending => {
        for (const id of pending.keys()) await withdraw(id);
        await tray.clearShown();
      });
    },
  };
}
