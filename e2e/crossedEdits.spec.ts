import { expect, expectAccessible, signInOn, test } from "./support/fixtures";
import { assignTo, button, cutCalls, field, openTask, taskRow, words } from "./support/taskSteps";
import { jumpClock, serverThatJumps } from "./support/jumpingServer";

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const TITLE = "Ship lot 88";

const give = ({ lead, picker }, more = {}) =>
  lead.post("/tasks", { title: TITLE, assigneeId: picker.id, ...more });
const stored = (person, task) => expect.poll(() => person.get(`/tasks/${task.id}`));

async function review(page) {
  await button(page, "Review").click();
  return page.getByRole("dialog");
}

async function describeAs(page, description) {
  await button(page, "Edit").click();
  await field(page, "Description").fill(description);
}

test("edits from a dead spot do not undo a supervisor's warning, and each is settled with a tap", async ({
  company,
  device,
}) => {
  const { supervisor, picker } = company;
  const task = await give(company);
  const [handheld, desk] = await Promise.all([device(picker), device(supervisor)]);
  for (const page of [handheld, desk]) await openTask(page, task);
  const mend = await cutCalls(handheld);
  await describeAs(handheld, "Use dock 2");
  await handheld.getByRole("radio", { name: "Urgent" }).click();
  await button(handheld, "Save changes").click();
  await button(handheld, "Start").click();
  await describeAs(desk, "Do not ship lot 88");
  await button(desk, "Save changes").click();
  await stored(supervisor, task).toMatchObject({ description: "Do not ship lot 88" });
  await supervisor.patch(`/tasks/${task.id}`, { status: "blocked" });

  await mend();
  await expect(handheld.getByText("2 edits were not saved")).toBeVisible();
  const warned = { description: "Do not ship lot 88", status: "blocked" };
  await stored(supervisor, task).toMatchObject({ ...warned, priority: "medium" });
  const sheet = await review(handheld);
  await expect(sheet).toContainText(
    /Sue Supervisor, .*Description: Do not ship lot 88.*Yours.*Description: Use dock 2/
  );
  await expect(sheet).toContainText(/Status: Blocked.*Yours.*Status: In progress/);
  await expectAccessible(handheld);

  await button(sheet, "Keep theirs").first().click();
  await stored(supervisor, task).toMatchObject({ ...warned, priority: "urgent" });
  await button(sheet, "Use mine").click();
  await stored(supervisor, task).toMatchObject({ ...warned, status: "in_progress" });
  await expect(button(handheld, "Review")).toBeHidden();
});

test("finished work stays with whoever did it, from Reassign and from Edit", async ({
  company,
  device,
}) => {
  const { lead, picker, colleague } = company;
  const task = await give(company);
  const page = await device(lead);
  await openTask(page, task);
  await button(page, "Reassign").click();
  await picker.patch(`/tasks/${task.id}`, { status: "done" });
  await expect(page.getByText("Pia Picker changed this task")).toBeAttached();
  await page.getByRole("radio", { name: colleague.displayName }).click();

  const sheet = await review(page);
  await expect(sheet).toContainText(/Pia Picker, .*Status: Done.*Assignee: Carl Colleague/);
  await expect(button(sheet, "Use mine")).toBeHidden();
  await button(sheet, "Keep theirs").click();
  await expect(button(page, "Reassign")).toBeHidden();
  await button(page, "Edit").click();
  await expect(field(page, "Title")).toHaveValue(TITLE);
  await expect(page.getByRole("button", { name: /^Assignee: / })).toBeHidden();
  await stored(picker, task).toMatchObject({ status: "done", assigneeId: picker.id });
});

test("a restored draft shows its clash before saving, and Edit follows the task until it is out of sight", async ({
  company,
  device,
}) => {
  const { supervisor, lead, picker, colleague, otherPicker } = company;
  const task = await supervisor.post("/tasks", { title: TITLE, assigneeId: picker.id });
  const page = await device(lead);
  await openTask(page, task);
  await describeAs(page, "Old thought");
  await assignTo(page, colleague);
  await button(page, "Back").click();
  await picker.patch(`/tasks/${task.id}`, { title: "Ship lot 89", description: "Lot 88 is wet" });

  await page.goto(`/app/task/edit/${task.id}`);
  await expect(field(page, "Title")).toHaveValue("Ship lot 89");
  await expect(words(page, "Description: Lot 88 is wet")).toBeVisible();
  await expect(page.getByText(/^Pia Picker, /)).toBeVisible();
  await page.getByRole("radio", { name: "Urgent" }).click();
  await expect(button(page, "Save changes")).toBeHidden();
  await expectAccessible(page);
  await button(page, "Keep theirs").click();
  await expect(field(page, "Description")).toHaveValue("Lot 88 is wet");
  await button(page, "Save changes").click();
  await stored(lead, task).toMatchObject({
    title: "Ship lot 89",
    description: "Lot 88 is wet",
    priority: "urgent",
    assigneeId: colleague.id,
  });

  await describeAs(page, "Dry it first");
  await colleague.patch(`/tasks/${task.id}`, { description: "Bin it" });
  await button(page, "Use mine").click();
  await button(page, "Save changes").click();
  await stored(lead, task).toMatchObject({ description: "Dry it first" });

  await describeAs(page, "Second thought");
  await supervisor.patch(`/tasks/${task.id}`, { assigneeId: otherPicker.id });
  await expect(words(page, "Task not found")).toBeVisible();
  await expect(words(page, "Second thought")).toBeVisible();
});

