import { serverUrl } from "../lib/serverUrl";
import { noteReach } from "../lib/connection";
import { type Caller, createCaller } from "./http";

/** For calls that need no sign-in. Any other goes through `useShift().server.call`. */
export const callSignedOut: Caller = createCaller(serverUrl, noteReach);

/** Finds out whether the server is within reach. Every call notes that, so this one only has to ask. */
export function probeServer(): void {
  callSignedOut({ path: "/health" }).catch(() => {});
}
