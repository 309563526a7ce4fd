import { gzipSync } from "node:zlib";
import { expect, expectAccessible, test } from "./support/fixtures";
import { untilSaved } from "./support/storage";
import { button } from "./support/taskSteps";
import { finishAndUndo } from "./support/undo";

const inDays = days => new Date(Date.now() + days * 86_400_000).toISOString();
const rows = page => button(page, / priority(, waiting to sync)?$/);

const titlesOn = page =>
  expect.poll(() => rows(page).evaluateAll(all => all.map(row => row.ariaLabel.split(",")[0])));

async function openTasks(device, person) {
  const page = await device(person);
  await page.getByRole("tab", { name: "Tasks" }).click();
  return page;
}

async function pick(page, chip, option) {
  await button(page, new RegExp(`^${chip}: `)).click();
  await page.getByRole("radio", { name: option }).click();
}

test("search and chips narrow the list, and finished tasks are one chip away", async ({
  company,
  device,
}) => {
  const { lead, picker, colleague } = company;
  const add = async (title, person, fields, status = "open") => {
    const { id } = await lead.post("/tasks", { title, assigneeId: person.id, ...fields });
    await lead.patch(`/tasks/${id}`, { status });
  };
  await add("Undated", picker, {}, "blocked");
  await add("Café pallets", colleague, { dueAt: inDays(3), priority: "urgent" });
  await add("Late dock", picker, { dueAt: inDays(-2) });
  await add("Done first", picker, { dueAt: inDays(-3) }, "done");
  await add("Done second", picker, {}, "done");
  await add("Called off", picker, {}, "cancelled");
  const page = await openTasks(device, lead);
  await titlesOn(page).toEqual(["Late dock", "Café pallets", "Undated"]);
  await expectAccessible(page);

  for (const [chip, option, reset, titles] of [
    ["Status", "Blocked", "Unfinished", ["Undated"]],
    ["Priority", "Urgent", "Any", ["Café pallets"]],
    ["Assignee", "Pia Picker", "Anyone", ["Late dock", "Undated"]],
    ["Due", "Past due", "Any time", ["Late dock"]],
  ]) {
    await pick(page, chip, option);
    await titlesOn(page).toEqual(titles);
    await pick(page, chip, reset);
  }

  await page.getByRole("checkbox", { name: "Finished" }).click();
  await expect(page.getByRole("button", { name: "Status: Any" })).toContainText("Status");
  await titlesOn(page).toEqual(["Called off", "Done second", "Done first"]);
  await page.getByRole("searchbox").fill(" CAFE ");
  await expect(page.getByText("No tasks match")).toBeVisible();
  await button(page, "Clear filters").click();
  await expect(page.getByRole("searchbox")).toHaveValue("");
  await page.getByRole("searchbox").fill(" CAFE ");
  await titlesOn(page).toEqual(["Café pallets"]);

  await page.getByRole("searchbox").fill("done first");
  await expect(page.getByText("1 finished task does.")).toBeVisible();
  await button(page, "Show finished").click();
  await titlesOn(page).toEqual(["Done first"]);
});

test("an empty list offers a lead a way to create, and a failed one does not look empty", async ({
  company,
  device,
}) => {
  const page = await device(company.lead);
  const listCall = url => url.pathname === "/tasks" && url.searchParams.has("sort");
  await page.route(listCall, route =>
    route.fulfill({ status: 500, json: { code: "internal", message: "Something went wrong" } })
  );
  await page.getByRole("tab", { name: "Tasks" }).click();
  await expect(page.getByText("Could not load")).toBeVisible();
  await expect(page.getByText("No tasks yet")).toBeHidden();

  await page.unroute(listCall);
  await button(page, "Try again").click();
  await expect(page.getByText("No tasks yet")).toBeVisible();
  await button(page, "Create a task").click();
  await expect(page.getByLabel("Title")).toBeVisible();
});

test("a picker can undo a Done, and has no lead's buttons", async ({ company, device }) => {
  const { lead, picker } = company;
  const { id } = await lead.post("/tasks", { title: "Clear dock 4", assigneeId: picker.id });
  const page = await openTasks(device, picker);
  await finishAndUndo(page, button(page, "Done: Clear dock 4"));
  await titlesOn(page).toEqual(["Clear dock 4"]);
  await expect(button(page, /New task|Move tasks/)).toHaveCount(0);

  await button(page, "Done: Clear dock 4").click();
  await expect(page.getByText("Nothing left to do")).toBeVisible();
  await expect.poll(async () => (await lead.get(`/tasks/${id}`)).status).toBe("done");
});

