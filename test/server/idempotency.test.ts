import { expect, test } from "vitest";
import { DAY, startCompany } from "../support/testServer";

const keyed = key => ({ "Idempotency-Key": key });

test("a repeated create leaves one task: sent together, after a restart, and weeks later", async () => {
  const { server, lead } = await startCompany();
  const create = caller => caller.send("POST", "/tasks", { title: "Sweep" }, keyed("k"));
  const answers = await Promise.all(Array.from({ length: 8 }, () => create(lead)));
  await server.restart();
  server.advance(50 * DAY);
  const later = await server.signIn(lead);
  answers.push(await create(later));

  const tasks = await later.all("/tasks");
  expect(tasks).toHaveLength(1);
  for (const answer of answers) expect(answer).toMatchObject({ status: 201, body: tasks[0] });
});

test("a repeated edit does not undo a later one, and a repeated comment or delete is harmless", async () => {
  const { lead } = await startCompany();
  const path = `/tasks/${(await lead.post("/tasks", { title: "Sweep" })).id}`;
  await lead.patch(path, { title: "First" }, keyed("edit"));
  await lead.patch(path, { title: "Second" });
  expect((await lead.patch(path, { title: "First" }, keyed("edit"))).title).toBe("Second");

  const comment = () => lead.post(`${path}/comments`, { body: "Hello" }, keyed("comment"));
  expect(await comment()).toEqual(await comment());
  expect(await lead.all(`${path}/comments`)).toHaveLength(1);

  const remove = async () => (await lead.send("DELETE", path, undefined, keyed("delete"))).status;
  expect([await remove(), await remove()]).toEqual([204, 204]);
});

test("a key belongs to one person and one request, and only a success uses it up", async () => {
  const { lead, otherLead, otherPicker } = await startCompany();
  const create = (caller, body) => caller.send("POST", "/tasks", body, keyed("k"));
  expect((await create(lead, { title: "Sweep", assigneeId: otherPicker.id })).status).toBe(403);
  expect((await create(lead, { title: "Sweep" })).status).toBe(201);
  expect((await create(lead, { title: "Mop" })).status).toBe(409);
  expect((await create(otherLead, { title: "Sweep" })).body.creatorId).toBe(otherLead.id);
});

test("a repeat answers under today's scope", async () => {
  const { lead, picker, colleague } = await startCompany();
  const path = `/tasks/${(await lead.post("/tasks", { title: "Sweep", assigneeId: picker.id })).id}`;
  const start = () => picker.send("PATCH", path, { status: "in_progress" }, keyed("k"));
  await start();
  await lead.patch(path, { assigneeId: colleague.id });
  const { status, body } = await start();
  expect([status, body.code]).toEqual([404, "already_applied"]);
  expect(JSON.stringify(body)).not.toContain("Sweep");
});

test("a client's own id is kept, and cannot take over another task", async () => {
  const { lead, otherLead } = await startCompany();
  const id = crypto.randomUUID();
  expect((await lead.post("/tasks", { id: id.toUpperCase(), title: "Sweep" })).id).toBe(id);
  expect((await otherLead.send("POST", "/tasks", { id, title: "Mine" })).status).toBe(409);
  expect((await lead.get(`/tasks/${id}`)).title).toBe("Sweep");
});

test("the same key with another password is refused, not taken for a repeat", async () => {
  const { admin, picker } = await startCompany();
  const set = async password =>
    (await admin.send("PATCH", `/admin/users/${picker.id}`, { password }, keyed("k"))).status;
  expect([
    await set("first password"),
    await set("first password"),
    await set("second password"),
  ]).toEqual([200, 200, 409]);
});
