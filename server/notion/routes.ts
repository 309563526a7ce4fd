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
import { repeat } from "../jobs";
import { conflict } from "../refusal";
import { NotionTrouble, type Pacing, USUAL_PACING, connectionTo } from "./connection";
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

export const notionRoutes: Routes = (app, site) => {
  const pacing = app.notionPacing ?? USUAL_PACING;
  const closing = new AbortController();
  const connection = connectionTo(site, pacing, closing.signal);
  let running: Promise<void> | undefined;

  function startIfDue(): void {
    running ??= syncIfDue(site, connection, closing.signal)
      .catch((err: unknown) => app.log.error({ err }, "The Notion sync failed"))
      .finally(() => (running = undefined));
  }
  if (site.settings.NOTION_TOKEN) repeat(app, pacing.lookEvery, async () => startIfDue());
  app.addHook("preClose", async () => closing.abort());
  app.addHook("onClose", async () => running);

  function requireToken(): void {
    if (!site.settings.NOTION_TOKEN)
      throw conflict("The sync is off, because the server has no NOTION_TOKEN");
  }

  /** Someone is waiting at a form, so nothing is retried. */
  async function inspectNow(setup: NotionSetup): ReturnType<typeof inspect> {
    requireToken();
    const pause = connection.nextRequestAt - site.clock();
    if (pause > LONGEST_FORM_WAIT_MS) {
      throw conflict(`Notion asked for a pause. Try again in ${Math.ceil(pause / 1000)} seconds.`);
    }
    return inspect(
      site.db,
      connection.open(async () => {}),
      setup
    ).catch((error: unknown) => {
      throw error instanceof NotionTrouble ? conflict(error.message) : error;
    });
  }

  async function syncNow(): Promise<NotionConfig> {
    requireToken();
    if (!(await readSync(site))) throw conflict("Choose the two Notion databases first");
    await site.db.updateTable("notionSync").set({ wanted: 1 }).execute();
    // The run may be another process's, so its end is read from the database.
    const answerAt = performance.now() + ANSWER_AFTER_MS;
    while (
      performance.now() < answerAt &&
      !closing.signal.aborted &&
      isRunning(await readSync(site), site.clock())
    ) {
      startIfDue();
      await setTimeout(LOOK_AGAIN_MS);
    }
    return readStatus(site);
  }

  const config = { access: isSuperadmin };
  const response = { 200: notionConfigSchema };

  app.get(
    "/notion/config",
    { config, schema: { summary: "The Notion settings, and how the sync is going", response } },
    () => readStatus(site)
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
      await write(site, viewer, change => saveSources(change, inspected));
      return readStatus(site);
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
      return { task: toProposal("task", task), issue: toProposal("issue", issue) };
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
      await write(site, viewer, confirmHeld);
      return syncNow();
    }
  );
};
