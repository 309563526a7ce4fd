import { existsSync } from "node:fs";
import { resolve } from "node:path";
import { fileURLToPath } from "node:url";
import { program } from "commander";
import { once } from "es-toolkit/function";
import { typedEmailSchema } from "../../domain/schemas/people";
import { version } from "../../package.json";
import { replacePassword } from "../passwords/replacePassword";
import { backUp } from "../backups/backUp";
import { restore } from "../backups/restore";
import { claimStore, openContext, reasonOf, storeName } from "../db/open";
import { holdsCompany } from "../db/storeFile";
import { ensureFirstSuperadmin } from "../people/firstSuperadmin";
import { FINISH_WITHIN_MS, type Serving, checkPortIsFree, serve } from "./serve";
import { readSettings } from "../common/settings";

const EXIT_WITHIN_MS = FINISH_WITHIN_MS + 5000;

function builtWebApp(name: "web" | "demo"): string | undefined {
  const folder = fileURLToPath(new URL(`../${name}`, import.meta.url));
  return existsSync(folder) ? folder : undefined;
}

function fail(message: string): never {
  console.error(`team-tasks: ${message}`);
  process.exit(1);
}

function serveUntilStopped({ url, close }: Serving): void {
  // Under npm one Ctrl-C arrives twice, so a second signal must not cut the first short.
  const stop = once(() => {
    setTimeout(() => fail("Stopped before the database had answered"), EXIT_WITHIN_MS).unref();
    void close();
  });
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, stop);
  console.log(`Team Tasks is ready at ${url}/app`);
}

program
  .name("team-tasks")
  .description("Task and issue tracker for warehouse teams")
  .version(version)
  .addHelpText("after", "\nSettings are environment variables: see docs/running.md.");

program
  .command("start", { isDefault: true })
  .description("serve the company (the default)")
  .action(async () => {
    const settings = { ...readSettings(process.env), webRoot: builtWebApp("web") };
    await checkPortIsFree(settings);
    await claimStore(settings);
    const context = await openContext(settings);
    const first = await ensureFirstSuperadmin(context);
    if (first && !settings.ADMIN_PASSWORD) {
      console.log(
        `First Superadmin: ${first.email}\nPassword (shown only once): ${first.password}`
      );
    }
    serveUntilStopped(await serve(context));
  });

program
  .command("demo")
  .description("serve a sample company, apart from the real one")
  .action(async () => {
    await checkPortIsFree(readSettings({ HOST: process.env.HOST, PORT: process.env.PORT }));
    const { serveDemo } = await import("../demo/serveDemo");
    serveUntilStopped(await serveDemo(process.env, builtWebApp("demo")));
  });

program
  .command("backup")
  .argument("<DIR>", "a folder that holds no backup yet", given => resolve(given))
  .description("copy the embedded store, also while it is served")
  .action(async (folder: string) => {
    const { DATABASE_URL, DATA_DIR } = readSettings(process.env);
    if (DATABASE_URL) fail("DATABASE_URL is set. Back up PostgreSQL with pg_dump");
    await backUp(DATA_DIR, folder).catch((error: Error) =>
      fail(`Cannot back up to ${folder}: ${error.message}`)
    );
    console.log(`Backed up to ${folder}`);
  });

program
  .command("restore")
  .argument("<DIR>", "a folder made by backup", given => resolve(given))
  .description("fill an empty store, embedded or PostgreSQL, from a backup")
  .action(async (folder: string) => {
    const settings = readSettings(process.env);
    await restore(settings, folder, console.log).catch((error: unknown) =>
      fail(`Cannot restore from ${folder}: ${reasonOf(error)}`)
    );
    console.log(`Restored to ${storeName(settings)}`);
  });

program
  .command("reset-password")
  .argument("<EMAIL>")
  .description("give an account a new random password, and sign it out everywhere")
  .action(async (typed: string) => {
    const email =
      typedEmailSchema.safeParse(typed).data ?? fail(`${typed} is not an email address`);
    const settings = readSettings(process.env);
    if (!settings.DATABASE_URL && !holdsCompany(settings.DATA_DIR)) {
      fail(`There are no accounts in ${storeName(settings)}`);
    }
    const context = await openContext(settings);
    const password = await replacePassword(context, email);
    console.log(`Account: ${email}\nPassword (shown only once): ${password}`);
    await context.store.close();
  });

program.parseAsync().catch((error: Error) => fail(error.message));
