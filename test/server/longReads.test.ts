import { sql } from "kysely";
import { expect, onTestFinished, test, vi } from "vitest";
import { pacedBy } from "../../server/db/sqlParts";
import { startCompany, startServer } from "../support/testServer";

const onEmbeddedStore = test.skipIf(import.meta.env.MODE === "postgres");

/** From here on, every look at the time finds that a read has used up its allowance. */
function makeEveryReadLong() {
  let time = performance.now();
  const spy = vi.spyOn(performance, "now").mockImplementation(() => (time += 60));
  onTestFinished(() => spy.mockRestore());
}

function countUpTo({ db }, last, selected = sql`count(*)`) {
  const query = sql`with recursive ints (n) as (select 1 union all select n + 1 from ints where n < ${last})
    select ${selected} as answer from ints where ${pacedBy("n")}`;
  return query.compile(db);
}

onEmbeddedStore("a long read leaves the store to others while it runs", async () => {
  const { context } = await startServer();
  makeEveryReadLong();
  const finished = [];
  const long = context.store
    .readLong(countUpTo(context, 1000))
    .finally(() => finished.push("long"));
  await new Promise(setImmediate);
  await context.store.transact(tx => tx.updateTable("users").set({ lastSeenAt: 1 }).execute());
  finished.push("write");
  expect(await long).toEqual([{ answer: 1000 }]);
  expect(finished).toEqual(["write", "long"]);
});

onEmbeddedStore("a long read that fails says why, and later ones are still served", async () => {
  const { context } = await startServer();
  makeEveryReadLong();
  const overflowing = countUpTo(context, 1000, sql`sum(iif(n > 500, 9223372036854775807, 0))`);
  for (let n = 0; n < 3; n++) {
    await expect(context.store.readLong(overflowing)).rejects.toThrow("integer overflow");
  }
  expect(await context.store.readLong(countUpTo(context, 300))).toEqual([{ answer: 300 }]);
});

onEmbeddedStore("lists, counts and the feed answer the same when they take long", async () => {
  const { server, lead, picker } = await startCompany();
  const { cursor } = await lead.get("/tasks?since=now");
  const { id } = await lead.post("/tasks", { title: "Count the totes", assigneeId: picker.id });
  await lead.post("/tasks", { title: "Sweep the dock", assigneeId: picker.id });
  await picker.patch(`/tasks/${id}`, { status: "done" });
  // Only a task with such a number looks at the time.
  await sql`update tasks set number = number * 256`.execute(server.context.db);
  const paths = ["/tasks", "/tasks?q=to", "/tasks/count", `/tasks?since=${cursor}`];
  const readAll = () => Promise.all(paths.map(path => lead.get(path)));
  const quick = await readAll();
  expect(quick[2]).toEqual({ unfinished: 1, finished: 1 });

  const threads = vi.fn();
  process.on("worker", threads);
  onTestFinished(() => void process.off("worker", threads));
  makeEveryReadLong();
  expect(await readAll()).toEqual(quick);
  expect(threads.mock.calls.length).toBeGreaterThanOrEqual(paths.length);
});
