import { range } from "es-toolkit";
import { expect, onTestFinished, test, vi } from "vitest";
import { write } from "../../server/db/change";
import { insertAll } from "../../server/db/insertAll";
import { openContext } from "../../server/db/open";
import { serve } from "../../server/cli/serve";
import { createTask } from "../../server/tasks/operations";
import { ADMIN, signIn } from "../support/client";
import { startWithNotion } from "../support/notion";
import { MINUTE } from "../support/testServer";

const PATIENT = { timeout: 60_000 };

function addTasks(c, count, status = "open") {
  return write(c.server.context, { id: c.app.id, role: 1 }, async change => {
    for (const n of range(count)) await createTask(change, { title: `${status} ${n}` }, { status });
  });
}

async function syncedTasks(c, count) {
  await addTasks(c, count);
  await c.sync();
  return c.app.all("/tasks?limit=200");
}

const cancelled = c => c.app.all("/tasks?status=cancelled");

test.each([
  ["a refused token", c => c.fail(/./, { status: 401 }, Infinity), /NOTION_TOKEN/],
  ["an outage", c => c.fail(/./, { status: 502 }, Infinity), /having trouble/],
  ["a dead link", c => c.fail(/./, { status: 0 }, Infinity), /did not answer/],
  ["a failing listing", c => c.fail(/query/, { status: 500 }, Infinity), /having trouble/],
  ["an unshared database", c => (c.tasks.shared = false), /no longer shared/],
  ["a trashed database", c => (c.tasks.inTrash = true), /trash/],
  ["a retyped property", c => (c.column(c.tasks, "Due").type = "rich_text"), /“Due”/],
])("%s is reported, cancels nothing and passes", async (_, cause, words) => {
  const c = await startWithNotion();
  await syncedTasks(c, 2);
  cause(c);
  await c.sync();
  expect(await c.sync()).toMatchObject({ failing: true, lastError: expect.stringMatching(words) });

  c.fault = undefined;
  Object.assign(c.tasks, { shared: true, inTrash: false });
  c.column(c.tasks, "Due").type = "date";
  expect(await c.sync()).toMatchObject({ failing: false, lastError: null, linked: 2 });
  expect(await cancelled(c)).toEqual([]);
});

test("a listing that leaves pages out cancels nothing", async () => {
  const c = await startWithNotion();
  await syncedTasks(c, 8);
  c.notion.lagMs = 60 * MINUTE;
  await c.sync();
  await c.sync();
  expect([await cancelled(c), c.pages().length]).toEqual([[], 8]);
});

test("a database trashed in the middle of a run cancels nothing", async () => {
  const c = await startWithNotion();
  const [task] = await syncedTasks(c, 1);
  c.editPage(task, { Name: "Edited" });
  c.fault = ({ call }) => void (c.tasks.inTrash ||= call.startsWith("GET /v1/pages"));
  expect((await c.sync()).failing).toBe(true);
  expect(await cancelled(c)).toEqual([]);
});

test("one purged page cancels its task in the second run", async () => {
  const c = await startWithNotion();
  const [task] = await syncedTasks(c, 2);
  c.rowOf(task).shared = false;
  await c.sync();
  expect(await cancelled(c)).toEqual([]);
  await c.sync();
  expect(await cancelled(c)).toMatchObject([{ id: task.id }]);
});

test.each([
  ["six pages", 8, 6],
  ["all pages", 2, 2],
])("when %s answer 404, a Superadmin decides", async (_, count, lost) => {
  const c = await startWithNotion();
  const tasks = await syncedTasks(c, count);
  for (const task of tasks.slice(0, lost)) c.rowOf(task).shared = false;
  await c.sync();
  expect((await c.sync()).held).toBe(lost);
  c.rowOf(tasks[0]).shared = true;
  expect((await c.sync()).held).toBe(lost - 1);
  expect(await cancelled(c)).toEqual([]);

  await c.app.post("/notion/confirm-deleted");
  expect(await c.sync()).toMatchObject({ held: 0, problems: [] });
  expect(await cancelled(c)).toHaveLength(lost - 1);
});

