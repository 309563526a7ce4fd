import { expect, signInOn, test } from "./support/fixtures";

test("acceptance check 3: a lead's new high-priority task is pushed to the picker, whose counts rise by one", async ({
  company: { lead, picker },
  device,
}) => {
  const [handheld, desk] = await Promise.all([device(picker), device(lead)]);
  await expect(handheld.getByLabel("My tasks: 0")).toBeVisible();
  await expect(handheld.getByLabel("High priority: 0")).toBeVisible();

  await desk.goto(`/app/task/new?assigneeId=${picker.id}&assigneeName=Pia`);
  await desk.getByLabel("Title").fill("Unload dock 2");
  await desk.getByText("High", { exact: true }).click();
  await desk
    .getByText(/^Tomorrow/)
    .first()
    .click();
  await desk.getByRole("button", { name: "Create task" }).click();

  const push = handheld.getByRole("alert").filter({ hasText: "Unload dock 2" });
  await expect(push).toBeVisible({ timeout: 30_000 });
  await push.getByRole("button", { name: "Open" }).click();
  await expect(handheld).toHaveURL(/\/app\/task\/[0-9a-f-]{36}$/);
  await handheld.goBack();
  await expect(handheld.getByLabel("My tasks: 1")).toBeVisible();
  await expect(handheld.getByLabel("High priority: 1")).toBeVisible();
  expect(await lead.all("/notifications")).toEqual([]);
});

test("a push missed while away arrives at sign-in, and not again after a reload", async ({
  company: { lead, picker },
  device,
}) => {
  const assign = title => lead.post("/tasks", { title, assigneeId: picker.id });
  const handheld = await device();
  const push = title => handheld.getByRole("alert").filter({ hasText: title });
  await assign("Missed while away");
  await signInOn(handheld, picker);
  await expect(push("Missed while away")).toBeVisible();

  await handheld.reload();
  await assign("Brand new");
  await expect(push("Brand new")).toBeVisible();
  expect(await push("Missed while away").count()).toBe(0);
});

test("the push for a bulk move opens the tasks that were moved, started ones too", async ({
  company: { supervisor, lead, picker },
  device,
}) => {
  const add = title => supervisor.post("/tasks", { title, assigneeId: picker.id });
  const [fresh, started] = [await add("Fresh"), await add("Started"), await add("Staying")];
  await supervisor.patch(`/tasks/${started.id}`, { status: "in_progress" });
  const page = await device(lead);
  await supervisor.post("/tasks/reassign", {
    taskIds: [fresh.id, started.id],
    assigneeId: lead.id,
  });
  await page.getByRole("button", { name: "Open", exact: true }).click();
  await expect(page.getByRole("heading", { name: /^2 new tasks from / })).toBeVisible();
  await expect(page.getByRole("button", { name: / priority$/ })).toHaveText([/^Fresh/, /^Started/]);
});

test("many missed pushes share one toast, which counts them and opens them all", async ({
  company: { lead, picker },
  device,
}) => {
  for (const bay of "123456")
    await lead.post("/tasks", { title: `Bay ${bay}`, assigneeId: picker.id });
  const page = await device(picker);
  await expect(page.getByRole("alert")).toHaveText([/Bay 6\s+\+ 5 more notifications/]);
  await page.getByRole("button", { name: "Open", exact: true }).click();
  await expect(page.getByRole("button", { name: /^Unread: New task/ })).toHaveCount(6);
});
