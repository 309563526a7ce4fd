import { expect, test } from "vitest";
import { ADMIN, hire } from "../support/client";
import { startWithNotion } from "../support/notion";
import { DAY, MINUTE } from "../support/testServer";

const ISSUE = { title: "Leaking pallet", category: "damage", severity: "high" };

test("a task and an issue reach Notion with every field", async () => {
  const c = await startWithNotion();
  const pia = await c.colleague("Pia Picker");
  const issue = await c.app.post("/issues", { ...ISSUE, locationText: "Bay 3" });
  const description = "📦".repeat(2000);
  const fields = { description, priority: "urgent", dueAt: "2027-03-11T14:30:45Z" };
  const task = await c.syncedTask({ ...fields, assigneeId: pia.id });

  expect(c.page(task)).toEqual({
    Name: "Count aisle 4",
    Description: description,
    Status: "Open",
    Priority: "Urgent",
    Due: { start: "2027-03-11T14:30:00.000Z" },
    Assignee: [pia.notionId],
    "App ID": task.id,
  });
  expect(task).toMatchObject({
    dueAt: "2027-03-11T14:30:45.000Z",
    notionSyncedAt: expect.any(String),
  });
  expect(c.page(await c.app.get(`/issues/${issue.id}`))).toEqual({
    Name: "Leaking pallet",
    Description: "",
    Status: "Open",
    Category: "Damage",
    Severity: "High",
    Location: "Bay 3",
    "App ID": issue.id,
  });
  expect(await c.sync()).toMatchObject({ linked: 2, waiting: 0, lastError: null });
});

test("an edit in Notion notifies the assignee, sets reminders and shows in the history", async () => {
  const c = await startWithNotion();
  const pia = await c.colleague("Pia Picker");
  const task = await c.syncedTask();
  const dueAt = "2027-03-12T15:00:00.000Z";
  c.editPage(task, {
    Name: "Recount",
    Status: "in_PROGRESS ",
    Assignee: [pia.notionId],
    Due: { start: dueAt },
  });
  c.heard.length = 0;
  await c.sync();

  expect(await c.task(task)).toMatchObject({ title: "Recount", status: "in_progress", dueAt });
  expect(await pia.all("/notifications")).toMatchObject([
    { kind: "assignment", taskIds: [task.id] },
  ]);
  expect(await c.server.context.db.selectFrom("reminders").selectAll().execute()).toHaveLength(2);
  const history = await pia.all(`/tasks/${task.id}/history`);
  expect(history.filter(entry => entry.source === "notion")).toMatchObject([
    { action: "task.update", actorId: c.app.id, after: { title: "Recount" } },
  ]);
  expect(c.writes()).toEqual([]);
});

test("the Superadmin as whom the sync acts is notified of a task from Notion", async () => {
  const c = await startWithNotion();
  c.addPage({ Name: "Sign off", Assignee: [c.notion.workspace.addMember("Ada", ADMIN.email).id] });
  await c.sync();
  expect(await c.app.all("/notifications")).toMatchObject([{ title: "New task from Notion" }]);
});

test("pages made in Notion become records, whose ids and defaults are written back", async () => {
  const c = await startWithNotion();
  const page = c.addPage({ Name: "Sweep dock 2", Status: "Done" });
  c.addPage({ Name: "Broken scanner", Category: "equipment", Status: "Acknowledged" }, c.issues);
  await c.sync();

  const [task] = await c.app.all("/tasks");
  expect(task).toMatchObject({ status: "done", creatorId: c.app.id, notionPageId: page.id });
  expect(c.page(task)).toMatchObject({ "App ID": task.id, Priority: "Medium" });
  expect(await c.app.all("/issues")).toMatchObject([
    { title: "Broken scanner", category: "equipment", severity: "medium", status: "acknowledged" },
  ]);
  expect(await c.entries("sync.conflict")).toEqual([]);
});

