import { hire } from "../test/support/client";
import { expect, expectAccessible, test } from "./support/fixtures";
import { button } from "./support/taskSteps";
import {
  addPickers,
  give,
  hoursAgo,
  namesTopDown,
  openTeam,
  personRow,
  radio,
  taskRows,
} from "./support/teamSteps";

const extras = count => Array.from({ length: count }, (_, n) => `Extra ${n + 1}`);

test("acceptance check 11: a manager sees which of two reports is overdue, and the number opens that task", async ({
  company,
  device,
}) => {
  const { lead, picker, colleague } = company;
  await give(lead, picker, "Clear dock 4", { dueAt: hoursAgo(30) });
  await give(lead, picker, "Count bay 2");
  await give(lead, colleague, "Sweep aisle 9");
  const page = await openTeam(device, lead);

  for (const name of [
    "Total: 3 open",
    "Total: 1 overdue",
    "Pia Picker: 2 open",
    "Carl Colleague: 1 open",
    "Carl Colleague: 0 overdue",
  ]) {
    await expect(button(page, name)).toBeVisible();
  }
  await expect(personRow(page, "Pia Picker")).toContainText("30 h late");
  expect(await namesTopDown(page)).toEqual(["Pia Picker", "Carl Colleague"]);

  await button(page, "Pia Picker: 1 overdue").click();
  await expect(taskRows(page)).toHaveText([/Clear dock 4/]);
  await button(page, "Back").click();
  await personRow(page, "Carl Colleague").click();
  await button(page, "Assign").click();
  await expect(button(page, "Assignee: Carl Colleague")).toBeVisible();
});

test("an Area Manager finds the late picker three levels down and moves work, and the lead's screen follows", async ({
  company,
  device,
  server,
}) => {
  const { admin, area, lead, picker, colleague } = company;
  const free = await hire(server.url, admin, "Zed Free", 6, lead);
  await Promise.all([free, picker, colleague].map(person => person.get("/me")));
  for (const bay of [1, 2, 3, 4])
    await give(lead, picker, `Bay ${bay}`, { dueAt: hoursAgo(30 + bay) });
  await give(lead, colleague, "Sweep aisle 9");
  const leadPage = await openTeam(device, lead);
  await expect(personRow(leadPage, "Zed Free")).toContainText("Most room");
  const page = await openTeam(device, area);

  await expect(button(page, "Sue Supervisor: 0 overdue")).toBeVisible();
  await expect(button(page, "Sue Supervisor’s team: 4 overdue")).toBeVisible();
  await button(page, /^Open the team of Sue Supervisor/).click();
  await button(page, /^Open the team of Lena Lead: Team of 3/).click();
  await button(page, "Pia Picker: 4 overdue").click();
  await button(page, "Move tasks").click();
  for (const bay of [1, 2, 3]) await page.getByRole("checkbox", { name: `Bay ${bay}` }).click();
  await button(page, "Move 3 tasks").click();

  const candidates = button(page.getByRole("dialog"), /\d open/);
  await expect(candidates).toHaveText([/Zed Free.*0 open/, /Carl Colleague.*1 open/]);
  await expectAccessible(page);
  await candidates.first().click();

  await expect(taskRows(page)).toHaveText([/Bay 4/]);
  await expect(button(leadPage, "Zed Free: 3 overdue")).toBeVisible();
  await expect(button(leadPage, "Pia Picker: 1 overdue")).toBeVisible();

  await expect
    .poll(() => namesTopDown(leadPage))
    .toEqual(["Zed Free", "Pia Picker", "Carl Colleague"]);

  await button(page, "Back").click();
  await button(page.getByRole("navigation"), "Sue Supervisor").click();
  await expect(page.getByRole("heading", { name: "Sue Supervisor’s team" })).toBeVisible();
  await button(page.getByRole("navigation"), "My team").click();
  await expect(page.getByRole("heading", { name: "Team", exact: true })).toBeVisible();
});

test("a deactivated picker's work is flagged until it has been rehomed", async ({
  company,
  device,
}) => {
  const { admin, lead, picker } = company;
  await give(lead, picker, "Clear dock 4");
  await give(lead, picker, "Count bay 2");
  await lead.post("/tasks", { title: "Nobody's yet" });
  const page = await openTeam(device, lead);

  await admin.patch(`/admin/users/${picker.id}`, { active: false });
  await expect(personRow(page, "Pia Picker")).toContainText("unassigned-inactive");
  await expectAccessible(page);
  await page.emulateMedia({ colorScheme: "dark" });
  await expectAccessible(page);

  await button(page, "Needs an owner: 2 tasks, unassigned-inactive").click();
  await button(page, "Move tasks").click();
  await button(page, "Select all").click();
  await button(page, "Move 2 tasks").click();
  await button(page.getByRole("dialog"), /^Carl Colleague/).click();
  await expect(page.getByText("No tasks here")).toBeVisible();
  await button(page, "Back").click();

  await expect(button(page, "Carl Colleague: 2 open")).toBeVisible();
  await expect(button(page, /Pia Picker|unassigned-inactive/)).toHaveCount(0);
  await expect(button(page, "Needs an owner: 1 task, unassigned")).toBeVisible();
});

