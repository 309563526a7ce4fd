import { byIdSchema, pageOf } from "../../domain/schemas/common";
import {
  conversionSchema,
  issueListQuerySchema,
  issueSchema,
  issueStatusPatchSchema,
  newIssueSchema,
  teamInvitationSchema,
} from "../../domain/schemas/issues";
import { taskSchema } from "../../domain/schemas/tasks";
import { commentRoutes } from "../comments/routes";
import type { Routes } from "../http/routes";
import { writeOnce } from "../http/writeOnce";
import { readTask } from "../tasks/records";
import { ISSUE_COMMENTS, bringInTeam, convertIssue, createIssue, updateIssue } from "./operations";
import { photoRoutes } from "./photoRoutes";
import { listIssues } from "./list";
import { stopAwaitingPhotos } from "./photos";
import { readIssue } from "./records";

export const issueRoutes: Routes = async (app, context) => {
  const { db } = context;

  app.get(
    "/issues",
    {
      schema: {
        summary: "List issues, newest first unless `sort` says otherwise",
        querystring: issueListQuerySchema,
        response: { 200: pageOf(issueSchema) },
      },
    },
    ({ viewer, query }) => listIssues(db, viewer, query)
  );

  app.post(
    "/issues",
    {
      schema: { summary: "Report an issue", body: newIssueSchema, response: { 201: issueSchema } },
    },
    (request, reply) => {
      reply.code(201);
      return writeOnce(
        context,
        request,
        change => createIssue(change, request.body),
        (tx, id) => readIssue(tx, request.viewer, id)
      );
    }
  );

  app.get(
    "/issues/:id",
    { schema: { summary: "One issue", params: byIdSchema, response: { 200: issueSchema } } },
    ({ viewer, params }) => readIssue(db, viewer, params.id)
  );

  app.patch(
    "/issues/:id",
    {
      schema: {
        summary: "Acknowledge or resolve an issue",
        params: byIdSchema,
        body: issueStatusPatchSchema,
        response: { 200: issueSchema },
      },
    },
    request =>
      writeOnce(
        context,
        request,
        change => updateIssue(change, request.params.id, request.body),
        (tx, id) => readIssue(tx, request.viewer, id)
      )
  );

  app.post(
    "/issues/:id/teams",
    {
      schema: {
        summary: "Bring a team in on an issue",
        params: byIdSchema,
        body: teamInvitationSchema,
        response: { 200: issueSchema },
      },
    },
    request =>
      writeOnce(
        context,
        request,
        change => bringInTeam(change, request.params.id, request.body.teamId),
        (tx, id) => readIssue(tx, request.viewer, id)
      )
  );

  app.post(
    "/issues/:id/convert",
    {
      schema: {
        summary: "Make the issue's one task, and acknowledge the issue",
        params: byIdSchema,
        body: conversionSchema,
        response: { 200: taskSchema },
      },
    },
    request =>
      writeOnce(
        context,
        request,
        change => convertIssue(change, request.params.id, request.body),
        (tx, id) => readTask(tx, request.viewer, id)
      )
  );

  app.delete(
    "/issues/:id/photos-to-come",
    {
      schema: {
        summary: "Say that the announced photos that have not arrived will not be sent",
        params: byIdSchema,
        response: { 200: issueSchema },
      },
    },
    request =>
      writeOnce(
        context,
        request,
        async change => {
          await stopAwaitingPhotos(change, request.params.id);
          return readIssue(change.tx, request.viewer, request.params.id);
        },
        (tx, id) => readIssue(tx, request.viewer, id)
      )
  );

  commentRoutes(app, context, ISSUE_COMMENTS);
  await photoRoutes(app, context);
};
