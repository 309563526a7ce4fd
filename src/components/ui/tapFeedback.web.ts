/** A browser has no tap to feel. */
export async function giveTapFeedback(): Promise<void> {}
