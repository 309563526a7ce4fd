import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { makeRoutineTasks } from "../../server/routines/makeTasks";
import { scheduleAt } from "../../server/routines/schedule";
import { eventually, openLive } from "../support/liveSocket";
import { DAY, HOUR, startCompany } from "../support/testServer";

const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

/** It is 05:00 on Wednesday 10 March, an hour before the routines start. */
async function withRoutines(now = "2027-03-10T05:00:00Z") {
  const company = await startCompany({ now });
  const { server, lead, picker } = company;
  const fields = { title: "Sweep", weekdays: EVERY_DAY, startTime: "06:00", dueTime: "14:00" };
  const setUp = (more = {}, headers?) =>
    lead.post("/routines", { ...fields, assigneeIds: [picker.id], ...more }, headers);
  /** Moves the clock and runs the job. Gives every task made so far, in order of making. */
  const runAt = async time => {
    server.advance(Date.parse(time) - server.now());
    await makeRoutineTasks(server.context);
    const rows = await server.context.db
      .selectFrom("tasks")
      .selectAll()
      .orderBy("number")
      .execute();
    return rows.map(row => ({ ...row, dueAt: new Date(row.dueAt).toISOString().slice(5, 16) }));
  };
  const setAway = (person, until) =>
    server.context.db
      .updateTable("users")
      .set({ awayUntil: Date.parse(until) })
      .where("id", "=", person.id)
      .execute();
  return { ...company, fields, setUp, runAt, setAway };
}

const assignees = tasks => tasks.map(task => task.assigneeId).sort();
const ids = (...people) => people.map(person => person.id).sort();
const dueTimes = tasks => tasks.map(task => task.dueAt);

test("a routine makes one ordinary task for each assignee on its days, whatever restarts or runs beside it", async () => {
  const { server, lead, picker, colleague, setUp, runAt } = await withRoutines();
  const routine = await setUp({
    assigneeIds: [picker.id, colleague.id, picker.id],
    weekdays: [5, 3],
    priority: "high",
  });
  expect(routine).toMatchObject({
    weekdays: [3, 5],
    timeZone: "UTC",
    nextStartAt: server.in(HOUR),
  });
  expect(await runAt("2027-03-10T05:59:59Z")).toEqual([]);
  server.advance(1000);
  await Promise.all([makeRoutineTasks(server.context), makeRoutineTasks(server.context)]);
  await server.restart();
  expect(assignees(await runAt("2027-03-10T07:00Z"))).toEqual(ids(picker, colleague));

  const pia = await server.signIn(picker);
  const [task] = await pia.all("/tasks");
  expect(task).toMatchObject({
    title: "Sweep",
    priority: "high",
    creatorId: lead.id,
    routineId: routine.id,
  });
  expect(await pia.all(`/tasks/${task.id}/history`)).toMatchObject([
    { actorId: lead.id, source: "server" },
  ]);
  expect(await pia.all("/reminders")).toHaveLength(2);
  expect(await runAt("2027-03-11T07:00Z")).toHaveLength(2);
  expect(await runAt("2027-03-12T07:00Z")).toHaveLength(4);
});

test("an occurrence that has started is made late, one that is past its due time is not, and a night runs into the next day", async () => {
  const { setUp, runAt } = await withRoutines();
  await setUp({ startTime: "22:00", dueTime: "6:00" });
  await setUp({ startTime: "01:00", dueTime: "05:00" });
  expect(dueTimes(await runAt("2027-03-10T05:00Z"))).toEqual(["03-10T06:00"]);
  expect(dueTimes(await runAt("2027-03-13T23:00Z"))).toEqual(["03-10T06:00", "03-14T06:00"]);
});

