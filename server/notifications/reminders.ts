import { setImmediate } from "node:timers/promises";
import { chunk } from "es-toolkit/array";
import { memoize } from "es-toolkit/function";
import { sql } from "kysely";
import { v5 as uuidFromName } from "uuid";
import { UNDATED } from "../../domain/calendar";
import type { Paged, Paging } from "../../domain/schemas/common";
import type { Reminder } from "../../domain/schemas/notifications";
import type { SignedIn } from "../auth/sessions";
import type { Change } from "../db/change";
import { insertAll } from "../db/insertAll";
import { isoTime } from "../db/isoTime";
import { type Sorting, onePage, sorted, toPage } from "../db/paging";
import { prepared } from "../db/prepared";
import { isAmong, through } from "../db/sqlParts";
import { type ReminderRow, Stage, type TaskRow } from "../db/tables";
import type { ChangeEvent } from "../db/changeEvents";
import type { ServerContext } from "../db/context";
import { reminderTimes } from "./reminderTimes";
import { type Notice, numbersByAssignee, sendNotices } from "./send";
import { reminderWording } from "./wording";

/** Small enough that neither the 08:00 rush nor a change of zone holds up anyone's call for long. */
const PER_BATCH = 200;

const SOONEST_FIRST: Sorting = { by: { fireAt: "number", taskNumber: "number", kind: "text" } };

type Remindable = Pick<TaskRow, "number" | "stage" | "dueAt" | "assigneeId">;
type ReminderKey = Pick<ReminderRow, "userId" | "taskNumber" | "kind">;

/** The same reminder always has the same id, so that a phone rings for it once. */
function idOf(one: ReminderKey & { taskId: string; dueAt: number }): string {
  return uuidFromName(`${one.taskId} ${one.userId} ${one.dueAt} ${one.kind}`, uuidFromName.URL);
}

/** Those whose time has not passed. */
function remindersFor(task: Remindable, zone: string, now: number): ReminderRow[] {
  const { number: taskNumber, assigneeId: userId, stage, dueAt } = task;
  if (!userId || stage !== Stage.Unfinished || dueAt === UNDATED || dueAt <= now) return [];
  return reminderTimes(dueAt, zone)
    .filter(time => time.fireAt > now)
    .map(({ kind, fireAt }) => ({ userId, taskNumber, kind, fireAt, sent: 0 }));
}

const findZone = prepared((db, { id }: { id: string }) =>
  db.selectFrom("users").select("timeZone").where("id", "=", id)
);

/** For tasks that have no reminders. */
export async function scheduleReminders(
  { context, tx, now }: Change,
  tasks: TaskRow[]
): Promise<void> {
  const zoneOf = memoize(
    async (id: string) =>
      (await findZone(tx, { id }))[0]?.timeZone ?? context.settings.SITE_TIME_ZONE
  );
  const rows: ReminderRow[] = [];
  for (const task of tasks) {
    if (task.assigneeId) rows.push(...remindersFor(task, await zoneOf(task.assigneeId), now));
  }
  await insertAll(tx, "reminders", rows);
}

const dropOf = prepared((db, { userId, numbers }: { userId: string; numbers: number[] }) =>
  db.deleteFrom("reminders").where("userId", "=", userId).where(isAmong("taskNumber", numbers))
);

export async function cancelReminders({ tx }: Change, tasks: TaskRow[]): Promise<void> {
  for (const [userId, numbers] of numbersByAssignee(tasks)) await dropOf(tx, { userId, numbers });
}

/** A reminder that no device has received yet would tell of a due time that no longer holds. */
export async function withdrawMissedReminders({ tx }: Change, retimed: TaskRow): Promise<void> {
  const sent = sql<boolean>`"userId" = ${retimed.assigneeId}
    and subject = ${retimed.number} and kind = 'reminder'`;
  // With no due time, it could not even be listed.
  if (retimed.dueAt === UNDATED) await tx.deleteFrom("notifications").where(sent).execute();
  else await tx.updateTable("notifications").set({ delivered: 1 }).where(sent).execute();
}

