import AxeBuilder from "@axe-core/playwright";
import { test as base, expect } from "@playwright/test";
import { PASSWORD, buildCompany } from "../../test/support/client";
import { BUILT, spawnServer } from "../../test/support/serverProcess";

export { expect };

/** Each test gets its own built server, and as many separate browsers as it asks for. */
export const test = base.extend({
  /** Set with `test.use`, such as `{ command: "demo" }` or `{ env: { … } }`. */
  serverOptions: [{}, { option: true }],

  server: async ({ serverOptions }, use) => {
    const server = await spawnServer({ program: BUILT, ...serverOptions });
    await use(server);
    await server.discard();
  },

  company: async ({ server }, use) => use(await buildCompany(server.url)),

  /** `device(person)` is signed in and on the Dashboard; `device()` is at the sign-in screen. */
  device: async ({ browser, server }, use) => {
    const contexts = [];
    const crashes = [];
    await use(async (person?, options = {}) => {
      const context = await browser.newContext({ baseURL: server.url, ...options });
      contexts.push(context);
      const page = await context.newPage();
      page.on("pageerror", error => crashes.push(error.message));
      await page.goto("/app");
      if (person) await signInOn(page, person);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(crashes).toEqual([]);
  },
});

export async function signInOn(page, { email, password = PASSWORD }) {
  await page.getByLabel("Email", { exact: true }).fill(email);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await page.getByRole("button", { name: "Sign in", exact: true }).click();
  await expect(page.getByLabel("Password", { exact: true })).toBeHidden();
}

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === "serious" || impact === "critical");
  expect(serious.map(({ id, nodes }) => [id, nodes.map(node => node.html)])).toEqual([]);
}
