import type { Notification } from "../../../domain/schemas/notifications";
import type { LiveLink } from "../../api/liveLink";

/** A message counts as delivered once every handler has finished with it. */
type PushHandler = (message: Notification) => void | Promise<void>;

/** How pushes reach this device. A push vendor's gateway would implement this too. */
export interface PushGateway {
  register: (token: string) => Promise<void>;
  unregister: () => Promise<void>;
  /** Returns how to stop. */
  onMessage: (handler: PushHandler) => () => void;
}

export interface LocalPushGateway extends PushGateway {
  registration: () => string | null;
  /** Resolves to whether the message was delivered, which it is only while registered. */
  emit: (message: Notification) => Promise<boolean>;
}

/** Keeps the registration in memory, and delivers whatever is emitted into it. */
export function createLocalPushGateway(): LocalPushGateway {
  const handlers = new Set<PushHandler>();
  let registration: string | null = null;
  return {
    registration: () => registration,
    async register(token) {
      registration = token;
    },
    async unregister() {
      registration = null;
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    async emit(message) {
      if (registration === null || handlers.size === 0) return false;
      await Promise.all([...handlers].map(handler => handler(message)));
      return true;
    },
  };
}

/** Pushes over our own WebSocket. The server sends each again until it hears `received`. */
export function createLivePushGateway(link: LiveLink): PushGateway {
  const local = createLocalPushGateway();

  link.listen(async message => {
    const token = local.registration();
    if (message.type === "ready" && token !== null) link.send({ type: "register", token });
    if (message.type === "notification" && (await local.emit(message.notification))) {
      link.send({ type: "received", id: message.notification.id });
    }
  });

  return {
    onMessage: local.onMessage,
    register(token) {
      link.send({ type: "register", token });
      return local.register(token);
    },
    unregister() {
      link.send({ type: "unregister" });
      return local.unregister();
    },
  };
}
