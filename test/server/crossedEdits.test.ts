import { expect, test } from "vitest";
import { HOUR, MINUTE, startCompany } from "../support/testServer";

async function withTask(fields = {}) {
  const company = await startCompany();
  const { lead, picker } = company;
  const task = await lead.post("/tasks", {
    title: "Ship lot 88",
    assigneeId: picker.id,
    ...fields,
  });
  const path = `/tasks/${task.id}`;
  /** An edit by someone who last saw the task as it was made. */
  const stale = (who, patch, headers?) =>
    who.send("PATCH", path, { ...patch, seenRevision: task.revision }, headers);
  return { ...company, task, path, stale };
}

test("an edit that would undo an unseen change is refused whole, and says who changed what", async () => {
  const { supervisor, picker, path, stale } = await withTask();
  const warning = { description: "Do not ship", status: "blocked", blockedReason: "Recall" };
  const current = await supervisor.patch(path, warning);
  const mine = { title: "Ship it", description: "On dock 2", status: "in_progress" };
  const { status, body } = await stale(picker, mine);

  expect([status, body.code]).toEqual([409, "changed_meanwhile"]);
  expect(body.fields).toEqual({
    description: "Sue Supervisor changed the description",
    status: "Sue Supervisor marked it blocked",
  });
  expect(body.clash).toMatchObject({
    task: current,
    changes: [{ field: "description", by: { id: supervisor.id } }, { field: "status" }],
  });
  expect(await picker.get(path)).toEqual(current);
  const kept = await picker.patch(path, { ...mine, seenRevision: body.clash.task.revision });
  expect(kept).toMatchObject({ ...mine, blockedReason: null, blockedAt: null });
});

test("other fields, the value that a field already has, and a script's edit are no clash", async () => {
  const { lead, picker, path, stale } = await withTask();
  await lead.patch(path, { priority: "high", dueAt: "2027-03-11T09:00:00Z" });
  const same = { title: "Mine", priority: "high", dueAt: "2027-03-11T10:00+01:00" };
  expect((await stale(picker, same)).body).toMatchObject({ title: "Mine", priority: "high" });
  expect(await picker.patch(path, { priority: "low" })).toMatchObject({ priority: "low" });
});

test("a field that was changed back still clashes, so a queued Done does not close reopened work", async () => {
  const { lead, picker, path, stale } = await withTask();
  await lead.patch(path, { status: "done" });
  await lead.patch(path, { status: "open" });
  expect((await stale(picker, { status: "done" })).body.fields).toEqual({
    status: "Lena Lead marked it open",
  });
});

test("a person's own edits clash only when they come from another device", async () => {
  const { picker, stale } = await withTask();
  const from = async (title, device?) =>
    (await stale(picker, { title }, device && { "Device-Id": device })).body;
  await from("One", "handheld");
  expect((await from("Two", "handheld")).title).toBe("Two");
  expect((await from("Three", "desk")).fields).toEqual({
    title: "You changed the title on another device",
  });
  expect((await from("Four")).title).toBe("Four");
});

test("a task made offline is edited at revision 0", async () => {
  const { lead, picker, path } = await withTask();
  await picker.patch(path, { priority: "high" });
  expect((await lead.patch(path, { title: "Two", seenRevision: 0 })).title).toBe("Two");
  expect((await lead.send("PATCH", path, { priority: "low", seenRevision: 0 })).status).toBe(409);
});

test("an edit made at a revision that the store has lost overwrites no later change", async () => {
  const { supervisor, lead, picker, task, path } = await withTask();
  await supervisor.patch(path, { description: "Do not ship", assigneeId: lead.id });
  const { revision: ofAnotherTask } = await lead.post("/tasks", { title: "Another" });
  const { revision } = await supervisor.patch(path, { priority: "high" });

  for (const seenRevision of [ofAnotherTask, revision + 40]) {
    const edit = await lead.send("PATCH", path, { description: "On dock 2", seenRevision });
    expect(edit.body.fields).toEqual({ description: "Sue Supervisor changed the description" });
    const seenRevisions = { [task.id]: seenRevision };
    const move = { taskIds: [task.id], assigneeId: picker.id, seenRevisions };
    expect((await lead.post("/tasks/reassign", move)).skipped).toHaveLength(1);
    const untouched = { title: `Ship ${seenRevision}`, seenRevision };
    expect((await lead.patch(path, untouched)).title).toBe(untouched.title);
  }
});

test("Done after someone else's Start is no clash, unless they blocked it on the way", async () => {
  const { lead, picker, path, stale } = await withTask();
  const other = await lead.post("/tasks", { title: "Other", assigneeId: picker.id });
  await lead.patch(path, { status: "in_progress" });
  expect((await stale(picker, { status: "done" })).body.status).toBe("done");

  for (const status of ["blocked", "in_progress"])
    await lead.patch(`/tasks/${other.id}`, { status });
  const done = { status: "done", seenRevision: other.revision };
  expect((await picker.send("PATCH", `/tasks/${other.id}`, done)).status).toBe(409);
});

test("finished work is not handed to someone who did not do it", async () => {
  const { lead, picker, colleague, path, stale } = await withTask();
  await picker.patch(path, { status: "done" });
  const { body } = await stale(lead, { assigneeId: colleague.id });
  expect(body.clash.changes).toMatchObject([{ field: "status", by: { id: picker.id } }]);
  expect((await picker.get(path)).assigneeId).toBe(picker.id);
});

