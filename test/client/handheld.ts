import { randomUUID } from "node:crypto";
import { vi } from "vitest";
import { createCaller } from "../../src/api/http";
import { signedInAs } from "../../src/api/signedIn";
import { isWaiting } from "../../src/store/outbox/edits";
import { openOutbox } from "../../src/store/outbox/outbox";
import { sendBatch, sendEntry } from "../../src/store/outbox/sendEntry";
import { createClock } from "../../src/lib/clock";
import { storedMapOf } from "../../src/lib/storedMap";
import { creation } from "../../src/store/outbox/taskEdits";

export function memoryDisk() {
  const rows = new Map();
  return {
    rows,
    getAllKeys: async () => [...rows.keys()].sort(),
    multiGet: async keys => keys.map(key => [key, rows.get(key) ?? null]),
    multiSet: async pairs => pairs.forEach(([key, row]) => rows.set(key, row)),
    multiRemove: async keys => keys.forEach(key => rows.delete(key)),
  };
}

/** The app's real client and outbox, on a disk in memory. `restart` keeps only what was saved. */
export async function startHandheld(url, session, { disk = memoryDisk(), restMs = () => 2 } = {}) {
  let powered;
  let savedClock;
  const deviceId = randomUUID();
  const handheld = {
    disk,
    session,
    refusals: [],
    answered: [],
    released: [],
    storageFailures: 0,
    reached: true,
    /** How far ahead the device's own clock is set. */
    fastBy: 0,
    entries: () => handheld.outbox.store.getState().entries,
    rejected: () => handheld.entries().filter(entry => entry.state === "rejected"),
    drained: () =>
      vi.waitUntil(() => !handheld.entries().some(isWaiting), { timeout: 100_000, interval: 5 }),

    /** Queues a new task, and gives it as the screens would show it. */
    create(title, more = {}) {
      const fields = { title, description: "", priority: "medium", dueAt: null, assignee: null };
      const edit = creation(randomUUID(), { ...fields, ...more }, session.user);
      void handheld.outbox.add(edit);
      return edit.shown;
    },

    stop() {
      powered.on = false;
      handheld.server.close();
      void handheld.outbox.close();
    },

    async restart() {
      if (powered) handheld.stop();
      const power = (powered = { on: true });
      const whileOn = write => async rows => (power.on ? write(rows) : undefined);
      const clock = createClock({
        wall: () => Date.now() + handheld.fastBy,
        uptime: () => performance.now(),
      });
      clock.resume(savedClock, state => power.on && (savedClock = structuredClone(state)));
      handheld.clock = clock;
      const caller = createCaller(
        () => url,
        reached => (handheld.reached = reached),
        clock
      );
      const server = signedInAs(handheld.session, caller, {
        onRenewed: renewed => (handheld.session = renewed),
        onRefused: refusal => handheld.refusals.push(refusal),
      });
      handheld.server = server;
      handheld.outbox = await openOutbox({
        saved: storedMapOf({
          disk: {
            ...disk,
            multiSet: whileOn(pairs => disk.multiSet(pairs)),
            multiRemove: whileOn(keys => disk.multiRemove(keys)),
          },
          prefix: `outbox/${session.user.id}/`,
          makeRoom: async () => {},
          onFailure: () => handheld.storageFailures++,
        }),
        clock,
        newKey: randomUUID,
        restMs,
        send: entry => sendEntry({ call: server.call, clock, deviceId }, entry),
        sendBatch: entries => sendBatch({ call: server.call, clock, deviceId }, entries),
        onAnswered: entry => handheld.answered.push(entry),
        onReleased: entry => handheld.released.push(entry),
      });
    },
  };
  await handheld.restart();
  return handheld;
}
