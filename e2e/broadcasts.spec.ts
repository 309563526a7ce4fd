import { expect, expectAccessible, test } from "./support/fixtures";

const tab = (page, name) => page.getByRole("tab", { name, exact: true });

test("acceptance check 8: a Supervisor cannot broadcast; an Area Manager's is unread for all", async ({
  company,
  device,
}) => {
  const { team, otherTeam, area, ...everyoneElse } = company;
  const [supervisor, sender] = await Promise.all([device(company.supervisor), device(area)]);
  await tab(supervisor, "Broadcasts").click();
  await expect(supervisor.getByText("No broadcasts")).toBeVisible();
  await expect(supervisor.getByRole("button", { name: "New broadcast" })).toBeHidden();

  await tab(sender, "Broadcasts").click();
  await sender.getByRole("button", { name: "New broadcast" }).click();
  await sender.getByRole("textbox", { name: "Title" }).fill("Fire drill");
  await sender.getByRole("textbox", { name: "Message" }).fill("Leave by <i>door 2</i>");
  await expectAccessible(sender);
  await sender.getByRole("button", { name: "Send broadcast" }).dblclick();

  await expect(tab(supervisor, "Broadcasts, 1 unread")).toBeVisible();
  for (const person of Object.values(everyoneElse)) {
    expect(await person.all("/broadcasts")).toMatchObject([{ title: "Fire drill", read: false }]);
  }
  await expectAccessible(supervisor);
  await supervisor.getByRole("button", { name: /^Fire drill, unread/ }).click();
  await expect(supervisor.getByRole("heading", { name: "Fire drill" })).toBeVisible();
  await expect(supervisor.getByText("Leave by <i>door 2</i>").last()).toBeVisible();
  await expectAccessible(supervisor);
  await supervisor.getByRole("button", { name: "Back" }).click();
  await expect(supervisor.getByRole("button", { name: /^Fire drill, read/ })).toBeVisible();
  await expect(tab(supervisor, "Broadcasts")).toBeVisible();
});
