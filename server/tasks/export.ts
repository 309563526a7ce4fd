import { setImmediate } from "node:timers/promises";
import type { FastifyReply } from "fastify";
import { UNDATED } from "../../domain/calendar";
import { type TaskFilter, type TaskSort, wasLate } from "../../domain/taskFilter";
import { PRIORITY_NAMES, TASK_STATUS_NAMES } from "../../domain/tasks";
import type { ServerContext } from "../db/context";
import { type CsvRow, csvTime, sendCsv } from "../http/csv";
import type { Viewer } from "../http/routes";
import { ORDERS, type SortKey, pageOfTasks } from "./list";
import type { NamedTaskRow } from "./records";

const ROWS_PER_READ = 250;

function timing({ status, dueAt, finishedAt }: NamedTaskRow): string | null {
  const late = wasLate(status, dueAt, finishedAt);
  return late === undefined ? null : late ? "Late" : "On time";
}

const COLUMNS: Record<string, (task: NamedTaskRow, zone: string) => CsvRow[number]> = {
  Title: task => task.title,
  Status: task => TASK_STATUS_NAMES[task.status],
  Priority: task => PRIORITY_NAMES[task.priority],
  Assignee: task => task.assigneeName,
  Due: (task, zone) => csvTime(task.dueAt === UNDATED ? null : task.dueAt, zone),
  Finished: (task, zone) => csvTime(task.finishedAt, zone),
  Timing: timing,
  "Blocked reason": task => task.blockedReason,
  Description: task => task.description,
  "Created by": task => task.creatorName,
  Created: (task, zone) => csvTime(task.createdAt, zone),
  "Time zone": (_, zone) => zone,
  ID: task => task.id,
};

/** Reads the list page by page, with a turn for other calls after each. */
export function exportTasks(
  context: ServerContext,
  viewer: Viewer,
  query: TaskFilter & { sort?: TaskSort },
  reply: FastifyReply
): FastifyReply {
  const { now, zone } = viewer.calendar;
  const cells = Object.values(COLUMNS);
  async function* pages(): AsyncGenerator<CsvRow[]> {
    for (let after: SortKey | undefined; ; await setImmediate()) {
      const request = { ...ORDERS[query.sort ?? "due"], after, limit: ROWS_PER_READ };
      const page = await pageOfTasks(context, viewer, query, request);
      yield page.rows.map(task => cells.map(cell => cell(task, zone)));
      if (!page.last) return;
      after = page.last;
    }
  }
  const fileName = `tasks-${csvTime(now, zone)?.slice(0, 10)}.csv`;
  return sendCsv(reply, fileName, Object.keys(COLUMNS), pages());
}
