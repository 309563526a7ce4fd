import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { onTestFinished } from "vitest";
import { errorSchema } from "../../domain/schemas/common";
import { openContext } from "../../server/db/open";
import { ensureFirstSuperadmin } from "../../server/people/firstSuperadmin";
import { serve } from "../../server/cli/serve";
import { readSettings } from "../../server/common/settings";
import { ADMIN, buildCompany, signIn } from "./client";
import { emptyDatabase } from "./database";

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Holds every answer to its declared schema, with no field to spare. */
function checkAnswers(app) {
  app.addHook("preSerialization", async (request, reply, answer) => {
    const { response, hide } = request.routeOptions.schema ?? {};
    const schema = response?.[reply.statusCode] ?? (reply.statusCode >= 400 && errorSchema);
    if (hide || request.is404) return answer;
    const size = value => JSON.stringify(value).length;
    if (size(schema.parse(answer)) !== size(answer)) throw new Error("An undeclared field");
    return answer;
  });
}

/**
 * The real server inside the test's process, on loopback, with a clock that stands still until the
 * test moves it. It stops when the test ends.
 */
export async function startServer({
  env = {},
  now = "2027-03-10T09:00:00Z",
  extend = undefined,
} = {}) {
  const dataDir = mkdtempSync(join(tmpdir(), "team-tasks-"));
  const database = await emptyDatabase();
  let time = Date.parse(now);
  let serving;
  const server = {
    url: "",
    context: undefined,
    now: () => time,
    /** The ISO time this many milliseconds from now. */
    in: offset => new Date(time + offset).toISOString(),
    /** Access tokens last 15 minutes, so sign in again after a longer jump. */
    advance: offset => void (time += offset),
    signIn: person => signIn(server.url, { email: person.email, password: person.password }),
    async restart() {
      await serving?.close();
      const settings = readSettings({
        PORT: server.url ? new URL(server.url).port : "0",
        DATA_DIR: dataDir,
        SITE_TIME_ZONE: "UTC",
        ADMIN_EMAIL: ADMIN.email,
        ADMIN_PASSWORD: ADMIN.password,
        ...database.env,
        ...env,
      });
      server.context = await openContext(settings, () => time);
      await ensureFirstSuperadmin(server.context);
      serving = await serve(server.context, async (app, context) => {
        checkAnswers(app);
        await extend?.(app, context);
      });
      server.url = serving.url;
    },
  };
  await server.restart();
  onTestFinished(async () => {
    await serving.close();
    await database.drop();
    rmSync(dataDir, { recursive: true, force: true });
  });
  return server;
}

/** A server with the small company of `buildCompany`, everyone signed in. */
export async function startCompany(options?) {
  const server = await startServer(options);
  return { server, ...(await buildCompany(server.url)) };
}
