import { setImmediate } from "node:timers/promises";
import { chunk, groupBy, uniq } from "es-toolkit/array";
import type { Topic } from "../../domain/live";
import { Role } from "../../domain/roles";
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
    const { db } = this.site;
    const people = new Set(nudges.flatMap(nudge => nudge.to ?? []));
    if (nudges.some(nudge => nudge.lineOf)) {
      const above = chunk(uniq(nudges.flatMap(nudge => nudge.lineOf ?? [])), 1000).map(ids =>
        db.selectFrom("lines").select("managerId as id").distinct().where("personId", "in", ids)
      );
      for (const query of [
        ...above,
        db.selectFrom("users").select("id").where("role", "=", Role.Superadmin),
      ]) {
        for (const { id } of await query.execute()) people.add(id);
      }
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
