import { setTimeout } from "node:timers/promises";
import { isSuperadmin } from "../../domain/roles";
import {
  type NotionConfig,
  type NotionSetup,
  notionConfigSchema,
  notionDatabasesSchema,
  notionSetupSchema,
  proposalsSchema,
} from "../../domain/schemas/notion";
import { write } from "../db/change";
import type { Routes } from "../http/routes";
import { repeat } from "../http/jobs";
import { conflict } from "../common/refusal";
import { NotionError, type Pacing, USUAL_PACING, connectionTo } from "./connection";
import { confirmHeld } from "./deletions";
import { isRunning, readSync, syncIfDue } from "./runner";
import { inspect, saveSources, toProposal } from "./sources";
import { readStatus } from "./status";

declare module "fastify" {
  interface FastifyInstance {
    /** For a stand-in, which has no rate limit to wait for. */
    notionPacing?: Pacing;
  }
}

const ANSWER_AFTER_MS = 10_000;
const LOOK_AGAIN_MS = 50;
const LONGEST_FORM_WAIT_MS = 5000;

export const notionRoutes: Routes = (app, context) => {
  const pacing = app.notionPacing ?? USUAL_PACING;
  const closing = new AbortController();
  const connection = connectionTo(context, pacing, closing.signal);
  let running: Promise<void> | undefined;

  function startIfDue(): void {
    running ??= syncIfDue(context, connection, closing.signal)
      .catch((err: unknown) => app.log.error({ err }, "The Notion sync failed"))
      .finally(() => (running = undefined));
  }
  if (context.settings.NOTION_TOKEN) repeat(app, pacing.lookEvery, async () => startIfDue());
  app.addHook("preClose", async () => closing.abort());
  app.addHook("onClose", async () => running);

  function requireToken(): void {
    if (!context.settings.NOTION_TOKEN)
      throw conflict("The sync is off, because the server has no NOTION_TOKEN");
  }

  /** Someone is waiting at a form, so nothing is retried. */
  async function inspectNow(setup: NotionSetup): ReturnType<typeof inspect> {
    requireToken();
    const pause = connection.nextRequestAt - context.clock();
    if (pause > LONGEST_FORM_WAIT_MS) {
      throw conflict(`Notion asked for a pause. Try again in ${Math.ceil(pause / 1000)} seconds.`);
    }
    return inspect(
      context.db,
      connection.open(async () => {}),
      setup
    ).catch((error: unknown) => {
      throw error instanceof NotionError ? conflict(error.message) : error;
    });
  }

  async function syncNow(): Promise<NotionConfig> {
    requireToken();
    if (!(await readSync(context))) throw conflict("Choose the two Notion databases first");
    await context.db.updateTable("notionSync").set({ wanted: 1 }).execute();
    // The run may be another process's, so its end is read from the database.
    const answerAt = performance.now() + ANSWER_AFTER_MS;
    while (
      performance.now() < answerAt &&
      !closing.signal.aborted &&
      isRunning(await readSync(context), context.clock())
    ) {
      startIfDue();
      await setTimeout(LOOK_AGAIN_MS);
    }
    return readStatus(context);
  }

  const config = { access: isSuperadmin };
  const response = { 200: notionConfigSchema };

  app.get(
    "/notion/config",
    { config, schema: { summary: "The Notion settings, and how the sync is going", response } },
    () => readStatus(context)
  );

  app.put(
    "/notion/config",
    {
      config,
      schema: {
        summary: "Choose the Notion databases and the field mapping",
        body: notionSetupSchema,
        response,
      },
    },
    async ({ viewer, body }) => {
      const inspected = await inspectNow(body);
      await write(context, viewer, change => saveSources(change, inspected));
      return readStatus(context);
    }
  );

  app.post(
    "/notion/proposal",
    {
      config,
      schema: {
        summary: "Two databases' properties and a proposed mapping; saves nothing",
        body: notionDatabasesSchema,
        response: { 200: proposalsSchema },
      },
    },
    async ({ body }) => {
      const { task, issue } = await inspectNow({ ...body, fieldMap: {} });
      return {
        task: await toProposal(context.db, "task", task),
        issue: await toProposal(context.db, "issue", issue),
      };
    }
  );

  app.post(
    "/notion/sync",
    { config, schema: { summary: "Sync now; answers when the run ends, or after 10 s", response } },
    syncNow
  );

  app.post(
    "/notion/confirm-deleted",
    { config, schema: { summary: "Treat the held pages as deleted, and sync", response } },
    async ({ viewer }) => {
      requireToken();
      await write(context, viewer, confirmHeld);
      return syncNow();
    }
  );
};
