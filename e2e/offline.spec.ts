import { expect, expectAccessible, signInOn, test } from "./support/fixtures";
import { button, cutCalls, field, openTask, taskRow } from "./support/taskSteps";

const BANNER = "Offline – changes will sync";

test("acceptance check 7: a task finished offline is done on a second device after reconnecting", async ({
  company: { lead, picker },
  device,
}) => {
  const task = await lead.post("/tasks", { title: "Count aisle 4", assigneeId: picker.id });
  const [handheld, desk] = await Promise.all([device(picker), device(lead)]);
  await desk.goto(`/app/task/${task.id}`);
  await expect(desk.getByText("Open", { exact: true })).toBeVisible();
  await handheld.getByLabel("My tasks: 1").click();
  const finish = handheld.getByRole("button", { name: "Done: Count aisle 4" }).last();
  await expect(finish).toBeVisible();

  await handheld.context().setOffline(true);
  await finish.click();
  await expect(handheld.getByText(BANNER)).toBeVisible();
  await expect(handheld.getByText("1 edit waiting")).toBeVisible();
  await expect(finish).toBeHidden();
  await expectAccessible(handheld);
  expect((await lead.get(`/tasks/${task.id}`)).status).toBe("open");

  await handheld.context().setOffline(false);
  await expect(desk.getByText("Done", { exact: true })).toBeVisible();
  await expect(handheld.getByText(BANNER)).toBeHidden();
});

test("with only the API out of reach, a reload keeps the tasks and the queue, and a refusal is shown", async ({
  company: { lead, picker },
  device,
}) => {
  const task = await lead.post("/tasks", { title: "Wrap pallets", assigneeId: picker.id });
  const handheld = await device(picker);
  await handheld.waitForFunction(() => JSON.stringify(localStorage).includes("cursor"));
  const isApi = url => !url.pathname.startsWith("/app");
  await handheld.route(isApi, route => route.abort());
  await handheld.routeWebSocket(/live/, socket => socket.close());

  await handheld.goto(`/app/task/${task.id}`);
  await handheld.getByRole("textbox", { name: /comment/i }).fill("Film has run out");
  await handheld.getByRole("button", { name: "Send", exact: true }).click();
  await expect(handheld.getByText("1 edit waiting")).toBeVisible();
  await handheld.reload();
  await expect(handheld.getByText("1 edit waiting")).toBeVisible();
  await expect(handheld.getByText("Film has run out")).toBeVisible();

  await lead.delete(`/tasks/${task.id}`);
  await handheld.unroute(isApi);
  await expect(handheld.getByText(/^Not saved: Comment on “Wrap pallets”/)).toBeVisible();
  await handheld.getByRole("button", { name: "Review" }).click();
  await expect(handheld.getByRole("dialog").getByText("Film has run out")).toBeVisible();
  await expectAccessible(handheld);
});

test("an edit that the server keeps failing on can be skipped, and those behind it then go", async ({
  company: { lead, picker },
  device,
}) => {
  const task = await lead.post("/tasks", { title: "Label bay 2", assigneeId: picker.id });
  const handheld = await device(picker);
  await handheld.route(/comments$/, route =>
    route.request().method() === "POST"
      ? route.fulfill({ status: 500, json: { code: "fault", message: "Something broke" } })
      : route.fallback()
  );
  await handheld.goto(`/app/task/${task.id}`);
  await handheld.getByRole("textbox", { name: /comment/i }).fill("Printer is jammed");
  await handheld.getByRole("button", { name: "Send", exact: true }).click();
  await handheld.getByRole("button", { name: "Start" }).click();
  await expect(handheld.getByText("2 edits waiting")).toBeVisible();
  expect((await lead.get(`/tasks/${task.id}`)).status).toBe("open");

  await handheld.getByRole("button", { name: "Skip edit" }).click();
  await expect(handheld.getByText(/^Comment on “Label bay 2”/)).toBeVisible();
  await handheld.getByRole("button", { name: "Skip it" }).click();
  await expect.poll(async () => (await lead.get(`/tasks/${task.id}`)).status).toBe("in_progress");
  await expect(handheld.getByText("Server trouble")).toBeHidden();
  await handheld.getByRole("button", { name: "Review" }).click();
  await expect(handheld.getByRole("dialog").getByText("Printer is jammed")).toBeVisible();
});

test("an edit left in a closed tab is sent by the other tab, before that tab's own", async ({
  company: { lead, picker },
  device,
}) => {
  const task = await lead.post("/tasks", { title: "Label bay 2", assigneeId: picker.id });
  const first = await device(lead);
  const second = await first.context().newPage();
  await second.goto("/app");
  await signInOn(second, lead);
  const rename = async (page, title) => {
    await button(page, "Edit").click();
    await field(page, "Title").fill(title);
    await button(page, "Save changes").click();
  };
  for (const page of [first, second]) await openTask(page, task);

  const mend = await cutCalls(first.context());
  await rename(first, "Older title");
  await expect(second.getByText("1 edit waiting")).toBeVisible();
  await first.close();
  await rename(second, "Newer title");
  await mend();

  const titles = async () =>
    (await lead.all(`/tasks/${task.id}/history`)).map(entry => entry.after.title);
  await expect.poll(titles).toEqual(["Newer title", "Older title", "Label bay 2"]);
});

test("on Wi-Fi that hangs, a picker's own tasks show without waiting for the server", async ({
  company: { lead, picker },
  device,
}) => {
  await lead.post("/tasks", { title: "Wrap pallets", assigneeId: picker.id });
  const handheld = await device(picker);
  await handheld.waitForFunction(() => JSON.stringify(localStorage).includes("cursor"));
  await handheld.route(/\/tasks\?/, () => {});
  await button(handheld, "My tasks: 1").click();
  await expect(handheld.getByRole("heading", { name: "1 task" })).toBeVisible();
  await expect(taskRow(handheld, "Wrap pallets")).toBeVisible();
  expect(await handheld.getByText(BANNER).count()).toBe(0);
});
