import { z } from "zod";
import { idSchema, instantSchema } from "./common";

export const notificationSchema = z.object({
  /** A reminder's notification has the reminder's id, so that a phone shows it once. */
  id: idSchema,
  kind: z.enum(["assignment", "reminder", "issue"]),
  taskIds: z.array(idSchema),
  issueId: idSchema.nullable(),
  title: z.string(),
  body: z.string(),
  createdAt: instantSchema,
});
export type Notification = z.infer<typeof notificationSchema>;

/** A reminder that is still to come. Its id stays when a change of zone moves `fireAt`. */
export const reminderSchema = z.object({
  id: idSchema,
  taskId: idSchema,
  title: z.string(),
  body: z.string(),
  fireAt: instantSchema,
});
export type Reminder = z.infer<typeof reminderSchema>;

/** `hello` comes first. Notifications flow between `register` and `unregister`, until `received`. */
export const clientMessageSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("hello"), accessToken: z.string() }),
  z.object({ type: z.literal("register"), token: z.string().max(200) }),
  z.object({ type: z.literal("unregister") }),
  z.object({ type: z.literal("received"), id: idSchema }),
]);
export type ClientMessage = z.infer<typeof clientMessageSchema>;
