import { omit } from "es-toolkit/object/omit";
import type { Topic } from "../../../domain/live";
import type { Clash } from "../../../domain/schemas/clashes";
import type { EditableField } from "../../../domain/taskFields";
import type { ServerCall } from "../../api/http";
import type { Clock } from "../../lib/clock";

export type FieldRevisions = Partial<Record<EditableField, number>>;

/** A write, as the outbox takes it. It is stored as JSON. */
export interface Edit<Shown = unknown> {
  /** Says what `shown` holds, such as "task" or "comment". */
  kind: string;
  /** What a screen needs to show the edit before the server does. */
  shown: Shown;
  call: Pick<ServerCall, "method" | "path" | "body">;
  /** Makes the call an upload of this photo, which `storeQueuedPhoto` has put away. */
  photoId?: string;
  /** What to fetch again once the server has answered. */
  topics: Topic[];
  /** The ids of the records that it changes or adds to. */
  about: string[];
  /** The id of the record that it makes. If it is rejected, so is every edit about that record. */
  creates?: string;
  /** Names it for the person, such as: Comment on “Count aisle 4”. */
  summary: string;
  /** What the person typed, kept for them to copy if it is rejected. */
  typed?: string;
  /** A move's tasks, by id, since the server names one by id alone once it is out of sight. */
  titles?: Record<string, string>;
  /** By task id, the revision that its author was looking at. */
  seenRevisions?: Record<string, number>;
  /** By task id, the fields that its author had last seen at an earlier revision than that. */
  coveredSince?: Record<string, FieldRevisions | undefined>;
  /** The values that a form's changed fields had, for opening that form again. */
  replaces?: unknown;
  /** It stays on the device for a few seconds, while this message offers Undo. */
  undoable?: { message: string };
}

export interface OutboxEntry<Shown = unknown> extends Edit<Shown> {
  /** Its Idempotency-Key. */
  key: string;
  position: number;
  /** When it was made, as shown to the person. */
  queuedAt: string;
  /** The same moment as the clock stamped it, to tell the server how long it has waited. */
  stamp: number;
  /** A sent edit is kept a while, to lay over whatever was fetched before it. */
  state: "waiting" | "sent" | "rejected";
  /** Its place in the order in which edits were sent. */
  sentAs?: number;
  /** Why it was rejected, or why a waiting upload last failed. */
  problem?: string;
  /** More lines of the reason than a toast can hold. */
  details?: string[];
  /** It was rejected because of these changes, which its author had not seen. */
  clash?: Clash;
  /** It was rejected because its record is not there, so no form could send it again. */
  recordGone?: boolean;
}

/** The edit may be a rejected entry that is queued again, which then sheds its refusal. */
export function newEntry(edit: Edit, key: string, queue: OutboxEntry[], clock: Clock): OutboxEntry {
  return {
    ...omit(edit as OutboxEntry, ["problem", "recordGone"]),
    key,
    position: Math.max(0, ...queue.map(entry => entry.position)) + 1,
    queuedAt: new Date(clock.now()).toISOString(),
    stamp: clock.stamp(),
    state: "waiting",
  };
}

export function isWaiting(entry: OutboxEntry): boolean {
  return entry.state === "waiting";
}

/** Photos wait in a queue of their own. */
export function isInLine(entry: OutboxEntry): boolean {
  return isWaiting(entry) && !entry.photoId;
}

export function touches(edit: Edit, recordId: string): boolean {
  return edit.creates === recordId || edit.about.includes(recordId);
}

/** Whether data that was asked for when `editsSent` edits had been sent may still lack this one. */
export function isMissingFrom(entry: OutboxEntry, editsSent: number): boolean {
  return isWaiting(entry) || (entry.sentAs ?? 0) > editsSent;
}

export function ofKind<Shown>(entries: OutboxEntry[], kind: string): OutboxEntry<Shown>[] {
  return entries.filter(entry => entry.kind === kind) as OutboxEntry<Shown>[];
}