test("edits to different fields of an issue or a task are both kept", async () => {
  const c = await startWithNotion();
  const { id } = await c.app.post("/issues", ISSUE);
  const task = await c.syncedTask();
  const issue = await c.app.patch(`/issues/${id}`, { status: "acknowledged" });
  c.editPage(issue, { Location: "Bay 9" });
  await c.app.patch(`/tasks/${task.id}`, { priority: "low" });
  c.editPage(task, { Name: "Theirs" });
  await c.sync();

  expect(await c.task(task)).toMatchObject({ title: "Theirs", priority: "low" });
  expect(c.page(task)).toMatchObject({ Name: "Theirs", Priority: "Low" });
  expect(await c.app.get(`/issues/${id}`)).toMatchObject({ locationText: "Bay 9" });
  expect(c.page(issue).Status).toBe("Acknowledged");
  expect(await c.entries("sync.conflict")).toEqual([]);
});

test.each([
  ["Notion is newer", 1, "Theirs", "Ours"],
  ["the app is newer", -1, "Ours", "Theirs"],
  ["they share a minute", 0, "Ours", "Theirs"],
])("when both change a field and %s, the loser is audited", async (_, order, winner, loser) => {
  const c = await startWithNotion();
  const task = await c.syncedTask();
  const edits = [
    () => c.app.patch(`/tasks/${task.id}`, { title: "Ours" }),
    () => c.editPage(task, { Name: "Theirs" }),
  ];
  for (const edit of order < 0 ? edits.reverse() : edits) {
    await edit();
    c.server.advance(order === 0 ? 5000 : MINUTE);
  }
  await c.sync();

  expect([(await c.task(task)).title, c.page(task).Name]).toEqual([winner, winner]);
  expect(await c.entries("sync.conflict")).toMatchObject([
    { entityType: "task", entityId: task.id, before: { title: loser }, after: { title: winner } },
  ]);
});

test("a forbidden status move is audited and written back, and the rest of the edit stands", async () => {
  const c = await startWithNotion();
  const task = await c.syncedTask();
  await c.app.patch(`/tasks/${task.id}`, { status: "blocked" });
  await c.sync();
  c.editPage(task, { Status: "Done", Name: "Renamed" });
  await c.sync();

  expect(await c.task(task)).toMatchObject({ status: "blocked", title: "Renamed" });
  expect(c.page(task).Status).toBe("Blocked");
  expect(await c.entries("sync.conflict")).toMatchObject([
    { before: { status: "done" }, after: { status: "blocked" } },
  ]);
});

test.each([[["In progress", "Done"]], [["Done"]]])(
  "an issue moved through Notion's stock statuses %j is acknowledged, then resolved",
  async moves => {
    const c = await startWithNotion();
    c.column(c.issues, "Status").options = ["Not started", "In progress", "Done"];
    const page = c.addPage({ Name: "Broken scanner" }, c.issues);
    for (const Status of ["Not started", ...moves]) {
      c.editPage(page, { Status });
      expect((await c.sync()).problems).toEqual([]);
    }
    const steps = (await c.entries("issue.update")).map(entry => entry.after.status).reverse();
    expect([steps, c.page(page).Status]).toEqual([["acknowledged", "resolved"], "Done"]);
  }
);

test("a deactivated person gets no work from Notion", async () => {
  const c = await startWithNotion();
  const leaver = await c.colleague("Lee Leaver");
  await c.app.patch(`/admin/users/${leaver.id}`, { active: false });
  c.addPage({ Name: "New", Assignee: [leaver.notionId] });
  await c.sync();

  expect(await c.app.all("/tasks")).toMatchObject([{ assigneeId: null }]);
  expect(c.pages()).toMatchObject([{ Assignee: [] }]);
  expect(await c.entries("sync.conflict")).toMatchObject([
    { before: { assignee: { displayName: "Lee Leaver" } }, after: { assignee: null } },
  ]);
});

test("a picker with no Notion account keeps their task, even if the write goes unanswered", async () => {
  const c = await startWithNotion();
  const pia = await c.colleague("Pia Picker");
  const carl = await hire(c.server.url, c.app, "Carl Colleague", 6);
  const task = await c.syncedTask({ assigneeId: pia.id });
  await c.app.patch(`/tasks/${task.id}`, { assigneeId: carl.id });
  c.server.advance(2 * MINUTE);
  c.fail(/^PATCH/, { status: 0, saved: true });
  await c.sync();
  c.editPage(task, { Name: "Renamed" });
  await c.sync();

  expect(c.page(task).Assignee).toEqual([]);
  expect(await c.task(task)).toMatchObject({ title: "Renamed", assigneeId: carl.id });
  expect(await c.entries("sync.conflict")).toEqual([]);
});

