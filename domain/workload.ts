import type { Load, Report } from "./schemas/team";
import { compareText } from "./text";

export function sumLoads(loads: readonly Load[]): Load {
  const total: Load = { open: 0, overdue: 0, dueToday: 0 };
  for (const load of loads) {
    total.open += load.open;
    total.overdue += load.overdue;
    total.dueToday += load.dueToday;
  }
  return total;
}

/** A report's own tasks and those of everyone under them. */
export function wholeLoad(report: Report): Load {
  return report.below ? sumLoads([report.own, report.below]) : report.own;
}

export const REPORT_SORTS = ["worst", "open", "name"] as const;
export type ReportSort = (typeof REPORT_SORTS)[number];

function byName(a: Report, b: Report): number {
  return compareText(a.user.displayName, b.user.displayName) || a.user.id.localeCompare(b.user.id);
}

function mostFirst(...counts: (keyof Load)[]): (a: Report, b: Report) => number {
  return (a, b) => {
    const [first, second] = [wholeLoad(a), wholeLoad(b)];
    const deciding = counts.find(count => first[count] !== second[count]);
    return deciding ? second[deciding] - first[deciding] : byName(a, b);
  };
}

export const REPORT_ORDERS: Record<ReportSort, (a: Report, b: Report) => number> = {
  worst: mostFirst("overdue", "dueToday", "open"),
  open: mostFirst("open"),
  name: byName,
};
