import { expect } from "./fixtures";
import { button } from "./taskSteps";

export const hoursAgo = hours => new Date(Date.now() - hours * 3_600_000).toISOString();
export const give = (giver, person, title, more = {}) =>
  giver.post("/tasks", { title, assigneeId: person.id, ...more });
export const radio = (page, name) => page.getByRole("radio", { name, exact: true });
export const personRow = (page, name = "[^:,]+") =>
  button(page, new RegExp(`^${name}, (Senior Picker|Team Lead|Supervisor)`));
export const taskRows = page => button(page, / priority$/);

export async function openTeam(device, person, options?) {
  const page = await device(person, options);
  await page.getByRole("tab", { name: "Team" }).click();
  await expect(button(page, /^Total: .* open$/)).toBeVisible();
  return page;
}

export function namesTopDown(page) {
  return personRow(page).evaluateAll(all =>
    all
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map(row => row.ariaLabel.split(",")[0])
  );
}

/** Pickers who have never signed in, which is quicker than hiring them. */
export function addPickers(admin, manager, names) {
  const fields = { password: "long enough", role: 6, managerId: manager.id };
  return Promise.all(
    names.map((displayName, n) =>
      admin.post("/admin/users", { ...fields, displayName, email: `extra${n}@example.test` })
    )
  );
}
