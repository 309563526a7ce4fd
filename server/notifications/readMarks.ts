import { sql } from "kysely";
import { MOST_UNREAD_COUNTED } from "../../domain/notifications";
import type { Actor, Role } from "../../domain/roles";
import type { ReadMark, Unread } from "../../domain/schemas/notifications";
import type { Change } from "../db/change";
import type { ServerContext } from "../db/context";
import { prepared } from "../db/prepared";
import { type Condition, allOf, isAmong } from "../db/sqlParts";
import type { Db } from "../db/store";
import { type Reader, inInbox, notificationsOf } from "./scope";

const MOST_TASKS_FLAGGED = 500;

const findUnread = prepared((db, { id, now }: Reader, role: Role) => {
  const candidates = db
    .selectFrom("notifications")
    .select(["createdAt", "id"])
    .where("userId", "=", id)
    .where(allOf([inInbox(now), sql`read = 0`]))
    .groupBy(["createdAt", "id"]);
  // One record in sight is enough, so the hundreds of a large move are not each looked up.
  const isOfHeading: Condition = sql`read = 0
    and "createdAt" = heading."createdAt" and id = heading.id`;
  const inSight = notificationsOf(db, { id, role }, isOfHeading).select("place");
  return db
    .selectFrom(candidates.as("heading"))
    .select("id")
    .where(inSight.limit(sql.lit(1)), "is not", null)
    .limit(sql.lit(MOST_UNREAD_COUNTED));
});

const findCommented = prepared((db, { id, now }: Reader, role: Role) =>
  notificationsOf(db, { id, role }, allOf([inInbox(now), sql`read = 0 and event = 'task_comment'`]))
    .innerJoin("tasks", "tasks.number", "subject")
    .select("tasks.id")
    .groupBy("tasks.id")
    .orderBy(eb => eb.fn.max("addedAt"), "desc")
    .limit(sql.lit(MOST_TASKS_FLAGGED))
);

export async function countUnread({ db, clock }: ServerContext, person: Actor): Promise<Unread> {
  const reader = { id: person.id, now: clock() };
  const unread = await findUnread(db, reader, person.role);
  const commented = await findCommented(db, reader, person.role);
  return { count: unread.length, commentedTaskIds: commented.map(task => task.id) };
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
