import { createHash } from "node:crypto";
import type { FastifyRequest } from "fastify";
import { ErrorCode } from "../../domain/errors";
import { hashPassword } from "../auth/passwordHash";
import { type Change, type Origin, write } from "../db/change";
import { insertAll } from "../db/insertAll";
import { prepared } from "../db/prepared";
import type { Db } from "../db/store";
import { Refusal, conflict, invalid } from "../common/refusal";
import type { ServerContext } from "../db/context";

const LONGEST_HEADER = 200;
const LONGEST_WAIT_MS = 366 * 86_400_000;

function boundedHeader(request: FastifyRequest, name: string): string | undefined {
  const value = request.headers[name.toLowerCase()]?.toString();
  if (value && value.length > LONGEST_HEADER) {
    throw invalid(name, `${name} can have at most ${LONGEST_HEADER} characters`);
  }
  return value || undefined;
}

/** The sender gives a duration, not a time, so that a device's wrong clock changes nothing. */
function originOf({ clock }: ServerContext, request: FastifyRequest): Origin {
  const waited = Math.round(Number(boundedHeader(request, "Waited-Ms") ?? 0));
  if (Number.isNaN(waited))
    throw invalid("Waited-Ms", "Waited-Ms must be a number of milliseconds");
  return {
    madeAt: waited > 0 ? clock() - Math.min(waited, LONGEST_WAIT_MS) : undefined,
    deviceId: boundedHeader(request, "Device-Id"),
  };
}

/** Writes as the caller, at the time and on the device that their request names. */
export function writeFor<Result>(
  context: ServerContext,
  request: FastifyRequest,
  work: (change: Change) => Promise<Result>
): Promise<Result> {
  return write(context, request.viewer, work, "app", originOf(context, request));
}

function idOf(answer: object | void): string | null {
  return answer && "id" in answer ? String(answer.id) : null;
}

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
 * what `remember` kept of the first answer, and reads the record under today's scope.
 */
export async function writeOnce<Answer extends object | void>(
  context: ServerContext,
  request: FastifyRequest,
  apply: (change: Change) => Promise<Answer>,
  recall: (tx: Db, id: string) => Promise<Answer>,
  remember: (answer: Answer) => string | null = idOf
): Promise<Answer> {
  const key = boundedHeader(request, "Idempotency-Key");
  if (!key) return writeFor(context, request, apply);
  const userId = request.viewer.id;
  const fingerprint = await fingerprintOf(request);

  return writeFor(context, request, async change => {
    const [receipt] = await findReceipt(change.tx, { userId, key });
    if (!receipt) {
      const answer = await apply(change);
      const resultId = remember(answer);
      await insertAll(change.tx, "receipts", [{ userId, key, fingerprint, resultId }]);
      return answer;
    }
    if (receipt.fingerprint !== fingerprint) {
      throw conflict("This Idempotency-Key was already used for a different request", {
        "Idempotency-Key": "Already used",
      });
    }
    return recall(change.tx, receipt.resultId ?? "").catch((error: unknown) => {
      if (!(error instanceof Refusal) || error.status !== 404) throw error;
      const message = "This was saved earlier, and you can no longer see it";
      throw new Refusal(404, ErrorCode.AlreadyApplied, message);
    });
  });
}
