import { z } from "zod";
import { editRefusalSchema } from "../../domain/schemas/clashes";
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
import { writeFor, writeOnce } from "../http/writeOnce";
import { couldFollowMove, givenAway, recordDoneAfterMove } from "./doneAfterMove";
import { TASK_COMMENTS, createTask, deleteTask, updateTask } from "./operations";
import { reassignTasks, recallMove } from "./reassign";
import { readTask } from "./records";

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
        summary: "Move tasks to one assignee. Without `seenRevisions`, all move or none does",
        body: reassignmentSchema,
        response: { 200: movedTasksSchema },
      },
    },
    request => {
      const { viewer, body } = request;
      return writeOnce(
        context,
        request,
        change => reassignTasks(change, body),
        (tx, remembered) => recallMove(tx, viewer, body, remembered),
        ({ skipped }) => (skipped ? JSON.stringify(skipped) : null)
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
        response: { 200: taskSchema, 409: editRefusalSchema },
      },
    },
    async request => {
      const { viewer, params, body } = request;
      try {
        return await writeOnce(
          context,
          request,
          change => updateTask(change, params.id, body),
          (tx, id) => readTask(tx, viewer, id)
        );
      } catch (error) {
        const { status, seenRevision } = body;
        if (status !== "done" || seenRevision === undefined || !couldFollowMove(error)) throw error;
        // The refusal has rolled its transaction back, so the record of it needs another.
        const recorded = await writeFor(context, request, change =>
          recordDoneAfterMove(change, params.id, seenRevision)
        );
        throw recorded && error.status === 404 ? givenAway() : error;
      }
    }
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
