import { setImmediate } from "node:timers/promises";
import { groupBy } from "es-toolkit/array";
import { sql } from "kysely";
import type { Paged, Paging } from "../../domain/schemas/common";
import type { Notification } from "../../domain/schemas/notifications";
import type { SignedIn } from "../auth/sessions";
import { isoTime } from "../db/isoTime";
import { type Sorting, readPage } from "../db/paging";
import { prepared } from "../db/prepared";
import { type Condition, isAmong } from "../db/sqlParts";
import type { Db } from "../db/store";
import type { NotificationRow } from "../db/tables";
import { issueVisibleTo } from "../issues/scope";
import type { ServerContext } from "../db/context";
import { assignmentWording, issueWording, reminderWording } from "./wording";

const OLDEST_FIRST: Sorting = { by: { createdAt: "number", id: "text" } };
const NEWEST_FIRST: Sorting = { ...OLDEST_FIRST, descending: true };

/** Thousands can be waiting for someone who was away, and other calls get a turn between batches. */
const PER_BATCH = 100;

type Heading = Pick<NotificationRow, "id" | "createdAt" | "kind">;

interface Subject {
  notificationId: string;
  id: string;
  title: string;
  dueAt: number;
  senderName: string | null;
}

const findSubjects = prepared((db, given: { userId: string; times: number[]; ids: string[] }) =>
  db
    .selectFrom("notifications")
    .leftJoin("tasks", join => join.onRef("tasks.number", "=", "subject").on("kind", "<>", "issue"))
    .leftJoin("issues", join =>
      join.onRef("issues.number", "=", "subject").on("kind", "=", "issue")
    )
    .leftJoin("users", "users.id", "senderId")
    .select(["notifications.id as notificationId", "dueAt", "displayName as senderName"])
    .select(eb => eb.fn.coalesce("tasks.id", "issues.id").as("id"))
    .select(eb => eb.fn.coalesce("tasks.title", "issues.title").as("title"))
    .where("userId", "=", given.userId)
    .where(isAmong("notifications.createdAt", given.times))
    // With `|| ''` the planner tests each row, instead of looking up every pair of time and id.
    .where(sql<boolean>`notifications.id || '' = any(${given.ids})`)
    .orderBy("place")
    .$castTo<Subject>()
);

/** Worded from today's records. Empty if its last task has gone since the heading was read. */
function worded(
  { id, kind, createdAt }: Heading,
  subjects: Subject[],
  zone: string
): Notification[] {
  const [first] = subjects;
  if (!first) return [];
  const senderName = first.senderName ?? "Notion";
  const wording = {
    issue: () => issueWording(first.title, senderName),
    reminder: () => reminderWording(first, zone),
    assignment: () => assignmentWording(first, subjects.length, senderName),
  }[kind]();
  const taskIds = kind === "issue" ? [] : subjects.map(task => task.id);
  const issueId = kind === "issue" ? first.id : null;
  return [{ id, kind, taskIds, issueId, ...wording, createdAt: isoTime(createdAt) }];
}

async function readInbox(
  { db, settings }: ServerContext,
  person: SignedIn,
  sorting: Sorting,
  paging: Paging,
  only: Condition = sql`true`
): Promise<Paged<Notification>> {
  const headings = db
    .selectFrom("notifications")
    .select(["createdAt", "id", sql<Heading["kind"]>`min(kind)`.as("kind")])
    .where("userId", "=", person.id)
    .where(only)
    .where(
      sql<boolean>`(kind <> 'issue'
        or (select ${issueVisibleTo(person)} from issues where issues.number = subject))`
    )
    .groupBy(["createdAt", "id"]);
  const { items, next } = await readPage(headings, sorting, paging, row => row);
  if (items.length === 0) return { items: [], next };

  const times = items.map(heading => heading.createdAt);
  const ids = items.map(heading => heading.id);
  const found = await findSubjects(db, { userId: person.id, times, ids });
  const subjects = groupBy(found, subject => subject.notificationId);
  const zone = person.timeZone ?? settings.SITE_TIME_ZONE;
  return { items: items.flatMap(one => worded(one, subjects[one.id] ?? [], zone)), next };
}

export function listNotifications(
  context: ServerContext,
  person: SignedIn,
  paging: Paging
): Promise<Paged<Notification>> {
  return readInbox(context, person, NEWEST_FIRST, paging);
}

const noteReceived = prepared((db, { userId, id }: { userId: string; id: string }) =>
  db
    .updateTable("notifications")
    .set({ delivered: 1 })
    .where("userId", "=", userId)
    .where("delivered", "=", sql.lit(0))
    .where("id", "=", id)
);

export async function confirmReceipt(db: Db, userId: string, id: string): Promise<void> {
  await noteReceived(db, { userId, id });
}

/** What no device has confirmed yet, oldest first. */
export async function* undelivered(
  context: ServerContext,
  person: SignedIn
): AsyncGenerator<Notification> {
  for (let after: string | undefined; ; await setImmediate()) {
    const paging = { limit: PER_BATCH, after };
    const { items, next } = await readInbox(
      context,
      person,
      OLDEST_FIRST,
      paging,
      sql`delivered = 0`
    );
    yield* items;
    if (!next) return;
    after = next;
  }
}
