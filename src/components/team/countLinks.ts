import { mapValues } from "es-toolkit/object/mapValues";
import { OUTCOME_CONDITIONS, type Outcome } from "../../../domain/results";
import type { PersonRef } from "../../../domain/schemas/common";
import type { Load, Overview, Results } from "../../../domain/schemas/team";
import type { TaskFilter } from "../../../domain/taskFilter";
import { LOAD_CONDITIONS } from "../../../domain/workload";
import type { Period } from "./periods";

/** Whose tasks are counted, and the heading of their list. */
export interface Whose {
  filter: TaskFilter;
  title: string;
}

/** A number on the Team overview, together with the list that it opens. */
export interface CountLink extends Whose {
  count: number;
  /** A list that is opened on a view names it by itself. */
  subtitle?: string;
}

export function tasksOf({ id, displayName }: PersonRef): Whose {
  return { filter: { assigneeId: id }, title: displayName };
}

export function tasksUnder({ id, displayName }: PersonRef): Whose {
  return { filter: { under: id }, title: `${displayName}’s team` };
}

const LOAD_LISTS: Record<keyof Load, { filter: TaskFilter; subtitle?: string }> = {
  open: { filter: { view: "unfinished" } },
  overdue: { filter: { view: "overdue" } },
  dueToday: { filter: { view: "dueToday" } },
  blocked: { filter: LOAD_CONDITIONS.blocked, subtitle: "Blocked" },
  doneToday: { filter: LOAD_CONDITIONS.doneToday, subtitle: "Due today and done" },
};

export function loadLinks(load: Load, whose: Whose): Record<keyof Load, CountLink> {
  return mapValues(LOAD_LISTS, ({ filter, subtitle }, part) => ({
    count: load[part],
    filter: { ...whose.filter, ...filter },
    title: whose.title,
    subtitle,
  }));
}

const OUTCOME_LISTS: Record<Outcome, string> = {
  done: "Done",
  onTime: "Done on time",
  late: "Done late",
  cancelled: "Cancelled",
};

export function outcomeLinks(
  results: Results,
  whose: Whose,
  { from, to, name }: Period
): Record<Outcome, CountLink> {
  return mapValues(OUTCOME_CONDITIONS, (conditions, outcome) => ({
    count: results[outcome],
    filter: { ...whose.filter, ...conditions, finishedFrom: from, finishedTo: to },
    title: whose.title,
    subtitle: `${OUTCOME_LISTS[outcome]} · ${name}`,
  }));
}

/** The piles of work that need an owner. Each one's subtitle says why, and an empty one is left out. */
export function ownerlessLinks(
  manager: PersonRef,
  { inactive, away, unassigned }: Overview["needsOwner"]
): CountLink[] {
  const pile = (count: number, subtitle: string, filter: TaskFilter): CountLink => ({
    count,
    filter: { view: "unfinished", ...filter },
    title: "Needs an owner",
    subtitle,
  });
  return [
    pile(inactive, "unassigned-inactive", { assigneeId: "inactive", under: manager.id }),
    pile(away, "assignee away", { assigneeId: "away", under: manager.id }),
    pile(unassigned, "unassigned", { assigneeId: "none" }),
  ].filter(link => link.count > 0);
}
