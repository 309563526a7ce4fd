/** A browser has no splash or navigation bar, and keeps the page in its address. */
export function SystemParts(): null {
  return null;
}
