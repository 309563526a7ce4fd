import { range } from "es-toolkit";
import { expect, test } from "vitest";
import { buildCompany } from "../support/client";
import { scratchStore, serving } from "../support/command";
import { eventually } from "../support/liveSocket";

test("two processes make each routine's tasks once", async () => {
  const { DATABASE_URL } = await scratchStore();
  const pair = await Promise.all(range(2).map(() => serving({ DATABASE_URL })));
  const { lead, picker, colleague } = await buildCompany(pair[0].url);
  // An occurrence that started an hour ago and lasts all day, so that no second one begins meanwhile.
  const startTime = new Date(Date.now() - 3_600_000).toISOString().slice(11, 16);
  const allDay = { weekdays: range(1, 8), startTime, dueTime: startTime };
  const setUp = title =>
    lead.post(
      "/routines",
      { ...allDay, title, assigneeIds: [picker.id, colleague.id] },
      { "Time-Zone": "UTC" }
    );
  const made = async () =>
    (await lead.all("/tasks")).map(task => `${task.title} ${task.assigneeId}`);

  for (const n of range(45)) await setUp(`Job ${n}`);
  await eventually(async () => expect((await made()).length).toBeGreaterThanOrEqual(90));
  // Its tasks show that both processes have had another run.
  await setUp("Last");
  await eventually(async () => expect((await made()).join()).toContain("Last"));
  const tasks = await made();
  expect([tasks.length, new Set(tasks).size]).toEqual([92, 92]);
  expect(pair.map(server => server.output).join()).not.toMatch(/failed/);
});
