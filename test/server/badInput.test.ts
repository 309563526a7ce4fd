import { expect, test } from "vitest";
import { startCompany } from "../support/testServer";

const JSON_TYPE = { "Content-Type": "application/json" };
const cursorOf = values => Buffer.from(JSON.stringify(values)).toString("base64url");

test("bad input gets a 4xx that names the cause, and changes nothing", async () => {
  const { admin, lead } = await startCompany();
  const { id } = await lead.post("/tasks", { title: "Sweep" });
  const before = await admin.all("/audit");

  const create = (body, headers?) => ["POST", "/tasks", body, headers];
  const cases = [
    [create({}), 400, /Title/],
    [create({ title: " \n\u200b " }), 400, /Title is required/],
    [create({ title: "x".repeat(121) }), 400, /Title can have at most 120/],
    [create({ title: "a\u0000b" }), 400, /NUL/],
    [create({ title: "a\ud83db" }), 400, /control character/],
    [
      create({ title: "a", description: "x".repeat(2001) }),
      400,
      /Description can have at most 2000/,
    ],
    [create({ title: "a", dueAt: "2027-02-30T10:00:00Z" }), 400, /dueAt: Must be a real date/],
    [create({ title: "a", dueAt: "2027-03-01T10:00:00" }), 400, /with its zone/],
    [create({ title: "a", dueAt: "9999-12-31T23:59:59-23:00" }), 400, /dueAt/],
    [create({ title: "a", priority: "asap" }), 400, /priority/],
    [create({ title: "a", creatorId: id }), 400, /creatorId: Unknown field/],
    [create({ title: "a", description: "x".repeat(200_000) }), 413, /over 128 KB/],
    [create([]), 400, /object/],
    [create(Buffer.from('{"title": '), JSON_TYPE), 400, /JSON/],
    [create(Buffer.from("title=a"), { "Content-Type": "application/xml" }), 415, /Media Type/],
    [create({ title: "a" }, { "Idempotency-Key": "k".repeat(201) }), 400, /Idempotency-Key/],
    [create({ title: "a" }, { "Time-Zone": "Mars/Olympus" }), 400, /Time-Zone/],
    [["PATCH", `/tasks/${id}`, { title: null }], 400, /Title/],
    [["PATCH", `/tasks/${id}`, { title: "Half", status: "finished" }], 400, /status/],
    [
      ["POST", `/tasks/${id}/comments`, { body: "x".repeat(1001) }],
      400,
      /Comment can have at most 1000/,
    ],
    [["GET", "/tasks/42"], 400, /UUID/],
    [["GET", "/tasks/%E0%A4%A"], 400, /url/],
    [["GET", "/tasks?limit=201"], 400, /limit: Can be at most 200/],
    [["GET", "/tasks?colour=red"], 400, /colour: Unknown field/],
    [["GET", "/tasks?q=a%00"], 400, /NUL/],
    [["GET", "/tasks?after=nonsense"], 400, /cursor/],
    [["GET", "/tasks?after=nonsense&view=overdue&status=done"], 400, /cursor/],
    [["GET", `/tasks?after=${cursorOf(["a", "b"])}`], 400, /cursor/],
    [["GET", `/assignees?after=${cursorOf(["a\0", "b"])}`], 400, /cursor/],
    [["GET", "/tasks?since=yesterday"], 400, /cursor/],
    [["GET", "/tasks?since=0&q=a"], 400, /q cannot be combined with since/],
  ];
  for (const [request, status, cause] of cases) {
    const answer = await lead.send(...request);
    expect
      .soft([request[1], answer.status, answer.body.message])
      .toEqual([request[1], status, expect.stringMatching(cause)]);
    if (status === 400) expect.soft(Object.keys(answer.body.fields)).not.toEqual([]);
  }
  expect(await admin.all("/audit")).toEqual(before);
});

test("text is kept as people type it, and an emoji counts as one character", async () => {
  const { lead } = await startCompany();
  const titleOf = async title => (await lead.post("/tasks", { title })).title;
  expect(await titleOf("📦".repeat(120))).toBe("📦".repeat(120));
  expect(await titleOf(" Pasted\r\n  line ")).toBe("Pasted line");
  expect(await titleOf("<b>Bay</b> & “dock” 2")).toBe("<b>Bay</b> & “dock” 2");
});

test("a request labelled as JSON may have no body", async () => {
  const { lead } = await startCompany();
  const { id } = await lead.post("/tasks", { title: "Sweep" });
  expect((await lead.send("DELETE", `/tasks/${id}`, Buffer.alloc(0), JSON_TYPE)).status).toBe(204);
});

test("a time may leave out its seconds, as ISO 8601 allows", async () => {
  const { lead } = await startCompany();
  for (const dueAt of ["2027-03-11T14:00Z", " 2027-03-11T19:30+05:30 "]) {
    expect((await lead.post("/tasks", { title: "Sweep", dueAt })).dueAt).toBe(
      "2027-03-11T14:00:00.000Z"
    );
  }
});

test("only a Superadmin is told that an assignee does not exist", async () => {
  const { admin, lead } = await startCompany();
  const task = { title: "Sweep", assigneeId: crypto.randomUUID() };
  expect((await lead.send("POST", "/tasks", task)).status).toBe(403);
  expect(await admin.send("POST", "/tasks", task)).toMatchObject({
    status: 400,
    body: { fields: { assigneeId: "That assignee does not exist" } },
  });
});
