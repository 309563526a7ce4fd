import { onTestFinished } from "vitest";
import { serveStandIn } from "../../server/demo/notion/standIn";
import { USUAL_PACING } from "../../server/notion/connection";
import { ADMIN, hire } from "./client";
import { peopleAt } from "./notionPeople";
import { MINUTE, startServer } from "./testServer";

const NEVER = "0 0 0 29 2 *";

/** A server and the Notion stand-in on one clock. Waiting moves the clock, and takes no time. */
export async function startWithNotion({ env = {}, pacing = {}, connect = true } = {}) {
  const notion = await serveStandIn(() => server.now());
  onTestFinished(notion.close);
  const notionPacing = {
    ...USUAL_PACING,
    lookEvery: NEVER,
    wait: async time => server.advance(time),
    ...pacing,
  };
  const server = await startServer({
    env: { ...notion.env, ...env },
    extend: app => void app.decorate("notionPacing", notionPacing),
  });

  let admin = await server.signIn(ADMIN);
  let signedInAt = server.now();
  const asAdmin =
    verb =>
    async (...args) => {
      if (server.now() - signedInAt > 10 * MINUTE) {
        [admin, signedInAt] = [await server.signIn(ADMIN), server.now()];
      }
      return admin[verb](...args);
    };
  const verbs = ["send", "get", "all", "post", "put", "patch", "delete"];
  const app = { id: admin.id, ...Object.fromEntries(verbs.map(verb => [verb, asAdmin(verb)])) };

  const there = peopleAt(notion);
  const company = {
    ...there,
    server,
    notion,
    notionPacing,
    app,
    /** Every request that Notion has had. */
    heard: [],
    /** Set to make requests fail, or to act while one is on its way. */
    fault: undefined,
    /** The next requests that match get this fault. */
    fail(pattern, fault, times = 1) {
      company.fault = ({ call }) => (pattern.test(call) && times-- > 0 ? fault : undefined);
    },
    writes: () => company.heard.filter(({ call }) => /^PATCH|^POST \/v1\/pages/.test(call)),
    connect: (more = {}) => app.put("/notion/config", { ...there.databases, ...more }),
    async sync() {
      let status = await app.post("/notion/sync");
      while (status.running) {
        await new Promise(resolve => setTimeout(resolve, 50));
        status = await app.get("/notion/config");
      }
      return status;
    },
    /** Someone with an account on both sides. */
    async colleague(name) {
      const person = await hire(server.url, app, name, 6);
      const member = notion.workspace.addMember(name, person.email.toUpperCase());
      return { ...person, notionId: member.id };
    },
    task: ({ id }) => app.get(`/tasks/${id}`),
    async syncedTask(fields = {}) {
      const task = await app.post("/tasks", { title: "Count aisle 4", ...fields });
      await company.sync();
      return company.task(task);
    },
    async entries(action) {
      return (await app.all("/audit")).filter(entry => entry.action === action);
    },
  };
  notion.intercept = request => {
    company.heard.push({ ...request, at: server.now() });
    return company.fault?.(request);
  };
  if (connect) await company.connect();
  return company;
}
