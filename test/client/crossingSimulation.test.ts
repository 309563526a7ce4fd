import { expect, onTestFinished, test, vi } from "vitest";
import { PRIORITIES, isUnfinished, nextStatuses } from "../../domain/tasks";
import { clashChoices } from "../../src/store/outbox/clashes";
import { isMissingFrom, ofKind } from "../../src/store/outbox/edits";
import { reassignment, statusChange, taskPatch } from "../../src/store/outbox/taskEdits";
import { editsByTask, withEdits } from "../../src/store/outbox/taskOverlay";
import { dice } from "./dice";
import { setUpSite } from "./site";
import { editsIn, startWifi } from "./wifi";

const SEED = Number(process.env.SEED ?? 2203);
const STEPS = 1200;
const FIELDS = ["title", "description", "priority", "status", "assigneeId"];
const LINKED = ["status", "assigneeId"];
const FAULTS = ["drop", "lose", "lose", "502", "500", "portal", "429"];

const site = setUpSite();
const roll = dice(SEED);
/** Every change that the server has made, found by comparing its tasks before and after each edit. */
const changes = [];
const counts = { applied: 0, clashes: 0, merged: 0, settled: 0, batched: 0 };
let onServer;

const byId = tasks => new Map(tasks.map(task => [task.id, task]));
const finishes = status => status === "done" || status === "cancelled";

/** The rule, written again from the docs: may `wanted` not follow a change that its author never saw? */
function crosses(field, wanted, change) {
  if (field === "status" && wanted === "done" && change.value === "in_progress") return false;
  if (field === "status" && finishes(wanted) && change.field === "assigneeId") return true;
  if (field === "assigneeId" && change.field === "status") return finishes(change.value);
  return field === change.field;
}

const othersChanges = (device, taskId, from) =>
  changes.slice(from).filter(change => change.taskId === taskId && change.device !== device);

async function refresh(device) {
  const editsSent = device.handheld.outbox.editsSent();
  device.copy = { tasks: await device.person.all("/tasks"), editsSent, upTo: changes.length };
}

/** A write is waiting at the device's Wi-Fi, or it has none to send. */
const atRest = device =>
  vi.waitUntil(() => device.held || !device.handheld.outbox.firstInLine(), {
    timeout: 60_000,
    interval: 1,
  });

/** Queues the edit, and notes how many of the changes to each field its author had seen. */
async function queue(device, edit, seen) {
  const saving = device.handheld.outbox.add(edit);
  device.made.set(device.handheld.entries().at(-1).key, { edit, seen });
  await saving;
  await atRest(device);
}

const everyField = upTo => Object.fromEntries(FIELDS.map(field => [field, upTo]));

async function act(device, mark) {
  const { person, copy, handheld } = device;
  if (copy.tasks.length === 0) return;
  const stored = roll.pick(copy.tasks);
  const own = (editsByTask(ofKind(handheld.entries(), "task")).get(stored.id) ?? []).filter(entry =>
    isMissingFrom(entry, copy.editsSent)
  );
  const task = withEdits({ task: stored, editsSent: copy.editsSent }, own);
  const seen = everyField(copy.upTo);
  // Where a person's own edit is drawn over the server's value, they have not seen that value.
  for (const { key, shown } of own) {
    for (const field of FIELDS.filter(one => one in shown && shown[one] !== stored[one])) {
      seen[field] = Math.min(seen[field], device.made.get(key).seen[field]);
    }
  }
  const assignee = roll.pick([site.picker, site.colleague]);
  const moves = nextStatuses(person, task).filter(status => status !== "cancelled");
  const assigns = person !== site.picker && isUnfinished(task);
  const edit = roll.pick([
    () => taskPatch(task, { title: mark }),
    () => taskPatch(task, { description: mark, priority: roll.pick(PRIORITIES) }),
    () => taskPatch(task, { priority: roll.pick(PRIORITIES) }),
    () => moves.length > 0 && statusChange(task, roll.pick(moves)),
    () => moves.length > 0 && statusChange(task, roll.pick(moves)),
    () => assigns && taskPatch(task, { assignee }),
    () => assigns && reassignment([task], assignee),
  ])();
  if (edit) await queue(device, edit, seen);
}

