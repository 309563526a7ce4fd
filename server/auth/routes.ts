import { z } from "zod";
import {
  type Session,
  credentialsSchema,
  refreshSchema,
  sessionSchema,
  signInOptionsSchema,
} from "../../domain/schemas/auth";
import type { Routes } from "../http/routes";
import { repeat } from "../http/jobs";
import { readUser } from "../people/users";
import { accessTokenFor } from "./guard";
import {
  type Grant,
  lapsedSessionCleaner,
  refresh,
  refreshTokenFor,
  signIn,
  signOut,
} from "./sessions";

export const authRoutes: Routes = async (app, context) => {
  const config = { access: "public" } as const;
  const sessionFor = async (grant: Grant): Promise<Session> => ({
    accessToken: accessTokenFor(app, context, grant),
    refreshToken: refreshTokenFor(context, grant),
    user: await readUser(context.db, grant.userId),
  });

  app.get(
    "/auth/options",
    {
      config,
      schema: {
        summary: "What the sign-in screen may offer",
        response: { 200: signInOptionsSchema },
      },
    },
    async () => ({ resetByEmail: context.sendMail !== undefined })
  );

  app.post(
    "/auth/login",
    {
      config,
      schema: { summary: "Sign in", body: credentialsSchema, response: { 200: sessionSchema } },
    },
    async ({ body, ip, log }) => sessionFor(await signIn(context, body, log.child({ ip })))
  );

  app.post(
    "/auth/refresh",
    {
      config,
      schema: {
        summary: "Exchange a refresh token for new tokens",
        body: refreshSchema,
        response: { 200: sessionSchema },
      },
    },
    async ({ body }) => sessionFor(await refresh(context, body.refreshToken))
  );

  app.post(
    "/auth/logout",
    { config, schema: { summary: "Sign out", body: refreshSchema, response: { 204: z.void() } } },
    async ({ body }, reply) => reply.code(204).send(await signOut(context, body.refreshToken))
  );

  repeat(app, "17 * * * *", await lapsedSessionCleaner(context));
};
