import { expect } from "@playwright/test";

export const button = (page, name) => page.getByRole("button", { name, exact: true });
export const field = (page, label) => page.getByLabel(label, { exact: true });
/** Screens underneath the open one stay in the page, hidden. */
export const words = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true });
export const tile = (page, label) => page.getByRole("button", { name: new RegExp(`^${label}: `) });
export const taskRow = (page, title) => page.getByRole("button", { name: `${title}, ` });

export async function expectTiles(page, counts) {
  for (const [label, count] of Object.entries(counts)) {
    await expect(tile(page, label)).toHaveAccessibleName(`${label}: ${count}`);
  }
}

export async function assignTo(page, person) {
  await page.getByRole("button", { name: /^Assignee: / }).click();
  await page.getByRole("radio", { name: person.displayName }).click();
}

export async function openTask(page, task) {
  await page.goto(`/app/task/${task.id}`);
  await expect(page.getByRole("heading", { name: task.title })).toBeVisible();
}

/** Every call that the app makes, and none of its own files. */
const isCall = url => !url.pathname.startsWith("/app");

/** The server cannot be reached, but a reload still works. Returns how to mend it. */
export async function cutCalls(page) {
  await page.route(isCall, route => route.abort());
  return () => page.unroute(isCall);
}
