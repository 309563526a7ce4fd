import { setImmediate } from "node:timers/promises";
import { compact, groupBy, uniq } from "es-toolkit/array";
import { sumBy } from "es-toolkit/math";
import { sql } from "kysely";
import { ruleOf } from "../../domain/notifications";
import type { Role } from "../../domain/roles";
import type { Paged, Paging } from "../../domain/schemas/common";
import type { Notification, NotificationQuery } from "../../domain/schemas/notifications";
import type { Task } from "../../domain/schemas/tasks";
import type { SignedIn } from "../auth/sessions";
import type { ServerContext } from "../db/context";
import { isoTime } from "../db/isoTime";
import { type Sorting, encodeCursor, onePage, readPage, toPage } from "../db/paging";
import { prepared } from "../db/prepared";
import { type Condition, isAmong } from "../db/sqlParts";
import type { Db } from "../db/store";
import type { NotificationRow } from "../db/tables";
import { visibleTo } from "../tasks/conditions";
import { toTask, withPeople } from "../tasks/records";
import { type Reader, inInbox, notificationsOf } from "./scope";
import { type ToldEvent, wordingOf } from "./wording";

const OLDEST_FIRST: Sorting = { by: { createdAt: "number", id: "text" } };
const NEWEST_FIRST: Sorting = { ...OLDEST_FIRST, descending: true };

/** Thousands can be waiting for someone who was away, and other calls get a turn between batches. */
const PER_BATCH = 100;

/** A page ends early once it names this many records, so that large moves keep it small. */
const RECORDS_PER_PAGE = 500;

type Heading = Pick<NotificationRow, "id" | "createdAt">;
type EventRow = ToldEvent & Pick<NotificationRow, "id" | "read"> & { recordId: string | null };

const SELECTIONS = {
  inbox: inInbox,
  mattering: (): Condition => sql`matters = 1`,
  waiting: (now: number): Condition => sql`delivered = 0 and (matters = 1 or ${inInbox(now)})
    and (event <> 'reminder' or (select "dueAt" from tasks where tasks.number = subject) >= ${now})`,
};

interface Selection {
  role: Role;
  only: keyof typeof SELECTIONS;
}

function selectedRows(
  db: Db,
  { id, now }: Reader,
  { role, only }: Selection
): ReturnType<typeof notificationsOf> {
  return notificationsOf(db, { id, role }, SELECTIONS[only](now));
}

const findEvents = prepared(
  (db, page: Reader & { times: number[]; ids: string[] }, selection: Selection) =>
    selectedRows(db, page, selection)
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
      .where(isAmong("notifications.createdAt", page.times))
      // With `|| ''` the planner tests each row, instead of looking up every pair of time and id.
      .where(sql<boolean>`notifications.id || '' = any(${page.ids})`)
      .orderBy("place")
      .$castTo<EventRow>()
);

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

type PageShape = Selection & Paging & { sorting: Sorting; records: number };

/** Only the first `records` are looked at, since a few large moves can name many thousands. */
const findHeadings = prepared((db, reader: Reader, shape: PageShape) => {
  const { sorting, records, limit, after } = shape;
  const rows = selectedRows(db, reader, shape).select(["createdAt", "id"]);
  const headings = db
    .selectFrom(onePage(rows, sorting, { limit: records - 1, after }).as("first"))
    .select(eb => ["createdAt", "id", eb.fn.countAll<number>().as("records")])
    .groupBy(["createdAt", "id"]);
  return onePage(headings, sorting, { limit });
});

async function pageOfHeadings(db: Db, reader: Reader, shape: PageShape): Promise<Paged<Heading>> {
  const found = await findHeadings(db, reader, shape);
  const { sorting, records, limit } = shape;
  const last = found.at(-1);
  if (!last || found.length > limit || sumBy(found, one => one.records) < records) {
    return toPage(found, sorting, limit);
  }
  const after = encodeCursor([last.createdAt, last.id]);
  const following = await findHeadings(db, reader, { ...shape, after, records: 1 });
  return { items: found, next: following.length > 0 ? after : null };
}

async function readNotifications(
  { db, settings, clock }: ServerContext,
  person: SignedIn,
  only: Selection["only"],
  sorting: Sorting,
  { limit, after }: Paging
): Promise<Paged<Notification>> {
  const reader = { id: person.id, now: clock() };
  const selection = { role: person.role, only };
  const shape = { ...selection, sorting, limit, after, records: RECORDS_PER_PAGE };
  const { items, next } = await pageOfHeadings(db, reader, shape);
  if (items.length === 0) return { items: [], next };

  const [times, ids] = [items.map(one => one.createdAt), items.map(one => one.id)];
  const found = await findEvents(db, { ...reader, times, ids }, selection);
  const events = groupBy(found, event => event.id);
  const zone = person.timeZone ?? settings.SITE_TIME_ZONE;
  return { items: items.flatMap(one => worded(one, events[one.id] ?? [], zone)), next };
}

export function listNotifications(
  context: ServerContext,
  person: SignedIn,
  query: NotificationQuery
): Promise<Paged<Notification>> {
  return readNotifications(context, person, query.all ? "inbox" : "mattering", NEWEST_FIRST, query);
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
  for (let after: string | undefined; ; await setImmediate()) {
    const paging = { limit: PER_BATCH, after };
    const { items, next } = await readNotifications(
      context,
      person,
      "waiting",
      OLDEST_FIRST,
      paging
    );
    yield* items;
    if (!next) return;
    after = next;
  }
}
