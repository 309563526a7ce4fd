import { expect, test } from "vitest";
import { BLANK_TASK } from "../../domain/taskFields";
import { clashesIn, withField } from "../../src/store/session/taskEditDraft";

const [PIA, CARL] = ["Pia", "Carl"].map(name => ({ id: name, displayName: name }));
const task = { ...BLANK_TASK, title: "Count", assigneeId: PIA.id, assignee: PIA, revision: 5 };
const later = changes => ({ ...task, ...changes, revision: 6 });

test("a draft holds only what differs from the task, and keeps the revision it began at", () => {
  const draft = withField(undefined, task, "title", "Count b");
  expect(withField(draft, later({ priority: "low" }), "title", "Count bay")).toMatchObject({
    changes: { title: "Count bay" },
    before: { title: "Count" },
    revision: 5,
  });
  expect(withField(draft, task, "title", "Count")).toBeUndefined();
});

test("starting another field keeps the draft's revision, unless that field has changed in view", () => {
  const draft = withField(undefined, task, "title", "Mine");
  const changedBack = { ...task, revision: 7 };
  expect(withField(draft, changedBack, "priority", "high").revision).toBe(5);
  expect(withField(draft, later({ priority: "low" }), "priority", "high").revision).toBe(6);
});

test("a draft clashes only with a different value in a field that it changes", () => {
  const draft = withField(undefined, task, "title", "Mine");
  expect(clashesIn(draft, later({ description: "Theirs", status: "done" }))).toEqual([]);
  expect(clashesIn(draft, later({ title: "Mine" }))).toEqual([]);
  expect(clashesIn(draft, later({ title: "Theirs" }))).toMatchObject([{ field: "title" }]);
});

test("a new assignee in a draft clashes with finishing the task, but not with starting it", () => {
  const draft = withField(undefined, task, "assignee", CARL);
  expect(clashesIn(draft, later({ status: "in_progress" }))).toEqual([]);
  expect(clashesIn(draft, later({ status: "done" }))).toEqual([
    { field: "assignee", wanted: "assigneeId", changed: "status" },
  ]);
});