test("a move leaves out a task that was deleted meanwhile, and names it", async ({
  company,
  device,
}) => {
  const { admin, lead, picker, colleague } = company;
  const kept = await give(lead, picker, "Clear dock 4");
  const doomed = await give(lead, picker, "Count bay 2");
  const page = await openTeam(device, lead);
  await page.route("**/tasks/reassign", async route => {
    await admin.delete(`/tasks/${doomed.id}`);
    await route.continue();
  });

  await button(page, "Pia Picker: 2 open").click();
  await button(page, "Move tasks").click();
  await button(page, "Select all").click();
  await button(page, "Move 2 tasks").click();
  await button(page.getByRole("dialog"), /^Carl Colleague/).click();

  await expect(page.getByRole("alert").getByText(/“Count bay 2” was deleted/)).toBeVisible();
  expect((await lead.get(`/tasks/${kept.id}`)).assigneeId).toBe(colleague.id);
});

test("a phone shows seven pickers, sorts them, and keeps its place in a long team", async ({
  company,
  device,
}) => {
  const { admin, lead } = company;
  const last = (await addPickers(admin, lead, extras(44))).at(-1);
  await give(lead, last, "Clear dock 4", { dueAt: hoursAgo(1) });
  await lead.post("/tasks", { title: "Nobody's yet" });
  const page = await openTeam(device, lead, { viewport: { width: 390, height: 844 } });
  await expect(personRow(page).first()).toContainText("Extra 44");
  await expect(personRow(page).nth(6)).toBeInViewport({ ratio: 1 });

  await button(page, "Sort: Worst first").click();
  await radio(page, "By name").click();
  await expect(personRow(page).first()).toContainText("Carl Colleague");

  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 900);
    await expect(personRow(page, "Pia Picker")).toBeInViewport({ ratio: 1, timeout: 300 });
  }).toPass();
  await button(page, "Pia Picker: 0 open").click();
  await button(page, "Back").click();
  await expect(personRow(page, "Pia Picker")).toBeInViewport();
});

test("blocked work shows three levels up, and Everyone finds the latest picker without drilling down", async ({
  company,
  device,
}) => {
  const { area, supervisor, picker, otherPicker } = company;
  const stuck = await give(supervisor, picker, "Move pallets");
  await picker.patch(`/tasks/${stuck.id}`, { status: "blocked", blockedReason: "No truck" });
  await give(supervisor, otherPicker, "Pack wave 8", { dueAt: hoursAgo(30) });
  await area.post("/tasks", { title: "Nobody's yet" });
  const page = await openTeam(device, area);

  await button(page, "Total: 1 blocked").click();
  await expect(taskRows(page)).toHaveText([/Move pallets/]);
  await button(page, "Back").click();

  await radio(page, "Everyone 6").click();
  await expect(personRow(page).first()).toContainText(/Pat Packer.*under Otto Other.*30 h late/);
  await button(page, "Find a person").click();
  await page.getByRole("searchbox").fill(" PÍA ");
  await expect(personRow(page)).toHaveText([/Pia Picker.*under Lena Lead.*1 blocked/]);
  await button(page, "Close the search").click();

  await radio(page, "My reports 1").click();
  await expect(button(page, "Needs an owner: 1 task, unassigned")).toBeVisible();
  await button(page, /^Open the team of Sue Supervisor/).click();
  await expect(page.getByText("Supervisor · 5 people")).toBeVisible();
  await expect(button(page, /^Needs an owner/)).toHaveCount(0);
});

test("a desk shows twelve people in a table that sorts, with the chosen one beside it at an address of their own", async ({
  company,
  device,
}) => {
  const { admin, lead, picker, colleague } = company;
  await addPickers(admin, lead, extras(10));
  await give(lead, picker, "Clear dock 4", { dueAt: hoursAgo(30) });
  for (const bay of [1, 2]) await give(lead, colleague, `Count bay ${bay}`);
  await lead.post("/tasks", { title: "Nobody's yet" });
  const page = await openTeam(device, lead, { viewport: { width: 1440, height: 900 } });
  await expect(personRow(page).first()).toContainText("Pia Picker");
  await radio(page, "Open").click();
  await expect(personRow(page).first()).toContainText("Carl Colleague");

  await personRow(page, "Pia Picker").click();
  const beside = page.getByRole("region", { name: "Details" });
  await expect(taskRows(beside)).toHaveText([/Clear dock 4/]);
  await expect(personRow(page).nth(11)).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);

  await expect(page).toHaveURL(new RegExp(`/team\\?person=${picker.id}$`));
  await page.reload();
  await expect(beside.getByRole("heading", { name: "Pia Picker" })).toBeVisible();
});

