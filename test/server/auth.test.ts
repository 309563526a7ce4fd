import { expect, test } from "vitest";
import { ADMIN, PASSWORD, connect, signIn } from "../support/client";
import { DAY, MINUTE, startCompany, startServer } from "../support/testServer";

const attempt = (server, email, password) =>
  connect(server.url).send("POST", "/auth/login", { email, password });
const refresh = (server, { refreshToken }) =>
  connect(server.url).send("POST", "/auth/refresh", { refreshToken });

test("an email signs in whatever its letter case and stray spaces", async () => {
  const server = await startServer();
  const { status, body } = await attempt(server, "  Admin@Example.TEST ", PASSWORD);
  expect(status).toBe(200);
  expect(body.user).toMatchObject({ email: ADMIN.email, role: 1, active: true });
});

test("a wrong password, an unknown address and a disabled account's wrong password look alike", async () => {
  const { server, admin, picker, lead } = await startCompany();
  await admin.patch(`/admin/users/${picker.id}`, { active: false });
  for (const email of [lead.email, "nobody@example.test", picker.email]) {
    expect(await attempt(server, email, "not the password")).toMatchObject({
      status: 401,
      body: { code: "wrong_credentials", message: "Wrong email or password" },
    });
  }
  expect(await attempt(server, picker.email, PASSWORD)).toMatchObject({
    status: 403,
    body: { code: "account_disabled", message: "Account disabled, contact your administrator" },
  });
});

test("deactivation takes effect on the next request, and reactivation revives no token", async () => {
  const { server, admin, picker } = await startCompany();
  await admin.patch(`/admin/users/${picker.id}`, { active: false });
  expect((await picker.send("GET", "/me")).status).toBe(401);
  expect(await refresh(server, picker.session)).toMatchObject({
    status: 403,
    body: { code: "account_disabled" },
  });

  await admin.patch(`/admin/users/${picker.id}`, { active: true });
  expect((await picker.send("GET", "/me")).status).toBe(401);
  expect((await refresh(server, picker.session)).status).toBe(401);
  expect((await attempt(server, picker.email, PASSWORD)).status).toBe(200);
});

test("an access token lasts 15 minutes, and a refresh token gives a new pair", async () => {
  const server = await startServer();
  const admin = await signIn(server.url, ADMIN);
  server.advance(14 * MINUTE);
  expect((await admin.send("GET", "/me")).status).toBe(200);
  server.advance(MINUTE);
  expect((await admin.send("GET", "/me")).status).toBe(401);

  const { body: renewed } = await refresh(server, admin.session);
  expect(renewed.refreshToken).not.toBe(admin.session.refreshToken);
  expect((await connect(server.url, renewed).get("/me")).id).toBe(admin.id);
});

test("a refresh whose answer was lost can be tried again, hours later too", async () => {
  const server = await startServer();
  const { session } = await signIn(server.url, ADMIN);
  const lost = await refresh(server, session);
  server.advance(DAY / 2);
  const again = await refresh(server, session);
  expect(again.body.refreshToken).toBe(lost.body.refreshToken);
  expect((await refresh(server, again.body)).status).toBe(200);
});

test("a refresh token used after its successor ends that sign-in, and no other", async () => {
  const server = await startServer();
  const { session: first } = await signIn(server.url, ADMIN);
  const otherDevice = await signIn(server.url, ADMIN);
  const { body: second } = await refresh(server, first);
  const { body: third } = await refresh(server, second);
  expect((await refresh(server, first)).status).toBe(401);
  expect((await refresh(server, third)).status).toBe(401);
  expect((await otherDevice.send("GET", "/me")).status).toBe(200);
});

test("a sign-in left unused for 60 days lapses", async () => {
  const server = await startServer();
  const { session } = await signIn(server.url, ADMIN);
  server.advance(60 * DAY);
  expect((await refresh(server, session)).status).toBe(401);
});

