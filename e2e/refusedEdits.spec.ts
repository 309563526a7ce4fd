import { flagImage } from "../test/support/photos";
import { expect, expectAccessible, test } from "./support/fixtures";
import { assignTo, button, cutCalls, field, openTask, words } from "./support/taskSteps";

const openAgain = page => page.getByRole("button", { name: /^Open again: / }).last();
const textbox = (page, name) => page.getByRole("textbox", { name, exact: true });

/** The server fails on this write until the person skips it and opens it again. */
async function skipAndReopen(page, path, submit) {
  const fail = route =>
    route.request().method() === "POST"
      ? route.fulfill({ status: 500, json: { code: "fault", message: "Something broke" } })
      : route.fallback();
  await page.route(path, fail);
  await button(page, submit).click();
  await button(page, "Skip edit").click();
  await button(page, "Skip it").click();
  await page.unroute(path);
  await button(page, "Review").click();
  await openAgain(page.getByRole("dialog")).click();
}

test("a refused new task opens again whole, and its comment follows it", async ({
  company: { admin, lead, picker, colleague },
  device,
}) => {
  const page = await device(lead);
  await button(page, "New task").click();
  await field(page, "Title").fill("Count bay 3");
  await field(page, "Description").fill("Top shelf too");
  await page.getByRole("radio", { name: "Urgent" }).click();
  await field(page, "Date and time").fill("2031-05-06T14:00");
  await assignTo(page, colleague);
  const mend = await cutCalls(page);
  await button(page, "Create task").click();
  await field(page, "Add a comment").fill("Before lunch");
  await button(page, "Send").click();
  await admin.patch(`/admin/users/${colleague.id}`, { active: false });

  await mend();
  await expect(words(page, "Task not saved")).toBeVisible();
  await expectAccessible(page);
  await openAgain(page).click();
  await page.reload();
  await expect(field(page, "Date and time")).toHaveValue("2031-05-06T14:00");
  await assignTo(page, picker);
  await button(page, "Create task").click();

  await expect(page.getByText("Lena Lead commented on this task")).toBeVisible();
  await expect(button(page, "Review")).toBeHidden();
  const tasks = await picker.all("/tasks");
  expect(tasks).toMatchObject([
    { title: "Count bay 3", description: "Top shelf too", priority: "urgent" },
  ]);
  expect(await picker.all(`/tasks/${tasks[0].id}/comments`)).toMatchObject([
    { body: "Before lunch" },
  ]);
});

test("a skipped report opens again with its photo, and a skipped broadcast with its words", async ({
  company: { area, supervisor },
  device,
}) => {
  const page = await device(area);
  await page.goto("/app/issue/new");
  await textbox(page, "Title").fill("Torn wrap");
  await page.getByRole("radio", { name: "Damage" }).click();
  await textbox(page, "Location").fill("Dock 3");
  const choosing = page.waitForEvent("filechooser");
  await button(page, "Choose photos").click();
  const buffer = await flagImage().jpeg().toBuffer();
  await (await choosing).setFiles({ name: "wrap.jpeg", mimeType: "image/jpeg", buffer });
  await expect(button(page, "Remove photo 1")).toBeEnabled();
  await skipAndReopen(page, "**/issues", "Submit report");
  await expect(button(page, "Remove photo 1")).toBeVisible();
  await button(page, "Submit report").click();
  await expect
    .poll(() => area.all("/issues"))
    .toMatchObject([
      { category: "damage", locationText: "Dock 3", photoKeys: [expect.any(String)] },
    ]);

  await page.goto("/app/broadcast/new");
  await textbox(page, "Title").fill("Fire drill");
  await textbox(page, "Message").fill("Leave by door 2");
  await skipAndReopen(page, "**/broadcasts", "Send broadcast");
  await button(page, "Send broadcast").click();
  await expect
    .poll(() => supervisor.all("/broadcasts"))
    .toMatchObject([{ title: "Fire drill", body: "Leave by door 2" }]);
  await expect(button(page, "Review")).toBeHidden();
});

test("a skipped comment goes back in its box, and is still there when the task is taken away", async ({
  company: { lead, picker, colleague },
  device,
}) => {
  const task = await lead.post("/tasks", { title: "Wrap pallets", assigneeId: picker.id });
  const page = await device(picker);
  await openTask(page, task);
  await field(page, "Add a comment").fill("Film has run out");
  await skipAndReopen(page, /comments$/, "Send");
  await expect(textbox(page, "Add a comment")).toHaveValue("Film has run out");

  await lead.patch(`/tasks/${task.id}`, { assigneeId: colleague.id });
  await expect(words(page, "Your unsent comment")).toBeVisible();
  await expect(words(page, "Film has run out")).toBeVisible();
});

test("a refused change gives its values, and opens again in Edit", async ({
  company: { admin, lead, picker, colleague },
  device,
}) => {
  const task = await lead.post("/tasks", { title: "Wrap pallets", assigneeId: picker.id });
  const page = await device(lead);
  await openTask(page, task);
  await button(page, "Edit").click();
  await page.getByRole("radio", { name: "High" }).click();
  await assignTo(page, colleague);
  const mend = await cutCalls(page);
  await button(page, "Save changes").click();
  await admin.patch(`/admin/users/${colleague.id}`, { active: false });

  await mend();
  await button(page, "Review").click();
  await expect(page.getByRole("dialog")).toContainText(/Priority: High\s+Assignee: Carl Colleague/);
  await openAgain(page).click();
  await assignTo(page, picker);
  await button(page, "Save changes").click();
  await expect
    .poll(() => lead.get(`/tasks/${task.id}`))
    .toMatchObject({ priority: "high", assigneeId: picker.id });
});
