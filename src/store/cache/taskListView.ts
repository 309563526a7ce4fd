import type { QueryClient } from "@tanstack/react-query";
import { once } from "es-toolkit/function/once";
import type { Calendar } from "../../../domain/calendar";
import type { Task } from "../../../domain/schemas/tasks";
import {
  TASK_ORDERS,
  type TaskFilter,
  type TaskSort,
  matchesFilter,
} from "../../../domain/taskFilter";
import { isMissingFrom } from "../outbox/edits";
import { type TaskEntry, editsByTask, withEdits } from "../outbox/taskOverlay";
import { type HeldTasks, wouldHold } from "./heldTasks";
import { isAssignedUnder, knownPeople } from "./knownPeople";
import { knownTasks } from "./knownTasks";
import type { Stamped } from "./readOptions";

export interface HeldSet extends Stamped<HeldTasks> {
  fetchedAt: number;
}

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
  /** Given while the server is not answering, so that the device has to answer in its place. */
  held?: HeldSet[];
}

export interface TaskListView {
  tasks: Task[];
  /** The filter asks about people, and the device knows too little of some of them to be sure. */
  guessed: boolean;
}

/** The present state of each task that the rows may have wrong. `undefined` takes one out. */
function corrections(facts: TaskListFacts): Map<string, Task | undefined> {
  const { queries, rows, edits, held } = facts;
  const edited = new Set(
    edits.filter(edit => isMissingFrom(edit, facts.editsSent)).flatMap(edit => edit.about)
  );
  const corrected = new Map<string, Task | undefined>();
  if (edited.size === 0 && !held) return corrected;

  const known = knownTasks(queries);
  const byTask = editsByTask(edits);
  for (const id of edited) corrected.set(id, withEdits(known.get(id), byTask.get(id)));
  if (!held) return corrected;

  // No refetch is coming, so whatever the device has learnt since the rows were fetched counts too.
  const sets = held.map(set => ({ ...set, ids: new Set(set.answer.tasks.map(task => task.id)) }));
  for (const { id } of rows) if (!known.has(id)) corrected.set(id, undefined);
  // A task that was made here may have no copy at all, and is then older than every set.
  for (const id of new Set([...known.keys(), ...edited])) {
    const copy = known.get(id);
    const fetchedAt = copy?.fetchedAt ?? 0;
    const isHeld = sets.some(set => set.ids.has(id));
    if (fetchedAt < facts.fetchedAt && !isHeld && !edited.has(id)) continue;
    const task = withEdits(copy, byTask.get(id));
    // A newer set that should hold the task and does not shows that it was finished or taken away.
    const hasLeft = sets.some(
      set =>
        task !== undefined &&
        !set.ids.has(id) &&
        fetchedAt < set.fetchedAt &&
        wouldHold(set.answer, task) &&
        !byTask.get(id)?.some(edit => isMissingFrom(edit, set.editsSent))
    );
    corrected.set(id, hasLeft ? undefined : task);
  }
  return corrected;
}

/** The list as the server will give it once it has the person's edits, as far as the device can tell. */
export function taskListView(facts: TaskListFacts): TaskListView {
  const { queries, viewerId, calendar, filter, sort, rows, hasMore, held } = facts;
  const corrected = corrections(facts);
  if (corrected.size === 0) return { tasks: rows, guessed: false };

  const { under } = filter;
  const people = once(() => knownPeople(queries));
  const listedAssignees = new Set(rows.map(row => row.assigneeId));
  // The reporting line is tested apart from the other conditions, since its answer may be unknown.
  const context = {
    viewerId,
    calendar,
    isUnder: () => true,
    awayUntil: (id: string) => people().byId.get(id)?.awayUntil,
  };
  let guessed = filter.assigneeId === "away" && !people().complete;
  function belongs(task: Task | undefined): task is Task {
    if (!task || task.deleted || !matchesFilter(task, filter, context)) return false;
    const placed = !under || isAssignedUnder(task, under, viewerId, people());
    if (placed !== undefined) return placed;
    if (listedAssignees.has(task.assigneeId)) return true;
    guessed = true;
    return under === viewerId;
  }

  const order = TASK_ORDERS[sort];
  const listed = new Set(rows.map(row => row.id));
  const staying = rows.flatMap(row =>
    corrected.has(row.id) ? [corrected.get(row.id)].filter(belongs) : [row]
  );
  // A task that sorts after the last row will arrive with its page.
  const last = hasMore && !held ? rows.at(-1) : undefined;
  const joining = [...corrected.values()]
    .filter(belongs)
    .filter(task => !listed.has(task.id) && (!last || order(task, last) <= 0));
  return { tasks: [...staying, ...joining].sort(order), guessed };
}
