import { afterEach, expect, test, vi } from "vitest";
import { coalesce } from "../../src/lib/coalesce";

afterEach(() => vi.useRealTimers());

test("a burst runs once at its start and once after it, even if the clock is set back", () => {
  vi.useFakeTimers();
  const work = vi.fn();
  const { run, stop } = coalesce(work, 300);
  for (let n = 0; n < 50; n++) run();
  expect(work).toHaveBeenCalledTimes(1);

  vi.setSystemTime(Date.now() - 3_600_000);
  vi.advanceTimersByTime(1000);
  expect(work).toHaveBeenCalledTimes(2);

  stop();
  run();
  expect(work).toHaveBeenCalledTimes(2);
});
