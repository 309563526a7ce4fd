import { chunk, range } from "es-toolkit";
import { expect, test } from "vitest";
import { calendarAt } from "../../domain/calendar";
import { MOST_TASKS_HELD, holdsEveryMatch, syncHeldTasks } from "../../src/store/cache/heldTasks";
import { setUpSite } from "./site";

const site = setUpSite();
const HOUR_MS = 3_600_000;
const idsOf = tasks => tasks.map(task => task.id);

async function inBatches(items, act) {
  const results = [];
  for (const batch of chunk(items, 20)) results.push(...(await Promise.all(batch.map(act))));
  return results;
}

test("of more tasks than fit, the device holds the soonest, follows changes and refills", async () => {
  const { lead, picker, wifi } = site;
  const now = Date.now();
  const dueIn = hours => new Date(now + hours * HOUR_MS).toISOString();
  const tasks = await inBatches(range(MOST_TASKS_HELD + 60), n =>
    lead.post("/tasks", { title: `${n}`, assigneeId: picker.id, dueAt: dueIn(n - 5) })
  );
  const source = { call: (await site.handheldOf(lead)).server.call };
  const expectSoonest = async held => {
    const all = await lead.all("/tasks?view=unfinished&sort=due&limit=200");
    expect(held.tasks).toEqual(all.slice(0, held.tasks.length));
  };

  let held = await syncHeldTasks(undefined, source);
  expect(idsOf(held.tasks)).toEqual(idsOf(tasks.slice(0, MOST_TASKS_HELD)));
  const covers = filter =>
    holdsEveryMatch(held, filter, { viewerId: lead.id, calendar: calendarAt(now) });
  expect([{ view: "overdue" }, { view: "unfinished", due: "week" }].map(covers)).toEqual([
    true,
    true,
  ]);
  expect(
    [{ view: "unfinished" }, { view: "unfinished", due: "none" }, { due: "past" }].map(covers)
  ).toEqual([false, false, false]);

  await lead.patch(`/tasks/${tasks.at(-1).id}`, { dueAt: dueIn(-100) });
  await lead.delete(`/tasks/${tasks[3].id}`);
  wifi.requests.length = 0;
  held = await syncHeldTasks(JSON.parse(JSON.stringify(held)), source);
  expect(wifi.requests).toHaveLength(1);
  expect(held.tasks[0].id).toBe(tasks.at(-1).id);
  await expectSoonest(held);

  await inBatches(tasks.slice(10, 220), task => lead.delete(`/tasks/${task.id}`));
  held = await syncHeldTasks(held, source);
  expect(held.tasks).toHaveLength(tasks.length - 211);
  expect(covers({ view: "unfinished" })).toBe(true);
  await expectSoonest(held);
});

test("when a picker moves to another lead, their tasks leave the old lead's device", async () => {
  const { admin, supervisor, otherLead, otherPicker } = site;
  await supervisor.post("/tasks", { title: "Follows its picker", assigneeId: otherPicker.id });
  let resets = 0;
  const source = { call: (await site.handheldOf(otherLead)).server.call, onReset: () => resets++ };
  const before = await syncHeldTasks(undefined, source);
  await admin.patch(`/admin/users/${otherPicker.id}`, { managerId: supervisor.id });
  const after = await syncHeldTasks(before, source);
  expect([before.tasks.length, after.tasks.length, resets]).toEqual([1, 0, 1]);
});
