import { sortBy } from "es-toolkit/array";
import { z } from "zod";
import { byIdSchema } from "../../domain/schemas/common";
import {
  movedTasksSchema,
  newTaskSchema,
  reassignmentSchema,
  taskPatchSchema,
  taskSchema,
} from "../../domain/schemas/tasks";
import { mayCreateTasks } from "../../domain/tasks";
import { commentRoutes } from "../comments/routes";
import type { Routes } from "../http/routes";
import { writeOnce } from "../http/writeOnce";
import { TASK_COMMENTS, createTask, deleteTask, reassignTasks, updateTask } from "./operations";
import { findTaskRows, readTask, toTask } from "./records";

export const taskWriteRoutes: Routes = (app, context) => {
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
        response: { 200: movedTasksSchema },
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

  commentRoutes(app, context, TASK_COMMENTS);
};
