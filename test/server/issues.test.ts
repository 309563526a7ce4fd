import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { write } from "../../server/db/change";
import { updateIssue } from "../../server/issues/operations";
import { MINUTE, startCompany } from "../support/testServer";

const SPILL = { title: "Oil spill", category: "safety", severity: "high" };

async function withIssue() {
  const company = await startCompany();
  const issue = await company.picker.post("/issues", { ...SPILL, description: "By dock 3" });
  return { ...company, issue, path: `/issues/${issue.id}` };
}

const actionsOn = async (admin, id) =>
  (await admin.all(`/audit?entityId=${id}`)).map(entry => entry.action).reverse();

test("a report is tidied, stays text, and is made once however often it is retried", async () => {
  const { picker, admin } = await startCompany();
  const report = { ...SPILL, title: "  <b>Oil</b>'; --\nspill ", locationText: "  " };
  const key = { "Idempotency-Key": randomUUID() };
  const issue = await picker.post("/issues", report, key);

  expect(issue).toMatchObject({
    title: "<b>Oil</b>'; -- spill",
    description: "",
    locationText: null,
    status: "open",
    reporter: { id: picker.id, displayName: "Pia Picker" },
    photoKeys: [],
  });
  expect(await picker.post("/issues", report, key)).toEqual(issue);
  expect((await picker.send("POST", "/issues", { ...SPILL, id: issue.id })).status).toBe(409);
  expect(await picker.all("/issues")).toEqual([issue]);
  expect(await actionsOn(admin, issue.id)).toEqual(["issue.create"]);
});

test("a bad report names each field at fault", async () => {
  const { picker } = await startCompany();
  const { status, body } = await picker.send("POST", "/issues", {
    title: " ",
    category: "fire",
    locationText: "x".repeat(121),
    photoKeys: ["file:///photo.jpg"],
  });
  expect(status).toBe(400);
  expect(Object.keys(body.fields).sort()).toEqual([
    "category",
    "locationText",
    "photoKeys",
    "severity",
    "title",
  ]);
});

test("an issue moves one step at a time, and only roles 1 to 5 move it", async () => {
  const { picker, lead, otherLead, admin, issue, path } = await withIssue();
  const move = async (person, status) => (await person.send("PATCH", path, { status })).status;

  expect(await move(picker, "acknowledged")).toBe(403);
  expect(await move(otherLead, "acknowledged")).toBe(404);
  expect(await move(lead, "resolved")).toBe(409);
  expect(await move(lead, "acknowledged")).toBe(200);
  expect(await move(lead, "acknowledged")).toBe(200);
  expect(await move(lead, "resolved")).toBe(200);
  expect(await move(admin, "open")).toBe(409);
  expect(await actionsOn(admin, issue.id)).toEqual([
    "issue.create",
    "issue.update",
    "issue.update",
  ]);
});

test("an edit keeps the fields that it leaves out, and audits only what changed", async () => {
  const { server, admin, issue } = await withIssue();
  server.advance(MINUTE);
  const patch = { title: "Diesel spill", severity: undefined, locationText: "Dock 3" };
  const edited = await write(server.context, admin, change => updateIssue(change, issue.id, patch));

  expect(edited).toEqual({ ...issue, ...patch, severity: "high", updatedAt: server.in(0) });
  const [entry] = await admin.all(`/audit?entityId=${issue.id}`);
  expect(entry.before).toEqual({ title: "Oil spill", locationText: null });
});

test("a team that is brought in joins the comments, and its lead is told once", async () => {
  const { picker, otherLead, otherPicker, otherTeam, admin, issue, path } = await withIssue();
  const comment = () => otherPicker.send("POST", `${path}/comments`, { body: "On our way" });
  expect((await comment()).status).toBe(404);
  expect((await picker.send("POST", `${path}/teams`, { teamId: issue.id })).status).toBe(400);

  await picker.post(`${path}/teams`, { teamId: otherTeam.id });
  const { teams } = await picker.post(`${path}/teams`, { teamId: otherTeam.id });

  expect(teams).toEqual([{ id: otherTeam.id, name: "Packing" }]);
  expect((await comment()).status).toBe(201);
  expect(await picker.all(`${path}/comments`)).toMatchObject([{ body: "On our way" }]);
  expect(await otherLead.all("/notifications")).toMatchObject([
    { kind: "issue", issueId: issue.id, body: "Oil spill" },
  ]);
  expect(await actionsOn(admin, issue.id)).toEqual([
    "issue.create",
    "issue.team_add",
    "issue.comment",
  ]);
});

test("converting links both ways and acknowledges; two at once yield one task", async () => {
  const { lead, supervisor, colleague, admin, issue, path } = await withIssue();
  const [task, again] = await Promise.all(
    [lead, supervisor].map(one => one.post(`${path}/convert`, { assigneeId: colleague.id }))
  );

  expect(task).toMatchObject({
    title: "Oil spill",
    description: "By dock 3",
    sourceIssueId: issue.id,
  });
  expect(again.id).toBe(task.id);
  expect(await admin.all("/tasks")).toHaveLength(1);
  expect(await colleague.get(path)).toMatchObject({ status: "acknowledged", taskId: task.id });
});

test("a second converter who cannot see the task gets 409 and no link to it", async () => {
  const { lead, supervisor, otherPicker, path } = await withIssue();
  const task = await supervisor.post(`${path}/convert`, { assigneeId: otherPicker.id });
  const refusal = await lead.send("POST", `${path}/convert`);

  expect(refusal.status).toBe(409);
  expect(JSON.stringify(refusal.body)).not.toContain(task.id);
  expect(await lead.get(path)).toMatchObject({ converted: true, taskId: null });

  await supervisor.delete(`/tasks/${task.id}`);
  expect((await lead.post(`${path}/convert`)).id).not.toBe(task.id);
});

test("a refused conversion leaves the issue as it was", async () => {
  const { picker, lead, otherPicker, issue, path } = await withIssue();
  const convert = async (person, body?) =>
    (await person.send("POST", `${path}/convert`, body)).status;

  expect(await convert(picker)).toBe(403);
  expect(await convert(lead, { assigneeId: otherPicker.id })).toBe(403);
  expect(await picker.get(path)).toEqual(issue);

  for (const status of ["acknowledged", "resolved"]) await lead.patch(path, { status });
  expect(await convert(lead)).toBe(409);
  expect(await lead.all("/tasks")).toEqual([]);
});