test("bad rows are reported by name, left as they are in Notion, and stop no other", async () => {
  const c = await startWithNotion();
  const stranger = c.notion.workspace.addMember("Sid Stranger", "sid@elsewhere.test");
  const long = "Long ".repeat(30).trim();
  const untitled = c.addPage({ Priority: "High" });
  const rows = [
    c.addPage({ Name: long }),
    c.addPage({ Name: "Odd option", Priority: "P0" }),
    c.addPage({ Name: "Odd person", Assignee: [stranger.id] }),
  ];
  c.addPage({ Name: "Nul\u0000" });
  c.addPage({ Name: "Sound" });
  const { problems, lastError, failing, linked } = await c.sync();

  expect(Object.fromEntries(problems.map(({ name, message }) => [name.trim(), message]))).toEqual({
    Untitled: expect.stringContaining("Title is required"),
    [long.slice(0, 119)]: expect.stringContaining("at most 120"),
    "Odd option": "Priority “P0” is not one of Low, Medium, High, Urgent.",
    "Odd person": expect.stringContaining("Sid Stranger has no account"),
    Nul: expect.stringContaining("control character"),
  });
  expect([failing, lastError]).toEqual([false, expect.stringContaining("“Odd option”")]);
  expect([(await c.app.all("/tasks")).length, linked]).toEqual([4, 4]);
  expect(rows.map(c.page)).toMatchObject([
    { Name: long },
    { Priority: "P0" },
    { Assignee: [stranger.id] },
  ]);

  c.heard.length = 0;
  await c.sync();
  expect(c.heard.filter(({ call }) => call.includes("/pages"))).toEqual([]);

  c.editPage(untitled, { Name: "Named at last" });
  c.editPage(rows[1], { Priority: "Low" });
  const sid = await hire(c.server.url, c.app, "Sid", 6, undefined, { email: stranger.email });
  expect((await c.sync()).problems).toHaveLength(2);
  expect(await sid.all("/tasks")).toMatchObject([{ title: "Odd person" }]);
});

test("an app edit over a value that the app could not hold keeps that value in the audit log", async () => {
  const c = await startWithNotion();
  const task = await c.syncedTask();
  const long = "x".repeat(200);
  c.editPage(task, { Name: long });
  await c.sync();
  await c.app.patch(`/tasks/${task.id}`, { title: "Short" });

  expect(await c.sync()).toMatchObject({ problems: [], lastError: null });
  expect(c.page(task).Name).toBe("Short");
  expect(await c.entries("sync.conflict")).toMatchObject([{ before: { title: long } }]);
});

test("the statuses that Notion lacks are added to those that it has", async () => {
  const c = await startWithNotion();
  const status = c.column(c.tasks, "Status");
  status.options = ["Not started", "Ideas", "In Progress", "Done"];
  const task = await c.app.post("/tasks", { title: "Fresh" });
  await c.app.patch(`/tasks/${task.id}`, { status: "cancelled" });

  expect((await c.sync()).problems).toEqual([]);
  expect(status.options).toEqual([
    "Not started",
    "Ideas",
    "In Progress",
    "Done",
    "Blocked",
    "Cancelled",
  ]);
  expect(c.pages()).toMatchObject([{ Status: "Cancelled" }]);
});

