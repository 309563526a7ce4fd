import { readFileSync } from "node:fs";
import { range } from "es-toolkit";
import Papa from "papaparse";
import { expect, expectAccessible, test } from "./support/fixtures";
import { button } from "./support/taskSteps";

const CELLS = `Name\tEmail\tRole\tManager\tTeam
=María <b>Cruz</b>\te10234@site\tSenior Picker\tlee@site\tRéception
Lee Novak\tlee@site\t5\t\tRéception`;

async function openImport(device, admin) {
  const page = await device(admin);
  await page.goto("/app/admin");
  await button(page, /^Import people,/).click();
  return page;
}

async function preview(page, cells) {
  await page.getByLabel("Or paste cells from a spreadsheet").fill(cells);
  await button(page, "Preview").click();
}

async function savedSlips(page) {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    button(page, "Save as CSV").click(),
  ]);
  return Papa.parse(readFileSync(await download.path(), "utf8"), { header: true }).data;
}

test("pasted cells are mended by row, imported, and printed as slips that sign in", async ({
  company,
  device,
}) => {
  const page = await openImport(device, company.admin);
  await expect(page.getByText("e10234@site")).toBeVisible();
  await expectAccessible(page);
  await preview(page, CELLS.replace("\t5\t", "\tForeman\t"));
  await expect(page.getByText("Row 3").locator("..")).toContainText("Role “Foreman”");
  await button(page, "Change the list").click();
  await expect(page.getByRole("textbox")).toHaveValue(/Foreman/);

  await preview(page, CELLS);
  await expect(page.getByText("This makes 2 accounts and 1 team.")).toBeVisible();
  await expect(page.getByText("Senior Picker · Réception · under Lee Novak")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Import 2 people").click();
  await expect(page.getByText(/^2 people can now sign in/)).toBeVisible();
  await expectAccessible(page);
  await button(page, "Back").click();
  await button(page, "Stay").click();

  const [maria] = await savedSlips(page);
  expect(maria).toMatchObject({ Name: "'=María <b>Cruz</b>", Email: "e10234@site" });
  await page.evaluate(() =>
    new MutationObserver(([{ addedNodes }]) => (window.printed ??= addedNodes[0].srcdoc)).observe(
      document.body,
      { childList: true }
    )
  );
  await button(page, "Print slips").click();
  await expect.poll(() => page.evaluate(() => window.printed)).toContain(maria.Password);
  expect(await page.evaluate(() => window.printed)).toContain("&lt;b&gt;Cruz");
  expect(await page.evaluate(() => JSON.stringify([localStorage, sessionStorage]))).not.toContain(
    maria.Password
  );
  await device({ email: maria.Email, password: maria.Password });
});

test("after a lost answer, the same file gives new passwords, with progress", async ({
  company,
  device,
}) => {
  const rows = range(60).map(n => `Picker ${n};p${n}@site;6`);
  const buffer = Buffer.from(`\ufeffStaff list;;\r\nName;Email;Role\r\n${rows.join("\r\n")}`);
  const page = await openImport(device, company.admin);
  const chooseFile = async () => {
    const [chooser] = await Promise.all([
      page.waitForEvent("filechooser"),
      button(page, "Choose a CSV file").click(),
    ]);
    await chooser.setFiles({ name: "staff.csv", mimeType: "text/csv", buffer });
  };
  await chooseFile();
  const loseAnswer = async route => {
    await route.fetch({ timeout: 0 });
    await route.abort();
  };
  await page.route(/dryRun=false/, loseAnswer, { times: 1 });
  await button(page, "Import 60 people").click();
  await expect(page.getByText(/^No answer came/)).toBeVisible({ timeout: 60_000 });

  await chooseFile();
  await expect(page.getByText(/60 existing accounts are left unchanged/)).toBeVisible();
  await page.getByRole("switch", { name: "New passwords" }).click();
  await page.evaluate(() =>
    new MutationObserver(() => {
      window.sawProgress ||= /Making passwords: [1-9]\d* of 60/.test(document.body.textContent);
    }).observe(document.body, { subtree: true, characterData: true, childList: true })
  );
  await button(page, "Make 60 new passwords").click();
  await expect(page.getByText(/^60 people can now sign in/)).toBeVisible({ timeout: 60_000 });
  expect(await page.evaluate(() => window.sawProgress)).toBe(true);
  const last = (await savedSlips(page)).at(-1);
  await device({ email: last.Email, password: last.Password });
});
