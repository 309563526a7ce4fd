import { randomUUID } from "node:crypto";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { ADMIN, PASSWORD, connect, hire } from "../support/client";
import { startCompany, startServer } from "../support/testServer";

const edit = (admin, person, fields) => admin.send("PATCH", `/admin/users/${person.id}`, fields);
const login = (server, email, password = PASSWORD) =>
  connect(server.url).send("POST", "/auth/login", { email, password });
const refresh = (server, { session: { refreshToken } }) =>
  connect(server.url).send("POST", "/auth/refresh", { refreshToken });
const statusOf = async (person, path) => (await person.send("GET", path)).status;
const names = people => people.map(person => person.displayName);
const NEWCOMER = { email: "nia@example.test", displayName: "Nia New", role: 6, password: PASSWORD };

describe("accounts", () => {
  test("acceptance check 1: a new picker with a manager can sign in, and is in the audit log", async () => {
    const { server, admin, lead } = await startCompany();
    const created = await admin.send("POST", "/admin/users", { ...NEWCOMER, managerId: lead.id });
    expect(created).toMatchObject({ status: 201, body: { role: 6, active: true } });

    const nia = await server.signIn(NEWCOMER);
    expect(await nia.get("/me")).toEqual(created.body);
    expect(nia.manager).toEqual({ id: lead.id, displayName: "Lena Lead" });
    const entries = await admin.all(`/audit?entityId=${nia.id}`);
    expect(entries).toMatchObject([
      { action: "auth.sign_in", actorId: nia.id },
      { action: "user.create", actorId: admin.id, after: { role: 6, managerId: lead.id } },
    ]);
    expect(JSON.stringify([entries, created.body])).not.toMatch(/password|argon/i);
  });

  test("an email ignores case and spaces, and belongs to one person", async () => {
    const { server, admin, picker } = await startCompany();
    const nia = await admin.post("/admin/users", { ...NEWCOMER, email: " NIA@Example.test " });
    expect(nia.email).toBe("nia@example.test");
    expect((await login(server, "  Nia@EXAMPLE.test")).status).toBe(200);

    const taken = { status: 409, body: { fields: { email: expect.stringContaining("Nia New") } } };
    expect(await admin.send("POST", "/admin/users", NEWCOMER)).toMatchObject(taken);
    expect(await edit(admin, picker, { email: "Nia@example.test" })).toMatchObject(taken);
    expect((await edit(admin, nia, { email: "Nia@example.test" })).status).toBe(200);
  });

  test("a bad field is refused by name, and nobody is created", async () => {
    const admin = await (await startServer()).signIn(ADMIN);
    const faults = {
      email: "nia",
      displayName: "  ",
      role: 7,
      password: "short",
      managerId: randomUUID(),
      teamId: randomUUID(),
    };
    for (const [field, value] of Object.entries(faults)) {
      const answer = await admin.send("POST", "/admin/users", { ...NEWCOMER, [field]: value });
      expect([answer.status, Object.keys(answer.body.fields)]).toEqual([400, [field]]);
    }
    expect(await admin.all("/admin/users")).toHaveLength(1);
  });

  test("an administrator's new password signs out the person's devices, but not the one in hand", async () => {
    const { server, admin, picker } = await startCompany();
    const otherDevice = await server.signIn(admin);
    for (const person of [picker, admin]) await edit(admin, person, { password: "a second one" });
    expect(await statusOf(picker, "/me")).toBe(401);
    expect((await refresh(server, picker)).status).toBe(401);
    expect(await statusOf(otherDevice, "/me")).toBe(401);
    expect(await statusOf(admin, "/me")).toBe(200);
    expect((await login(server, picker.email)).status).toBe(401);
    expect((await login(server, picker.email, "a second one")).status).toBe(200);
  });

  test("people set their own toggles and nothing else", async () => {
    const { picker } = await startCompany();
    expect(await picker.patch("/me", { pushReminders: false })).toMatchObject({
      pushEnabled: true,
      pushAssignments: true,
      pushReminders: false,
    });
    expect((await picker.send("PATCH", "/me", { role: 1 })).status).toBe(400);
    expect((await edit(picker, picker, { role: 1 })).status).toBe(403);
  });

  test("search finds a name or an email as typed, and narrows to possible managers", async () => {
    const { admin, area } = await startCompany();
    const zoe = { ...NEWCOMER, displayName: "Zoë 100% Martín", email: "zoë_m@example.test" };
    await admin.post("/admin/users", zoe);
    await edit(admin, area, { active: false });
    const found = async query => names(await admin.all(`/admin/users?limit=2&${query}`));

    for (const typed of [" MARTIN", "zoë 1", "%", "_", "Zoë_M@example", "zoë_m@example.test"]) {
      expect(await found(`q=${encodeURIComponent(typed)}`), typed).toEqual([zoe.displayName]);
    }
    expect(await found("outranks=4&active=true")).toEqual(["Administrator", "Olga Ops"]);
    expect(await found("active=false")).toEqual(["Amir Area"]);
  });
});

