import { ADMIN } from "../test/support/client";
import { expect, expectAccessible, signInOn, test } from "./support/fixtures";
import { button } from "./support/taskSteps";

const field = (page, label) => page.getByRole("textbox", { name: label, exact: true });

async function openAdmin(page, place) {
  await button(page, "Profile").click();
  await button(page, /^Admin,/).click();
  await button(page, new RegExp(`^${place},`)).click();
}

async function pick(page, opener, name) {
  await button(page, new RegExp(`^${opener}:`)).click();
  await page.getByRole("radio", { name: new RegExp(`^${name}`) }).click();
}

test("acceptance check 1: a Superadmin creates a picker, who signs in and is in the audit log", async ({
  company,
  device,
}) => {
  const page = await device(company.admin);
  await openAdmin(page, "Users");
  await expect(button(page, /^Amir Area,/)).toBeVisible();
  await expectAccessible(page);
  await button(page, "New user").click();
  await field(page, "Name").fill("Nia <b>New</b>");
  await field(page, "Email").fill("pia.picker@example.test");
  await page.getByRole("radio", { name: "Senior Picker" }).click();
  await pick(page, "Manager", "Lena Lead");
  await button(page, "Use the manager's team, Picking").click();
  await page.getByLabel("First password").fill("her first password");
  await button(page, "Create user").click();
  await expect(page.getByText("Pia Picker already has this email address")).toBeVisible();
  await expectAccessible(page);

  await button(page, "Back").click();
  await button(page, "Keep editing").click();
  await field(page, "Email").fill(" Nia@Example.test ");
  await button(page, "Create user").click();
  await expect(button(page, /^Nia <b>New<\/b>, Senior Picker · Picking/)).toBeVisible();

  const handheld = await device();
  await signInOn(handheld, { email: "nia@example.test", password: "her first password" });
  await button(handheld, "Profile").click();
  await expect(handheld.getByText("Lena Lead")).toBeVisible();

  await button(page, "Back").click();
  await button(page, /^Audit log,/).click();
  const entry = page.getByText("Administrator created the account of Nia <b>New</b>");
  await expect(entry.locator("..")).toContainText("user.create");
});

test("deactivating says how many tasks are left, leads to them and signs the person out", async ({
  company: { admin, lead, picker },
  device,
}) => {
  for (const title of ["Count aisle 4", "Sweep dock 2"]) {
    await lead.post("/tasks", { title, assigneeId: picker.id });
  }
  await lead.post("/tasks", { title: "Somebody else's", assigneeId: lead.id });
  const [page, handheld] = [await device(admin), await device(picker)];
  await openAdmin(page, "Users");
  await page.getByRole("searchbox").fill("PIA");
  await button(page, /^Pia Picker,/).click();
  await button(page, "Deactivate").click();
  await expect(page.getByText("2 unfinished tasks will need a new owner")).toBeVisible();
  await button(page.getByRole("dialog"), "Deactivate").click();
  await expect(handheld.getByText("Account disabled, contact your administrator")).toBeVisible();

  await button(page, "2 unfinished tasks, Give them to someone else").click();
  await expect(page.getByText("Sweep dock 2").last()).toBeVisible();
  await expect(page.getByText("Somebody else's").filter({ visible: true })).toHaveCount(0);
  await button(page, "Back").click();
  await button(page, "Reactivate").click();
  await expect(button(page, "Deactivate")).toBeVisible();
  await signInOn(handheld, picker);
});

test("deactivating a lead names their unassigned tasks, reports and team, and leads to each", async ({
  company: { admin, lead },
  device,
}) => {
  await lead.post("/tasks", { title: "Find the pallet jack" });
  await admin.post("/tasks", { title: "Order shrink wrap" });
  const page = await device(admin);
  await page.goto(`/app/admin/users/${lead.id}`);
  await button(page, "Deactivate").click();
  await expect(page.getByRole("dialog")).toContainText(
    /1 unassigned task .*2 direct reports will need a new manager.*Picking will need a new lead/s
  );
  await button(page.getByRole("dialog"), "Deactivate").click();
  await button(page, /^Made 1 unassigned task, Give/).click();
  await expect(page.getByText("Find the pallet jack").last()).toBeVisible();
  await expect(page.getByText("Order shrink wrap").filter({ visible: true })).toHaveCount(0);
  await button(page, "Back").click();
  await button(page, /^2 direct reports/).click();
  await expect(page.getByRole("button", { name: /, Senior Picker/ })).toHaveText([/Carl/, /Pia/]);

  await page.goto("/app/admin/teams");
  await button(page, "Picking, No lead: Lena Lead is deactivated").click();
  await expect(page.getByRole("dialog")).toContainText(/Members.*Carl Colleague.*Pia Picker/);
});

test("a Superadmin sees that someone is locked out, and lets them in", async ({
  company: { admin, picker },
  device,
}) => {
  const guess = () => picker.send("POST", "/auth/login", { email: picker.email, password: "?" });
  while ((await guess()).status !== 429);
  const page = await device(admin);
  await page.goto(`/app/admin/users/${picker.id}`);
  await expect(page.getByText(/^Locked until/)).toBeVisible();
  await button(page, "Unlock").click();
  await expect(page.getByText(/^Locked until/)).toBeHidden();
  await device(picker);
});

