import { expect, test, vi } from "vitest";
import { finishing, statusChange } from "../../src/store/outbox/taskEdits";
import { setUpSite } from "./site";
import { editsIn } from "./wifi";

const site = setUpSite();
const BATCH = /^POST \/batch/;
const titled = title => site.admin.all(`/tasks?q=${title}&limit=200`);

/** A handheld on which `work` was done in a dead spot, and that has just started again in range. */
async function backInRange(work) {
  const handheld = await site.handheldOf(site.lead);
  site.wifi.cut();
  await work(handheld);
  await handheld.outbox.close();
  site.wifi.down = false;
  await handheld.restart();
  return handheld;
}

const creating = (count, title, more) => handheld => {
  for (let n = 0; n < count; n++) handheld.create(`${title} ${n}`, more);
};

test("a backlog goes fifty edits to a request", async () => {
  await (await backInRange(creating(120, "Backlog"))).drained();
  expect(site.wifi.sent(BATCH).map(request => editsIn(request).length)).toEqual([50, 50, 20]);
  expect(await titled("Backlog")).toHaveLength(120);
});

test("long edits go in batches that the server takes", async () => {
  await (await backInRange(creating(30, "Wordy", { description: "箱".repeat(2000) }))).drained();
  expect(new Set(site.wifi.sent(BATCH).map(({ status }) => status))).toEqual(new Set([200]));
  expect(await titled("Wordy")).toHaveLength(30);
});

test.each(["lose", "drop", "portal", "500", "413", "404"])(
  "a link on which every batch meets %s still applies each edit once, and refuses none",
  async fault => {
    site.wifi.fault = ({ url }) => url === "/batch" && fault;
    const handheld = await backInRange(creating(4, `Weak${fault}`));
    await handheld.drained();
    expect(site.wifi.sent(BATCH)).not.toEqual([]);
    expect(handheld.rejected()).toEqual([]);
    expect(await titled(`Weak${fault}`)).toHaveLength(4);
  }
);

test("batches shrink until a weak link carries them, and are whole again for the next backlog", async () => {
  site.wifi.fault = request => editsIn(request).length > 15 && "drop";
  const handheld = await backInRange(creating(60, "Thin"));
  await handheld.drained();
  const sizes = () => site.wifi.sent(BATCH).map(request => editsIn(request).length);
  expect(sizes().filter(size => size > 15).length).toBeLessThanOrEqual(2);
  expect(sizes()).toContain(12);
  site.wifi.mend();
  creating(21, "Thin")(handheld);
  await handheld.drained();
  expect(sizes().at(-1)).toBe(20);
  expect(await titled("Thin")).toHaveLength(81);
});

test("a refusal inside a batch takes only its dependants with it", async () => {
  const handheld = await backInRange(async ({ create, outbox }) => {
    create("Around");
    const doomed = create("Doomed", { assignee: site.otherPicker });
    await outbox.add(statusChange(doomed, "in_progress"));
    create("Around");
  });
  await handheld.drained();
  const states = handheld.entries().map(({ state }) => state);
  expect(states).toEqual(["sent", "rejected", "rejected", "sent"]);
  expect(await titled("Around")).toHaveLength(2);
});

test("a Done that can still be undone stays out of the batch, with all that is behind it", async () => {
  const task = await site.lead.post("/tasks", { title: "Undone" });
  const handheld = await site.handheldOf(site.lead);
  creating(3, "Ahead")(handheld);
  void handheld.outbox.add(finishing(task));
  handheld.create("Behind");
  await vi.waitUntil(() => handheld.answered.length === 3, { timeout: 30_000, interval: 5 });
  expect(site.wifi.sent(BATCH).map(request => editsIn(request).length)).toEqual([2]);
});
