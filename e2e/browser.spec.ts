import { expect, test } from "./support/fixtures";
import { button } from "./support/taskSteps";

test("a sheet and a question close when the browser goes back, and do nothing", async ({
  company: { lead, picker },
  device,
}) => {
  const task = await lead.post("/tasks", { title: "Tape lane 3", assigneeId: picker.id });
  const page = await device(lead);
  await page.getByRole("tab", { name: "Tasks" }).click();
  await button(page, /^Tape lane 3,/).click();
  await button(page, "More actions").click();
  await button(page, /^Delete/).click();
  await expect(page.getByText("Delete “Tape lane 3”?")).toBeVisible();
  await page.goBack();
  await expect(page.getByRole("dialog")).toBeHidden();

  await button(page, /^Status: /).click();
  await expect(page.getByRole("dialog")).toBeVisible();
  await page.goBack();
  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(button(page, "Overdue: 0")).toBeVisible();
  expect((await lead.get(`/tasks/${task.id}`)).deleted).toBe(false);
});

test("the keyboard reaches every row in order, and keeps its place across a page", async ({
  company: { lead, picker },
  device,
}) => {
  const titles = Array.from({ length: 40 }, (_, n) => `Bay ${n}`);
  for (const title of titles) await lead.post("/tasks", { title, assigneeId: picker.id });
  const page = await device(lead);
  // On a busy machine a browser may never be idle, and the list must not wait for that.
  await page.addInitScript(() => (window.requestIdleCallback = () => 1));
  await page.reload();
  await page.getByRole("tab", { name: "Tasks" }).press("Space");
  await expect(button(page, /^Bay 19,/)).toBeAttached();
  await button(page, "Move tasks").focus();
  for (const title of titles) {
    const row = button(page, new RegExp(`^${title},`));
    await expect(row).toBeAttached();
    await page.keyboard.press("Tab");
    await expect(row).toBeFocused();
  }

  await page.keyboard.press("Enter");
  await expect(button(page, "Edit")).toBeVisible();
  await page.keyboard.press("Tab");
  await expect(button(page, "Back")).toBeFocused();
  await page.keyboard.press("Enter");
  await expect(button(page, /^Bay 39,/)).toBeFocused();
});

test("an admin form asks before any way out, also when it was opened by its address", async ({
  company: { admin },
  device,
}) => {
  const page = await device(admin);
  const name = page.getByRole("textbox", { name: "Name" });
  await page.goto("/app/admin/users/new");
  await name.fill("Zed");
  await button(page, "Back").click();
  await button(page, "Discard").click();
  await expect(button(page, "Overdue: 0")).toBeVisible();

  await page.goto("/app/admin/users");
  await button(page, "New user").click();
  await name.fill("Zed");
  await page.goBack();
  await button(page, "Keep editing").click();
  await expect(name).toHaveValue("Zed");
  await expect(page).toHaveURL(/users\/new$/);
  await page.goBack();
  await button(page, "Discard").click();
  await expect(button(page, "New user")).toBeVisible();
  await expect(page).toHaveURL(/users$/);
});

test("a screen that has not been opened yet opens offline, since its script is fetched unasked", async ({
  company: { lead },
  device,
}) => {
  const page = await device(lead);
  await page.reload();
  await page.waitForFunction(() =>
    performance.getEntriesByType("resource").some(file => file.name.includes("laterRoutes"))
  );
  await page.context().setOffline(true);
  await button(page, "Profile").click();
  await expect(button(page, "Sign out")).toBeVisible();
});

test("screens whose script could not be fetched open by themselves once the connection is back", async ({
  company: { lead },
  device,
}) => {
  const page = await device(lead);
  await page.route(/laterRoutes/, route => route.abort());
  await page.reload();
  await expect(button(page, "Overdue: 0")).toBeVisible();
  await page.context().setOffline(true);
  await page.getByRole("tab", { name: "Issues" }).click();
  await expect(page.getByText("Could not load")).toBeVisible();
  await page.unroute(/laterRoutes/);
  await page.context().setOffline(false);
  await expect(page.getByText("No issues reported")).toBeVisible();
});

test("a picker that opens from the top of a list scrolls by itself", async ({
  company: { admin },
  device,
}) => {
  const page = await device(admin, { viewport: { width: 390, height: 600 } });
  await page.getByRole("tab", { name: "Tasks" }).click();
  await button(page, /^Assignee/).click();
  const last = page.getByRole("radio", { name: "Sue Supervisor" });
  await page.getByRole("radio", { name: "Anyone" }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(last).toBeInViewport({ timeout: 1000 });
  }).toPass({ timeout: 15_000 });
});
