import { mayBroadcast } from "../../domain/broadcasts";
import {
  broadcastSchema,
  newBroadcastSchema,
  unreadBroadcastsSchema,
} from "../../domain/schemas/broadcasts";
import { byIdSchema, pageOf, pagingSchema } from "../../domain/schemas/common";
import { nameSearchSchema, teamSchema } from "../../domain/schemas/people";
import type { Routes } from "../http/routes";
import { writeOnce } from "../http/writeOnce";
import { listTeams } from "../people/teams";
import { createBroadcast, markBroadcastRead, teamAddressableBy } from "./operations";
import { listBroadcasts, readBroadcast, summariseUnread } from "./records";

export const broadcastRoutes: Routes = (app, context) => {
  const { db } = context;

  app.get(
    "/broadcasts",
    {
      schema: {
        summary: "List broadcasts, newest first",
        querystring: pagingSchema,
        response: { 200: pageOf(broadcastSchema) },
      },
    },
    ({ viewer, query }) => listBroadcasts(db, viewer, query)
  );

  app.post(
    "/broadcasts",
    {
      config: { access: mayBroadcast },
      schema: {
        summary: "Send a broadcast to all staff or to one team",
        body: newBroadcastSchema,
        response: { 201: broadcastSchema },
      },
    },
    (request, reply) => {
      reply.code(201);
      return writeOnce(
        context,
        request,
        change => createBroadcast(change, request.body),
        (tx, id) => readBroadcast(tx, request.viewer, id)
      );
    }
  );

  app.get(
    "/broadcasts/unread",
    {
      schema: {
        summary: "How many broadcasts the caller has not read, and the latest three",
        response: { 200: unreadBroadcastsSchema },
      },
    },
    ({ viewer }) => summariseUnread(db, viewer)
  );

  app.get(
    "/broadcasts/teams",
    {
      config: { access: mayBroadcast },
      schema: {
        summary: "The teams that the caller may broadcast to",
        querystring: nameSearchSchema,
        response: { 200: pageOf(teamSchema) },
      },
    },
    ({ viewer, query }) => listTeams(db, query, teamAddressableBy(viewer))
  );

  app.get(
    "/broadcasts/:id",
    {
      schema: { summary: "One broadcast", params: byIdSchema, response: { 200: broadcastSchema } },
    },
    ({ viewer, params }) => readBroadcast(db, viewer, params.id)
  );

  app.post(
    "/broadcasts/:id/read",
    {
      schema: {
        summary: "Mark a broadcast as read",
        params: byIdSchema,
        response: { 200: broadcastSchema },
      },
    },
    request =>
      writeOnce(
        context,
        request,
        change => markBroadcastRead(change, request.params.id),
        (tx, id) => readBroadcast(tx, request.viewer, id)
      )
  );
};
