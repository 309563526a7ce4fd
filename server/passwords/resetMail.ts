import type { UserRow } from "../db/tables";
import type { Letter, SendMail } from "../common/mail";
import type { Settings } from "../common/settings";
import type { ServerContext } from "../db/context";
import { issueLink, withdrawLink } from "./resetLinks";
import { accountWith } from "../people/accountWith";

/** The token follows a `#`, which a browser never sends, so no server or proxy can log it. */
function letterTo(
  { email, displayName }: Pick<UserRow, "email" | "displayName">,
  { PUBLIC_URL }: Settings,
  token: string
): Letter {
  return {
    to: { name: displayName, address: email },
    subject: "Reset your Team Tasks password",
    text: `Hello ${displayName},

Open this link to choose a new password for Team Tasks:

${PUBLIC_URL}/app/reset#token=${token}

It works once, within an hour. If you did not ask for it, ignore this
message: your password has not changed.
`,
  };
}

/** Does nothing unless an active account has this address. */
export async function mailResetLink(
  context: ServerContext,
  send: SendMail,
  email: string
): Promise<void> {
  const { db, store, settings, clock } = context;
  const account = accountWith(db, email).where("active", "=", 1);
  const person = await account.executeTakeFirst();
  if (!person) return;
  const token = await store.transact(async tx => {
    // The account may have changed while this waited for its turn to write.
    const [current] = (await tx.executeQuery(account)).rows;
    return current?.id === person.id ? issueLink(tx, person.id, clock()) : undefined;
  });
  if (!token) return;

  try {
    await send(letterTo(person, settings, token));
  } catch (error) {
    // A link that never arrived must not count against the person's share.
    await withdrawLink(db, token);
    throw error;
  }
}
