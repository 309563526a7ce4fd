import { setImmediate } from "node:timers/promises";
import { sql } from "kysely";
import { UNDATED } from "../../domain/calendar";
import type { ServerContext } from "../db/context";
import { type Sorting, beyond, sorted } from "../db/paging";
import { prepared } from "../db/prepared";
import { isAmong, through } from "../db/sqlParts";
import { type ReminderRow, Stage } from "../db/tables";
import { PER_BATCH, remindersFor } from "./reminders";

const SOONEST_FIRST: Sorting = { by: { dueAt: "number", number: "number" } };

/** The request that brings a new zone waits for this many. The scheduled job does the rest. */
const BATCHES_AT_ONCE = 3;

const addUnlessKept = prepared((db, { userId, taskNumber, kind, fireAt }: ReminderRow) =>
  db
    .insertInto("reminders")
    .values({ userId, taskNumber, kind, fireAt, sent: 0 })
    .onConflict(taken => taken.doNothing())
);

/** Moves the reminders of a person's next few tasks into their zone. Says whether more are left. */
function retimeBatch({ store, clock, settings }: ServerContext, userId: string): Promise<boolean> {
  return store.transact(async tx => {
    const now = clock();
    const reached = await tx
      .selectFrom("zoneChanges")
      .innerJoin("users", "users.id", "userId")
      .select(["dueAt", "number", "timeZone"])
      .where("userId", "=", userId)
      .executeTakeFirst();
    if (!reached) return false;
    const theirs = tx
      .selectFrom(through("tasks", "unfinished_by_assignee_due"))
      .select(["number", "stage", "dueAt", "assigneeId"])
      .where("stage", "=", sql.lit(Stage.Unfinished))
      .where("assigneeId", "=", userId)
      .where(beyond(SOONEST_FIRST, [reached.dueAt, reached.number]))
      .where("dueAt", "<", UNDATED);
    const tasks = await sorted(theirs, SOONEST_FIRST).limit(sql.lit(PER_BATCH)).execute();

    // Reminders that are sent, or about to be, stay as they are.
    const numbers = tasks.map(task => task.number);
    await tx
      .deleteFrom("reminders")
      .where(eb => eb.and({ userId, sent: 0 }))
      .where(isAmong("taskNumber", numbers))
      .where("fireAt", ">", now)
      .execute();
    const zone = reached.timeZone ?? settings.SITE_TIME_ZONE;
    for (const row of tasks.flatMap(task => remindersFor(task, zone, now))) {
      await addUnlessKept(tx, row);
    }

    const last = tasks[PER_BATCH - 1];
    const progress = last
      ? tx
          .updateTable("zoneChanges")
          .set({ dueAt: last.dueAt, number: last.number })
          .where("userId", "=", userId)
      : tx.deleteFrom("zoneChanges").where("userId", "=", userId);
    await progress.execute();
    return last !== undefined;
  });
}

/** 08:00 is in the zone that the assignee's device last reported. */
export async function followZone(
  context: ServerContext,
  userId: string,
  timeZone: string
): Promise<void> {
  const start = { dueAt: context.clock(), number: 0 };
  await context.store.transact(async tx => {
    await tx.updateTable("users").set({ timeZone }).where("id", "=", userId).execute();
    await tx
      .insertInto("zoneChanges")
      .values({ userId, ...start })
      .onConflict(taken => taken.column("userId").doUpdateSet(start))
      .execute();
  });
  for (let done = 0; done < BATCHES_AT_ONCE && (await retimeBatch(context, userId)); done++) {
    await setImmediate();
  }
}

export async function finishZoneChanges(context: ServerContext): Promise<void> {
  for (const { userId } of await context.db.selectFrom("zoneChanges").select("userId").execute()) {
    while (await retimeBatch(context, userId)) await setImmediate();
  }
}
