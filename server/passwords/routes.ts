import { randomInt } from "node:crypto";
import { setTimeout } from "node:timers/promises";
import { z } from "zod";
import {
  forgotSchema,
  passwordChangeSchema,
  resetAccountSchema,
  resetLinkSchema,
  resetSchema,
} from "../../domain/schemas/auth";
import { limitGuesses } from "../auth/attempts";
import { hashPassword, isPassword } from "../auth/passwordHash";
import { write } from "../db/change";
import type { Routes } from "../http/routes";
import { writeOnce } from "../http/writeOnce";
import { setPassword } from "./setPassword";
import { invalid } from "../common/refusal";
import { accountOfLink } from "./resetLinks";
import { mailResetLink } from "./resetMail";

const LONGEST_WAIT_MS = 500;

export const passwordRoutes: Routes = (app, context) => {
  const { db, clock, sendMail } = context;
  const config = { access: "public" } as const;
  const response = { 204: z.void() };

  const mailing = new Set<Promise<unknown>>();
  app.addHook("onClose", () => Promise.all(mailing));

  app.post(
    "/auth/forgot",
    { config, schema: { summary: "Mail a reset link", body: forgotSchema, response } },
    async ({ body }, reply) => {
      if (sendMail) {
        // The address is looked up a random while after the answer, so that the timing of
        // neither this call nor the next shows whether it has an account.
        const job: Promise<unknown> = setTimeout(randomInt(LONGEST_WAIT_MS))
          .then(() => mailResetLink(context, sendMail, body.email))
          .catch((err: unknown) => app.log.error({ err }, "A reset link could not be mailed"))
          .finally(() => mailing.delete(job));
        mailing.add(job);
      }
      return reply.code(204).send();
    }
  );

  app.post(
    "/auth/reset/check",
    {
      config,
      schema: {
        summary: "Whose password a link's token would set, without using it up",
        body: resetLinkSchema,
        response: { 200: resetAccountSchema },
      },
    },
    async ({ body }) => {
      const { email, displayName } = await accountOfLink(db, body.token, clock());
      return { email, displayName };
    }
  );

  app.post(
    "/auth/reset",
    {
      config,
      schema: { summary: "Set a password with a link's token", body: resetSchema, response },
    },
    async ({ body: { token, password } }, reply) => {
      const account = await accountOfLink(db, token, clock());
      const passwordHash = await hashPassword(password);
      await write(context, account, async change =>
        // Read again, since the link may have been used while the password was being hashed.
        setPassword(change, await accountOfLink(change.tx, token, change.now), passwordHash)
      );
      return reply.code(204).send();
    }
  );

  app.post(
    "/me/password",
    { schema: { summary: "Change the caller's password", body: passwordChangeSchema, response } },
    async (request, reply) => {
      const { viewer, body } = request;
      const account = db.selectFrom("users").selectAll().where("id", "=", viewer.id);
      const user = await account.executeTakeFirstOrThrow();
      // Counted apart from sign-ins, so that a stranger's guesses there cannot block a change.
      const known = await limitGuesses(context, `password of ${viewer.id}`, () =>
        isPassword(user.passwordHash, body.currentPassword)
      );
      const passwordHash = known && (await hashPassword(body.password));

      // The refusal waits until repeats are answered, since a repeat carries the password that it
      // replaced.
      await writeOnce(
        context,
        request,
        async change => {
          const [current] = (await change.tx.executeQuery(account)).rows;
          if (!passwordHash || current?.passwordHash !== user.passwordHash) {
            // A 401 would tell the app that its sign-in has ended.
            throw invalid("currentPassword", "That is not your current password");
          }
          await setPassword(change, current, passwordHash, viewer.sessionId);
        },
        async () => {}
      );
      return reply.code(204).send();
    }
  );
};
