import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { onTestFinished } from "vitest";
import { UNPACED } from "../../server/demo/notion/connect";
import { serveStandIn } from "../../server/demo/notion/standIn";
import { demoRoutes } from "../../server/demo/routes";
import { scratchFolder } from "./command";
import { peopleAt } from "./notionPeople";
import { startCompany } from "./testServer";

/** A company whose server has every route that there is, and the list of them. */
export async function startWithEveryRoute() {
  const notion = await serveStandIn(() => company.server.now());
  onTestFinished(notion.close);
  const webRoot = scratchFolder();
  writeFileSync(join(webRoot, "index.html"), "<p>The web app</p>");
  const routes = [];
  const company = await startCompany({
    env: notion.env,
    extend(app, context) {
      app.addHook("onRoute", route => void (route.method !== "HEAD" && routes.push(route)));
      app.decorate("notionPacing", UNPACED);
      context.settings.webRoot = webRoot;
      demoRoutes(app, context);
    },
  });
  const { databases } = peopleAt(notion);
  await company.admin.put("/notion/config", databases);
  return { ...company, routes, databases };
}
