import { expect, test } from "vitest";
import { write } from "../../server/db/change";
import { sendDueReminders } from "../../server/notifications/reminders";
import { finishZoneChanges, followZone } from "../../server/notifications/zoneChanges";
import { createTask } from "../../server/tasks/operations";
import { eventually, openLive } from "../support/liveSocket";
import { DAY, HOUR, startCompany } from "../support/testServer";

const upcoming = async (person, headers?) =>
  (await person.all("/reminders", headers)).map(one => one.fireAt.slice(0, 16));
const reminded = async (server, person) =>
  (await (await server.signIn(person)).all("/notifications")).filter(
    one => one.kind === "reminder"
  );

test.each([
  [
    "two hours before and at 08:00",
    "2027-03-11T15:00:00Z",
    ["2027-03-11T08:00", "2027-03-11T13:00"],
  ],
  ["not at 08:00 for an earlier deadline", "2027-03-11T01:00:00Z", ["2027-03-10T23:00"]],
  ["once when both fall on one minute", "2027-03-11T10:00:30Z", ["2027-03-11T08:00"]],
  ["not at a time that has passed", "2027-03-10T15:00:00Z", ["2027-03-10T13:00"]],
  ["not at all for a task due within two hours", "2027-03-10T10:00:00Z", []],
])("reminders come %s", async (_name, dueAt, times) => {
  const { lead, picker } = await startCompany();
  await lead.post("/tasks", { title: "Sweep", dueAt, assigneeId: picker.id });
  expect(await upcoming(picker)).toEqual(times);
});

test("in London's summer time the 08:00 reminder is at 07:00 UTC, and follows the device's zone", async () => {
  const { lead, picker } = await startCompany({ env: { SITE_TIME_ZONE: "Europe/London" } });
  await lead.post("/tasks", {
    title: "Sweep",
    dueAt: "2027-07-01T16:00:00Z",
    assigneeId: picker.id,
  });
  expect(await upcoming(picker)).toEqual(["2027-07-01T07:00", "2027-07-01T14:00"]);
  expect((await picker.all("/reminders"))[0]).toMatchObject({
    title: "Due at 17:00",
    body: "Sweep",
  });
  expect(await upcoming(picker, { "Time-Zone": "Asia/Tashkent" })).toEqual([
    "2027-07-01T03:00",
    "2027-07-01T14:00",
  ]);
});

test("each reminder goes once, under the id that the phone was given, across sweeps and restarts", async () => {
  const { server, lead, picker } = await startCompany();
  await lead.post("/tasks", { title: "Sweep", dueAt: server.in(5 * HOUR), assigneeId: picker.id });
  const [{ id }] = await picker.all("/reminders");
  server.advance(3 * HOUR - 1);
  await sendDueReminders(server.context);
  expect(await reminded(server, picker)).toEqual([]);

  server.advance(1);
  await Promise.all([sendDueReminders(server.context), sendDueReminders(server.context)]);
  await server.restart();
  await sendDueReminders(server.context);
  expect(await reminded(server, picker)).toMatchObject([
    { id, title: "Due at 14:00", body: "Sweep" },
  ]);
});

test("reminders follow the assignee and the due time, and stop with the task", async () => {
  const { server, lead, picker, colleague } = await startCompany();
  const assign = async title =>
    `/tasks/${(await lead.post("/tasks", { title, dueAt: server.in(5 * HOUR), assigneeId: picker.id })).id}`;
  const untouched = await assign("Untouched");
  const [before] = await picker.all("/reminders");
  await lead.patch(untouched, { priority: "high" });
  await lead.patch(await assign("Moved"), { assigneeId: colleague.id });
  await lead.patch(await assign("Postponed"), { dueAt: server.in(3 * DAY) });
  await lead.patch(await assign("Finished"), { status: "done" });
  await lead.delete(await assign("Deleted"));

  server.advance(4 * HOUR);
  await sendDueReminders(server.context);
  expect(await reminded(server, picker)).toMatchObject([{ id: before.id, body: "Untouched" }]);
  expect(await reminded(server, colleague)).toMatchObject([{ body: "Moved" }]);
});

test.each([
  [{}, ["reminder", "assignment"]],
  [{ pushAssignments: false }, ["reminder"]],
  [{ pushReminders: false }, ["assignment"]],
  [{ pushEnabled: false }, []],
])("with the toggles at %j a person is sent %j", async (toggles, kinds) => {
  const { server, lead, picker } = await startCompany();
  await picker.patch("/me", toggles);
  await lead.post("/tasks", {
    title: "Sweep",
    dueAt: server.in(2 * HOUR + 1),
    assigneeId: picker.id,
  });
  expect(await upcoming(picker)).toHaveLength(Number(kinds.includes("reminder")));
  server.advance(1);
  await sendDueReminders(server.context);
  expect((await picker.all("/notifications")).map(one => one.kind)).toEqual(kinds);
});

