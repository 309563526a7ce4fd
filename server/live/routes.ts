import websocket from "@fastify/websocket";
import type { WebSocket } from "ws";
import { BEAT_EVERY_MS, CLOSED_SIGNED_OUT, LIVE_PATH } from "../../domain/live";
import { type ClientMessage, clientMessageSchema } from "../../domain/schemas/notifications";
import { bearerOf } from "../auth/guard";
import type { Routes } from "../http/routes";
import { confirmReceipt } from "../notifications/inbox";
import { Connection } from "./connection";
import { Hub } from "./hub";

const HELLO_WITHIN_MS = 10_000;
const CLOSED_BAD_MESSAGE = 1008;
const CLOSED_SERVER_ERROR = 1011;

function parseMessage(text: string): ClientMessage | undefined {
  try {
    return clientMessageSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

export const liveRoutes: Routes = async (app, site) => {
  const logFailure = (err: unknown): void => app.log.error({ err }, "A live update failed");
  const hub = new Hub(site, logFailure);
  site.store.onNudge(nudge => hub.gather(nudge));
  const beats = setInterval(
    () => hub.connections.forEach(one => one.beat()),
    BEAT_EVERY_MS
  ).unref();
  app.addHook("onClose", async () => {
    clearInterval(beats);
    hub.stop();
  });

  // The token comes in the first message: a browser cannot set a header, and addresses get logged.
  const attend = (socket: WebSocket): void => {
    let connection: Connection | undefined;
    const patience = setTimeout(() => socket.terminate(), HELLO_WITHIN_MS);

    const hear = async (message: ClientMessage | undefined): Promise<void> => {
      if (!message) return socket.close(CLOSED_BAD_MESSAGE, "Unknown message");
      if (!connection) {
        const person = message.type === "hello" && (await bearerOf(app, site, message.accessToken));
        if (!person) return socket.close(CLOSED_SIGNED_OUT, "Signed out");
        if (socket.readyState !== socket.OPEN) return;
        clearTimeout(patience);
        connection = new Connection(site, socket, person.id, person.sessionId);
        hub.connections.add(connection);
        connection.send({ type: "ready" });
      }
      if (message.type === "register") await connection.register();
      if (message.type === "unregister") connection.unregister();
      if (message.type === "received")
        await confirmReceipt(site.db, connection.userId, [message.id]);
    };

    let heard = Promise.resolve();
    socket.on("message", data => {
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

  await app.register(websocket, { options: { maxPayload: 4096 } });
  app.get(
    LIVE_PATH,
    { websocket: true, config: { access: "public" }, schema: { hide: true } },
    attend
  );
};
