import { createHash, randomBytes } from "node:crypto";
import { isAmong } from "../db/sqlParts";
import type { Db } from "../db/store";
import type { UserRow } from "../db/tables";
import { invalid } from "../common/refusal";

const LINK_LIFE_MS = 3_600_000;
const QUOTA_WINDOW_MS = 24 * LINK_LIFE_MS;
const FREE_LINKS_A_DAY = 3;

/** A token is too random to guess, so a fast hash is enough. */
function hashOf(token: string): string {
  return createHash("sha256").update(token).digest("base64url");
}

/**
 * A new token, unless the person has had their share: a few a day, then one whenever the last has
 * expired. Earlier links stay valid, so a stranger's requests never leave them without one.
 */
export async function issueLink(tx: Db, userId: string, now: number): Promise<string | undefined> {
  await tx
    .deleteFrom("resetLinks")
    .where("userId", "=", userId)
    // A link from the future was sent while the clock was ahead.
    .where(eb => eb("sentAt", "<=", now - QUOTA_WINDOW_MS).or("sentAt", ">", now + LINK_LIFE_MS))
    .execute();
  const sent = await tx
    .selectFrom("resetLinks")
    .select("sentAt")
    .where("userId", "=", userId)
    .execute();
  const oneWorks = sent.some(({ sentAt }) => sentAt > now - LINK_LIFE_MS);
  if (oneWorks && sent.length >= FREE_LINKS_A_DAY) return undefined;

  const token = randomBytes(32).toString("base64url");
  await tx
    .insertInto("resetLinks")
    .values({ tokenHash: hashOf(token), userId, sentAt: now })
    .execute();
  return token;
}

export async function accountOfLink(db: Db, token: string, now: number): Promise<UserRow> {
  const account = await db
    .selectFrom("resetLinks")
    .innerJoin("users", "users.id", "resetLinks.userId")
    .selectAll("users")
    .where("tokenHash", "=", hashOf(token))
    .where("sentAt", ">", now - LINK_LIFE_MS)
    .where("sentAt", "<=", now + LINK_LIFE_MS)
    .executeTakeFirst();
  if (!account) throw invalid("token", "This link has expired or was already used");
  return account;
}

export async function withdrawLink(db: Db, token: string): Promise<void> {
  await db.deleteFrom("resetLinks").where("tokenHash", "=", hashOf(token)).execute();
}

export async function voidLinksOf(tx: Db, userIds: string[]): Promise<void> {
  await tx.deleteFrom("resetLinks").where(isAmong("userId", userIds)).execute();
}
