import { expect, test } from "vitest";
import { reassignment } from "../../src/store/outbox/taskEdits";
import { readOverview } from "../../server/team/overview";
import { calendarIn } from "../../server/common/zones";
import { hire } from "../support/client";
import { DAY, HOUR, startCompany } from "../support/testServer";

const give = (creator, assignee, more = {}) =>
  creator.post("/tasks", { title: "Sweep", assigneeId: assignee?.id, ...more });

test("acceptance check 11: of two reports, the one with an overdue task shows 1 overdue, first", async () => {
  const { server, lead, picker, colleague } = await startCompany();
  await give(lead, picker, { dueAt: server.in(-HOUR) });
  await give(lead, colleague, { dueAt: server.in(DAY) });
  expect(await lead.get("/team/overview")).toMatchObject({
    totals: { open: 2, overdue: 1, dueToday: 1 },
    reports: [
      {
        user: { id: picker.id },
        own: { open: 1, overdue: 1, oldestOverdueAt: server.in(-HOUR) },
        below: null,
        flag: null,
      },
      { user: { id: colleague.id }, own: { open: 1, overdue: 0, nextDueAt: server.in(DAY) } },
    ],
  });
});

test("a manager sees a late picker three levels down, and drills down with a trail back", async () => {
  const { server, area, supervisor, lead, picker, otherLead } = await startCompany();
  await give(lead, picker, { dueAt: server.in(-DAY) });
  expect((await area.get("/team/overview")).reports).toMatchObject([
    { own: { open: 0 }, below: { overdue: 1, people: 5 } },
  ]);
  const { trail } = await area.get(`/team/overview?managerId=${lead.id}`);
  expect(trail.map(person => person.id)).toEqual([area.id, supervisor.id, lead.id]);
  expect((await area.get("/team/search?q=%20PÍA")).items).toMatchObject([
    { user: { id: picker.id }, manager: { id: lead.id }, own: { overdue: 1 } },
  ]);
  for (const outsider of [otherLead, supervisor]) {
    expect((await lead.send("GET", `/team/overview?managerId=${outsider.id}`)).status).toBe(404);
    expect((await lead.send("GET", `/team/search?managerId=${outsider.id}`)).status).toBe(404);
  }
});

test("a deactivated picker is flagged until their work has been moved, then leaves the list", async () => {
  const { admin, area, lead, picker, colleague } = await startCompany();
  const { id } = await give(lead, picker);
  await give(lead, null);
  await admin.patch(`/admin/users/${picker.id}`, { active: false });
  expect(await lead.get("/team/overview")).toMatchObject({
    needsOwner: { inactive: 1, unassigned: 1 },
    reports: [{ flag: "unassigned-inactive" }, { flag: null }],
  });
  expect((await area.get("/team/overview")).needsOwner).toEqual({
    inactive: 1,
    unassigned: 0,
    away: 0,
  });

  await lead.post("/tasks/reassign", { taskIds: [id], assigneeId: colleague.id });
  expect(await lead.get("/team/overview")).toMatchObject({
    needsOwner: { inactive: 0 },
    reports: [{ user: { id: colleague.id } }],
  });
});

test("candidates come lightest first, page after page", async () => {
  const { supervisor, lead, picker, colleague } = await startCompany();
  for (const assignee of [colleague, colleague, lead]) await give(lead, assignee);
  const loads = async (caller, query) =>
    (await caller.all(`/assignees?sort=load&limit=1${query}`)).map(one => [one.id, one.load.open]);
  expect(await loads(lead, "")).toEqual([
    [picker.id, 0],
    [lead.id, 1],
    [colleague.id, 2],
  ]);
  expect(await loads(supervisor, `&managerId=${lead.id}`)).toEqual([
    [picker.id, 0],
    [colleague.id, 2],
  ]);
});

test("a move of 500 tasks is one notification and an audit entry each; 501 is refused", async () => {
  const { server, admin, lead, picker, colleague } = await startCompany();
  const taskIds = [];
  for (let n = 0; n < 500; n++)
    taskIds.push((await give(lead, picker, { dueAt: server.in(DAY) })).id);
  const tooMany = await lead.send("POST", "/tasks/reassign", {
    taskIds: [...taskIds, crypto.randomUUID()],
    assigneeId: colleague.id,
  });
  expect([tooMany.status, tooMany.body.message]).toEqual([
    400,
    expect.stringContaining("At most 500"),
  ]);

  const { items } = await lead.post("/tasks/reassign", { taskIds, assigneeId: colleague.id });
  expect(items.map(task => [task.id, task.assigneeId])).toEqual(
    taskIds.map(id => [id, colleague.id])
  );
  const entries = await admin.all("/audit?entityType=task&limit=200");
  expect(entries.filter(entry => entry.before?.assigneeId === picker.id)).toHaveLength(500);
  expect(await colleague.all("/notifications")).toMatchObject([
    { title: "500 new tasks from Lena Lead", taskIds },
  ]);
});

test("a move with one task out of sight moves none, and names it by id alone", async () => {
  const { lead, otherLead, picker, colleague, otherPicker } = await startCompany();
  const [mine, theirs] = [
    await give(lead, picker),
    await give(otherLead, otherPicker, { title: "Secret" }),
  ];
  const { status, body } = await lead.send("POST", "/tasks/reassign", {
    taskIds: [mine.id, theirs.id],
    assigneeId: colleague.id,
  });
  expect([status, Object.keys(body.fields)]).toEqual([404, [theirs.id]]);
  expect(body.message).toBe(
    `Nothing was moved: task ${theirs.id} does not exist, or you can no longer see it`
  );
  expect(await lead.get(`/tasks/${mine.id}`)).toEqual(mine);
});

test("the number of queries does not grow with the number of reports", async () => {
  const { server, admin, supervisor } = await startCompany();
  const countQueries = async () => {
    let count = 0;
    const db = server.context.db.withPlugin({
      transformQuery: ({ node }) => node,
      transformResult: async ({ result }) => (count++, result),
    });
    const viewer = { ...supervisor, reach: 5, calendar: calendarIn("UTC", server.now()) };
    const { reports } = await readOverview({ ...server.context, db }, viewer, { sort: "worst" });
    return [reports.length, count];
  };
  await countQueries();
  const [few, queries] = await countQueries();
  for (let n = 0; n < 8; n++) await hire(server.url, admin, `Lead ${n}`, 5, supervisor);
  await countQueries();
  expect(await countQueries()).toEqual([few + 8, queries]);
});

test("the app's move leaves a task that was finished meanwhile with whoever did it", async () => {
  const { lead, picker, colleague } = await startCompany();
  const tasks = [await give(lead, picker), await give(lead, picker, { title: "Bay 2" })];
  await picker.patch(`/tasks/${tasks[1].id}`, { status: "done" });
  const { call } = reassignment(tasks, colleague);
  const { status, body } = await lead.send(call.method, call.path, call.body);
  expect([status, body.skipped]).toEqual([200, [{ taskId: tasks[1].id, reason: "finished" }]]);
  expect(await picker.all("/tasks")).toMatchObject([{ title: "Bay 2" }]);
});
