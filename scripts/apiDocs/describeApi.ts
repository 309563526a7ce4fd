import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import swagger, { type FastifyDynamicSwaggerOptions } from "@fastify/swagger";
import type { RouteOptions } from "fastify";
import { jsonSchemaTransform, jsonSchemaTransformObject } from "fastify-type-provider-zod";
import { z } from "zod";
import { ROLES } from "../../domain/roles";
import { auditEntrySchema } from "../../domain/schemas/audit";
import { sessionSchema } from "../../domain/schemas/auth";
import { broadcastSchema } from "../../domain/schemas/broadcasts";
import { commentSchema } from "../../domain/schemas/comments";
import { errorSchema, personRefSchema } from "../../domain/schemas/common";
import { issueSchema } from "../../domain/schemas/issues";
import { notificationSchema, reminderSchema } from "../../domain/schemas/notifications";
import { notionConfigSchema } from "../../domain/schemas/notion";
import {
  accountSchema,
  colleagueSchema,
  teamSchema,
  userSchema,
} from "../../domain/schemas/people";
import { routineSchema } from "../../domain/schemas/routines";
import { dashboardSchema, taskFeedSchema } from "../../domain/schemas/taskLists";
import { taskSchema } from "../../domain/schemas/tasks";
import {
  candidateSchema,
  overviewSchema,
  reportSchema,
  teamResultsSchema,
  awaySchema,
} from "../../domain/schemas/team";
import { version } from "../../package.json";
import { buildApp } from "../../server/http/app";
import { openContext } from "../../server/db/open";
import { readSettings } from "../../server/common/settings";

const RECORDS = {
  Account: accountSchema,
  AuditEntry: auditEntrySchema,
  Away: awaySchema,
  Broadcast: broadcastSchema,
  Candidate: candidateSchema,
  Colleague: colleagueSchema,
  Comment: commentSchema,
  Dashboard: dashboardSchema,
  Error: errorSchema,
  Issue: issueSchema,
  Notification: notificationSchema,
  NotionConfig: notionConfigSchema,
  Overview: overviewSchema,
  Person: personRefSchema,
  Reminder: reminderSchema,
  Report: reportSchema,
  Routine: routineSchema,
  Session: sessionSchema,
  Task: taskSchema,
  TaskFeed: taskFeedSchema,
  Team: teamSchema,
  TeamResults: teamResultsSchema,
  User: userSchema,
};

/** The calls that do not speak JSON, and so have no schema to say so. */
const BINARY = { type: "string", format: "binary" };
const CSV = { response: { 200: { content: { "text/csv": { schema: { type: "string" } } } } } };
const NOT_JSON: Record<string, object> = {
  "/tasks/export": CSV,
  "/team/results/export": CSV,
  "/issues/:id/photos": {
    consumes: ["multipart/form-data"],
    body: { type: "object", properties: { photo: BINARY }, required: ["photo"] },
  },
  "/admin/users/import": { consumes: ["text/csv"] },
  "/media/:key": { response: { 200: { content: { "image/jpeg": { schema: BINARY } } } } },
};

function whoMayCall({ config: { access } = {} }: RouteOptions): string {
  if (access === "public") return "No sign-in";
  if (!access) return "Signed in";
  const roles = ROLES.filter(role => access({ id: "", role }));
  return roles.length === 1 ? `Role ${roles.join()}` : `Roles ${roles[0]} to ${roles.at(-1)}`;
}

function swaggerOptions(): FastifyDynamicSwaggerOptions {
  for (const [id, schema] of Object.entries(RECORDS)) z.globalRegistry.add(schema, { id });
  return {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Team Tasks", version, description: "The conventions are in api.md." },
      components: { securitySchemes: { accessToken: { type: "http", scheme: "bearer" } } },
      security: [{ accessToken: [] }],
    },
    transformObject: jsonSchemaTransformObject,
    transform: given => {
      const { route, url, schema } = given;
      const answers = (schema.response ?? {}) as object;
      // Null is how the generator is told that an answer has no body.
      const response = {
        ...answers,
        ...(204 in answers && { 204: z.null() }),
        default: errorSchema,
      };
      const plain = jsonSchemaTransform({ ...given, schema: { ...schema, response } }).schema;
      const open = route.config?.access === "public" && { security: [] };
      return {
        url,
        schema: { ...plain, ...NOT_JSON[url], ...open, description: whoMayCall(route) },
      };
    },
  };
}

/** The OpenAPI document of the server's routes. */
export async function describeApi(): Promise<object> {
  const DATA_DIR = mkdtempSync(join(tmpdir(), "team-tasks-"));
  const context = await openContext(readSettings({ DATA_DIR }));
  const app = await buildApp(
    context,
    async api => void (await api.register(swagger, swaggerOptions()))
  );
  try {
    await app.ready();
    return app.swagger();
  } finally {
    await app.close();
    await context.store.close();
    rmSync(DATA_DIR, { recursive: true });
  }
}
