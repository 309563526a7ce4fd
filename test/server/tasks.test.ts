import { expect, test } from "vitest";
import { DAY, HOUR, MINUTE, startCompany } from "../support/testServer";

const titles = page => page.items.map(task => task.title);

test("a lead's task reaches the picker's counts and history, and leaves no trace for another lead", async () => {
  const { server, lead, picker, otherLead, team } = await startCompany();
  const task = await lead.post("/tasks", {
    title: "Count aisle 4",
    priority: "high",
    dueAt: server.in(DAY),
    assigneeId: picker.id,
  });
  expect(task).toMatchObject({
    status: "open",
    description: "",
    teamId: team.id,
    assignee: { id: picker.id, displayName: "Pia Picker" },
    creator: { id: lead.id, displayName: "Lena Lead" },
  });
  expect(await picker.get("/dashboard")).toMatchObject({
    myTasks: 1,
    highPriority: 1,
    dueToday: 0,
  });

  const path = `/tasks/${task.id}`;
  await picker.patch(path, { status: "in_progress" });
  expect(await picker.get("/dashboard")).toMatchObject({
    myTasks: 0,
    myTasksUnderWay: 1,
    highPriority: 0,
    highPriorityUnderWay: 1,
  });
  await picker.post(`${path}/comments`, { body: " Two short\nin bin 7 " });
  await picker.patch(path, { status: "done" });

  const history = await lead.get(`${path}/history`);
  expect(history.items.reverse()).toMatchObject([
    { action: "task.create", actor: { displayName: "Lena Lead" }, before: null },
    { action: "task.update", before: { status: "open" }, after: { status: "in_progress" } },
    { action: "task.comment", after: { body: "Two short\nin bin 7" } },
    { action: "task.update", actorId: picker.id, after: { status: "done" } },
  ]);
  expect(JSON.stringify([task, history, await lead.get(`${path}/comments`)])).not.toContain("@");

  const absent = await otherLead.send("GET", `/tasks/${crypto.randomUUID()}`);
  for (const [method, ending, body] of [
    ["GET", ""],
    ["GET", "/history"],
    ["GET", "/comments"],
    ["DELETE", ""],
    ["PATCH", "", { title: "Mine" }],
    ["POST", "/comments", { body: "Hello" }],
  ]) {
    expect(await otherLead.send(method, path + ending, body)).toMatchObject({
      status: 404,
      body: absent.body,
    });
  }
  expect((await otherLead.get("/tasks?q=aisle")).items).toEqual([]);
});

test("only the moves in the rules are allowed, and repeating a status changes nothing", async () => {
  const { lead } = await startCompany();
  const allowed = {
    open: ["in_progress", "blocked", "done", "cancelled"],
    in_progress: ["blocked", "done", "cancelled"],
    blocked: ["in_progress", "cancelled"],
    done: ["open"],
    cancelled: [],
  };
  for (const from of Object.keys(allowed)) {
    for (const to of Object.keys(allowed)) {
      const { id } = await lead.post("/tasks", { title: `${from} to ${to}` });
      const before = await lead.patch(`/tasks/${id}`, { status: from });
      const { status, body } = await lead.send("PATCH", `/tasks/${id}`, { status: to });
      expect([from, to, status]).toEqual([
        from,
        to,
        from === to || allowed[from].includes(to) ? 200 : 409,
      ]);
      if (from === to) expect(body).toEqual(before);
    }
  }
});

test("a done task is reopened by its creator or a Supervisor and above, not by a picker or lead", async () => {
  const { area, supervisor, lead, picker } = await startCompany();
  const reopen = async (creator, actor) => {
    const { id } = await creator.post("/tasks", { title: "Sweep", assigneeId: picker.id });
    await picker.patch(`/tasks/${id}`, { status: "done" });
    return (await actor.send("PATCH", `/tasks/${id}`, { status: "open" })).status;
  };
  expect(await reopen(lead, picker)).toBe(403);
  expect(await reopen(area, lead)).toBe(403);
  expect(await reopen(lead, lead)).toBe(200);
  expect(await reopen(area, supervisor)).toBe(200);
});

test("a task is deleted by its creator or an Area Manager and above, and its row is kept", async () => {
  const { server, admin, area, supervisor, lead, picker } = await startCompany();
  const remove = async actor => {
    const { id } = await lead.post("/tasks", { title: "Sweep", assigneeId: picker.id });
    return [
      (await actor.send("DELETE", `/tasks/${id}`)).status,
      (await admin.send("GET", `/tasks/${id}`)).status,
    ];
  };
  expect(await remove(picker)).toEqual([403, 200]);
  expect(await remove(supervisor)).toEqual([403, 200]);
  expect(await remove(lead)).toEqual([204, 404]);
  expect(await remove(area)).toEqual([204, 404]);
  expect(await admin.all("/tasks")).toHaveLength(2);
  expect(await server.context.db.selectFrom("tasks").select("id").execute()).toHaveLength(4);
});

