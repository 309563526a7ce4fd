import { hire, signIn } from "../test/support/client";
import { expect, expectAccessible, test } from "./support/fixtures";
import { jumpClock, serverThatJumps } from "./support/jumpingServer";
import { DAY, smallHours } from "./support/smallHours";
import { untilSaved } from "./support/storage";
import { assignTo, button, cutCalls, field, openTask, taskRow, words } from "./support/taskSteps";
import { finishAndUndo } from "./support/undo";

const radio = (page, name) => page.getByRole("radio", { name, exact: true });
const tick = (page, name) => page.getByRole("checkbox", { name });

/** Counts what the page itself receives. Typing is no tap, so a field that needs one is clicked. */
async function tapsIn(page, name, steps) {
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener("pointerdown", (window.count ??= () => window.taps++), true);
  });
  await steps();
  const taps = await page.evaluate(() => window.taps);
  console.log(`${name}: ${taps} taps`);
  return taps;
}

async function typeTitle(page, title) {
  await expect(field(page, "Title")).toHaveValue("");
  await expect(field(page, "Title")).toBeFocused();
  await page.keyboard.type(title);
}

async function setTime(page, label, time) {
  await field(page, label).click();
  await field(page, label).fill(time);
}

test.describe("over two days", () => {
  test.use(serverThatJumps(DAY));

  test("a night lead sets routines up once, and the next shift's tasks cost no taps", async ({
    server,
    company,
    device,
  }) => {
    const { timezoneId, at } = smallHours();
    const desk = await device(company.lead, { timezoneId });
    const first = await tapsIn(desk, "Setting up a routine", async () => {
      await button(desk, "New task").click();
      await typeTitle(desk, "Check the dock doors");
      await tick(desk, "All my reports").click();
      await radio(desk, "Every day").click();
      await setTime(desk, "Starts at", "22:00");
      await setTime(desk, "Due at", "06:00");
      await expect(words(desk, "On the next day")).toBeVisible();
      await expectAccessible(desk);
      await button(desk, "Create and add another").click();
    });
    const second = await tapsIn(desk, "Each further routine", async () => {
      await typeTitle(desk, "Charge the scanners");
      await button(desk, "Create routine").click();
    });
    expect([first, second]).toEqual([6, 1]);
    await expect(button(desk, /Every day, due 06:00 the next day/)).toHaveCount(2);
    await expectAccessible(desk);
    await expect.poll(() => company.lead.all("/tasks")).toHaveLength(4);
    await desk.close();

    await jumpClock(server);
    const lead = await signIn(server.url, company.lead);
    const dueNext = async () => (await lead.all("/tasks")).filter(task => task.dueAt === at(30));
    await expect.poll(dueNext).toHaveLength(4);

    const handheld = await device(company.picker, { timezoneId });
    await button(handheld, /^Inbox, /).click();
    await button(handheld, /^Unread: 2 new routine tasks/)
      .first()
      .click();
    await expect(button(handheld, /^Done: /)).toHaveCount(2);
    await expectAccessible(handheld);
  });
});

test("one job for twelve pickers, who finish it, undo a slip and say what blocks them", async ({
  server,
  company,
  device,
}) => {
  const { admin, lead, picker } = company;
  const more = Array.from({ length: 11 }, (_, n) => `Picker ${n}`);
  const [absent] = await Promise.all(more.map(name => hire(server.url, admin, name, 6, lead)));
  await lead.put(`/team/people/${absent.id}/away`, { until: new Date(Date.now() + DAY) });
  await picker.patch("/me", { pushEnabled: false });
  const [desk, handheld] = await Promise.all([device(lead), device(picker)]);

  const creating = await tapsIn(desk, "One job for 12 pickers", async () => {
    await button(desk, "New task").click();
    await typeTitle(desk, "Sweep your aisle");
    await tick(desk, "All my reports").click();
    await expect(desk.getByText(/^Leaves out 1 person who is away: .?Picker 0/)).toBeVisible();
    await radio(desk, "Tomorrow").click();
    await button(desk, "Create 12 tasks").click();
  });
  await expect.poll(() => lead.all("/tasks")).toHaveLength(12);
  expect(new Set((await lead.all("/tasks")).map(task => task.assigneeId)).size).toBe(12);
  expect(await absent.all("/tasks")).toEqual([]);

  const done = button(handheld, "Done: Sweep your aisle");
  await finishAndUndo(handheld, done);
  const finishing = await tapsIn(handheld, "Done", () => done.click());
  await expect.poll(() => picker.all("/tasks?status=done")).toHaveLength(1);

  await lead.post("/tasks", { title: "Load trailer 3", assigneeId: picker.id });
  const blocking = await tapsIn(handheld, "Blocked, from the Dashboard", async () => {
    await taskRow(handheld, "Load trailer 3").click();
    await button(handheld, "More actions").click();
    await button(handheld, "Mark blocked").click();
    await expectAccessible(handheld);
    await button(handheld, "Stock is missing").click();
  });
  await expect(button(desk, /^1 blocked, \d+ min · .*Pia Picker.*Stock is missing/)).toBeVisible();
  await button(desk, "Inbox, 1 unread").click();
  await expect(button(desk, /^Unread: .*blocked a task.*Stock is missing/)).toBeVisible();
  await expectAccessible(desk);
  expect({ creating, finishing, blocking }).toEqual({ creating: 4, finishing: 1, blocking: 4 });
});

