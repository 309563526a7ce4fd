import { setImmediate } from "node:timers/promises";
import { sql } from "kysely";
import { v5 as uuidFromName } from "uuid";
import { UNDATED } from "../../domain/calendar";
import type { Paged, Paging } from "../../domain/schemas/common";
import type { Reminder } from "../../domain/schemas/notifications";
import type { SignedIn } from "../auth/sessions";
import type { Change } from "../db/change";
import { readPage } from "../db/paging";
import { prepared } from "../db/prepared";
import { Stage, type Tables, type TaskRow, isoTime } from "../db/tables";
import type { Nudge } from "../live/nudge";
import type { Site } from "../site";
import { reminderTimes } from "./reminderTimes";
import { type Notice, sendNotices } from "./send";
import { reminderWording } from "./wording";

/** Small enough that the 08:00 rush never holds up anyone's call for long. */
const SENT_PER_BATCH = 200;

type Remindable = Pick<TaskRow, "number" | "id" | "stage" | "dueAt" | "assigneeId">;

const findZone = prepared((db, { id }: { id: string }) =>
  db.selectFrom("users").select("timeZone").where("id", "=", id)
);

const dropWaiting = prepared((db, { taskNumber, after }: { taskNumber: number; after: number }) =>
  db
    .deleteFrom("reminders")
    .where("taskNumber", "=", taskNumber)
    .where("sent", "=", sql.lit(0))
    .where("fireAt", ">", after)
);

const addReminder = prepared((db, { taskNumber, id, fireAt }: Omit<Tables["reminders"], "sent">) =>
  db
    .insertInto("reminders")
    .values({ taskNumber, id, fireAt, sent: 0 })
    .onConflict(clash => clash.doNothing())
);

/** Replaces these tasks' waiting reminders; with `keepUntil`, only those that fall after it. */
export async function scheduleReminders(
  { site, tx, now }: Pick<Change, "site" | "tx" | "now">,
  tasks: Remindable[],
  keepUntil: number = -UNDATED
): Promise<void> {
  for (const { number: taskNumber, id: taskId, stage, dueAt, assigneeId } of tasks) {
    await dropWaiting(tx, { taskNumber, after: keepUntil });
    if (!assigneeId || stage !== Stage.Unfinished || dueAt === UNDATED || dueAt <= now) continue;
    const [assignee] = await findZone(tx, { id: assigneeId });
    const times = reminderTimes(dueAt, assignee?.timeZone ?? site.settings.SITE_TIME_ZONE);
    for (const { kind, fireAt } of times.filter(time => time.fireAt > now)) {
      // The same reminder always has the same id, so one that was sent is never added again.
      const id = uuidFromName(`${taskId} ${assigneeId} ${dueAt} ${kind}`, uuidFromName.URL);
      await addReminder(tx, { taskNumber, id, fireAt });
    }
  }
}

/** 08:00 is in the zone that the assignee's device last reported. */
export function followZone(site: Site, userId: string, timeZone: string): Promise<void> {
  return site.store.transact(async tx => {
    const now = site.clock();
    await tx.updateTable("users").set({ timeZone }).where("id", "=", userId).execute();
    const tasks = await tx
      .selectFrom("tasks")
      .select(["number", "id", "stage", "dueAt", "assigneeId"])
      .where("stage", "=", sql.lit(Stage.Unfinished))
      .where("assigneeId", "=", userId)
      .where("dueAt", ">", now)
      .where("dueAt", "<", UNDATED)
      .execute();
    await scheduleReminders({ site, tx, now }, tasks, now);
  });
}

/** Marking a reminder sent and storing its notification commit together, so each goes once. */
export async function sendDueReminders(site: Site): Promise<void> {
  for (let sent = SENT_PER_BATCH; sent === SENT_PER_BATCH; await setImmediate()) {
    const nudges: Nudge[] = [];
    sent = await site.store.transact(async tx => {
      const now = site.clock();
      const due = await tx
        .selectFrom("reminders")
        .crossJoin("tasks")
        .select(["reminders.id", "taskNumber", "tasks.id as taskId", "assigneeId"])
        .whereRef("tasks.number", "=", "taskNumber")
        .where("sent", "=", sql.lit(0))
        .where("fireAt", "<=", now)
        .orderBy("fireAt")
        .limit(sql.lit(SENT_PER_BATCH))
        .execute();
      for (const reminder of due) await markSent(tx, reminder);
      const notices = due.map(({ id, taskId, assigneeId }): Notice => ({
        id,
        userId: assigneeId ?? "",
        kind: "reminder",
        taskIds: [taskId],
      }));
      await sendNotices({ tx, now, nudge: one => nudges.push(one) }, notices);
      return due.length;
    });
    if (nudges.length > 0) site.store.announce(nudges);
  }
}

const markSent = prepared((db, { taskNumber, id }: { taskNumber: number; id: string }) =>
  db
    .updateTable("reminders")
    .set({ sent: 1 })
    .where("taskNumber", "=", taskNumber)
    .where("id", "=", id)
);

/** What a phone hands to its own scheduler, so that it rings while the app is closed. */
export function listUpcoming(
  { db, settings }: Site,
  person: SignedIn,
  paging: Paging
): Promise<Paged<Reminder>> {
  const upcoming = db
    .selectFrom("users")
    .crossJoin("tasks")
    .crossJoin("reminders")
    .select(["reminders.id", "fireAt", "tasks.id as taskId", "title", "dueAt"])
    .where(eb => eb.and({ "users.id": person.id, pushEnabled: 1, pushReminders: 1 }))
    .where("stage", "=", sql.lit(Stage.Unfinished))
    .whereRef("assigneeId", "=", "users.id")
    .whereRef("taskNumber", "=", "tasks.number")
    .where("sent", "=", sql.lit(0));
  const zone = person.timeZone ?? settings.SITE_TIME_ZONE;
  return readPage(upcoming, { by: { fireAt: "number", "reminders.id": "text" } }, paging, row => ({
    id: row.id,
    taskId: row.taskId,
    fireAt: isoTime(row.fireAt),
    ...reminderWording(row, zone),
  }));
}
