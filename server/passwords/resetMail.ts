import { randomUUID } from "node:crypto";
import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { Semaphore } from "es-toolkit/promise";
import type { UserRow } from "../db/tables";
import type { Settings } from "../settings";
import type { Site } from "../site";
import { issueLink, withdrawLink } from "./resetLinks";

const SUBJECT = "Reset your Team Tasks password";
const SMTP_PATIENCE_MS = 15_000;

// A mail server turns away a client that opens many connections at once.
const smtpTurns = new Semaphore(3);

type Recipient = Pick<UserRow, "email" | "displayName">;

/** The token follows a `#`, which a browser never sends, so no server or proxy can log it. */
function letterTo({ displayName }: Recipient, { PUBLIC_URL }: Settings, token: string): string {
  return `Hello ${displayName},

Open this link to choose a new password for Team Tasks:

${PUBLIC_URL}/app/reset#token=${token}

It works once, within an hour. If you did not ask for it, ignore this
message: your password has not changed.
`;
}

async function send(settings: Settings, to: Recipient, text: string): Promise<void> {
  const { demo, SMTP_URL, MAIL_FROM, PUBLIC_URL = "" } = settings;
  if (demo) {
    await mkdir(demo.mailFolder, { recursive: true });
    const file = join(demo.mailFolder, `${Date.now()}-${randomUUID()}.txt`);
    return writeFile(file, `To: ${to.email}\nSubject: ${SUBJECT}\n\n${text}`);
  }
  const { createTransport } = await import("nodemailer");
  await createTransport({
    url: SMTP_URL,
    connectionTimeout: SMTP_PATIENCE_MS,
    greetingTimeout: SMTP_PATIENCE_MS,
    socketTimeout: SMTP_PATIENCE_MS,
  }).sendMail({
    from: { name: "Team Tasks", address: MAIL_FROM ?? `no-reply@${new URL(PUBLIC_URL).hostname}` },
    to: { name: to.displayName, address: to.email },
    subject: SUBJECT,
    text,
  });
}

/** Does nothing unless an active account has this address. */
export async function mailResetLink(site: Site, email: string): Promise<void> {
  const { db, store, settings, clock } = site;
  const account = db
    .selectFrom("users")
    .select(["id", "email", "displayName"])
    .where("email", "=", email)
    .where("active", "=", 1);
  const person = await account.executeTakeFirst();
  if (!person) return;
  const token = await store.transact(async tx => {
    // The account may have changed while this waited for its turn to write.
    const [current] = (await tx.executeQuery(account)).rows;
    return current?.id === person.id ? issueLink(tx, person.id, clock()) : undefined;
  });
  if (!token) return;

  await smtpTurns.acquire();
  try {
    await send(settings, person, letterTo(person, settings, token));
  } catch (error) {
    // A link that never arrived must not count against the person's share.
    await withdrawLink(db, token);
    throw error;
  } finally {
    smtpTurns.release();
  }
}
