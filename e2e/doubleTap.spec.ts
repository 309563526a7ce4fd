import { expect, test } from "./support/fixtures";
import { button, field, openTask, taskRow } from "./support/taskSteps";

/** The touches carry their own times, so that a busy machine cannot draw them apart. */
async function doubleTap(page, control, firstResult) {
  await control.waitFor();
  const { x, y, width, height } = await control.boundingBox();
  const devtools = await page.context().newCDPSession(page);
  const start = Date.now() / 1000;
  const tapAt = async timestamp => {
    const touchPoints = [{ x: x + width * 0.75, y: y + height / 2 }];
    await devtools.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints, timestamp });
    await devtools.send("Input.dispatchTouchEvent", {
      type: "touchEnd",
      touchPoints: [],
      timestamp,
    });
  };
  await tapAt(start);
  await firstResult();
  await tapAt(start + 0.15);
}

test("a double tap on Save does not also finish the task that comes under the finger", async ({
  company: { lead, picker },
  device,
}) => {
  const task = await lead.post("/tasks", { title: "Count bay 2", assigneeId: picker.id });
  const page = await device(lead, { hasTouch: true });
  await openTask(page, task);
  await button(page, "Edit").tap();
  await field(page, "Title").fill("Count bay 3");
  await doubleTap(page, button(page, "Save changes"), () => button(page, "Mark done").waitFor());

  await button(page, "Start").tap();
  await expect
    .poll(() => lead.get(`/tasks/${task.id}`))
    .toMatchObject({ title: "Count bay 3", status: "in_progress" });
});

test("a double tap on a row's Done leaves the next row alone", async ({
  company: { lead },
  device,
}) => {
  for (const title of ["First", "Second"])
    await lead.post("/tasks", { title, assigneeId: lead.id });
  const page = await device(lead, { hasTouch: true });
  await page.getByRole("tab", { name: "Tasks" }).tap();
  await expect(button(page, "Move tasks")).toBeVisible();
  const done = button(page, "Done: First");
  await doubleTap(page, done, () => expect(done).toBeHidden());

  // For a moment, a row that has moved takes no finger.
  await expect(async () => {
    if (page.url().endsWith("/tasks")) await taskRow(page, "Second").tap();
    await expect(button(page, "Start")).toBeVisible({ timeout: 1000 });
  }).toPass();
});
