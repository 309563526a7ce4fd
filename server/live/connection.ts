import type { WebSocket } from "ws";
import { BEAT_EVERY_MS, CLOSED_SIGNED_OUT, type ServerMessage } from "../../domain/live";
import { type SignedIn, whoHolds } from "../auth/sessions";
import { undelivered } from "../notifications/inbox";
import type { ServerContext } from "../db/context";

/** Enough to sit out a short gap in the Wi-Fi, or a link that is busy with a photo. */
const MOST_UNANSWERED_BEATS = 4;

/** One signed-in device's socket. */
export class Connection {
  /** The notifications sent on this socket; absent while it is not registered for them. */
  private pushed?: Set<string>;
  private unansweredBeats = 0;

  constructor(
    private readonly context: ServerContext,
    private readonly socket: WebSocket,
    readonly userId: string,
    readonly sessionId: string,
    readonly followsInbox: boolean
  ) {
    socket.on("pong", () => (this.unansweredBeats = 0));
    // Each has its own timer, since thousands of beats at one moment would hold up other calls.
    const beats = setInterval(() => this.beat(), BEAT_EVERY_MS).unref();
    socket.once("close", () => clearInterval(beats));
  }

  send(message: ServerMessage): void {
    this.socket.send(JSON.stringify(message));
  }

  close(code: number, reason: string): void {
    this.socket.close(code, reason);
  }

  /** A ping finds a dead device. The message is for the app, which cannot see pings. */
  private beat(): void {
    if (this.unansweredBeats++ >= MOST_UNANSWERED_BEATS) return this.socket.terminate();
    this.socket.ping();
    this.send({ type: "beat" });
  }

  /** Who is signed in on this socket. If nobody is any more, closes it. */
  async checkSession(): Promise<SignedIn | undefined> {
    const person = await whoHolds(this.context, this.sessionId);
    if (!person) this.close(CLOSED_SIGNED_OUT, "Signed out");
    return person;
  }

  register(): Promise<void> {
    this.pushed ??= new Set();
    return this.deliver();
  }

  unregister(): void {
    this.pushed = undefined;
  }

  async deliver(): Promise<void> {
    const person = this.pushed && (await this.checkSession());
    if (!person) return;
    for await (const notification of undelivered(this.context, person)) {
      if (!this.pushed || this.pushed.has(notification.id)) continue;
      this.pushed.add(notification.id);
      this.send({ type: "notification", notification });
    }
  }
}