test("a status that may not be added is reported, and sent once someone adds it", async () => {
  const c = await startWithNotion();
  c.fail(/^PATCH \/v1\/data_sources/, { status: 403 }, Infinity);
  const status = c.column(c.tasks, "Status");
  status.options = ["Not started", "In Progress", "Done"];
  const synced = await c.syncedTask();
  const fresh = await c.app.post("/tasks", { title: "Fresh" });
  for (const { id } of [synced, fresh]) await c.app.patch(`/tasks/${id}`, { status: "blocked" });
  const message = "Status has no option “Blocked”. Add it in Notion.";
  expect((await c.sync()).problems).toMatchObject([{ message }, { message }]);
  expect(c.pages()).toMatchObject([{ Status: "Not started" }]);

  status.options = [...status.options, "BLOCKED"];
  expect((await c.sync()).problems).toEqual([]);
  expect(c.pages()).toMatchObject([{ Status: "BLOCKED" }, { Status: "BLOCKED" }]);
});

test("an edit in the same minute as the last sync is not lost", async () => {
  const c = await startWithNotion();
  const task = await c.syncedTask();
  for (const Name of ["One", "Two"]) {
    c.editPage(task, { Name });
    await c.sync();
    expect((await c.task(task)).title).toBe(Name);
  }
  expect(new Date(c.server.now()).getUTCMinutes()).toBe(0);
});

test("text that either side normalises settles, and an idle run writes nothing", async () => {
  const c = await startWithNotion();
  const task = await c.syncedTask({ description: "One\r\nTwo", dueAt: "2027-03-11T14:30:45Z" });
  c.editPage(task, { Name: "  Spaced\nout " });
  await c.sync();
  const before = [await c.task(task), await c.app.all("/audit")];
  c.heard.length = 0;
  await c.sync();

  expect(before[0]).toMatchObject({ title: "Spaced out", description: "One\r\nTwo" });
  expect(c.writes()).toEqual([]);
  expect([await c.task(task), await c.app.all("/audit")]).toEqual(before);
});

test("due times do not shift across daylight saving, and a bare day lasts until its end", async () => {
  const c = await startWithNotion({ env: { SITE_TIME_ZONE: "America/New_York" } });
  const task = await c.syncedTask({ dueAt: "2027-03-14T09:00:00-04:00" });
  expect(c.page(task).Due.start).toBe("2027-03-14T13:00:00.000Z");
  for (const [Due, dueAt] of [
    [{ start: "2027-03-15T09:00:00-04:00" }, "2027-03-15T13:00:00.000Z"],
    [{ start: "2027-03-14" }, "2027-03-15T03:59:00.000Z"],
    [{ start: "2027-03-01", end: "2027-03-13" }, "2027-03-14T04:59:00.000Z"],
    [{ start: "2027-03-10" }, "2027-03-11T04:59:00.000Z"],
  ]) {
    c.editPage(task, { Due });
    await c.sync();
    expect([(await c.task(task)).dueAt, c.page(task).Due]).toEqual([dueAt, Due]);
  }
  expect(await c.app.get("/dashboard")).toMatchObject({ overdue: 0, dueToday: 1 });
});

test("a row duplicated in Notion becomes a task of its own", async () => {
  const c = await startWithNotion();
  const task = await c.syncedTask();
  const copy = c.addPage({ ...c.page(task), Name: "Copy" });
  await c.sync();

  const tasks = await c.app.all("/tasks");
  expect(await c.task(task)).toMatchObject({ title: task.title, notionPageId: task.notionPageId });
  expect(c.page(copy)["App ID"]).toBe(tasks.find(one => one.title === "Copy").id);
});

test("a deleted page cancels its task, and is linked again if it is restored", async () => {
  const c = await startWithNotion();
  const task = await c.syncedTask();
  await c.app.patch(`/tasks/${task.id}`, { title: "Edited meanwhile" });
  c.movePage(task, { inTrash: true });
  c.heard.length = 0;
  expect(await c.sync()).toMatchObject({ lastError: null, waiting: 0 });
  await c.sync();

  expect(c.writes()).toEqual([]);
  expect(await c.task(task)).toMatchObject({ status: "cancelled", notionPageId: null });
  expect(await c.entries("task.unlink")).toMatchObject([{ entityId: task.id, source: "notion" }]);

  c.movePage(task, { inTrash: false });
  await c.sync();
  expect(await c.app.all("/tasks")).toMatchObject([
    { status: "cancelled", notionPageId: task.notionPageId },
  ]);
  expect(c.pages()).toMatchObject([{ Name: "Edited meanwhile", Status: "Cancelled" }]);
});

