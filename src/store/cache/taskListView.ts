import type { QueryClient } from "@tanstack/react-query";
import type { Calendar } from "../../../domain/calendar";
import type { Task } from "../../../domain/schemas/tasks";
import {
  TASK_ORDERS,
  type TaskFilter,
  type TaskSort,
  matchesFilter,
} from "../../../domain/taskFilter";
import { isUnfinished } from "../../../domain/tasks";
import { isMissingFrom } from "../outbox/edits";
import { guessSubtrees } from "./knownPeople";
import { knownTasks, ownTasksIn } from "./knownTasks";
import { type TaskEntry, editsByTask, withEdits } from "../outbox/taskOverlay";

export interface TaskListFacts {
  queries: QueryClient;
  viewerId: string;
  calendar: Calendar;
  filter: TaskFilter;
  sort: TaskSort;
  /** The server's rows, when they were fetched, and how many edits had been sent by then. */
  rows: Task[];
  fetchedAt: number;
  editsSent: number;
  hasMore: boolean;
  /** Every task edit that the outbox holds. */
  edits: TaskEntry[];
  offline: boolean;
}

/** The present state of each task that the rows may have wrong. `undefined` takes one out. */
function corrections(facts: TaskListFacts): Map<string, Task | undefined> {
  const { queries, viewerId, rows, edits, offline } = facts;
  const edited = new Set(
    edits.filter(edit => isMissingFrom(edit, facts.editsSent)).flatMap(edit => edit.about)
  );
  const corrected = new Map<string, Task | undefined>();
  if (edited.size === 0 && !offline) return corrected;

  const known = knownTasks(queries);
  const byTask = editsByTask(edits);
  for (const id of edited) corrected.set(id, withEdits(known.get(id), byTask.get(id)));
  if (!offline) return corrected;

  // No refetch is coming, so whatever the device has learnt since the rows were fetched counts too.
  const own = ownTasksIn(queries);
  const ownIds = new Set(own?.tasks.map(task => task.id));
  for (const { id } of rows) if (!known.has(id)) corrected.set(id, undefined);
  for (const [id, copy] of known) {
    if (copy.fetchedAt < facts.fetchedAt && !ownIds.has(id) && !edited.has(id)) continue;
    const task = withEdits(copy, byTask.get(id));
    const seemsOwn = task?.assigneeId === viewerId && isUnfinished(task);
    const hasLeftOwn =
      own !== undefined &&
      !ownIds.has(id) &&
      copy.fetchedAt < own.fetchedAt &&
      !byTask.get(id)?.some(edit => isMissingFrom(edit, own.editsSent));
    corrected.set(id, seemsOwn && hasLeftOwn ? undefined : task);
  }
  return corrected;
}

/** The list as the server will give it once it has the person's edits, as far as the device can tell. */
export function taskListView(facts: TaskListFacts): Task[] {
  const { queries, viewerId, calendar, filter, sort, rows, hasMore, offline } = facts;
  const corrected = corrections(facts);
  if (corrected.size === 0) return rows;

  const order = TASK_ORDERS[sort];
  const context = { viewerId, calendar, isUnder: guessSubtrees(queries, viewerId, rows) };
  const belongs = (task: Task | undefined): task is Task =>
    task !== undefined && !task.deleted && matchesFilter(task, filter, context);
  const listed = new Set(rows.map(row => row.id));
  const staying = rows.flatMap(row =>
    corrected.has(row.id) ? [corrected.get(row.id)].filter(belongs) : [row]
  );
  // A task that sorts after the last row will arrive with its page.
  const last = hasMore && !offline ? rows.at(-1) : undefined;
  const joining = [...corrected.values()]
    .filter(belongs)
    .filter(task => !listed.has(task.id) && (!last || order(task, last) <= 0));
  return [...staying, ...joining].sort(order);
}
