import { sql } from "kysely";
import { MOST_UNREAD_COUNTED } from "../../domain/notifications";
import type { Actor } from "../../domain/roles";
import type { ReadMark, Unread } from "../../domain/schemas/notifications";
import type { Change } from "../db/change";
import type { ServerContext } from "../db/context";
import { prepared } from "../db/prepared";
import { allOf, isAmong } from "../db/sqlParts";
import type { Db } from "../db/store";
import { inInbox, notificationsOf } from "./scope";

const MOST_TASKS_FLAGGED = 500;

export async function countUnread({ db, clock }: ServerContext, person: Actor): Promise<Unread> {
  const unread = notificationsOf(db, person, allOf([inInbox(clock()), sql`read = 0`]));
  const headings = await unread
    .select("id")
    .groupBy(["createdAt", "id"])
    .limit(sql.lit(MOST_UNREAD_COUNTED))
    .execute();
  const commented = await unread
    .innerJoin("tasks", "tasks.number", "subject")
    .select("tasks.id")
    .where("event", "=", "task_comment")
    .groupBy("tasks.id")
    .orderBy(eb => eb.fn.max("addedAt"), "desc")
    .limit(sql.lit(MOST_TASKS_FLAGGED))
    .execute();
  return { count: headings.length, commentedTaskIds: commented.map(task => task.id) };
}

/** What came after the person's tap stays unread, however long the tap waited offline. */
export async function markRead(change: Change, { ids, taskId, issueId }: ReadMark): Promise<void> {
  const { tx, actor, now, madeAt } = change;
  const { numUpdatedRows } = await tx
    .updateTable("notifications")
    .set({ read: 1, delivered: 1 })
    .where(eb => eb.and({ userId: actor.id, read: 0 }))
    // An event that is dated in the future was added while the clock was ahead.
    .where(eb => eb.or([eb("addedAt", "<=", madeAt), eb("addedAt", ">", now)]))
    .where(
      allOf([
        ids && isAmong("id", ids),
        taskId && sql`about = 'task' and subject = (select number from tasks where id = ${taskId})`,
        issueId &&
          sql`about = 'issue' and subject = (select number from issues where id = ${issueId})`,
      ])
    )
    .executeTakeFirst();
  if (numUpdatedRows) change.announce({ topic: "inbox", to: [actor.id] });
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