test.each([0, 503, 504])(
  "a creation whose answer is lost (%i) makes one page, though queries lag",
  async status => {
    const c = await startWithNotion();
    c.notion.lagMs = 3 * MINUTE;
    c.fail(/^POST \/v1\/pages/, { status, saved: true });
    const task = await c.syncedTask();
    await c.app.patch(`/tasks/${task.id}`, { title: "Edited meanwhile" });
    for (let run = 0; run < 4; run++) {
      await c.sync();
      c.server.advance(2 * MINUTE);
    }
    expect(c.pages()).toMatchObject([{ Name: "Edited meanwhile" }]);
    expect(await c.app.all("/tasks")).toMatchObject([{ notionPageId: expect.any(String) }]);
    expect(await c.sync()).toMatchObject({ lastError: null, waiting: 0 });
  }
);

test("a second page that the sync made is reported, until its App ID is cleared", async () => {
  const c = await startWithNotion();
  c.notion.lagMs = 9 * MINUTE;
  c.fail(/^POST \/v1\/pages/, { status: 504, saved: true });
  await c.syncedTask();
  for (let run = 0; run < 3; run++) {
    c.server.advance(6 * MINUTE);
    await c.sync();
  }
  c.heard.length = 0;
  expect((await c.sync()).problems).toMatchObject([
    { message: expect.stringMatching(/second page/) },
  ]);
  expect(c.heard.filter(({ call }) => call.includes("/pages"))).toEqual([]);
  expect(await c.app.all("/tasks")).toHaveLength(1);

  c.notion.lagMs = 0;
  c.editPage([...c.notion.workspace.rows.values()][0], { "App ID": "" });
  expect(await c.sync()).toMatchObject({ problems: [], linked: 2 });
});

test("a creation that never arrived is made by a later run", async () => {
  const c = await startWithNotion();
  c.fail(/^POST \/v1\/pages/, { status: 503 });
  await c.syncedTask();
  c.server.advance(8 * MINUTE);
  await c.sync();
  expect(c.pages()).toHaveLength(1);
});

test("a lagging query does not undo an edit from the app", async () => {
  const c = await startWithNotion();
  const task = await c.syncedTask();
  c.server.advance(5 * MINUTE);
  c.notion.lagMs = 2 * MINUTE;
  await c.app.patch(`/tasks/${task.id}`, { title: "New" });
  await c.sync();
  await c.sync();
  expect([(await c.task(task)).title, c.page(task).Name]).toEqual(["New", "New"]);
});

test("edits made while a write is being retried are not overwritten unheard", async () => {
  const c = await startWithNotion();
  const task = await c.syncedTask();
  await c.app.patch(`/tasks/${task.id}`, { title: "Ours" });
  c.fault = ({ call }) => {
    if (!call.startsWith("PATCH")) return;
    c.fault = undefined;
    c.editPage(task, { Name: "Theirs" });
    return { status: 409 };
  };
  await c.sync();
  expect(await c.entries("sync.conflict")).toMatchObject([{ before: { title: "Theirs" } }]);
});

test.each([400, 403, 500])(
  "a row that fails with %i stops no other, and is retried much later",
  async status => {
    const c = await startWithNotion();
    const [bad, good] = await syncedTasks(c, 2);
    for (const { id } of [bad, good]) await c.app.patch(`/tasks/${id}`, { priority: "high" });
    c.fail(new RegExp(`PATCH .*${bad.notionPageId}`), { status }, Infinity);
    expect(await c.sync()).toMatchObject({ failing: false, problems: [{ name: bad.title }] });
    expect(c.page(good).Priority).toBe("High");

    c.fault = undefined;
    c.server.advance(60 * MINUTE);
    expect((await c.sync()).problems).toEqual([]);
    expect(c.page(bad).Priority).toBe("High");
  }
);

test("a run gives up when Notion allows no page at all", async () => {
  const c = await startWithNotion();
  await addTasks(c, 30);
  c.fail(/^POST \/v1\/pages/, { status: 403 }, Infinity);
  expect(await c.sync()).toMatchObject({ failing: true, waiting: 30 });
  expect(c.writes()).toHaveLength(20);
});

test("a full workspace is asked for one page in a run, says why, and still takes edits", async () => {
  const c = await startWithNotion();
  const [synced] = await syncedTasks(c, 1);
  await addTasks(c, 6);
  expect(await c.app.post("/notion/proposal", c.databases)).toMatchObject({
    task: { pagesToMake: 6 },
    issue: { pagesToMake: 0 },
  });
  c.notion.workspace.blockLimit = 3;
  c.heard.length = 0;
  const lastError = expect.stringMatching(/1,000 blocks/);
  expect(await c.sync()).toMatchObject({ lastError, linked: 3, waiting: 4, problems: [] });
  expect(c.writes()).toHaveLength(3);

  await c.app.patch(`/tasks/${synced.id}`, { priority: "high" });
  expect(await c.sync()).toMatchObject({ lastError });
  expect(c.page(synced).Priority).toBe("High");

  c.notion.workspace.blockLimit = Infinity;
  expect(await c.sync()).toMatchObject({ lastError: null, linked: 7, waiting: 0 });
});

