import { type Calendar, type DuePeriod, UNDATED, boundsOf, dueTimeOf } from "./calendar";
import type { Task } from "./schemas/tasks";
import { HIGH_PRIORITIES, type Priority, type TaskStatus, UNFINISHED } from "./tasks";
import { containsText } from "./text";

export const TASK_VIEWS = ["unfinished", "overdue", "dueToday", "highPriority", "myTasks"] as const;
export type TaskView = (typeof TASK_VIEWS)[number];

export const TASK_SORTS = ["due", "recent"] as const;
export type TaskSort = (typeof TASK_SORTS)[number];

/** Every part that is given must hold. */
export interface TaskConditions {
  status?: readonly TaskStatus[];
  priority?: readonly Priority[];
  /** A person's id, `none`, `inactive`, or `away`: due before an absent assignee returns. */
  assigneeId?: string;
  creatorId?: string;
  due?: DuePeriod;
  /** Assigned to anyone in this person's subtree, not to the person. */
  under?: string;
  q?: string;
  /** Instants. The first is inclusive and the second exclusive. */
  finishedFrom?: string;
  finishedTo?: string;
  /** Among done tasks that have a due time. */
  late?: boolean;
}

export interface TaskFilter extends TaskConditions {
  view?: TaskView;
}

/** The one definition of each view. Lists, tiles and the overview are all built from it. */
export function viewConditions(view: TaskView, viewerId: string): TaskConditions {
  switch (view) {
    case "unfinished":
      return { status: UNFINISHED };
    case "overdue":
      return { status: UNFINISHED, due: "past" };
    case "dueToday":
      return { status: UNFINISHED, due: "today" };
    case "highPriority":
      return { status: ["open"], priority: HIGH_PRIORITIES };
    case "myTasks":
      return { status: ["open"], assigneeId: viewerId };
  }
}

export function conditionsOf(filter: TaskFilter, viewerId: string): TaskConditions[] {
  return filter.view ? [filter, viewConditions(filter.view, viewerId)] : [filter];
}

export function holdsOnlyUnfinished({ view, status }: TaskFilter): boolean {
  return view !== undefined || !!status?.every(one => UNFINISHED.includes(one));
}

export interface FilterContext {
  viewerId: string;
  calendar: Calendar;
  /** Only the server knows the whole reporting line; a phone answers from what it has seen. */
  isUnder: (personId: string, managerId: string) => boolean;
  /** Without it, nobody is taken to be away. */
  awayUntil?: (personId: string) => string | null | undefined;
}

/** Undefined for a task that is neither late nor on time: one that is not done, or has no due time. */
export function wasLate(
  status: TaskStatus,
  dueTime: number,
  finishTime: number | null
): boolean | undefined {
  if (status !== "done" || dueTime === UNDATED || finishTime === null) return undefined;
  return finishTime > dueTime;
}

function isDueWhileAway(task: Task, { awayUntil, calendar }: FilterContext): boolean {
  const until = task.assignee?.active && awayUntil?.(task.assignee.id);
  return !!until && Date.parse(until) > Math.max(calendar.now, dueTimeOf(task));
}

function isAssignedAs(task: Task, assigneeId: string, context: FilterContext): boolean {
  if (assigneeId === "away") return isDueWhileAway(task, context);
  if (assigneeId === "none") return task.assigneeId === null;
  if (assigneeId === "inactive") return task.assignee?.active === false;
  return task.assigneeId === assigneeId;
}

/** As much of a task as a count looks at. */
export interface Countable extends Pick<Task, "status" | "priority"> {
  dueTime: number;
  finishTime: number | null;
}

/** The test for the conditions that do not depend on people or text. */
export function testFor(
  { status, priority, due, finishedFrom, finishedTo, late }: TaskConditions,
  calendar: Calendar
): (task: Countable) => boolean {
  const [from, until] = due ? boundsOf(due, calendar) : [-Infinity, Infinity];
  const earliest = finishedFrom ? Date.parse(finishedFrom) : -Infinity;
  const latest = finishedTo ? Date.parse(finishedTo) : Infinity;
  const isFinishedInPeriod = ({ finishTime }: Countable): boolean =>
    finishTime !== null && finishTime >= earliest && finishTime < latest;
  return task =>
    (!(finishedFrom || finishedTo) || isFinishedInPeriod(task)) &&
    task.dueTime >= from &&
    task.dueTime < until &&
    (!status || status.includes(task.status)) &&
    (!priority || priority.includes(task.priority)) &&
    (late === undefined || late === wasLate(task.status, task.dueTime, task.finishTime));
}

export function isDueIn(task: Pick<Task, "dueAt">, period: DuePeriod, calendar: Calendar): boolean {
  const [from, until] = boundsOf(period, calendar);
  const dueTime = dueTimeOf(task);
  return dueTime >= from && dueTime < until;
}

/** The phone's twin of the server's SQL; a property test holds the two equal. */
export function matchesFilter(task: Task, filter: TaskFilter, context: FilterContext): boolean {
  const { status, priority, finishedAt } = task;
  const finishTime = finishedAt ? Date.parse(finishedAt) : null;
  const countable = { status, priority, dueTime: dueTimeOf(task), finishTime };
  return conditionsOf(filter, context.viewerId).every(conditions => {
    const { assigneeId, creatorId, under, q } = conditions;
    return (
      testFor(conditions, context.calendar)(countable) &&
      (!assigneeId || isAssignedAs(task, assigneeId, context)) &&
      (!creatorId || task.creatorId === creatorId) &&
      (!under || (task.assigneeId !== null && context.isUnder(task.assigneeId, under))) &&
      (!q || containsText(task.title, q))
    );
  });
}

export const TASK_ORDERS: Record<TaskSort, (a: Task, b: Task) => number> = {
  due: (a, b) => dueTimeOf(a) - dueTimeOf(b) || Date.parse(a.createdAt) - Date.parse(b.createdAt),
  recent: (a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt),
};
