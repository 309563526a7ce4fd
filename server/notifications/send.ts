import { randomUUID } from "node:crypto";
import { groupBy, uniq } from "es-toolkit/array";
import type { Notification } from "../../domain/schemas/notifications";
import type { Change } from "../db/change";
import { insertAll } from "../db/insertAll";
import { prepared } from "../db/prepared";
import { isAmong } from "../db/sqlParts";
import { type NotificationRow, Stage, type TaskRow } from "../db/tables";

export interface Notice {
  id?: string;
  userId: string;
  kind: Notification["kind"];
  /** The numbers of the tasks, or of the issue. */
  subjects: number[];
  /** Absent for a reminder, and for an assignment that was made in Notion. */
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
  { tx, now, announce }: Pick<Change, "tx" | "now" | "announce">,
  notices: Notice[]
): Promise<void> {
  const rows: NotificationRow[] = [];
  for (const { id = randomUUID(), userId, kind, subjects, senderId = null } of notices) {
    const [user] = await findToggles(tx, { id: userId });
    const wanted =
      user && { assignment: user.pushAssignments, reminder: user.pushReminders, issue: 1 }[kind];
    if (!wanted || !user.active || !user.pushEnabled || userId === senderId) continue;
    subjects.forEach((subject, place) =>
      rows.push({ userId, createdAt: now, id, place, subject, kind, senderId, delivered: 0 })
    );
  }
  await insertAll(tx, "notifications", rows);
  if (rows.length > 0) announce({ topic: "notifications", to: uniq(rows.map(row => row.userId)) });
}

/** Leaves out the tasks that nobody is working on. */
export function numbersByAssignee(tasks: TaskRow[]): [userId: string, numbers: number[]][] {
  const assigned = tasks.filter(task => task.assigneeId && task.stage === Stage.Unfinished);
  return Object.entries(groupBy(assigned, task => task.assigneeId ?? "")).map(
    ([userId, theirs]) => [userId, theirs.map(task => task.number)]
  );
}

/** One notification for each new assignee, however many tasks they were given. */
export function notifyAssignees(change: Change, tasks: TaskRow[]): Promise<void> {
  // The sync acts in a Superadmin's name, but they did not assign the task, and may be given it.
  const senderId = change.source === "notion" ? undefined : change.actor.id;
  const notices = numbersByAssignee(tasks).map(([userId, subjects]): Notice => ({
    userId,
    kind: "assignment",
    subjects,
    senderId,
  }));
  return sendNotices(change, notices);
}

const dropAbout = prepared((db, { userId, numbers }: { userId: string; numbers: number[] }) =>
  db.deleteFrom("notifications").where("userId", "=", userId).where(isAmong("subject", numbers))
);

/** For tasks that are finished, or no longer their assignee's. So an inbox holds no dead weight. */
export async function withdrawNotices({ tx }: Change, tasks: TaskRow[]): Promise<void> {
  for (const [userId, numbers] of numbersByAssignee(tasks))
    await dropAbout(tx, { userId, numbers });
}
