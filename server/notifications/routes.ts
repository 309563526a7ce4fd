import { z } from "zod";
import { byIdSchema, pageOf, pagingSchema } from "../../domain/schemas/common";
import {
  notificationQuerySchema,
  notificationSchema,
  readMarkSchema,
  reminderSchema,
  unreadSchema,
} from "../../domain/schemas/notifications";
import { taskSchema } from "../../domain/schemas/tasks";
import { repeat } from "../http/jobs";
import type { Routes } from "../http/routes";
import { writeOnce } from "../http/writeOnce";
import { removeExpired } from "./expiry";
import { listNotifications, listTasksOf } from "./inbox";
import { countUnread, markRead } from "./readMarks";
import { listUpcoming, sendDueReminders } from "./reminders";
import { finishZoneChanges } from "./zoneChanges";

export const notificationRoutes: Routes = (app, context) => {
  app.get(
    "/notifications",
    {
      schema: {
        summary:
          "The caller's notifications that still matter or, with `all`, their inbox. Newest first",
        querystring: notificationQuerySchema,
        response: { 200: pageOf(notificationSchema) },
      },
    },
    ({ viewer, query }) => listNotifications(context, viewer, query)
  );

  app.get(
    "/notifications/unread",
    {
      schema: { summary: "What is unread in the caller's inbox", response: { 200: unreadSchema } },
    },
    ({ viewer }) => countUnread(context, viewer)
  );

  app.post(
    "/notifications/read",
    {
      schema: {
        summary: "Mark notifications as read: some, those about one record, or all",
        body: readMarkSchema,
        response: { 204: z.void() },
      },
    },
    async (request, reply) => {
      await writeOnce(
        context,
        request,
        change => markRead(change, request.body),
        async () => {}
      );
      return reply.code(204).send();
    }
  );

  app.get(
    "/notifications/:id/tasks",
    {
      schema: {
        summary: "The tasks that one of the caller's notifications names, soonest due first",
        params: byIdSchema,
        querystring: pagingSchema,
        response: { 200: pageOf(taskSchema) },
      },
    },
    ({ viewer, params, query }) => listTasksOf(context.db, viewer, params.id, query)
  );

  app.get(
    "/reminders",
    {
      schema: {
        summary: "The caller's reminders that are still to come, soonest first",
        querystring: pagingSchema,
        response: { 200: pageOf(reminderSchema) },
      },
    },
    ({ viewer, query }) => listUpcoming(context, viewer, query)
  );

  repeat(app, "*/5 * * * * *", () => sendDueReminders(context));
  repeat(app, "*/5 * * * * *", () => finishZoneChanges(context));
  repeat(app, "0 17 3 * * *", () => removeExpired(context));
};