test("the assignee choices follow the acting person", async () => {
  const { admin, supervisor, lead, picker, colleague, otherPicker, otherTeam } =
    await startCompany();
  const choices = async person => (await person.all("/assignees")).map(one => one.displayName);
  expect(await choices(picker)).toEqual(["Pia Picker"]);
  expect(await choices(lead)).toEqual(["Carl Colleague", "Lena Lead", "Pia Picker"]);
  expect(
    (await picker.send("POST", "/tasks", { title: "Mine", assigneeId: picker.id })).status
  ).toBe(403);

  const { id } = await lead.post("/tasks", { title: "Sweep", assigneeId: picker.id });
  const assign = async (actor, assigneeId) =>
    (await actor.send("PATCH", `/tasks/${id}`, { assigneeId })).status;
  for (const other of [colleague.id, lead.id, null]) expect(await assign(picker, other)).toBe(403);
  for (const other of [otherPicker.id, supervisor.id, crypto.randomUUID()])
    expect(await assign(lead, other)).toBe(403);

  expect((await supervisor.patch(`/tasks/${id}`, { assigneeId: otherPicker.id })).teamId).toBe(
    otherTeam.id
  );
  await admin.patch(`/admin/users/${otherPicker.id}`, { active: false });
  expect(await assign(lead, otherPicker.id)).toBe(200);
  expect(await assign(lead, null)).toBe(200);
  expect(await assign(supervisor, otherPicker.id)).toBe(404);
  expect(await assign(admin, otherPicker.id)).toBe(409);
});

test("two people editing different fields both win, and null clears a field", async () => {
  const { server, lead, picker } = await startCompany();
  const { id } = await lead.post("/tasks", {
    title: "Sweep",
    assigneeId: picker.id,
    dueAt: server.in(HOUR),
  });
  await Promise.all([
    lead.patch(`/tasks/${id}`, { priority: "urgent" }),
    picker.patch(`/tasks/${id}`, { description: "Dock 2" }),
  ]);
  expect(await lead.patch(`/tasks/${id}`, { dueAt: null, assigneeId: null })).toMatchObject({
    title: "Sweep",
    priority: "urgent",
    description: "Dock 2",
    dueAt: null,
    assignee: null,
    teamId: null,
  });
});

test("search takes the text literally and ignores case, accents and stray spaces", async () => {
  const { lead } = await startCompany();
  const all = [
    "Café crème pallets",
    "100% cotton",
    "bin_7",
    "binX7",
    "C:\\stock",
    "Łukasz’s cage",
    "ПОЛКА 3",
    "'; drop table tasks; --",
  ];
  for (const finish of [false, true]) {
    for (const title of all) {
      const { id } = await lead.post("/tasks", { title });
      if (finish) await lead.patch(`/tasks/${id}`, { status: "done" });
    }
  }
  const typed = {
    "  CAFE   Creme ": 0,
    "cre\u0300me": 0,
    "%": 1,
    "0% c": 1,
    n_7: 2,
    "\\": 4,
    "lukasz's": 5,
    полка: 6,
    "'; drop": 7,
  };
  for (const [q, index] of Object.entries(typed)) {
    expect(titles(await lead.get(`/tasks?q=${encodeURIComponent(q)}`))).toEqual([
      all[index],
      all[index],
    ]);
  }
  expect((await lead.get(`/tasks?q=${encodeURIComponent('"cotton" OR bin*')}`)).items).toEqual([]);
});

test("lists run soonest due first and undated last, or latest changed first", async () => {
  const { server, lead } = await startCompany();
  const undated = await lead.post("/tasks", { title: "Undated" });
  await lead.post("/tasks", { title: "Later", dueAt: server.in(DAY) });
  await lead.post("/tasks", { title: "Late", dueAt: "1969-07-20T22:17:00+02:00" });
  await lead.patch(`/tasks/${undated.id}`, { status: "done" });
  expect(titles(await lead.get("/tasks"))).toEqual(["Late", "Later", "Undated"]);
  expect(titles(await lead.get("/tasks?sort=recent"))).toEqual(["Undated", "Late", "Later"]);
});

test("at 02:00 in UTC+5, today is the phone's day", async () => {
  const { lead } = await startCompany({ now: "2027-03-09T21:00:00Z" });
  await lead.post("/tasks", { title: "This afternoon", dueAt: "2027-03-10T15:00:00+05:00" });
  await lead.post("/tasks", { title: "Last night", dueAt: "2027-03-09T23:00:00+05:00" });
  expect(titles(await lead.get("/tasks?view=dueToday", { "Time-Zone": "Asia/Tashkent" }))).toEqual([
    "This afternoon",
  ]);
  expect(titles(await lead.get("/tasks?view=dueToday"))).toEqual(["Last night"]);
});

test.each([
  ["23", "2027-03-28T06:00:00Z", "2027-03-28T00:00:00Z", "2027-03-28T23:00:00Z"],
  ["25", "2027-10-31T06:00:00Z", "2027-10-30T23:00:00Z", "2027-11-01T00:00:00Z"],
])("a day of %s hours runs from midnight to midnight", async (_hours, now, start, end) => {
  const { lead } = await startCompany({ now });
  const edges = {
    before: Date.parse(start) - 1,
    first: Date.parse(start),
    last: Date.parse(end) - 1,
    after: Date.parse(end),
  };
  for (const [title, time] of Object.entries(edges))
    await lead.post("/tasks", { title, dueAt: new Date(time) });
  expect(titles(await lead.get("/tasks?view=dueToday", { "Time-Zone": "europe/london" }))).toEqual([
    "first",
    "last",
  ]);
});

test("the dashboard says when its counts next change: at a due time, or else at midnight", async () => {
  const { server, lead } = await startCompany();
  const { dueAt } = await lead.post("/tasks", { title: "Soon", dueAt: server.in(MINUTE) });
  server.advance(MINUTE);
  expect(await lead.get("/dashboard")).toMatchObject({
    overdue: 0,
    dueToday: 1,
    nextChangeAt: dueAt,
  });
  server.advance(1);
  expect(await lead.get("/dashboard")).toMatchObject({
    overdue: 1,
    dueToday: 1,
    nextChangeAt: "2027-03-11T00:00:00.000Z",
  });
});