test("a Done that comes after a move goes into the history once, and its author learns no more", async () => {
  const { lead, picker, colleague, otherPicker, path, stale } = await withTask();
  await lead.patch(path, { assigneeId: colleague.id, title: "Secret" });
  for (let tries = 0; tries < 2; tries++) {
    const { status, body } = await stale(picker, { status: "done" });
    expect([status, body.code, body.clash]).toEqual([409, "changed_meanwhile", undefined]);
    expect(JSON.stringify(body)).not.toMatch(/Secret|Carl/);
  }
  expect((await stale(picker, { title: "Mine" })).status).toBe(404);
  expect((await stale(otherPicker, { status: "done" })).status).toBe(404);
  expect((await picker.send("PATCH", path, { status: "done" })).status).toBe(404);

  expect((await colleague.get(path)).status).toBe("open");
  expect(await colleague.all(`${path}/history`)).toMatchObject([
    { action: "task.done_after_move", actorId: picker.id },
    { action: "task.update" },
    { action: "task.create" },
  ]);
});

test("a move leaves out what has changed hands, been finished or gone, and a repeat says the same", async () => {
  const { supervisor, lead, picker, colleague } = await startCompany();
  const tasks = [];
  for (const title of ["Stays", "Taken", "Done", "Deleted", "Renamed", "Already there"]) {
    tasks.push(await lead.post("/tasks", { title, assigneeId: picker.id }));
  }
  const [, taken, done, deleted, renamed, there] = tasks.map(task => task.id);
  await supervisor.patch(`/tasks/${taken}`, { assigneeId: lead.id });
  await picker.patch(`/tasks/${done}`, { status: "done" });
  await lead.delete(`/tasks/${deleted}`);
  await picker.patch(`/tasks/${renamed}`, { title: "New name" });
  await supervisor.patch(`/tasks/${there}`, { assigneeId: colleague.id });

  const move = {
    taskIds: tasks.map(task => task.id),
    assigneeId: colleague.id,
    seenRevisions: Object.fromEntries(tasks.map(task => [task.id.toUpperCase(), task.revision])),
  };
  const send = () => lead.post("/tasks/reassign", move, { "Idempotency-Key": "move" });
  const answer = await send();
  expect(answer.items.map(task => task.title)).toEqual(["Stays", "New name", "Already there"]);
  expect(answer.skipped).toEqual([
    { taskId: taken, reason: "reassigned" },
    { taskId: done, reason: "finished" },
    { taskId: deleted, reason: "gone" },
  ]);
  expect(await send()).toEqual(answer);
  expect(await colleague.all("/tasks")).toHaveLength(3);
});

test("work that waited keeps the time at which it was done, and the log keeps both times", async () => {
  const { server, lead, picker, path, stale } = await withTask();
  server.advance(10 * MINUTE);
  const waited = { "Waited-Ms": String(6 * MINUTE) };
  const then = server.in(-6 * MINUTE);
  const spill = { title: "Spill", category: "safety", severity: "low" };
  expect((await stale(picker, { status: "done" }, waited)).body.finishedAt).toBe(then);
  expect((await picker.post(`${path}/comments`, { body: "Hi" }, waited)).createdAt).toBe(then);
  expect((await picker.post("/issues", spill, waited)).createdAt).toBe(then);
  expect((await lead.post("/tasks", { title: "New" }, waited)).createdAt).toBe(then);
  const both = { madeAt: then, at: server.in(0) };
  expect(await picker.all(`${path}/history`)).toMatchObject([both, both, {}]);
  expect((await lead.patch(path, { status: "open" })).finishedAt).toBeNull();
});

test("work is dated no earlier than the record or the revision seen, and no later than its arrival", async () => {
  const { server, lead, picker, task, path } = await withTask();
  const waited = time => ({ "Waited-Ms": String(time) });
  server.advance(MINUTE);
  const { revision: seenRevision, updatedAt } = await lead.patch(path, { priority: "high" });
  server.advance(MINUTE);
  const comment = time => picker.post(`${path}/comments`, { body: "Hi" }, waited(time));
  expect((await comment(1e30)).createdAt).toBe(task.createdAt);
  expect((await comment(-HOUR)).createdAt).toBe(server.in(0));
  const blocked = await picker.patch(path, { status: "blocked", seenRevision }, waited(HOUR));
  expect(blocked.blockedAt).toBe(updatedAt);
  const unreadable = await picker.send("PATCH", path, { title: "x" }, waited("soon"));
  expect(unreadable).toMatchObject({ status: 400, body: { fields: { "Waited-Ms": /number/ } } });
});

test("a repeat may have waited longer, and come from another device", async () => {
  const { lead } = await startCompany();
  const send = headers =>
    lead.post("/tasks", { title: "Sweep" }, { "Idempotency-Key": "k", ...headers });
  expect(await send({})).toEqual(await send({ "Waited-Ms": "9000", "Device-Id": "desk" }));
});

test("a reason belongs to a blocked task, and can be reworded without changing its age", async () => {
  const { server, picker, path } = await withTask();
  expect((await picker.send("PATCH", path, { blockedReason: "No stock" })).status).toBe(400);
  const { blockedAt } = await picker.patch(path, {
    status: "blocked",
    blockedReason: " No stock ",
  });
  server.advance(MINUTE);
  expect(await picker.patch(path, { blockedReason: "No truck" })).toMatchObject({
    blockedReason: "No truck",
    blockedAt,
  });
});
