import { describe, expect, onTestFinished, test, vi } from "vitest";
import { ADMIN, PASSWORD, connect, hire } from "../support/client";
import { openMailbox } from "../support/mailbox";
import { DAY, HOUR, MINUTE, startServer } from "../support/testServer";

const NEW_PASSWORD = "a brand new password";

async function startWithMail(env = {}) {
  const mailbox = await openMailbox();
  onTestFinished(mailbox.close);
  const server = await startServer({
    env: { SMTP_URL: mailbox.url, PUBLIC_URL: "https://tasks.example.test/", ...env },
  });
  const admin = await server.signIn(ADMIN);
  const picker = await hire(server.url, admin, "Pia Picker", 6);
  // A kept-alive connection would not survive the restarts below.
  const post = (path, body, headers = {}) =>
    connect(server.url).send("POST", path, body, { Connection: "close", ...headers });
  const forgot = (email = picker.email, headers?) => post("/auth/forgot", { email }, headers);
  return {
    server,
    mailbox,
    admin,
    picker,
    forgot,
    reset: (token, password = NEW_PASSWORD) => post("/auth/reset", { token, password }),
    signInStatus: async password =>
      (await post("/auth/login", { email: picker.email, password })).status,
    /** A server that stops first finishes the mail in hand. */
    async allMail() {
      await server.restart();
      return mailbox.letters;
    },
    async nextLetter(email?, headers?) {
      const count = mailbox.letters.length;
      await forgot(email, headers);
      await vi.waitUntil(() => mailbox.letters.length > count, { timeout: 30_000 });
      return mailbox.letters.at(-1);
    },
  };
}

describe("Forgot password", () => {
  test("the mailed link sets a new password once, and signs every device out", async () => {
    const { admin, picker, nextLetter, reset, signInStatus } = await startWithMail();
    const letter = await nextLetter("  Pia.Picker@EXAMPLE.test ");
    expect(letter.recipients).toEqual([picker.email]);
    expect(letter.from.value[0].address).toBe("no-reply@tasks.example.test");

    expect((await reset(letter.token, "short")).body.fields).toHaveProperty("password");
    expect((await reset(letter.token)).status).toBe(204);

    expect(await signInStatus(PASSWORD)).toBe(401);
    expect(await signInStatus(NEW_PASSWORD)).toBe(200);
    expect((await picker.send("GET", "/me")).status).toBe(401);
    expect(await reset(letter.token, "yet another one")).toMatchObject({
      status: 400,
      body: { fields: { token: "This link has expired or was already used" } },
    });
    expect(await admin.all(`/audit?actorId=${picker.id}`)).toContainEqual(
      expect.objectContaining({ action: "user.password_change", before: null, after: null })
    );
  });

  test("of two uses of a link at the same moment, one succeeds", async () => {
    const { nextLetter, reset } = await startWithMail();
    const { token } = await nextLetter();
    const answers = await Promise.all([reset(token), reset(token, "the other password")]);
    expect(answers.map(answer => answer.status).sort()).toEqual([204, 400]);
  });

  test("the link comes from PUBLIC_URL, with its token in the fragment and not in the store", async () => {
    const { server, nextLetter, reset } = await startWithMail({ MAIL_FROM: "it@example.test" });
    const elsewhere = { Host: "elsewhere.test", "X-Forwarded-Host": "elsewhere.test" };
    const { link, token, from } = await nextLetter(undefined, elsewhere);
    expect(link).toBe(`https://tasks.example.test/app/reset#token=${token}`);
    expect(from.value[0].address).toBe("it@example.test");

    const rows = await server.context.db.selectFrom("resetLinks").selectAll().execute();
    expect(JSON.stringify(rows)).not.toContain(token);
    expect((await reset(rows[0].tokenHash)).status).toBe(400);
  });

  test("a link works for an hour", async () => {
    const { server, nextLetter, reset } = await startWithMail();
    const older = await nextLetter();
    server.advance(MINUTE);
    const newer = await nextLetter();
    server.advance(HOUR - MINUTE);
    expect((await reset(older.token)).status).toBe(400);
    expect((await reset(newer.token)).status).toBe(204);
  });

  test("a link dies with the password, the address or the account, and stays dead", async () => {
    const { admin, picker, nextLetter, reset } = await startWithMail();
    const edit = fields => admin.patch(`/admin/users/${picker.id}`, fields);
    const events = [
      () => picker.post("/me/password", { currentPassword: PASSWORD, password: PASSWORD }),
      () => edit({ password: PASSWORD }),
      () => edit({ email: "moved@example.test" }).then(() => edit({ email: picker.email })),
      () => edit({ active: false }).then(() => edit({ active: true })),
      async () => reset((await nextLetter()).token),
    ];
    for (const happen of events) {
      const { token } = await nextLetter();
      await happen();
      expect((await reset(token)).status, String(happen)).toBe(400);
    }
    const { token } = await nextLetter();
    await edit({ displayName: "Pia Packer" });
    expect((await reset(token)).status).toBe(204);
  });

  test("an unknown, a deactivated and an active address get the same answer", async () => {
    const { server, admin, picker, forgot, allMail } = await startWithMail();
    const leaver = await hire(server.url, admin, "Lou Leaver", 6);
    await admin.patch(`/admin/users/${leaver.id}`, { active: false });
    for (const email of ["nobody@example.test", leaver.email, picker.email]) {
      expect(await forgot(email)).toMatchObject({ status: 204, body: "" });
    }
    expect((await allMail()).flatMap(letter => letter.recipients)).toEqual([picker.email]);
  });

  test("a flood of requests sends three letters, then one an hour, and locks nobody out", async () => {
    const { server, forgot, allMail, reset, signInStatus } = await startWithMail();
    async function flood() {
      const answers = await Promise.all(Array.from({ length: 20 }, () => forgot()));
      expect(new Set(answers.map(answer => answer.status))).toEqual(new Set([204]));
      return allMail();
    }
    expect(await flood()).toHaveLength(3);
    expect(await signInStatus(PASSWORD)).toBe(200);
    server.advance(HOUR);
    expect(await flood()).toHaveLength(4);
    server.advance(DAY);
    const letters = await flood();
    expect(letters).toHaveLength(7);
    expect((await reset(letters[4].token)).status).toBe(204);
  });

  test("a reset lets in a person whom wrong guesses had locked out", async () => {
    const { nextLetter, reset, signInStatus } = await startWithMail();
    await Promise.all(Array.from({ length: 10 }, () => signInStatus("a wrong guess")));
    expect(await signInStatus(PASSWORD)).toBe(429);
    await reset((await nextLetter()).token);
    expect(await signInStatus(NEW_PASSWORD)).toBe(200);
  });

  test("mail that the SMTP server refuses changes no answer and uses up no share", async () => {
    const { mailbox, forgot, allMail, nextLetter, reset } = await startWithMail();
    mailbox.refusing = true;
    for (let tries = 0; tries < 3; tries++) expect((await forgot()).status).toBe(204);
    expect(await allMail()).toEqual([]);
    mailbox.refusing = false;
    expect((await reset((await nextLetter()).token)).status).toBe(204);
  });

  test("a typed name stays text in the letter and its headers", async () => {
    const { admin, picker, nextLetter } = await startWithMail();
    const { displayName } = await admin.patch(`/admin/users/${picker.id}`, {
      displayName: 'Zoë <b>"Z"</b>, x@example.test\r\nBcc: y@example.test',
    });
    const letter = await nextLetter();
    expect(letter.recipients).toEqual([picker.email]);
    expect(letter.to.value).toEqual([{ name: displayName, address: picker.email }]);
    expect(letter.headers.has("bcc")).toBe(false);
    expect(letter.html).toBe(false);
    expect(letter.text).toContain(`Hello ${displayName},`);
  });

  test("with no SMTP server it is not offered, and makes no link", async () => {
    const { server, forgot, allMail } = await startWithMail({ SMTP_URL: "" });
    expect((await connect(server.url).get("/auth/options")).resetByEmail).toBe(false);
    expect((await forgot()).status).toBe(204);
    expect(await allMail()).toEqual([]);
    expect(await server.context.db.selectFrom("resetLinks").selectAll().execute()).toEqual([]);
  });
});

