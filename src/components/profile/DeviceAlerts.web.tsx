/** A browser shows alerts inside the page, so it has nothing to set. */
export function DeviceAlerts(): null {
  return null;
}