test("signing out ends both tokens, and can be repeated", async () => {
  const server = await startServer();
  const admin = await signIn(server.url, ADMIN);
  const signOut = () =>
    admin.send("POST", "/auth/logout", { refreshToken: admin.session.refreshToken });
  expect([(await signOut()).status, (await signOut()).status]).toEqual([204, 204]);
  expect((await admin.send("GET", "/me")).status).toBe(401);
  expect((await refresh(server, admin.session)).status).toBe(401);
});

test("tokens survive a restart, and mean nothing to another company's server", async () => {
  const [server, other] = [await startServer(), await startServer()];
  const admin = await signIn(server.url, ADMIN);
  await server.restart();
  expect((await admin.send("GET", "/me")).status).toBe(200);
  expect(other.context.secret).not.toBe(server.context.secret);
  expect((await connect(other.url, admin.session).send("GET", "/me")).status).toBe(401);
  expect((await refresh(other, admin.session)).status).toBe(401);
});

test("one kind of token does not pass for the other, nor does an altered one", async () => {
  const server = await startServer();
  const { accessToken, refreshToken } = (await signIn(server.url, ADMIN)).session;
  expect((await connect(server.url, { accessToken: refreshToken }).send("GET", "/me")).status).toBe(
    401
  );
  for (const wrong of [accessToken, refreshToken.replace(".0.", ".1."), "", "é"]) {
    expect((await refresh(server, { refreshToken: wrong })).status).toBe(401);
  }
});

test("guessing at one account is throttled, whether or not it exists, and the rest sign in", async () => {
  const { server, lead, picker } = await startCompany();
  for (const email of [lead.email, "nobody@example.test"]) {
    const guesses = await Promise.all(
      Array.from({ length: 14 }, (_, n) => attempt(server, email, `guess ${n}`))
    );
    expect(guesses.filter(guess => guess.status === 401)).toHaveLength(10);
    expect(guesses.filter(guess => guess.status === 429)).toHaveLength(4);
  }
  expect((await attempt(server, lead.email, PASSWORD)).body.message).toBe(
    "Too many attempts. Try again in 15 minutes."
  );
  expect((await attempt(server, picker.email, PASSWORD)).status).toBe(200);
  server.advance(15 * MINUTE);
  expect((await attempt(server, lead.email, PASSWORD)).status).toBe(200);
});

test("three hundred people sign in from one address at shift change, and none is throttled", async () => {
  const server = await startServer();
  const { db } = server.context;
  const admin = await db.selectFrom("users").selectAll().executeTakeFirstOrThrow();
  const shift = Array.from({ length: 300 }, (_, n) => ({
    ...admin,
    id: crypto.randomUUID(),
    email: `picker${n}@example.test`,
    role: 6,
  }));
  await db.insertInto("users").values(shift).execute();
  const answers = await Promise.all(shift.map(({ email }) => attempt(server, email, PASSWORD)));
  expect(new Set(answers.map(answer => answer.status))).toEqual(new Set([200]));
});

test("the real server has no sign-up and nothing of the demo", async () => {
  const server = await startServer();
  const stranger = connect(server.url);
  for (const path of ["/auth/register", "/auth/signup", "/users", "/demo/faults"]) {
    expect((await stranger.send("POST", path, ADMIN)).status).toBe(404);
  }
  expect((await stranger.send("GET", "/demo/accounts")).status).toBe(404);
  expect(await stranger.get("/auth/options")).toEqual({ resetByEmail: false });
});

test("right passwords sent together are never taken for guesses, and wrong ones all count", async () => {
  const server = await startServer();
  const statuses = async password => {
    const answers = await Promise.all(
      Array.from({ length: 25 }, () => attempt(server, ADMIN.email, password))
    );
    return answers.map(answer => answer.status).sort();
  };
  expect(await statuses(ADMIN.password)).toEqual(Array(25).fill(200));
  expect(await statuses("a guess")).toEqual([...Array(10).fill(401), ...Array(15).fill(429)]);
});
