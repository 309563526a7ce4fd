const HOUR = 3_600_000;
export const DAY = 24 * HOUR;

/** A zone that is not the server's, in which it is now between 02:00 and 04:00, so no midnight is near. */
export function smallHours() {
  const hour = new Date().getUTCHours();
  const ahead = ((2 - hour + 35) % 24) - 11 || 1;
  const midnight = Math.floor((Date.now() + ahead * HOUR) / DAY) * DAY - ahead * HOUR;
  return {
    timezoneId: `Etc/GMT${ahead > 0 ? "-" : "+"}${Math.abs(ahead)}`,
    at: hours => new Date(midnight + hours * HOUR).toISOString(),
  };
}
