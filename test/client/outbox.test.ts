import { randomUUID } from "node:crypto";
import { expect, test, vi } from "vitest";
import { newComment } from "../../src/store/outbox/commentEdits";
import { backoffMs } from "../../src/store/outbox/retryQueue";
import { taskPatch, deletion, reassignment, statusChange } from "../../src/store/outbox/taskEdits";
import { withEdits } from "../../src/store/outbox/taskOverlay";
import { hire } from "../support/client";
import { memoryDisk } from "./handheld";
import { gate, setUpSite } from "./site";

const site = setUpSite();
const WRITES = /^(POST|PATCH|DELETE) \/tasks/;
const titled = title => site.admin.all(`/tasks?q=${encodeURIComponent(title)}`);
const until = test => vi.waitUntil(test, 30_000);

function comment(handheld, task, body) {
  const parent = { ...task, type: "task" };
  return handheld.outbox.add(newComment(parent, { id: randomUUID(), body }, handheld.session.user));
}

async function commentsOn(task) {
  return (await site.admin.all(`/tasks/${task.id}/comments`)).map(({ body }) => body);
}

test("an edit shows at once, but is not sent until it is on disk", async () => {
  const disk = memoryDisk();
  const handheld = await site.handheldOf(site.lead, { disk });
  const [held, write] = [gate(), disk.multiSet];
  disk.multiSet = pairs => held.passed.then(() => write(pairs));

  handheld.create("Saved first");
  expect(handheld.entries()).toHaveLength(1);
  await handheld.server.call({ path: "/me" });
  expect(site.wifi.sent(WRITES)).toEqual([]);
  held.open();
  await handheld.drained();
  expect(await titled("Saved first")).toHaveLength(1);
});

test("edits go in order, one request at a time, with one queued during the replay last", async () => {
  const handheld = await site.handheldOf(site.lead);
  const held = gate();
  site.wifi.fault = ({ method }) => method === "POST" && held.passed;
  const task = handheld.create("In order");
  for (const body of ["1", "2", "3"]) await comment(handheld, task, body);
  await until(() => site.wifi.sent(WRITES).length > 0);

  handheld.outbox.retry();
  await comment(handheld, task, "4");
  await handheld.server.call({ path: "/me" });
  expect(site.wifi.sent(/^POST/)).toHaveLength(1);
  held.open();
  await handheld.drained();
  expect(await commentsOn(task)).toEqual(["1", "2", "3", "4"]);
  expect(site.wifi.edits()).toHaveLength(5);
});

test.each(["lose", "drop", "portal", "502", "500", "429", "408"])(
  "a create that meets %s is sent again unprompted, with the same key, and leaves one task",
  async fault => {
    const handheld = await site.handheldOf(site.lead);
    site.wifi.spoil(WRITES, fault, fault);
    handheld.create(`Through ${fault}`);
    await handheld.drained();
    const keys = site.wifi.sent(WRITES).map(({ headers }) => headers["idempotency-key"]);
    expect(keys).toEqual(Array(3).fill(handheld.entries()[0].key));
    expect(handheld.rejected()).toEqual([]);
    expect(await titled(`Through ${fault}`)).toHaveLength(1);
  }
);

test.each([
  ["500", "rejected"],
  [undefined, "sent"],
])("an edit skipped on its way to the answer %s ends as %s", async (fault, state) => {
  const handheld = await site.handheldOf(site.lead);
  const held = gate();
  site.wifi.spoil(
    WRITES,
    held.passed.then(() => fault)
  );
  handheld.create(`Skipped, ${state}`);
  await until(() => site.wifi.sent(WRITES).length > 0);
  await handheld.outbox.skip(handheld.outbox.firstInLine().key);
  handheld.create(`Behind, ${state}`);
  held.open();
  await handheld.drained();
  expect(handheld.entries()).toMatchObject([{ state }, { state: "sent" }]);
  expect(await titled(`Skipped, ${state}`)).toHaveLength(state === "sent" ? 1 : 0);
});

test("a double tap on a form leaves one task", async () => {
  const handheld = await site.handheldOf(site.lead);
  handheld.create("Tapped twice");
  await handheld.outbox.add(handheld.entries()[0]);
  await handheld.drained();
  expect(handheld.entries()).toMatchObject([{ state: "sent" }]);
  expect(await titled("Tapped twice")).toHaveLength(1);
});

test("a repeat of an edit whose task has since gone out of sight is a success", async () => {
  const task = await site.supervisor.post("/tasks", { title: "Go", assigneeId: site.picker.id });
  const handheld = await site.handheldOf(site.lead);
  site.wifi.spoil(WRITES, "lose");
  await handheld.outbox.add(taskPatch(task, { assignee: null }));
  await handheld.drained();
  expect(site.wifi.sent(WRITES).at(-1).status).toBe(404);
  expect(handheld.entries()).toMatchObject([{ state: "sent" }]);
});

