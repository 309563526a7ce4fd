import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { hashPassword } from "../../server/auth/passwordHash";
import { ADMIN, PASSWORD } from "../support/client";
import { startUpgraded } from "../support/firstFormat";
import { eventually, openLive } from "../support/liveSocket";
import { MINUTE, startCompany } from "../support/testServer";

const SPILL = { title: "Oil spill", category: "safety", severity: "high" };
const titles = issues => issues.map(issue => issue.title);

test("the list can put open issues first, keep to some statuses and be searched", async () => {
  const { picker, lead, otherLead, admin } = await startCompany();
  for (const [title, severity, ...moves] of [
    ["Old danger", "high"],
    ["Seen danger", "high", "acknowledged"],
    ["Old scuff", "low"],
    ["Mended danger", "high", "acknowledged", "resolved"],
    ["New scuff", "low"],
    ["Mended scuff", "low", "acknowledged", "resolved"],
  ]) {
    const { id } = await picker.post("/issues", {
      ...SPILL,
      title,
      severity,
      locationText: "Bäy 4",
    });
    for (const status of moves) await lead.patch(`/issues/${id}`, { status });
  }

  for (const viewer of [lead, admin]) {
    const list = async query => titles(await viewer.all(`/issues?limit=2&${query}`));
    expect(await list("sort=openFirst")).toEqual([
      ...["Old danger", "New scuff", "Old scuff"],
      ...["Seen danger", "Mended scuff", "Mended danger"],
    ]);
    expect(await list("status=acknowledged,resolved")).toEqual([
      "Mended scuff",
      "Mended danger",
      "Seen danger",
    ]);
    expect(await list("q=bay+SCUFF&status=open")).toEqual(["New scuff", "Old scuff"]);
  }
  expect(await otherLead.all("/issues?sort=openFirst&q=danger")).toEqual([]);
  expect((await lead.send("GET", "/issues?status=closed")).status).toBe(400);
});

test("an issue shows its task's status, and is converted again once that is cancelled", async () => {
  const { server, picker, colleague, lead } = await startCompany();
  const path = `/issues/${(await picker.post("/issues", SPILL)).id}`;
  const first = await lead.post(`${path}/convert`, { assigneeId: colleague.id });
  expect(await picker.get(path)).toMatchObject({
    converted: true,
    taskId: null,
    taskStatus: "open",
  });

  const reporter = await openLive(server.url, picker);
  await lead.patch(`/tasks/${first.id}`, { status: "cancelled" });
  await eventually(() => expect(reporter.topics()).toContain("issues"));
  expect(await lead.get(path)).toMatchObject({
    converted: false,
    taskId: null,
    taskStatus: "cancelled",
  });

  const second = await lead.post(`${path}/convert`, {});
  expect(second.id).not.toBe(first.id);
  expect((await lead.post(`${path}/convert`, {})).id).toBe(second.id);
  await lead.patch(`/tasks/${second.id}`, { status: "done" });
  // The cancelled task still links to the issue, so its assignee still sees it.
  expect(await colleague.all("/issues")).toMatchObject([{ taskId: null, taskStatus: "done" }]);
  expect(await colleague.get(path)).toMatchObject({ resolvedAt: null, resolvedBy: null });

  server.advance(MINUTE);
  await lead.patch(path, { status: "resolved" });
  expect(await picker.get(path)).toMatchObject({
    resolvedAt: server.in(0),
    resolvedBy: { id: lead.id, displayName: "Lena Lead" },
  });
});

test("an upgrade makes stored issues searchable, ranks them and says who resolved them", async () => {
  const userId = randomUUID();
  const users = [
    {
      ...{ id: userId, email: ADMIN.email, displayName: "Ada", nameKey: "ada", role: 1 },
      ...{ passwordHash: await hashPassword(PASSWORD), active: 1, reach: 0, scopeVersion: "" },
      ...{ pushEnabled: 1, pushAssignments: 1, pushReminders: 1, createdAt: 0 },
    },
  ];
  const issues = ["open", "acknowledged", "resolved"].map((status, number) => ({
    ...{ ...SPILL, id: randomUUID(), number, revision: 1, status, reporterId: userId },
    ...{ description: "", locationText: "Dock 3", photoKeys: "[]", createdAt: 0, updatedAt: 9000 },
  }));
  const audit = [
    {
      ...{ seq: 3, id: randomUUID(), actorId: userId, action: "issue.update", source: "app" },
      ...{ entityType: "issue", entityId: issues[2].id, entityName: "", at: 5000 },
      after: JSON.stringify({ status: "resolved" }),
    },
  ];
  const admin = await (await startUpgraded({ users, issues, audit })).signIn(ADMIN);
  await admin.post("/issues", { ...SPILL, severity: "medium", locationText: "Dock 1" });

  expect(await admin.all("/issues?sort=openFirst&q=dock+oil")).toMatchObject([
    { status: "open", severity: "high" },
    { status: "open", severity: "medium" },
    { status: "acknowledged", resolvedAt: null },
    { resolvedAt: new Date(5000).toISOString(), resolvedBy: { displayName: "Ada" } },
  ]);
});