/** Reminders that are sent, or about to be, stay as they are. */
function retime(
  context: ServerContext,
  userId: string,
  zone: string,
  numbers: number[]
): Promise<void> {
  return context.store.transact(async tx => {
    const now = context.clock();
    const tasks = await tx
      .selectFrom("tasks")
      .select(["number", "stage", "dueAt", "assigneeId"])
      .where(isAmong("number", numbers))
      .where("assigneeId", "=", userId)
      .execute();
    await tx
      .deleteFrom("reminders")
      .where("userId", "=", userId)
      .where(isAmong("taskNumber", numbers))
      .where("sent", "=", 0)
      .where("fireAt", ">", now)
      .execute();
    for (const row of tasks.flatMap(task => remindersFor(task, zone, now))) {
      await addUnlessKept(tx, row);
    }
  });
}

const addUnlessKept = prepared((db, { userId, taskNumber, kind, fireAt }: ReminderRow) =>
  db
    .insertInto("reminders")
    .values({ userId, taskNumber, kind, fireAt, sent: 0 })
    .onConflict(clash => clash.doNothing())
);

/** 08:00 is in the zone that the assignee's device last reported. */
export async function followZone(
  context: ServerContext,
  userId: string,
  timeZone: string
): Promise<void> {
  // In a transaction, so that any task assigned under the old zone is found below.
  await context.store.transact(tx =>
    tx.updateTable("users").set({ timeZone }).where("id", "=", userId).execute()
  );
  const coming = await context.db
    .selectFrom(through("tasks", "unfinished_by_assignee_due"))
    .select("number")
    .where("stage", "=", sql.lit(Stage.Unfinished))
    .where("assigneeId", "=", userId)
    .where("dueAt", ">", context.clock())
    .where("dueAt", "<", UNDATED)
    .execute();
  for (const numbers of chunk(
    coming.map(task => task.number),
    PER_BATCH
  )) {
    await retime(context, userId, timeZone, numbers);
    await setImmediate();
  }
}

const findDue = prepared((db, { now }: { now: number }) =>
  db
    .selectFrom("reminders")
    .crossJoin("tasks")
    .select(["userId", "taskNumber", "kind", "tasks.id as taskId", "dueAt"])
    .whereRef("tasks.number", "=", "taskNumber")
    .where("sent", "=", sql.lit(0))
    .where("fireAt", "<=", now)
    .orderBy("fireAt")
    .limit(sql.lit(PER_BATCH))
);

const markSent = prepared((db, { userId, taskNumber, kind }: ReminderKey) =>
  db
    .updateTable("reminders")
    .set({ sent: 1 })
    .where(eb => eb.and({ userId, taskNumber, kind }))
);

/** Marking a reminder sent and storing its notification commit together, so each goes once. */
export async function sendDueReminders(context: ServerContext): Promise<void> {
  for (let sent = PER_BATCH; sent === PER_BATCH; await setImmediate()) {
    const events: ChangeEvent[] = [];
    sent = await context.store.transact(async tx => {
      const now = context.clock();
      const due = await findDue(tx, { now });
      for (const reminder of due) await markSent(tx, reminder);
      const notices = due.map((reminder): Notice => ({
        id: idOf(reminder),
        userId: reminder.userId,
        kind: "reminder",
        subjects: [reminder.taskNumber],
      }));
      await sendNotices({ tx, now, announce: one => events.push(one) }, notices);
      return due.length;
    });
    if (events.length > 0) context.store.announce(events);
  }
}

/** What a phone hands to its own scheduler, so that it rings while the app is closed. */
export async function listUpcoming(
  { db, settings }: ServerContext,
  person: SignedIn,
  paging: Paging
): Promise<Paged<Reminder>> {
  const waiting = db
    .selectFrom("users")
    .crossJoin("reminders")
    .select(["userId", "taskNumber", "kind", "fireAt"])
    .where(eb => eb.and({ "users.id": person.id, pushEnabled: 1, pushReminders: 1, sent: 0 }))
    .whereRef("userId", "=", "users.id");
  const withTasks = db
    .selectFrom(onePage(waiting, SOONEST_FIRST, paging).as("page"))
    .crossJoin("tasks")
    .selectAll("page")
    .select(["tasks.id as taskId", "title", "dueAt"])
    .whereRef("tasks.number", "=", "taskNumber");
  const rows = await sorted(withTasks, SOONEST_FIRST).execute();
  const { items, next } = toPage(rows, SOONEST_FIRST, paging.limit);
  const zone = person.timeZone ?? settings.SITE_TIME_ZONE;
  return {
    items: items.map(row => ({
      id: idOf(row),
      taskId: row.taskId,
      fireAt: isoTime(row.fireAt),
      ...reminderWording(row, zone),
    })),
    next,
  };
}
