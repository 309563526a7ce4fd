import { expect, signInOn, test } from "./support/fixtures";
import { smallHours } from "./support/smallHours";
import {
  assignTo,
  button,
  cutCalls,
  expectTiles,
  field,
  openTask,
  taskRow,
  words,
} from "./support/taskSteps";

const TITLE = "Recount aisle 14";

test("a double tap and a lost answer still make one task, from only a title and an assignee", async ({
  company,
  device,
}) => {
  const { lead, picker } = company;
  const page = await device(lead);
  const keys = [];
  await page.route("**/tasks", async route => {
    keys.push(route.request().headers()["idempotency-key"]);
    const response = await route.fetch();
    await (keys.length === 1 ? route.abort() : route.fulfill({ response }));
  });
  await page.goto(`/app/task/new?assigneeId=${picker.id}&assigneeName=Pia%20Picker`);

  await field(page, "Title").fill(TITLE);
  await button(page, "Create task").dblclick();

  await expect(page.getByText("Lena Lead created this task")).toBeVisible();
  await expect.poll(() => keys).toEqual([keys[0], keys[0]]);
  expect(await lead.all("/tasks")).toMatchObject([
    { title: TITLE, assigneeId: picker.id, status: "open", priority: "medium", dueAt: null },
  ]);
});

test("a half-written edit survives a refetch and a reload, and sends only what was changed", async ({
  company,
  device,
}) => {
  const { lead, picker } = company;
  const dueAt = "2030-05-06T07:08:09.000Z";
  const task = await lead.post("/tasks", { title: TITLE, assigneeId: picker.id, dueAt });
  const page = await device(lead);
  await openTask(page, task);
  await button(page, "Edit").click();
  await field(page, "Description").fill("Bins A to F");

  await picker.patch(`/tasks/${task.id}`, { title: "Recount aisle 15" });
  await expect(page.getByText("Pia Picker changed this task")).toBeAttached();
  await expect(field(page, "Description")).toHaveValue("Bins A to F");
  await page.reload();
  await expect(field(page, "Description")).toHaveValue("Bins A to F");
  await picker.patch(`/tasks/${task.id}`, { priority: "urgent" });
  await field(page, "Date and time").focus();
  const patch = page.waitForRequest(request => request.method() === "PATCH");
  await button(page, "Save changes").click();

  expect((await patch).postDataJSON()).toEqual({
    description: "Bins A to F",
    seenRevision: task.revision,
  });
  await expect(page.getByRole("heading", { name: "Recount aisle 15" })).toBeVisible();
  await expect(words(page, "Urgent")).toBeVisible();
  await button(page, "Edit").click();
  await expect(field(page, "Title")).toHaveValue("Recount aisle 15");
  await expect(words(page, "Your unsaved draft is back.")).toBeHidden();
});

test("bad input is named beside its field, and a typed time is the browser's own", async ({
  company,
  device,
}) => {
  const page = await device(company.lead, { timezoneId: "Asia/Karachi" });
  await button(page, "New task").click();
  await field(page, "Title").fill("x".repeat(121));
  await field(page, "Date and time").pressSequentially("0506");
  await button(page, "Create task").click();
  await expect(words(page, "Title can have at most 120 characters")).toBeVisible();
  await expect(words(page, "Give both a date and a time, or choose None")).toBeVisible();

  await field(page, "Title").fill(TITLE);
  await field(page, "Date and time").fill("2020-05-06T02:00");
  await expect(words(page, "This time has already passed.")).toBeVisible();
  await button(page, "Create task").click();

  await expect
    .poll(() => company.lead.all("/tasks"))
    .toMatchObject([{ title: TITLE, dueAt: "2020-05-05T21:00:00.000Z" }]);
});

