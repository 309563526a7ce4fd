import { z } from "zod";
import { auditEntrySchema } from "../../domain/schemas/audit";
import { byIdSchema, pageOf, pagingSchema } from "../../domain/schemas/common";
import {
  dashboardSchema,
  taskCountSchema,
  taskExportSchema,
  taskFeedSchema,
  taskFilterSchema,
  taskQuerySchema,
} from "../../domain/schemas/taskLists";
import { taskSchema } from "../../domain/schemas/tasks";
import { listEntries } from "../audit/entries";
import { currentCounts } from "../counts/cache";
import { dashboardFor } from "../counts/dashboard";
import type { Routes } from "../http/routes";
import { countTasks } from "./count";
import { exportTasks } from "./export";
import { readFeed } from "./feed";
import { listTasks } from "./list";
import { readTask, readTaskRow } from "./records";

export const taskReadRoutes: Routes = (app, context) => {
  const { db } = context;
  // The cache is filled before the first request, which would otherwise wait for it.
  app.addHook("onReady", async () => void (await currentCounts(context)));

  app.get(
    "/dashboard",
    { schema: { summary: "The four tiles' counts", response: { 200: dashboardSchema } } },
    async ({ viewer }) => dashboardFor(await currentCounts(context), viewer)
  );

  app.get(
    "/tasks",
    {
      schema: {
        summary: "List tasks or, with `since`, follow their changes",
        querystring: taskQuerySchema,
        response: { 200: z.union([pageOf(taskSchema), taskFeedSchema]) },
      },
    },
    async ({ viewer, query }) =>
      query.since === undefined
        ? listTasks(context, viewer, query)
        : readFeed(context, viewer, query.since, query)
  );

  app.get(
    "/tasks/count",
    {
      schema: {
        summary: "How many unfinished and finished tasks a list with these filters holds",
        querystring: taskFilterSchema,
        response: { 200: taskCountSchema },
      },
    },
    ({ viewer, query }) => countTasks(context, viewer, query)
  );

  app.get(
    "/tasks/export",
    { schema: { summary: "A whole list of tasks, as CSV", querystring: taskExportSchema } },
    ({ viewer, query }, reply) => exportTasks(context, viewer, query, reply)
  );

  app.get(
    "/tasks/:id",
    { schema: { summary: "One task", params: byIdSchema, response: { 200: taskSchema } } },
    ({ viewer, params }) => readTask(db, viewer, params.id)
  );

  app.get(
    "/tasks/:id/history",
    {
      schema: {
        summary: "The task's audit entries, newest first",
        params: byIdSchema,
        querystring: pagingSchema,
        response: { 200: pageOf(auditEntrySchema) },
      },
    },
    async ({ viewer, params, query }) => {
      await readTaskRow(db, viewer, params.id);
      return listEntries(db, { ...query, entityType: "task", entityId: params.id });
    }
  );
};
