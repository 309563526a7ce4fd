import { once } from "node:events";
import { connect as dial } from "node:net";
import { text } from "node:stream/consumers";
import autocannon from "autocannon";
import { range } from "es-toolkit";
import { expect, onTestFinished, test, vi } from "vitest";
import WebSocket from "ws";
import { LARGEST_BODY } from "../../server/http/errors";
import { REQUESTS_PER_MINUTE } from "../../server/http/rateLimits";
import { MESSAGES_PER_MINUTE, SOCKETS_PER_SIGN_IN } from "../../server/live/routes";
import { ADMIN, connect, hire } from "../support/client";
import { eventually, openLive } from "../support/liveSocket";
import { MINUTE, startServer } from "../support/testServer";

/** The limiter's minute stands still too, however slow the machine. */
async function startStill() {
  vi.useFakeTimers({ toFake: ["Date"] });
  onTestFinished(() => void vi.useRealTimers());
  const server = await startServer();
  return { server, admin: await server.signIn(ADMIN), stranger: connect(server.url) };
}

/** How many answers had each status. */
async function burst(url, amount, token) {
  const headers = { authorization: `Bearer ${token}` };
  const { statusCodeStats } = await autocannon({ url, amount, headers, timeout: 60 });
  return Object.fromEntries(
    Object.entries(statusCodeStats).map(([status, { count }]) => [status, count])
  );
}

const TOO_OFTEN = {
  status: 429,
  headers: { "retry-after": "60" },
  body: { code: "too_often", message: "Too many requests. Try again in 1 minute." },
};

test("one person's burst passes up to the limit, then gets 429 for a minute and holds up nobody else", async () => {
  const { server, admin } = await startStill();
  const picker = await hire(server.url, admin, "Pia Picker", 6);
  const token = picker.session.accessToken;
  expect(await burst(`${server.url}/dashboard`, 2000, token)).toEqual({ 200: 2000 });
  const rest = REQUESTS_PER_MINUTE - 2000;
  expect(await burst(`${server.url}/me`, rest + 10, token)).toEqual({ 200: rest, 429: 10 });

  expect(await picker.send("POST", "/issues", {})).toMatchObject(TOO_OFTEN);
  expect(await admin.get("/me")).toMatchObject({ id: admin.id });
  vi.advanceTimersByTime(MINUTE);
  expect(await picker.get("/me")).toMatchObject({ id: picker.id });
}, 300_000);

test("bad tokens and unknown paths are limited, and lock nobody at that address out", async () => {
  const { server, admin, stranger } = await startStill();
  const answers = await burst(`${server.url}/me`, REQUESTS_PER_MINUTE + 10, "expired");
  expect(answers).toEqual({ 401: REQUESTS_PER_MINUTE, 429: 10 });
  expect(await stranger.send("GET", "/nowhere")).toMatchObject(TOO_OFTEN);
  expect(await admin.get("/me")).toMatchObject({ id: admin.id });
  expect(await server.signIn(ADMIN)).toMatchObject({ id: admin.id });
});

test("calls that need no sign-in, new sockets among them, are limited by address", async () => {
  const { server, admin, stranger } = await startStill();
  await burst(`${server.url}/auth/options`, REQUESTS_PER_MINUTE, "");
  expect(await stranger.send("POST", "/auth/login", ADMIN)).toMatchObject(TOO_OFTEN);
  await expect(openLive(server.url, admin)).rejects.toThrow(/429/);
  const throughProxy = { "X-Forwarded-For": "192.0.2.7" };
  expect(await stranger.get("/health", throughProxy)).toEqual({ ok: true });
});

test("a socket that says too much is closed, and so is the oldest of too many", async () => {
  const { server, admin } = await startStill();
  const chatty = await openLive(server.url, admin);
  range(MESSAGES_PER_MINUTE).forEach(() => chatty.say({ type: "unregister" }));
  const wordy = new WebSocket(`${server.url.replace("http", "ws")}/live`);
  await once(wordy, "open");
  wordy.send("x".repeat(4097));
  await once(wordy, "close");
  await eventually(() => expect(chatty.closedWith).toBe(4429));

  const device = await server.signIn(ADMIN);
  const sockets = [];
  while (sockets.length <= SOCKETS_PER_SIGN_IN) sockets.push(await openLive(server.url, device));
  await eventually(() => expect(sockets[0].closedWith).toBe(4429));
  expect(sockets.filter(live => live.closedWith)).toHaveLength(1);
});

test("a request that asks to upgrade on another path is answered, and its socket closed", async () => {
  const { server } = await startStill();
  const socket = dial(Number(new URL(server.url).port), "127.0.0.1");
  socket.write("GET /me HTTP/1.1\r\nHost: x\r\nConnection: Upgrade\r\nUpgrade: websocket\r\n\r\n");
  expect(await text(socket)).toMatch(/^HTTP\/1.1 401/);
});

test("a body at the size limit passes, and a byte more or outsize headers are refused", async () => {
  const { admin } = await startStill();
  const post = size =>
    admin.send("POST", "/tasks", Buffer.from('{"title":"Sweep"}'.padEnd(size)), {
      "Content-Type": "application/json",
    });
  expect((await post(LARGEST_BODY)).status).toBe(201);
  expect(await post(LARGEST_BODY + 1)).toMatchObject({ status: 413, body: { code: "too_large" } });
  expect(await admin.send("GET", `/tasks?q=${"x".repeat(17_000)}`)).toMatchObject({
    status: 431,
    body: { code: "too_large" },
  });
});