test.each([
  ["skipped start", "03-28T01:30", "01:30", "05:00", "03-28T01:30", "03-28T04:00"],
  ["skipped start, due just after", "03-28T01:30", "01:30", "02:00", "03-28T01:30", "03-28T02:00"],
  ["repeated start", "10-31T01:45", "01:30", "05:00", "10-31T00:30", "10-31T05:00"],
  ["short night", "03-28T03:00", "22:00", "06:00", "03-27T22:00", "03-28T05:00"],
  ["long night", "10-31T05:30", "22:00", "06:00", "10-30T21:00", "10-31T06:00"],
  ["whole day", "07-01T04:00", "06:00", "06:00", "06-30T05:00", "07-01T05:00"],
])("in London, a %s gives one task", (_name, now, startTime, dueTime, start, due) => {
  const at = time => Date.parse(`2027-${time}Z`);
  const schedule = {
    weekdays: JSON.stringify(EVERY_DAY),
    startTime,
    dueTime,
    timeZone: "Europe/London",
  };
  expect(scheduleAt(schedule, at(now)).current).toMatchObject({
    startAt: at(start),
    dueAt: at(due),
  });
});

test.each([
  ["03-27", ["03-27T05:00", "03-28T04:00", "03-29T04:00"]],
  ["10-30", ["10-30T04:00", "10-31T05:00", "11-01T05:00"]],
])("across the change of the clocks after %s, each day has one task", async (day, expected) => {
  const { server, setUp, runAt } = await withRoutines(`2027-${day}T00:00:00Z`);
  await setUp({ startTime: "01:30", dueTime: "05:00" }, { "Time-Zone": "Europe/London" });
  let tasks;
  for (let step = 0; step < 120; step++) tasks = await runAt(server.in(HOUR / 2));
  expect(dueTimes(tasks)).toEqual(expected);
});

test("a clock that was a year ahead stops no routine, and repeats no task", async () => {
  const { server, setUp, runAt } = await withRoutines();
  await setUp();
  await runAt("2027-03-10T06:00Z");
  await runAt(server.in(365 * DAY - HOUR));
  expect(await runAt("2027-03-10T06:01Z")).toHaveLength(1);
  expect(await runAt("2027-03-11T06:00Z")).toHaveLength(2);
});

test("changing or stopping a routine leaves its tasks, and only a new assignee gets today's", async () => {
  const { server, supervisor, picker, colleague, setUp, runAt } = await withRoutines();
  const path = `/routines/${(await setUp({ startTime: "04:00" })).id}`;
  await runAt(server.in(0));
  await supervisor.patch(path, {
    title: "Mop",
    startTime: "05:00",
    assigneeIds: [picker.id, colleague.id],
  });
  await runAt(server.in(0));
  await supervisor.delete(path);
  expect(await runAt("2027-03-11T06:00Z")).toMatchObject([
    { title: "Sweep", assigneeId: picker.id },
    { title: "Mop", assigneeId: colleague.id },
  ]);
});

test("whoever is away, has left or has moved is left out, and with nobody left the job goes up the line", async () => {
  const company = await withRoutines();
  const { admin, supervisor, lead, otherLead, picker, colleague, setUp, runAt, setAway } = company;
  await setUp({ assigneeIds: [picker.id, colleague.id] });
  await setUp({ title: "Mop", assigneeIds: [colleague.id] });
  await admin.patch(`/admin/users/${colleague.id}`, { managerId: otherLead.id });
  expect(assignees(await runAt("2027-03-10T06:00Z"))).toEqual(ids(picker, lead));

  await setAway(picker, "2027-03-11T07:00Z");
  await setAway(lead, "2027-03-20T00:00Z");
  await runAt("2027-03-11T06:00Z");
  expect(assignees((await runAt("2027-03-11T08:00Z")).slice(2))).toEqual(
    ids(supervisor, supervisor)
  );

  await (await company.server.signIn(admin)).patch(`/admin/users/${picker.id}`, { active: false });
  expect(assignees((await runAt("2027-03-12T06:00Z")).slice(4))).toEqual(
    ids(supervisor, supervisor)
  );
});