test("requests keep to three a second, and to a Retry-After of over a minute", async () => {
  const c = await startWithNotion();
  await addTasks(c, 5);
  c.fail(/^POST \/v1\/pages/, { status: 429, retryAfter: 150 });
  let paused;
  c.notionPacing.wait = async time => {
    if (time > 1000) paused ??= await c.app.get("/notion/config");
    c.server.advance(time);
  };
  expect(await c.sync()).toMatchObject({ linked: 5, lastError: null, pausedUntil: null });
  expect(Date.parse(paused.pausedUntil)).toBe(c.writes()[0].at + 150_000);

  const gaps = c.heard.slice(1).map(({ at }, index) => at - c.heard[index].at);
  expect(Math.min(...gaps)).toBeGreaterThanOrEqual(1000 / 3);
  expect(gaps[c.heard.indexOf(c.writes()[0])]).toBeGreaterThanOrEqual(150_000);
  expect(c.pages()).toHaveLength(5);
});

test("pages are found beyond one answer and beyond one query's limit", async () => {
  const c = await startWithNotion();
  c.notion.resultLimit = 110;
  for (const n of range(130)) {
    c.addPage({ Name: `Row ${n}` });
    c.server.advance(2000);
  }
  await c.sync();
  c.heard.length = 0;
  expect(await c.sync()).toMatchObject({ linked: 130, lastError: null });
  expect(c.heard.filter(({ call }) => call.includes("/pages"))).toEqual([]);
  expect(await c.app.all("/tasks?limit=200")).toHaveLength(130);
});

test("a large database is searched for deletions over several runs, and for edits in each", async () => {
  const c = await startWithNotion();
  const early = await c.syncedTask();
  for (const n of range(6200)) {
    c.addPage({});
    if (n % 100 === 0) c.server.advance(MINUTE);
  }
  // Stands in for 6,200 rows that were dealt with long ago.
  const { db } = c.server.context;
  const link = await db.selectFrom("notionLinks").selectAll().executeTakeFirstOrThrow();
  const rows = [...c.notion.workspace.rows.keys()].slice(1);
  await write(c.server.context, c.app, ({ tx }) =>
    insertAll(
      tx,
      "notionLinks",
      rows.map(id => ({ ...link, id, pageId: id, recordId: null, state: "ended" }))
    )
  );
  c.server.advance(20 * MINUTE);
  const [edited, deleted] = await syncedTasks(c, 2).then(tasks =>
    tasks.filter(task => task.id !== early.id)
  );
  await c.sync();

  c.editPage(edited, { Name: "Edited" });
  for (const task of [early, deleted]) c.movePage(task, { inTrash: true });
  await c.sync();
  expect((await c.task(edited)).title).toBe("Edited");
  expect(await cancelled(c)).toMatchObject([{ id: early.id }]);
  await c.sync();
  expect(await cancelled(c)).toHaveLength(2);
});

test("a long first sync sends unfinished work first, and lets an edit from Notion through", async () => {
  const c = await startWithNotion();
  const task = await c.syncedTask();
  await addTasks(c, 270, "done");
  await addTasks(c, 5);
  let [progress, titleBeforeTheEnd] = [];
  c.fault = async ({ call }) => {
    if (call !== "POST /v1/pages") return;
    if (c.writes().length === 20) {
      c.editPage(task, { Name: "Edited" });
      progress = await c.app.get("/notion/config");
    }
    if (c.writes().length === 270) titleBeforeTheEnd = (await c.task(task)).title;
  };
  expect(await c.sync()).toMatchObject({ linked: 276, waiting: 0 });

  expect(c.pages().findLastIndex(page => page.Status === "Open")).toBe(5);
  expect(progress).toMatchObject({ running: true, linked: 19, waiting: 257 });
  expect(titleBeforeTheEnd).toBe("Edited");
});

