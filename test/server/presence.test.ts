import { expect, test } from "vitest";
import { hire } from "../support/client";
import { DAY, HOUR, MINUTE, startCompany } from "../support/testServer";

const markAway = (actor, person, until) => actor.put(`/team/people/${person.id}/away`, { until });
const rowOf = async (viewer, person) =>
  (await viewer.get("/team/overview?everyone=true")).reports.find(row => row.user.id === person.id);

test("an absent picker's work that is due before their return needs an owner, until they are back", async () => {
  const { server, area, lead, picker } = await startCompany();
  const give = dueAt => lead.post("/tasks", { title: "Sweep", assigneeId: picker.id, dueAt });
  const before = [await give(server.in(-HOUR)), await give(server.in(DAY))];
  for (const dueAt of [server.in(2 * DAY), null]) await give(dueAt);

  const until = server.in(2 * DAY);
  expect(await markAway(lead, picker, until)).toMatchObject({ id: picker.id, awayUntil: until });
  expect(await picker.get(`/team/people/${picker.id}/away`)).toMatchObject({ awayUntil: until });
  expect((await area.get("/team/overview")).needsOwner.away).toBe(2);
  expect(await area.all(`/tasks?view=unfinished&assigneeId=away&under=${area.id}`)).toEqual(before);

  await markAway(picker, picker, null);
  expect((await area.get("/team/overview")).needsOwner.away).toBe(0);
  expect(await rowOf(lead, picker)).toMatchObject({ awayUntil: null });
});

test("an absence ends by itself, and the overview says when to ask again", async () => {
  const { server, lead, picker } = await startCompany();
  await markAway(lead, picker, server.in(10 * MINUTE));
  expect((await lead.get("/team/overview")).nextChangeAt).toBe(server.in(10 * MINUTE));
  server.advance(10 * MINUTE);
  expect(await rowOf(lead, picker)).toMatchObject({ awayUntil: null });
  const past = await lead.send("PUT", `/team/people/${picker.id}/away`, { until: server.in(-1) });
  expect([past.status, past.body.fields]).toEqual([
    400,
    { until: expect.stringContaining("future") },
  ]);
});

test("someone away is never suggested, comes last and marked among assignees, and can be chosen", async () => {
  const { server, lead, picker, colleague } = await startCompany();
  await lead.post("/tasks", { title: "Sweep", assigneeId: picker.id });
  for (const one of [picker, colleague]) await one.get("/me");
  expect((await lead.get("/team/overview")).mostRoom.user.id).toBe(colleague.id);

  await markAway(lead, colleague, server.in(DAY));
  expect((await lead.get("/team/overview")).mostRoom.user.id).toBe(picker.id);
  for (const sort of ["name", "load"]) {
    expect(await lead.all(`/assignees?sort=${sort}&limit=1`)).toMatchObject([
      { id: lead.id, awayUntil: null },
      { id: picker.id, awayUntil: null, team: { name: "Picking" }, manager: { id: lead.id } },
      { id: colleague.id, awayUntil: server.in(DAY) },
    ]);
  }
  await lead.post("/tasks", { title: "For when you are back", assigneeId: colleague.id });
});

test("last seen is kept to five minutes, outlasts a restart, and shows only to those above", async () => {
  const { server, admin, area, lead, picker } = await startCompany();
  const otherAdmin = await hire(server.url, admin, "Second Admin", 1);
  server.advance(7 * MINUTE);
  for (const one of [picker, otherAdmin]) await one.get("/dashboard");
  const seen = { lastSeenAt: "2027-03-10T09:05:00.000Z" };
  expect(await rowOf(lead, picker)).toMatchObject(seen);

  await server.restart();
  server.advance(5 * MINUTE);
  expect(await rowOf(area, picker)).toMatchObject(seen);
  expect((await lead.get("/assignees?q=pia")).items).toMatchObject([seen]);
  expect((await lead.get("/team/overview")).person.lastSeenAt).toBeNull();
  expect((await picker.get("/assignees")).items).toMatchObject([{ lastSeenAt: null }]);
  expect((await admin.get("/assignees?q=second")).items).toMatchObject([{ lastSeenAt: null }]);
});
