import { type Outcome, onTimeShare } from "../../../domain/results";
import type { ResultSort, ReportSort } from "../../../domain/teamChoices";
import type { Load, Results } from "../../../domain/schemas/team";
import { inThousands } from "../../../domain/text";
import type { Tone } from "../../theme";
import { type CountLink, type Whose, loadLinks, outcomeLinks } from "./countLinks";
import type { Period } from "./periods";

export interface FigureColumn<Part = string, Sort = ReportSort | ResultSort> {
  part: Part;
  label: string;
  sort: Sort;
  /** The tone of any figure above zero. */
  tone?: Tone;
}

export const LOAD_COLUMNS: FigureColumn<keyof Load, ReportSort>[] = [
  { part: "open", label: "Open", sort: "open" },
  { part: "overdue", label: "Overdue", sort: "worst", tone: "danger" },
  { part: "dueToday", label: "Due today", sort: "dueToday" },
  { part: "blocked", label: "Blocked", sort: "blocked", tone: "warning" },
];

export const RESULT_COLUMNS: FigureColumn<Outcome, ResultSort>[] = [
  { part: "done", label: "Done", sort: "done" },
  { part: "onTime", label: "On time", sort: "onTimeShare" },
  { part: "late", label: "Late", sort: "late", tone: "danger" },
  { part: "cancelled", label: "Cancelled", sort: "cancelled" },
];

/** A phone's rows have room for this many. The last column is then among the totals alone. */
export const COLUMNS_ON_A_PHONE = 3;

/** A number as it is shown, in a row or among the totals. */
export interface Figure {
  link: CountLink;
  label: string;
  text: string;
  /** "3 overdue" */
  spoken: string;
  tone: Tone | undefined;
}

/** A zero is quiet, so that the eye goes to what needs attention. */
function figureOf({ label, tone }: FigureColumn, link: CountLink): Figure {
  const text = inThousands(link.count);
  const spoken = `${text} ${label.toLowerCase()}`;
  return { link, label, text, spoken, tone: link.count === 0 ? "quiet" : tone };
}

export function loadFigures(load: Load, whose: Whose): Figure[] {
  const links = loadLinks(load, whose);
  return LOAD_COLUMNS.map(column => figureOf(column, links[column.part]));
}

/** Rounded down, so that 100% means that nothing was late. */
function asShare(figure: Figure, results: Results): Figure {
  if (onTimeShare(results) === null) return { ...figure, text: "–" };
  const text = `${Math.floor((100 * results.onTime) / (results.onTime + results.late))}%`;
  return { ...figure, text, spoken: `${figure.spoken}, ${text}` };
}

export function resultFigures(results: Results, whose: Whose, period: Period): Figure[] {
  const links = outcomeLinks(results, whose, period);
  return RESULT_COLUMNS.map(column => {
    const figure = figureOf(column, links[column.part]);
    return column.part === "onTime" ? asShare(figure, results) : figure;
  });
}

/** "4 open, 1 overdue, 2 due today" */
export function loadWords({ open, overdue, dueToday }: Load): string {
  return `${inThousands(open)} open, ${inThousands(overdue)} overdue, ${inThousands(dueToday)} due today`;
}
