import { expect, onTestFinished, test } from "vitest";
import { buildCompany } from "../support/client";
import { startCluster } from "../support/cluster";
import { serving } from "../support/command";
import { eventually } from "../support/liveSocket";

const ids = tasks => tasks.map(task => task.id).sort();

/** A device's copy of its tasks, kept by the change feed. */
function copyFor(person) {
  const tasks = new Map();
  let cursor = "0";
  return async function follow() {
    let wasReset = false;
    for (let more = true; more;) {
      const feed = await person.get(`/tasks?since=${cursor}&limit=7`);
      if (feed.reset) tasks.clear();
      for (const task of feed.items) tasks.set(task.id, task);
      for (const id of feed.removed) tasks.delete(id);
      wasReset ||= feed.reset;
      ({ cursor, more } = feed);
    }
    return { wasReset, ids: [...tasks.keys()].sort() };
  };
}

async function expectOnly(tasks, picker, lead) {
  const count = tasks.length;
  for (const query of ["", "view=unfinished", "view=myTasks", "sort=recent", "q=pallets"]) {
    expect(ids(await picker.all(`/tasks?${query}`))).toEqual(ids(tasks));
  }
  expect(await picker.get("/tasks/count")).toEqual({ unfinished: count, finished: 0 });
  expect(await picker.get("/dashboard")).toMatchObject({ myTasks: count, highPriority: count });
  expect(await lead.get("/team/overview")).toMatchObject({ totals: { open: count } });
  const told = await picker.all("/notifications");
  expect(told.flatMap(one => one.taskIds).sort()).toEqual(ids(tasks));
}

test("after a failover that loses 1, 3 or 40 writes, everyone sees and counts only their own tasks", async () => {
  const cluster = await startCluster();
  onTestFinished(cluster.discard);
  const { url } = await serving({ DATABASE_URL: cluster.url });
  const { lead, picker, otherLead, otherPicker } = await buildCompany(url);
  async function give(creator, assignee, count) {
    const fields = { title: "Count pallets", priority: "high", assigneeId: assignee.id };
    const made = [];
    while (made.length < count) made.push(await creator.post("/tasks", fields));
    return made;
  }
  const kept = await give(lead, picker, 2);
  const others = [];
  const follow = copyFor(picker);

  // The new writes reuse the lost ones' numbers: exactly as many, more, and fewer.
  for (const [lost, made] of [
    [1, 1],
    [3, 6],
    [40, 5],
  ]) {
    const failOver = await cluster.replicate();
    const doomed = await give(lead, picker, lost);
    await expectOnly([...kept, ...doomed], picker, lead);
    expect(await follow()).toEqual({ wasReset: false, ids: ids([...kept, ...doomed]) });

    await failOver();
    await eventually(() => otherLead.get("/me"));
    others.push(...(await give(otherLead, otherPicker, made)));

    await expectOnly(kept, picker, lead);
    await expectOnly(others, otherPicker, otherLead);
    expect(await follow()).toEqual({ wasReset: true, ids: ids(kept) });
  }
}, 180_000);