test("offline, a lead finds a picker, creates a task and comments, and a reload loses none of it", async ({
  company,
  device,
}) => {
  const { lead, colleague } = company;
  const page = await device();
  const fetched = page.waitForResponse("**/assignees*");
  await signInOn(page, lead);
  await (await fetched).finished();
  await expectTiles(page, { Overdue: 0 });
  const mend = await cutCalls(page);

  await button(page, "New task").click();
  await field(page, "Title").fill(TITLE);
  await button(page, "Assignee: Nobody").click();
  await field(page, "Search people").fill("cólleague");
  await expect(page.getByRole("dialog").getByRole("radio")).toHaveText([/Carl Colleague/]);
  await page.getByRole("dialog").getByRole("radio").click();
  await button(page, "Create task").click();
  await field(page, "Add a comment").fill("Before the carrier comes");
  await button(page, "Send").click();
  await field(page, "Add a comment").fill("Half a thou");
  await page.reload();
  await expect(words(page, "Waiting to sync")).toHaveCount(2);
  await expect(field(page, "Add a comment")).toHaveValue("Half a thou");

  await mend();
  await expect(page.getByText("Lena Lead commented on this task")).toBeVisible();
  await expect(words(page, "Waiting to sync")).toHaveCount(0);
  expect(await colleague.all("/tasks")).toMatchObject([{ title: TITLE }]);
});

test("a rejected change shows its reason and is reverted", async ({ company, device }) => {
  const { admin, lead, picker, colleague } = company;
  const task = await lead.post("/tasks", { title: TITLE, assigneeId: picker.id });
  const page = await device(lead);
  const held = [];
  await page.route(`**/tasks/${task.id}`, route =>
    route.request().method() === "PATCH" ? held.push(route) : route.continue()
  );
  await openTask(page, task);
  await button(page, "Edit").click();
  await assignTo(page, colleague);
  await button(page, "Save changes").click();
  await expect(button(page, "Reassign")).toBeVisible();
  await expect(words(page, "Carl Colleague")).toBeVisible();

  await admin.patch(`/admin/users/${colleague.id}`, { active: false });
  await expect.poll(() => held.length).toBeGreaterThan(0);
  await page.unroute(`**/tasks/${task.id}`);

  await expect(page.getByRole("alert")).toContainText(
    `Not saved: Change to “${TITLE}”. Carl Colleague is deactivated`
  );
  await expect(words(page, "Pia Picker")).toBeVisible();
  await expect(words(page, "Carl Colleague")).toBeHidden();
});

test("a new task joins the lists and counts that were already open", async ({
  company,
  device,
}) => {
  const page = await device(company.lead, { timezoneId: smallHours().timezoneId });
  await expectTiles(page, { "Due today": 0 });
  await page.getByRole("tab", { name: "Tasks" }).click();
  await button(page, "Create a task").click();
  await field(page, "Title").fill(TITLE);
  await assignTo(page, company.lead);
  await page.getByRole("radio", { name: "Urgent" }).click();
  await page.getByRole("radio", { name: "Today" }).click();
  await button(page, "Create task").click();
  await expect(page.getByRole("heading", { name: TITLE })).toBeVisible();

  await button(page, "Back").click();
  await expect(taskRow(page, TITLE).last()).toBeVisible();
  await expect(words(page, "No tasks yet")).toBeHidden();
  await page.getByRole("tab", { name: "Dashboard" }).click();
  await expectTiles(page, { "Due today": 1, "High priority": 1, "My tasks": 1, Overdue: 0 });
});

test("a lead is asked before leaving another's task with nobody, which takes it out of their sight", async ({
  company: { supervisor, lead, picker },
  device,
}) => {
  const task = await supervisor.post("/tasks", { title: "Count bay 2", assigneeId: picker.id });
  const page = await device(lead);
  await openTask(page, task);
  await button(page, "Reassign").click();
  await page.getByRole("radio", { name: /^Nobody/ }).click();
  await button(page, "Hand it back").click();
  await expect(button(page, "Overdue: 0")).toBeVisible();
  await expect.poll(() => supervisor.get(`/tasks/${task.id}`)).toMatchObject({ assigneeId: null });
});
