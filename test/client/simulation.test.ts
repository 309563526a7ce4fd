import { randomUUID } from "node:crypto";
import { setImmediate as nextTurn } from "node:timers/promises";
import { expect, onTestFinished, test, vi } from "vitest";
import { PRIORITIES, TASK_STATUSES, nextStatuses } from "../../domain/tasks";
import { newComment } from "../../src/store/outbox/commentEdits";
import { isWaiting, ofKind } from "../../src/store/outbox/edits";
import { syncHeldTasks } from "../../src/store/cache/heldTasks";
import { taskPatch, deletion, reassignment, statusChange } from "../../src/store/outbox/taskEdits";
import { editsByTask, withEdits } from "../../src/store/outbox/taskOverlay";
import { dice } from "./dice";
import { setUpSite } from "./site";
import { startWifi } from "./wifi";

const SEED = Number(process.env.SEED ?? 4104);
const EDITS_PER_DEVICE = 250;
const FAULTS = ["drop", "lose", "lose", "502", "500", "portal", "401", "429"];

const site = setUpSite();

/** The person's own tasks, and those they have just made, as their screens would show them. */
function shownOn({ handheld, copy }) {
  const byTask = editsByTask(ofKind(handheld.entries(), "task"));
  const copies = new Map(copy.tasks.map(task => [task.id, { task, editsSent: copy.editsSent }]));
  const created = handheld.entries().filter(entry => entry.creates && isWaiting(entry));
  return [...new Set([...copies.keys(), ...created.map(entry => entry.creates)])]
    .map(id => withEdits(copies.get(id), byTask.get(id)))
    .filter(task => task && !task.deleted);
}

async function sync(device) {
  const { handheld, person } = device;
  const editsSent = handheld.outbox.editsSent();
  const feed = { call: handheld.server.call, assigneeId: person.id };
  device.copy = { ...(await syncHeldTasks(device.copy, feed)), editsSent };
}

/** Makes one edit. Where the edit can carry text, the text is unique, so that it can be traced. */
function act(device, mark) {
  const { handheld, person, roll } = device;
  const task = roll.pick([undefined, ...shownOn(device)]);
  const anyone = () => roll.pick([site.picker, site.colleague, site.lead, site.otherPicker]);
  const chance = roll.below(100);
  if (!task || chance < 15) {
    return handheld.create(mark, { assignee: roll.pick([person, site.picker, anyone()]) });
  }
  const add = handheld.outbox.add;
  if (chance < 45) return add(taskPatch(task, { title: mark, priority: roll.pick(PRIORITIES) }));
  if (chance < 75) {
    return add(newComment({ ...task, type: "task" }, { id: randomUUID(), body: mark }, person));
  }
  if (chance < 90) {
    const moves = [...nextStatuses(person, task), roll.pick(TASK_STATUSES)];
    return add(statusChange(task, roll.pick(moves)));
  }
  return add(chance < 97 ? reassignment([task], anyone()) : deletion(task));
}

async function work(device, name) {
  const { handheld, roll, made } = device;
  for (let n = 0; n < EDITS_PER_DEVICE; n++) {
    const mark = `<${name}-${n}>`;
    act(device, mark);
    made.push({ ...handheld.entries().at(-1), mark });
    await nextTurn();
    if (roll.below(25) === 0) await handheld.restart();
    if (roll.below(8) === 0) await sync(device).catch(() => {});
    const backlog = () => handheld.entries().filter(isWaiting).length;
    await vi.waitUntil(() => backlog() < 12, { timeout: 60_000, interval: 5 });
  }
  await handheld.drained();
}

test(`1,250 edits from five devices on bad Wi-Fi each apply once, in order, or show as rejected (seed ${SEED})`, async () => {
  const people = [site.lead, site.lead, site.supervisor, site.picker, site.colleague];
  for (let n = 0; n < 40; n++) {
    await site.lead.post("/tasks", { title: "Start", assigneeId: people[n % 2 ? 3 : 4].id });
  }
  const devices = await Promise.all(
    people.map(async (person, index) => {
      const wifi = await startWifi(site.server.url);
      onTestFinished(() => wifi.close());
      const handheld = await site.handheldOf(person, { wifi });
      const device = { person, wifi, handheld, roll: dice(SEED + index), made: [] };
      await sync(device);
      const weather = dice(SEED + 100 + index);
      wifi.fault = ({ url }) => {
        const fault = weather.below(5) === 0 && weather.pick(FAULTS);
        // A 401 to the refresh itself would be a real refusal.
        return fault === "401" && url === "/auth/refresh" ? "lose" : fault;
      };
      return device;
    })
  );

  async function crashServerMidway() {
    const isMidway = () => devices[0].made.length > EDITS_PER_DEVICE / 2;
    await vi.waitUntil(isMidway, { timeout: 200_000, interval: 5 });
    await site.server.stop("SIGKILL");
    await site.server.start();
  }
  await Promise.all([...devices.map(work), crashServerMidway()]);

  const audit = (await site.admin.all("/audit?limit=200")).reverse();
  const applied = audit.flatMap(({ action, before, after }) => {
    const text = after?.body ?? (after?.title !== before?.title && after?.title);
    return !action.endsWith("delete") && /^<.*>$/.test(text) ? [text] : [];
  });

  for (const [name, device] of devices.entries()) {
    const { handheld, wifi, made, person } = device;
    const rejected = new Set(handheld.rejected().map(entry => entry.key));
    const accepted = made.filter(entry => !rejected.has(entry.key));
    expect(new Set(made.map(entry => entry.key)).size).toBe(EDITS_PER_DEVICE);
    expect(handheld.refusals).toEqual([]);
    expect(handheld.rejected().every(entry => entry.problem)).toBe(true);

    // The server's own record holds each accepted text once, in this device's order, and no other.
    expect(applied.filter(mark => mark.startsWith(`<${name}-`))).toEqual(
      accepted.filter(entry => entry.typed === entry.mark).map(entry => entry.mark)
    );
    // The edits that carry no text: exactly the accepted ones succeeded, and in order.
    const succeeded = wifi.edits().flatMap(({ key, status }) => (status < 300 ? key : []));
    // A deletion may find its task gone, and an assignment that a later edit replaces is left out.
    const neededSending = ({ key, shown }) =>
      succeeded.includes(key) || !(shown.deleted || shown.assigneeId);
    expect([...new Set(succeeded)]).toEqual(accepted.filter(neededSending).map(entry => entry.key));

    wifi.mend();
    await sync(device);
    const byId = (a, b) => a.id.localeCompare(b.id);
    const onServer = await person.all(`/tasks?view=unfinished&assigneeId=${person.id}`);
    expect(shownOn(device).sort(byId)).toEqual(onServer.sort(byId));
  }

  // The run proves nothing unless it was rough, and most edits still got through.
  expect(applied.length).toBeGreaterThan(400);
  expect(devices.flatMap(({ handheld }) => handheld.rejected()).length).toBeGreaterThan(50);
  expect(devices.flatMap(({ wifi }) => wifi.sent(/batch/)).length).toBeGreaterThan(50);
  expect(devices.flatMap(({ wifi }) => wifi.sent(/refresh/)).length).toBeGreaterThan(10);
}, 300_000);
