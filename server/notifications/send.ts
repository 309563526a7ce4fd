import { randomUUID } from "node:crypto";
import { groupBy, uniq } from "es-toolkit/array";
import type { Notification } from "../../domain/schemas/notifications";
import { type Change, insertAll } from "../db/change";
import { prepared } from "../db/prepared";
import { type NotificationRow, Stage, type TaskRow } from "../db/tables";

export interface Notice {
  id?: string;
  userId: string;
  kind: Notification["kind"];
  taskIds?: string[];
  issueId?: string;
  senderId?: string;
}

const findToggles = prepared((db, { id }: { id: string }) =>
  db
    .selectFrom("users")
    .select(["active", "pushEnabled", "pushAssignments", "pushReminders"])
    .where("id", "=", id)
);

/** Stores notifications with the change that caused them, for those who want that kind. */
export async function sendNotices(
  { tx, now, nudge }: Pick<Change, "tx" | "now" | "nudge">,
  notices: Notice[]
): Promise<void> {
  const rows: NotificationRow[] = [];
  for (const {
    id = randomUUID(),
    userId,
    kind,
    taskIds = [],
    issueId = null,
    senderId = null,
  } of notices) {
    const [user] = await findToggles(tx, { id: userId });
    const wanted =
      user && { assignment: user.pushAssignments, reminder: user.pushReminders, issue: 1 }[kind];
    if (!wanted || !user.active || !user.pushEnabled || userId === senderId) continue;
    rows.push({
      id,
      userId,
      kind,
      taskIds: JSON.stringify(taskIds),
      issueId,
      senderId,
      createdAt: now,
      delivered: 0,
    });
  }
  await insertAll(tx, "notifications", rows);
  if (rows.length > 0) nudge({ topic: "notifications", to: uniq(rows.map(row => row.userId)) });
}

/** One notification for each new assignee, however many tasks they were given. */
export function notifyAssignees(change: Change, tasks: TaskRow[]): Promise<void> {
  const assigned = tasks.filter(task => task.assigneeId && task.stage === Stage.Unfinished);
  const notices = Object.entries(groupBy(assigned, task => task.assigneeId ?? "")).map(
    ([userId, theirs]): Notice => ({
      userId,
      kind: "assignment",
      taskIds: theirs.map(task => task.id),
      senderId: change.actor.id,
    })
  );
  return sendNotices(change, notices);
}
