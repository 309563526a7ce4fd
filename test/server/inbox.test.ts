import { expect, test } from "vitest";
import { write } from "../../server/db/change";
import { RECENT_ENTRIES, removeExpired } from "../../server/notifications/expiry";
import { createTask } from "../../server/tasks/operations";
import { eventually, openLive } from "../support/liveSocket";
import { DAY, HOUR, MINUTE, startCompany } from "../support/testServer";

const inbox = person => person.all("/notifications?all=true");
const updates = async person => (await inbox(person)).filter(one => one.kind !== "assignment");

/** The supervisor's task, assigned to the lead's picker. */
async function withTask() {
  const company = await startCompany();
  const { server, supervisor, picker } = company;
  const assign = async title => {
    server.advance(1);
    return `/tasks/${(await supervisor.post("/tasks", { title, assigneeId: picker.id })).id}`;
  };
  const path = await assign("Sweep");
  /** Does something a minute later, and gives the headings that it brought each person. */
  const toldOf = async act => {
    server.advance(MINUTE);
    await act();
    const told = {};
    for (const name of ["area", "supervisor", "lead", "picker", "colleague"]) {
      const fresh = (await inbox(company[name])).filter(one => one.createdAt === server.in(0));
      if (fresh.length > 0) told[name] = fresh.map(one => one.title).join();
    }
    return told;
  };
  return { ...company, assign, path, id: path.slice(7), toldOf };
}

test("each change to a task is told to those whom it concerns, and to nobody else", async () => {
  const { server, area, supervisor, lead, picker, path, toldOf } = await withTask();
  const edit = (who, patch) => toldOf(() => who.patch(path, patch));
  const both = (text, ...names) => Object.fromEntries(names.map(name => [name, text]));

  expect(await edit(lead, { title: "Mop", priority: "low", status: "in_progress" })).toEqual({});
  expect(await edit(lead, { priority: "urgent" })).toEqual({
    picker: "Lena Lead raised the priority of a task",
  });
  expect(await edit(lead, { description: "Bay 3" })).toEqual({
    picker: "Lena Lead changed the description of a task",
  });
  expect(await edit(area, { dueAt: server.in(HOUR) })).toEqual(
    both("Amir Area moved the due time of a task", "picker", "supervisor")
  );
  expect(await edit(picker, { status: "done" })).toEqual({});
  expect(await edit(supervisor, { status: "open" })).toEqual({
    picker: "Sue Supervisor reopened a task",
  });
  expect(await edit(picker, { status: "blocked", blockedReason: "No mop" })).toEqual(
    both("Pia Picker blocked a task", "lead", "supervisor")
  );
  expect(await inbox(lead)).toMatchObject([{ kind: "change", body: "Mop: No mop", read: false }]);
  expect(await edit(lead, { status: "cancelled" })).toEqual(
    both("Lena Lead cancelled a task", "picker", "supervisor")
  );
  expect([await lead.all("/notifications"), await picker.all("/notifications")]).toEqual([[], []]);
});

test("a comment reaches the assignee, the creator and those who commented before", async () => {
  const { lead, picker, path, toldOf } = await withTask();
  const comment = async who =>
    Object.keys(await toldOf(() => who.post(`${path}/comments`, { body: "Which\nbay?" })));
  expect(await comment(picker)).toEqual(["supervisor"]);
  expect(await comment(lead)).toEqual(["supervisor", "picker"]);
  expect(await comment(picker)).toEqual(["supervisor", "lead"]);
  expect(await inbox(lead)).toMatchObject([
    { kind: "comment", title: "Pia Picker commented on a task", body: "Sweep: Which bay?" },
  ]);
});

test("started work that is taken away or deleted is told with the old title and no link, and the rest is hidden", async () => {
  const { server, supervisor, lead, picker, colleague, assign, path } = await withTask();
  const [deleted, notStarted] = [await assign("Count"), await assign("Not started")];
  for (const one of [path, deleted]) await picker.patch(one, { status: "in_progress" });
  await lead.post(`${path}/comments`, { body: "Secret" });
  await lead.patch(notStarted, { assigneeId: colleague.id });
  await lead.patch(path, { title: "Secret", assigneeId: colleague.id });
  server.advance(1);
  await supervisor.delete(deleted);
  expect(await inbox(picker)).toMatchObject([
    { title: "Sue Supervisor deleted a task that you had started", body: "Count", taskIds: [] },
    { title: "Lena Lead took a task off your list", body: "Sweep", taskIds: [] },
  ]);
  expect(await picker.get("/notifications/unread")).toEqual({ count: 2, commentedTaskIds: [] });
  const live = await openLive(server.url, picker, { register: true });
  await eventually(() =>
    expect(live.notifications().map(one => one.body)).toEqual(["Sweep", "Count"])
  );
});