describe("Change password", () => {
  const change = (person, currentPassword, headers?) =>
    person.send("POST", "/me/password", { currentPassword, password: NEW_PASSWORD }, headers);

  test("it keeps this device signed in and signs out the others", async () => {
    const { server, picker, signInStatus } = await startWithMail();
    const otherDevice = await server.signIn(picker);
    expect((await change(picker, PASSWORD)).status).toBe(204);
    expect((await picker.send("GET", "/me")).status).toBe(200);
    expect((await otherDevice.send("GET", "/me")).status).toBe(401);
    expect([await signInStatus(PASSWORD), await signInStatus(NEW_PASSWORD)]).toEqual([401, 200]);
  });

  test("a wrong current password is a fault of its field, and guessing is throttled", async () => {
    const { picker, signInStatus } = await startWithMail();
    for (let guess = 0; guess < 10; guess++) {
      expect(await change(picker, "a wrong guess")).toMatchObject({
        status: 400,
        body: { fields: { currentPassword: "That is not your current password" } },
      });
    }
    expect((await change(picker, PASSWORD)).status).toBe(429);
    expect(await signInStatus(PASSWORD)).toBe(200);
  });

  test("a repeat with the same key succeeds and changes it once", async () => {
    const { admin, picker } = await startWithMail();
    const key = { "Idempotency-Key": "once" };
    expect((await change(picker, PASSWORD, key)).status).toBe(204);
    expect((await change(picker, PASSWORD, key)).status).toBe(204);
    const entries = await admin.all(`/audit?entityId=${picker.id}`);
    expect(entries.filter(entry => entry.action === "user.password_change")).toHaveLength(1);
  });
});
