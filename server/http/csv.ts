import { Readable } from "node:stream";
import type { FastifyReply } from "fastify";
import Papa from "papaparse";
import { wallClock } from "../common/zones";

export type CsvRow = (string | number | null)[];

/** "2027-03-10 14:05" on the zone's clocks, which spreadsheets read as a date and time. */
export function csvTime(time: number | null, zone: string): string | null {
  if (time === null) return null;
  return new Date(wallClock(time, zone)).toISOString().slice(0, 16).replace("T", " ");
}

function asLines(rows: CsvRow[]): string {
  const text = Papa.unparse(rows, {
    escapeFormulae: /^[=+\-@\t\r]/,
    // LibreOffice also splits at tabs and semicolons.
    quotes: cell => typeof cell === "string" && /[\t;]/.test(cell),
  });
  return `${text}\r\n`;
}

/** Streams a file for Excel and LibreOffice. Batches are read only as fast as the caller takes them. */
export function sendCsv(
  reply: FastifyReply,
  fileName: string,
  columns: string[],
  batches: Iterable<CsvRow[]> | AsyncIterable<CsvRow[]>
): FastifyReply {
  async function* lines(): AsyncGenerator<string> {
    // Without the mark, Excel reads the file in the computer's legacy encoding.
    yield Papa.BYTE_ORDER_MARK + asLines([columns]);
    for await (const rows of batches) if (rows.length > 0) yield asLines(rows);
  }
  return reply
    .type("text/csv; charset=utf-8")
    .header("content-disposition", `attachment; filename="${fileName}"`)
    .send(Readable.from(lines(), { objectMode: false }));
}
