import type { Calendar, LocalDay } from "../../domain/calendar";
import type { Countable } from "../../domain/taskFilter";
import { isUnfinished } from "../../domain/tasks";
import { type Finish, finishesOf } from "./finishes";
import { type Tally, tallyOf } from "./tally";

/** As much of a task as it takes to count it. */
export interface CachedTask extends Countable {
  assigneeId: string | null;
  creatorId: string;
}

/** Some tasks, counted again only when they change, one falls due or the day differs. */
export class TaskGroup {
  /** In no order. A set would take several times the memory. */
  readonly tasks: CachedTask[] = [];
  private counted?: Tally;
  private countedAt?: Calendar;
  private finishes: Finish[] = [];
  private finishesOn?: LocalDay[];

  set(task: CachedTask, present: boolean): void {
    if (present) this.tasks.push(task);
    else this.tasks.splice(this.tasks.indexOf(task), 1);
    this.counted = undefined;
    if (!isUnfinished(task)) this.finishesOn = undefined;
  }

  finishedOn(days: LocalDay[], calendar: Calendar): Finish[] {
    if (this.finishesOn !== days) this.finishes = finishesOf(this.tasks, days, calendar);
    this.finishesOn = days;
    return this.finishes;
  }

  tally(calendar: Calendar): Tally {
    const { counted, countedAt: then } = this;
    const sameDay = then?.today === calendar.today && then.tomorrow === calendar.tomorrow;
    if (counted && sameDay && then.now <= calendar.now && calendar.now <= counted.nextDue) {
      return counted;
    }
    this.countedAt = calendar;
    return (this.counted = tallyOf(this.tasks, calendar));
  }
}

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

  keepOnly(isWanted: (task: CachedTask) => boolean): void {
    for (const [number, task] of this.byNumber) if (!isWanted(task)) this.replace(number);
  }

  /** Passing null gives the unassigned tasks. */
  assignedTo(assigneeId: string | null): TaskGroup {
    return groupIn(this.byAssignee, assigneeId);
  }

  unfinishedMadeBy(creatorId: string): CachedTask[] {
    return this.byCreator.get(creatorId)?.tasks ?? [];
  }
}