test("deleting their pages only unlinks a done task and an issue", async () => {
  const c = await startWithNotion();
  const { id } = await c.app.post("/issues", ISSUE);
  const task = await c.syncedTask();
  await c.app.patch(`/tasks/${task.id}`, { status: "done" });
  c.movePage(task, { inTrash: true });
  c.movePage(await c.app.get(`/issues/${id}`), { inTrash: true });
  await c.sync();
  await c.app.patch(`/tasks/${task.id}`, { title: "Still done" });
  await c.sync();

  expect(await c.task(task)).toMatchObject({ status: "done", notionPageId: null });
  expect(await c.app.get(`/issues/${id}`)).toMatchObject({ status: "open", notionPageId: null });
  expect([await c.entries("task.unlink"), await c.entries("issue.unlink")]).toMatchObject([
    [{}],
    [{}],
  ]);
  expect([c.pages(), c.pages(c.issues)]).toEqual([[], []]);
});

test("a done task whose page was deleted gets a new one when it is reopened", async () => {
  const c = await startWithNotion();
  const task = await c.syncedTask();
  await c.app.patch(`/tasks/${task.id}`, { status: "done" });
  c.movePage(task, { inTrash: true });
  await c.sync();
  await c.app.patch(`/tasks/${task.id}`, { status: "open" });
  await c.sync();
  expect(c.pages()).toMatchObject([{ Status: "Open", "App ID": task.id }]);

  c.editPage(await c.task(task), { Name: "Count again" });
  c.movePage(task, { inTrash: false });
  expect((await c.sync()).problems).toEqual([]);
  expect(await c.app.all("/tasks")).toMatchObject([{ title: "Count again", status: "open" }]);
});

test("a task deleted in the app has its page moved to the trash", async () => {
  const c = await startWithNotion();
  const task = await c.syncedTask();
  await c.app.delete(`/tasks/${task.id}`);
  await c.sync();
  expect(c.isTrashed(task)).toBe(true);
  expect(await c.sync()).toMatchObject({ linked: 0, lastError: null });
});

test("an archived page is kept and a moved one is flagged, each asked after once a day", async () => {
  const c = await startWithNotion();
  const [archived, moved] = [await c.syncedTask(), await c.syncedTask({ title: "Moved" })];
  c.movePage(archived, { archived: true });
  c.movePage(moved, { table: c.notion.workspace.addTable("task", "Elsewhere") });
  expect((await c.sync()).problems).toMatchObject([{ name: "Moved" }]);
  c.heard.length = 0;
  await c.sync();
  expect(c.heard.filter(({ call }) => call.includes("/pages"))).toEqual([]);
  expect(await c.app.all("/tasks")).toMatchObject([{ status: "open" }, { status: "open" }]);

  c.movePage(moved, { table: c.tasks });
  c.movePage(archived, { inTrash: true });
  c.server.advance(DAY + MINUTE);
  expect((await c.sync()).problems).toEqual([]);
  expect((await c.task(archived)).status).toBe("cancelled");
});

test("what Notion made is filed as Notion's, and the log finds a task by its title", async () => {
  const c = await startWithNotion();
  const ours = await c.app.post("/tasks", { title: "Restock aisle 4 freezer" });
  c.addPage({ Name: "Theirs" });
  c.addPage({ Name: "Their issue" }, c.issues);
  await c.sync();
  expect(await c.app.all("/tasks?q=theirs")).toMatchObject([{ fromNotion: true }]);
  expect(await c.app.all("/issues")).toMatchObject([{ fromNotion: true }]);
  expect(await c.task(ours)).toMatchObject({ fromNotion: false });
  await c.app.delete(`/tasks/${ours.id}`);

  const logged = async query =>
    (await c.app.all(`/audit?entityType=task&limit=1&${query}`)).map(entry => entry.entityName);
  expect(await logged(`actorId=${c.app.id}`)).toEqual([ours.title, ours.title]);
  expect(await logged("source=notion")).toEqual(["Theirs"]);
  expect(await logged("q=freezer+RESTOCK")).toEqual([ours.title, ours.title]);
});
