import { expect, test } from "vitest";
import { ADMIN, hire } from "../support/client";
import { startWithNotion } from "../support/notion";
import { startServer } from "../support/testServer";

const CHANGES = [
  ["PUT", "/notion/config"],
  ["POST", "/notion/proposal"],
  ["POST", "/notion/sync"],
  ["POST", "/notion/confirm-deleted"],
];
const bodyFor = (path, databases) => (/config|proposal/.test(path) ? databases : undefined);

test("without a token the sync is off", async () => {
  const admin = await (await startServer()).signIn(ADMIN);
  const databases = { taskDatabaseId: "a".repeat(32), issueDatabaseId: "b".repeat(32) };
  expect(await admin.get("/notion/config")).toMatchObject({ enabled: false, running: false });
  for (const [method, path] of CHANGES) {
    const { status, body } = await admin.send(method, path, bodyFor(path, databases));
    expect([status, body.message]).toEqual([409, expect.stringContaining("NOTION_TOKEN")]);
  }
});

test("only a Superadmin reaches the Notion calls", async () => {
  const c = await startWithNotion();
  const ops = await hire(c.server.url, c.app, "Olga Ops", 2);
  for (const [method, path] of [["GET", "/notion/config"], ...CHANGES]) {
    expect((await ops.send(method, path)).status).toBe(403);
  }
});

test("pasted links connect, the mapping is proposed, and the token shows nowhere", async () => {
  const c = await startWithNotion({ connect: false });
  expect((await c.app.send("POST", "/notion/sync")).status).toBe(409);
  c.column(c.tasks, "Name").name = "Job";
  c.column(c.tasks, "App ID").name = "app_id";
  c.column(c.tasks, "Due").name = "Booked in";
  const taskDatabaseId = ` https://www.notion.so/acme/${c.tasks.id.replaceAll("-", "")}?v=${"c".repeat(32)} `;
  const proposal = await c.app.post("/notion/proposal", { ...c.databases, taskDatabaseId });
  expect(proposal.task.fields).toMatchObject({ title: "title", dueAt: null });

  const saved = await c.connect({
    taskDatabaseId,
    fieldMap: { task: { dueAt: "booked IN", priority: null } },
  });
  expect(saved).toMatchObject({ taskDatabaseId: c.tasks.id, taskDatabaseName: "Tasks" });
  expect(saved.fieldMap.task).toMatchObject({ title: "Job", appId: "app_id", dueAt: "Booked in" });
  expect(c.page(await c.syncedTask())).toMatchObject({ Job: "Count aisle 4", Priority: null });
  expect(await c.entries("notion.config")).toMatchObject([
    { after: { taskDatabaseId: c.tasks.id } },
  ]);
  const said = JSON.stringify([saved, proposal, await c.app.all("/audit")]);
  expect(said).not.toContain(c.notion.env.NOTION_TOKEN);
});

