import { compact, groupBy, uniq } from "es-toolkit/array";
import { once } from "es-toolkit/function";
import { sql } from "kysely";
import { UNDATED } from "../../domain/calendar";
import { type NotificationEvent, WORK_EVENTS } from "../../domain/notifications";
import { HIGH_PRIORITIES, PRIORITIES, UNDER_WAY } from "../../domain/tasks";
import type { Change } from "../db/change";
import { prepared } from "../db/prepared";
import { isAmong } from "../db/sqlParts";
import { Stage, type TaskRow } from "../db/tables";
import { activeManagersOf } from "../people/managers";
import { cancelReminders, scheduleReminders } from "./reminders";
import { type Notice, sendNotices, senderOf } from "./send";

interface SavedTask {
  before?: TaskRow;
  after: TaskRow;
}

/** Changes to the plan, which concern whoever set the work as well as whoever does it. */
function planEvents(before: TaskRow, after: TaskRow): NotificationEvent[] {
  const movedTo = before.status !== after.status && after.status;
  return compact([
    (movedTo === "blocked" || movedTo === "cancelled") && movedTo,
    before.dueAt !== after.dueAt && "due_moved",
  ] as const);
}

function assigneeEvents(before: TaskRow, after: TaskRow): NotificationEvent[] {
  const raised = PRIORITIES.indexOf(after.priority) > PRIORITIES.indexOf(before.priority);
  return compact([
    before.status === "done" && after.status === "open" && "reopened",
    raised && HIGH_PRIORITIES.includes(after.priority) && "priority_raised",
    before.description !== after.description && "description_changed",
  ] as const);
}

/** `managerId` is given when the task's assignee made the change. */
function noticesFor({ before, after }: SavedTask, managerId?: string): Notice[] {
  const notices: Notice[] = [];
  const add = (people: (string | null)[], events: NotificationEvent[], detail?: string): void => {
    for (const userId of uniq(compact(people)))
      for (const event of events) notices.push({ userId, event, subject: after.number, detail });
  };
  const handedOver = before?.assigneeId !== after.assigneeId;
  if (handedOver && after.stage === Stage.Unfinished) {
    add([after.assigneeId], [!before && after.routineId ? "routine_task" : "assignment"]);
  }
  if (!before) return notices;

  const deleted = after.stage === Stage.Deleted;
  if ((handedOver || deleted) && UNDER_WAY.includes(before.status)) {
    add([before.assigneeId], [deleted ? "deleted" : "taken_away"], before.title);
  }
  // A new assignee reads the whole task, so they need no word of what changed in it.
  const assigneeId = handedOver ? null : after.assigneeId;
  const concerned = [assigneeId, after.creatorId, managerId ?? null];
  for (const event of planEvents(before, after)) {
    add(concerned, [event], (event === "blocked" && after.blockedReason) || undefined);
  }
  add([assigneeId], assigneeEvents(before, after));
  return notices;
}

const withdraw = prepared((db, given: { userId: string; numbers: number[]; events: string[] }) =>
  db
    .updateTable("notifications")
    .set({ matters: sql.lit(0), delivered: sql.lit(1) })
    .where("userId", "=", given.userId)
    .where("matters", "=", sql.lit(1))
    .where(isAmong("subject", given.numbers))
    .where(isAmong("event", given.events))
);

/** Leaves out the tasks that nobody is working on. */
function numbersByAssignee(tasks: TaskRow[]): [userId: string, numbers: number[]][] {
  const assigned = tasks.filter(task => task.assigneeId && task.stage === Stage.Unfinished);
  return Object.entries(groupBy(assigned, task => task.assigneeId ?? "")).map(
    ([userId, theirs]) => [userId, theirs.map(task => task.number)]
  );
}

/** A reminder that no device has received yet would tell of a due time that no longer holds. */
const silenceReminders = prepared((db, { userId, number }: { userId: string; number: number }) =>
  db
    .updateTable("notifications")
    .set({ delivered: 1 })
    .where(eb => eb.and({ userId, subject: number, event: "reminder" }))
);

/** Tells people what concerns them. Assignments and reminders follow the assignee, and stop with the task. */
export async function notifyOfTasks(change: Change, saved: SavedTask[]): Promise<void> {
  const { tx } = change;
  const changing = (...fields: (keyof TaskRow)[]): SavedTask[] =>
    saved.filter(({ before, after }) => fields.some(field => before?.[field] !== after[field]));
  const were = (some: SavedTask[]): TaskRow[] => compact(some.map(task => task.before));

  for (const [userId, numbers] of numbersByAssignee(were(changing("assigneeId", "stage")))) {
    await withdraw(tx, { userId, numbers, events: WORK_EVENTS });
  }
  const lost = saved.filter(
    ({ before, after }) => before?.assigneeId !== after.assigneeId || after.stage === Stage.Deleted
  );
  const formerIds = uniq(compact(were(lost).map(task => task.assigneeId)));
  if (formerIds.length > 0) change.announce({ topic: "inbox", lineOf: formerIds });

  for (const { before, after } of changing("dueAt")) {
    const [userId, { number }] = [before?.assigneeId, after];
    if (!userId) continue;
    if (after.dueAt !== UNDATED) await silenceReminders(tx, { userId, number });
    else await withdraw(tx, { userId, numbers: [number], events: ["reminder"] });
  }
  const retimed = changing("assigneeId", "stage", "dueAt");
  for (const [userId, numbers] of numbersByAssignee(were(retimed))) {
    await cancelReminders(tx, { userId, numbers });
  }
  await scheduleReminders(
    change,
    retimed.map(task => task.after)
  );

  const senderId = senderOf(change);
  const findManager = once(async (id: string) => (await activeManagersOf(tx, id))[0]?.id);
  const notices: Notice[] = [];
  for (const task of saved) {
    const { before, after } = task;
    const ownPlan = senderId && before?.assigneeId === senderId && planEvents(before, after)[0];
    notices.push(...noticesFor(task, ownPlan ? await findManager(senderId) : undefined));
  }
  await sendNotices(change, senderId, notices);
}
