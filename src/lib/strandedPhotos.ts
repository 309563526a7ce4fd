// Android, short of memory, may close the app behind the camera. No other system does.

/** Opens a picker in a way that lets `strandedPhotos` find its result. */
export function pickFor(_owner: string, pick: () => Promise<string[]>): Promise<string[]> {
  return pick();
}

/** What this person picked while the app was closed. Nobody else is given it. */
export async function strandedPhotos(_owner: string): Promise<string[]> {
  return [];
}