test("an edit names who is in its way, waits for a connection and undoes nobody else's", async ({
  company: { admin, lead },
  device,
}) => {
  const page = await device(admin);
  await page.goto(`/app/admin/users/${lead.id}`);
  await page.getByRole("radio", { name: "Senior Picker" }).click();
  await button(page, "Save").click();
  await expect(page.getByText(/would not outrank Carl Colleague.*Pia Picker/)).toBeVisible();

  await admin.patch(`/admin/users/${lead.id}`, { displayName: "Lena Renamed" });
  await page.getByRole("radio", { name: "Supervisor" }).click();
  await pick(page, "Manager", "Amir Area");
  await page.context().setOffline(true);
  await expect(page.getByText("Admin needs a connection")).toBeVisible();
  await button(page, "Save").click();
  await expect(page.getByText("Can't reach the server")).toBeVisible();
  await expect(page.getByText("Offline", { exact: true })).toBeVisible();
  await expect(page.getByText("changes will sync")).toBeHidden();
  await page.context().setOffline(false);
  await button(page, "Save").click();
  await expect(page.getByText("Lena Renamed was saved")).toBeVisible();
  expect(await lead.get("/me")).toMatchObject({ role: 4, manager: { displayName: "Amir Area" } });
});

test("a Superadmin who steps down loses Admin at once", async ({ company, device }) => {
  const { admin, otherPicker } = company;
  await admin.patch(`/admin/users/${otherPicker.id}`, { role: 1, managerId: null });
  const page = await device(otherPicker);
  await openAdmin(page, "Users");
  await page.getByRole("searchbox").fill("pat");
  await button(page, /^Pat Packer,/).click();
  await page.getByRole("radio", { name: "Supervisor" }).click();
  await button(page, "Save").click();
  await expect(button(page, "Change password")).toBeVisible();
  await expect(button(page, /^Admin,/)).toBeHidden();
});

test("a team's creation and change are in the audit log, by actor, entity and date", async ({
  company,
  device,
}) => {
  const page = await device(company.admin);
  await openAdmin(page, "Teams");
  await button(page, "New team").click();
  await field(page, "Name").fill("Returns");
  await button(page, "Create team").click();
  await button(page, "Returns, No lead").click();
  await field(page, "Name").fill("Goods back");
  await pick(page, "Lead", "Otto Other");
  await expectAccessible(page);
  await button(page, "Save").click();
  await expect(button(page, "Goods back, Led by Otto Other")).toBeVisible();

  await company.lead.post("/tasks", { title: "Count aisle 4" });
  await button(page, "Back").click();
  await button(page, /^Audit log,/).click();
  const entries = page
    .getByText(/^(Administrator|Lena Lead) (created|changed|signed)/)
    .filter({ visible: true });
  await expect(page.getByText("Was: Returns")).toBeVisible();
  await expectAccessible(page);

  await button(page, "Show only Goods back").click();
  await expect(entries).toHaveText([/changed the team “Goods back”/, /created the team “Returns”/]);
  await button(page, "Stop showing only Goods back").click();
  await pick(page, "Actor", "Lena Lead");
  await expect(entries).toHaveText([/created the task/, "Lena Lead signed in"]);
  await pick(page, "Entity", "Tasks");
  await pick(page, "Date", "Last 7 days");
  await expect(entries).toHaveText([/created the task/]);

  await button(page, /^Date:/).click();
  await page.getByLabel("Until").fill("2020-01-31T09:00");
  await expect(page.getByText("The end is before the start")).toBeVisible();
  await page.getByLabel("From").fill("2020-01-01T09:00");
  await button(page, "Show these dates").click();
  await button(page, "Clear filters").click();
  await expect(page.getByText("Was: Returns")).toBeVisible();
});

test("a picker of people holds a screenful of a long list, and searches all of it", async ({
  company: { admin },
  device,
}) => {
  await Promise.all(
    Array.from({ length: 60 }, (_, number) =>
      admin.post("/admin/users", {
        email: `lead${number}@example.test`,
        displayName: `Lead ${String(number).padStart(2, "0")}`,
        role: 5,
        password: "a test password",
      })
    )
  );
  const page = await device(admin);
  await page.goto("/app/admin/users/new");
  await button(page, /^Manager:/).click();
  const options = page.getByRole("dialog").getByRole("radio");
  await expect(options.filter({ hasText: "Lead 00" })).toBeVisible();
  expect(await options.count()).toBeLessThan(30);
  await page.getByRole("searchbox").fill("lead 59");
  await expect(options).toHaveText([/Lead 59/]);
  await options.click();
  await expect(button(page, "Manager: Lead 59")).toBeVisible();
});

test("a new site's Superadmin is led to adding people", async ({ device }) => {
  const page = await device(ADMIN);
  await button(page, "Add people").click();
  await button(page, "New user").click();
  await button(page, /^Team:/).click();
  await expect(page.getByText("None to choose from yet")).toBeVisible();
  await page.getByRole("dialog").getByRole("searchbox").fill("dock");
  await expect(page.getByText("No match")).toBeVisible();
});
