import { expect, expectAccessible, test } from "./support/fixtures";

/** Where each of these pieces of an element's text is drawn, from the left. */
function leftEdges(element, pieces) {
  return element.evaluate((node, pieces) => {
    const text = [...node.childNodes].find(child => child.textContent.includes(pieces[0]));
    return pieces.map(piece => {
      const range = document.createRange();
      range.setStart(text, text.textContent.indexOf(piece));
      range.setEnd(text, text.textContent.indexOf(piece) + piece.length);
      return range.getBoundingClientRect().left;
    });
  }, pieces);
}

test("an Arabic name keeps its line in order, and only web links open", async ({
  server,
  company,
  device,
}) => {
  const { admin, lead, picker } = company;
  await admin.patch(`/admin/users/${lead.id}`, { displayName: "أحمد" });
  const address = `${server.url}/health`;
  const description = `See ${address}. Not javascript://x/%0Aalert(1)`;
  const task = await lead.post("/tasks", { title: "Count", description, assigneeId: picker.id });
  await lead.post(`/tasks/${task.id}/comments`, { body: `Also (${address}?again)` });
  await lead.post("/issues", { title: "Dent", category: "damage", severity: "low" });

  const page = await device(lead);
  await page.getByRole("tab", { name: "Issues" }).click();
  const [name, time] = await leftEdges(
    page.getByRole("button", { name: /^Dent/ }).getByText(/أحمد/),
    ["أحمد", ":"]
  );
  expect(name).toBeLessThan(time);

  await page.goto(`/app/task/${task.id}`);
  await expect(page.getByRole("link", { name: /:\/\// })).toHaveText([address, `${address}?again`]);
  await expectAccessible(page);
  const [opened] = await Promise.all([
    page.context().waitForEvent("page"),
    page.getByRole("link", { name: address, exact: true }).click(),
  ]);
  await expect(opened).toHaveURL(address);

  const [doer, deed] = await leftEdges(page.getByText(/created this task/), ["أحمد", "created"]);
  expect(doer).toBeLessThan(deed);
});

test("times are written as the browser's own fields write them", async ({ company, device }) => {
  const dueAt = "2041-01-08T16:47:00Z";
  const task = await company.lead.post("/tasks", { title: "Count", dueAt });
  const page = await device(company.lead, { locale: "en-US", timezoneId: "UTC" });
  await page.goto(`/app/task/${task.id}`);
  await expect(page.getByText("Due Jan 8, 2041 4:47 PM")).toBeVisible();
});
