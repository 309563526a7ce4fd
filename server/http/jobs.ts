import { Cron } from "croner";
import type { Api } from "./routes";

const LOOK_EVERY_MS = 1000;

/** Runs a job on a cron pattern while the server listens, never two at once. */
export function repeat(app: Api, pattern: string, job: () => Promise<unknown>): void {
  const schedule = new Cron(pattern, { utcOffset: 0 });
  let due = schedule.nextRun();
  let timer: NodeJS.Timeout | undefined;
  let running: Promise<unknown> | undefined;

  // The next time is worked out at every look. Cron's own timer keeps to the one that it set, and
  // so would wait out an hour, or a year, by which the clock had stepped back.
  const look = (): void => {
    const now = new Date();
    if (due && due <= now) {
      running ??= job()
        .catch((err: unknown) => app.log.error({ err }, "A scheduled job failed"))
        .finally(() => (running = undefined));
    }
    due = schedule.nextRun(now);
  };
  app.addHook("onListen", async () => {
    timer = setInterval(look, LOOK_EVERY_MS);
  });
  app.addHook("onClose", async () => {
    clearInterval(timer);
    await running;
  });
}
