import { once } from "node:events";
import { type AddressInfo, type Socket, createServer } from "node:net";
import { buildApp } from "../http/app";
import type { Api, Routes } from "../http/routes";
import type { Settings } from "../common/settings";
import type { ServerContext } from "../db/context";

export const FINISH_WITHIN_MS = 20_000;

/** After a Wi-Fi outage every device connects at once, and Node would let only 511 wait. */
const LISTEN_BACKLOG = 16_384;

export interface Serving {
  app: Api;
  url: string;
  /** Lets the requests in hand finish, then closes the store. */
  close(): Promise<void>;
}

/** Comes first, so that a start that cannot serve upgrades no store and makes no account. */
export async function checkPortIsFree({ HOST: host, PORT: port }: Settings): Promise<void> {
  const probe = createServer(caller => caller.destroy()).listen({ host, port });
  await once(probe, "listening").catch((cause: NodeJS.ErrnoException) => {
    const reason = cause.code === "EADDRINUSE" ? "it is already in use" : cause.message;
    throw new Error(`Cannot listen on port ${port} of ${host} (PORT, HOST): ${reason}`, { cause });
  });
  await once(probe.close(), "close");
}

function openSockets({ server }: Api): Set<Socket> {
  const sockets = new Set<Socket>();
  server.on("connection", socket =>
    sockets.add(socket.once("close", () => sockets.delete(socket)))
  );
  return sockets;
}

async function drain(app: Api, sockets: Set<Socket>): Promise<void> {
  const sweep = setInterval(() => {
    // A kept connection that is busy now would stay open for minutes after its answer.
    app.server.closeIdleConnections();
    // Browsers connect ahead of need, and Node does not count such a connection as idle.
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  }, 50);
  const deadline = setTimeout(() => app.server.closeAllConnections(), FINISH_WITHIN_MS);
  await app.close();
  clearInterval(sweep);
  clearTimeout(deadline);
}

export async function serve(context: ServerContext, extend?: Routes): Promise<Serving> {
  const { HOST: host, PORT: port } = context.settings;
  const app = await buildApp(context, extend);
  const sockets = openSockets(app);
  await app.listen({ host, port, backlog: LISTEN_BACKLOG });
  const shownHost = ["0.0.0.0", "::"].includes(host)
    ? "localhost"
    : host.includes(":")
      ? `[${host}]`
      : host;
  return {
    app,
    url: `http://${shownHost}:${(app.server.address() as AddressInfo).port}`,
    close: async () => {
      await drain(app, sockets);
      await context.store.close();
    },
  };
}
