import type { Calendar } from "../../domain/calendar";
import type { Countable } from "../../domain/taskFilter";
import { isUnfinished } from "../../domain/tasks";
import { type Tally, tallyOf } from "./tally";

/** As much of a task as it takes to count it. */
export interface CachedTask extends Countable {
  assigneeId: string | null;
  creatorId: string;
}

/** Some tasks, counted again only when they change, one falls due or the day differs. */
export class TaskGroup {
  readonly tasks = new Set<CachedTask>();
  private counted?: { tally: Tally; calendar: Calendar };

  set(task: CachedTask, present: boolean): void {
    this.tasks[present ? "add" : "delete"](task);
    this.counted = undefined;
  }

  tally(calendar: Calendar): Tally {
    const { tally, calendar: then } = this.counted ?? {};
    const sameDay = then?.today === calendar.today && then.tomorrow === calendar.tomorrow;
    if (tally && sameDay && then.now <= calendar.now && calendar.now <= tally.nextDue) return tally;
    this.counted = { tally: tallyOf([...this.tasks], calendar), calendar };
    return this.counted.tally;
  }
}

const NO_TASKS = new TaskGroup();

type Groups = Map<string | null, TaskGroup>;

function groupIn(groups: Groups, id: string | null): TaskGroup {
  const group = groups.get(id) ?? new TaskGroup();
  groups.set(id, group);
  return group;
}

/** The cached tasks, by assignee and by creator. */
export class TaskGroups {
  private readonly byNumber = new Map<number, CachedTask>();
  private readonly byAssignee: Groups = new Map();
  private readonly byCreator: Groups = new Map();

  private set(task: CachedTask, present: boolean): void {
    groupIn(this.byAssignee, task.assigneeId).set(task, present);
    if (isUnfinished(task)) groupIn(this.byCreator, task.creatorId).set(task, present);
  }

  /** Without a task, forgets the one that has this number. */
  replace(number: number, task?: CachedTask): void {
    const earlier = this.byNumber.get(number);
    if (earlier) this.set(earlier, false);
    if (!task) return void this.byNumber.delete(number);
    this.byNumber.set(number, task);
    this.set(task, true);
  }

  forgetDoneDueBefore(time: number): void {
    for (const [number, task] of this.byNumber) {
      if (task.dueTime < time && !isUnfinished(task)) this.replace(number);
    }
  }

  /** With null, the unassigned tasks. */
  assignedTo(assigneeId: string | null): TaskGroup {
    return this.byAssignee.get(assigneeId) ?? NO_TASKS;
  }

  unfinishedMadeBy(creatorId: string): CachedTask[] {
    return [...(this.byCreator.get(creatorId) ?? NO_TASKS).tasks];
  }
}
