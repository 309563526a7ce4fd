import { serveStandIn } from "../server/demo/notion/standIn";
import { SAMPLE_ADMIN, SAMPLE_PASSWORD, sampleEmail } from "../server/demo/samplePeople";
import { peopleAt } from "../test/support/notionPeople";
import { test as base, expect, expectAccessible } from "./support/fixtures";

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern
  notion: async ({}, use) => {
    const standIn = await serveStandIn();
    await use({ standIn, ...peopleAt(standIn) });
    await standIn.close();
  },
  serverOptions: ({ notion }, use) => use({ env: notion.standIn.env }),
});

const button = (page, name) => page.getByRole("button", { name, exact: true });

async function syncNow(page) {
  await button(page, "Sync now").click();
  await expect(page.getByText("Syncing", { exact: true })).toBeHidden({ timeout: 60_000 });
}

test("acceptance check 9 and acceptance check 10: a title edited and a page deleted in Notion reach an open screen", async ({
  company,
  device,
  notion,
}) => {
  const { admin, lead, picker } = company;
  const { id } = await lead.post("/tasks", { title: "Count aisle 4", assigneeId: picker.id });
  const [office, handheld] = [await device(admin), await device(picker)];
  await handheld.goto(`/app/task/${id}`);
  await office.goto("/app/admin/notion");

  await expect(office.getByText(/sees every synced task and issue/)).toBeVisible();
  const link = `https://www.notion.so/acme/${notion.tasks.id.replaceAll("-", "")}?v=${"c".repeat(32)}`;
  await office.getByRole("textbox", { name: "Task database" }).fill(link);
  await office.getByRole("textbox", { name: "Issue database" }).fill(notion.issues.id);
  await button(office, "Continue to the mapping").click();
  await expect(button(office, "Due: Due")).toBeVisible();
  await expect(office.getByText(/will make up to 1 page in Notion/)).toBeVisible();
  await expectAccessible(office);
  await button(office, "Save and sync").click();
  await expect(office.getByText("1 record linked", { exact: true })).toBeVisible({
    timeout: 60_000,
  });
  await expect(button(office, "Sync now")).toBeInViewport();
  await expectAccessible(office);

  const task = await lead.get(`/tasks/${id}`);
  notion.editPage(task, { Name: "Recount aisle 4" });
  await syncNow(office);
  await expect(handheld.getByRole("heading", { name: "Recount aisle 4" })).toBeVisible();

  notion.movePage(task, { inTrash: true });
  await syncNow(office);
  await expect(handheld.getByText("Cancelled", { exact: true }).first()).toBeVisible();
  await office.goto("/app/admin/audit");
  await expect(
    office.getByText(/Someone in Notion removed the Notion page of the task “Recount aisle 4”/)
  ).toBeVisible();
});

base.describe(() => {
  base.use({ serverOptions: { command: "demo" } });

  base("the demo starts connected, and Sync now works", async ({ device }) => {
    const page = await device({ email: sampleEmail(SAMPLE_ADMIN), password: SAMPLE_PASSWORD });
    await page.goto("/app/admin/notion");
    await syncNow(page);
    await expect(page.getByText("Connected", { exact: true })).toBeVisible();
    await expect(page.getByText(/^[1-9]\d+ records linked$/)).toBeVisible();
  });
});