test("a routine is set up offline, reached from its task, changed and stopped", async ({
  company: { lead, picker, colleague },
  device,
}) => {
  const page = await device(lead, { timezoneId: smallHours().timezoneId });
  await untilSaved(page, { assignees: "Pia Picker", routines: "items" });
  const mend = await cutCalls(page);
  await button(page, "Routines").click();
  await button(page, "New routine").click();
  await field(page, "Title").fill("Count the cage");
  await button(page, "Create routine").click();
  await expect(words(page, "A routine needs at least one assignee")).toBeVisible();
  await button(page, "Several people").click();
  for (const { displayName } of [picker, colleague]) await tick(page, displayName).click();
  await expectAccessible(page);
  await button(page, "Use 2 people").click();
  await button(page, "Create routine").click();
  await expect(button(page, /^Count the cage, .*Waiting to sync$/)).toBeVisible();

  await mend();
  await expect.poll(() => picker.all("/tasks"), { timeout: 30_000 }).toHaveLength(1);
  await openTask(page, (await picker.all("/tasks"))[0]);
  await button(page, /^Made by a routine/).click();
  for (const day of ["Sat", "Sun"]) await tick(page, day).click();
  await button(page, "Save changes").click();
  await expect.poll(() => lead.all("/routines")).toMatchObject([{ weekdays: [1, 2, 3, 4, 5] }]);

  await button(page, /^Made by a routine, Mon to Fri/).click();
  await button(page, "Stop").click();
  await button(page, "Stop routine").click();
  await expect(button(page, /^Made by a routine/)).toBeHidden();
  await expect.poll(() => lead.all("/routines")).toEqual([]);
  expect(await lead.all("/tasks")).toHaveLength(2);
});

test("the next task keeps the last one's assignee and time, which later is a tap away", async ({
  company: { lead, picker },
  device,
}) => {
  const { timezoneId, at } = smallHours();
  const page = await device(lead, { timezoneId });
  await button(page, "New task").click();
  await typeTitle(page, "Bay 1");
  await assignTo(page, picker);
  await field(page, "Date and time").fill("2020-05-06T06:00");
  await button(page, "Create and add another").click();
  await typeTitle(page, "Bay 2");
  await button(page, "Create task").click();

  await button(page, "More actions").click();
  await button(page, "Duplicate").click();
  await expect(radio(page, "06:00")).toBeChecked();
  await button(page, "Create task").click();
  await expect
    .poll(() => picker.all("/tasks?sort=due"))
    .toMatchObject([
      { title: "Bay 1", dueAt: expect.stringMatching(/^2020/) },
      { title: "Bay 2", dueAt: expect.stringMatching(/^2020/) },
      { title: "Bay 2", dueAt: at(6) },
    ]);
});

test("a hidden tab uses the browser's notifications, and a click opens the task", async ({
  company: { lead, picker },
  device,
}) => {
  const page = await device(picker);
  // A headless browser neither hides a tab nor shows a notification.
  await page.evaluate(() => {
    window.shown = [];
    window.Notification = class {
      static permission = "default";
      static requestPermission = async () => (this.permission = "granted");
      constructor(title, { body }) {
        window.shown.push(Object.assign(this, { title, body, close() {} }));
      }
    };
  });
  await button(page, "Inbox").click();
  await button(page, "Turn on").click();
  await expect(button(page, "Turn on")).toBeHidden();
  await lead.post("/tasks", { title: "In view", assigneeId: picker.id });
  await expect(page.getByRole("alert")).toContainText("In view");

  await page.evaluate(() => Object.defineProperty(document, "hidden", { value: true }));
  await lead.post("/tasks", { title: "Out of view", assigneeId: picker.id });
  await expect
    .poll(() => page.evaluate(() => window.shown.map(({ body }) => body)))
    .toEqual(["Out of view"]);
  await page.evaluate(() => window.shown[0].onclick());
  await expect(page.getByRole("heading", { name: "Out of view" })).toBeVisible();
});
