import { sql } from "kysely";
import { expect, test } from "vitest";
import { write } from "../../server/db/change";
import { createTask } from "../../server/tasks/operations";
import { PASSWORD } from "../support/client";
import { POSTGRES_URL } from "../support/database";
import { MINUTE, startCompany } from "../support/testServer";

test("acceptance check 12: no client can write an audit entry, and the database refuses too", async () => {
  const { server, admin } = await startCompany();
  const before = await admin.all("/audit");
  for (const method of ["POST", "PUT", "PATCH", "DELETE"]) {
    for (const path of ["/audit", `/audit/${before[0].id}`]) {
      expect((await admin.send(method, path, before[0])).status).toBe(404);
    }
  }
  const wipe = POSTGRES_URL ? "truncate audit" : "replace into audit select * from audit";
  for (const statement of ["update audit set action = 'x'", "delete from audit", wipe]) {
    await expect(sql.raw(statement).execute(server.context.db)).rejects.toThrow(
      "cannot be changed"
    );
  }
  expect(await admin.all("/audit")).toEqual(before);
});

test("a change that fails halfway leaves neither its rows nor its audit entry", async () => {
  const { server, admin, lead, picker } = await startCompany();
  const failing = write(server.context, lead, async change => {
    await createTask(change, { title: "Sweep", assigneeId: picker.id });
    throw new Error("Halfway");
  });
  await expect(failing).rejects.toThrow("Halfway");
  expect(await admin.all("/tasks")).toEqual([]);
  expect(await admin.all("/audit?entityType=task")).toEqual([]);
  expect(await picker.all("/notifications")).toEqual([]);
});

test("sign-ins and password changes are audited, with no password, hash or token", async () => {
  const { server, admin, picker } = await startCompany();
  await admin.patch(
    `/admin/users/${picker.id}`,
    { password: "another password" },
    { "Idempotency-Key": "k" }
  );
  const entries = await admin.all(`/audit?entityId=${picker.id}`);
  expect(entries.map(entry => entry.action)).toEqual([
    "user.password_change",
    "auth.sign_in",
    "user.create",
  ]);
  const stored = JSON.stringify(await server.context.db.selectFrom("audit").selectAll().execute());
  for (const secret of [
    PASSWORD,
    "another password",
    "argon2",
    picker.session.refreshToken,
    "eyJ",
  ]) {
    expect(stored).not.toContain(secret);
  }
});

test("the log is filtered by actor, entity and date, newest first", async () => {
  const { server, admin, lead, otherLead } = await startCompany();
  const times = [];
  for (const [actor, title] of [
    [lead, "One"],
    [otherLead, "Two"],
    [lead, "Three"],
  ]) {
    server.advance(MINUTE);
    times.push((await actor.post("/tasks", { title })).createdAt);
  }
  const names = async query =>
    (await admin.all(`/audit?limit=1&${query}`)).map(entry => entry.entityName);
  expect(await names("entityType=Task")).toEqual(["Three", "Two", "One"]);
  expect(await names(`entityType=task&actorId=${lead.id}`)).toEqual(["Three", "One"]);
  expect(await names(`from=${times[0]}&to=${times[1]}`)).toEqual(["Two", "One"]);
});

test("the log is filtered by a type other than task", async () => {
  const { admin, lead } = await startCompany();
  await lead.post("/tasks", { title: "Sweep" });
  await lead.post("/issues", { title: "Leak", category: "other", severity: "low" });
  expect(await admin.all("/audit?entityType=issue")).toMatchObject([{ entityName: "Leak" }]);
});