function checkChange(device, key, taskId, field, value) {
  const { edit, seen } = device.made.get(key);
  expect(edit.shown[field]).toBe(value);
  const unseen = othersChanges(device, taskId, 0).filter(
    change => changes.indexOf(change) >= seen[change.field]
  );
  expect(unseen.filter(change => crosses(field, value, change)).map(one => one.field)).toEqual([]);
  expect(changes.some(change => change.key === key && change.field === field)).toBe(false);
  if (unseen.length > 0) counts.merged++;
  changes.push({ device, key, taskId, field, value });
  counts.applied++;
}

function checkTasks(device, key, tasks) {
  for (const task of tasks) {
    for (const field of FIELDS.filter(one => task[one] !== onServer.get(task.id)[one])) {
      checkChange(device, key, task.id, field, task[field]);
    }
    onServer.set(task.id, task);
  }
}

async function checkRefusal(device, entry) {
  const { edit, seen } = device.made.get(entry.key.replace(/-left$/, ""));
  expect(entry.problem).toBeTruthy();
  if (!entry.clash) return;
  const fields = FIELDS.filter(field => field in edit.shown);
  const bearing = fields.some(field => LINKED.includes(field)) ? LINKED : fields;
  // An edit carries one revision: the oldest at which its author saw a field that bears on it.
  const unseen = othersChanges(device, edit.about[0], Math.min(...bearing.map(one => seen[one])));
  const crossed = fields.some(field =>
    unseen.some(change => crosses(field, edit.shown[field], change))
  );
  expect(crossed).toBe(true);
  counts.clashes++;
  const { keepTheirs, useMine } = clashChoices(device.person, entry.shown, entry.clash);
  const choice = roll.pick([keepTheirs, useMine]);
  if (!choice) return;
  counts.settled++;
  await queue(device, choice, everyField(changes.length));
}

/** Lets the device's next write through, or loses it, and checks what the server made of it. */
async function deliver(device, fault) {
  const { held, handheld } = device;
  if (!held) return;
  device.held = undefined;
  held.release(fault);
  await atRest(device);
  const edits = editsIn(held.request);
  const tasks = await site.admin.all("/tasks");
  if (edits.length === 1) checkTasks(device, edits[0].key, tasks);
  else {
    // Each answer in a batch shows its task as that edit left it.
    for (const { key, answer } of edits.filter(({ status }) => status < 300)) {
      checkTasks(device, key, answer.items ?? [answer]);
      counts.batched++;
    }
    const fieldsOf = task => FIELDS.map(field => task[field]);
    expect(tasks.map(fieldsOf)).toEqual(tasks.map(({ id }) => fieldsOf(onServer.get(id))));
  }
  for (const entry of handheld.answered.splice(0)) {
    device.answered.add(entry.key);
    if (entry.state === "rejected") await checkRefusal(device, entry);
    // A text is unique, so an accepted one must have changed the task.
    else if (entry.typed) expect(changes.some(change => change.value === entry.typed)).toBe(true);
  }
}

async function deviceOf(person) {
  const wifi = await startWifi(site.server.url);
  onTestFinished(() => wifi.close());
  const handheld = await site.handheldOf(person, { wifi });
  const device = { person, handheld, made: new Map(), answered: new Set() };
  wifi.fault = request =>
    editsIn(request).length > 0 && new Promise(release => (device.held = { request, release }));
  await refresh(device);
  return device;
}

test(`four devices edit three tasks on bad Wi-Fi, and no change is overwritten unseen (seed ${SEED})`, async () => {
  for (const title of ["Count", "Wrap", "Load"]) {
    await site.lead.post("/tasks", { title, assigneeId: site.picker.id });
  }
  onServer = byId(await site.admin.all("/tasks"));
  const devices = [];
  for (const person of [site.lead, site.lead, site.supervisor, site.picker]) {
    devices.push(await deviceOf(person));
  }

  for (let step = 0; step < STEPS; step++) {
    const device = roll.pick(devices);
    const chance = roll.below(100);
    if (chance < 30) await act(device, `Text ${step}`);
    else if (chance < 48) await refresh(device);
    else if (chance < 98) await deliver(device, roll.below(4) === 0 && roll.pick(FAULTS));
    else {
      const { held } = device;
      device.held = undefined;
      await device.handheld.restart();
      held?.release("drop");
      await atRest(device);
    }
  }
  for (const device of devices) {
    while (device.held) await deliver(device);
    const answered = new Set([...device.answered, ...device.handheld.answered.map(one => one.key)]);
    expect([...device.made.keys()].filter(key => !answered.has(key))).toEqual([]);
  }

  // The run proves nothing unless edits often crossed, with each kind of outcome.
  for (const count of Object.values(counts)) expect(count).toBeGreaterThan(20);
}, 300_000);
