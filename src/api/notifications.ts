import type { Paged } from "../../domain/schemas/common";
import type { Notification, ReadMark, Reminder, Unread } from "../../domain/schemas/notifications";
import type { Task } from "../../domain/schemas/tasks";
import { type ById, type Call, type ReadCall, defineRead } from "./call";

const list = defineRead<Paged<Notification>, { all: boolean }>("inbox", "list", "/notifications");

export const notificationCalls = {
  reminders: defineRead<Paged<Reminder>>("tasks", "reminders", "/reminders"),
  inbox: (): ReadCall<Paged<Notification>> => list({ all: true }),
  unread: defineRead<Unread>("inbox", "unread", "/notifications/unread"),
  tasks: defineRead<Paged<Task>, ById>("tasks", "notified", "/notifications/:id/tasks"),

  markRead: (body: ReadMark): Call => ({ method: "POST", path: "/notifications/read", body }),
};