test("a move leaves out what changed hands or was deleted, names it, and moves the rest", async ({
  company,
  device,
}) => {
  const { supervisor, lead, otherPicker, colleague } = company;
  const [taken, deleted] = await Promise.all(
    ["Bay 1", "Bay 2", "Bay 3"].map(title => give(company, { title }))
  );
  const page = await device(lead);
  await page.getByRole("tab", { name: "Tasks" }).click();
  await button(page, "Move tasks").click();
  await button(page, "Select all").click();
  await button(page, "Move 3 tasks").click();
  const carl = button(page.getByRole("dialog"), /^Carl Colleague/);
  await expect(carl).toBeVisible();
  const mend = await cutCalls(page);
  await carl.click();
  await supervisor.patch(`/tasks/${taken.id}`, { assigneeId: otherPicker.id });
  await lead.delete(`/tasks/${deleted.id}`);

  await mend();
  const sheet = await review(page);
  await expect(sheet).toContainText("“Bay 1” was given to someone else.");
  await expect(sheet).toContainText("“Bay 2” was deleted");
  expect(await otherPicker.all("/tasks")).toMatchObject([{ title: "Bay 1" }]);
  expect(await colleague.all("/tasks")).toMatchObject([{ title: "Bay 3" }]);
});

test.describe("when the Wi-Fi returns 40 minutes later", () => {
  test.use(serverThatJumps(40 * MINUTE));

  test("work done offline keeps its time, though the device's clock is set meanwhile", async ({
    server,
    company,
    device,
  }) => {
    const { lead, picker } = company;
    const task = await give(company, { dueAt: new Date(Date.now() - 31.5 * MINUTE).toISOString() });
    const [handheld, desk] = await Promise.all([device(picker), device(lead)]);
    for (const page of [handheld, desk]) await openTask(page, task);
    const mend = await cutCalls(handheld);
    await button(handheld, "Mark done").click();
    await expect(handheld.getByText("1 edit waiting")).toBeVisible();
    await jumpClock(server);
    await handheld.clock.setSystemTime(Date.now() + 3 * HOUR);
    await handheld.reload();
    await expect(handheld.getByText("1 edit waiting")).toBeVisible();

    await mend();
    await expect(desk.getByText(/^Done .*\d.* · 3\d min late$/)).toBeVisible();
    await expect(desk.getByText(/Received /)).toBeVisible();
  });
});

for (const hours of [3, -3]) {
  test(`a device whose clock is out by ${hours} hours shows and sets the right times`, async ({
    company,
    device,
  }) => {
    const { lead, picker } = company;
    await give(company, { dueAt: new Date(Date.now() + HOUR).toISOString() });
    await give(company, { title: "Old", dueAt: new Date(Date.now() - 1.5 * HOUR).toISOString() });
    const page = await device();
    await page.clock.setSystemTime(Date.now() + hours * HOUR);
    await page.reload();
    await signInOn(page, lead);
    await page.getByRole("tab", { name: "Tasks" }).click();
    await expect(taskRow(page, "Old").last()).toHaveAccessibleName(/1 h late/);
    await expect(taskRow(page, TITLE).last()).not.toHaveAccessibleName(/late/);

    await page.goto(`/app/task/new?assigneeId=${picker.id}&assigneeName=Pia`);
    await field(page, "Title").fill("Soon");
    await page.getByRole("radio", { name: "In 2 hours" }).click();
    await button(page, "Create task").click();
    await expect.poll(() => picker.all("/tasks?q=soon")).toHaveLength(1);
    const [{ dueAt }] = await picker.all("/tasks?q=soon");
    expect(Math.abs(Date.parse(dueAt) - Date.now() - 2 * HOUR)).toBeLessThan(20 * MINUTE);
  });
}
