import { expect, test } from "vitest";
import { sendDueReminders } from "../../server/notifications/reminders";
import { HOUR, startCompany } from "../support/testServer";

async function withAssigning() {
  const company = await startCompany();
  const { server, lead, picker } = company;
  const assign = (title, more = {}) => {
    server.advance(1);
    return lead.post("/tasks", { title, assigneeId: picker.id, ...more });
  };
  return { ...company, assign };
}

test("a page of notifications is full, however many in between have lost their point", async () => {
  const { lead, picker, assign } = await withAssigning();
  for (const title of ["One", "Two", "Three"]) {
    await assign(title);
    for (const status of ["done", "cancelled"]) {
      await lead.patch(`/tasks/${(await assign("Over")).id}`, { status });
    }
  }
  const first = await picker.get("/notifications?limit=2");
  expect(first.items.map(one => one.body)).toEqual(["Three", "Two"]);
  expect(await picker.get(`/notifications?limit=2&after=${first.next}`)).toMatchObject({
    items: [{ body: "One" }],
    next: null,
  });
});

test("a move's notification names what is left of it, and a task that comes back is named once", async () => {
  const { server, lead, picker, colleague, assign } = await withAssigning();
  const [one, two, three] = [await assign("One"), await assign("Two"), await assign("Three")];
  const move = (tasks, { id: assigneeId }) => {
    server.advance(1);
    return lead.post("/tasks/reassign", { taskIds: tasks.map(task => task.id), assigneeId });
  };
  await move([three, two, one], colleague);
  await move([three], picker);
  expect(await colleague.all("/notifications")).toMatchObject([
    { title: "2 new tasks from Lena Lead", body: "Two and 1 more", taskIds: [two.id, one.id] },
  ]);
  expect(await picker.all("/notifications")).toMatchObject([{ taskIds: [three.id] }]);
});

test("a reminder leaves the list when its task loses its due time", async () => {
  const { server, lead, picker, assign } = await withAssigning();
  const { id } = await assign("Sweep", { dueAt: server.in(2 * HOUR + 2) });
  server.advance(1);
  await sendDueReminders(server.context);
  const kinds = async () => (await picker.all("/notifications")).map(one => one.kind);
  expect(await kinds()).toEqual(["reminder", "assignment"]);
  await lead.patch(`/tasks/${id}`, { dueAt: null });
  expect(await kinds()).toEqual(["assignment"]);
});

test("a lead who no longer sees an issue is no longer told of it", async () => {
  const { admin, picker, otherLead, otherTeam } = await withAssigning();
  const issue = await picker.post("/issues", { title: "Leak", category: "other", severity: "low" });
  await picker.post(`/issues/${issue.id}/teams`, { teamId: otherTeam.id });
  expect(await otherLead.all("/notifications")).toMatchObject([{ issueId: issue.id, taskIds: [] }]);
  await admin.patch(`/admin/teams/${otherTeam.id}`, { leadUserId: null });
  await admin.patch(`/admin/users/${otherLead.id}`, { teamId: null });
  expect(await otherLead.get("/notifications")).toEqual({ items: [], next: null });
});