test("a rejected create takes its dependent edits with it, and does not block the rest", async () => {
  const handheld = await site.handheldOf(site.lead);
  const doomed = handheld.create("Not my picker", { assignee: site.otherPicker });
  void comment(handheld, doomed, "Typed with care");
  void handheld.outbox.add(statusChange(doomed, "done"));
  handheld.create("Unrelated");
  await handheld.drained();

  expect(site.wifi.edits()).toHaveLength(2);
  expect(await titled("Unrelated")).toHaveLength(1);
  await handheld.restart();
  expect(handheld.rejected().map(entry => entry.typed)).toEqual([
    "Not my picker",
    "Typed with care",
    undefined,
  ]);
  for (const { key } of handheld.rejected()) await handheld.outbox.dismiss(key);
  await handheld.restart();
  expect(handheld.rejected()).toEqual([]);
});

test("every kind of edit survives the app being killed, and goes before anything newer", async () => {
  const handheld = await site.handheldOf(site.lead);
  site.wifi.cut();
  const [task, spare] = [handheld.create("Before"), handheld.create("Spare")];
  await handheld.outbox.add(taskPatch(task, { title: "After", priority: task.priority }));
  await handheld.outbox.add(reassignment([task], site.picker));
  await handheld.outbox.add(statusChange(task, "in_progress"));
  await handheld.outbox.add(deletion(spare));
  for (let n = 0; n < 12; n++) await comment(handheld, task, String(n));
  expect(handheld.disk.rows.size).toBe(18);

  await handheld.restart();
  await comment(handheld, task, "12");
  site.wifi.mend();
  await handheld.drained();
  expect(await site.admin.get(`/tasks/${task.id}`)).toMatchObject({
    title: "After",
    assigneeId: site.picker.id,
    status: "in_progress",
  });
  expect(await titled("Spare")).toEqual([]);
  expect(await commentsOn(task)).toEqual(Array.from({ length: 13 }, (_, n) => String(n)));
  expect(site.wifi.edits().find(({ method }) => method === "PATCH").body).toBe(
    '{"title":"After","seenRevision":0}'
  );
});

test("one unreadable row is reported, and costs none of the others", async () => {
  const handheld = await site.handheldOf(site.lead);
  site.wifi.cut();
  const task = handheld.create("Beside a torn row");
  await comment(handheld, task, "Still here");
  handheld.disk.rows.set(`outbox/${site.lead.id}/torn`, '{"kind":"ta');
  site.wifi.mend();
  await handheld.restart();
  await handheld.drained();
  expect(handheld.storageFailures).toBe(1);
  expect(await commentsOn(task)).toEqual(["Still here"]);
});

test("an upload waits for its record, and neither hanging nor failing holds up other edits", async () => {
  const handheld = await site.handheldOf(site.lead, { restMs: () => 60_000 });
  const task = handheld.create("With a photo");
  const parent = { ...task, type: "task" };
  const upload = newComment(parent, { id: randomUUID(), body: "photo" }, site.lead);
  const held = gate();
  site.wifi.fault = ({ body }) => body.includes('"photo"') && held.passed;
  void handheld.outbox.add({ ...upload, photoId: "p1" });
  await comment(handheld, task, "during");
  await until(() => handheld.answered.length === 2);

  held.open("drop");
  await until(() => handheld.entries()[1].problem);
  await comment(handheld, task, "after");
  await until(() => handheld.answered.length === 3);
  expect(handheld.entries()[1].state).toBe("waiting");
  expect(handheld.released.some(entry => entry.photoId)).toBe(false);

  site.wifi.mend();
  handheld.outbox.retry();
  await until(() => handheld.released.some(entry => entry.photoId));
  expect(await commentsOn(task)).toEqual(["during", "after", "photo"]);
});

test("a long replay redraws the screens a few times, not once for each edit", async () => {
  const handheld = await site.handheldOf(site.lead);
  site.wifi.cut();
  for (let n = 0; n < 200; n++) handheld.create(`Backlog ${n}`);
  const flows = [];
  handheld.outbox.store.subscribe(({ flow }) => flows.push(flow));
  site.wifi.mend();
  await handheld.drained();
  expect(await titled("Backlog")).toHaveLength(200);
  expect(flows.filter(flow => flow === "replaying").length).toBeLessThan(100);
  expect(flows.at(-1)).toBe("idle");
});

test("retries back off from about a second to half a minute at most", () => {
  expect(backoffMs(1)).toBeGreaterThanOrEqual(750);
  expect(backoffMs(1)).toBeLessThanOrEqual(1000);
  expect(backoffMs(3)).toBeGreaterThan(backoffMs(2));
  expect(backoffMs(5000)).toBeLessThanOrEqual(30_000);
});

test("deleting a task that someone else has deleted is no failure", async () => {
  const task = await site.lead.post("/tasks", { title: "Deleted twice" });
  const handheld = await site.handheldOf(site.lead);
  await site.admin.delete(`/tasks/${task.id}`);
  await handheld.outbox.add(deletion(task));
  await handheld.drained();
  expect(handheld.entries()).toMatchObject([{ state: "sent" }]);
});