describe("the reporting line", () => {
  test("a manager must outrank each report, and the refusal names who is in the way", async () => {
    const { admin, supervisor, lead, otherLead, picker } = await startCompany();
    const refusals = [
      [lead, { managerId: otherLead.id }, /Otto Other/],
      [lead, { managerId: lead.id }, /Lena Lead/],
      [supervisor, { managerId: picker.id }, /Pia Picker/],
      [picker, { role: 5 }, /Lena Lead/],
      [lead, { role: 6 }, /Carl Colleague.*Pia Picker/],
    ];
    for (const [person, fields, inTheWay] of refusals) {
      expect(await edit(admin, person, { ...fields, email: "moved@example.test" })).toMatchObject({
        status: 409,
        body: { message: expect.stringMatching(inTheWay) },
      });
      expect(await person.get("/me")).toEqual(person.session.user);
    }
    expect((await edit(admin, picker, { role: 5, managerId: supervisor.id })).status).toBe(200);
  });

  test("a change of role or manager holds from the very next request", async () => {
    const { admin, supervisor, lead, otherLead, picker } = await startCompany();
    const task = await admin.post("/tasks", { title: "Count aisle 4", assigneeId: picker.id });
    const sights = () =>
      Promise.all([lead, otherLead].map(one => statusOf(one, `/tasks/${task.id}`)));
    expect(await sights()).toEqual([200, 404]);
    await edit(admin, picker, { managerId: otherLead.id });
    expect(await sights()).toEqual([404, 200]);

    expect(await statusOf(picker, "/team/overview")).toBe(403);
    await edit(admin, picker, { role: 5, managerId: supervisor.id });
    expect(await statusOf(picker, "/team/overview")).toBe(200);
    expect((await admin.get(`/audit?entityId=${picker.id}`)).items[0]).toMatchObject({
      action: "user.role_change",
      before: { role: 6, manager: { displayName: "Otto Other" } },
      after: { role: 5, manager: { displayName: "Sue Supervisor" } },
    });
  });

  test("the last active Superadmin stays one, even when two step down at once", async () => {
    const server = await startServer();
    const admin = await server.signIn(ADMIN);
    const second = await hire(server.url, admin, "Sam Second", 1);
    await edit(admin, second, { active: false });
    expect((await edit(admin, admin, { role: 2 })).status).toBe(409);
    expect((await edit(admin, admin, { active: false })).status).toBe(409);

    await edit(admin, second, { active: true });
    const both = [admin, await server.signIn(second)];
    const answers = await Promise.all(both.map(one => edit(one, one, { role: 2 })));
    expect(answers.map(answer => answer.status).sort()).toEqual([200, 409]);
  });

  test("after any changes of role and manager, the lines table is what walking up the line gives", async () => {
    const { server, admin, team, otherTeam, ...staff } = await startCompany();
    const { db } = server.context;
    const ids = Object.values(staff).map(person => person.id);
    const move = fc.record(
      {
        id: fc.constantFrom(...ids),
        role: fc.constantFrom(1, 2, 3, 4, 5, 6),
        managerId: fc.option(fc.constantFrom(admin.id, ...ids), { freq: 3 }),
        active: fc.constantFrom(true, true, true, false),
      },
      { requiredKeys: ["id"] }
    );
    let accepted = 0;

    for (const { id, ...fields } of fc.sample(move, { seed: 5, numRuns: 400 })) {
      const { status } = await edit(admin, { id }, fields);
      expect([200, 409]).toContain(status);
      if (status === 200) accepted++;

      const people = await db.selectFrom("users").selectAll().execute();
      const managerOf = person => people.find(other => other.id === person.managerId);
      const stepsUp = (person, to) => {
        if (person === to) return 0;
        if (!person || person.role === 1) return NaN;
        // Whoever has no manager, or a Superadmin for one, reports to every Superadmin.
        if ((managerOf(person)?.role ?? 1) === 1) return to.role === 1 ? 1 : NaN;
        return 1 + stepsUp(managerOf(person), to);
      };
      for (const one of people) expect(managerOf(one)?.role ?? 0).toBeLessThan(one.role);
      const expected = people.flatMap(above =>
        people.map(one => ({ managerId: above.id, personId: one.id, depth: stepsUp(one, above) }))
      );
      const lines = await db.selectFrom("lines").selectAll().execute();
      const sorted = rows =>
        rows.map(row => `${row.managerId} ${row.personId} ${row.depth}`).sort();
      expect(sorted(lines)).toEqual(sorted(expected.filter(line => line.depth >= 0)));
      expect(people.map(one => one.reach)).toEqual(
        people.map(above => people.filter(one => stepsUp(one, above) > 0).length)
      );
    }
    expect(accepted).toBeGreaterThan(100);
  });
});

