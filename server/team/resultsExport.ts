import type { FastifyReply } from "fastify";
import { onTimeShare } from "../../domain/results";
import { ROLE_NAMES } from "../../domain/roles";
import type { Results, ResultsQuery } from "../../domain/schemas/team";
import type { ServerContext } from "../db/context";
import { type CsvRow, sendCsv } from "../http/csv";
import type { Viewer } from "../http/routes";
import { readResults } from "./results";

const NUMBERS = ["Done", "On time", "Late", "Cancelled", "On time %"];
const TEAM_NUMBERS = NUMBERS.map(name => `Team ${name.toLowerCase()}`);

function cellsOf(results: Results | null): CsvRow {
  if (!results) return NUMBERS.map(() => null);
  const { done, onTime, late, cancelled } = results;
  const share = onTimeShare(results);
  return [done, onTime, late, cancelled, share === null ? null : Math.round(share * 100)];
}

/** A row for each person, with their own results and then those of the people under them. */
export async function exportResults(
  context: ServerContext,
  viewer: Viewer,
  query: ResultsQuery,
  reply: FastifyReply
): Promise<FastifyReply> {
  const { reports, byDay } = await readResults(context, viewer, query);
  const [first, last] = [byDay[0]?.date ?? "", byDay.at(-1)?.date ?? ""];
  const columns = ["Name", "Role", "Manager", ...NUMBERS, ...TEAM_NUMBERS, "First day", "Last day"];
  const rows = reports.map(({ user, manager, own, below }) => [
    user.displayName,
    ROLE_NAMES[user.role],
    manager?.displayName ?? null,
    ...cellsOf(own),
    ...cellsOf(below),
    first,
    last,
  ]);
  return sendCsv(reply, `results-${first}-to-${last}.csv`, columns, [rows]);
}
