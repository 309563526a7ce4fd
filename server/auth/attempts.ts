import { sql } from "kysely";
import pLimit, { type LimitFunction } from "p-limit";
import { pluralize } from "../../domain/text";
import { Refusal } from "../common/refusal";
import type { ServerContext } from "../db/context";
import { isAmong } from "../db/sqlParts";
import type { Db } from "../db/store";

const MOST_ATTEMPTS = 10;
const WINDOW_MS = 15 * 60_000;
/** A count that ends later than this was begun before the clock stepped back, and is void. */
const LATEST_END_MS = WINDOW_MS + 60_000;

/** Counted before the check, so that guesses sent together to several processes all count. */
async function countAttempt({ db, clock }: ServerContext, subject: string): Promise<number> {
  const now = clock();
  const lapsed = sql`attempts."expiresAt" not between ${now + 1} and ${now + LATEST_END_MS}`;
  const { count, expiresAt } = await db
    .insertInto("attempts")
    .values({ subject, count: 1, expiresAt: now + WINDOW_MS })
    .onConflict(taken =>
      taken.column("subject").doUpdateSet({
        count: sql`case when ${lapsed} then 1 else attempts.count + 1 end`,
        expiresAt: sql`case when ${lapsed} then excluded."expiresAt" else attempts."expiresAt" end`,
      })
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  if (count <= MOST_ATTEMPTS) return count;
  const wait = pluralize(Math.ceil((expiresAt - now) / 60_000), "minute");
  throw new Refusal(429, "too_often", `Too many attempts. Try again in ${wait}.`);
}

/** When the subject may try again, or null if they may now. */
export async function lockedUntil(db: Db, subject: string, now: number): Promise<number | null> {
  const lock = await db
    .selectFrom("attempts")
    .select("expiresAt")
    .where("subject", "=", subject)
    .where("count", ">=", MOST_ATTEMPTS)
    .where(eb => eb.between("expiresAt", now + 1, now + LATEST_END_MS))
    .executeTakeFirst();
  return lock?.expiresAt ?? null;
}

export async function forgetAttempts(db: Db, subjects: string[]): Promise<void> {
  await db.deleteFrom("attempts").where(isAmong("subject", subjects)).execute();
}

const queues = new Map<string, { limit: LimitFunction; checks: number }>();

/**
 * Runs a check of a password, unless too many have failed, and calls `onLock` when the last one
 * allowed fails. The count is kept by subject, since a whole warehouse shares one address. One
 * subject's checks run one at a time, so that right passwords sent together never add up to too many.
 */
export function limitGuesses(
  context: ServerContext,
  subject: string,
  isRight: () => Promise<boolean>,
  onLock?: () => Promise<void>
): Promise<boolean> {
  const queue = queues.get(subject) ?? { limit: pLimit(1), checks: 0 };
  queues.set(subject, queue);
  queue.checks += 1;
  const check = async (): Promise<boolean> => {
    const attempt = await countAttempt(context, subject);
    const right = await isRight();
    if (right) await forgetAttempts(context.db, [subject]);
    else if (attempt === MOST_ATTEMPTS) await onLock?.();
    return right;
  };
  return queue.limit(check).finally(() => --queue.checks === 0 && queues.delete(subject));
}
