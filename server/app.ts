import cors from "@fastify/cors";
import rateLimit from "@fastify/rate-limit";
import fastify from "fastify";
import { z } from "zod";
import type { ZodTypeProvider } from "fastify-type-provider-zod";
import { auditRoutes } from "./audit/routes";
import { requireSignIn } from "./auth/guard";
import { authRoutes } from "./auth/routes";
import { broadcastRoutes } from "./broadcasts/routes";
import { latestEntry } from "./db/change";
import { LARGEST_BODY, answerError, validatorFor } from "./http/errors";
import type { Api, Routes } from "./http/routes";
import { webAppRoutes } from "./http/webApp";
import { issueRoutes } from "./issues/routes";
import { liveRoutes } from "./live/routes";
import { notificationRoutes } from "./notifications/routes";
import { notionRoutes } from "./notion/routes";
import { passwordRoutes } from "./passwords/routes";
import { peopleRoutes } from "./people/routes";
import { Refusal } from "./refusal";
import type { Site } from "./site";
import { taskRoutes } from "./tasks/routes";
import { teamRoutes } from "./team/routes";

const REQUESTS_PER_MINUTE = 20_000;

const healthRoutes: Routes = (app, { db }) => {
  const schema = {
    summary: "Is the server ready?",
    response: { 200: z.object({ ok: z.boolean() }) },
  };
  app.get("/health", { config: { access: "public" }, schema }, async () => {
    await latestEntry(db);
    return { ok: true };
  });
};

const FEATURES: Routes[] = [
  healthRoutes,
  authRoutes,
  passwordRoutes,
  peopleRoutes,
  taskRoutes,
  teamRoutes,
  issueRoutes,
  broadcastRoutes,
  notificationRoutes,
  auditRoutes,
  notionRoutes,
  liveRoutes,
  webAppRoutes,
];

/** `extend` runs before the features, so that its hooks cover them. */
export async function buildApp(site: Site, extend?: Routes): Promise<Api> {
  const app = fastify({
    bodyLimit: LARGEST_BODY,
    requestTimeout: 180_000,
    trustProxy: "loopback",
    frameworkErrors: answerError,
    logger: {
      level: "warn",
      // A driver's error can quote the row it failed on, password hash and all.
      serializers: {
        err: ({ name, message, stack = "", code }) => ({ type: name, message, stack, code }),
      },
    },
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler<z.ZodType>(({ schema }) => validatorFor(schema));
  // The compiler holds each answer to its schema, and a test does again; doing so here is slow.
  app.setSerializerCompiler(() => answer => JSON.stringify(answer));
  app.setErrorHandler(answerError);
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
  await app.register(cors, { methods: ["GET", "POST", "PUT", "PATCH", "DELETE"], maxAge: 86_400 });
  await requireSignIn(app, site);
  await app.register(rateLimit, {
    max: REQUESTS_PER_MINUTE,
    timeWindow: 60_000,
    // A whole warehouse shares one address, so those who are signed in are counted one by one.
    keyGenerator: request => request.viewer?.id ?? request.ip,
    errorResponseBuilder: (_request, { after }) =>
      new Refusal(429, "too_often", `Too many requests. Try again in ${after}.`),
  });

  await extend?.(app, site);
  for (const routes of FEATURES) {
    await app.register(async scope => routes(scope.withTypeProvider<ZodTypeProvider>(), site));
  }
  return app;
}
