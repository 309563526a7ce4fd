/** The periods and orders that the Team overview offers. */

export const RESULT_DAYS = [1, 7, 30] as const;
export const LONGEST_RESULT_DAYS = Math.max(...RESULT_DAYS);
export type ResultDays = (typeof RESULT_DAYS)[number];

export const REPORT_SORTS = ["worst", "open", "dueToday", "blocked", "name"] as const;
export type ReportSort = (typeof REPORT_SORTS)[number];

export const RESULT_SORTS = ["late", "done", "onTimeShare", "cancelled", "name"] as const;
export type ResultSort = (typeof RESULT_SORTS)[number];
