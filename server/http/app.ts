import cors from "@fastify/cors";
import fastify from "fastify";
import { z } from "zod";
import type { ZodTypeProvider } from "fastify-type-provider-zod";
import { auditRoutes } from "../audit/routes";
import { requireSignIn } from "../auth/guard";
import { authRoutes } from "../auth/routes";
import { broadcastRoutes } from "../broadcasts/routes";
import { latestEntry } from "../db/change";
import { serializerFor } from "./answers";
import { batchRoutes } from "./batch";
import { LARGEST_BODY, answerError, answerUnreadable, validatorFor } from "./errors";
import { limitRates } from "./rateLimits";
import type { Api, Routes } from "./routes";
import { webAppRoutes } from "./webApp";
import { issueRoutes } from "../issues/routes";
import { liveRoutes } from "../live/routes";
import { notificationRoutes } from "../notifications/routes";
import { notionRoutes } from "../notion/routes";
import { passwordRoutes } from "../passwords/routes";
import { importRoutes } from "../people/import/routes";
import { peopleRoutes } from "../people/routes";
import { Refusal } from "../common/refusal";
import type { ServerContext } from "../db/context";
import { routineRoutes } from "../routines/routes";
import { taskReadRoutes } from "../tasks/readRoutes";
import { taskWriteRoutes } from "../tasks/writeRoutes";
import { teamRoutes } from "../team/routes";

const healthRoutes: Routes = (app, { db, store }) => {
  const schema = {
    summary: "Is the server ready?",
    response: { 200: z.object({ ok: z.boolean() }) },
  };
  app.get("/health", { config: { access: "public" }, schema }, async () => {
    store.checkInPlace?.();
    await latestEntry(db);
    return { ok: true };
  });
};

const FEATURES: Routes[] = [
  healthRoutes,
  authRoutes,
  passwordRoutes,
  peopleRoutes,
  importRoutes,
  taskReadRoutes,
  taskWriteRoutes,
  routineRoutes,
  teamRoutes,
  issueRoutes,
  broadcastRoutes,
  notificationRoutes,
  batchRoutes,
  auditRoutes,
  notionRoutes,
  liveRoutes,
  webAppRoutes,
];

/** `extend` runs before the features, so that its hooks cover them. */
export async function buildApp(context: ServerContext, extend?: Routes): Promise<Api> {
  const app = fastify({
    bodyLimit: LARGEST_BODY,
    requestTimeout: 180_000,
    // Longer than a proxy keeps an idle connection, so that it never reuses one as we close it.
    keepAliveTimeout: 130_000,
    // While the server stops, a request on a connection that is still open is served.
    return503OnClosing: false,
    // Filling a cache from a cold disk can take longer than the ten seconds allowed by default.
    pluginTimeout: 0,
    trustProxy: "loopback",
    frameworkErrors: answerError,
    clientErrorHandler: answerUnreadable,
    logger: {
      level: "warn",
      // A driver's error can quote the row it failed on, password hash and all.
      serializers: {
        err: ({ name, message, stack = "", code }) => ({ type: name, message, stack, code }),
      },
    },
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler<z.ZodType>(({ schema }) => validatorFor(schema));
  app.setSerializerCompiler<z.ZodType>(({ schema }) => serializerFor(schema));
  app.setNotFoundHandler(() => {
    throw new Refusal(404, "not_found", "There is no such call");
  });

  // Many clients label every request as JSON, also one with no body.
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.addContentTypeParser<string>(
    "application/json",
    { parseAs: "string" },
    (request, text, done) => (text === "" ? done(null) : parseJson(request, text, done))
  );

  // No cookies are used, so another origin gains nothing without a token.
  await app.register(cors, {
    methods: ["GET", "POST", "PUT", "PATCH", "DELETE"],
    exposedHeaders: ["Server-Time"],
    maxAge: 86_400,
  });
  // The app sets its clock by this. `Date` has only seconds, and a proxy may replace it.
  app.addHook("onRequest", (_request, reply, done) => {
    reply.header("Server-Time", context.clock());
    done();
  });
  await requireSignIn(app, context);
  await limitRates(app);
  // Node hands over the socket of any request that asks for an upgrade, and never closes it.
  app.addHook("onResponse", ({ headers, socket }, _reply, done) => {
    if (headers.upgrade) socket.destroySoon();
    done();
  });

  await extend?.(app, context);
  for (const routes of FEATURES) {
    await app.register(async scope => routes(scope.withTypeProvider<ZodTypeProvider>(), context));
  }
  return app;
}
