import { noop } from "es-toolkit/function";
import { sql } from "kysely";
import { pluralize } from "../../domain/text";
import type { Db } from "../db/store";
import { Refusal } from "../common/refusal";
import type { ServerContext } from "../db/context";

const MOST_ATTEMPTS = 10;
const WINDOW_MS = 15 * 60_000;

/** Before it is checked, so that guesses sent together to several processes are all counted. */
async function countAttempt({ db, clock }: ServerContext, subject: string): Promise<void> {
  const now = clock();
  const fresh = { count: 1, expiresAt: now + WINDOW_MS };
  const lapsed = sql`attempts."expiresAt" <= ${now}`;
  const { count, expiresAt } = await db
    .insertInto("attempts")
    .values({ subject, ...fresh })
    .onConflict(clash =>
      clash.column("subject").doUpdateSet({
        count: sql`case when ${lapsed} then 1 else attempts.count + 1 end`,
        expiresAt: sql`case when ${lapsed} then excluded."expiresAt" else attempts."expiresAt" end`,
      })
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  if (count > MOST_ATTEMPTS) {
    const wait = pluralize(Math.ceil((expiresAt - now) / 60_000), "minute");
    throw new Refusal(429, "too_often", `Too many attempts. Try again in ${wait}.`);
  }
}

export async function forgetAttempts(db: Db, subject: string): Promise<void> {
  await db.deleteFrom("attempts").where("subject", "=", subject).execute();
}

const lastInLine = new Map<string, Promise<void>>();

/**
 * Runs a check of a password, unless too many have failed. The count is kept by subject, not by
 * address, since a whole warehouse shares one address. One subject's checks take turns, so that
 * right passwords sent together do not add up to too many.
 */
export function limitGuesses(
  context: ServerContext,
  subject: string,
  isRight: () => Promise<boolean>
): Promise<boolean> {
  const outcome = Promise.resolve(lastInLine.get(subject)).then(async () => {
    await countAttempt(context, subject);
    const right = await isRight();
    if (right) await forgetAttempts(context.db, subject);
    return right;
  });
  const turn = outcome.then(noop, noop);
  lastInLine.set(subject, turn);
  return outcome.finally(() => lastInLine.get(subject) === turn && lastInLine.delete(subject));
}