test("a Done that comes after a move is told to the new assignee and to whoever moved the task", async () => {
  const { lead, picker, colleague, path, toldOf } = await withTask();
  const { revision: seenRevision } = await picker.get(path);
  await lead.patch(path, { assigneeId: colleague.id });
  const done = () => picker.send("PATCH", path, { status: "done", seenRevision });
  const told = "Pia Picker had already done a task";
  expect(await toldOf(done)).toEqual({ lead: told, colleague: told });
  expect(await toldOf(done)).toEqual({});
});

test("an issue is told to the reporter's manager, a severe one to the next too, and its end to its thread", async () => {
  const { area, lead, picker, toldOf } = await withTask();
  let path;
  const report = severity => async () => {
    path = `/issues/${(await picker.post("/issues", { title: "Leak", category: "other", severity })).id}`;
  };
  expect(await toldOf(report("medium"))).toEqual({ lead: "Pia Picker reported an issue" });
  expect(Object.keys(await toldOf(report("high")))).toEqual(["supervisor", "lead"]);
  expect(await toldOf(() => area.post(`${path}/comments`, { body: "Where?" }))).toEqual({
    picker: "Amir Area commented on an issue",
  });
  expect(await toldOf(() => lead.patch(path, { status: "acknowledged" }))).toEqual({});
  const resolved = "Lena Lead resolved an issue";
  expect(await toldOf(() => lead.patch(path, { status: "resolved" }))).toEqual({
    area: resolved,
    picker: resolved,
  });
  await picker.post("/notifications/read", { issueId: path.slice(8) });
  expect((await inbox(picker)).map(one => one.read)).toEqual([true, true, false]);
});

test("a burst joins its first notification, which is unread again, rings no more and opens all its tasks", async () => {
  const { server, lead, picker, assign, path } = await withTask();
  const [second, third] = [await assign("Mop"), await assign("Count")];
  const live = await openLive(server.url, picker, { register: true });
  const rung = () => live.notifications().filter(one => one.kind === "comment");
  await lead.post(`${path}/comments`, { body: "One" });
  await eventually(() => expect(rung()).toHaveLength(1));
  await picker.post("/notifications/read");
  server.advance(MINUTE - 1);
  await lead.post(`${second}/comments`, { body: "Two" });
  const { id } = rung()[0];
  expect(await updates(picker)).toMatchObject([
    { id, title: "Lena Lead commented on 2 tasks", read: false },
  ]);
  expect(await picker.all(`/notifications/${id}/tasks?limit=1`)).toMatchObject([
    { title: "Sweep" },
    { title: "Mop" },
  ]);
  expect(await lead.all(`/notifications/${id}/tasks`)).toEqual([]);

  server.advance(1);
  await lead.post(`${third}/comments`, { body: "Three" });
  const later = await openLive(server.url, picker, { register: true });
  await eventually(() => expect(later.notifications()).toMatchObject([{ body: "Count: Three" }]));
  expect(await inbox(picker)).toHaveLength(5);
});

test("opening a task reads its notifications on every device, and a late Mark all read spares newer ones", async () => {
  const { server, lead, picker, assign, path, id } = await withTask();
  await lead.post(`${path}/comments`, { body: "Bay 3" });
  await assign("Mop");
  const unread = () => picker.get("/notifications/unread");
  expect(await unread()).toEqual({ count: 3, commentedTaskIds: [id] });

  const otherDevice = await openLive(server.url, picker, { inbox: true });
  await picker.post("/notifications/read", { taskId: id });
  expect(await unread()).toEqual({ count: 1, commentedTaskIds: [] });
  await eventually(() => expect(otherDevice.topics()).toContain("inbox"));

  server.advance(MINUTE);
  await assign("Count");
  await picker.post("/notifications/read", {}, { "Waited-Ms": "30000" });
  const [newest] = await inbox(picker);
  await lead.post("/notifications/read", { ids: [newest.id] });
  expect([newest.read, (await unread()).count]).toEqual([false, 1]);
  await picker.post("/notifications/read", { ids: [newest.id] });
  expect((await unread()).count).toBe(0);
});

