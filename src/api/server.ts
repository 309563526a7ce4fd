import { authCalls } from "./auth";
import { BRIEF_GAP_MS, noteOutage, noteReach } from "../lib/connection";
import type { Call } from "./call";
import { createCaller } from "./http";
import { isUnanswered } from "./serverError";
import { serverUrl } from "./serverUrl";

const send = createCaller(serverUrl, noteReach);

/** For calls that need no sign-in. Any other goes through `useUserSession().server.call`. */
export async function callSignedOut<Answer>(call: Call<Answer>): Promise<Answer> {
  const startedAt = performance.now();
  try {
    return await send<Answer>(call);
  } catch (error) {
    // A call that hung before it failed has already sat out any brief gap.
    if (isUnanswered(error) && performance.now() - startedAt > BRIEF_GAP_MS) noteOutage();
    throw error;
  }
}

export function checkHealth(): Promise<void> {
  return callSignedOut(authCalls.health());
}

/** Every call notes whether the server is within reach, so this one only has to ask. */
export function probeServer(): void {
  checkHealth().catch(() => {});
}
