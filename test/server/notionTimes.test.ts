import { expect, test } from "vitest";
import { startWithNotion } from "../support/notion";
import { DAY, HOUR, MINUTE } from "../support/testServer";

const minuteOf = time => new Date(Math.floor(time / MINUTE) * MINUTE).toISOString();

test("work done in Notion is dated by its page's last edit, not by the sync", async () => {
  const c = await startWithNotion();
  const task = await c.syncedTask();
  c.server.advance(HOUR);
  const editedAt = minuteOf(c.server.now());
  c.editPage(task, { Status: "Done" });
  c.addPage({ Name: "Old work", Status: "Done" });
  c.server.advance(3 * DAY);
  await c.sync();
  expect((await c.app.all("/tasks")).map(one => one.finishedAt)).toEqual([editedAt, editedAt]);
});

test("an edit that waited offline loses to a later one in Notion, though it arrived last", async () => {
  const c = await startWithNotion();
  const task = await c.syncedTask();
  c.server.advance(HOUR);
  c.editPage(task, { Name: "Theirs" });
  c.server.advance(5 * MINUTE);
  await c.app.patch(`/tasks/${task.id}`, { title: "Ours" }, { "Waited-Ms": String(HOUR / 2) });
  await c.sync();
  expect((await c.task(task)).title).toBe("Theirs");
});

test("a change from Notion clashes with an edit by the Superadmin as whom the sync acts", async () => {
  const c = await startWithNotion();
  const task = await c.syncedTask();
  c.editPage(task, { Name: "Theirs" });
  await c.sync();
  const stale = { title: "Ours", seenRevision: task.revision };
  expect((await c.app.send("PATCH", `/tasks/${task.id}`, stale)).body.fields).toEqual({
    title: "Someone in Notion changed the title",
  });
});
