import { sortBy } from "es-toolkit/array";
import { z } from "zod";
import { auditEntrySchema } from "../../domain/schemas/audit";
import { byIdSchema, pageOf, pagingSchema } from "../../domain/schemas/common";
import {
  dashboardSchema,
  newTaskSchema,
  reassignmentSchema,
  taskCountSchema,
  taskFeedSchema,
  taskFilterSchema,
  taskPatchSchema,
  taskQuerySchema,
  taskSchema,
} from "../../domain/schemas/tasks";
import { conditionsOf } from "../../domain/taskFilter";
import { mayCreateTasks } from "../../domain/tasks";
import { listEntries } from "../audit/entries";
import { commentRoutes } from "../comments/routes";
import { currentBoard } from "../counts/board";
import { dashboardFor } from "../counts/dashboard";
import type { Routes } from "../http/routes";
import { writeOnce } from "../http/writeOnce";
import { readFeed } from "./feed";
import { listTasks } from "./list";
import { TASK_COMMENTS, createTask, deleteTask, reassignTasks, updateTask } from "./operations";
import { findTaskRows, readTask, readTaskRow, toTask } from "./records";
import { countUnfinished } from "./unfinished";

export const taskRoutes: Routes = (app, context) => {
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

  app.post(
    "/tasks",
    {
      config: { access: mayCreateTasks },
      schema: { summary: "Create a task", body: newTaskSchema, response: { 201: taskSchema } },
    },
    (request, reply) => {
      reply.code(201);
      return writeOnce(
        context,
        request,
        change => createTask(change, request.body),
        (tx, id) => readTask(tx, request.viewer, id)
      );
    }
  );

  app.post(
    "/tasks/reassign",
    {
      schema: {
        summary: "Move tasks to one assignee: all of them, or none",
        body: reassignmentSchema,
        response: { 200: z.object({ items: z.array(taskSchema) }) },
      },
    },
    request => {
      const { viewer, body } = request;
      return writeOnce(
        context,
        request,
        async change => ({ items: await reassignTasks(change, body) }),
        async tx => {
          const rows = await findTaskRows(tx, viewer, body.taskIds);
          return { items: sortBy(rows, [row => body.taskIds.indexOf(row.id)]).map(toTask) };
        }
      );
    }
  );

  app.get(
    "/tasks/:id",
    { schema: { summary: "One task", params: byIdSchema, response: { 200: taskSchema } } },
    ({ viewer, params }) => readTask(db, viewer, params.id)
  );

  app.patch(
    "/tasks/:id",
    {
      schema: {
        summary: "Edit, reassign or change the status of a task",
        params: byIdSchema,
        body: taskPatchSchema,
        response: { 200: taskSchema },
      },
    },
    request =>
      writeOnce(
        context,
        request,
        change => updateTask(change, request.params.id, request.body),
        (tx, id) => readTask(tx, request.viewer, id)
      )
  );

  app.delete(
    "/tasks/:id",
    { schema: { summary: "Delete a task", params: byIdSchema, response: { 204: z.void() } } },
    async (request, reply) => {
      await writeOnce(
        context,
        request,
        change => deleteTask(change, request.params.id),
        async () => {}
      );
      return reply.code(204).send();
    }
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

  commentRoutes(app, context, TASK_COMMENTS);
};
