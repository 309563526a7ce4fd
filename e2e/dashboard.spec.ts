import { expect, signInOn, test } from "./support/fixtures";
import { DAY, smallHours } from "./support/smallHours";
import { button, cutCalls, expectTiles, taskRow, tile, words } from "./support/taskSteps";
import { jumpClock, serverThatJumps } from "./support/jumpingServer";

function giver({ lead, picker }) {
  return (title, fields = {}) => lead.post("/tasks", { title, assigneeId: picker.id, ...fields });
}

test("acceptance check 5: the Overdue tile rises by itself when a task falls due", async ({
  company,
  device,
}) => {
  const page = await device(company.picker);
  await expectTiles(page, { Overdue: 0, "My tasks": 0 });
  const counted = [];
  page.on("response", async answer => {
    if (answer.url().endsWith("/dashboard")) counted.push(await answer.json().catch(() => ({})));
  });

  await giver(company)("Seal the trailer", { dueAt: new Date(Date.now() + 6000).toISOString() });

  await expectTiles(page, { "My tasks": 1, Overdue: 1 });
  expect(counted).toContainEqual(expect.objectContaining({ myTasks: 1, overdue: 0 }));
  await expect(taskRow(page, "Seal the trailer")).toHaveAccessibleName(/1 min late/);
});

test("in the small hours today is the phone's day, and each number opens the tasks it counts", async ({
  company,
  device,
}) => {
  const { timezoneId, at } = smallHours();
  const give = giver(company);
  await give("Last night", { dueAt: at(-0.5) });
  await give("After midnight", { dueAt: at(0.5) });
  await give("Late tonight", { dueAt: at(23.5), priority: "high" });
  const started = await give("Tomorrow early", { dueAt: at(24.5), priority: "urgent" });
  await company.picker.patch(`/tasks/${started.id}`, { status: "in_progress" });
  const page = await device(company.picker, { timezoneId });

  for (const [name, titles] of Object.entries({
    "Overdue: 2": ["Last night", "After midnight"],
    "Due today: 2": ["After midnight", "Late tonight"],
    "High priority: 1": ["Late tonight"],
    "High priority, +1 started": ["Tomorrow early"],
    "My tasks: 3": ["Last night", "After midnight", "Late tonight"],
    "My tasks, +1 started": ["Tomorrow early"],
  })) {
    await button(page, name).press("Enter");
    await expect(page.getByRole("button", { name: /, You, / })).toHaveText(
      titles.map(title => new RegExp(`^${title}`))
    );
    await button(page, "Back").click();
  }
});

test.describe("with a server whose clock can jump a day", () => {
  test.use(serverThatJumps(DAY));

  test("a phone woken the next day shows that day's date and counts", async ({
    server,
    company,
    device,
  }) => {
    const { timezoneId, at } = smallHours();
    const give = giver(company);
    await give("Today's", { dueAt: at(12) });
    await give("Tomorrow's first", { dueAt: at(36) });
    await give("Tomorrow's second", { dueAt: at(37) });
    const page = await device(undefined, { timezoneId });
    await page.clock.install();
    await page.reload();
    await signInOn(page, company.picker);
    await expectTiles(page, { Overdue: 0, "Due today": 1 });

    await jumpClock(server);
    await page.clock.fastForward(DAY);

    await expectTiles(page, { Overdue: 1, "Due today": 2 });
    const weekday = new Date(at(36)).toLocaleDateString("en", {
      weekday: "long",
      timeZone: timezoneId,
    });
    await expect(page.getByText(new RegExp(` · ${weekday},? \\d`))).toBeVisible();
  });
});

test("counts say when they lack a waiting edit, and take it in once it is sent", async ({
  company,
  device,
}) => {
  await giver(company)("Seal the trailer");
  const page = await device(company.picker);
  await expect(taskRow(page, "Seal the trailer")).toBeVisible();
  await expectTiles(page, { "My tasks": 1 });

  const mend = await cutCalls(page);
  await button(page, "Done: Seal the trailer").click();
  await expect(words(page, "1 waiting change not counted yet")).toBeVisible();
  await expect(taskRow(page, "Seal the trailer")).toBeHidden();

  await mend();
  await expectTiles(page, { "My tasks": 0 });
  await expect(page.getByText("not counted yet")).toBeHidden();
});

test("a failed load offers a retry, and never looks like a zero, no comments or not found", async ({
  company,
  device,
}) => {
  const task = await giver(company)("Seal the trailer");
  const page = await device();
  let failing = /^\/(dashboard|tasks)/;
  await page.route(
    url => failing.test(url.pathname),
    route => route.fulfill({ status: 500, json: { code: "internal", message: "The server broke" } })
  );

  await signInOn(page, company.lead);
  await expect(words(page, "Could not load")).toBeVisible();
  await expect(tile(page, "Overdue")).toBeHidden();
  await page.goto(`/app/task/${task.id}`);
  await expect(words(page, "The server broke")).toBeVisible();
  await expect(words(page, "Task not found")).toBeHidden();

  failing = /comments$/;
  await button(page, "Try again").click();
  await expect(page.getByRole("heading", { name: task.title })).toBeVisible();
  await expect(words(page, "Could not load comments.")).toBeVisible();
  await expect(words(page, "No comments yet.")).toBeHidden();
});
