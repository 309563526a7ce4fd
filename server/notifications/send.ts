import { groupBy, keyBy, uniq } from "es-toolkit/array";
import { sql } from "kysely";
import { v7 as timeOrderedId } from "uuid";
import { LIMITS } from "../../domain/limits";
import {
  NOTIFICATION_EVENTS,
  type NotificationEvent,
  TOGGLE_OF_KIND,
  WORK_EVENTS,
  ruleOf,
} from "../../domain/notifications";
import type { Change } from "../db/change";
import { insertAll } from "../db/insertAll";
import { prepared } from "../db/prepared";
import { isAmong } from "../db/sqlParts";
import { type NotificationRow, flag } from "../db/tables";

const JOIN_WITHIN_MS = 60_000;

/** A change that waited this long is part of a queue, and the next edit in it may undo it. */
const QUEUED_AFTER_MS = 1000;

/** One event to tell one person of. */
export interface Notice {
  userId: string;
  event: NotificationEvent;
  /** The `number` of the task, issue or routine. */
  subject: number;
  detail?: string | null;
  /** A reminder brings its own id, and so is a notification by itself. */
  id?: string;
}

type Sending = Pick<Change, "tx" | "now" | "announce"> & Partial<Pick<Change, "madeAt">>;

const findRecipients = prepared((db, { ids }: { ids: string[] }) =>
  db
    .selectFrom("users")
    .select(["id", "pushEnabled", "pushAssignments", "pushReminders", "pushUpdates"])
    .where(isAmong("id", ids))
    .where("active", "=", sql.lit(1))
);

const EVENTS = Object.keys(NOTIFICATION_EVENTS) as NotificationEvent[];

/** The last row of the latest notification that more events of the group would join. */
const findJoinable = prepared(
  (db, given: { userId: string; since: number; now: number; sender: string }, group: string) =>
    db
      .selectFrom("notifications")
      .select(["createdAt", "id", "place", "delivered"])
      .where("userId", "=", given.userId)
      .where("createdAt", ">", given.since)
      .where("createdAt", "<=", given.now)
      .where(eb => eb(eb.fn.coalesce("senderId", eb.val("")), "=", given.sender))
      .where(
        "event",
        "in",
        EVENTS.filter(event => ruleOf(event).group === group)
      )
      .orderBy("createdAt", "desc")
      .orderBy("id", "desc")
      .orderBy("place", "desc")
      .limit(sql.lit(1))
);

/** Stores notifications with the change that caused them. The toggles decide only what rings. */
export async function sendNotices(
  { tx, now, madeAt = now, announce }: Sending,
  senderId: string | null,
  wanted: Notice[]
): Promise<void> {
  const notices = wanted.filter(notice => notice.userId !== senderId);
  if (notices.length === 0) return;
  const recipients = keyBy(
    await findRecipients(tx, { ids: uniq(notices.map(notice => notice.userId)) }),
    person => person.id
  );

  const rows: NotificationRow[] = [];
  const batches = groupBy(notices, ({ id, event }) => id ?? ruleOf(event).group ?? event);
  for (const batch of Object.values(batches)) {
    const { event, id: ownId } = batch[0] as Notice;
    const { kind, about, group } = ruleOf(event);
    const byPerson = groupBy(batch, notice => notice.userId);
    for (const [userId, theirs] of Object.entries(byPerson)) {
      const person = recipients[userId];
      if (!person) continue;
      const rings = person.pushEnabled === 1 && person[TOGGLE_OF_KIND[kind]] === 1;
      const recent = { userId, since: now - JOIN_WITHIN_MS, now, sender: senderId ?? "" };
      const [earlier] = group ? await findJoinable(tx, recent, group) : [];
      const fresh = {
        id: ownId ?? timeOrderedId(),
        createdAt: now,
        place: -1,
        delivered: flag(!rings),
      };
      const hasRoom = earlier && earlier.place + theirs.length < LIMITS.tasksPerMove;
      // New work always rings, so it joins no notification that has rung already.
      const wouldSilence = kind === "assignment" && earlier?.delivered !== fresh.delivered;
      const { id, createdAt, place, delivered } = hasRoom && !wouldSilence ? earlier : fresh;
      theirs.forEach(({ event, subject, detail = null }, index) =>
        rows.push({
          ...{ userId, createdAt, id, place: place + 1 + index, senderId, delivered },
          ...{ event, about, subject, detail, addedAt: now, read: flag(false) },
          matters: flag(rings && WORK_EVENTS.includes(event)),
        })
      );
    }
  }
  if (rows.length === 0) return;
  await insertAll(tx, "notifications", rows);
  const queued = now - madeAt > QUEUED_AFTER_MS && rows.some(row => row.event === "assignment");
  const topic = queued ? "heldNotifications" : "notifications";
  announce({ topic, to: uniq(rows.map(row => row.userId)) });
}

/** The sync acts in a Superadmin's name, but they did not make its changes, and are told of them. */
export function senderOf({ source, actor }: Change): string | null {
  return source === "app" ? actor.id : null;
}

/** Tells each of these people, once, of something that the change's actor did. */
export function tell(
  change: Change,
  people: (string | null | undefined)[],
  notice: Omit<Notice, "userId">
): Promise<void> {
  const notices = uniq(people).flatMap(userId => (userId ? { ...notice, userId } : []));
  return sendNotices(change, senderOf(change), notices);
}
