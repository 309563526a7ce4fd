import { authCalls } from "./auth";
import { noteReach } from "../lib/connection";
import type { Send } from "./call";
import { createCaller } from "./http";
import { serverUrl } from "./serverUrl";

/** For calls that need no sign-in. Any other goes through `useUserSession().server.call`. */
export const callSignedOut: Send = createCaller(serverUrl, noteReach);

export function checkHealth(): Promise<void> {
  return callSignedOut(authCalls.health());
}

/** Every call notes whether the server is within reach, so this one only has to ask. */
export function probeServer(): void {
  checkHealth().catch(() => {});
}
