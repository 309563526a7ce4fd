export interface Coalesced {
  /** Runs now, or, if it ran within the last interval, once at the end of that interval. */
  run: () => void;
  stop: () => void;
}

/** Goes by timers alone. The libraries' throttles read the clock, and stall when it is set back. */
export function coalesce(work: () => void, intervalMs: number): Coalesced {
  let resting: ReturnType<typeof setTimeout> | undefined;
  let owed = false;
  let stopped = false;

  function run(): void {
    owed = resting !== undefined;
    if (owed || stopped) return;
    resting = setTimeout(() => {
      resting = undefined;
      if (owed) run();
    }, intervalMs);
    work();
  }

  return {
    run,
    stop() {
      stopped = true;
      clearTimeout(resting);
    },
  };
}
