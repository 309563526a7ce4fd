import { z } from "zod";
import { byIdSchema, pageOf, pagingSchema } from "../../domain/schemas/common";
import { newRoutineSchema, routinePatchSchema, routineSchema } from "../../domain/schemas/routines";
import { mayCreateTasks } from "../../domain/tasks";
import { canonicalZone } from "../common/zones";
import { repeat } from "../http/jobs";
import type { Routes } from "../http/routes";
import { writeOnce } from "../http/writeOnce";
import { makeRoutineTasks } from "./makeTasks";
import { createRoutine, stopRoutine, updateRoutine } from "./operations";
import { listRoutines, readRoutine } from "./records";

export const routineRoutes: Routes = (app, context) => {
  const { db, clock, settings } = context;

  app.get(
    "/routines",
    {
      schema: {
        summary: "The routines of the caller and everyone under them, by start time",
        querystring: pagingSchema,
        response: { 200: pageOf(routineSchema) },
      },
    },
    ({ viewer, query }) => listRoutines(db, viewer, query, clock())
  );

  app.post(
    "/routines",
    {
      config: { access: mayCreateTasks },
      schema: {
        summary: "Set up a routine, in the request's time zone",
        body: newRoutineSchema,
        response: { 201: routineSchema },
      },
    },
    (request, reply) => {
      const named = request.headers["time-zone"]?.toString();
      const zone = (named && canonicalZone(named)) || settings.SITE_TIME_ZONE;
      reply.code(201);
      return writeOnce(
        context,
        request,
        change => createRoutine(change, request.body, zone),
        (tx, id) => readRoutine(tx, request.viewer, id, clock())
      );
    }
  );

  app.get(
    "/routines/:id",
    { schema: { summary: "One routine", params: byIdSchema, response: { 200: routineSchema } } },
    ({ viewer, params }) => readRoutine(db, viewer, params.id, clock())
  );

  app.patch(
    "/routines/:id",
    {
      schema: {
        summary: "Change a routine. The tasks that it has made stay as they are",
        params: byIdSchema,
        body: routinePatchSchema,
        response: { 200: routineSchema },
      },
    },
    request =>
      writeOnce(
        context,
        request,
        change => updateRoutine(change, request.params.id, request.body),
        (tx, id) => readRoutine(tx, request.viewer, id, clock())
      )
  );

  app.delete(
    "/routines/:id",
    { schema: { summary: "Stop a routine", params: byIdSchema, response: { 204: z.void() } } },
    async (request, reply) => {
      await writeOnce(
        context,
        request,
        change => stopRoutine(change, request.params.id),
        async () => {}
      );
      return reply.code(204).send();
    }
  );

  repeat(app, "*/5 * * * * *", () => makeRoutineTasks(context));
};
