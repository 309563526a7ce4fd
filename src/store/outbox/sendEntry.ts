import type { BatchedWrite } from "../../../domain/schemas/batch";
import type { EditRefusal } from "../../../domain/schemas/clashes";
import { authCalls } from "../../api/auth";
import { batchCall } from "../../api/batch";
import type { Send } from "../../api/call";
import { ServerError } from "../../api/serverError";
import type { Clock } from "../../lib/clock";
import type { OutboxEntry } from "./edits";

export interface Sender {
  call: Send;
  clock: Clock;
  deviceId: string;
}

/** What came of sending one edit. */
export interface Outcome {
  answer?: unknown;
  failure?: Error;
}

/** Any answer tells the time, and so whether the device's clock was set while the edits waited. */
async function checkClock({ call, clock }: Sender, entries: OutboxEntry[]): Promise<void> {
  if (entries.some(({ stamp }) => clock.isUnsureSince(stamp))) await call(authCalls.health());
}

/** Sends an edit with the key that applies it once, how long it has waited, and where it was made. */
export async function sendEntry(
  sender: Sender,
  entry: OutboxEntry,
  signal?: AbortSignal
): Promise<unknown> {
  await checkClock(sender, [entry]);
  const headers = {
    "Idempotency-Key": entry.key,
    "Waited-Ms": String(sender.clock.since(entry.stamp)),
    "Device-Id": sender.deviceId,
  };
  return sender.call({ ...entry.call, headers, signal });
}

/** Sends edits in one request. The server may stop early, and the edits after that have no outcome. */
export async function sendBatch(sender: Sender, entries: OutboxEntry[]): Promise<Outcome[]> {
  await checkClock(sender, entries);
  const writes = entries.map(
    ({ call: { method, path, body }, key, stamp }) =>
      ({
        method,
        path,
        body,
        idempotencyKey: key,
        waitedMs: sender.clock.since(stamp),
      }) as BatchedWrite
  );
  const headers = { "Device-Id": sender.deviceId };
  const { answers } = await sender.call({ ...batchCall(writes), headers });
  return answers.map(({ status, body }) =>
    status < 300 ? { answer: body } : { failure: new ServerError(status, body as EditRefusal) }
  );
}
