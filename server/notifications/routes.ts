import { pageOf, pagingSchema } from "../../domain/schemas/common";
import { notificationSchema, reminderSchema } from "../../domain/schemas/notifications";
import type { Routes } from "../http/routes";
import { repeat } from "../http/jobs";
import { listNotifications } from "./inbox";
import { listUpcoming, sendDueReminders } from "./reminders";

export const notificationRoutes: Routes = (app, context) => {
  app.get(
    "/notifications",
    {
      schema: {
        summary: "The caller's notifications that still matter, newest first",
        querystring: pagingSchema,
        response: { 200: pageOf(notificationSchema) },
      },
    },
    ({ viewer, query }) => listNotifications(context, viewer, query)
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
};