test("at 320 px with text at 200%, nothing is cut off and every control fits a glove", async ({
  company,
  device,
  server,
}) => {
  const { admin, lead } = company;
  const long = await hire(server.url, admin, "Wolfeschlegelsteinhausenbergerdorff", 6, lead);
  await give(lead, long, "Clear dock 4", { dueAt: hoursAgo(30) });
  await lead.post("/tasks", { title: "Nobody's yet" });
  const page = await openTeam(device, lead, { viewport: { width: 320, height: 2400 } });
  const browser = await page.context().newCDPSession(page);
  await browser.send("Page.setFontSizes", { fontSizes: { standard: 32 } });
  await page.reload();
  await expect(personRow(page).getByText("30 h late").last()).toHaveCSS("font-size", "26px");

  const misfits = await page
    .getByRole("button")
    .or(page.getByRole("tab"))
    .evaluateAll(controls =>
      controls
        .filter(control => {
          const { left, right, width, height } = control.getBoundingClientRect();
          const spills = control.scrollWidth > control.clientWidth + 1;
          return left < 0 || right > 320 || Math.min(width, height) < 48 || spills;
        })
        .map(control => control.ariaLabel)
    );
  expect(misfits).toEqual([]);
});

test("a picker has neither the tab, the route nor the call", async ({ company, device }) => {
  const page = await device(company.picker);
  const calls = [];
  page.on("request", request => calls.push(new URL(request.url()).pathname));
  for (const path of [
    "/app/team",
    `/app/team/${company.lead.id}`,
    `/app/team/person/${company.lead.id}`,
  ]) {
    await page.goto(path);
    await expect(page.getByRole("tab", { name: "Dashboard", selected: true })).toBeVisible();
  }
  await expect(page.getByRole("tab", { name: "Team" })).toBeHidden();
  expect(calls.filter(path => path.startsWith("/team"))).toEqual([]);
});

test("a finger holds the rows' order for a moment, and never their figures", async ({
  company: { lead, picker },
  device,
}) => {
  const page = await openTeam(device, lead, { hasTouch: true });
  await expect.poll(() => namesTopDown(page)).toEqual(["Carl Colleague", "Pia Picker"]);
  const touching = await personRow(page, "Carl Colleague").evaluate(row => {
    const touch = () => {
      const changedTouches = [new Touch({ identifier: 1, target: row })];
      for (const type of ["touchstart", "touchcancel"])
        row.dispatchEvent(new TouchEvent(type, { bubbles: true, changedTouches }));
    };
    touch();
    return setInterval(touch, 100);
  });

  await give(lead, picker, "Clear dock 4", { dueAt: hoursAgo(1) });
  await lead.post("/tasks", { title: "Nobody's yet" });
  await expect(button(page, "Pia Picker: 1 overdue")).toBeVisible();
  await expect(button(page, "Needs an owner: 1 task, unassigned")).toBeVisible();
  expect(await namesTopDown(page)).toEqual(["Carl Colleague", "Pia Picker"]);

  await page.evaluate(timer => clearInterval(timer), touching);
  await expect.poll(() => namesTopDown(page)).toEqual(["Pia Picker", "Carl Colleague"]);
});

test("a long list on another tab does not follow every change, and is up to date when it is shown", async ({
  company,
  device,
}) => {
  const { lead, picker } = company;
  const description = "Check each label. ".repeat(100);
  for (let bay = 1; bay <= 20; bay++) await give(lead, picker, `Bay ${bay}`, { description });
  const page = await openTeam(device, lead);
  await page.getByRole("tab", { name: "Tasks" }).click();
  await expect(page.getByRole("heading", { name: "20 tasks" })).toBeVisible();
  await page.getByRole("tab", { name: "Team" }).click();

  let fetches = 0;
  page.on(
    "request",
    request => (fetches += request.url().endsWith("/tasks?view=unfinished&sort=due"))
  );
  for (let open = 21; open <= 26; open++) {
    await give(lead, picker, `Bay ${open}`);
    await expect(button(page, `Total: ${open} open`)).toBeVisible();
  }
  expect(fetches).toBeLessThan(3);

  await page.getByRole("tab", { name: "Tasks" }).click();
  await expect(page.getByRole("heading", { name: "26 tasks" })).toBeVisible();
});
