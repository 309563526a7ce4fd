import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import { eventually } from "./liveSocket";

/** Writes into an outage until refused, then checks that the refused write alone needs repeating. */
export async function expectOutageThenRecovery(admin, { begin, end }) {
  const saved = [];
  const write = async id => {
    const task = { id, title: "Count", description: randomUUID().repeat(50) };
    const answer = await admin.send("POST", "/tasks", task, { "Idempotency-Key": id });
    if (answer.status === 201) saved.push(id);
    return { ...answer, retry: () => admin.post("/tasks", task, { "Idempotency-Key": id }), id };
  };
  await write(randomUUID());
  await begin();

  const refused = [];
  while (refused.length < 5 && saved.length < 2000) {
    const answer = await write(randomUUID());
    if (answer.status !== 201) refused.push(answer);
  }
  const body = { code: "store_unavailable", message: expect.stringMatching(/unavailable or full/) };
  expect(refused).toMatchObject(Array(5).fill({ status: 503, body }));

  await end();
  for (const { retry } of refused) saved.push((await eventually(retry)).id);
  const stored = (await admin.all("/tasks?limit=200")).map(task => task.id);
  const audited = (await admin.all("/audit?entityType=task&limit=200")).map(one => one.entityId);
  expect([stored.sort(), audited.sort()]).toEqual([saved.sort(), saved]);
  expect((await admin.get("/team/overview")).needsOwner.unassigned).toBe(saved.length);
}
