import { expect, onTestFinished, test } from "vitest";
import { createLocalPushGateway } from "../../src/store/notifications/pushGateway";
import { createNotifier } from "../../src/store/notifications/notifier";
import { clock } from "../../src/lib/clock";
import { storedMapOf } from "../../src/lib/storedMap";
import { memoryDisk } from "./handheld";

const inHours = hours => new Date(Date.now() + hours * 3_600_000).toISOString();
const reminder = (id, hours = 1) => ({
  id,
  taskId: `task-${id}`,
  title: "Due soon",
  body: id,
  fireAt: inHours(hours),
});
const push = (id, more = {}) => ({
  id,
  title: "Push",
  body: id,
  taskIds: [`task-${id}`],
  issueIds: [],
  routineIds: [],
  ...more,
});

function handset({ allowed = true } = {}) {
  const disk = memoryDisk();
  const pending = new Map();
  const device = {
    pending,
    posts: [],
    shown: [],
    toasts: [],
    ring(id) {
      device.shown.push(pending.get(id));
      pending.delete(id);
    },
    restart() {
      const fail = error => expect.unreachable(String(error));
      device.notifier = createNotifier({
        saved: storedMapOf({ disk, prefix: "alerts/", makeRoom: async () => {}, onFailure: fail }),
        onFailure: fail,
        showInApp: alert => device.toasts.push(alert),
        tray: {
          askPermission: async () => {},
          isAllowed: async () => allowed,
          pending: async () => [...pending.values()],
          cancel: async id => pending.delete(id),
          clearShown: async () => (device.shown = []),
          async post(alert) {
            device.posts.push(alert.id);
            if (alert.fireAt) pending.set(alert.id, alert);
            else device.shown.push(alert);
          },
        },
      });
    },
  };
  device.restart();
  return device;
}

test("the local gateway delivers only while registered, and a tap leads to the right place", async () => {
  const device = handset();
  const gateway = createLocalPushGateway();
  gateway.onMessage(device.notifier.show);
  expect(await gateway.emit(push("early"))).toBe(false);
  await gateway.register("token-1");
  expect(gateway.registration()).toBe("token-1");
  await gateway.emit(push("one"));
  await gateway.emit(push("many", { taskIds: ["a", "b"] }));
  await gateway.emit(push("issue", { taskIds: [], issueIds: ["i"] }));
  await gateway.emit(push("routine", { taskIds: [], routineIds: ["r"] }));
  await gateway.emit(push("taken away", { taskIds: [] }));
  await gateway.unregister();
  await gateway.emit(push("late"));
  expect(device.shown.map(alert => alert.href)).toEqual([
    "/task/task-one",
    "/inbox/many",
    "/issue/i",
    "/routines/r",
    "/inbox",
  ]);
});

test("a push that is delivered again shows once, across a restart too", async () => {
  const device = handset();
  await Promise.all([device.notifier.show(push("a")), device.notifier.show(push("a"))]);
  device.restart();
  await device.notifier.show(push("a"));
  expect(device.shown).toHaveLength(1);
});

test("refetching posts nothing again, and rescheduling one task leaves the others alone", async () => {
  const device = handset();
  const [a, b, c] = [reminder("a"), reminder("b"), reminder("c")];
  await device.notifier.schedule([a, b, c]);
  await device.notifier.schedule([a, b, c]);
  await device.notifier.schedule([a, { ...b, fireAt: inHours(3) }]);
  expect(device.posts).toEqual(["a", "b", "c", "b"]);
  expect([...device.pending.keys()]).toEqual(["a", "b"]);
});

test("a reminder that the phone has rung is neither scheduled nor shown again", async () => {
  const device = handset();
  await device.notifier.schedule([reminder("a")]);
  device.ring("a");
  device.restart();
  await device.notifier.schedule([reminder("a")]);
  await device.notifier.show(push("a"));
  expect(device.shown).toHaveLength(1);
  expect(device.pending.size).toBe(0);
});

test.each([
  ["before", ["show", "sync"]],
  ["after", ["sync", "show"]],
])("on a phone whose clock is slow, a reminder pushed %s the sync shows once", async (_, steps) => {
  const device = handset();
  await device.notifier.schedule([reminder("a")]);
  for (const step of steps) {
    await (step === "show" ? device.notifier.show(push("a")) : device.notifier.schedule([]));
  }
  expect(device.shown).toHaveLength(1);
  expect(device.pending.size).toBe(0);
});

test("without permission nothing is scheduled, and the server's reminder shows in the app", async () => {
  const device = handset({ allowed: false });
  await device.notifier.schedule([reminder("a")]);
  await device.notifier.show(push("a"));
  expect(device.posts).toEqual([]);
  expect(device.toasts).toMatchObject([{ id: "a" }]);
});

test("signing out clears the phone, and the reminder is scheduled again at the next sign-in", async () => {
  const device = handset();
  await device.notifier.schedule([reminder("a")]);
  await device.notifier.show(push("b"));
  await device.notifier.clear();
  await device.notifier.show(push("c"));
  await device.notifier.schedule([reminder("a")]);
  expect([device.shown, device.pending.size]).toEqual([[], 0]);

  device.restart();
  await device.notifier.schedule([reminder("a")]);
  expect([...device.pending.keys()]).toEqual(["a"]);
});

test("each launch sets the alarms again, since a force-stop drops them unannounced", async () => {
  const device = handset();
  const upcoming = [reminder("a")];
  await device.notifier.schedule(upcoming);
  device.restart();
  await device.notifier.schedule(upcoming);
  expect([device.posts, device.pending.size]).toEqual([["a", "a"], 1]);
});

test("a phone found to be three hours fast sets its reminders again, by its own clock", async () => {
  const device = handset();
  const soon = reminder("a");
  await device.notifier.schedule([soon]);
  clock.ask()(Date.now() - 3 * 3_600_000);
  onTestFinished(() => clock.resume(undefined, () => {}));
  await device.notifier.schedule([soon]);
  const laterBy = Date.parse(device.pending.get("a").fireAt) - Date.parse(soon.fireAt);
  expect(laterBy / 3_600_000).toBeCloseTo(3);
});
