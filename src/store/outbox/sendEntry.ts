import { authCalls } from "../../api/auth";
import type { Send } from "../../api/call";
import type { Clock } from "../../lib/clock";
import type { OutboxEntry } from "./edits";

export interface Sender {
  call: Send;
  clock: Clock;
  deviceId: string;
}

/** Sends an edit with the key that applies it once, how long it has waited, and where it was made. */
export async function sendEntry(
  { call, clock, deviceId }: Sender,
  entry: OutboxEntry,
  signal?: AbortSignal
): Promise<unknown> {
  // Any answer tells the time, and so whether the device's clock was set while the edit waited.
  if (clock.isUnsureSince(entry.stamp)) await call(authCalls.health());
  const headers = {
    "Idempotency-Key": entry.key,
    "Waited-Ms": String(clock.since(entry.stamp)),
    "Device-Id": deviceId,
  };
  return call({ ...entry.call, headers, signal });
}