test("a lead's Done can be taken back, and an edit made offline is marked until it is sent", async ({
  company,
  device,
}) => {
  const { lead } = company;
  await lead.post("/tasks", { title: "Plan the shift", assigneeId: lead.id });
  const page = await openTasks(device, lead);
  await titlesOn(page).toEqual(["Plan the shift"]);

  await finishAndUndo(page, button(page, "Done: Plan the shift"));
  await rows(page).click();
  await expect(button(page, "Start")).toBeVisible();

  await page.context().setOffline(true);
  await button(page, "Start").click();
  await button(page, "Back").click();
  await expect(rows(page)).toHaveText([/Plan the shift.*Waiting to sync/]);
  await page.context().setOffline(false);
  await expect(rows(page)).not.toContainText("Waiting to sync");
  await titlesOn(page).toEqual(["Plan the shift"]);
});

test("a long list keeps few rows mounted, and Select all stops at the largest move", async ({
  company,
  device,
}) => {
  const { lead, picker, colleague } = company;
  for (let batch = 0; batch < 26; batch++) {
    const fields = n => ({ title: `Bay ${n}`, assigneeId: picker.id, dueAt: inDays(2 + n) });
    await Promise.all(
      Array.from({ length: 20 }, (_, n) => lead.post("/tasks", fields(batch * 20 + n)))
    );
  }
  const page = await openTasks(device, lead);
  await button(page, "Move tasks").click();
  await untilSaved(page, { visible: "Bay 519" });
  await page.context().setOffline(true);
  await expect(page.getByText("Offline – changes will sync")).toBeVisible();
  await button(page, "Select all").click();
  await expect(button(page, "Move 500 tasks")).toBeVisible();
  await page.context().setOffline(false);
  await expect(page.getByText("Offline – changes will sync")).toBeHidden();
  await expect(button(page, "Move 500 tasks")).toBeVisible();
  await button(page, "Select none").click();
  await button(page, "Select all").click();
  await expect(page.getByText("One move takes at most 500 tasks")).toBeVisible();

  const ticks = page.getByRole("checkbox", { name: /^Bay/ });
  let mostMounted = 0;
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 30_000);
    mostMounted = Math.max(mostMounted, await ticks.count());
    await expect(page.getByRole("checkbox", { name: "Bay 519," })).toBeVisible({ timeout: 50 });
  }).toPass({ intervals: [50], timeout: 90_000 });
  expect(Math.max(mostMounted, await ticks.count())).toBeLessThan(60);

  await button(page, "Move 500 tasks").click();
  await button(page.getByRole("dialog"), /^Carl Colleague/).click();
  await expect
    .poll(async () => (await lead.all(`/tasks?limit=200&assigneeId=${colleague.id}`)).length)
    .toBe(500);
});

test("the first screen needs at most 490 KB of gzipped script", async ({ server, page }) => {
  const html = await (await page.request.get(`${server.url}/app/`)).text();
  const scripts = [...html.matchAll(/<script src="([^"]+)"/g)].map(([, path]) => server.url + path);
  let size = 0;
  for (const url of scripts) size += gzipSync(await (await page.request.get(url)).body()).length;
  expect(size).toBeLessThanOrEqual(490_000);

  await page.route(
    url => url.pathname.endsWith(".js") && !scripts.includes(url.href),
    route => route.abort()
  );
  await page.goto(`${server.url}/app`);
  await expect(button(page, "Sign in")).toBeVisible();
});

test("a long list gives its whole length, keeps ticks through a search, and drops a finished task's", async ({
  company: { lead, picker },
  device,
}) => {
  const tasks = [];
  for (let n = 0; n < 60; n++)
    tasks.push(await lead.post("/tasks", { title: `Bay ${n}`, assigneeId: picker.id }));
  const page = await openTasks(device, lead);
  await expect(page.getByRole("heading", { name: "60 tasks", exact: true })).toBeVisible();
  await button(page, "Move tasks").click();
  for (const name of ["Bay 0,", "Bay 1,"]) await page.getByRole("checkbox", { name }).click();
  await expect(button(page, "Move 2 tasks")).toBeVisible();

  await picker.patch(`/tasks/${tasks[0].id}`, { status: "done" });
  await expect(button(page, "Move 1 task")).toBeVisible();
  await page.getByRole("searchbox").fill("bay 1");
  await expect(page.getByRole("heading", { name: "15 tasks" })).toBeVisible();
  await expect(button(page, "Move 1 task")).toBeVisible();
});
