import { sql } from "kysely";
import { countOf } from "../../domain/text";
import type { Db } from "../db/store";
import { Refusal } from "../refusal";
import type { Site } from "../site";

const MOST_ATTEMPTS = 10;
const WINDOW_MS = 15 * 60_000;

/**
 * Counts an attempt before it is checked, so that guesses sent together are all counted. The count
 * is kept by subject, not by address, since a whole warehouse shares one address.
 */
export async function countAttempt({ db, clock }: Site, subject: string): Promise<void> {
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
    const wait = countOf(Math.ceil((expiresAt - now) / 60_000), "minute");
    throw new Refusal(429, "too_often", `Too many attempts. Try again in ${wait}.`);
  }
}

export async function forgetAttempts(db: Db, subject: string): Promise<void> {
  await db.deleteFrom("attempts").where("subject", "=", subject).execute();
}
