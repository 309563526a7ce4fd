import { range } from "es-toolkit";
import { expect, test } from "vitest";
import { startWithNotion } from "../support/notion";
import { MINUTE } from "../support/testServer";

/** Notion refuses every new page, as it does if the connection may not insert content. */
async function refuseNewPages(c) {
  for (const n of range(22)) await c.app.post("/tasks", { title: `Refused ${n}` });
  c.fail(/^POST \/v1\/pages/, { status: 403 }, Infinity);
}

test("a task that is finished in Notion and then tidied away is done, not cancelled", async () => {
  const c = await startWithNotion();
  const task = await c.syncedTask();
  c.editPage(task, { Status: "Done", Description: "Two short" });
  c.movePage(task, { inTrash: true });
  c.heard.length = 0;
  await c.sync();

  const kept = { status: "done", description: "Two short", notionPageId: null };
  expect(await c.task(task)).toMatchObject(kept);
  expect(c.writes()).toEqual([]);
});

test("deleting a page does not make its older edit the newer one", async () => {
  const c = await startWithNotion();
  const task = await c.syncedTask();
  c.editPage(task, { Name: "Theirs" });
  c.server.advance(MINUTE);
  await c.app.patch(`/tasks/${task.id}`, { title: "Ours" });
  c.server.advance(MINUTE);
  c.movePage(task, { inTrash: true });
  await c.sync();

  expect(await c.task(task)).toMatchObject({ title: "Ours", status: "cancelled" });
  expect(await c.entries("sync.conflict")).toMatchObject([{ before: { title: "Theirs" } }]);
});

test("a deleted page cancels its task while Notion refuses every new page", async () => {
  const c = await startWithNotion();
  const task = await c.syncedTask();
  await refuseNewPages(c);
  c.movePage(task, { inTrash: true });
  expect((await c.sync()).failing).toBe(true);
  expect((await c.task(task)).status).toBe("cancelled");
});

test("an edit that failed once gets its turn among rows that always fail", async () => {
  const c = await startWithNotion();
  const task = await c.syncedTask();
  await c.app.patch(`/tasks/${task.id}`, { title: "Edited" });
  c.fail(/^PATCH/, { status: 500 }, Infinity);
  await c.sync();
  await refuseNewPages(c);
  for (let run = 0; run < 2; run++) await c.sync();
  expect(c.page(task).Name).toBe("Edited");
});

test("a data source trashed in the middle of a run cancels nothing", async () => {
  const c = await startWithNotion();
  const task = await c.syncedTask();
  c.movePage(task, { inTrash: true });
  let pageRead = false;
  c.fault = ({ call }) => {
    pageRead ||= call.startsWith("GET /v1/pages");
    return pageRead && call.startsWith("GET /v1/data_sources") ? { status: 400 } : undefined;
  };
  await c.sync();
  expect((await c.task(task)).status).toBe("open");

  c.fault = undefined;
  await c.sync();
  expect((await c.task(task)).status).toBe("cancelled");
});

test.each(["0027-03-01", "3027-03-01T09:00:00.000+00:00", "20270-03-01T09:00:00.000+00:00"])(
  "the mistyped due date %s is reported, and stops no other row",
  async start => {
    const c = await startWithNotion();
    c.addPage({ Name: "Mistyped", Due: { start } });
    c.addPage({ Name: "Sound" });
    expect(await c.sync()).toMatchObject({
      failing: false,
      problems: [{ name: "Mistyped", message: expect.stringContaining("1900 and 2999") }],
    });
    expect(await c.app.all("/tasks")).toMatchObject([{ dueAt: null }, { dueAt: null }]);
  }
);

test("a property that a page does not show clears nothing, and blames no row", async () => {
  const c = await startWithNotion();
  const task = await c.syncedTask({ description: "Top shelf" });
  c.editPage(task, { Name: "Edited" });
  c.fault = ({ call }) => {
    if (call.endsWith("/query"))
      c.tasks.columns = c.tasks.columns.filter(({ name }) => name !== "Description");
  };
  expect((await c.sync()).problems).toEqual([]);
  expect(await c.task(task)).toMatchObject({ title: "Edited", description: "Top shelf" });
});

test("a guest, whom the user list omits, is matched by email", async () => {
  const c = await startWithNotion();
  const gus = await c.colleague("Gus Guest");
  c.notion.workspace.members[0].guest = true;
  c.addPage({ Name: "For Gus", Assignee: [gus.notionId] });
  expect((await c.sync()).problems).toEqual([]);
  expect(await c.app.all("/tasks")).toMatchObject([{ assigneeId: gus.id }]);
});

test.each([400, 403])(
  "a user list refused with %i is reported, and holds up no task",
  async status => {
    const c = await startWithNotion();
    const pia = await c.colleague("Pia Picker");
    c.fail(/users/, { status }, Infinity);
    const task = await c.syncedTask({ assigneeId: pia.id });
    expect(await c.sync()).toMatchObject({
      linked: 1,
      failing: false,
      lastError: expect.stringContaining("read user information"),
    });
    expect([(await c.task(task)).assigneeId, c.page(task).Assignee]).toEqual([pia.id, []]);

    c.fault = undefined;
    expect([(await c.sync()).lastError, c.page(task).Assignee]).toEqual([null, [pia.notionId]]);
  }
);

