import pLimit from "p-limit";
import type { Settings } from "./settings";

const SMTP_TIMEOUT_MS = 15_000;

export interface Letter {
  to: { name: string; address: string };
  subject: string;
  text: string;
}

export type SendMail = (letter: Letter) => Promise<unknown>;

/** Undefined if the site has no mail server. */
export function smtpSender({ SMTP_URL, MAIL_FROM, PUBLIC_URL }: Settings): SendMail | undefined {
  if (!SMTP_URL || !PUBLIC_URL) return undefined;
  const address = MAIL_FROM ?? `no-reply@${new URL(PUBLIC_URL).hostname}`;
  // A mail server turns away a client that opens many connections at once.
  const limit = pLimit(3);
  return async letter => {
    const { createTransport } = await import("nodemailer");
    const transport = createTransport({
      url: SMTP_URL,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    });
    return limit(() => transport.sendMail({ from: { name: "Team Tasks", address }, ...letter }));
  };
}
