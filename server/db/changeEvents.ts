import { chunk } from "es-toolkit/array";
import type { Topic } from "../../domain/live";

/** Word that something changed, and for whom. It never carries the records themselves. */
export interface ChangeEvent {
  /** The last three tell the server to push now, to push shortly, and to check who is signed in. */
  topic: Topic | "notifications" | "heldNotifications" | "sessions";
  everyone?: true;
  to?: string[];
  /** The event goes to these people, everyone above them, and the Superadmins. */
  lineOf?: string[];
}

export const TOPICS: readonly Topic[] = ["tasks", "people", "issues", "broadcasts"];

/** What a process tells itself after a time in which it may have missed change events. */
export const CATCH_UP: ChangeEvent[] = [
  ...TOPICS,
  "notifications" as const,
  "sessions" as const,
].map(topic => ({ topic, everyone: true }));

/** A PostgreSQL notification holds 8,000 bytes. */
export function inSmallPieces({ topic, everyone, to = [], lineOf }: ChangeEvent): ChangeEvent[] {
  if (everyone) return [{ topic, everyone }];
  return [
    ...chunk(to, 150).map(some => ({ topic, to: some })),
    ...(lineOf?.length === 0 ? [{ topic, lineOf }] : []),
    ...chunk(lineOf ?? [], 150).map(some => ({ topic, lineOf: some })),
  ];
}
