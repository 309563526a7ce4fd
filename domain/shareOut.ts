import { minBy } from "es-toolkit/array/minBy";
import type { Task } from "./schemas/tasks";
import { TASK_ORDERS } from "./taskFilter";

export interface Share<Person> {
  person: Person;
  /** Soonest due first. It may hold tasks that the person already has, which need no move. */
  tasks: Task[];
  /** How many unfinished tasks the person has once these are theirs. */
  openAfter: number;
}

/**
 * Deals unfinished tasks, soonest due first, each to whoever then has the fewest open. A tie goes
 * to the person who has been dealt fewer, and then to the one listed first. Each share is saved as
 * one move, and so brings its person one notification.
 */
export function shareOut<Person extends { id: string; load: { open: number } }>(
  tasks: readonly Task[],
  people: readonly Person[]
): Share<Person>[] {
  const shares = people.map((person): Share<Person> => {
    // Their own tasks among these are being dealt again, and would otherwise count twice.
    const handedIn = tasks.filter(task => task.assigneeId === person.id).length;
    return { person, tasks: [], openAfter: Math.max(0, person.load.open - handedIn) };
  });
  for (const task of [...tasks].sort(TASK_ORDERS.due)) {
    const lightest = minBy(shares, share => share.openAfter * tasks.length + share.tasks.length);
    if (!lightest) break;
    lightest.tasks.push(task);
    lightest.openAfter++;
  }
  return shares;
}