test("the toggles decide what rings, and the inbox keeps everything", async () => {
  const { server, lead, picker, assign, path } = await withTask();
  await picker.post("/notifications/read");
  await picker.patch("/me", { pushUpdates: false });
  await lead.post(`${path}/comments`, { body: "Quiet" });
  await assign("Loud");
  const live = await openLive(server.url, picker, { register: true });
  await eventually(() => expect(live.notifications()).toMatchObject([{ body: "Loud" }]));
  await picker.patch("/me", { pushEnabled: false });
  await assign("Also quiet");
  expect(await inbox(picker)).toHaveLength(4);
});

test("an assignment that a queue undoes a moment later never rings", async () => {
  const { server, lead, picker, colleague } = await startCompany();
  const [first, second] = await Promise.all(
    [picker, colleague].map(one => openLive(server.url, one, { register: true }))
  );
  const queued = { "Waited-Ms": String(HOUR) };
  const { id } = await lead.post("/tasks", { title: "Old", assigneeId: picker.id }, queued);
  await eventually(() => expect(first.topics()).toContain("tasks"));
  await lead.patch(`/tasks/${id}`, { title: "New", assigneeId: colleague.id }, queued);
  await eventually(() => expect(second.notifications()).toMatchObject([{ body: "New" }]));
  expect(first.notifications()).toEqual([]);
});

test("the inbox keeps 30 days whatever the clock does meanwhile, and large moves keep its pages small", async () => {
  const { server, supervisor, lead, picker, colleague, path } = await withTask();
  await lead.post(`${path}/comments`, { body: "Old" });
  const stored = async () => {
    await removeExpired(server.context);
    const rows = server.context.db.selectFrom("notifications").select("event");
    return (await rows.where("userId", "=", picker.id).execute()).map(row => row.event).sort();
  };
  server.advance(30 * DAY - 1);
  expect(await inbox(await server.signIn(picker))).toHaveLength(2);
  server.advance(366 * DAY);
  expect(await stored()).toEqual(["assignment", "task_comment"]);
  server.advance(-365 * DAY);
  expect(await inbox(await server.signIn(picker))).toEqual([]);

  const taskIds = await write(server.context, supervisor, async change => {
    const made = [];
    while (made.length <= RECENT_ENTRIES)
      made.push((await createTask(change, { title: "Count" })).id);
    return made;
  });
  expect(await stored()).toEqual(["assignment"]);

  const [sue, carl] = [await server.signIn(supervisor), await server.signIn(colleague)];
  for (const from of [0, 500, 1000]) {
    server.advance(1);
    await sue.post("/tasks/reassign", {
      taskIds: taskIds.slice(from, from + 500),
      assigneeId: carl.id,
    });
  }
  const sizes = items => items.map(one => one.taskIds.length);
  expect(sizes((await carl.get("/notifications")).items)).toEqual([1, 500]);
  expect(sizes(await carl.all("/notifications"))).toEqual([1, 500, 500]);
});

test("only word of a block quotes its reason", async () => {
  const { server, lead, picker, path } = await withTask();
  await picker.patch(path, { status: "in_progress" });
  await picker.patch(path, { status: "blocked", blockedReason: "No forklift" });
  server.advance(2 * MINUTE);
  await picker.patch(path, { dueAt: server.in(DAY) });
  expect((await updates(lead)).map(one => one.body)).toEqual(["Sweep", "Sweep: No forklift"]);
});

test.for(["task", "picker"])(
  "a lead's open inbox is told when the %s leaves the team",
  async moved => {
    const { server, admin, lead, picker, otherLead, otherPicker, path } = await withTask();
    await picker.patch(path, { status: "cancelled" });
    await server.restart();
    const live = await openLive(server.url, lead, { inbox: true });
    expect(await inbox(lead)).toHaveLength(1);
    if (moved === "task") await admin.patch(path, { assigneeId: otherPicker.id });
    else await admin.patch(`/admin/users/${picker.id}`, { managerId: otherLead.id });
    await eventually(() => expect(live.topics()).toContain("inbox"));
    expect(await inbox(lead)).toEqual([]);
  }
);
