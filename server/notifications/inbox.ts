import { setImmediate } from "node:timers/promises";
import { chunk, compact, difference, uniq } from "es-toolkit/array";
import { type SelectQueryBuilder, sql } from "kysely";
import { UNDATED } from "../../domain/calendar";
import type { Paged, Paging } from "../../domain/schemas/common";
import type { Notification } from "../../domain/schemas/notifications";
import type { SignedIn } from "../auth/sessions";
import { type Sorting, readPage } from "../db/paging";
import type { Db } from "../db/store";
import { isoTime } from "../db/isoTime";
import { type NotificationRow, Stage, type Tables, type TaskRow } from "../db/tables";
import { visibleIssueTitles } from "../issues/titles";
import type { Site } from "../site";
import { assignmentWording, issueWording, reminderWording } from "./wording";

const OLDEST_FIRST: Sorting = { by: { createdAt: "number", id: "text" } };
const NEWEST_FIRST: Sorting = { ...OLDEST_FIRST, descending: true };

/** Thousands can be waiting for someone who was away, and other calls get a turn between batches. */
const PER_BATCH = 100;

type InboxRow = NotificationRow & { senderName: string | null };

function inboxOf(db: Db, userId: string): SelectQueryBuilder<Tables, "notifications", InboxRow> {
  return db
    .selectFrom("notifications")
    .selectAll()
    .select(eb =>
      eb
        .selectFrom("users")
        .select("displayName")
        .whereRef("users.id", "=", "senderId")
        .as("senderName")
    )
    .where("userId", "=", userId);
}

/** Worded from today's records. One whose subject is finished, or no longer theirs, is left out. */
async function stillCurrent(
  { db, settings }: Site,
  person: SignedIn,
  rows: InboxRow[]
): Promise<Notification[]> {
  const taskIdsOf = (row: InboxRow): string[] => JSON.parse(row.taskIds) as string[];
  const tasks = new Map<string, Pick<TaskRow, "id" | "title" | "dueAt">>();
  for (const ids of chunk(uniq(rows.flatMap(taskIdsOf)), 1000)) {
    const found = await db
      .selectFrom("tasks")
      .select(["id", "title", "dueAt", "stage", "assigneeId"])
      .where("id", "in", ids)
      .execute();
    for (const task of found) {
      if (task.stage === Stage.Unfinished && task.assigneeId === person.id)
        tasks.set(task.id, task);
    }
  }
  const issueIds = compact(rows.map(row => row.issueId));
  const issues = issueIds.length > 0 ? await visibleIssueTitles(db, person, issueIds) : undefined;

  return rows.flatMap(row => {
    const { id, kind, issueId } = row;
    const senderName = row.senderName ?? "";
    const theirs = compact(taskIdsOf(row).map(taskId => tasks.get(taskId)));
    const [first] = theirs;
    const issueTitle = issues?.get(issueId ?? "");
    const zone = person.timeZone ?? settings.SITE_TIME_ZONE;
    const wording =
      kind === "issue"
        ? issueTitle && issueWording(issueTitle, senderName)
        : kind === "reminder"
          ? first && first.dueAt !== UNDATED && reminderWording(first, zone)
          : first && assignmentWording(first, theirs.length, senderName);
    if (!wording) return [];
    return {
      id,
      kind,
      taskIds: theirs.map(task => task.id),
      issueId,
      ...wording,
      createdAt: isoTime(row.createdAt),
    };
  });
}

export async function listNotifications(
  site: Site,
  person: SignedIn,
  paging: Paging
): Promise<Paged<Notification>> {
  const { items, next } = await readPage(
    inboxOf(site.db, person.id),
    NEWEST_FIRST,
    paging,
    row => row
  );
  return { items: await stillCurrent(site, person, items), next };
}

export async function confirmReceipt(db: Db, userId: string, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await db
    .updateTable("notifications")
    .set({ delivered: 1 })
    .where("userId", "=", userId)
    .where("delivered", "=", sql.lit(0))
    .where("id", "in", ids)
    .execute();
}

/** What no device has confirmed yet, oldest first. What has lost its point is dropped for good. */
export async function* undelivered(site: Site, person: SignedIn): AsyncGenerator<Notification> {
  const waiting = inboxOf(site.db, person.id).where("delivered", "=", sql.lit(0));
  const ids = (list: { id: string }[]): string[] => list.map(one => one.id);
  for (let after: string | undefined; ; await setImmediate()) {
    const page = await readPage(waiting, OLDEST_FIRST, { limit: PER_BATCH, after }, row => row);
    const current = await stillCurrent(site, person, page.items);
    await confirmReceipt(site.db, person.id, difference(ids(page.items), ids(current)));
    yield* current;
    if (!page.next) return;
    after = page.next;
  }
}
