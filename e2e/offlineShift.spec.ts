import { expect, test } from "./support/fixtures";
import { untilSaved } from "./support/storage";
import { assignTo, button, cutCalls, openTask, taskRow, words } from "./support/taskSteps";

const BANNER = "Offline – changes will sync";
const yesterday = () => new Date(Date.now() - 86_400_000).toISOString();

test("a lead who has opened many tasks can still hand one to a picker offline", async ({
  company: { lead, picker, colleague },
  device,
}) => {
  const tasks = [];
  for (let n = 10; n < 34; n++) {
    tasks.push(await lead.post("/tasks", { title: `Bay ${n}`, assigneeId: picker.id }));
  }
  const [desk, handheld] = await Promise.all([device(lead), device(colleague)]);
  await untilSaved(desk, { assignees: colleague.displayName });
  await desk.goto("/app/tasks");
  for (const { title } of tasks) {
    await taskRow(desk, title).click();
    await expect(desk.getByRole("heading", { name: title })).toBeVisible();
    await desk.goBack();
  }

  await desk.context().setOffline(true);
  await expect(desk.getByText(BANNER)).toBeVisible();
  await taskRow(desk, "Bay 33").click();
  await button(desk, "Edit").click();
  await assignTo(desk, colleague);
  await button(desk, "Save changes").click();
  await expect(desk.getByText("1 edit waiting")).toBeVisible();

  await desk.context().setOffline(false);
  await expect(taskRow(handheld, "Bay 33")).toBeVisible();
});

test("a lead who never opened Tasks has the team's tasks offline, and no false all-clear", async ({
  company: { supervisor, lead, picker },
  device,
}) => {
  const late = title =>
    supervisor.post("/tasks", { title, assigneeId: picker.id, dueAt: yesterday() });
  await late("Count aisle 4");
  const started = await late("Wrap pallets");
  const [desk, handheld] = await Promise.all([device(lead), device(picker)]);
  await openTask(handheld, started);
  await handheld.getByRole("button", { name: "Start" }).click();
  await untilSaved(desk, { visible: "in_progress", overview: picker.displayName });
  await cutCalls(desk);
  await desk.routeWebSocket(/live/, socket => socket.close());

  await desk.goto("/app/tasks");
  await expect(desk.getByText(BANNER)).toBeVisible();
  await expect(taskRow(desk, "Count aisle 4")).toBeVisible();
  await expect(taskRow(desk, "Wrap pallets")).toContainText("In progress");
  await desk.getByText("Finished", { exact: true }).click();
  await expect(words(desk, "Not available offline")).toBeVisible();

  await desk.goto("/app/team");
  await desk.getByRole("button", { name: `${picker.displayName}: 2 overdue` }).click();
  await expect(desk.getByRole("heading", { name: "2 tasks" })).toBeVisible();
  await expect(taskRow(desk, "Count aisle 4")).toBeVisible();
});

test("a comment written offline does not hide that earlier ones are still to load", async ({
  company: { lead, picker },
  device,
}) => {
  const task = await lead.post("/tasks", { title: "Count bays", assigneeId: picker.id });
  const [desk, handheld] = await Promise.all([device(lead), device(picker)]);
  const comment = async (page, text) => {
    await page.getByRole("textbox", { name: /comment/i }).fill(text);
    await button(page, "Send").click();
  };
  await openTask(desk, task);
  await comment(desk, "Do not count bay 3");
  await untilSaved(handheld, { own: task.title });
  const mend = await cutCalls(handheld);

  await openTask(handheld, task);
  await comment(handheld, "Starting now");
  await expect(handheld.getByText("1 edit waiting")).toBeVisible();
  await expect(words(handheld, "Starting now")).toBeVisible();
  await expect(words(handheld, "Offline: comments will load later.")).toBeVisible();

  await mend();
  await expect(words(handheld, "Do not count bay 3")).toBeVisible();
  await expect(words(desk, "Starting now")).toBeVisible();
});
