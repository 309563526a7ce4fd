import { expect, test } from "vitest";
import { startCompany } from "../support/testServer";

test("the feed gives what changed, and the ids of what has left a picker's unfinished tasks", async () => {
  const { lead, picker, colleague } = await startCompany();
  const assign = (title, person = picker) => lead.post("/tasks", { title, assigneeId: person.id });
  const feed = since => picker.get(`/tasks?since=${since}&assigneeId=${picker.id}&view=unfinished`);
  const [edited, finished, moved, deleted] = [
    await assign("Edited"),
    await assign("Finished"),
    await assign("Moved"),
    await assign("Deleted"),
  ];
  await lead.delete(`/tasks/${(await assign("Gone before")).id}`);
  const first = await feed("0");
  expect(first).toMatchObject({
    items: [edited, finished, moved, deleted],
    removed: [],
    more: false,
    reset: false,
  });

  await lead.patch(`/tasks/${edited.id}`, { priority: "high" });
  await lead.patch(`/tasks/${finished.id}`, { status: "done" });
  await lead.patch(`/tasks/${moved.id}`, { assigneeId: colleague.id });
  await lead.delete(`/tasks/${deleted.id}`);
  await lead.delete(`/tasks/${(await assign("Never theirs", colleague)).id}`);
  const second = await feed(first.cursor);
  expect(second).toMatchObject({
    items: [{ id: edited.id, priority: "high" }],
    removed: [finished.id, moved.id, deleted.id],
  });
  expect(await feed(second.cursor)).toMatchObject({ items: [], removed: [], more: false });
});

test("when someone moves to another manager, both managers' feeds start again, and no other", async () => {
  const { admin, supervisor, lead, otherLead, picker } = await startCompany();
  await supervisor.post("/tasks", { title: "Sweep", assigneeId: picker.id });
  const people = [lead, otherLead, supervisor, picker];
  const feeds = await Promise.all(people.map(person => person.get("/tasks?since=0")));
  await admin.patch(`/admin/users/${picker.id}`, { managerId: otherLead.id });
  const after = await Promise.all(
    people.map((person, n) => person.get(`/tasks?since=${feeds[n].cursor}`))
  );
  expect(after.map(feed => feed.reset)).toEqual([true, true, false, false]);
  expect((await lead.get("/tasks?since=0")).items).toEqual([]);
});
