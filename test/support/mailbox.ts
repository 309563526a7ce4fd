import { once } from "node:events";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

/**
 * A real SMTP server on loopback that demands a sign-in, and with a key and certificate in `tls`
 * takes it only over TLS. Set `refusing` to make it turn mail away.
 */
export async function openMailbox(tls?) {
  const mailbox = { url: "", letters: [], refusing: false, close: undefined };
  const smtp = new SMTPServer({
    ...(tls ?? { disabledCommands: ["STARTTLS"], allowInsecureAuth: true }),
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth: ({ username, password }, _session, done) =>
      password === "p@ss" ? done(null, { user: username }) : done(new Error("Wrong password")),
    async onData(stream, { envelope, secure }, done) {
      const letter = await simpleParser(stream);
      if (mailbox.refusing) return done(new Error("Mailbox unavailable"));
      const link = /^http\S+#token=(\S+)$/m.exec(letter.text);
      const recipients = envelope.rcptTo.map(({ address }) => address);
      mailbox.letters.push({ ...letter, recipients, secure, link: link[0], token: link[1] });
      done();
    },
  });
  // A client that refuses the certificate hangs up in the middle of the handshake.
  smtp.on("error", () => {});
  await once(smtp.listen(0, "127.0.0.1"), "listening");
  mailbox.url = `${tls?.secure ? "smtps" : "smtp"}://mailer:p%40ss@127.0.0.1:${smtp.server.address().port}`;
  mailbox.close = () => new Promise(resolve => smtp.close(resolve));
  return mailbox;
}
