import { Cron } from "croner";
import type { Api } from "./routes";

/** Runs a job on a cron pattern while the server listens, never two at once. */
export function repeat(app: Api, pattern: string, job: () => Promise<unknown>): void {
  let cron: Cron | undefined;
  let running: Promise<unknown> | undefined;
  const run = async (): Promise<void> => {
    running = job().catch((err: unknown) => app.log.error({ err }, "A scheduled job failed"));
    await running;
  };
  app.addHook("onListen", async () => {
    cron = new Cron(pattern, { protect: true, utcOffset: 0 }, run);
  });
  app.addHook("onClose", async () => {
    cron?.stop();
    await running;
  });
}
