import { once } from "node:events";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

/** A real SMTP server on loopback that demands a sign-in. Set `refusing` to make it turn mail away. */
export async function openMailbox() {
  const mailbox = { url: "", letters: [], refusing: false, close: undefined };
  const smtp = new SMTPServer({
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    closeTimeout: 100,
    onAuth: ({ username, password }, _session, done) =>
      password === "p@ss" ? done(null, { user: username }) : done(new Error("Wrong password")),
    async onData(stream, { envelope }, done) {
      const letter = await simpleParser(stream);
      if (mailbox.refusing) return done(new Error("Mailbox unavailable"));
      const link = /^http\S+#token=(\S+)$/m.exec(letter.text);
      const recipients = envelope.rcptTo.map(({ address }) => address);
      mailbox.letters.push({ ...letter, recipients, link: link[0], token: link[1] });
      done();
    },
  });
  await once(smtp.listen(0, "127.0.0.1"), "listening");
  mailbox.url = `smtp://mailer:p%40ss@127.0.0.1:${smtp.server.address().port}`;
  mailbox.close = () => new Promise(resolve => smtp.close(resolve));
  return mailbox;
}
