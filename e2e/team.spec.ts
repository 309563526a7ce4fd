import { hire } from "../test/support/client";
import { expect, expectAccessible, test } from "./support/fixtures";
import { button } from "./support/taskSteps";

const hoursAgo = hours => new Date(Date.now() - hours * 3_600_000).toISOString();
const cards = page => button(page, /^[^:]+, [^:]+: [\d,]+ open, .*\.$/);
const give = (giver, person, title, more = {}) =>
  giver.post("/tasks", { title, assigneeId: person.id, ...more });

async function openTeam(device, person, options?) {
  const page = await device(person, options);
  await page.getByRole("tab", { name: "Team" }).click();
  await expect(button(page, /^Total: .* open$/)).toBeVisible();
  return page;
}

function namesTopDown(page) {
  return cards(page).evaluateAll(all =>
    all
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map(card => card.ariaLabel.split(",")[0])
  );
}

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
  await expect(page.getByText("Oldest is 30 h late")).toBeVisible();
  expect(await namesTopDown(page)).toEqual(["Pia Picker", "Carl Colleague"]);

  await button(page, "Pia Picker: 1 overdue").click();
  await expect(button(page, / priority$/)).toHaveText([/Clear dock 4/]);
  await button(page, "Back").click();
  await button(page, "Assign a task to Carl Colleague").click();
  await expect(button(page, "Assignee: Carl Colleague")).toBeVisible();
});

test("an Area Manager finds the late picker three levels down and moves work, and the lead's screen follows", async ({
  company,
  device,
  server,
}) => {
  const { admin, area, lead, picker, colleague } = company;
  await hire(server.url, admin, "Zed Free", 6, lead);
  for (const bay of [1, 2, 3, 4])
    await give(lead, picker, `Bay ${bay}`, { dueAt: hoursAgo(30 + bay) });
  await give(lead, colleague, "Sweep aisle 9");
  const leadPage = await openTeam(device, lead);
  await expect(button(leadPage, /^Most room: Zed Free/)).toBeVisible();
  const page = await openTeam(device, area);

  await expect(button(page, "Sue Supervisor: 0 overdue")).toBeVisible();
  await expect(button(page, "Sue Supervisor’s team: 4 overdue")).toBeVisible();
  await button(page, "Open the team of Sue Supervisor").click();
  await button(page, "Open the team of Lena Lead").click();
  await button(page, "Pia Picker: 4 overdue").click();
  await button(page, "Move tasks").click();
  for (const bay of [1, 2, 3]) await page.getByRole("checkbox", { name: `Bay ${bay}` }).click();
  await button(page, "Move 3 tasks").click();

  const candidates = button(page.getByRole("dialog"), /\d open/);
  await expect(candidates).toHaveText([/Zed Free.*0 open/, /Carl Colleague.*1 open/]);
  await expectAccessible(page);
  await candidates.first().click();

  await expect(button(page, / priority$/)).toHaveText([/Bay 4/]);
  await expect(button(leadPage, "Zed Free: 3 overdue")).toBeVisible();
  await expect(button(leadPage, "Pia Picker: 1 overdue")).toBeVisible();

  // The counts have changed under the lead's finger, and the cards have not.
  expect(await namesTopDown(leadPage)).toEqual(["Pia Picker", "Carl Colleague", "Zed Free"]);
  await button(leadPage, "Counts changed: sort again").click();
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
  await expect(
    button(page, /^Pia Picker, Senior Picker, deactivated.*unassigned-inactive/)
  ).toBeVisible();
  await expect(button(page, "Assign a task to Pia Picker")).toBeHidden();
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

test("a refused move moves nothing, and names the task", async ({ company, device }) => {
  const { admin, lead, picker } = company;
  await give(lead, picker, "Clear dock 4");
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

  await expect(
    page.getByText(/Nothing was moved: task “Count bay 2” .* you can no longer see it/)
  ).toBeVisible();
  await expect(button(page, / priority$/)).toHaveText([/Clear dock 4.*Pia Picker/]);
});

test("a long team is compact, sorts, is searched in depth, and keeps its place", async ({
  company,
  device,
}) => {
  const { admin, supervisor } = company;
  for (const letter of "ABCDEFGH") {
    const fields = { email: `${letter}@example.test`, password: "long enough", role: 6 };
    const person = await admin.post("/admin/users", {
      ...fields,
      displayName: `Extra ${letter}`,
      managerId: supervisor.id,
    });
    if (letter === "H") await give(supervisor, person, "Clear dock 4");
  }
  const page = await openTeam(device, supervisor);
  expect((await namesTopDown(page))[0]).toBe("Extra H");
  await button(page, "Sort: Worst first").click();
  await page.getByRole("radio", { name: "By name" }).click();
  await expect.poll(async () => (await namesTopDown(page))[0]).toBe("Extra A");

  const topOf = async name => (await button(page, new RegExp(`^${name}, `)).boundingBox()).y;
  const fourCards = 4 * ((await topOf("Extra B")) - (await topOf("Extra A")));
  expect(fourCards).toBeLessThan((await page.getByRole("tablist").boundingBox()).y);

  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 700);
  await expect(button(page, "Extra E: 0 open")).toBeInViewport({ ratio: 1 });
  await expect.poll(() => topOf("Extra C")).toBeLessThan(0);
  const place = await topOf("Extra E");
  await button(page, "Extra E: 0 open").click();
  await button(page, "Back").click();
  await expect.poll(() => topOf("Extra E")).toBe(place);

  await page.getByRole("searchbox").fill(" PÍA ");
  await expect(cards(page)).toHaveText([/Pia Picker.*reports to Lena Lead/]);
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
  await expect(page.getByText("Oldest is 30 h late")).toHaveCSS("font-size", "26px");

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
  for (const path of ["/app/team", `/app/team/${company.lead.id}`]) {
    await page.goto(path);
    await expect(page.getByRole("tab", { name: "Dashboard", selected: true })).toBeVisible();
  }
  await expect(page.getByRole("tab", { name: "Team" })).toBeHidden();
  expect(calls.filter(path => path.startsWith("/team"))).toEqual([]);
});

test("Back finds the cards in the order that they had, and another tab's return sorts them", async ({
  company: { lead, picker },
  device,
}) => {
  const page = await openTeam(device, lead);
  await expect.poll(() => namesTopDown(page)).toEqual(["Carl Colleague", "Pia Picker"]);
  await page.waitForLoadState("networkidle");
  await button(page, "Pia Picker: 0 open").click();
  await give(lead, picker, "Clear dock 4", { dueAt: hoursAgo(1) });
  await expect(button(page, /^Clear dock 4/)).toBeVisible();
  await button(page, "Back").click();
  await expect(button(page, "Pia Picker: 1 overdue")).toBeVisible();
  expect(await namesTopDown(page)).toEqual(["Carl Colleague", "Pia Picker"]);

  await page.getByRole("tab", { name: "Tasks" }).click();
  await expect(button(page, /^Clear dock 4/)).toBeVisible();
  await page.getByRole("tab", { name: "Team" }).click();
  await expect.poll(() => namesTopDown(page)).toEqual(["Pia Picker", "Carl Colleague"]);
});
