import { expect, test } from "vitest";
import { issueLink } from "../../server/passwords/resetLinks";
import { ADMIN, PASSWORD, connect, hire, signIn } from "../support/client";
import { scratchStore, serving } from "../support/command";
import { eventually } from "../support/liveSocket";
import { MINUTE, startCompany } from "../support/testServer";

async function lockOut(url, email) {
  const guess = () => connect(url).send("POST", "/auth/login", { email, password: "a guess" });
  while ((await guess()).status !== 429);
}

test("a lockout is logged, audited once, shown to a Superadmin and lifted by one", async () => {
  const server = await serving(await scratchStore());
  const admin = await signIn(server.url, ADMIN);
  const picker = await hire(server.url, admin, "Pia Picker", 6);
  const account = `/admin/users/${picker.id}`;
  expect(await admin.get(account)).toMatchObject({ lockedUntil: null });

  await lockOut(server.url, "typed@wrong.field");
  await lockOut(server.url, picker.email);
  expect(await admin.get(account)).toMatchObject({ lockedUntil: expect.any(String) });
  await eventually(() => expect(server.output).toMatch(/pia.picker@example.test.*Sign-in locked/));
  expect(server.output).not.toMatch(/typed@wrong|a guess/);

  await admin.delete(`${account}/lock`);
  await admin.delete(`${account}/lock`);
  expect(await admin.get(account)).toMatchObject({ lockedUntil: null });
  await signIn(server.url, picker);
  expect((await admin.all(`/audit?entityId=${picker.id}`)).slice(0, 4)).toMatchObject([
    { action: "auth.sign_in" },
    { action: "user.unlock", actorId: admin.id },
    { action: "user.lock", source: "server" },
    { action: "auth.sign_in" },
  ]);
});

test("a lockout is shown with its end, and no longer once it has ended", async () => {
  const { server, admin, picker } = await startCompany();
  await lockOut(server.url, picker.email);
  const lockedUntil = async who => (await who.get(`/admin/users/${picker.id}`)).lockedUntil;
  expect(await lockedUntil(admin)).toBe(server.in(15 * MINUTE));
  server.advance(15 * MINUTE);
  expect(await lockedUntil(await server.signIn(admin))).toBeNull();
});

test("a deactivated lead's account and team say what was left behind", async () => {
  const { admin, lead, picker, colleague, team } = await startCompany();
  await lead.post("/tasks", { title: "Nobody's" });
  await lead.post("/tasks", { title: "The picker's", assigneeId: picker.id });
  const finished = await lead.post("/tasks", { title: "Nobody's, and cancelled" });
  await lead.patch(`/tasks/${finished.id}`, { status: "cancelled" });
  expect(await admin.get(`/teams/${team.id}`)).toMatchObject({ leadDeactivated: false });
  for (const { id } of [lead, colleague])
    await admin.patch(`/admin/users/${id}`, { active: false });

  expect(await admin.get(`/admin/users/${lead.id}`)).toMatchObject({
    unfinishedTasks: 0,
    unassignedTasks: 1,
    reports: 1,
    teamsLed: [{ id: team.id, name: "Picking" }],
  });
  await admin.post("/tasks", { title: "Nobody's, from someone else" });
  const left = `view=unfinished&assigneeId=none&creatorId=${lead.id}`;
  expect(await admin.all(`/tasks?${left}`)).toMatchObject([{ title: "Nobody's" }]);
  expect(await admin.get(`/tasks/count?${left}`)).toEqual({ unfinished: 1, finished: 0 });
  expect(await admin.get(`/teams/${team.id}`)).toMatchObject({ leadDeactivated: true });
  for (const filter of [`teamId=${team.id}`, `managerId=${lead.id}`]) {
    expect(await admin.all(`/admin/users?active=true&${filter}`)).toMatchObject([
      { id: picker.id },
    ]);
  }
});

test("a reset link names its account until it is used, and takes no password of spaces", async () => {
  const { server, picker } = await startCompany();
  const stranger = connect(server.url);
  const token = await issueLink(server.context.db, picker.id, server.now());
  const check = () => stranger.send("POST", "/auth/reset/check", { token });
  expect((await check()).body).toEqual({ email: picker.email, displayName: "Pia Picker" });

  for (const password of [" ".repeat(8), "\u00a0\t\u200b".repeat(3)]) {
    expect((await stranger.send("POST", "/auth/reset", { token, password })).body.fields).toEqual({
      password: "Password cannot be only spaces",
    });
  }
  await stranger.post("/auth/reset", { token, password: ` ${PASSWORD} ` });
  expect(await check()).toMatchObject({
    status: 400,
    body: { fields: { token: expect.stringMatching(/already used/) } },
  });
});
