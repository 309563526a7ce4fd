import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { hire } from "../support/client";
import { startCompany } from "../support/testServer";

const DRILL = { title: "Fire drill", body: "At 14:00.\n\nLeave by <door 2>.", audience: "all" };
const toTeam = team => ({ ...DRILL, audience: "team", teamId: team.id });

test("only roles 1 to 3 send, and everyone gets it unread", async () => {
  const { server, team, otherTeam, ...people } = await startCompany();
  for (const person of Object.values(people)) {
    const { status } = await person.send("POST", "/broadcasts", DRILL);
    expect(status).toBe(person.role <= 3 ? 201 : 403);
  }
  const sent = [people.area, people.ops, people.admin].map(({ id }) => ({
    ...DRILL,
    authorId: id,
    read: false,
  }));
  for (const person of Object.values(people)) {
    expect(await person.all("/broadcasts?limit=2")).toMatchObject(sent);
  }
  expect(await people.admin.all("/audit?entityType=broadcast")).toHaveLength(3);
});

test("a team's broadcast reaches its members, its lead, the author and Superadmins", async () => {
  const { server, team, otherTeam, ...people } = await startCompany();
  await people.admin.patch(`/admin/teams/${team.id}`, { leadUserId: people.otherLead.id });
  const { id } = await people.area.post("/broadcasts", toTeam(team));

  for (const [name, person] of Object.entries(people)) {
    const sees = ["admin", "area", "lead", "otherLead", "picker", "colleague"].includes(name);
    const seen = {
      listed: (await person.all("/broadcasts")).length,
      unread: (await person.get("/broadcasts/unread")).count,
      opened: (await person.send("GET", `/broadcasts/${id}`)).status,
      marked: (await person.send("POST", `/broadcasts/${id}/read`)).status,
    };
    const [count, status] = sees ? [1, 200] : [0, 404];
    expect(seen, name).toEqual({ listed: count, unread: count, opened: status, marked: status });
  }
});

test("a manager addresses exactly the teams that they are offered", async () => {
  const { server, admin, ops, team } = await startCompany();
  const [own, led, staffed] = await Promise.all(
    ["Own", "Led", "Staffed"].map(name => admin.post("/admin/teams", { name }))
  );
  const manager = await hire(server.url, admin, "Ada Area", 3, ops, { teamId: own.id });
  const lead = await hire(server.url, admin, "Lee Lead", 5, manager);
  await hire(server.url, admin, "Mo Member", 6, lead, { teamId: staffed.id });
  await admin.patch(`/admin/teams/${led.id}`, { leadUserId: lead.id });

  const offered = await manager.all("/broadcasts/teams");
  expect(offered.map(one => one.name)).toEqual(["Led", "Own", "Staffed"]);
  for (const one of offered) await manager.post("/broadcasts", toTeam(one));
  expect((await manager.send("POST", "/broadcasts", toTeam(team))).status).toBe(403);
  expect(await admin.all("/broadcasts/teams")).toHaveLength(5);
});

test("reading marks it for the reader alone, and brings the next unread forward", async () => {
  const { area, picker, colleague } = await startCompany();
  const ids = [];
  for (const title of "abcde") ids.push((await area.post("/broadcasts", { ...DRILL, title })).id);
  await picker.post(`/broadcasts/${ids[3]}/read`);

  expect(await picker.post(`/broadcasts/${ids[3]}/read`)).toMatchObject({ title: "d", read: true });
  const { count, latest } = await picker.get("/broadcasts/unread");
  expect([count, ...latest.map(one => one.title)]).toEqual([4, "e", "c", "b"]);
  expect((await colleague.get("/broadcasts/unread")).count).toBe(5);
});

test("an unclear audience or a bad message is refused, and a retry sends one", async () => {
  const { area, team } = await startCompany();
  for (const [wrong, field] of [
    [{ audience: "team" }, "teamId"],
    [{ teamId: team.id }, "teamId"],
    [toTeam({ id: randomUUID() }), "teamId"],
    [{ body: " \n" }, "body"],
    [{ body: "x".repeat(4001) }, "body"],
  ] as const) {
    const { status, body } = await area.send("POST", "/broadcasts", { ...DRILL, ...wrong });
    expect([status, ...Object.keys(body.fields)]).toEqual([400, field]);
  }
  const longest = { ...DRILL, body: "📦".repeat(4000) };
  const key = { "Idempotency-Key": randomUUID() };
  await Promise.all([1, 2].map(() => area.post("/broadcasts", longest, key)));
  expect(await area.all("/broadcasts")).toMatchObject([longest]);
});

test("it is not unread for someone hired later, or for an author who sends it as read", async () => {
  const { server, admin, area, lead, picker } = await startCompany();
  await area.post("/broadcasts", { title: "Drill", body: "At noon", audience: "all", read: true });
  server.advance(1000);
  const newcomer = await hire(server.url, admin, "Nia New", 6, lead);

  for (const person of [area, newcomer]) {
    expect(await person.all("/broadcasts")).toMatchObject([{ read: true }]);
    expect(await person.get("/broadcasts/unread")).toEqual({ count: 0, latest: [] });
  }
  expect((await picker.get("/broadcasts/unread")).count).toBe(1);
});
