import { minBy } from "es-toolkit/array/minBy";
import { sumBy } from "es-toolkit/math/sumBy";

/** A smaller difference between two clocks is put down to the network, or to drift. */
const TOLERANCE_MS = 2000;
/** An answer that took longer says too little about when the server read its clock. */
const SLOWEST_USEFUL_ANSWER_MS = 10_000;
const RECORDS_KEPT = 100;

/** A period for which the app slept or was closed, in which the device's clock may have been set. */
interface Pause {
  endedAt: number;
  length: number;
  /** More time may have passed than `length`, since the app was closed or the clock was set back. */
  mayBeLonger: boolean;
}

/** What outlasts the app. Its times are stamps: the device's time, made never to run backwards. */
export interface ClockState {
  lastStamp: number;
  /** How far the device's clock has been set back in all, which a stamp adds to it. */
  setBack: number;
  /** The server's time less the stamp. */
  offset: number;
  /** The pauses since the server last told the time. */
  pauses: Pause[];
  /** Time that really passed at a stamp, and that the stamps lack. It is negative if they ran ahead. */
  corrections: { at: number; by: number }[];
}

/** The server's time, as well as this device can tell it. */
export interface Clock {
  /** In epoch milliseconds. */
  now: () => number;
  /** The server's time less the device's, for the few things that only the device's clock can time. */
  skew: () => number;
  /** Marks this moment, for `since`. A stamp can be stored. */
  stamp: () => number;
  since: (stamp: number) => number;
  /** The device's clock may have been set since this stamp. The server's next answer will tell. */
  isUnsureSince: (stamp: number) => boolean;
  /** Call it as a request leaves, and the result with the time that the server gave in its answer. */
  ask: () => (serverTime: number) => void;
  /** Told whenever the skew changes. Returns how to stop. */
  subscribe: (listener: () => void) => () => void;
  /** Carries on from the state of the app's last run, and hands over each new one to be saved. */
  resume: (saved: ClockState | undefined, save: (state: ClockState) => void) => void;
}

export interface DeviceClocks {
  /** The time of day, which anyone may set. */
  wall: () => number;
  /** Nobody can set it, but it restarts with the app and may stand still while the device sleeps. */
  uptime: () => number;
}

export function createClock({ wall, uptime }: DeviceClocks): Clock {
  const listeners = new Set<() => void>();
  const unset = (): ClockState => ({
    lastStamp: wall(),
    setBack: 0,
    offset: 0,
    pauses: [],
    corrections: [],
  });
  let state = unset();
  let lastUptime = uptime();
  let save = (_state: ClockState): void => {};

  function announce(): void {
    save(state);
    // The clock is also read while a screen is drawn, when no other may be updated.
    queueMicrotask(() => listeners.forEach(listener => listener()));
  }

  function read(closed = false): number {
    const awake = uptime();
    const expected = state.lastStamp + Math.round(awake - lastUptime);
    const leap = wall() + state.setBack - expected;
    const wasSetBack = leap < -TOLERANCE_MS;
    lastUptime = awake;
    state.lastStamp = wasSetBack ? expected + 1 : expected + leap;
    if (wasSetBack) state.setBack += 1 - leap;
    const mayBeLonger = closed || wasSetBack;
    if (mayBeLonger || leap > TOLERANCE_MS) {
      const pause = { endedAt: state.lastStamp, length: Math.max(leap, 0), mayBeLonger };
      state.pauses = [...state.pauses, pause].slice(-RECORDS_KEPT);
    }
    if (wasSetBack) announce();
    return state.lastStamp;
  }

  /** Puts the error down to the shortest pause that can explain it. */
  function correct(error: number): void {
    const suspects = state.pauses.filter(({ length, mayBeLonger }) =>
      error < 0 ? length + error >= -TOLERANCE_MS : mayBeLonger
    );
    const cause = minBy(suspects, pause => pause.length);
    if (cause && Math.abs(error) > TOLERANCE_MS) {
      const correction = { at: cause.endedAt, by: error };
      state.corrections = [...state.corrections, correction].slice(-RECORDS_KEPT);
    }
    state.offset += error;
  }

  function ask(): (serverTime: number) => void {
    const sent = read();
    return serverTime => {
      const received = read();
      if (Math.abs(received - sent) > SLOWEST_USEFUL_ANSWER_MS) return;
      const error = serverTime - Math.round((sent + received) / 2) - state.offset;
      const isWrong = Math.abs(error) > (received - sent) / 2 + TOLERANCE_MS / 10;
      if (!isWrong && state.pauses.length === 0) return;
      if (isWrong) correct(error);
      state.pauses = [];
      if (isWrong) announce();
      else save(state);
    };
  }

  return {
    now: () => read() + state.offset,
    skew: () => state.setBack + state.offset,
    ask,
    stamp() {
      read();
      save(state);
      return state.lastStamp;
    },
    since(stamp) {
      const missed = sumBy(state.corrections, ({ at, by }) => (at > stamp ? by : 0));
      return Math.max(0, read() - stamp + missed);
    },
    isUnsureSince(stamp) {
      read();
      return state.pauses.some(pause => pause.endedAt > stamp);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    resume(saved, saveState) {
      save = saveState;
      // One tick on, so that the pause ends after every stamp of the last run.
      state = saved ? { ...saved, lastStamp: saved.lastStamp + 1 } : unset();
      lastUptime = uptime();
      read(saved !== undefined);
      announce();
    },
  };
}

/** The one source of the time of day. Nothing that is shown or stored comes from `Date.now()`. */
export const clock: Clock = createClock({
  wall: () => Date.now(),
  uptime: () => performance.now(),
});

export function isoNow(): string {
  return new Date(clock.now()).toISOString();
}
