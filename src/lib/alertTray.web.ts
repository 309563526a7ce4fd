import type { AlertTray } from "./alertTray.types";

async function nothing(): Promise<void> {}

/** A browser tab cannot ring later, so it is never allowed, and pushes show as toasts. */
export const alertTray: AlertTray = {
  askPermission: nothing,
  isAllowed: async () => false,
  post: nothing,
  pending: async () => [],
  cancel: nothing,
  clearShown: nothing,
  hasTap: () => false,
  onTap: () => nothing,
};