describe("deactivation", () => {
  test("it ends every sign-in at once, and reactivating revives none", async () => {
    const { server, admin, picker } = await startCompany();
    const unusedDevice = await server.signIn(picker);
    await edit(admin, picker, { active: false });
    expect(await statusOf(picker, "/me")).toBe(401);
    expect(await refresh(server, picker)).toMatchObject({
      status: 403,
      body: { code: "account_disabled" },
    });

    await edit(admin, picker, { active: true });
    expect(await statusOf(unusedDevice, "/me")).toBe(401);
    expect((await refresh(server, unusedDevice)).status).toBe(401);
    expect((await login(server, picker.email)).status).toBe(200);
    expect(await admin.all(`/audit?actorId=${admin.id}&entityId=${picker.id}`)).toMatchObject([
      { action: "user.reactivate" },
      { action: "user.deactivate" },
      { action: "user.create" },
    ]);
  });

  test("only the right password learns that an account is disabled, or exists", async () => {
    const { server, admin, picker, lead } = await startCompany();
    await edit(admin, picker, { active: false });
    expect(await login(server, picker.email)).toMatchObject({
      status: 403,
      body: { code: "account_disabled", message: "Account disabled, contact your administrator" },
    });
    for (const email of [picker.email, lead.email, "nobody@example.test"]) {
      expect(await login(server, email, "a wrong guess")).toMatchObject({
        status: 401,
        body: { code: "wrong_credentials", message: "Wrong email or password" },
      });
    }
  });

  test("a deactivated manager's reports stay visible above, and they get no new work or reports", async () => {
    const { admin, supervisor, lead, picker, otherPicker } = await startCompany();
    const task = await lead.post("/tasks", { title: "Count aisle 4", assigneeId: picker.id });
    await edit(admin, lead, { active: false });

    expect(await statusOf(supervisor, `/tasks/${task.id}`)).toBe(200);
    const refused = await Promise.all([
      supervisor.send("POST", "/tasks", { title: "More", assigneeId: lead.id }),
      supervisor.send("PATCH", `/tasks/${task.id}`, { assigneeId: lead.id }),
      admin.send("POST", "/admin/users", { ...NEWCOMER, managerId: lead.id }),
      edit(admin, otherPicker, { managerId: lead.id }),
    ]);
    expect(refused.map(answer => answer.status)).toEqual([409, 409, 409, 409]);
    const staying = { displayName: "Pia P", managerId: lead.id };
    expect((await edit(admin, picker, staying)).status).toBe(200);
  });

  test("an account's count of unfinished tasks is the length of its list", async () => {
    const { admin, lead, picker } = await startCompany();
    for (const status of ["open", "in_progress", "blocked", "done", "cancelled", "deleted"]) {
      const { id } = await lead.post("/tasks", { title: status, assigneeId: picker.id });
      if (status === "deleted") await lead.delete(`/tasks/${id}`);
      else await lead.patch(`/tasks/${id}`, { status });
    }
    await edit(admin, picker, { active: false });
    expect((await admin.get(`/admin/users/${picker.id}`)).unfinishedTasks).toBe(3);
    expect(await admin.all(`/tasks?view=unfinished&assigneeId=${picker.id}`)).toHaveLength(3);
    expect((await admin.get(`/admin/users/${lead.id}`)).unfinishedTasks).toBe(0);
  });
});

describe("teams", () => {
  test("a team is created, renamed and given a lead, each in the audit log", async () => {
    const { admin, lead, picker } = await startCompany();
    const { id } = await admin.post("/admin/teams", { name: " Returns " });
    await edit(admin, picker, { teamId: id });
    await admin.patch(`/admin/teams/${id}`, { name: "Goods back", leadUserId: lead.id });
    await admin.patch(`/admin/teams/${id}`, { name: "Goods back" });

    expect((await picker.get("/me")).team).toEqual({ id, name: "Goods back" });
    expect(await picker.all("/teams?q=GOODS")).toMatchObject([{ id, leadUserId: lead.id }]);
    expect(await admin.all(`/audit?entityId=${id}`)).toMatchObject([
      { action: "team.update", before: { name: "Returns", lead: null } },
      { action: "team.create", after: { name: "Returns" } },
    ]);
    expect((await admin.patch(`/admin/teams/${id}`, { leadUserId: null })).lead).toBeNull();
  });

  test("a name is taken once, and a new lead must be an active person", async () => {
    const { admin, lead, team, otherTeam } = await startCompany();
    await edit(admin, lead, { active: false });
    const refusal = async fields => {
      const { status, body } = await admin.send("PATCH", `/admin/teams/${otherTeam.id}`, fields);
      return [status, Object.keys(body.fields ?? {})];
    };
    expect(await refusal({ name: "PÍCKING " })).toEqual([409, ["name"]]);
    expect(await refusal({ leadUserId: lead.id })).toEqual([409, ["leadUserId"]]);
    expect(await refusal({ leadUserId: randomUUID() })).toEqual([400, ["leadUserId"]]);
    const renamed = await admin.patch(`/admin/teams/${team.id}`, { name: "picking" });
    expect(renamed).toMatchObject({ name: "picking", leadUserId: lead.id });
  });
});
