import { readFileSync, readdirSync } from "node:fs";
import { PASSWORD } from "../test/support/client";
import { expect, signInOn, test } from "./support/fixtures";
import { button, cutCalls, expectTiles, field, taskRow, tile, words } from "./support/taskSteps";

test("acceptance check 2: the sign-in screen offers no way to register", async ({ device }) => {
  const page = await device();
  await expect(button(page, "Sign in")).toBeVisible();
  await page.waitForLoadState("networkidle");

  await expect(page.getByRole("button")).toHaveCount(3);
  for (const name of ["Show what is typed", "Forgot password"]) {
    await expect(button(page, name)).toBeVisible();
  }
  await expect(page.getByRole("link")).toHaveCount(0);
  await expect(page.getByText(/sign.?up|register|create|sample/i)).toHaveCount(0);
});

test("a refused sign-in says why and keeps what was typed, and a sloppy email still works", async ({
  company,
  device,
}) => {
  const page = await device();
  await field(page, "Email").fill("pia");
  await field(page, "Password").fill("not her password");
  await button(page, "Sign in").click();
  await expect(page.getByRole("alert")).toContainText("Enter an email address");

  await field(page, "Email").fill(` ${company.picker.email.toUpperCase()} `);
  await button(page, "Sign in").click();
  await expect(page.getByRole("alert")).toContainText(/email or password/i);

  const mend = await cutCalls(page);
  await field(page, "Password").fill(PASSWORD);
  await button(page, "Sign in").click();
  await expect(page.getByRole("alert")).toContainText("Can't reach the server");
  await mend();
  await field(page, "Password").press("Enter");
  await expect(page.getByText(/^Good \w+, Pia ·/)).toBeVisible();
});

test("on a shared handheld the next person sees none of the last one's rows or drafts", async ({
  company,
  device,
}) => {
  const { lead, otherLead } = company;
  await lead.post("/tasks", { title: "Write up the rota", assigneeId: lead.id });
  const page = await device(lead);
  const handTo = async person => {
    await button(page, "Back").click();
    await button(page, "Profile").click();
    await button(page, "Sign out").click();
    await expect(field(page, "Email")).toHaveValue("");
    await signInOn(page, person);
  };
  await expect(taskRow(page, "Write up the rota")).toBeVisible();
  await button(page, "New task").click();
  await field(page, "Title").fill("A word with Pia");

  await handTo(otherLead);
  await expectTiles(page, { "My tasks": 0 });
  await expect(page.getByText("Write up the rota")).toHaveCount(0);
  await button(page, "New task").click();
  await expect(field(page, "Title")).toHaveValue("");

  await handTo(lead);
  await button(page, "New task").click();
  await expect(field(page, "Title")).toHaveValue("A word with Pia");
  await button(page, "Discard").click();
  await expect(field(page, "Title")).toHaveValue("");
  await page.reload();
  await expect(field(page, "Title")).toHaveValue("");
});

test("the demo's code is in the demo's build alone", () => {
  const callsDemo = folder =>
    readdirSync(folder, { recursive: true })
      .filter(name => name.endsWith(".js"))
      .some(name => readFileSync(`${folder}/${name}`, "utf8").includes("/demo/"));
  expect(["dist/web", "dist/demo"].map(callsDemo)).toEqual([false, true]);
});

test.describe("the demo", () => {
  test.use({ serverOptions: { command: "demo" } });

  const samplePerson = (page, name) => page.getByRole("button", { name });

  async function simulate(page, fault) {
    await button(page, "Profile").click();
    await page.getByRole("button", { name: fault }).click();
  }

  test("offers its sign-ins, and simulates the 403 and both kinds of 401", async ({ device }) => {
    const page = await device();
    await samplePerson(page, "deactivated").click();
    await expect(words(page, "Account disabled, contact your administrator")).toBeInViewport();

    await samplePerson(page, "Priya Nair").click();
    await expect(tile(page, "Overdue")).toBeVisible();
    const refreshes = [];
    page.on("response", answer => {
      if (answer.url().endsWith("/auth/refresh")) refreshes.push(answer.status());
    });
    await simulate(page, "Expired token");
    await expect.poll(() => refreshes).toEqual([200]);
    await button(page, "Dismiss").click();
    await button(page, "Back").click();

    await simulate(page, "Refused refresh");
    await expect(words(page, "Your sign-in has ended. Sign in again to carry on.")).toBeVisible();
    expect(refreshes).toEqual([200, 401]);
  });

  test("simulates a time-out, which keeps the person signed in with their counts", async ({
    device,
  }) => {
    const page = await device();
    await samplePerson(page, "Tom Becker").click();
    const myTasks = await tile(page, "My tasks").getAttribute("aria-label");

    await simulate(page, "Time-out");

    await expect(words(page, "Offline – changes will sync")).toBeVisible({ timeout: 25_000 });
    await button(page, "Back").click();
    await expect(tile(page, "My tasks")).toHaveAccessibleName(myTasks);
  });
});
