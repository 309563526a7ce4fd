import type { Results } from "./schemas/team";
import type { TaskConditions } from "./taskFilter";
import type { ResultSort } from "./teamChoices";

export type Outcome = keyof Results;

/** What each result counts. Add a period's `finishedFrom` and `finishedTo` to get its list. */
export const OUTCOME_CONDITIONS: Record<Outcome, TaskConditions> = {
  done: { status: ["done"] },
  onTime: { status: ["done"], late: false },
  late: { status: ["done"], late: true },
  cancelled: { status: ["cancelled"] },
};

export function sumResults(all: readonly Results[]): Results {
  const total: Results = { done: 0, onTime: 0, late: 0, cancelled: 0 };
  for (const results of all) {
    total.done += results.done;
    total.onTime += results.onTime;
    total.late += results.late;
    total.cancelled += results.cancelled;
  }
  return total;
}

/** From 0 to 1, or null if no done task had a due time. */
export function onTimeShare({ onTime, late }: Results): number | null {
  return onTime + late > 0 ? onTime / (onTime + late) : null;
}

/** Whole numbers that put rows in order, lowest first. Names settle a tie. */
export const RESULT_SORT_KEYS: Record<ResultSort, (results: Results) => number[]> = {
  late: ({ late, done }) => [-late, -done],
  done: ({ done }) => [-done],
  onTimeShare: results => [Math.round((onTimeShare(results) ?? 2) * 1e6)],
  cancelled: ({ cancelled }) => [-cancelled],
  name: () => [],
};
