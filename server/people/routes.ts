import { z } from "zod";
import { isSuperadmin } from "../../domain/roles";
import { byIdSchema, pageOf } from "../../domain/schemas/common";
import {
  accountSchema,
  nameSearchSchema,
  newTeamSchema,
  newUserSchema,
  profilePatchSchema,
  teamPatchSchema,
  teamSchema,
  userPatchSchema,
  userSchema,
  userSearchSchema,
} from "../../domain/schemas/people";
import { hashPassword } from "../auth/passwordHash";
import { liftLockout } from "../auth/lockout";
import type { Routes } from "../http/routes";
import { writeOnce } from "../http/writeOnce";
import { readAccount } from "./accountStatus";
import { createUser, updateUser } from "./accounts";
import { createTeam, listTeams, readTeam, updateTeam } from "./teams";
import { listUsers, readUser } from "./users";

export const peopleRoutes: Routes = (app, context) => {
  const { db } = context;
  const config = { access: isSuperadmin };

  app.get(
    "/me",
    { schema: { summary: "The caller's account", response: { 200: userSchema } } },
    ({ viewer }) => readUser(db, viewer.id)
  );

  app.patch(
    "/me",
    {
      schema: {
        summary: "Set the caller's notification toggles",
        body: profilePatchSchema,
        response: { 200: userSchema },
      },
    },
    request =>
      writeOnce(
        context,
        request,
        change => updateUser(change, request.viewer.id, request.body),
        readUser
      )
  );

  app.get(
    "/admin/users",
    {
      config,
      schema: {
        summary: "Search accounts by name or email",
        querystring: userSearchSchema,
        response: { 200: pageOf(userSchema) },
      },
    },
    ({ query }) => listUsers(db, query)
  );

  app.get(
    "/admin/users/:id",
    {
      config,
      schema: {
        summary: "One account, with its lockout, tasks, reports and teams",
        params: byIdSchema,
        response: { 200: accountSchema },
      },
    },
    ({ params }) => readAccount(db, params.id, context.clock())
  );

  app.delete(
    "/admin/users/:id/lock",
    {
      config,
      schema: {
        summary: "Let an account sign in again after too many wrong passwords",
        params: byIdSchema,
        response: { 204: z.void() },
      },
    },
    async (request, reply) => {
      await writeOnce(
        context,
        request,
        async change => liftLockout(change, await readUser(change.tx, request.params.id)),
        async () => {}
      );
      return reply.code(204).send();
    }
  );

  app.post(
    "/admin/users",
    {
      config,
      schema: { summary: "Create an account", body: newUserSchema, response: { 201: userSchema } },
    },
    async (request, reply) => {
      const { password, ...fields } = request.body;
      const account = { ...fields, passwordHash: await hashPassword(password) };
      reply.code(201);
      return writeOnce(context, request, change => createUser(change, account), readUser);
    }
  );

  app.patch(
    "/admin/users/:id",
    {
      config,
      schema: {
        summary: "Edit, deactivate or reactivate an account",
        params: byIdSchema,
        body: userPatchSchema,
        response: { 200: userSchema },
      },
    },
    async request => {
      const { params, viewer } = request;
      const { password, ...fields } = request.body;
      const patch = { ...fields, passwordHash: password && (await hashPassword(password)) };
      return writeOnce(
        context,
        request,
        change => updateUser(change, params.id, patch, viewer.sessionId),
        readUser
      );
    }
  );

  app.get(
    "/teams",
    {
      schema: {
        summary: "Search teams by name",
        querystring: nameSearchSchema,
        response: { 200: pageOf(teamSchema) },
      },
    },
    ({ query }) => listTeams(db, query)
  );

  app.get(
    "/teams/:id",
    { schema: { summary: "One team", params: byIdSchema, response: { 200: teamSchema } } },
    ({ params }) => readTeam(db, params.id)
  );

  app.post(
    "/admin/teams",
    {
      config,
      schema: { summary: "Create a team", body: newTeamSchema, response: { 201: teamSchema } },
    },
    (request, reply) => {
      reply.code(201);
      return writeOnce(context, request, change => createTeam(change, request.body), readTeam);
    }
  );

  app.patch(
    "/admin/teams/:id",
    {
      config,
      schema: {
        summary: "Rename a team or set its lead",
        params: byIdSchema,
        body: teamPatchSchema,
        response: { 200: teamSchema },
      },
    },
    request =>
      writeOnce(
        context,
        request,
        change => updateTeam(change, request.params.id, request.body),
        readTeam
      )
  );
};
