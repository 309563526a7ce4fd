import { DUE_PERIODS } from "../../../domain/calendar";
import { TASK_VIEWS, type TaskFilter } from "../../../domain/taskFilter";
import { PRIORITIES, TASK_STATUSES } from "../../../domain/tasks";

export type TaskListParams = Partial<Record<keyof TaskFilter | "title" | "subtitle", string>>;

/** For `router.push`: the list of exactly these tasks, on top of the current screen. */
export function taskListHref(
  filter: TaskFilter,
  title?: string,
  subtitle?: string
): { pathname: "/task/list"; params: TaskListParams } {
  const given = Object.entries({ ...filter, title, subtitle }).filter(
    ([, value]) => value !== undefined
  );
  return {
    pathname: "/task/list",
    params: Object.fromEntries(given.map(([name, value]) => [name, String(value)])),
  };
}

function knownIn<Value extends string>(values: readonly Value[], text = ""): Value[] | undefined {
  const known = values.filter(value => text.split(",").includes(value));
  return known.length > 0 ? known : undefined;
}

function instantIn(text = ""): string | undefined {
  return Number.isNaN(Date.parse(text)) ? undefined : new Date(text).toISOString();
}

/** The reverse of `taskListHref`. A link can be edited by hand, so unknown words are left out. */
export function filterInLink(params: TaskListParams, viewerId: string): TaskFilter {
  return {
    view: knownIn(TASK_VIEWS, params.view)?.[0],
    status: knownIn(TASK_STATUSES, params.status),
    priority: knownIn(PRIORITIES, params.priority),
    due: knownIn(DUE_PERIODS, params.due)?.[0],
    assigneeId: params.assigneeId === "me" ? viewerId : params.assigneeId,
    creatorId: params.creatorId,
    under: params.under,
    q: params.q,
    finishedFrom: instantIn(params.finishedFrom),
    finishedTo: instantIn(params.finishedTo),
    late: [true, false].find(late => String(late) === params.late),
  };
}
