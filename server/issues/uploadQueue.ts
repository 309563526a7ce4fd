import { finished } from "node:stream/promises";
import { noop } from "es-toolkit/function";
import type { FastifyReply } from "fastify";
import pLimit from "p-limit";
import { Refusal } from "../common/refusal";

/** Each holds up to 2 MB. The others wait unread, so their photos are still in the network. */
export const UPLOADS_AT_ONCE = 8;
export const MOST_UPLOADS_WAITING = 60;
const RETRY_AFTER_SECONDS = 5;

export type QueueUpload = <Result>(
  reply: FastifyReply,
  handle: () => Promise<Result>
) => Promise<Result>;

async function tellToWait(reply: FastifyReply): Promise<never> {
  // An answer that overtakes the upload would reach many clients as a broken connection.
  await finished(reply.request.raw.resume()).catch(noop);
  reply.header("retry-after", RETRY_AFTER_SECONDS);
  const message = "The server is busy with other photos. Send this one again in a few seconds.";
  throw new Refusal(429, "too_often", message);
}

/** Bounds the memory that photos take, however many arrive together. */
export function uploadQueue(): QueueUpload {
  const limit = pLimit(UPLOADS_AT_ONCE);
  return (reply, handle) =>
    limit.pendingCount < MOST_UPLOADS_WAITING ? limit(handle) : tellToWait(reply);
}
