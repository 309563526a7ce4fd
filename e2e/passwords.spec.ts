import { readFileSync, readdirSync } from "node:fs";
import { PASSWORD } from "../test/support/client";
import { openMailbox } from "../test/support/mailbox";
import { expect, expectAccessible, signInOn, test } from "./support/fixtures";
import { button } from "./support/taskSteps";

const NEW_PASSWORD = "a brand new password";

const mailTest = test.extend({
  // eslint-disable-next-line no-empty-pattern
  mailbox: async ({}, use) => {
    const mailbox = await openMailbox();
    await use(mailbox);
    await mailbox.close();
  },
  serverOptions: ({ mailbox }, use) =>
    use({ env: { SMTP_URL: mailbox.url, PUBLIC_URL: "https://tasks.example.test" } }),
});

async function askForLink(page, email) {
  await button(page, "Forgot password").click();
  await expect(button(page, "Send reset link")).toBeVisible();
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await button(page, "Send reset link").click();
  await expect(page.getByRole("heading", { name: "Check your email" })).toBeVisible();
}

async function choosePassword(page) {
  await page.getByLabel("New password").fill(NEW_PASSWORD);
  await button(page, "Save password").click();
}

mailTest(
  "a mailed link sets a password once, in a browser where somebody else is signed in",
  async ({ company: { picker, lead }, device, mailbox }) => {
    const handheld = await device();
    await askForLink(handheld, " Pia.Picker@example.test");
    await expectAccessible(handheld);
    await expect.poll(() => mailbox.letters.length).toBe(1);
    const [{ link, token }] = mailbox.letters;
    const path = link.replace("https://tasks.example.test", "");

    const desk = await device(lead);
    const requests = [];
    desk.on("request", request => requests.push([request.url().split("#")[0], request.headers()]));
    await desk.goto(path);
    await expect(desk.getByText(`For Pia Picker, ${picker.email}`)).toBeVisible();
    await expectAccessible(desk);
    await choosePassword(desk);
    await expect(desk.getByRole("heading", { name: "Password changed" })).toBeVisible();
    await button(desk, "Continue as Lena Lead").click();
    await expect(button(desk, "Profile")).toBeVisible();
    expect(JSON.stringify(requests)).not.toContain(token);

    await handheld.goto(path);
    await expect(handheld.getByText("This link has expired or was already used")).toBeVisible();
    await expect(handheld.getByLabel("New password")).toBeHidden();
    await button(handheld, "Back to sign-in").click();
    await signInOn(handheld, { email: picker.email, password: NEW_PASSWORD });
  }
);

test("with no SMTP server, Forgot password says to ask an administrator", async ({ device }) => {
  const page = await device();
  await button(page, "Forgot password").click();
  await expect(page.getByText("Ask your administrator to set a new password")).toBeVisible();
  await expect(button(page, "Send reset link")).toBeHidden();
});

test("Profile changes the password, the toggles and the theme, and signs out", async ({
  company: { picker },
  device,
}) => {
  const page = await device(picker);
  await button(page, "Profile").click();
  await page.getByRole("switch", { name: "Reminders" }).click();
  await page.getByRole("radio", { name: "Dark" }).click();
  await expect.poll(async () => (await picker.get("/me")).pushReminders).toBe(false);
  await expect(page.getByText(/Admin|Simulate a fault/)).toHaveCount(0);
  await expectAccessible(page);

  await button(page, "Change password").click();
  await page.getByLabel("Current password").fill("a wrong guess");
  await choosePassword(page);
  await expect(page.getByText("That is not your current password")).toBeVisible();
  await page.getByLabel("Current password").fill(PASSWORD);
  await button(page, "Save password").click();
  await expect(page.getByText("Password changed")).toBeVisible();

  await page.reload();
  await expect(page.getByRole("switch", { name: "Reminders" })).not.toBeChecked();
  await expect(page.getByRole("radio", { name: "Dark" })).toBeChecked();
  await button(page, "Sign out").click();
  await signInOn(page, { email: picker.email, password: NEW_PASSWORD });
});

test.describe("the demo", () => {
  test.use({ serverOptions: { command: "demo" } });

  test("writes its mail to a folder, and simulates faults from Profile", async ({
    server,
    device,
  }) => {
    const email = /Tom Becker\s+(\S+)/.exec(server.output)[1];
    const folder = /Mail is written to (.+)/.exec(server.output)[1];
    const page = await device();
    await askForLink(page, email);
    await expect(async () => {
      const letter = readFileSync(`${folder}/${readdirSync(folder)[0]}`, "utf8");
      await page.goto(/^http\S+/m.exec(letter)[0]);
    }).toPass();
    await choosePassword(page);
    await button(page, "Back to sign-in").click();
    await signInOn(page, { email, password: NEW_PASSWORD });

    await button(page, "Profile").click();
    const refreshed = page.waitForResponse("**/auth/refresh");
    await page.getByRole("button", { name: /^Expired token/ }).click();
    expect((await refreshed).status()).toBe(200);
    await page.getByRole("button", { name: /^Refused refresh/ }).click();
    await expect(page.getByText("Your sign-in has ended")).toBeVisible();
  });
});
