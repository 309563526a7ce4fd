import { maxBy } from "es-toolkit/array";
import Papa from "papaparse";
import { IMPORT_LIMITS, type ImportProblem } from "../../../domain/schemas/peopleImport";
import { foldText, inThousands, withoutInvisible } from "../../../domain/text";

const COLUMNS = ["Name", "Email", "Role", "Manager", "Team"] as const;
export type Column = (typeof COLUMNS)[number];

const HEADINGS: Record<Column, RegExp> = {
  Name: /^(full|display|employee|staff)?name$/,
  Email: /^(work)?email(address)?$/,
  Role: /^role$/,
  Manager: /^(line)?managers?(email(address)?)?$/,
  Team: /^team(name)?$/,
};
const OPTIONAL: Column[] = ["Manager", "Team"];
const SEPARATORS = [",", ";", "\t", "|"];
const HEADER_WITHIN_ROWS = 50;
/** Spreadsheets save rows that were only formatted, so there may be more rows than people. */
const MOST_ROWS = 10 * IMPORT_LIMITS.people;

const NOT_UTF8 = "This file is not UTF-8 text. In the spreadsheet, save it as “CSV UTF-8”";
const NO_HEADER = "There is no header row with the columns Name, Email, Role, Manager and Team";
const OPEN_QUOTE = "A cell starts with a quotation mark, but does not end with one";
const SPILLS = "This row has more cells than the header. Put quotes around text with a separator";
const OVER_PEOPLE_LIMIT = `A file can hold at most ${inThousands(IMPORT_LIMITS.people)} people. Split it, with the managers in the first part`;

export interface Table {
  rows: { row: number; cells: Record<Column, string> }[];
  problems: ImportProblem[];
}

/** Only the letters and digits, so that "E-mail" and "team_lead" need no spelling of their own. */
export function lettersOf(text: string): string {
  return foldText(text).replace(/[^\p{L}\p{N}]/gu, "");
}

function columnOf(heading: string): Column | undefined {
  const letters = lettersOf(heading.slice(0, 100));
  return COLUMNS.find(column => HEADINGS[column].test(letters));
}

function isBlank(cell: string): boolean {
  return withoutInvisible(cell).trim() === "";
}

/** The header tells the separator too, which a title above it would hide from the library's guess. */
function findHeader(text: string): { delimiter: string; index: number } | undefined {
  const candidates = SEPARATORS.flatMap(delimiter =>
    Papa.parse<string[]>(text.slice(0, 20_000), {
      delimiter,
      preview: HEADER_WITHIN_ROWS,
    }).data.map((cells, index) => ({ delimiter, index, known: cells.filter(columnOf).length }))
  );
  const best = maxBy(candidates, candidate => candidate.known);
  return best && best.known >= 2 ? best : undefined;
}

function headerProblem(header: string[]): string | undefined {
  const columns = header.map(columnOf);
  const twice = COLUMNS.find(column => columns.indexOf(column) !== columns.lastIndexOf(column));
  if (twice) return `The header has two ${twice} columns. Remove one`;
  // A column that is left out may be there under another heading, and must not be lost unnoticed.
  const unknown = header.filter((heading, index) => !columns[index] && !isBlank(heading));
  const missing = COLUMNS.find(
    column => !columns.includes(column) && (unknown.length > 0 || !OPTIONAL.includes(column))
  );
  if (!missing) return undefined;
  const rename = unknown.length > 0 ? `, or rename “${unknown.join("” or “").slice(0, 200)}”` : "";
  return `The header has no ${missing} column. Add it${rename}`;
}

function unreadable(index: number, message: string): Table {
  return { rows: [], problems: [{ row: index + 1, message }] };
}

/** The rows under the header of a CSV file, or of cells pasted from a spreadsheet. */
export function readTable(csv: string): Table {
  const text = csv.replace(/\r\n?/g, "\n");
  // Bytes that are not UTF-8 arrive as U+FFFD, and UTF-16 has a NUL between its letters.
  const garbledAt = text.search(/\ufffd|\0.\0/);
  if (garbledAt >= 0) return unreadable(text.slice(0, garbledAt).split("\n").length - 1, NOT_UTF8);
  const found = findHeader(text);
  if (!found) return unreadable(0, NO_HEADER);

  const { delimiter, index: top } = found;
  const { data, errors, meta } = Papa.parse<string[]>(text, { delimiter, preview: MOST_ROWS });
  const header = data[top] ?? [];
  const problem = headerProblem(header);
  if (problem) return unreadable(top, problem);
  const misquoted = errors.find(({ row = top }) => row >= top);
  if (misquoted) return unreadable(misquoted.row ?? top, OPEN_QUOTE);
  if (meta.truncated && /@/.test(text.slice(meta.cursor)))
    return unreadable(MOST_ROWS, OVER_PEOPLE_LIMIT);

  const columns = header.map(columnOf);
  const table: Table = { rows: [], problems: [] };
  for (const [index, cells] of data.entries()) {
    if (index <= top || cells.every(isBlank) || cells.join() === header.join()) continue;
    if (table.rows.length + table.problems.length === IMPORT_LIMITS.people) {
      return unreadable(index, OVER_PEOPLE_LIMIT);
    }
    const cell = (column: Column): string => {
      const value = cells[columns.indexOf(column)] ?? "";
      return isBlank(value) ? "" : value.trim().replace(/\p{Zs}+/gu, " ");
    };
    const named = Object.fromEntries(COLUMNS.map(column => [column, cell(column)]));
    const row = index + 1;
    if (!cells.slice(header.length).every(isBlank)) table.problems.push({ row, message: SPILLS });
    else table.rows.push({ row, cells: named as Record<Column, string> });
  }
  const isEmpty = table.rows.length + table.problems.length === 0;
  return isEmpty ? unreadable(top, "There is nobody under the header") : table;
}
