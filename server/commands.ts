import { existsSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { program } from "commander";
import { openSite } from "./db/open";
import { ensureFirstSuperadmin } from "./people/firstSuperadmin";
import { type Serving, serve } from "./serve";
import { readSettings } from "./settings";

const builtWebApp = fileURLToPath(new URL("../web", import.meta.url));
const webRoot = existsSync(builtWebApp) ? builtWebApp : undefined;

function serveUntilStopped({ url, close }: Serving): void {
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => void close());
  console.log(`Team Tasks is ready at ${url}/app`);
}

program.name("team-tasks").description("Task and issue tracker for warehouse teams");

program
  .command("start", { isDefault: true })
  .description("serve the company")
  .action(async () => {
    const site = await openSite({ ...readSettings(process.env), webRoot });
    const first = await ensureFirstSuperadmin(site);
    if (first && !site.settings.ADMIN_PASSWORD) {
      console.log(
        `First Superadmin: ${first.email}\nPassword (shown only once): ${first.password}`
      );
    }
    serveUntilStopped(await serve(site));
  });

program
  .command("demo")
  .description("serve a sample company, apart from the real one")
  .action(async () => {
    const { serveDemo } = await import("./demo/serveDemo");
    serveUntilStopped(await serveDemo(process.env, webRoot));
  });

program.parseAsync().catch((error: Error) => {
  console.error(`team-tasks: ${error.message}`);
  process.exit(1);
});
