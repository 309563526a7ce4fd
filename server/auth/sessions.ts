import { createHmac, randomUUID, timingSafeEqual } from "node:crypto";
import { normalEmail } from "../../domain/emails";
import type { FastifyBaseLogger } from "fastify";
import type { Actor } from "../../domain/roles";
import type { Credentials } from "../../domain/schemas/auth";
import { type Change, write } from "../db/change";
import { prepared } from "../db/prepared";
import { Refusal, accountDisabled, notSignedIn } from "../common/refusal";
import type { ServerContext } from "../db/context";
import { limitGuesses } from "./attempts";
import { recordLockout } from "./lockout";
import { isPassword } from "./passwordHash";
import { accountWith } from "../people/accountWith";

const IDLE_LIFE_MS = 60 * 24 * 3_600_000;
/** Lapsed sign-ins are cleared after a day, so an older one suggests that the clock is wrong. */
const LONGEST_CREDIBLE_LAPSE_MS = 2 * 24 * 3_600_000;
/** The cleaner runs every hour, and believes the clock once it has held for this many runs. */
export const RUNS_UNTIL_BELIEVED = 24;

/** One device's sign-in. Each refresh moves it on a generation. */
export interface Grant {
  userId: string;
  sessionId: string;
  generation: number;
}

export interface SignedIn extends Actor {
  sessionId: string;
  displayName: string;
  teamId: string | null;
  timeZone: string | null;
  reach: number;
  scopeVersion: string;
}

export function refreshTokenFor({ secret }: ServerContext, grant: Grant): string {
  const claim = `${grant.userId}.${grant.sessionId}.${grant.generation}`;
  return `${claim}.${createHmac("sha256", secret).update(`refresh ${claim}`).digest("base64url")}`;
}

function grantIn(context: ServerContext, token: string): Grant | undefined {
  const [userId = "", sessionId = "", generation] = token.split(".");
  const grant = { userId, sessionId, generation: Number(generation) };
  const [given, genuine] = [Buffer.from(token), Buffer.from(refreshTokenFor(context, grant))];
  return given.length === genuine.length && timingSafeEqual(given, genuine) ? grant : undefined;
}

const findSession = prepared((db, { sessionId }: { sessionId: string }) =>
  db
    .selectFrom("sessions")
    .innerJoin("users", "users.id", "sessions.userId")
    .select(["users.id", "sessions.id as sessionId", "role", "displayName", "teamId"])
    .select(["timeZone", "reach", "scopeVersion"])
    .where("sessions.id", "=", sessionId)
);

/** Read on every request, so that a deactivation or a change of role takes effect on the next. */
export async function whoHolds(
  { db }: ServerContext,
  sessionId: string
): Promise<SignedIn | undefined> {
  return (await findSession(db, { sessionId }))[0];
}

function wrongCredentials(): Refusal {
  return new Refusal(401, "wrong_credentials", "Wrong email or password");
}

export async function signIn(
  context: ServerContext,
  { email, password }: Credentials,
  log: FastifyBaseLogger
): Promise<Grant> {
  const account = accountWith(context.db, email);
  const user = await account.executeTakeFirst();
  const known = await limitGuesses(
    context,
    user?.email ?? normalEmail(email),
    () => isPassword(user?.passwordHash, password),
    () => recordLockout(context, log, user)
  );
  if (!known || !user) throw wrongCredentials();

  return write(context, user, async ({ tx, now, audit }) => {
    // The account may have changed while the password was being checked.
    const [current] = (await tx.executeQuery(account)).rows;
    if (current?.passwordHash !== user.passwordHash) throw wrongCredentials();
    if (!current.active) throw accountDisabled();
    const session = { id: randomUUID(), userId: user.id, generation: 0 };
    await tx
      .insertInto("sessions")
      .values({ ...session, expiresAt: now + IDLE_LIFE_MS })
      .execute();
    audit({
      action: "auth.sign_in",
      entityType: "user",
      entityId: user.id,
      entityName: user.displayName,
    });
    return { userId: user.id, sessionId: session.id, generation: 0 };
  });
}

export async function endSession(
  { db, store }: ServerContext,
  userId: string,
  id: string
): Promise<void> {
  await db.deleteFrom("sessions").where("id", "=", id).execute();
  store.announce([{ topic: "sessions", to: [userId] }]);
}

/**
 * The token before the current one still answers, with the current one: its first answer may have
 * been lost on the way. An older one can only be a copy, and ends the sign-in.
 */
export async function refresh(context: ServerContext, token: string): Promise<Grant> {
  const grant = grantIn(context, token);
  if (!grant) throw notSignedIn();
  const { userId, sessionId, generation } = grant;
  const renewed = await context.db
    .updateTable("sessions")
    .set({ generation: generation + 1, expiresAt: context.clock() + IDLE_LIFE_MS })
    .where("id", "=", sessionId)
    .where("generation", "in", [generation, generation + 1])
    .where("expiresAt", ">", context.clock())
    .executeTakeFirst();
  if (renewed.numUpdatedRows > 0) return { ...grant, generation: generation + 1 };

  const session = await context.db
    .selectFrom("sessions")
    .selectAll()
    .where("id", "=", sessionId)
    .executeTakeFirst();
  // One that has only lapsed is left for the cleaner, in case the clock is wrong.
  if (session && ![generation, generation + 1].includes(session.generation)) {
    await endSession(context, userId, sessionId);
  } else if (session && session.expiresAt < context.clock() - LONGEST_CREDIBLE_LAPSE_MS) {
    // A device signs out when its refresh is refused, but waits after a 503.
    const message = "The server's clock seems to be wrong. Try again later, or sign in again.";
    throw new Refusal(503, "clock_in_doubt", message);
  }
  const user = context.db.selectFrom("users").select("active").where("id", "=", userId);
  throw (await user.executeTakeFirst())?.active === 0 ? accountDisabled() : notSignedIn();
}

export async function signOut(context: ServerContext, token: string): Promise<void> {
  const grant = grantIn(context, token);
  if (grant) await endSession(context, grant.userId, grant.sessionId);
}

/** Signs a person out on every device, or on every other one. */
export async function signOutEverywhere(
  { tx, announce }: Change,
  userId: string,
  exceptSessionId: string = ""
): Promise<void> {
  await tx
    .deleteFrom("sessions")
    .where("userId", "=", userId)
    .where("id", "!=", exceptSessionId)
    .execute();
  announce({ topic: "sessions", to: [userId] });
}

/**
 * Makes the hourly job that clears lapsed sign-ins. It goes by the earliest time of its last day's
 * runs, so that a clock that is ahead for less than a day ends none. A start may come with the
 * wrong clock, so the audit log's latest time stands in for the runs before it.
 */
export async function lapsedSessionCleaner({
  db,
  clock,
}: ServerContext): Promise<() => Promise<void>> {
  const logged = await db
    .selectFrom("audit")
    .select("at")
    .orderBy("seq", "desc")
    .limit(1)
    .execute();
  let times = logged.map(entry => entry.at);
  return async () => {
    times = [...times.slice(-RUNS_UNTIL_BELIEVED), clock()];
    await db
      .deleteFrom("sessions")
      .where("expiresAt", "<=", Math.min(...times))
      .execute();
    await db.deleteFrom("attempts").where("expiresAt", "<=", clock()).execute();
  };
}
