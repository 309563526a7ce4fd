import type { PersonRef } from "../../../domain/schemas/common";
import type { Load, Overview, Report } from "../../../domain/schemas/team";
import type { TaskFilter, TaskView } from "../../../domain/taskFilter";
import { LOAD_CONDITIONS } from "../../../domain/workload";

/** A number on the Team overview, together with the list that it opens. */
export interface CountLink {
  count: number;
  filter: TaskFilter;
  /** The heading of the list. */
  title: string;
}

export type LoadLinks = Record<keyof Load, CountLink>;

function linksOf(load: Load, whose: TaskFilter, title: string): LoadLinks {
  const link = (count: number, view: TaskView): CountLink => ({
    count,
    filter: { ...whose, view },
    title,
  });
  return {
    open: link(load.open, "unfinished"),
    overdue: link(load.overdue, "overdue"),
    dueToday: link(load.dueToday, "dueToday"),
    blocked: { count: load.blocked, filter: { ...whose, ...LOAD_CONDITIONS.blocked }, title },
    doneToday: { count: load.doneToday, filter: { ...whose, ...LOAD_CONDITIONS.doneToday }, title },
  };
}

export function ownLinks({ user, own }: Report): LoadLinks {
  return linksOf(own, { assigneeId: user.id }, user.displayName);
}

/** For everyone under a manager: the totals of their overview, or the lower half of their card. */
export function teamLinks(
  manager: PersonRef,
  load: Load,
  title: string = `${manager.displayName}’s team`
): LoadLinks {
  return linksOf(load, { under: manager.id }, title);
}

export function ownerlessLinks(
  manager: PersonRef,
  { inactive, away, unassigned }: Overview["needsOwner"]
): Record<keyof Overview["needsOwner"], CountLink> {
  return {
    inactive: {
      count: inactive,
      filter: { view: "unfinished", assigneeId: "inactive", under: manager.id },
      title: "Needs an owner",
    },
    away: {
      count: away,
      filter: { view: "unfinished", assigneeId: "away", under: manager.id },
      title: "Due while away",
    },
    unassigned: {
      count: unassigned,
      filter: { view: "unfinished", assigneeId: "none" },
      title: "Unassigned",
    },
  };
}
