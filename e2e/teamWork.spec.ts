import { readFile } from "node:fs/promises";
import { hire } from "../test/support/client";
import { expect, expectAccessible, test } from "./support/fixtures";
import { untilSaved } from "./support/storage";
import { button, cutCalls } from "./support/taskSteps";
import { give, hoursAgo, openTeam, personRow, radio, taskRows } from "./support/teamSteps";

async function exported(page) {
  const download = page.waitForEvent("download");
  await button(page, "Export as CSV").click();
  return readFile(await (await download).path(), "utf8");
}

test("sixteen tasks are shared over five people in nine taps, offline, with one notification each", async ({
  company,
  device,
  server,
}) => {
  const { admin, lead, picker, colleague } = company;
  const hired = ["Ana", "Bo", "Cy", "Di"].map(name => hire(server.url, admin, name, 6, lead));
  const takers = [colleague, ...(await Promise.all(hired))];
  for (let bay = 1; bay <= 16; bay++)
    await give(lead, picker, `Bay ${bay}`, { dueAt: hoursAgo(-bay) });
  const page = await openTeam(device, lead);
  await untilSaved(page, { visible: "Bay 16", assignees: takers[4].id });
  const mend = await cutCalls(page);

  await page.evaluate(() => {
    window.taps = 0;
    addEventListener("pointerdown", () => window.taps++, true);
  });
  await personRow(page, "Pia Picker").click();
  await expect(taskRows(page).first()).toBeVisible();
  await button(page, "Share out").click();
  await button(page, "Share out 16 tasks").click();
  const taker = ({ displayName }) =>
    page.getByRole("checkbox", { name: new RegExp(`^${displayName}, `) });
  for (const person of takers) await taker(person).click();
  await expect(taker(colleague)).toHaveAccessibleName(/: Gets 4 tasks, then 4 open$/);
  await expect(taker(takers[4])).toHaveAccessibleName(/: Gets 3 tasks, then 3 open$/);
  await expectAccessible(page);
  await button(page, "Give to 5 people").click();
  expect(await page.evaluate(() => window.taps)).toBe(9);
  await expect(page.getByText("No open tasks").filter({ visible: true }).last()).toBeVisible();

  await mend();
  await button(page, "Back").click();
  await expect(button(page, "Pia Picker: 0 open")).toBeVisible({ timeout: 30_000 });
  for (const person of takers) {
    const share = person === colleague ? 4 : 3;
    await expect(button(page, `${person.displayName}: ${share} open`)).toBeVisible();
    const { items } = await person.get("/notifications?all=true");
    expect(items.map(item => item.taskIds.length)).toEqual([share]);
  }
});

test("someone marked away offline is not recommended, comes last, and their due work needs an owner", async ({
  company,
  device,
}) => {
  const { lead, picker, colleague } = company;
  await Promise.all([picker, colleague].map(person => person.get("/me")));
  await give(lead, picker, "Clear dock 4", { dueAt: hoursAgo(-3) });
  await give(lead, picker, "Count bay 2");
  await give(lead, colleague, "Sweep aisle 9", { dueAt: hoursAgo(-3) });
  const page = await openTeam(device, lead);
  await expect(personRow(page, "Carl Colleague")).toContainText("Most room");
  await personRow(page, "Carl Colleague").click();
  await expect(taskRows(page)).toHaveText([/Sweep aisle 9/]);

  const mend = await cutCalls(page);
  await button(page, "Mark away").click();
  await expectAccessible(page);
  await button(page, /^Back in a week/).click();
  await expect(button(page, "Mark back")).toBeVisible();
  await button(page, "Back").click();
  await expect(personRow(page, "Carl Colleague")).toContainText("Away until");

  await mend();
  await expect(button(page, "Needs an owner: 1 task, assignee away")).toBeVisible({
    timeout: 30_000,
  });
  await expect(personRow(page, "Pia Picker")).toContainText("Most room");
  await button(page, "Total: 3 open").click();
  await button(page, "Move tasks").click();
  await button(page, "Select all").click();
  await button(page, "Move 3 tasks").click();
  const candidates = button(page.getByRole("dialog"), /\d open/);
  await expect(candidates).toHaveText([/Lena Lead/, /Pia Picker/, /Carl Colleague.*Away until/s]);

  const own = await device(colleague);
  await button(own, "Profile").click();
  await own.getByRole("switch", { name: "I am away", checked: true }).click();
  await expect(candidates).toHaveText([/Lena Lead/, /Carl Colleague(?!.*Away)/s, /Pia Picker/]);
});

test("results follow the work, every figure and bar opens its tasks, and both export", async ({
  company,
  device,
}) => {
  const { lead, picker, colleague } = company;
  const late = await give(lead, picker, "=Quai café", { dueAt: hoursAgo(30) });
  const prompt = await give(lead, picker, "Count bay 2", { dueAt: hoursAgo(-30) });
  const dropped = await give(lead, colleague, "Sweep aisle 9");
  await picker.patch(`/tasks/${prompt.id}`, { status: "done" });
  await lead.patch(`/tasks/${dropped.id}`, { status: "cancelled" });
  const page = await openTeam(device, lead);
  await radio(page, "7 days").click();
  await expect(button(page, "Total: 1 on time, 100%")).toBeVisible();

  await picker.patch(`/tasks/${late.id}`, { status: "done" });
  for (const name of ["Total: 2 done", "Total: 1 cancelled", "Pia Picker: 1 on time, 50%"])
    await expect(button(page, name)).toBeVisible();
  await expectAccessible(page);
  expect(await exported(page)).toMatch(/^\uFEFF[^\uFEFF]*\r\nPia Picker,.*2,1,1/);

  await button(page, "Pia Picker: 1 late").click();
  await expect(page.getByText("Done late · last 7 days")).toBeVisible();
  await expect(taskRows(page)).toHaveText([/=Quai café.*30 h late/]);
  const csv = await exported(page);
  expect(csv).toContain("'=Quai café");
  expect(csv).not.toContain("Count bay 2");
  await button(page, "Back").click();

  await radio(page, "30 days").click();
  await button(page, /^Enlarge 6 days from .*: 2 done, 1 late$/).click();
  await button(page, /^\w+day.*: [12] done/)
    .last()
    .click();
  await expect(taskRows(page).first()).toContainText("=Quai café");
  await button(page, "Back").click();

  await personRow(page, "Carl Colleague").click();
  await expect(button(page, "Total: 0 done")).toBeVisible();
  await expect(taskRows(page)).toHaveText([/Sweep aisle 9.*Cancelled/]);
});
