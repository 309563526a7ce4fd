import { EventEmitter } from "node:events";
import { expect, onTestFinished, test, vi } from "vitest";
import { openLiveLink } from "../../src/api/liveLink";
import { Connection } from "../../server/live/connection";

const SECOND = 1000;

/** The app's link and the server's connection, on a simulated clock and a wire that can go dead. */
async function connected() {
  vi.useFakeTimers();
  const wires = [];
  class DeviceSocket extends EventTarget {
    readyState = 1;
    carries = true;
    dropped = false;
    constructor() {
      super();
      wires.push(this);
      const far = Object.assign(new EventEmitter(), {
        send: data => this.carries && this.dispatchEvent(new MessageEvent("message", { data })),
        ping: () => this.carries && far.emit("pong"),
        terminate: () => (this.dropped = far.emit("close")),
      });
      new Connection(undefined, far, "a person", "a sign-in", false);
      setTimeout(() => this.dispatchEvent(new Event("open")));
    }
    send() {}
    close() {}
  }
  vi.stubGlobal("WebSocket", DeviceSocket);
  const server = { session: () => ({ accessToken: "a token" }) };
  const link = openLiveLink(() => "http://127.0.0.1", server, vi.fn());
  onTestFinished(() => {
    link.close();
    vi.unstubAllGlobals();
    vi.useRealTimers();
  });
  await vi.advanceTimersByTimeAsync(SECOND);
  return wires;
}

test("a socket that dies in silence is replaced in time to deliver within 30 s", async () => {
  const wires = await connected();
  wires[0].carries = false;
  await vi.advanceTimersByTimeAsync(24 * SECOND);
  expect(wires).toHaveLength(2);
  await vi.advanceTimersByTimeAsync(30 * SECOND);
  expect(wires.map(wire => wire.dropped)).toEqual([true, false]);
});

test("a quiet socket is kept by both sides, through a ten-second gap too", async () => {
  const wires = await connected();
  await vi.advanceTimersByTimeAsync(64 * SECOND);
  wires[0].carries = false;
  await vi.advanceTimersByTimeAsync(10 * SECOND);
  wires[0].carries = true;
  await vi.advanceTimersByTimeAsync(120 * SECOND);
  expect(wires.map(wire => wire.dropped)).toEqual([false]);
});
