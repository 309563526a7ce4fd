import { mayBeSuggested } from "./presence";
import type { Load, Report } from "./schemas/team";
import { type TaskConditions, viewConditions } from "./taskFilter";
import type { ReportSort } from "./teamChoices";

/** What each of the overview's numbers counts, and so the list that it opens. */
export const LOAD_CONDITIONS: Record<keyof Load, TaskConditions> = {
  open: viewConditions("unfinished", ""),
  overdue: viewConditions("overdue", ""),
  dueToday: viewConditions("dueToday", ""),
  blocked: { status: ["blocked"] },
  doneToday: { status: ["done"], due: "today" },
};

export function sumLoads(loads: readonly Load[]): Load {
  const total: Load = { open: 0, overdue: 0, dueToday: 0, blocked: 0, doneToday: 0 };
  for (const load of loads) {
    total.open += load.open;
    total.overdue += load.overdue;
    total.dueToday += load.dueToday;
    total.blocked += load.blocked;
    total.doneToday += load.doneToday;
  }
  return total;
}

/** A report's own tasks and those of everyone under them. */
export function wholeLoad(report: Report): Load {
  return report.below ? sumLoads([report.own, report.below]) : report.own;
}

/** Of the tasks due today that are not cancelled, how many are done. */
export function todaysProgress({ doneToday, dueToday }: Load): { done: number; of: number } {
  return { done: doneToday, of: doneToday + dueToday };
}

/** Whole numbers that put rows in order, lowest first. Names settle a tie. */
export const REPORT_SORT_KEYS: Record<ReportSort, (load: Load) => number[]> = {
  worst: ({ overdue, dueToday, open }) => [-overdue, -dueToday, -open],
  open: ({ open }) => [-open],
  dueToday: ({ dueToday }) => [-dueToday],
  blocked: ({ blocked }) => [-blocked],
  name: () => [],
};

/**
 * The least loaded of those who are there and are least behind. People who lead others are left
 * out, because their own tasks say little about how busy they are.
 */
export function withMostRoom(reports: readonly Report[], now: number): Report | undefined {
  const workers = reports.filter(({ user, below }) => user.active && !below?.people);
  if (workers.length < 2) return undefined;
  return workers
    .filter(report => mayBeSuggested(report, now))
    .sort(
      ({ own: a }, { own: b }) =>
        a.overdue - b.overdue || a.open - b.open || a.dueToday - b.dueToday
    )[0];
}
