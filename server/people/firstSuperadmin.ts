import { randomBytes, randomUUID } from "node:crypto";
import { Role } from "../../domain/roles";
import type { Credentials } from "../../domain/schemas/auth";
import { hashPassword } from "../auth/passwordHash";
import { write } from "../db/change";
import type { Db } from "../db/store";
import type { ServerContext } from "../db/context";
import { createUser } from "./accounts";

export function randomPassword(): string {
  return randomBytes(15).toString("base64url");
}

export async function hasPeople(db: Db): Promise<boolean> {
  return Boolean(await db.selectFrom("users").select("id").limit(1).executeTakeFirst());
}

/** On an empty store, makes the first Superadmin and returns how they sign in. */
export async function ensureFirstSuperadmin(
  context: ServerContext
): Promise<Credentials | undefined> {
  if (await hasPeople(context.db)) return undefined;
  const { ADMIN_EMAIL: email = "admin@localhost", ADMIN_PASSWORD: password = randomPassword() } =
    context.settings;
  const admin = { id: randomUUID(), email, displayName: "Administrator", role: Role.Superadmin };
  const passwordHash = await hashPassword(password);
  return write(
    context,
    admin,
    async change => {
      // Another process may have started at the same moment.
      if (await hasPeople(change.tx)) return undefined;
      await createUser(change, { ...admin, passwordHash });
      return { email, password };
    },
    "server"
  );
}
