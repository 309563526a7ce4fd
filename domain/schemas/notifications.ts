import { z } from "zod";
import { LIMITS } from "../limits";
import { NOTIFICATION_KINDS } from "../notifications";
import { idSchema, instantSchema, pagingSchema } from "./common";

export const notificationSchema = z.object({
  /** A reminder's notification has the reminder's id, so that a phone shows it once. */
  id: idSchema,
  kind: z.enum(NOTIFICATION_KINDS),
  taskIds: z.array(idSchema),
  /** The first of `issueIds`. */
  issueId: idSchema.nullable(),
  issueIds: z.array(idSchema),
  routineIds: z.array(idSchema),
  title: z.string(),
  body: z.string(),
  read: z.boolean(),
  createdAt: instantSchema,
});
export type Notification = z.infer<typeof notificationSchema>;

export const notificationQuerySchema = pagingSchema.extend({ all: z.stringbool().optional() });
export type NotificationQuery = z.infer<typeof notificationQuerySchema>;

export const unreadSchema = z.object({
  count: z.number(),
  /** The tasks with a comment that the caller was told of and has not read. */
  commentedTaskIds: z.array(idSchema),
});
export type Unread = z.infer<typeof unreadSchema>;

/** Each field narrows what is marked. With none, the whole inbox is. */
export const readMarkSchema = z.strictObject({
  ids: z.array(idSchema).max(LIMITS.page, `Can hold at most ${LIMITS.page}`).optional(),
  taskId: idSchema.optional(),
  issueId: idSchema.optional(),
});
export type ReadMark = z.infer<typeof readMarkSchema>;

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
  z.object({ type: z.literal("hello"), accessToken: z.string(), inbox: z.boolean().optional() }),
  z.object({ type: z.literal("register"), token: z.string().max(200) }),
  z.object({ type: z.literal("unregister") }),
  z.object({ type: z.literal("received"), id: idSchema }),
]);
export type ClientMessage = z.infer<typeof clientMessageSchema>;
