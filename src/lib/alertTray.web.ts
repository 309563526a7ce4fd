import type { AlertTray } from "./alertTray.types";

const shown = new Set<Notification>();
const tapListeners = new Set<(href: string) => void>();

async function nothing(): Promise<void> {}

/** The browser's own notifications, for a hidden tab. One in view shows toasts, and none rings later. */
export const alertTray: AlertTray = {
  // A browser asks only after a click, so the inbox and Profile offer it.
  askPermission: nothing,
  isAllowed: async () => document.hidden && window.Notification?.permission === "granted",

  async post({ id, title, body, href }) {
    // With one tag, several hidden tabs show it once.
    const alert = new Notification(title, { body, tag: id });
    shown.add(alert);
    alert.onclose = () => shown.delete(alert);
    alert.onclick = () => {
      window.focus();
      alert.close();
      for (const open of tapListeners) open(href);
    };
  },

  pending: async () => [],
  cancel: nothing,
  clearShown: async () => shown.forEach(alert => alert.close()),
  hasTap: () => false,
  onTap(open) {
    tapListeners.add(open);
    return () => tapListeners.delete(open);
  },
};
