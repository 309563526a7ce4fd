import { setImmediate } from "node:timers/promises";
import { groupBy, uniq } from "es-toolkit/array";
import type { Topic } from "../../domain/live";
import { whoIsAbove } from "../people/lines";
import type { ServerContext } from "../db/context";
import type { Connection } from "./connection";
import type { ChangeEvent } from "../db/changeEvents";

/** Changes within this time reach a device as one message. */
const GATHER_MS = 150;

/** Long enough for the rest of a queue to arrive, so that an assignment which it undoes never rings. */
const HOLD_MS = 3000;

/** Passes change events on to the devices, connected to this process, of the people they concern. */
export class Hub {
  readonly connections = new Set<Connection>();
  private gathered: ChangeEvent[] = [];
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly context: ServerContext,
    private readonly onError: (error: unknown) => void
  ) {}

  gather(event: ChangeEvent): void {
    if (this.connections.size === 0) return;
    if (event.topic === "heldNotifications") {
      setTimeout(() => this.gather({ ...event, topic: "notifications" }), HOLD_MS).unref();
      return;
    }
    this.gathered.push(event);
    if (event.topic === "notifications") this.gathered.push({ ...event, topic: "inbox" });
    this.timer ??= setTimeout(() => this.flush().catch(this.onError), GATHER_MS);
  }

  stop(): void {
    clearTimeout(this.timer);
    this.connections.clear();
  }

  private async audienceOf(events: ChangeEvent[] = []): Promise<Connection[]> {
    if (events.some(event => event.everyone)) return [...this.connections];
    const people = new Set(events.flatMap(event => event.to ?? []));
    if (events.some(event => event.lineOf)) {
      const above = await whoIsAbove(
        this.context.db,
        uniq(events.flatMap(one => one.lineOf ?? []))
      );
      for (const id of above) people.add(id);
    }
    return people.size > 0 ? [...this.connections].filter(one => people.has(one.userId)) : [];
  }

  private async flush(): Promise<void> {
    const { sessions, notifications, ...changes } = groupBy(this.gathered, event => event.topic);
    this.gathered = [];
    this.timer = undefined;

    for (const connection of await this.audienceOf(sessions)) await connection.checkSession();

    const news = new Map<Connection, Topic[]>();
    for (const [topic, events] of Object.entries(changes) as [Topic, ChangeEvent[]][]) {
      for (const one of await this.audienceOf(events)) {
        if (topic !== "inbox" || one.followsInbox) news.set(one, [...(news.get(one) ?? []), topic]);
      }
    }
    for (const [connection, topics] of news) connection.send({ type: "changed", topics });

    for (const connection of await this.audienceOf(notifications)) {
      await connection.deliver();
      // The 08:00 reminders go to everyone, so other requests get a turn between batches.
      await setImmediate();
    }
  }
}
