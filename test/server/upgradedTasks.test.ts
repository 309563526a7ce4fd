import { randomUUID } from "node:crypto";
import { expect, test, vi } from "vitest";
import { hashPassword } from "../../server/auth/passwordHash";
import { ADMIN, PASSWORD } from "../support/client";
import { startUpgraded } from "../support/firstFormat";

const [TASK, COMMENT, ISSUE, PERSON] = [1, 2, 3, 4].map(
  n => `00000000-0000-4000-8000-00000000000${n}`
);
const at = minute => Date.parse("2027-03-10T08:00:00Z") + minute * 60_000;
const iso = minute => new Date(at(minute)).toISOString();

async function upgrade(tables) {
  const admin = {
    ...{ id: PERSON, email: ADMIN.email, displayName: "Ada", nameKey: "ada", role: 1, active: 1 },
    ...{ pushEnabled: 1, pushAssignments: 1, pushReminders: 1, reach: 0, scopeVersion: "1" },
    ...{ passwordHash: await hashPassword(PASSWORD), createdAt: at(0) },
  };
  const lines = [{ managerId: PERSON, personId: PERSON, depth: 0 }];
  return (await startUpgraded({ users: [admin], lines, ...tables })).signIn(ADMIN);
}

const storedTask = (number, status, id = randomUUID()) => ({
  ...{ number, revision: number, id, title: status, titleKey: status, description: "" },
  ...{ priority: "low", status, stage: ["done", "cancelled"].includes(status) ? 1 : 0 },
  ...{ dueAt: 9e15, assigneeId: PERSON, creatorId: PERSON, createdAt: at(0), updatedAt: at(50) },
});

test("stored tasks are counted and found by their titles after the upgrade", async () => {
  const statuses = ["done", "done", "cancelled", "blocked"];
  const admin = await upgrade({ tasks: statuses.map((status, n) => storedTask(n + 1, status)) });
  expect(await admin.get("/tasks/count")).toEqual({ unfinished: 1, finished: 3 });
  expect(await admin.get("/tasks/count?status=done")).toEqual({ unfinished: 0, finished: 2 });
  expect(await admin.all("/tasks?q=blocked")).toMatchObject([{ status: "blocked" }]);
});

test("stored tasks get the time of their last change of status, and the upgrade says what it does", async () => {
  const printed = vi.spyOn(console, "log").mockImplementation(() => {});
  const tasks = ["done", "cancelled", "blocked", "open"].map((status, n) =>
    storedTask(n + 1, status)
  );
  const [done, cancelled, blocked, reopened] = tasks;
  const audit = [
    [done, "create", { status: "open" }],
    [cancelled, "create", { status: "cancelled" }],
    [done, "update", { status: "done" }],
    [done, "update", { status: "open" }],
    [done, "update", { status: "done" }],
    [done, "update", { description: '"status":"done"' }],
    [blocked, "update", { status: "blocked" }],
    [reopened, "update", { status: "done" }],
    [reopened, "update", { status: "open" }],
  ].map(([task, verb, after], n) => ({
    ...{ seq: n + 1, id: randomUUID(), actorId: PERSON, action: `task.${verb}`, source: "app" },
    ...{
      entityType: "task",
      entityId: task.id,
      entityName: "",
      after: JSON.stringify(after),
      at: at(n),
    },
  }));
  for (const task of tasks) task.revision = audit.findLast(one => one.entityId === task.id).seq;
  const admin = await upgrade({ tasks, audit });

  expect(await admin.all("/tasks")).toMatchObject([
    { title: "done", finishedAt: iso(4), blockedAt: null },
    { title: "cancelled", finishedAt: iso(1) },
    { title: "blocked", finishedAt: null, blockedAt: iso(6) },
    { title: "open", finishedAt: null },
  ]);
  expect(await admin.all(`/tasks/${blocked.id}/history`)).toMatchObject([
    { at: iso(6), madeAt: iso(6) },
  ]);
  expect(printed.mock.calls.join()).toMatch(/Upgrading the store to format 002/);
  printed.mockRestore();
});

test("stored notifications are in the inbox, and those that had rung are read", async () => {
  const notifications = [1, 0].map(delivered => ({
    ...{ userId: PERSON, createdAt: at(delivered), id: randomUUID(), place: 0, subject: 1 },
    ...{ kind: "assignment", delivered },
  }));
  const admin = await upgrade({ tasks: [storedTask(1, "open", TASK)], notifications });
  const inbox = await admin.all("/notifications?all=true");
  expect(inbox).toMatchObject(
    [true, false].map(read => ({ kind: "assignment", taskIds: [TASK], read }))
  );
  expect(await admin.all("/notifications")).toEqual(inbox);
});

// Each with the fingerprint that version 0.1.0 stores for it.
const SENT = [
  [
    "TE1G2ELWjrK--ugl5Mt6b1",
    "POST",
    "/tasks",
    {
      assigneeId: null,
      id: TASK,
      title: " Sweep ",
      description: "",
      dueAt: "2027-03-11T09:00Z",
      priority: "low",
    },
  ],
  [
    "hd_we4qt7Icc0FNvqAmkrT",
    "PATCH",
    `/tasks/${TASK}`,
    { status: "in_progress", assigneeId: null, title: "Mop" },
  ],
  [
    "3sfViztQkVu2huGDkpS5tN",
    "POST",
    "/tasks/reassign",
    { onlyUnfinished: true, taskIds: [TASK], assigneeId: null },
  ],
  ["ao6M4seK1cR5tg1kX7zgmV", "POST", `/tasks/${TASK}/comments`, { body: "Bay 3", id: COMMENT }],
  [
    "LZDx348m0dhBBmOB5i_wig",
    "POST",
    "/issues",
    { severity: "low", category: "other", title: "Leak", id: ISSUE },
  ],
  ["DV8akluqDqo7NK-P8zrM6T", "DELETE", `/tasks/${TASK}`, undefined],
];

test("an edit whose answer was lost before the upgrade is not applied again after it", async () => {
  const admin = await upgrade({
    tasks: [storedTask(1, "open", TASK)],
    comments: [
      {
        seq: 2,
        id: COMMENT,
        parentType: "task",
        parentId: TASK,
        authorId: PERSON,
        body: "Bay 3",
        createdAt: at(1),
      },
    ],
    receipts: SENT.map(([fingerprint], n) => ({
      ...{ userId: PERSON, key: `key ${n}`, fingerprint },
      resultId: [TASK, TASK, null, COMMENT, ISSUE, null][n],
    })),
  });
  const answers = [];
  for (const [n, [, method, path, body]] of SENT.entries()) {
    const headers = { "Idempotency-Key": `key ${n}`, "Waited-Ms": "9000", "Device-Id": "handheld" };
    const answer = await admin.send(method, path, body, headers);
    answers.push(answer.body.code ?? answer.status);
  }
  expect(answers).toEqual([201, 200, 200, 201, "already_applied", 204]);
  expect(await admin.all("/tasks")).toMatchObject([{ title: "open", revision: 1 }]);
});
