/** Whether a person is at work, as the people above them see it. */
export interface Presence {
  awayUntil: string | null;
  lastSeenAt: string | null;
}

/** "Last seen" is rounded down to this, so that it tells who is there and not what they did when. */
export const LAST_SEEN_STEP_MS = 5 * 60_000;

const SILENT_AFTER_MS = 60 * 60_000;

export function isAway({ awayUntil }: Pick<Presence, "awayUntil">, now: number): boolean {
  return awayUntil !== null && Date.parse(awayUntil) > now;
}

function wasSeenWithin(span: number, { lastSeenAt }: Presence, now: number): boolean {
  return lastSeenAt !== null && now - Date.parse(lastSeenAt) <= span;
}

/** An open app calls every minute, so it was seen in this five-minute step or the one before. */
export function isConnected(person: Presence, now: number): boolean {
  return wasSeenWithin(2 * LAST_SEEN_STEP_MS, person, now);
}

/** Anyone active can be chosen for work, but only someone who is there is put forward. */
export function mayBeSuggested(person: Presence, now: number): boolean {
  return !isAway(person, now) && wasSeenWithin(SILENT_AFTER_MS, person, now);
}