test("Notion's edits and deletions do not wait behind a mass edit, however slow its answers", async () => {
  const c = await startWithNotion();
  const tasks = await syncedTasks(c, 40);
  const { id: assigneeId } = await c.colleague("Pia Picker");
  await c.app.post("/tasks/reassign", { taskIds: tasks.map(task => task.id), assigneeId });
  const changedAt = new Map();
  function changeTwoInLine() {
    const inLine = tasks.filter(task => !changedAt.has(task.id) && !c.page(task).Assignee.length);
    const [edited, deleted] = inLine.slice(inLine.length / 2);
    c.editPage(edited, { Name: "Edited" });
    c.movePage(deleted, { inTrash: true });
    for (const { id } of [edited, deleted]) changedAt.set(id, c.server.now());
  }
  changeTwoInLine();
  c.heard.length = 0;
  c.fault = ({ call }) => {
    if (!call.startsWith("PATCH")) return;
    c.server.advance(20_000);
    if (c.writes().length === 2) changeTwoInLine();
  };
  await c.sync();

  const minutes = (await c.entries("task.update"))
    .filter(entry => entry.source === "notion")
    .map(({ at, entityId }) => Math.ceil((Date.parse(at) - changedAt.get(entityId)) / MINUTE));
  expect(minutes.slice(2)).toEqual([1, 1]);
  expect(Math.max(...minutes)).toBeLessThan(5);
});

test("rows that Notion always rejects are retried once in a run, and keep no other out", async () => {
  const c = await startWithNotion();
  await addTasks(c, 30);
  await addTasks(c, 1, "done");
  c.fault = ({ call, body }) => {
    if (call !== "POST /v1/pages" || JSON.stringify(body).includes("done")) return;
    c.server.advance(30_000);
    return c.writes().length < 100 ? { status: 400 } : undefined;
  };
  expect(await c.sync()).toMatchObject({ linked: 1, waiting: 30 });
  expect(c.writes().length).toBeLessThanOrEqual(61);
});

test("closing the server ends a run that is waiting for Notion, and the next start resumes it", async () => {
  const c = await startWithNotion();
  await addTasks(c, 10);
  c.fault = () => (c.writes().length === 5 ? new Promise(() => {}) : undefined);
  const asked = c.app.post("/notion/sync");
  await vi.waitFor(() => expect(c.writes()).toHaveLength(5), PATIENT);
  c.notionPacing.lookEvery = "* * * * * *";
  c.fault = undefined;
  await c.server.restart();
  await asked;

  await vi.waitFor(() => expect(c.pages()).toHaveLength(9), PATIENT);
  c.server.advance(8 * MINUTE);
  expect(await c.sync()).toMatchObject({ linked: 10, waiting: 0 });
  expect(c.pages()).toHaveLength(10);
});

test("runs start by themselves, four minutes apart", async () => {
  const c = await startWithNotion({ pacing: { lookEvery: "* * * * * *", gapMs: 0 } });
  const task = await c.syncedTask();
  c.editPage(task, { Name: "Edited" });
  c.server.advance(4 * MINUTE - 1);
  await new Promise(resolve => setTimeout(resolve, 1200));
  expect((await c.task(task)).title).toBe(task.title);
  c.server.advance(1);
  await vi.waitFor(async () => expect((await c.task(task)).title).toBe("Edited"), PATIENT);
});

test("two servers on one database make one run at a time", async () => {
  const c = await startWithNotion();
  const context = await openContext({ ...c.server.context.settings, PORT: 0 }, c.server.now);
  const other = await serve(context, app => void app.decorate("notionPacing", c.notionPacing));
  onTestFinished(other.close);
  await addTasks(c, 15);
  let [inFlight, most] = [0, 0];
  c.fault = async () => {
    most = Math.max(most, ++inFlight);
    await new Promise(resolve => setTimeout(resolve, 5));
    inFlight--;
  };
  const elsewhere = await signIn(other.url, ADMIN);
  await Promise.all([c.sync(), elsewhere.post("/notion/sync")]);
  expect([most, c.pages().length]).toEqual([1, 15]);
});

test("the lease of a process that died is taken over", async () => {
  const c = await startWithNotion();
  const dead = { leaseOwner: "dead", leaseUntil: c.server.now() + MINUTE };
  await c.server.context.db.updateTable("notionSync").set(dead).execute();
  expect((await c.app.get("/notion/config")).running).toBe(true);
  c.server.advance(MINUTE);
  expect((await c.syncedTask()).notionPageId).not.toBeNull();
});
