import { once } from "node:events";
import { onTestFinished, vi } from "vitest";
import WebSocket from "ws";

export const eventually = check => vi.waitFor(check, { timeout: 20_000, interval: 20 });

/** A device's live connection, with everything that it has heard. */
export async function openLive(url, person, { register = false, inbox = false } = {}) {
  const socket = new WebSocket(`${url.replace("http", "ws")}/live`);
  onTestFinished(() => socket.terminate());
  const live = {
    heard: [],
    closedWith: undefined,
    say: message => socket.send(JSON.stringify(message)),
    topics: () => live.heard.flatMap(message => message.topics ?? []),
    notifications: () => live.heard.flatMap(message => message.notification ?? []),
  };
  socket.on("message", data => live.heard.push(JSON.parse(data.toString())));
  socket.on("close", code => (live.closedWith = code));
  await once(socket, "open");
  live.say({ type: "hello", accessToken: person.session.accessToken, inbox });
  await Promise.race([once(socket, "message"), once(socket, "close")]);
  if (register) live.say({ type: "register", token: "a device" });
  return live;
}
