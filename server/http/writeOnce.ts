import { createHash } from "node:crypto";
import type { FastifyRequest } from "fastify";
import { ErrorCode } from "../../domain/errors";
import { hashPassword } from "../auth/passwordHash";
import { type Change, write } from "../db/change";
import { insertAll } from "../db/insertAll";
import { prepared } from "../db/prepared";
import type { Db } from "../db/store";
import { Refusal, conflict, invalid } from "../common/refusal";
import type { ServerContext } from "../db/context";

const LONGEST_KEY = 200;

const findReceipt = prepared((db, { userId, key }: { userId: string; key: string }) =>
  db
    .selectFrom("receipts")
    .select(["fingerprint", "resultId"])
    .where("userId", "=", userId)
    .where("key", "=", key)
);

async function fingerprintOf({ method, url, body, viewer }: FastifyRequest): Promise<string> {
  const text = JSON.stringify([method, url, body]);
  // A password could be guessed from a fast hash.
  if (text.includes('"password":')) return hashPassword(text, Buffer.from(viewer.id));
  return createHash("sha256").update(text).digest("base64url").slice(0, 22);
}

/**
 * Applies a write once for each `Idempotency-Key`. A repeat is answered by `recall`, which is given
 * the `id` of the first answer and reads the record under today's scope.
 */
export async function writeOnce<Answer extends object | void>(
  context: ServerContext,
  request: FastifyRequest,
  apply: (change: Change) => Promise<Answer>,
  recall: (tx: Db, id: string) => Promise<Answer>
): Promise<Answer> {
  const key = request.headers["idempotency-key"]?.toString();
  if (!key) return write(context, request.viewer, apply);
  if (key.length > LONGEST_KEY) {
    throw invalid("Idempotency-Key", `Idempotency-Key can have at most ${LONGEST_KEY} characters`);
  }
  const userId = request.viewer.id;
  const fingerprint = await fingerprintOf(request);

  return write(context, request.viewer, async change => {
    const [receipt] = await findReceipt(change.tx, { userId, key });
    if (!receipt) {
      const answer = await apply(change);
      const resultId = answer && "id" in answer ? String(answer.id) : null;
      await insertAll(change.tx, "receipts", [{ userId, key, fingerprint, resultId }]);
      return answer;
    }
    if (receipt.fingerprint !== fingerprint) {
      throw conflict("This Idempotency-Key was already used for a different request");
    }
    return recall(change.tx, receipt.resultId ?? "").catch((error: unknown) => {
      if (!(error instanceof Refusal) || error.status !== 404) throw error;
      const message = "This was saved earlier, and you can no longer see it";
      throw new Refusal(404, ErrorCode.AlreadyApplied, message);
    });
  });
}
