import { authCalls } from "../../api/auth";
import { callSignedOut } from "../../api/server";
import { isRejection } from "../../api/serverError";
import { signOutStore } from "../../lib/tokenStore";

/** A keychain entry should stay under 2,048 bytes. */
const MOST_KEPT = 15;

function waitingTokens(): string[] {
  return signOutStore.read()?.split(" ") ?? [];
}

async function keepWaiting(tokens: string[]): Promise<void> {
  if (tokens.length > 0) signOutStore.write(tokens.slice(-MOST_KEPT).join(" "));
  else await signOutStore.clear();
}

async function sendWaiting(): Promise<void> {
  // Read afresh each time, since the device may be given another server while a call is under way.
  for (let [token] = waitingTokens(); token; [token] = waitingTokens()) {
    await callSignedOut(authCalls.signOut(token)).catch((error: unknown) => {
      if (!isRejection(error)) throw error;
    });
    await keepWaiting(waitingTokens().filter(other => other !== token));
  }
}

/** Tells the server of each sign-out that it has not heard of. One that fails waits for the next try. */
export function sendSignOuts(): void {
  sendWaiting().catch(() => {});
}

/** The token is kept only until the server has ended its sign-in, which offline may take a while. */
export async function queueSignOut(refreshToken: string): Promise<void> {
  await keepWaiting([...waitingTokens(), refreshToken]);
  sendSignOuts();
}
