import { z } from "zod";
import { auditEntrySchema } from "../../domain/schemas/audit";
import { byIdSchema, pageOf, pagingSchema } from "../../domain/schemas/common";
import {
  dashboardSchema,
  taskCountSchema,
  taskFeedSchema,
  taskFilterSchema,
  taskQuerySchema,
} from "../../domain/schemas/taskLists";
import { taskSchema } from "../../domain/schemas/tasks";
import { conditionsOf } from "../../domain/taskFilter";
import { listEntries } from "../audit/entries";
import { currentBoard } from "../counts/board";
import { dashboardFor } from "../counts/dashboard";
import type { Routes } from "../http/routes";
import { readFeed } from "./feed";
import { listTasks } from "./list";
import { readTask, readTaskRow } from "./records";
import { countUnfinished } from "./unfinished";

export const taskReadRoutes: Routes = (app, context) => {
  const { db } = context;
  // Filled before the first request, which would otherwise wait for it.
  app.addHook("onReady", async () => void (await currentBoard(context)));

  app.get(
    "/dashboard",
    { schema: { summary: "The four tiles' counts", response: { 200: dashboardSchema } } },
    async ({ viewer }) => dashboardFor(await currentBoard(context), viewer)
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
        summary: "How many unfinished tasks a list with these filters holds",
        querystring: taskFilterSchema,
        response: { 200: taskCountSchema },
      },
    },
    async ({ viewer, query }) => {
      const board = await currentBoard(context);
      return { unfinished: countUnfinished(board, viewer, conditionsOf(query, viewer.id)) };
    }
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
