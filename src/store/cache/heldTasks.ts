import { type Calendar, boundsOf, dueTimeOf } from "../../../domain/calendar";
import { LIMITS } from "../../../domain/limits";
import type { Task } from "../../../domain/schemas/tasks";
import {
  TASK_ORDERS,
  type TaskFilter,
  conditionsOf,
  holdsOnlyUnfinished,
} from "../../../domain/taskFilter";
import { isUnfinished } from "../../../domain/tasks";
import type { Send } from "../../api/call";
import { taskCalls } from "../../api/tasks";
import { fetchListStart, fittingOneRow } from "./listStart";

export const MOST_TASKS_HELD = 800;
/** After this many pages of changes, listing the tasks afresh costs less than reading on. */
const MOST_FEED_PAGES = MOST_TASKS_HELD / LIMITS.page;
const SHARE_LEFT_AT_REFILL = 0.75;

/** The soonest due of the unfinished tasks that the person sees, as the device holds them. */
export interface HeldTasks {
  /** If set, only this person's tasks are held. */
  assigneeId?: string;
  tasks: Task[];
  /** Where the change feed left off. */
  cursor: string;
  /** Set if not all of them fitted. Every task that is due before `dueTime` is still here. */
  cut?: { dueTime: number; tasksLeft: number };
}

interface TaskSource {
  call: Send;
  assigneeId?: string;
  /** Called when the server says that what the person may see has changed. */
  onReset?: () => void;
}

function cutAt(held: HeldTasks, lastKept: Task | undefined): HeldTasks {
  const dueTime = Math.min(held.cut?.dueTime ?? Infinity, lastKept ? dueTimeOf(lastKept) : 0);
  return { ...held, cut: { dueTime, tasksLeft: countUpTo(held.tasks, dueTime) } };
}

function countUpTo(tasks: Task[], dueTime: number): number {
  return tasks.filter(task => dueTimeOf(task) <= dueTime).length;
}

function withinLimits(held: HeldTasks): HeldTasks {
  const tasks = fittingOneRow([...held.tasks].sort(TASK_ORDERS.due).slice(0, MOST_TASKS_HELD));
  const kept = { ...held, tasks };
  return tasks.length < held.tasks.length ? cutAt(kept, tasks.at(-1)) : kept;
}

/** The feed never brings an unchanged task that did not fit, so a partial set only shrinks. */
function hasRunLow({ tasks, cut }: HeldTasks): boolean {
  return !!cut && countUpTo(tasks, cut.dueTime) < cut.tasksLeft * SHARE_LEFT_AT_REFILL;
}

async function listAfresh({ call, assigneeId }: TaskSource): Promise<HeldTasks> {
  const filter = { assigneeId, view: "unfinished" } as const;
  // The cursor is taken first, so that whatever changes during the listing comes after it.
  const { cursor } = await call(taskCalls.changes({ ...filter, since: "now" }));
  const soonest = taskCalls.list({ ...filter, sort: "due" });
  const { items, more } = await fetchListStart(call, soonest, MOST_TASKS_HELD);
  const held = withinLimits({ assigneeId, tasks: items, cursor });
  return more ? cutAt(held, held.tasks.at(-1)) : held;
}

/** Gives nothing if the feed cannot bring the tasks up to date, or would take too long over it. */
async function followFeed(
  held: HeldTasks,
  { call, assigneeId, onReset }: TaskSource
): Promise<HeldTasks | undefined> {
  const tasks = new Map(held.tasks.map(task => [task.id, task]));
  const filter = { assigneeId, view: "unfinished", limit: LIMITS.page } as const;
  let { cursor } = held;
  let changed = false;
  for (let page = 0; page < MOST_FEED_PAGES; page++) {
    const feed = await call(taskCalls.changes({ ...filter, since: cursor }));
    if (feed.reset) return void onReset?.();
    for (const id of feed.removed) tasks.delete(id);
    for (const task of feed.items) tasks.set(task.id, task);
    changed ||= feed.removed.length + feed.items.length > 0;
    cursor = feed.cursor;
    if (feed.more) continue;
    return changed
      ? withinLimits({ ...held, tasks: [...tasks.values()], cursor })
      : { ...held, cursor };
  }
  return undefined;
}

export async function syncHeldTasks(
  held: HeldTasks | undefined,
  source: TaskSource
): Promise<HeldTasks> {
  const followed = held && (await followFeed(held, source));
  return followed && !hasRunLow(followed) ? followed : listAfresh(source);
}

/** Whether a task in this state would be among the held ones. */
export function wouldHold({ assigneeId, cut }: HeldTasks, task: Task): boolean {
  return (
    isUnfinished(task) &&
    (!assigneeId || task.assigneeId === assigneeId) &&
    (!cut || dueTimeOf(task) < cut.dueTime)
  );
}

/** Whether every task that can match the filter is among the held ones. */
export function holdsEveryMatch(
  { assigneeId, cut }: HeldTasks,
  filter: TaskFilter,
  { viewerId, calendar }: { viewerId: string; calendar: Calendar }
): boolean {
  const conditions = conditionsOf(filter, viewerId);
  return (
    holdsOnlyUnfinished(filter) &&
    (!assigneeId || conditions.some(one => one.assigneeId === assigneeId)) &&
    (!cut || conditions.some(({ due }) => due && boundsOf(due, calendar)[1] <= cut.dueTime))
  );
}
