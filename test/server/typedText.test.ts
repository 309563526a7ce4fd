import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { hashPassword } from "../../server/auth/passwordHash";
import { ADMIN, PASSWORD } from "../support/client";
import { startUpgraded } from "../support/firstFormat";
import { startServer } from "../support/testServer";

const names = records => records.map(one => one.title ?? one.name ?? one.displayName);
const search = async (person, path, q) =>
  names(await person.all(`${path}?q=${encodeURIComponent(q)}`));

async function startWithAdmin() {
  const server = await startServer();
  const admin = await server.signIn(ADMIN);
  const hire = (displayName, email = `${randomUUID()}@example.test`) =>
    admin.post("/admin/users", { displayName, email, role: 6, password: PASSWORD });
  return { server, admin, hire };
}

test("tasks, people and teams are found by their words in any order", async () => {
  const { admin, hire } = await startWithAdmin();
  const title = "Restock aisle 4 freezer, SKU\u200b4471";
  await admin.post("/tasks", { title });
  const done = await admin.post("/tasks", { title });
  await admin.patch(`/tasks/${done.id}`, { status: "done" });
  await hire("María de la Cruz", "e10234@müller.example");
  await admin.post("/admin/teams", { name: "فريق أحمد" });

  expect(await search(admin, "/tasks", "freezer sku4471 4 restock")).toEqual([title, title]);
  expect(await search(admin, "/tasks", "restock chiller")).toEqual([]);
  expect(await search(admin, "/assignees", "cruz maria")).toEqual(["María de la Cruz"]);
  expect(await search(admin, "/admin/users", "muller maria")).toEqual(["María de la Cruz"]);
  expect(await search(admin, "/teams", "احمد فريق")).toEqual(["فريق أحمد"]);
});

test("people and teams are listed by their numbers, page after page", async () => {
  const { admin, hire } = await startWithAdmin();
  const ordered = ["Bay 02", "Bay 2", "bay 9", "Bay 10", "Bay-1", "Baya"];
  for (const name of ordered.toReversed()) await admin.post("/admin/teams", { name });
  for (const name of ordered.slice(1).toReversed()) await hire(name);

  const teams = names(await admin.all("/teams?limit=1"));
  expect([...teams.slice(0, 2).sort(), ...teams.slice(2)]).toEqual(ordered);
  expect(names(await admin.all("/admin/users?q=bay&limit=2"))).toEqual(ordered.slice(1));
});

test("line breaks pasted from slides are line breaks, and an invisible title is none", async () => {
  const { admin } = await startWithAdmin();
  expect(
    await admin.post("/tasks", { title: "Lot\v8\u001e8", description: "One\vTwo\fThree\u2028" })
  ).toMatchObject({ title: "Lot 8-8", description: "One\nTwo\nThree" });
  const refused = await admin.send("POST", "/tasks", { title: "\u202a \u00ad\u3164" });
  expect(refused.body.fields).toEqual({ title: "Title is required" });
});

test("an address is one account, however it is spelled or pasted", async () => {
  const { server, hire } = await startWithAdmin();
  const { id, email } = await hire("Max", "X@xn--mller-kva.example\u200b");
  expect(email).toBe("x@müller.example");
  for (const email of [
    "x@xn--mller-kva.example",
    "\u202a x@MÜLLER.example\u202c",
    "ｘ＠müller.example",
  ]) {
    expect((await server.signIn({ email })).id).toBe(id);
  }
  await expect(hire("Twin", "x@müller.example")).rejects.toThrow(/Max already has this email/);
});

test("an upgrade rewrites the keys, and keeps names and addresses that now count as the same", async () => {
  const passwordHash = await hashPassword(PASSWORD);
  const emails = [
    ADMIN.email,
    "a@xn--mller-kva.example",
    "a@müller.example",
    "b@xn--mller-kva.example",
  ];
  const users = emails.map((email, place) => ({
    ...{ id: randomUUID(), email, displayName: `أحمد ${place}`, nameKey: "old", passwordHash },
    ...{ role: place === 0 ? 1 : 6, active: 1, reach: 0, scopeVersion: "", createdAt: 0 },
    ...{ pushEnabled: 1, pushAssignments: 1, pushReminders: 1 },
  }));
  const teams = ["dock–a", "dock-a"].map(name => ({ id: randomUUID(), name, nameKey: name }));
  const title = "sku\u200b4471";
  const tasks = ["open", "done"].map((status, stage) => ({
    ...{ id: randomUUID(), number: stage + 100, revision: stage + 1, title, titleKey: title },
    ...{ description: "", priority: "low", status, stage, creatorId: users[0].id },
    ...{ dueAt: 0, createdAt: 0, updatedAt: 0 },
  }));
  const server = await startUpgraded({ users, teams, tasks });

  for (const { id, email } of users) expect((await server.signIn({ email })).id).toBe(id);
  expect((await server.signIn({ email: "b@müller.example" })).id).toBe(users[3].id);
  const admin = await server.signIn(ADMIN);
  expect(await search(admin, "/tasks", "sku4471")).toEqual([title, title]);
  expect(await search(admin, "/admin/users", "احمد")).toHaveLength(4);
  expect(await search(admin, "/teams", "dock-a")).toHaveLength(2);
  for (const { id, name } of teams) {
    await admin.patch(`/admin/teams/${id}`, { name, leadUserId: admin.id });
  }
  expect((await admin.send("POST", "/admin/teams", { name: "Dock—A" })).status).toBe(409);
});
