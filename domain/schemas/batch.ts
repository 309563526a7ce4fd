import { z } from "zod";
import { LIMITS } from "../limits";

/** With no dots or escapes, a path cannot lead to signing in, to the admin calls or to another batch. */
const RECORD_PATH = /^\/(tasks|routines|issues|broadcasts|notifications|team)(\/[\w-]{1,40}){0,3}$/;

const batchedWriteSchema = z.strictObject({
  method: z.enum(["POST", "PUT", "PATCH", "DELETE"]),
  path: z
    .string()
    .regex(
      RECORD_PATH,
      "A path must be under /tasks, /routines, /issues, /broadcasts, /notifications or /team"
    ),
  body: z.record(z.string(), z.unknown()).optional(),
  idempotencyKey: z.string().regex(/^[!-~]+$/, "An idempotencyKey must be ASCII, with no spaces"),
  waitedMs: z.number().optional(),
});
export type BatchedWrite = z.infer<typeof batchedWriteSchema>;

export const batchSchema = z.strictObject({
  writes: z
    .array(batchedWriteSchema)
    .min(1, "Send at least one write")
    .max(LIMITS.writesPerBatch, `Send at most ${LIMITS.writesPerBatch} writes at once`),
});

export const batchAnswersSchema = z.object({
  /** One for each write that was tried, in order. `body` is null for a 204. */
  answers: z.array(z.object({ status: z.number(), body: z.unknown() })),
});
export type BatchAnswers = z.infer<typeof batchAnswersSchema>;
