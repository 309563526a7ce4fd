import websocket from "@fastify/websocket";
import type { WebSocket } from "ws";
import { CLOSED_SIGNED_OUT, LIVE_PATH } from "../../domain/live";
import { type ClientMessage, clientMessageSchema } from "../../domain/schemas/notifications";
import { bearerOf } from "../auth/guard";
import type { Routes } from "../http/routes";
import { confirmReceipt } from "../notifications/readMarks";
import { Connection } from "./connection";
import { Hub } from "./hub";

const HELLO_WITHIN_MS = 10_000;
export const MESSAGES_PER_MINUTE = 5000;
export const SOCKETS_PER_SIGN_IN = 20;
const CLOSED_BAD_MESSAGE = 1008;
const CLOSED_SERVER_ERROR = 1011;
const CLOSED_TOO_OFTEN = 4429;

function parseMessage(text: string): ClientMessage | undefined {
  try {
    return clientMessageSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

export const liveRoutes: Routes = async (app, context) => {
  const logFailure = (err: unknown): void => app.log.error({ err }, "A live update failed");
  const hub = new Hub(context, logFailure);
  context.store.onEvent(event => hub.gather(event));
  app.addHook("onClose", async () => hub.stop());

  // The token comes in the first message: a browser cannot set a header, and addresses get logged.
  const attend = (socket: WebSocket): void => {
    let connection: Connection | undefined;
    const patience = setTimeout(() => socket.terminate(), HELLO_WITHIN_MS);

    const hear = async (message: ClientMessage | undefined): Promise<void> => {
      if (!message) return socket.close(CLOSED_BAD_MESSAGE, "Unknown message");
      if (!connection) {
        if (message.type !== "hello") return socket.close(CLOSED_SIGNED_OUT, "Signed out");
        const person = await bearerOf(app, context, message.accessToken);
        if (!person) return socket.close(CLOSED_SIGNED_OUT, "Signed out");
        if (socket.readyState !== socket.OPEN) return;
        clearTimeout(patience);
        connection = new Connection(context, socket, person.id, person.sessionId, !!message.inbox);
        // The oldest give way, as they are likely the remains of a bad link.
        const siblings = [...hub.connections].filter(one => one.sessionId === person.sessionId);
        for (const old of siblings.slice(0, 1 - SOCKETS_PER_SIGN_IN))
          old.close(CLOSED_TOO_OFTEN, "Too many connections");
        hub.connections.add(connection);
        connection.send({ type: "ready" });
      }
      if (message.type === "register") await connection.register();
      if (message.type === "unregister") connection.unregister();
      if (message.type === "received")
        await confirmReceipt(context.db, connection.userId, message.id);
    };

    let heard = Promise.resolve();
    let tally = { minute: 0, messages: 0 };
    socket.on("message", data => {
      const minute = Math.floor(context.clock() / 60_000);
      tally = { minute, messages: minute === tally.minute ? tally.messages + 1 : 1 };
      if (tally.messages > MESSAGES_PER_MINUTE)
        return socket.close(CLOSED_TOO_OFTEN, "Too many messages");
      heard = heard
        .then(() => hear(parseMessage(data.toString())))
        .catch((error: unknown) => {
          logFailure(error);
          socket.close(CLOSED_SERVER_ERROR);
        });
    });
    socket.on("close", () => {
      clearTimeout(patience);
      if (connection) hub.connections.delete(connection);
    });
  };

  // A handheld out of range never answers a close, and would hold up a shutdown for 30 s.
  const options = { maxPayload: 4096, closeTimeout: 2000 };
  await app.register(websocket, { options });
  app.get(
    LIVE_PATH,
    { websocket: true, config: { access: "public" }, schema: { hide: true } },
    attend
  );
};
