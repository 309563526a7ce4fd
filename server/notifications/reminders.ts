import { setImmediate } from "node:timers/promises";
import { compact, keyBy, uniq } from "es-toolkit/array";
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
import { isAmong } from "../db/sqlParts";
import { type ReminderRow, Stage, type TaskRow } from "../db/tables";
import type { ChangeEvent } from "../db/changeEvents";
import type { ServerContext } from "../db/context";
import { reminderTimes } from "./reminderTimes";
import { type Notice, sendNotices } from "./send";
import { reminderWording } from "./wording";

/** Small enough that neither the 08:00 rush nor a change of zone holds up anyone's call for long. */
export const PER_BATCH = 200;

/** No reminder comes earlier than this before its due time. */
const LONGEST_NOTICE_MS = 24 * 3_600_000;

const SOONEST_FIRST: Sorting = { by: { fireAt: "number", taskNumber: "number", kind: "text" } };

type Remindable = Pick<TaskRow, "number" | "stage" | "dueAt" | "assigneeId">;
type ReminderKey = Pick<ReminderRow, "userId" | "taskNumber" | "kind">;

/** The same reminder always has the same id, so that a phone rings for it once. */
function idOf(one: ReminderKey & { taskId: string; dueAt: number }): string {
  return uuidFromName(`${one.taskId} ${one.userId} ${one.dueAt} ${one.kind}`, uuidFromName.URL);
}

function needsReminders({ stage, dueAt }: Remindable, now: number): boolean {
  return stage === Stage.Unfinished && dueAt !== UNDATED && dueAt > now;
}

/** Leaves out the reminders whose time has passed. */
export function remindersFor(task: Remindable, zone: string, now: number): ReminderRow[] {
  const { number: taskNumber, assigneeId: userId, dueAt } = task;
  if (!userId || !needsReminders(task, now)) return [];
  return reminderTimes(dueAt, zone)
    .filter(time => time.fireAt > now)
    .map(({ kind, fireAt }) => ({ userId, taskNumber, kind, fireAt, sent: 0 }));
}

const findZones = prepared((db, { ids }: { ids: string[] }) =>
  db.selectFrom("users").select(["id", "timeZone"]).where(isAmong("id", ids))
);

/** It only adds reminders, so the tasks must have none yet. */
export async function scheduleReminders(
  { context, tx, now }: Change,
  tasks: TaskRow[]
): Promise<void> {
  const ids = uniq(compact(tasks.map(task => needsReminders(task, now) && task.assigneeId)));
  if (ids.length === 0) return;
  const people = keyBy(await findZones(tx, { ids }), person => person.id);
  const zoneOf = (task: TaskRow): string =>
    people[task.assigneeId ?? ""]?.timeZone ?? context.settings.SITE_TIME_ZONE;
  await insertAll(
    tx,
    "reminders",
    tasks.flatMap(task => remindersFor(task, zoneOf(task), now))
  );
}

export const cancelReminders = prepared((db, given: { userId: string; numbers: number[] }) =>
  db
    .deleteFrom("reminders")
    .where("userId", "=", given.userId)
    .where(isAmong("taskNumber", given.numbers))
);

/**
 * A reminder whose task is already due is passed over but not used up, since the clock may be wrong
 * and come back. `since` keeps those from being read again for ever.
 */
const findDue = prepared((db, { since, now }: { since: number; now: number }) =>
  db
    .selectFrom("reminders")
    .crossJoin("tasks")
    .select(["userId", "taskNumber", "kind", "fireAt", "tasks.id as taskId", "dueAt"])
    .select(sql<number | null>`(select "awayUntil" from users where id = "userId")`.as("awayUntil"))
    .whereRef("tasks.number", "=", "taskNumber")
    .where("sent", "=", sql.lit(0))
    .where("fireAt", ">", since)
    .where("fireAt", "<=", now)
    .where("dueAt", ">=", now)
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
      const due = await findDue(tx, { since: now - LONGEST_NOTICE_MS, now });
      for (const reminder of due) await markSent(tx, reminder);
      const notices = due
        .filter(({ awayUntil, fireAt }) => (awayUntil ?? 0) <= fireAt)
        .map((reminder): Notice => ({
          id: idOf(reminder),
          userId: reminder.userId,
          event: "reminder",
          subject: reminder.taskNumber,
        }));
      await sendNotices({ tx, now, announce: one => events.push(one) }, null, notices);
      return due.length;
    });
    if (events.length > 0) context.store.announce(events);
  }
}

const findUpcoming = prepared((db, { id, now }: { id: string; now: number }, paging: Paging) => {
  const waiting = db
    .selectFrom("users")
    .crossJoin("reminders")
    .select(["userId", "taskNumber", "kind", "fireAt"])
    .where(eb => eb.and({ "users.id": id, pushEnabled: 1, pushReminders: 1 }))
    .where("sent", "=", sql.lit(0))
    .where("fireAt", ">=", now)
    .where("fireAt", ">=", sql<number>`coalesce("awayUntil", 0)`)
    .whereRef("userId", "=", "users.id");
  const withTasks = db
    .selectFrom(onePage(waiting, SOONEST_FIRST, paging).as("page"))
    .crossJoin("tasks")
    .selectAll("page")
    .select(["tasks.id as taskId", "title", "dueAt"])
    .whereRef("tasks.number", "=", "taskNumber");
  return sorted(withTasks, SOONEST_FIRST);
});

/** What a phone hands to its own scheduler, so that it rings while the app is closed. */
export async function listUpcoming(
  { db, settings, clock }: ServerContext,
  person: SignedIn,
  paging: Paging
): Promise<Paged<Reminder>> {
  const rows = await findUpcoming(db, { id: person.id, now: clock() }, paging);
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
