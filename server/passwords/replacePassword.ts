import { write } from "../db/change";
import { setPassword } from "./setPassword";
import { randomPassword } from "../people/firstSuperadmin";
import type { ServerContext } from "../db/context";
import { hashPassword } from "../auth/passwordHash";
import { accountWith } from "../people/accountWith";

/** Sets a random password and returns it, for the `reset-password` command. */
export async function replacePassword(context: ServerContext, email: string): Promise<string> {
  const account = accountWith(context.db, email);
  const user = await account.executeTakeFirst();
  if (!user) throw new Error(`No account has the address ${email}`);
  if (!user.active) throw new Error(`${email} is deactivated. A Superadmin can reactivate it`);
  const password = randomPassword();
  const passwordHash = await hashPassword(password);
  await write(context, user, change => setPassword(change, user, passwordHash), "server");
  return password;
}
