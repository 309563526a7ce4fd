import { range } from "es-toolkit";
import { expect, test } from "vitest";
import { write } from "../../server/db/change";
import { createUser } from "../../server/people/accounts";
import { HOUR, startCompany } from "../support/testServer";

const names = rows => rows.map(row => row.user.displayName);

async function everyPage(viewer, path) {
  const rows = [];
  for (let after = ""; after !== null;) {
    const page = await viewer.get(`${path}&after=${after}`);
    rows.push(...page.reports);
    after = page.next;
  }
  return rows;
}

test("Everyone puts the latest picker of many first, also in a search, and pages through them all", async () => {
  const { server, admin, ops, lead } = await startCompany();
  const pickers = await write(server.context, admin, async change => {
    const made = [];
    for (const n of range(1, 61)) {
      const fields = { email: `p${n}@example.test`, displayName: `Temp ${n}`, role: 6 };
      made.push(await createUser(change, { ...fields, managerId: lead.id, passwordHash: "" }));
    }
    return made;
  });
  const give = (n, dueAt) =>
    lead.post("/tasks", { title: "Sweep", assigneeId: pickers[n - 1].id, dueAt });
  await give(60, server.in(-HOUR));
  await give(9, server.in(HOUR));
  await lead.patch(`/tasks/${(await give(33, server.in(-HOUR))).id}`, { status: "done" });

  const first = await ops.get("/team/overview?everyone=true&q=temp&limit=4");
  expect(names(first.reports)).toEqual(["Temp 60", "Temp 9", "Temp 1", "Temp 2"]);
  expect(first.headcount).toEqual({ direct: 1, everyone: 67 });
  expect(await everyPage(ops, "/team/overview?everyone=true&limit=25")).toEqual(
    (await ops.get("/team/overview?everyone=true")).reports
  );
  const results = await everyPage(ops, "/team/results?days=7&everyone=true&limit=25");
  expect([results.length, results[0]]).toMatchObject([
    67,
    { user: { displayName: "Temp 33" }, own: { late: 1 } },
  ]);
  expect((await lead.get("/team/overview")).reports).toHaveLength(62);
  expect(JSON.stringify(await lead.get("/team/overview?limit=30")).length).toBeLessThan(20_000);
});

test("a leaver drops out of the headcount, but keeps a row in the results that they have", async () => {
  const { admin, supervisor, lead, picker } = await startCompany();
  const { id } = await lead.post("/tasks", { title: "Sweep", assigneeId: picker.id });
  await picker.patch(`/tasks/${id}`, { status: "done" });
  await admin.patch(`/admin/users/${picker.id}`, { active: false });

  const { reports } = await supervisor.get("/team/overview?q=lena");
  expect(reports).toMatchObject([{ below: { people: 1 } }]);
  expect(names((await lead.get("/team/overview")).reports)).toEqual(["Carl Colleague"]);
  expect((await lead.get("/team/results?days=1")).reports).toMatchObject([
    { user: { id: picker.id }, own: { done: 1, onTime: 0, late: 0 } },
    { own: { done: 0 } },
  ]);
});

test("unassigned tasks need an owner only on their creator's own overview", async () => {
  const { supervisor, lead } = await startCompany();
  await supervisor.post("/tasks", { title: "Nobody's yet" });
  const unassigned = async query =>
    (await supervisor.get(`/team/overview${query}`)).needsOwner.unassigned;
  expect([await unassigned(""), await unassigned(`?managerId=${lead.id}`)]).toEqual([1, 0]);
});

test("results take only 1, 7 or 30 days, and only a team under the caller", async () => {
  const { lead, otherLead } = await startCompany();
  for (const query of ["", "days=2", "days=week"]) {
    const { status, body } = await lead.send("GET", `/team/results?${query}`);
    expect([status, body.fields]).toEqual([400, { days: "Must be 1, 7 or 30" }]);
  }
  for (const path of ["/team/results", "/team/results/export"]) {
    expect((await lead.send("GET", `${path}?days=7&managerId=${otherLead.id}`)).status).toBe(404);
  }
});

test("today's progress stays right over days without a restart, and when the clock steps back", async () => {
  const { server, lead, picker } = await startCompany();
  const doneToday = async () =>
    (await (await server.signIn({ email: lead.email })).get("/team/overview")).totals.doneToday;
  for (const hours of [0, 72, 73]) {
    const fields = { title: "Sweep", assigneeId: picker.id, dueAt: server.in(hours * HOUR) };
    await picker.patch(`/tasks/${(await lead.post("/tasks", fields)).id}`, { status: "done" });
  }
  expect(await doneToday()).toBe(1);
  server.advance(72 * HOUR);
  expect(await doneToday()).toBe(2);
  server.advance(-72 * HOUR);
  expect(await doneToday()).toBe(1);
});
