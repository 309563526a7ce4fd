import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { generate } from "selfsigned";
import { expect, onTestFinished, test } from "vitest";
import { ADMIN, connect } from "../support/client";
import { scratchFolder, serving } from "../support/command";
import { eventually } from "../support/liveSocket";
import { openMailbox } from "../support/mailbox";

async function secureMailbox(secure) {
  const { private: key, cert } = await generate([{ name: "commonName", value: "Test mail" }], {
    keyType: "ec",
    algorithm: "sha256",
    extensions: [{ name: "subjectAltName", altNames: [{ type: 7, ip: "127.0.0.1" }] }],
  });
  const mailbox = await openMailbox({ key, cert, secure });
  onTestFinished(mailbox.close);
  const NODE_EXTRA_CA_CERTS = join(scratchFolder(), "mail.pem");
  writeFileSync(NODE_EXTRA_CA_CERTS, cert);
  return { mailbox, trusting: { SMTP_URL: mailbox.url, NODE_EXTRA_CA_CERTS } };
}

async function askForLink(env) {
  const server = await serving({ PUBLIC_URL: "https://tasks.example.test", ...env });
  await connect(server.url).post("/auth/forgot", { email: ADMIN.email });
  return server;
}

test.for([
  ["STARTTLS", false],
  ["TLS from the start", true],
])("a reset link reaches a mail server that requires %s and a login", async ([, secure]) => {
  const { mailbox, trusting } = await secureMailbox(secure);
  const server = await askForLink(trusting);
  await eventually(() => expect(mailbox.letters).toMatchObject([{ secure: true }]));
  const { token } = mailbox.letters[0];
  const account = await connect(server.url).post("/auth/reset/check", { token });
  expect(account.email).toBe(ADMIN.email);
});

test("an untrusted certificate or a refused login sends nothing, and is logged without the password", async () => {
  const { mailbox, trusting } = await secureMailbox(false);
  for (const [env, saying] of [
    [{ SMTP_URL: mailbox.url }, /self.signed certificate/],
    [{ ...trusting, SMTP_URL: mailbox.url.replace("p%40ss", "hunter2") }, /Invalid login/],
  ]) {
    const server = await askForLink(env);
    await eventually(() => expect(server.output).toMatch(saying));
    expect(server.output).not.toMatch(/hunter2|p@ss|p%40ss/);
  }
  expect(mailbox.letters).toEqual([]);
});

test("with requireTLS, nothing is sent to a mail server that offers none", async () => {
  const mailbox = await openMailbox();
  onTestFinished(mailbox.close);
  const server = await askForLink({ SMTP_URL: `${mailbox.url}?requireTLS=true` });
  await eventually(() => expect(server.output).toMatch(/STARTTLS/));
  expect(mailbox.letters).toEqual([]);
});
