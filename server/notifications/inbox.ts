import { setImmediate } from "node:timers/promises";
import { compact, groupBy, uniq } from "es-toolkit/array";
import { sql } from "kysely";
import { ruleOf } from "../../domain/notifications";
import type { Paged, Paging } from "../../domain/schemas/common";
import type { Notification, NotificationQuery } from "../../domain/schemas/notifications";
import type { Task } from "../../domain/schemas/tasks";
import type { SignedIn } from "../auth/sessions";
import type { ServerContext } from "../db/context";
import { isoTime } from "../db/isoTime";
import { type Sorting, onePage, readPage, toPage } from "../db/paging";
import { type Condition, isAmong } from "../db/sqlParts";
import type { Db } from "../db/store";
import type { NotificationRow } from "../db/tables";
import { visibleTo } from "../tasks/conditions";
import { toTask, withPeople } from "../tasks/records";
import { inInbox, notificationsOf } from "./scope";
import { type ToldEvent, wordingOf } from "./wording";

const OLDEST_FIRST: Sorting = { by: { createdAt: "number", id: "text" } };
const NEWEST_FIRST: Sorting = { ...OLDEST_FIRST, descending: true };

/** Thousands can be waiting for someone who was away, and other calls get a turn between batches. */
const PER_BATCH = 100;

/** A page ends early once it names this many records, so that large moves keep it small. */
const RECORDS_PER_PAGE = 500;

type Heading = Pick<NotificationRow, "id" | "createdAt">;
type EventRow = ToldEvent & Pick<NotificationRow, "id" | "read"> & { recordId: string | null };

function findEvents(
  db: Db,
  person: SignedIn,
  only: Condition,
  page: Heading[]
): Promise<EventRow[]> {
  const [times, ids] = [page.map(one => one.createdAt), page.map(one => one.id)];
  return (
    notificationsOf(db, person, only)
      .leftJoin("tasks", on => on.onRef("tasks.number", "=", "subject").on("about", "=", "task"))
      .leftJoin("issues", on => on.onRef("issues.number", "=", "subject").on("about", "=", "issue"))
      .leftJoin("routines", on =>
        on.onRef("routines.number", "=", "subject").on("about", "=", "routine")
      )
      .leftJoin("users", "users.id", "senderId")
      .select(["notifications.id", "event", "subject", "detail", "read", "tasks.dueAt"])
      .select(({ fn }) => [
        "displayName as senderName",
        fn.coalesce("tasks.id", "issues.id", "routines.id").as("recordId"),
        fn.coalesce("tasks.title", "issues.title", "routines.title", "detail").as("title"),
      ])
      .where(isAmong("notifications.createdAt", times))
      // With `|| ''` the planner tests each row, instead of looking up every pair of time and id.
      .where(sql<boolean>`notifications.id || '' = any(${ids})`)
      .orderBy("place")
      .$castTo<EventRow>()
      .execute()
  );
}

/** Worded from today's records. Empty if its last record has gone since the heading was read. */
function worded({ id, createdAt }: Heading, events: EventRow[], zone: string): Notification[] {
  const [first, ...rest] = events;
  if (!first) return [];
  const { kind, about } = ruleOf(first.event);
  const ids = uniq(compact(events.map(one => one.recordId)));
  return [
    {
      id,
      kind,
      taskIds: about === "task" ? ids : [],
      issueId: about === "issue" ? first.recordId : null,
      issueIds: about === "issue" ? ids : [],
      routineIds: about === "routine" ? ids : [],
      ...wordingOf([first, ...rest], zone),
      read: events.every(one => one.read === 1),
      createdAt: isoTime(createdAt),
    },
  ];
}

async function readNotifications(
  { db, settings }: ServerContext,
  person: SignedIn,
  only: Condition,
  sorting: Sorting,
  paging: Paging
): Promise<Paged<Notification>> {
  const headings = notificationsOf(db, person, only)
    .select(eb => ["createdAt", "id", eb.fn.countAll<number>().as("records")])
    .groupBy(["createdAt", "id"]);
  const found = await onePage(headings, sorting, paging).execute();
  let records = 0;
  const filledAt = found.findIndex(heading => (records += heading.records) >= RECORDS_PER_PAGE);
  const limit = filledAt < 0 ? paging.limit : Math.min(paging.limit, filledAt + 1);
  const { items, next } = toPage(found, sorting, limit);
  if (items.length === 0) return { items: [], next };

  const events = groupBy(await findEvents(db, person, only, items), event => event.id);
  const zone = person.timeZone ?? settings.SITE_TIME_ZONE;
  return { items: items.flatMap(one => worded(one, events[one.id] ?? [], zone)), next };
}

export function listNotifications(
  context: ServerContext,
  person: SignedIn,
  query: NotificationQuery
): Promise<Paged<Notification>> {
  const only: Condition = query.all ? inInbox(context.clock()) : sql`matters = 1`;
  return readNotifications(context, person, only, NEWEST_FIRST, query);
}

export function listTasksOf(
  db: Db,
  person: SignedIn,
  id: string,
  paging: Paging
): Promise<Paged<Task>> {
  const numbers = db
    .selectFrom("notifications")
    .select("subject")
    .where(eb => eb.and({ userId: person.id, id, about: "task" }));
  const tasks = db
    .selectFrom("tasks")
    .where("tasks.number", "in", numbers)
    .where(visibleTo(person));
  const soonestFirst: Sorting = { by: { "tasks.dueAt": "number", "tasks.number": "number" } };
  return readPage(withPeople(tasks), soonestFirst, paging, toTask);
}

/** What should ring and no device has confirmed yet, oldest first. */
export async function* undelivered(
  context: ServerContext,
  person: SignedIn
): AsyncGenerator<Notification> {
  const now = context.clock();
  const waiting: Condition = sql`delivered = 0 and (matters = 1 or ${inInbox(now)})
    and (event <> 'reminder' or (select "dueAt" from tasks where tasks.number = subject) >= ${now})`;
  for (let after: string | undefined; ; await setImmediate()) {
    const paging = { limit: PER_BATCH, after };
    const { items, next } = await readNotifications(context, person, waiting, OLDEST_FIRST, paging);
    yield* items;
    if (!next) return;
    after = next;
  }
}
