import type { FastifyBaseLogger } from "fastify";
import type { Actor } from "../../domain/roles";
import type { User } from "../../domain/schemas/people";
import { type Change, write } from "../db/change";
import type { ServerContext } from "../db/context";
import { forgetAttempts, lockedUntil } from "./attempts";

type Account = Actor & Pick<User, "email" | "displayName">;

/** An address with no account is not logged, since it may be a password typed in the wrong field. */
export async function recordLockout(
  context: ServerContext,
  log: FastifyBaseLogger,
  user: Account | undefined
): Promise<void> {
  log.warn({ email: user?.email }, "Sign-in locked after too many wrong passwords");
  if (!user) return;
  const entry = { action: "user.lock", entityId: user.id, entityName: user.displayName };
  await write(context, user, async ({ audit }) => audit(entry), "server");
}

export async function liftLockout({ tx, now, audit }: Change, user: Account): Promise<void> {
  if (await lockedUntil(tx, user.email, now)) {
    audit({ action: "user.unlock", entityId: user.id, entityName: user.displayName });
  }
  await forgetAttempts(tx, [user.email]);
}
