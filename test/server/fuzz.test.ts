import { mapValues } from "es-toolkit";
import { expect, test } from "vitest";
import { z } from "zod";
import { dice } from "../../bench/dice";
import { PASSWORD, connect } from "../support/client";
import { startWithEveryRoute } from "../support/everyRoute";
import { fuzzer } from "../support/fuzz";
import { photoForm } from "../support/photos";
import { SPILL, newPhoto, stock } from "../support/stock";

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const CALLS_EACH = Number(process.env.FUZZ_CALLS ?? 60);
const ZONES = ["Pacific/Kiritimati", "america/st_johns", "+05:30", "Etc/GMT+12", "Mars", "UTC"];
/** These need a secret that a fuzzer does not hold, or are no plain HTTP call. */
const ALWAYS_REFUSED = [
  "POST /auth/refresh",
  "POST /auth/reset",
  "POST /auth/reset/check",
  "GET /live",
];

const asText = value => (typeof value === "string" ? value : JSON.stringify(value)).toWellFormed();

test("no input made from a route's schema gets a 5xx, and each route accepts some of it", async () => {
  const company = await startWithEveryRoute();
  const { server, admin, area, lead, picker, colleague, otherLead, otherPicker } = company;
  const { task, issue, photoKey, broadcast } = await stock(company);
  const spare = await lead.post("/tasks", { title: "Spare", assigneeId: picker.id });
  const people = [admin, area, lead, picker, colleague, otherLead].map(person => person.id);
  const teams = [company.team.id, company.otherTeam.id];
  const cursors = ["0"];
  const issues = [issue.id];
  while (issues.length < 10) issues.push((await picker.post("/issues", SPILL)).id);
  const turn = { assigneeIds: [picker.id], weekdays: [1, 7], startTime: "22:00", dueTime: "06:00" };
  const routine = await lead.post("/routines", { title: "Sweep", ...turn });
  const personFields = ["assigneeId", "managerId", "leadUserId", "under", "actorId"];
  const fields = {
    ...Object.fromEntries(personFields.map(name => [name, people])),
    ...mapValues(turn, value => [value]),
    teamId: teams,
    taskIds: [[task.id], [task.id, spare.id, task.id]],
    entityId: [task.id],
    password: [PASSWORD],
    currentPassword: [PASSWORD],
    after: cursors,
    since: cursors,
    key: [photoKey],
    path: ["/tasks", "/tasks/reassign", `/issues/${issue.id}/comments`, "/team/nowhere"],
    idempotencyKey: ["first", "second", "k".repeat(300)],
    taskDatabaseId: [company.databases.taskDatabaseId],
    issueDatabaseId: [company.databases.issueDatabaseId],
  };
  // Only people who are not calling are edited, so that the callers stay signed in.
  const records = {
    tasks: [task.id, spare.id],
    routines: [routine.id],
    issues,
    broadcasts: [broadcast.id],
    people: [colleague.id],
    users: [colleague.id, otherLead.id],
    teams,
  };
  const roll = dice(SEED);
  const fill = (schema, known) =>
    fuzzer(roll, name => known[name])(z.toJSONSchema(schema, { io: "input" }));

  async function call({ method, url, schema }) {
    const id = records[/(\w+)\/:id/.exec(url)?.[1]];
    const params = fill(schema.params ?? z.object({ "*": z.string() }), { ...fields, id });
    const path = url.replace(/:(\w+)|\*/, (star, name) =>
      encodeURIComponent(asText(params?.[name ?? star] ?? "none"))
    );
    const query = Object.entries((schema.querystring && fill(schema.querystring, fields)) ?? {});
    const search = new URLSearchParams(query.map(([name, value]) => [name, asText(value)]));
    const email = url.startsWith("/auth") ? [otherPicker.email] : [];
    const json =
      schema.body && Buffer.from(JSON.stringify(fill(schema.body, { ...fields, email })));
    const upload = () => (roll.chance(50) ? newPhoto() : photoForm(Buffer.from("\xff\xd8\xff")));
    const body = url.endsWith("/photos") ? await upload() : json;
    const headers = {
      ...(json && { "Content-Type": "application/json" }),
      ...(roll.chance(10) && { "Time-Zone": roll.pick(ZONES) }),
      ...(roll.chance(10) && { "Idempotency-Key": `key ${roll.between(1, 20)}` }),
    };
    const caller = roll.pick([
      admin,
      admin,
      admin,
      area,
      lead,
      picker,
      picker,
      connect(server.url),
    ]);
    const answer = await caller.send(method, `${path}?${search}`, body, headers);
    const cursor = answer.body?.next ?? answer.body?.cursor;
    if (cursor) cursors.push(cursor);
    return { status: answer.status, request: `${method} ${path}?${search} ${json ?? ""}` };
  }

  // Deleting comes last, so that the other calls find their records.
  const routes = company.routes
    .filter(({ url }) => url !== "/demo/faults")
    .sort((a, b) => Number(a.method === "DELETE") - Number(b.method === "DELETE"));
  for (const route of routes) {
    const { method, url, schema } = route;
    const takesInput = schema.params ?? schema.querystring ?? schema.body ?? url.endsWith("*");
    const answers = [];
    while (answers.length < (takesInput ? CALLS_EACH : 15)) answers.push(await call(route));
    const name = `${method} ${url}`;
    expect
      .soft(
        answers.filter(({ status }) => status >= 500),
        name
      )
      .toEqual([]);
    const accepted = answers.some(({ status }) => status < 300);
    expect.soft(accepted, `${name} accepted a call`).toBe(!ALWAYS_REFUSED.includes(name));
  }
}, 300_000);