test("deleting a task that has only gone out of sight is refused", async () => {
  const { admin, picker } = site;
  const area = await hire(site.server.url, admin, "Ann Area", 3, admin);
  const task = await admin.post("/tasks", { title: "Still to do", assigneeId: area.id });
  const handheld = await site.handheldOf(area);
  await admin.patch(`/tasks/${task.id}`, { assigneeId: picker.id });
  await handheld.outbox.add(deletion(task));
  await handheld.drained();
  expect(handheld.entries()).toMatchObject([{ state: "rejected", recordGone: true }]);

  const whileHidden = await area.send("DELETE", `/tasks/${task.id}`);
  await admin.delete(`/tasks/${task.id}`);
  expect((await area.send("DELETE", `/tasks/${task.id}`)).body).toEqual(whileHidden.body);
});

const assigneesOf = async task =>
  (await site.admin.all(`/tasks/${task.id}/history`)).flatMap(
    ({ after }) => after.assigneeId ?? []
  );

test("an assignment that is replaced before it is sent never reaches its assignee", async () => {
  const old = await site.lead.post("/tasks", { title: "Moved twice" });
  const handheld = await site.handheldOf(site.lead);
  site.wifi.cut();
  const task = handheld.create("First title", { assignee: site.picker });
  await handheld.outbox.add(taskPatch(task, { title: "Second title", assignee: site.lead }));
  await handheld.outbox.add(reassignment([old], site.picker));
  await handheld.outbox.add(reassignment([task, old], site.colleague));
  await handheld.restart();
  site.wifi.mend();
  await handheld.drained();
  expect(handheld.rejected()).toEqual([]);
  expect(await titled("Second title")).toHaveLength(1);
  for (const one of [task, old]) expect(await assigneesOf(one)).toEqual([site.colleague.id]);
});

test("an assignment whose answer was lost can still be replaced", async () => {
  const handheld = await site.handheldOf(site.lead, { restMs: () => 60_000 });
  site.wifi.spoil(WRITES, "lose");
  const task = handheld.create("Arrived after all", { assignee: site.picker });
  await until(() => handheld.outbox.store.getState().flow === "failing");
  await handheld.outbox.add(taskPatch(task, { assignee: site.colleague }));
  await handheld.drained();
  expect(handheld.rejected()).toEqual([]);
  expect(await assigneesOf(task)).toEqual([site.colleague.id, site.picker.id]);
});

test("an edit drawn over someone else's change does not pass for having seen it", async () => {
  const task = await site.lead.post("/tasks", { title: "Covered" });
  const handheld = await site.handheldOf(site.lead);
  site.wifi.cut();
  await handheld.outbox.add(taskPatch(task, { description: "Mine" }));
  const newer = await site.admin.patch(`/tasks/${task.id}`, {
    description: "Do not ship",
    priority: "low",
  });
  const shown = withEdits({ task: newer, editsSent: 0 }, handheld.entries());
  await handheld.outbox.add(taskPatch(shown, { description: "Mine again" }));
  await handheld.outbox.add(taskPatch(shown, { priority: "high" }));
  site.wifi.mend();
  await handheld.drained();
  expect(handheld.entries().map(entry => entry.state)).toEqual(["rejected", "rejected", "sent"]);
  expect(handheld.entries()[0].problem).toMatch(/^It was changed meanwhile\. /);
  expect(await titled("Covered")).toMatchObject([{ description: "Do not ship", priority: "high" }]);
});

test("a field that its author has seen does not clash, though it shared an edit with a hidden one", async () => {
  const task = await site.lead.post("/tasks", { title: "Shared" });
  const handheld = await site.handheldOf(site.lead);
  site.wifi.cut();
  await handheld.outbox.add(taskPatch(task, { priority: "high" }));
  const newer = await site.admin.patch(`/tasks/${task.id}`, {
    description: "Read",
    priority: "low",
  });
  const shown = () => withEdits({ task: newer, editsSent: 0 }, handheld.entries());
  await handheld.outbox.add(taskPatch(shown(), { description: "Mine", priority: "urgent" }));
  await handheld.outbox.add(taskPatch(shown(), { description: "Mine again" }));
  site.wifi.mend();
  await handheld.drained();
  expect(handheld.entries().map(entry => entry.state)).toEqual(["rejected", "rejected", "sent"]);
  expect(await titled("Shared")).toMatchObject([{ description: "Mine again", priority: "low" }]);
});

test("a reason that a waiting Start hid stays unseen under a later edit, once the Start is gone", async () => {
  const task = await site.lead.post("/tasks", { title: "Stopped" });
  const handheld = await site.handheldOf(site.lead);
  site.wifi.cut();
  await handheld.outbox.add(statusChange(task, "in_progress"));
  const blocked = blockedReason => ({ status: "blocked", blockedReason });
  const newer = await site.admin.patch(`/tasks/${task.id}`, blocked("Recall"));
  const shown = () => withEdits({ task: newer, editsSent: 0 }, handheld.entries());
  await handheld.outbox.add(taskPatch(shown(), blocked("No pallets")));
  await handheld.outbox.skip(handheld.entries()[0].key);
  await handheld.outbox.add(taskPatch(shown(), { blockedReason: "No wrap" }));
  site.wifi.mend();
  await handheld.drained();
  expect(await titled("Stopped")).toMatchObject([{ blockedReason: "Recall" }]);
});
