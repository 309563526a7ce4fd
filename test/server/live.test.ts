import { expect, test } from "vitest";
import { eventually, openLive } from "../support/liveSocket";
import { startCompany } from "../support/testServer";

test("a change is announced to those who see the task, without its data, and to nobody else", async () => {
  const { server, admin, area, lead, picker, colleague, otherLead } = await startCompany();
  const listen = people => Promise.all(people.map(person => openLive(server.url, person)));
  const [inScope, outOfScope] = [
    await listen([admin, area, lead, picker]),
    await listen([colleague, otherLead]),
  ];
  await lead.post("/tasks", { title: "Sweep", assigneeId: picker.id });
  for (const live of inScope) {
    await eventually(() =>
      expect(live.heard).toEqual([{ type: "ready" }, { type: "changed", topics: ["tasks"] }])
    );
  }
  for (const live of outOfScope) expect(live.heard).toEqual([{ type: "ready" }]);
});

test("whoever loses sight of a task is told too", async () => {
  const { server, admin, lead, otherLead, picker, colleague } = await startCompany();
  const { id } = await admin.post("/tasks", { title: "Sweep", assigneeId: picker.id });
  const formerHolder = await openLive(server.url, picker);
  await lead.patch(`/tasks/${id}`, { assigneeId: colleague.id });
  await eventually(() => expect(formerHolder.topics()).toContain("tasks"));

  const formerLead = await openLive(server.url, lead);
  await admin.patch(`/admin/users/${colleague.id}`, { managerId: otherLead.id });
  await eventually(() =>
    expect(formerLead.topics()).toEqual(expect.arrayContaining(["tasks", "people"]))
  );
});

test("a burst of changes arrives as one message", async () => {
  const { server, lead } = await startCompany();
  const live = await openLive(server.url, lead);
  server.context.store.announce(
    Array.from({ length: 50 }, (_, n) => ({ topic: n % 2 ? "issues" : "tasks", to: [lead.id] }))
  );
  await eventually(() =>
    expect(live.heard.slice(1)).toEqual([{ type: "changed", topics: ["tasks", "issues"] }])
  );
});

test("a socket closes when its sign-in ends, and a bad token never opens one", async () => {
  const { server, admin, lead, picker } = await startCompany();
  const [leaving, otherDevice, disabled] = [
    await openLive(server.url, lead),
    await openLive(server.url, await server.signIn(lead)),
    await openLive(server.url, picker),
  ];
  await lead.post("/auth/logout", { refreshToken: lead.session.refreshToken });
  await admin.patch(`/admin/users/${picker.id}`, { active: false });
  await eventually(() => expect([leaving.closedWith, disabled.closedWith]).toEqual([4401, 4401]));
  expect(otherDevice.closedWith).toBeUndefined();
  expect(await openLive(server.url, picker)).toMatchObject({ closedWith: 4401, heard: [] });
});

test("acceptance check 3: an assignment is pushed to the new assignee, never to oneself", async () => {
  const { server, lead, picker } = await startCompany();
  const [leads, pickers] = await Promise.all(
    [lead, picker].map(person => openLive(server.url, person, { register: true }))
  );
  const { id } = await lead.post("/tasks", { title: "Sweep", assigneeId: lead.id });
  await lead.patch(`/tasks/${id}`, { assigneeId: picker.id });
  await lead.patch(`/tasks/${id}`, { title: "Sweep dock 2" });
  await eventually(() =>
    expect(pickers.notifications()).toMatchObject([
      { kind: "assignment", taskIds: [id], title: "New task from Lena Lead" },
    ])
  );
  expect(leads.notifications()).toEqual([]);
  expect(await picker.all("/notifications")).toHaveLength(1);
});

test("what was missed is delivered on return, once, unless its task is finished or gone", async () => {
  const { server, lead, picker, colleague } = await startCompany();
  const assign = async title =>
    `/tasks/${(await lead.post("/tasks", { title, assigneeId: picker.id })).id}`;
  await assign("Waiting");
  await lead.patch(await assign("Finished"), { status: "done" });
  await lead.patch(await assign("Moved"), { assigneeId: colleague.id });
  await lead.delete(await assign("Deleted"));
  const bodies = live => live.notifications().map(one => one.body);

  const dropped = await openLive(server.url, picker, { register: true });
  await eventually(() => expect(bodies(dropped)).toEqual(["Waiting"]));
  const back = await openLive(server.url, picker, { register: true });
  await eventually(() => expect(bodies(back)).toEqual(["Waiting"]));
  back.say({ type: "received", id: back.notifications()[0].id });
  const waiting = server.context.db
    .selectFrom("notifications")
    .select("id")
    .where(eb => eb.and({ userId: picker.id, delivered: 0 }));
  await eventually(async () => expect(await waiting.execute()).toEqual([]));

  const later = await openLive(server.url, picker, { register: true });
  await assign("New");
  await eventually(() => expect(bodies(later)).toEqual(["New"]));
  expect(await picker.all("/notifications")).toHaveLength(2);
});

test("whoever is handed a task made from an issue is told of the issue too", async () => {
  const { server, lead, picker } = await startCompany();
  const issue = await lead.post("/issues", { title: "Leak", category: "other", severity: "low" });
  const { id } = await lead.post(`/issues/${issue.id}/convert`, {});
  const live = await openLive(server.url, picker);
  await lead.patch(`/tasks/${id}`, { assigneeId: picker.id });
  await eventually(() => expect(live.topics().sort()).toEqual(["issues", "tasks"]));
});
