import { setImmediate } from "node:timers/promises";
import { groupBy, uniq } from "es-toolkit/array";
import type { Topic } from "../../domain/live";
import { whoIsAbove } from "../people/lines";
import type { Site } from "../site";
import type { Connection } from "./connection";
import type { Nudge } from "./nudge";

/** Changes within this time reach a device as one message. */
const GATHER_MS = 150;

/** Passes nudges on to the devices, connected to this process, of the people they concern. */
export class Hub {
  readonly connections = new Set<Connection>();
  private gathered: Nudge[] = [];
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly site: Site,
    private readonly onError: (error: unknown) => void
  ) {}

  gather(nudge: Nudge): void {
    if (this.connections.size === 0) return;
    this.gathered.push(nudge);
    this.timer ??= setTimeout(() => this.flush().catch(this.onError), GATHER_MS);
  }

  stop(): void {
    clearTimeout(this.timer);
    this.connections.clear();
  }

  private async audienceOf(nudges: Nudge[] = []): Promise<Connection[]> {
    if (nudges.some(nudge => nudge.everyone)) return [...this.connections];
    const people = new Set(nudges.flatMap(nudge => nudge.to ?? []));
    if (nudges.some(nudge => nudge.lineOf)) {
      const above = await whoIsAbove(this.site.db, uniq(nudges.flatMap(one => one.lineOf ?? [])));
      for (const id of above) people.add(id);
    }
    return people.size > 0 ? [...this.connections].filter(one => people.has(one.userId)) : [];
  }

  private async flush(): Promise<void> {
    const { sessions, notifications, ...changes } = groupBy(this.gathered, nudge => nudge.topic);
    this.gathered = [];
    this.timer = undefined;

    for (const connection of await this.audienceOf(sessions)) await connection.checkSession();

    const news = new Map<Connection, Topic[]>();
    for (const [topic, nudges] of Object.entries(changes) as [Topic, Nudge[]][]) {
      for (const one of await this.audienceOf(nudges))
        news.set(one, [...(news.get(one) ?? []), topic]);
    }
    for (const [connection, topics] of news) connection.send({ type: "changed", topics });

    for (const connection of await this.audienceOf(notifications)) {
      await connection.deliver();
      // At 08:00 this is everyone, so requests get their turn in between.
      await setImmediate();
    }
  }
}
