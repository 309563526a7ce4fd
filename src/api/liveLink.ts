import "../lib/messageEvent";
import ReconnectingWebSocket from "partysocket/ws";
import { BEAT_EVERY_MS, CLOSED_SIGNED_OUT, LIVE_PATH, type ServerMessage } from "../../domain/live";
import type { ClientMessage } from "../../domain/schemas/notifications";
import type { SignedInServer } from "./signedIn";

const LONGEST_SILENCE_MS = 2 * BEAT_EVERY_MS + 5000;

/** The WebSocket to our server. It reconnects by itself, and says `ready` each time that it has. */
export interface LiveLink {
  /** A message is dropped unless the link is ready. */
  send: (message: ClientMessage) => void;
  listen: (listener: (message: ServerMessage) => void) => () => void;
  close: () => void;
}

export function openLiveLink(
  serverUrl: () => string,
  server: SignedInServer,
  onLost: () => void
): LiveLink {
  const listeners = new Set<(message: ServerMessage) => void>();
  let state: "opening" | "ready" | "lost" = "opening";
  let renewal: Promise<void> | undefined;
  let silence: ReturnType<typeof setTimeout> | undefined;

  async function address(): Promise<string> {
    await renewal;
    return serverUrl().replace(/^http/i, "ws") + LIVE_PATH;
  }

  // The first delay differs from phone to phone, so that a restarted server is not met by all at once.
  const socket = new ReconnectingWebSocket(address, [], {
    minReconnectionDelay: 500 + Math.random() * 1000,
    maxReconnectionDelay: 5000,
    connectionTimeout: 10_000,
    maxEnqueuedMessages: 0,
  });

  /** Walking out of Wi-Fi range leaves a socket that looks open and never closes. */
  function expectBeat(): void {
    clearTimeout(silence);
    silence = setTimeout(() => socket.reconnect(), LONGEST_SILENCE_MS);
  }

  socket.onopen = () => {
    const { accessToken } = server.session();
    const hello: ClientMessage = { type: "hello", accessToken, inbox: true };
    socket.send(JSON.stringify(hello));
    expectBeat();
  };
  socket.onmessage = ({ data }) => {
    const message = JSON.parse(data) as ServerMessage;
    if (message.type === "ready") state = "ready";
    expectBeat();
    for (const listener of listeners) listener(message);
  };
  socket.onclose = ({ code }) => {
    clearTimeout(silence);
    // If the sign-in has really ended, the refresh is refused, and that signs the person out.
    if (code === CLOSED_SIGNED_OUT) renewal = server.renew().catch(() => {});
    else if (state !== "lost") onLost();
    state = "lost";
  };

  return {
    send(message) {
      if (state === "ready") socket.send(JSON.stringify(message));
    },
    listen(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close() {
      state = "lost";
      socket.close();
      clearTimeout(silence);
    },
  };
}
