import { setImmediate } from "node:timers/promises";
import { memoize } from "es-toolkit/function";
import { sql } from "kysely";
import { v5 as uuidFromName } from "uuid";
import { UNDATED } from "../../domain/calendar";
import type { Paged, Paging } from "../../domain/schemas/common";
import type { Reminder } from "../../domain/schemas/notifications";
import type { SignedIn } from "../auth/sessions";
import type { Change } from "../db/change";
import { type Sorting, readPage } from "../db/paging";
import { prepared } from "../db/prepared";
import { isoTime } from "../db/isoTime";
import { Stage, type Tables, type TaskRow } from "../db/tables";
import type { Nudge } from "../live/nudge";
import type { Site } from "../site";
import { reminderTimes } from "./reminderTimes";
import { type Notice, sendNotices } from "./send";
import { reminderWording } from "./wording";

/** Small enough that neither the 08:00 rush nor a change of zone holds up anyone's call for long. */
const PER_BATCH = 200;

const SOONEST_DUE: Sorting = { by: { dueAt: "number", number: "number" } };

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
  const zoneOf = memoize(
    async (id: string) => (await findZone(tx, { id }))[0]?.timeZone ?? site.settings.SITE_TIME_ZONE
  );
  for (const { number: taskNumber, id: taskId, stage, dueAt, assigneeId } of tasks) {
    await dropWaiting(tx, { taskNumber, after: keepUntil });
    if (!assigneeId || stage !== Stage.Unfinished || dueAt === UNDATED || dueAt <= now) continue;
    const times = reminderTimes(dueAt, await zoneOf(assigneeId));
    for (const { kind, fireAt } of times.filter(time => time.fireAt > now)) {
      // The same reminder always has the same id, so one that was sent is never added again.
      const id = uuidFromName(`${taskId} ${assigneeId} ${dueAt} ${kind}`, uuidFromName.URL);
      await addReminder(tx, { taskNumber, id, fireAt });
    }
  }
}

/** A reminder that no device has received yet would tell of a due time that no longer holds. */
export async function withdrawMissedReminders({ tx }: Change, task: Remindable): Promise<void> {
  await tx
    .updateTable("notifications")
    .set({ delivered: 1 })
    .where("userId", "=", task.assigneeId)
    .where("delivered", "=", sql.lit(0))
    .where(
      "id",
      "in",
      tx.selectFrom("reminders").select("id").where("taskNumber", "=", task.number)
    )
    .execute();
}

/** 08:00 is in the zone that the assignee's device last reported. */
export async function followZone(site: Site, userId: string, timeZone: string): Promise<void> {
  for (let after: string | undefined; ; await setImmediate()) {
    const rest = await site.store.transact(async tx => {
      const now = site.clock();
      if (!after)
        await tx.updateTable("users").set({ timeZone }).where("id", "=", userId).execute();
      const coming = tx
        .selectFrom("tasks")
        .select(["number", "id", "stage", "dueAt", "assigneeId"])
        .where("stage", "=", sql.lit(Stage.Unfinished))
        .where("assigneeId", "=", userId)
        .where("dueAt", ">", now)
        .where("dueAt", "<", UNDATED);
      const page = await readPage(coming, SOONEST_DUE, { limit: PER_BATCH, after }, row => row);
      await scheduleReminders({ site, tx, now }, page.items, now);
      return page.next;
    });
    if (!rest) return;
    after = rest;
  }
}

/** Marking a reminder sent and storing its notification commit together, so each goes once. */
export async function sendDueReminders(site: Site): Promise<void> {
  for (let sent = PER_BATCH; sent === PER_BATCH; await setImmediate()) {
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
        .limit(sql.lit(PER_BATCH))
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
