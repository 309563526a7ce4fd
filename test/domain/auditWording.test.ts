import { expect, test } from "vitest";
import { auditWording } from "../../domain/auditWording";

function words(action, fields = {}, voice = {}) {
  const entry = {
    action,
    actorId: "lena",
    actor: { id: "lena", displayName: "Lena Lead" },
    entityType: action.split(".")[0],
    entityId: "record",
    entityName: "Count aisle 4",
    before: null,
    after: null,
    source: "app",
    ...fields,
  };
  return auditWording(entry, { time: instant => `at ${instant}`, ...voice });
}

const PIA = { entityType: "user", entityName: "Pia Picker" };

test.each([
  ["task.create", {}, "Lena Lead created the task “Count aisle 4”"],
  ["task.update", { source: "notion" }, "Someone in Notion changed the task “Count aisle 4”"],
  ["issue.create", { entityName: "100% $& wet" }, "Lena Lead reported the issue “100% $& wet”"],
  ["user.deactivate", PIA, "Lena Lead deactivated the account of Pia Picker"],
  ["user.create", { ...PIA, source: "server" }, "The server created the account of Pia Picker"],
  ["user.update", { entityId: "lena" }, "Lena Lead changed their own account"],
  ["auth.sign_in", PIA, "Lena Lead signed in"],
  ["pallet.send_back", {}, "Lena Lead recorded “send back” for the pallet “Count aisle 4”"],
])("%s reads as a sentence", (action, fields, sentence) => {
  expect(words(action, fields).sentence).toBe(sentence);
});

test("on its own page a record is not named", () => {
  expect(words("task.comment", {}, { onItsPage: true }).sentence).toBe(
    "Lena Lead commented on this task"
  );
});

test("a change gives each field's before and after in words, and no ids", () => {
  const before = { status: "open", dueAt: null, assigneeId: null, assignee: null, role: 6 };
  const assignee = { id: "pia", displayName: "Pia Picker" };
  const after = { status: "in_progress", dueAt: "noon", assigneeId: "pia", assignee, role: 5 };
  expect(words("task.update", { before, after }).changes).toEqual([
    { label: "Status", before: "Open", after: "In progress" },
    { label: "Due", before: "None", after: "at noon" },
    { label: "Assignee", before: "Nobody", after: "Pia Picker" },
    { label: "Role", before: "Senior Picker", after: "Team Lead" },
  ]);
});

test("on a task's page a reason is told when it is given, and not again when work resumes", () => {
  const open = { status: "open", blockedReason: null };
  const blocked = { status: "blocked", blockedReason: "No truck" };
  const changes = (before, after) =>
    words("task.update", { before, after }, { onItsPage: true }).changes;
  expect(changes(open, blocked)).toEqual([
    { label: "Status", before: "Open", after: "Blocked" },
    { label: "Reason", after: "No truck" },
  ]);
  expect(changes(blocked, open)).toEqual([{ label: "Status", before: "Blocked", after: "Open" }]);
});

test("a creation lists only what was given", () => {
  const after = { title: "in_progress", description: "", dueAt: null, deleted: false };
  expect(words("task.create", { after }).changes).toEqual([
    { label: "Title", after: "in_progress" },
  ]);
});

test("a group of settings is spelt out, as typed, whatever its keys are called", () => {
  const after = { fieldMap: { title: "Name", dueAt: "Deadline", status: "QA stage" } };
  expect(words("notion.config", { after }).changes).toMatchObject([
    { after: "Title: Name, Due: Deadline, Status: QA stage" },
  ]);
});
