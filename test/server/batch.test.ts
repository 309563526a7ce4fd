import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { startCompany } from "../support/testServer";

const write = (method, path, body?, more?) => ({
  method,
  path,
  body,
  idempotencyKey: randomUUID(),
  ...more,
});
const create = (title, more?) => write("POST", "/tasks", { title, ...more });
const statusesOf = ({ answers }) => answers.map(({ status }) => status);

test("a batch applies its writes in order, and stops at the first refusal", async () => {
  const { lead, otherPicker } = await startCompany();
  const [id, spare] = [randomUUID(), randomUUID()];
  const refused = create("Not theirs", { assigneeId: otherPicker.id });
  const writes = [
    create("Sweep", { id }),
    write("PATCH", `/tasks/${id}`, { title: "Mop" }),
    create("Spare", { id: spare }),
    write("DELETE", `/tasks/${spare}`),
    refused,
    create("Never tried"),
  ];
  const { answers } = await lead.post("/batch", { writes });
  const { status, body } = await lead.send("POST", "/tasks", refused.body);
  expect(answers).toMatchObject([
    { status: 201 },
    { status: 200, body: await lead.get(`/tasks/${id}`) },
    { status: 201 },
    { status: 204, body: null },
    { status, body },
  ]);
  expect(await lead.all("/tasks")).toMatchObject([{ title: "Mop" }]);
});

test("a write is applied once, whether it is repeated alone or in a batch", async () => {
  const { lead } = await startCompany();
  const writes = [create("Sweep"), create("Mop")];
  const alone = ({ path, body, idempotencyKey }) =>
    lead.post(path, body, { "Idempotency-Key": idempotencyKey });
  await alone(writes[0]);
  const batches = await Promise.all([1, 2].map(() => lead.post("/batch", { writes })));
  await alone(writes[1]);
  expect(batches.flatMap(statusesOf)).toEqual([201, 201, 201, 201]);
  expect(await lead.all("/tasks")).toHaveLength(2);
});

test("a batched write keeps its own time and its device", async () => {
  const { server, lead } = await startCompany();
  const id = randomUUID();
  const rename = title => write("PATCH", `/tasks/${id}`, { title, seenRevision: 0 });
  const from = async (device, ...writes) =>
    statusesOf(await lead.post("/batch", { writes }, { "Device-Id": device }));
  const early = { ...create("Sweep", { id }), waitedMs: 3_600_000 };
  expect(await from("handheld", early, rename("Mop"), rename("Wax"))).toEqual([201, 200, 200]);
  expect(await from("desk", rename("Dust"))).toEqual([409]);
  const minutesAgo =
    (server.now() - Date.parse((await lead.get(`/tasks/${id}`)).createdAt)) / 60_000;
  expect(minutesAgo).toBeCloseTo(60, 0);
});

test("each batched write meets its route's role check and counts against the rate limit", async () => {
  const { lead, picker } = await startCompany();
  expect(statusesOf(await picker.post("/batch", { writes: [create("Sweep")] }))).toEqual([403]);
  const left = async () => (await lead.send("GET", "/me")).headers["x-ratelimit-remaining"];
  const before = await left();
  await lead.post("/batch", { writes: [create("Sweep"), create("Mop")] });
  expect(before - (await left())).toBe(4);
});

test("a batch stops early once its answers are long", async () => {
  const { lead } = await startCompany();
  const task = await lead.post("/tasks", { title: "Sweep", description: "箱".repeat(2000) });
  const writes = Array.from({ length: 50 }, (_, n) =>
    write("PATCH", `/tasks/${task.id}`, { title: `${n}` })
  );
  const { answers } = await lead.post("/batch", { writes });
  expect(answers.length).toBeLessThan(25);
  expect((await lead.get(`/tasks/${task.id}`)).title).toBe(`${answers.length - 1}`);
});

test("a batch that is too long, or has a write that it may not carry, is refused whole", async () => {
  const { admin } = await startCompany();
  const paths = ["/batch", "/auth/login", "/admin/users", "/tasks/../batch", "/tasks/%2e%2e/batch"];
  const extras = [
    Array.from({ length: 50 }, () => create("Mop")),
    [write("GET", "/tasks")],
    ...paths.map(path => [write("POST", path)]),
  ];
  for (const extra of extras) {
    const answer = await admin.send("POST", "/batch", { writes: [create("Sweep"), ...extra] });
    expect(answer).toMatchObject({ status: 400, body: { code: "invalid" } });
  }
  expect(await admin.all("/tasks")).toEqual([]);
});
