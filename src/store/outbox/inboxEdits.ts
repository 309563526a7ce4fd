import type { Notification, ReadMark } from "../../../domain/schemas/notifications";
import { notificationCalls } from "../../api/notifications";
import type { Edit, OutboxEntry } from "./edits";

export const INBOX_MARK = "inbox";

export type MarkEntry = OutboxEntry<ReadMark>;

/** It is about no record, so that a task which was only opened does not show as waiting to sync. */
export function inboxMark(mark: ReadMark): Edit<ReadMark> {
  return {
    kind: INBOX_MARK,
    shown: mark,
    call: notificationCalls.markRead(mark),
    topics: ["inbox"],
    about: [],
    summary: "Marking notifications as read",
  };
}

export function marksAll({ shown: { ids, taskId, issueId } }: MarkEntry): boolean {
  return !ids && !taskId && !issueId;
}

/** As on the server, a mark spares what came after it, and a burst is read once all its records are. */
export function isReadAfter(notification: Notification, marks: MarkEntry[]): boolean {
  const { id, read, createdAt, taskIds, issueIds } = notification;
  const later = marks.filter(({ queuedAt }) => queuedAt >= createdAt);
  if (read || later.some(mark => marksAll(mark) || mark.shown.ids?.includes(id))) return true;
  const opened = new Set(later.map(({ shown }) => shown.taskId ?? shown.issueId));
  const records = [...taskIds, ...issueIds];
  return records.length > 0 && records.every(record => opened.has(record));
}

export function readsCommentsOn(taskId: string, mark: MarkEntry): boolean {
  return marksAll(mark) || mark.shown.taskId === taskId;
}
