import { type Calendar, boundsOf } from "../../domain/calendar";
import { type Countable, type TaskConditions, testFor } from "../../domain/taskFilter";
import { PRIORITIES, UNFINISHED } from "../../domain/tasks";

const KINDS = UNFINISHED.flatMap(status => PRIORITIES.map(priority => ({ status, priority })));

/** Each task's place in `KINDS` and its due time, side by side in memory and so quick to count. */
export interface Packed {
  kinds: number[];
  dueTimes: number[];
}

export function pack(tasks: Countable[]): Packed {
  return {
    kinds: tasks.map(({ status, priority }) =>
      KINDS.findIndex(kind => kind.status === status && kind.priority === priority)
    ),
    dueTimes: tasks.map(task => task.dueTime),
  };
}

/** Counts by the conditions that do not depend on people or text. */
export function counterFor(all: TaskConditions[], calendar: Calendar): (tasks: Packed) => number {
  const tests = all.map(({ status, priority }) => testFor({ status, priority }, calendar));
  const isWanted = KINDS.map(kind => tests.every(test => test({ ...kind, dueTime: 0 })));
  const periods = all.flatMap(({ due }) => (due ? [boundsOf(due, calendar)] : []));
  const from = Math.max(...periods.map(([start]) => start));
  const until = Math.min(...periods.map(([, end]) => end));
  return ({ kinds, dueTimes }) => {
    let count = 0;
    for (let at = 0; at < kinds.length; at++) {
      const dueTime = dueTimes[at] as number;
      if (isWanted[kinds[at] as number] && dueTime >= from && dueTime < until) count++;
    }
    return count;
  };
}
