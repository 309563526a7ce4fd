import type { Paged } from "../../domain/schemas/common";
import type { Reminder } from "../../domain/schemas/notifications";
import { defineRead } from "./call";

export const notificationCalls = {
  reminders: defineRead<Paged<Reminder>>("tasks", "reminders", "/reminders"),
};
