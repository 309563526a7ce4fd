import { expect, test } from "vitest";
import { startCompany } from "../support/testServer";

/** For each of these people, whether the change makes their feed start again. */
async function resetsAfter(people, change) {
  const feeds = await Promise.all(people.map(person => person.get("/tasks?since=0")));
  await change();
  const after = await Promise.all(
    people.map((person, n) => person.get(`/tasks?since=${feeds[n].cursor}`))
  );
  return after.map(feed => feed.reset);
}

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
  const move = () => admin.patch(`/admin/users/${picker.id}`, { managerId: otherLead.id });
  expect(await resetsAfter(people, move)).toEqual([true, true, false, false]);
  expect((await lead.get("/tasks?since=0")).items).toEqual([]);
});

test.each([
  ["name", { displayName: "Pia Packer" }, { assignee: { displayName: "Pia Packer" } }],
  ["deactivation", { active: false }, { assignee: { active: false } }],
  ["team", { teamId: null }, { teamId: null }],
])(
  "an assignee's new %s reaches each copy of their tasks, and no other",
  async (_, patch, shown) => {
    const { admin, supervisor, lead, otherLead, picker, colleague } = await startCompany();
    await lead.post("/tasks", { title: "Sweep", assigneeId: picker.id });
    const people = [admin, supervisor, lead, otherLead, colleague];
    expect(
      await resetsAfter(people, () => admin.patch(`/admin/users/${picker.id}`, patch))
    ).toEqual([true, true, true, false, false]);
    expect((await lead.get("/tasks?since=0")).items).toMatchObject([shown]);
  }
);

test("a new name reaches finished tasks, their creator's copy and their assignee's", async () => {
  const { admin, lead, otherLead, picker, colleague } = await startCompany();
  const { id } = await lead.post("/tasks", { title: "Sweep", assigneeId: picker.id });
  await picker.patch(`/tasks/${id}`, { status: "done" });
  await admin.patch(`/admin/users/${picker.id}`, { managerId: otherLead.id });
  const people = [lead, otherLead, picker, colleague];
  const after = (person, patch) =>
    resetsAfter(people, () => admin.patch(`/admin/users/${person.id}`, patch));

  expect(await after(lead, { displayName: "Lena Long" })).toEqual([true, true, true, false]);
  expect(await after(picker, { displayName: "Pia Packer" })).toEqual([true, true, true, false]);
  expect(await after(lead, { teamId: null })).toEqual([false, false, false, false]);
  expect(await after(picker, { email: "pia@example.test" })).toEqual([false, false, false, false]);
});

test("a feed started from now gives only what changes afterwards", async () => {
  const { lead } = await startCompany();
  await lead.post("/tasks", { title: "Before" });
  const start = await lead.get("/tasks?since=now&view=unfinished");
  expect(start).toMatchObject({ items: [], removed: [], more: false, reset: false });

  const after = await lead.post("/tasks", { title: "After" });
  const next = await lead.get(`/tasks?since=${start.cursor}&view=unfinished`);
  expect(next).toMatchObject({ items: [after], more: false, reset: false });
});