test.each([
  ["not a link", () => ({ taskDatabaseId: "our tasks" }), /Paste the database's link/],
  ["an unshared database", () => ({ issueDatabaseId: "d".repeat(32) }), /no such issue database/],
  ["one database twice", c => ({ issueDatabaseId: c.tasks.id }), /of their own/],
  [
    "a property of the wrong type",
    () => ({ fieldMap: { task: { dueAt: "Priority" } } }),
    /no date/,
  ],
  ["an unknown field", () => ({ fieldMap: { task: { colour: "Name" } } }), /colour/],
  ["no App ID", () => ({ fieldMap: { issue: { appId: null } } }), /needs a property for App ID/],
  ["one property twice", () => ({ fieldMap: { task: { description: "App ID" } } }), /two fields/],
])("settings with %s are refused", async (_, change, words) => {
  const c = await startWithNotion({ connect: false });
  const { status, body } = await c.app.send("PUT", "/notion/config", {
    ...c.databases,
    ...change(c),
  });
  expect([status, body.message]).toEqual([400, expect.stringMatching(words)]);
  expect((await c.app.get("/notion/config")).taskDatabaseId).toBeNull();
});

test("a token that Notion refuses does not sign the Superadmin out", async () => {
  const c = await startWithNotion({ connect: false, env: { NOTION_TOKEN: "wrong" } });
  const { status, body } = await c.app.send("PUT", "/notion/config", c.databases);
  expect([status, body.message]).toEqual([409, expect.stringContaining("NOTION_TOKEN")]);
});

test("of several data sources, the Superadmin is asked for one", async () => {
  const c = await startWithNotion({ connect: false });
  const second = Object.assign(c.notion.workspace.addTable("task", "Nights"), { id: c.tasks.id });
  await expect(c.connect()).rejects.toThrow(`“Nights” is ${second.dataSourceId}`);
  await c.connect({ taskDatabaseId: second.dataSourceId });
  await c.syncedTask();
  expect(c.pages(second)).toHaveLength(1);
});

test("renaming a property is harmless, and mapping another keeps what either side holds", async () => {
  const c = await startWithNotion();
  const ours = await c.syncedTask({ description: "Ours" });
  const theirs = await c.syncedTask();
  c.column(c.tasks, "Name").name = "Job";
  c.tasks.columns.push({ id: "notes", name: "Notes", type: "rich_text", options: [] });
  c.editPage(theirs, { Notes: "Theirs" });
  expect((await c.sync()).fieldMap.task.title).toBe("Job");
  await c.connect({ fieldMap: { task: { description: "Notes" } } });
  await c.sync();

  expect([c.page(ours).Notes, (await c.task(theirs)).description]).toEqual(["Ours", "Theirs"]);
});

test("changing the database stops writes to the old one at once, and cancels nothing", async () => {
  const c = await startWithNotion();
  for (const title of ["One", "Two", "Three"]) await c.app.post("/tasks", { title });
  const next = c.notion.workspace.addTable("task", "Next");
  c.fault = async ({ call }) => {
    if (call !== "POST /v1/pages") return;
    c.fault = undefined;
    await c.connect({ taskDatabaseId: next.id });
  };
  await c.sync();
  await c.sync();
  expect([c.pages().length, c.pages(next).length]).toEqual([1, 3]);

  // The old page is known by its App ID, whatever its address.
  await c.connect();
  expect(await c.sync()).toMatchObject({ linked: 3, lastError: null });
  expect(c.pages()).toHaveLength(3);
  expect((await c.app.all("/tasks")).map(task => task.status)).toEqual(["open", "open", "open"]);
});

test("when the Superadmin who set it up is demoted, the sync acts as another", async () => {
  const c = await startWithNotion({ connect: false });
  const second = await hire(c.server.url, c.app, "Sam Second", 1);
  await second.put("/notion/config", c.databases);
  c.addPage({ Name: "Before" });
  await c.sync();
  await c.app.patch(`/admin/users/${second.id}`, { role: 6 });
  c.addPage({ Name: "After" });
  await c.sync();
  expect((await second.all("/tasks")).map(task => task.title)).toEqual(["Before"]);
  expect(await c.app.all("/tasks")).toHaveLength(2);
});

test("swapped links are refused, and the other kind's pages are never imported", async () => {
  const c = await startWithNotion();
  const task = await c.syncedTask();
  const swapped = { taskDatabaseId: c.issues.id, issueDatabaseId: c.tasks.id };
  await expect(c.connect(swapped)).rejects.toThrow("“Tasks” already holds the synced tasks");

  await c.connect({ taskDatabaseId: c.notion.workspace.addTable("task", "Spare").id });
  await c.connect(swapped);
  const message = expect.stringContaining("one of the tasks");
  expect((await c.sync()).problems).toMatchObject([{ name: task.title, message }]);
  expect([await c.app.all("/issues"), c.page(task)["App ID"]]).toEqual([[], task.id]);
});
