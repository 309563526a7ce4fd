import { expect, expectAccessible, signInOn, test } from "./support/fixtures";
import { smallHours } from "./support/smallHours";
import {
  assignTo,
  button,
  expectTiles,
  field,
  openTask,
  taskRow,
  tile,
  words,
} from "./support/taskSteps";

const TITLE = "Recount aisle 14";

test("a lead assigns a task, the picker finishes it, and another team's lead finds no trace", async ({
  company,
  device,
}) => {
  const lead = await device(company.lead, { timezoneId: smallHours().timezoneId });
  const picker = await device(company.picker);
  const refused = [];
  for (const page of [lead, picker]) {
    page.on("response", answer => answer.status() >= 400 && refused.push(answer.url()));
  }
  await expectTiles(picker, { "My tasks": 0, "High priority": 0 });

  await button(lead, "New task").click();
  await field(lead, "Title").fill(`  ${TITLE} `);
  await assignTo(lead, company.picker);
  await lead.getByRole("radio", { name: "High" }).click();
  await lead.getByRole("radio", { name: "Tomorrow" }).click();
  await button(lead, "Create task").click();
  await expect(lead.getByRole("heading", { name: TITLE })).toBeVisible();
  await expect(words(lead, "Due tomorrow 17:00")).toBeVisible();
  await expect(words(lead, "Assignee · Picking")).toBeVisible();

  await expectTiles(picker, { "My tasks": 1, "High priority": 1, Overdue: 0 });
  await tile(picker, "My tasks").click();
  await taskRow(picker, TITLE).click();
  await button(picker, "Start").click();
  await field(picker, "Add a comment").fill("Two short in <b>bin C</b>");
  await button(picker, "Send").click();
  await expect(field(picker, "Add a comment")).toHaveValue("");
  await button(picker, "Mark done").click();

  await expect(words(lead, "Status: from In progress to Done")).toBeVisible();
  await expect(words(lead, "Status: from Open to In progress")).toBeVisible();
  await expect(lead.getByText("Pia Picker changed this task")).toHaveCount(2);
  await expect(lead.getByText("Lena Lead created this task")).toBeVisible();
  await expect(words(lead, "Two short in <b>bin C</b>")).toBeVisible();
  expect(refused).toEqual([]);

  const stranger = await device(company.otherLead);
  await stranger.goto("/app/task/list?q=aisle");
  await expect(words(stranger, "No tasks here")).toBeVisible();
  await stranger.goto(lead.url());
  await expect(words(stranger, "Task not found")).toBeVisible();
  await expect(stranger.getByText(TITLE)).toHaveCount(0);
});

test("from the Dashboard a picker finishes a task in two taps", async ({ company, device }) => {
  const task = await company.lead.post("/tasks", { title: TITLE, assigneeId: company.picker.id });
  const page = await device(company.picker);

  await tile(page, "My tasks").click();
  await button(page, `Done: ${TITLE}`).click();

  await expect.poll(() => company.lead.get(`/tasks/${task.id}`)).toMatchObject({ status: "done" });
});

test("acceptance check 4: a picker's assignee list holds only themselves, and no screen of theirs is refused a call", async ({
  company,
  device,
}) => {
  const task = await company.lead.post("/tasks", { title: TITLE, assigneeId: company.picker.id });
  const page = await device();
  const refused = [];
  page.on("response", answer => answer.status() >= 400 && refused.push(answer.url()));
  await signInOn(page, company.picker);

  await taskRow(page, TITLE).click();
  await expect(button(page, "Reassign")).toBeHidden();
  await button(page, "More actions").click();
  await expect(button(page, "Cancel task")).toBeVisible();
  await expect(button(page, "Delete task")).toBeHidden();
  await button(page, "Close").click();
  await button(page, "Edit").click();
  await button(page, "Assignee: Pia Picker").click();
  await expect(page.getByRole("dialog").getByRole("radio")).toHaveText([/Pia Picker \(you\)/]);

  await page.goto("/app/task/new");
  await expectTiles(page, { "My tasks": 1 });
  await expect(button(page, "New task")).toBeHidden();
  await company.picker.patch(`/tasks/${task.id}`, { status: "done" });
  await openTask(page, task);
  await expect(words(page, "Done")).toBeVisible();
  await expect(button(page, "Reopen")).toBeHidden();
  expect(refused).toEqual([]);
});

