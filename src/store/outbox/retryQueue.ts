/** Works through items one at a time. After a failure it rests, then starts again by itself. */
export interface RetryQueue {
  /** Starts now, unless it is already running. */
  run: () => void;
  stop: () => void;
}

export interface RetryQueueOptions<Item> {
  next: () => Item | undefined;
  /** Resolves to whether the item is dealt with. */
  attempt: (item: Item) => Promise<boolean>;
  restMs: (failuresInARow: number) => number;
}

/** Doubles from a second to half a minute, spread so that a floor of phones does not retry as one. */
export function backoffMs(failuresInARow: number): number {
  return Math.min(500 * 2 ** failuresInARow, 30_000) * (0.75 + Math.random() / 4);
}

export function createRetryQueue<Item>({
  next,
  attempt,
  restMs,
}: RetryQueueOptions<Item>): RetryQueue {
  let running = false;
  let stopped = false;
  let failures = 0;
  let rest: ReturnType<typeof setTimeout> | undefined;

  async function run(): Promise<void> {
    if (running) return;
    running = true;
    clearTimeout(rest);
    for (let item = next(); item && !stopped; item = next()) {
      failures = (await attempt(item)) ? 0 : failures + 1;
      if (failures === 0) continue;
      if (!stopped) rest = setTimeout(run, restMs(failures));
      break;
    }
    running = false;
  }

  return {
    run: () => void run(),
    stop: () => {
      stopped = true;
      clearTimeout(rest);
    },
  };
}
