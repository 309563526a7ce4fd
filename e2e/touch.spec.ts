import { expect, test } from "./support/fixtures";
import { button, taskRow } from "./support/taskSteps";

async function openTasks(device, { lead, picker }, count) {
  for (let n = 0; n < count; n++)
    await lead.post("/tasks", { title: `Bay ${n}`, assigneeId: picker.id });
  const page = await device(lead, { hasTouch: true });
  // Nothing has then been focused by a mouse, as on a handheld that stays signed in.
  await page.goto("/app/tasks");
  await expect(taskRow(page, "Bay 3")).toBeVisible();
  return page;
}

/** Plays a touch in the page, and says whether the app took it in place of the browser. */
function touch(control, { drift = 0, afterScroll = false } = {}) {
  return control.evaluate(
    (target, { drift, afterScroll }) => {
      const at = clientX => [new Touch({ identifier: 1, target, clientX, clientY: 300 })];
      const usual = { bubbles: true, cancelable: true };
      const events = [
        ...(afterScroll ? [new Event("scroll")] : []),
        new TouchEvent("touchstart", { ...usual, touches: at(99), changedTouches: at(99) }),
        new TouchEvent("touchend", { ...usual, changedTouches: at(99 + drift) }),
      ];
      for (const event of events) target.dispatchEvent(event);
      return events.at(-1).defaultPrevented;
    },
    { drift, afterScroll }
  );
}

test("a finger presses as it lifts, unless it has slid or came to stop a scroll", async ({
  company,
  device,
}) => {
  const page = await openTasks(device, company, 4);
  const row = taskRow(page, "Bay 3");
  expect(await touch(row, { drift: 40 })).toBe(false);
  expect(await touch(row, { afterScroll: true })).toBe(false);
  await expect(page).toHaveURL(/tasks$/);

  await expect.poll(() => touch(row)).toBe(true);
  await expect(button(page, "Edit")).toBeVisible();
});

test("a finger leaves the focus ring to the keyboard, and its tap ends the editing of a field", async ({
  company,
  device,
}) => {
  const page = await openTasks(device, company, 4);
  const isRinged = () =>
    page.evaluate(() => {
      const { outlineWidth, outlineStyle } = getComputedStyle(document.activeElement);
      return outlineWidth !== "0px" && outlineStyle !== "none";
    });
  await button(page, /^Priority: /).tap();
  await expect(page.locator("[role=dialog]:focus-within")).toBeVisible();
  expect(await isRinged()).toBe(false);
  await page.getByRole("radio", { name: "Medium" }).tap();
  await expect(page.getByRole("dialog")).toBeHidden();
  expect(await isRinged()).toBe(false);

  await button(page, /^Priority: /).press("a");
  expect(await isRinged()).toBe(true);

  const search = page.getByLabel("Search tasks");
  await search.tap();
  await expect(search).toBeFocused();
  await button(page, "Move tasks").tap();
  await expect(page.getByRole("checkbox").first()).toBeVisible();
  await expect(search).not.toBeFocused();
});