test("a reminder that was missed is not pushed once its task has been postponed", async () => {
  const { server, lead, picker } = await startCompany();
  await picker.patch("/me", { pushAssignments: false, pushUpdates: false });
  const assign = (title, after) =>
    lead.post("/tasks", { title, dueAt: server.in(2 * HOUR + after), assigneeId: picker.id });
  const postponed = await assign("Postponed", 1);
  await assign("Still due", 2);
  for (let sweep = 0; sweep < 2; sweep++) {
    server.advance(1);
    await sendDueReminders(server.context);
  }
  await lead.patch(`/tasks/${postponed.id}`, { dueAt: server.in(7 * DAY) });

  const live = await openLive(server.url, picker, { register: true });
  await eventually(() => expect(live.notifications().map(one => one.body)).toEqual(["Still due"]));
});

test("with hundreds of tasks, a change of zone lets other calls in, and nothing is left out", async () => {
  const { server, lead, picker } = await startCompany();
  const task = { title: "Sweep", dueAt: "2027-03-12T15:00:00Z", assigneeId: picker.id };
  await write(server.context, lead, async change => {
    for (let n = 0; n < 450; n++) await createTask(change, task);
  });
  let othersHadATurn = false;
  setImmediate(() => (othersHadATurn = true));
  await followZone(server.context, picker.id, "Asia/Tashkent");

  expect(othersHadATurn).toBe(true);
  expect(await upcoming(picker)).toEqual([
    ...Array(450).fill("2027-03-12T03:00"),
    ...Array(450).fill("2027-03-12T13:00"),
  ]);
  const live = await openLive(server.url, picker, { register: true });
  await eventually(() => expect(live.notifications()).toHaveLength(450));
});

test("08:00 is found on both sides of a change of the clocks", async () => {
  const { lead, picker } = await startCompany({ env: { SITE_TIME_ZONE: "Europe/London" } });
  for (const dueAt of ["2027-03-27T23:30:00Z", "2027-03-28T22:30:00Z", "2027-03-28T23:30:00Z"]) {
    await lead.post("/tasks", { title: "Sweep", dueAt, assigneeId: picker.id });
  }
  expect(await upcoming(picker)).toEqual([
    "2027-03-27T08:00",
    "2027-03-27T21:30",
    "2027-03-28T07:00",
    "2027-03-28T20:30",
    "2027-03-28T21:30",
  ]);
});

test("with more tasks than a request should wait for, the job finishes a change of zone", async () => {
  const { server, lead, picker } = await startCompany();
  const task = { title: "Sweep", dueAt: "2027-03-12T15:00:00Z", assigneeId: picker.id };
  await write(server.context, lead, async change => {
    for (let n = 0; n < 650; n++) await createTask(change, task);
  });
  await followZone(server.context, picker.id, "Asia/Tashkent");
  await server.restart();
  await finishZoneChanges(server.context);
  expect(new Set(await upcoming(picker))).toEqual(
    new Set(["2027-03-12T03:00", "2027-03-12T13:00"])
  );
});

test("no reminder goes out for a deadline that has passed, and a clock that jumps ahead uses none up", async () => {
  const { server, lead, picker } = await startCompany();
  await lead.post("/tasks", { title: "Sweep", dueAt: server.in(5 * HOUR), assigneeId: picker.id });
  for (const jump of [6 * HOUR, 365 * DAY]) {
    server.advance(jump);
    await sendDueReminders(server.context);
    server.advance(-jump);
  }
  expect(await reminded(server, picker)).toEqual([]);
  server.advance(3 * HOUR);
  await sendDueReminders(server.context);
  expect(await reminded(server, picker)).toHaveLength(1);

  server.advance(3 * HOUR);
  const live = await openLive(server.url, await server.signIn(picker), { register: true });
  await (await server.signIn(lead)).post("/tasks", { title: "Later", assigneeId: picker.id });
  await eventually(() =>
    expect(live.notifications().map(one => one.kind)).toEqual(["assignment", "assignment"])
  );
});

test("someone who is away is reminded of nothing until they are back", async () => {
  const { server, lead, picker } = await startCompany();
  await lead.post("/tasks", {
    title: "Sweep",
    dueAt: "2027-03-11T15:00:00Z",
    assigneeId: picker.id,
  });
  const awayUntil = Date.parse("2027-03-11T09:00:00Z");
  await server.context.db
    .updateTable("users")
    .set({ awayUntil })
    .where("id", "=", picker.id)
    .execute();
  expect(await upcoming(picker)).toEqual(["2027-03-11T13:00"]);
  server.advance(DAY + 5 * HOUR);
  await sendDueReminders(server.context);
  expect(await reminded(server, picker)).toHaveLength(1);
});
