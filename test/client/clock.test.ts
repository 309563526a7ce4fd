import { expect, test } from "vitest";
import { createClock } from "../../src/lib/clock";

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;

/** A device whose clock starts `fastBy` ahead of the true time, which is `device.time`. */
function deviceWith(fastBy) {
  let saved;
  let uptime = 0;
  const device = {
    time: Date.parse("2027-03-01T16:00:00Z"),
    fastBy,
    sleep: span => void (device.time += span),
    work(span) {
      device.time += span;
      uptime += span;
    },
    hearServer: () => device.clock.ask()(device.time),
    open() {
      device.clock = createClock({ wall: () => device.time + device.fastBy, uptime: () => uptime });
      device.clock.resume(saved && JSON.parse(saved), state => (saved = JSON.stringify(state)));
    },
  };
  device.open();
  device.hearServer();
  return device;
}

test.each([3 * HOUR, -3 * HOUR, 0])(
  "a device %d ms fast tells the server's time, also after a restart offline",
  fastBy => {
    const device = deviceWith(fastBy);
    expect(device.clock.now()).toBe(device.time);
    device.sleep(5 * HOUR);
    device.open();
    expect(device.clock.now()).toBe(device.time);
    expect(device.clock.skew() + fastBy).toBe(0);
  }
);

const WHILE = {
  "in use": (device, set) => (device.work(MINUTE), set()),
  asleep: (device, set) => (device.sleep(MINUTE), set()),
  closed: (device, set) => (device.sleep(MINUTE), set(), device.open()),
};

test.each(Object.keys(WHILE).flatMap(when => [3, -3].map(hours => [hours, when])))(
  "a clock set by %d hours while %s changes how long no edit has waited",
  (hours, when) => {
    const device = deviceWith(0);
    const before = device.clock.stamp();
    device.sleep(10 * MINUTE);
    device.clock.stamp();
    WHILE[when](device, () => (device.fastBy = hours * HOUR));
    const after = device.clock.stamp();
    device.sleep(20 * MINUTE);
    expect(device.clock.isUnsureSince(before)).toBe(true);

    device.hearServer();
    device.open();
    device.hearServer();
    expect(device.clock.now() / MINUTE).toBeCloseTo(device.time / MINUTE);
    expect(device.clock.since(before) / MINUTE).toBeCloseTo(31);
    expect(device.clock.since(after) / MINUTE).toBeCloseTo(20);
  }
);

test("a clock set back offline does not move the time that is shown", () => {
  const device = deviceWith(0);
  device.fastBy = -3 * HOUR;
  device.work(MINUTE);
  expect(device.clock.now() / MINUTE).toBeCloseTo(device.time / MINUTE);
});

test("a slow answer does not unsettle a right clock", () => {
  const device = deviceWith(0);
  const answered = device.clock.ask();
  const serverTime = device.time;
  device.work(8000);
  answered(serverTime);
  expect(device.clock.skew()).toBe(0);
});
