import type { InfiniteData, QueryClient } from "@tanstack/react-query";
import type { Paged } from "../../domain/schemas/common";
import type { Colleague } from "../../domain/schemas/people";
import type { Task } from "../../domain/schemas/tasks";
import type { Candidate, Overview } from "../../domain/schemas/team";
import { isUnfinished } from "../../domain/tasks";
import type { Stamped } from "./cache";
import { OWN_TASKS_KEY, type OwnTasks } from "./ownTasks";
import type { TaskCopy } from "./taskOverlay";

type Pages<Item> = InfiniteData<Stamped<Paged<Item>>>;

const ONE_TASK = /^\/tasks\/[^/]+$/;

function tasksIn(path: string, data: unknown): Stamped<Task[]>[] {
  if (path === "/tasks") {
    return (data as Pages<Task>).pages.map(page => ({ ...page, answer: page.answer.items }));
  }
  if (path === OWN_TASKS_KEY[1]) {
    const own = data as Stamped<OwnTasks>;
    return [{ ...own, answer: own.answer.tasks }];
  }
  const one = data as Stamped<Task>;
  return ONE_TASK.test(path) ? [{ ...one, answer: [one.answer] }] : [];
}

/** The newest copy of every task in the cache: in the person's own, in any list, or opened. */
export function knownTasks(queries: QueryClient): Map<string, TaskCopy> {
  const known = new Map<string, TaskCopy>();
  const reads = queries.getQueryCache().findAll({ queryKey: ["tasks"] });
  for (const { queryKey, state } of reads) {
    if (state.data === undefined) continue;
    for (const { answer, editsSent } of tasksIn(String(queryKey[1]), state.data)) {
      for (const task of answer) {
        const other = known.get(task.id);
        const lead = other ? task.revision - other.task.revision : 1;
        if (lead > 0 || (lead === 0 && other && state.dataUpdatedAt > other.fetchedAt)) {
          known.set(task.id, { task, editsSent, fetchedAt: state.dataUpdatedAt });
        }
      }
    }
  }
  return known;
}

/** Tells the copies that show a task as the person's to do, when a later sync found that it is not. */
export function outdatedBy(queries: QueryClient, personId: string): (copy: TaskCopy) => boolean {
  const own = queries.getQueryState<Stamped<OwnTasks>>(OWN_TASKS_KEY);
  const ids = new Set(own?.data?.answer.tasks.map(task => task.id));
  return ({ task, fetchedAt }) =>
    task.assigneeId === personId &&
    isUnfinished(task) &&
    !ids.has(task.id) &&
    fetchedAt < (own?.dataUpdatedAt ?? 0);
}

/** Each person's manager, as far as the overviews and assignee lists in the cache have shown. */
export function knownManagers(queries: QueryClient): Map<string, string | null> {
  const people: Colleague[] = [
    ...queries
      .getQueriesData<Stamped<Overview>>({ queryKey: ["tasks", "/team/overview"] })
      .flatMap(([, data]) =>
        data ? [...data.answer.trail, ...data.answer.reports.map(report => report.user)] : []
      ),
    ...queries
      .getQueriesData<Pages<Candidate>>({ queryKey: ["tasks", "/assignees"] })
      .flatMap(([, data]) => data?.pages.flatMap(page => page.answer.items) ?? []),
  ];
  return new Map(people.map(person => [person.id, person.managerId]));
}