test("an assignee is written once they join Notion, and nothing is until then", async () => {
  const c = await startWithNotion();
  const pia = await c.colleague("Pia Picker");
  const member = c.notion.workspace.members.pop();
  const task = await c.syncedTask({ assigneeId: pia.id });
  c.heard.length = 0;
  await c.sync();
  expect(c.heard.filter(({ call }) => call.includes("/pages"))).toEqual([]);

  c.notion.workspace.members.push(member);
  await c.sync();
  expect(c.page(task).Assignee).toEqual([pia.notionId]);
});

test("a page that never arrived is not mistaken for another", async () => {
  const c = await startWithNotion();
  await c.syncedTask();
  c.fail(/^POST \/v1\/pages/, { status: 503 });
  await c.syncedTask();
  c.server.advance(8 * MINUTE);
  expect(await c.sync()).toMatchObject({ linked: 2, lastError: null });
  expect(c.pages()).toHaveLength(2);
});

test("an untitled page that is back from the trash is read once, not in every run", async () => {
  const c = await startWithNotion();
  const page = c.addPage({});
  for (const inTrash of [false, true, false]) {
    c.movePage(page, { inTrash });
    await c.sync();
  }
  c.heard.length = 0;
  expect((await c.sync()).problems).toMatchObject([{ name: "Untitled" }]);
  expect(c.heard.filter(({ call }) => call.includes("/pages"))).toEqual([]);
});

test("a stale page in a database that is chosen again does not undo later edits", async () => {
  const c = await startWithNotion();
  const pia = await c.colleague("Pia Picker");
  const task = await c.syncedTask({ assigneeId: pia.id });
  c.server.advance(2 * MINUTE);
  c.editPage(task, { Name: "Stale" });
  await c.sync();
  await c.connect({ taskDatabaseId: c.notion.workspace.addTable("task", "Next").id });
  await c.sync();
  c.server.advance(2 * MINUTE);
  c.editPage(await c.task(task), { Name: "Fresh", Assignee: [] });
  await c.sync();
  await c.connect();
  await c.sync();

  expect(await c.task(task)).toMatchObject({ title: "Fresh", assigneeId: null });
  expect(c.page(task)).toMatchObject({ Name: "Fresh", Assignee: [] });
});

test.each([undefined, null])("a fieldMap of %s means the default names", async fieldMap => {
  const c = await startWithNotion();
  await c.connect({ fieldMap: { task: { priority: null } } });
  expect((await c.app.post("/notion/proposal", c.databases)).task.fields.priority).toBeNull();
  expect((await c.connect({ fieldMap })).fieldMap.task.priority).toBe("Priority");
});

test("unknown options and people survive a late mapping and a rejoin, until that field is edited", async () => {
  const c = await startWithNotion();
  await c.connect({ fieldMap: { task: { priority: null, status: null } } });
  const stranger = c.notion.workspace.addMember("Sid Stranger", "sid@elsewhere.test");
  const odd = { Status: "In review", Priority: "P1", Assignee: [stranger.id] };
  const page = c.addPage({ Name: "Odd", ...odd });
  await c.sync();
  const [{ id }] = await c.app.all("/tasks");
  await c.app.patch(`/tasks/${id}`, { title: "Renamed" });
  for (const table of [c.tasks, c.notion.workspace.addTable("task", "Next"), c.tasks]) {
    await c.connect({ taskDatabaseId: table.id });
    await c.sync();
    expect(c.page(page)).toMatchObject(odd);
  }

  await c.app.patch(`/tasks/${id}`, { status: "done" });
  c.server.advance(2 * MINUTE);
  c.editPage(page, { Name: "Later" });
  expect((await c.sync()).problems).toMatchObject([{ name: "Later" }]);
  expect(c.page(page)).toMatchObject({ ...odd, Status: "Done" });
});

test("a newer value that the app cannot hold in full is not overwritten by an older edit", async () => {
  const c = await startWithNotion();
  const [pia, bob] = [await c.colleague("Pia"), await c.colleague("Bob")];
  const task = await c.syncedTask();
  await c.app.patch(`/tasks/${task.id}`, {
    description: "Old",
    priority: "low",
    assigneeId: pia.id,
  });
  c.server.advance(2 * MINUTE);
  const theirs = {
    Description: "x".repeat(2500),
    Priority: "P1",
    Assignee: [bob.notionId, pia.notionId],
  };
  c.editPage(task, theirs);
  await c.sync();

  expect((await c.sync()).problems).toHaveLength(1);
  expect(c.page(task)).toMatchObject(theirs);
  expect(await c.task(task)).toMatchObject({
    description: "x".repeat(2000),
    priority: "low",
    assigneeId: bob.id,
  });
  expect(await c.entries("sync.conflict")).toMatchObject([{ before: { description: "Old" } }]);
});

test("a deactivated person stays on their finished pages, and is taken off the others", async () => {
  const c = await startWithNotion();
  const [lee, pia] = [await c.colleague("Lee Leaver"), await c.colleague("Pia Picker")];
  await c.app.patch(`/admin/users/${lee.id}`, { active: false });
  const Assignee = [lee.notionId, pia.notionId];
  for (const Status of ["Done", "Open"]) c.addPage({ Name: "Old", Status, Assignee });
  await c.sync();
  expect((await c.sync()).problems).toEqual([]);
  expect(c.pages()).toMatchObject([{ Assignee }, { Assignee: [] }]);
});