test("a leaver's routines pass to the nearest active person above, who is told", async () => {
  const { admin, area, supervisor, lead, picker, setUp, runAt } = await withRoutines();
  const { id } = await setUp();
  await admin.patch(`/admin/users/${supervisor.id}`, { active: false });
  await admin.patch(`/admin/users/${lead.id}`, { active: false });
  expect(await area.all("/notifications?all=true")).toMatchObject([
    { kind: "change", title: "You now own a routine", body: "Sweep", routineIds: [id] },
  ]);
  expect(await runAt("2027-03-10T06:00Z")).toMatchObject([
    { creatorId: area.id, assigneeId: picker.id },
  ]);
});

test("an owner who can no longer create tasks, with nobody above, leaves their routines to a Superadmin", async () => {
  const { admin, otherLead, otherPicker, fields } = await withRoutines();
  await otherLead.post("/routines", { ...fields, assigneeIds: [otherLead.id] });
  await admin.patch(`/admin/users/${otherPicker.id}`, { managerId: null });
  await admin.patch(`/admin/users/${otherLead.id}`, { role: 6, managerId: null });
  expect(await admin.all("/routines")).toMatchObject([{ ownerId: admin.id }]);
  expect(await otherLead.all("/routines")).toEqual([]);
});

test("a morning's tasks, made in several batches and for two owners, reach a picker as one push", async () => {
  const { server, supervisor, picker, fields, setUp } = await withRoutines("2027-03-10T05:59:00Z");
  for (let n = 0; n < 24; n++) await setUp({ title: `Job ${n}` });
  await supervisor.post("/routines", { ...fields, assigneeIds: [picker.id] });
  const live = await openLive(server.url, picker, { register: true });
  server.advance(60_000);
  await makeRoutineTasks(server.context);
  await eventually(() => expect(live.notifications()).toHaveLength(1));
  expect(await picker.all("/notifications")).toMatchObject([
    {
      id: live.notifications()[0].id,
      kind: "assignment",
      title: "25 new routine tasks",
      body: "Job 0 and 24 more",
    },
  ]);
});

test("a routine that was set up offline keeps its id and is made once", async () => {
  const { lead, setUp } = await withRoutines();
  const id = randomUUID();
  const send = () => setUp({ id }, { "Idempotency-Key": "k" });
  expect(await send()).toEqual(await send());
  await expect(setUp({ id })).rejects.toThrow("409");
  expect(await lead.all("/routines")).toMatchObject([{ id }]);
});

test("bad fields and assignees who are not the owner's are refused, with the cause", async () => {
  const { supervisor, otherPicker, setUp } = await withRoutines();
  await expect(setUp({ startTime: "24:00" })).rejects.toThrow(/400.*such as 06:00/);
  await expect(setUp({ weekdays: [0] })).rejects.toThrow(/400.*Monday/);
  await expect(setUp({ weekdays: [] })).rejects.toThrow(/400.*at least one day/);
  await expect(
    setUp({ assigneeIds: Array.from({ length: 201 }, () => randomUUID()) })
  ).rejects.toThrow(/at most 200/);
  await expect(setUp({ assigneeIds: [otherPicker.id] })).rejects.toThrow("403");
  const edit = supervisor.patch(`/routines/${(await setUp()).id}`, {
    assigneeIds: [otherPicker.id],
  });
  await expect(edit).rejects.toThrow(/403.*its owner/);
});

test("a routine's task rings, also within a minute of one that has rung", async () => {
  const { server, picker, setUp, runAt } = await withRoutines("2027-03-10T07:00:00Z");
  const live = await openLive(server.url, picker, { register: true });
  await setUp();
  await runAt("2027-03-10T07:00:05Z");
  await eventually(() => expect(live.notifications()).toHaveLength(1));
  live.say({ type: "received", id: live.notifications()[0].id });
  const waiting = server.context.db
    .selectFrom("notifications")
    .selectAll()
    .where("delivered", "=", 0);
  await eventually(async () => expect(await waiting.execute()).toEqual([]));

  await setUp({ title: "Mop" });
  await runAt("2027-03-10T07:00:35Z");
  await eventually(() =>
    expect(live.notifications().map(one => one.body)).toEqual(["Sweep", "Mop"])
  );
});
