import { setImmediate as nextTurn } from "node:timers/promises";
import { pick } from "es-toolkit/object";
import { type BatchAnswers, batchAnswersSchema, batchSchema } from "../../domain/schemas/batch";
import type { Routes } from "./routes";

const SHARED_HEADERS = ["authorization", "time-zone", "device-id"];
/** A move answers with every task, so a batch of moves could otherwise answer with megabytes. */
const ENOUGH_ANSWER_BYTES = 128 * 1024;

/** Each write goes through its own route as a request of its own, so no check is made twice or missed. */
export const batchRoutes: Routes = app => {
  const schema = {
    summary: "Make several writes in order, up to the first that fails",
    body: batchSchema,
    response: { 200: batchAnswersSchema },
  };
  app.post("/batch", { schema }, async ({ body: { writes }, headers, ip }) => {
    const arrivedAt = performance.now();
    const answers: BatchAnswers["answers"] = [];
    let answerBytes = 0;
    for (const { method, path, body, idempotencyKey, waitedMs } of writes) {
      const { statusCode: status, rawPayload } = await app.inject({
        method,
        url: path,
        body,
        remoteAddress: ip,
        headers: {
          ...pick(headers, SHARED_HEADERS),
          "idempotency-key": idempotencyKey,
          // It has also waited for the writes before it.
          ...(waitedMs !== undefined && { "waited-ms": waitedMs + performance.now() - arrivedAt }),
        },
      });
      answers.push({ status, body: status === 204 ? null : JSON.parse(rawPayload.toString()) });
      answerBytes += rawPayload.length;
      if (status >= 300 || answerBytes > ENOUGH_ANSWER_BYTES) break;
      await nextTurn();
    }
    return { answers };
  });
};