test("acceptance check 12: a write to the audit log from a signed-in page is rejected", async ({
  company,
  device,
}) => {
  const page = await device();
  const calling = page.waitForRequest("**/dashboard");
  await signInOn(page, company.admin);
  const { authorization } = (await calling).headers();
  const before = await company.admin.all("/audit");

  const statuses = await page.evaluate(
    async ({ authorization, entry }) => {
      const headers = { authorization, "content-type": "application/json" };
      const body = JSON.stringify({ ...entry, action: "task.create" });
      const writes = ["POST", "PUT", "PATCH", "DELETE"].flatMap(method =>
        ["/audit", `/audit/${entry.id}`].map(path => fetch(path, { method, headers, body }))
      );
      const answers = await Promise.all([fetch("/audit", { headers }), ...writes]);
      return answers.map(answer => answer.status);
    },
    { authorization, entry: before[0] }
  );

  expect(statuses).toEqual([200, ...Array(8).fill(404)]);
  expect(await company.admin.all("/audit")).toEqual(before);
});

test("a lead reassigns, blocks, finishes, reopens, cancels and deletes from Task detail", async ({
  company,
  device,
}) => {
  const { lead, picker, colleague } = company;
  const task = await lead.post("/tasks", { title: TITLE, assigneeId: picker.id });
  const page = await device(lead);
  const fromMenu = async label => {
    await button(page, "More actions").click();
    await button(page, label).click();
  };
  await openTask(page, task);

  await button(page, "Reassign").click();
  await field(page, "Search people").fill(" CARL ");
  await expect(page.getByRole("radio")).toHaveText([/Carl Colleague/]);
  await page.getByRole("radio").click();
  await expect(words(page, `Assignee: from Pia Picker to ${colleague.displayName}`)).toBeVisible();

  await fromMenu("Mark blocked");
  await button(page, "Save the reason").click();
  await expect(words(page, "Tap a reason above, or type one")).toBeVisible();
  await field(page, "Another reason").fill(" Scanner is flat ");
  await page.keyboard.press("Enter");
  await expect(words(page, "“Scanner is flat”")).toBeVisible();
  await expect(button(page, "Mark done")).toBeHidden();
  // The second tap lands on the button that has taken Resume's place.
  await button(page, "Resume").dblclick();
  await expect(words(page, "Status: from Blocked to In progress")).toBeVisible();
  expect(await lead.get(`/tasks/${task.id}`)).toMatchObject({ status: "in_progress" });
  await button(page, "Mark done").click();
  await button(page, "Dismiss").click();
  await button(page, "Reopen").click();
  await fromMenu("Cancel task");
  await button(page.getByRole("dialog", { name: /^Cancel/ }), "Cancel task").click();
  await expect(words(page, "Status: from Open to Cancelled")).toBeVisible();
  await expect(button(page, "Start")).toBeHidden();

  await fromMenu("Delete task");
  await button(page.getByRole("dialog", { name: /^Delete/ }), "Delete task").click();
  await expectTiles(page, { Overdue: 0 });
  await expect.poll(() => lead.all("/tasks")).toEqual([]);
});

for (const colorScheme of ["light", "dark"]) {
  test(`the core job's screens pass an accessibility scan in the ${colorScheme} theme`, async ({
    company,
    device,
  }) => {
    const { lead } = company;
    const fields = { title: TITLE, priority: "urgent", dueAt: "2020-01-01T09:00:00Z" };
    const task = await lead.post("/tasks", { ...fields, assigneeId: lead.id });
    await lead.patch(`/tasks/${task.id}`, { status: "in_progress" });
    await lead.post(`/tasks/${task.id}/comments`, { body: "Started at the far end" });
    const page = await device(undefined, { colorScheme });
    const scanOnce = async shown => {
      await expect(shown).toBeVisible();
      await expectAccessible(page);
    };

    await button(page, "Sign in").click();
    await scanOnce(words(page, "Password is required"));
    await signInOn(page, lead);
    await scanOnce(taskRow(page, TITLE));
    await taskRow(page, TITLE).click();
    await scanOnce(words(page, "Started at the far end"));
    await button(page, "Edit").click();
    await field(page, "Title").clear();
    await button(page, "Save changes").click();
    await scanOnce(words(page, "Title is required"));
    await button(page, "Assignee: Lena Lead").click();
    await scanOnce(page.getByRole("radio", { name: "Pia Picker" }));
  });
}
