import { compact } from "es-toolkit/array/compact";
import { pick } from "es-toolkit/object/pick";
import type { PersonRef } from "../../../domain/schemas/common";
import type { Routine } from "../../../domain/schemas/routines";
import type { TaskFields } from "./taskEdits";

export type Schedule = Pick<Routine, "weekdays" | "startTime" | "dueTime">;

/** What the form for new work holds: a task for each assignee, made once or by a routine. */
export interface TaskPlan extends TaskFields {
  moreAssignees: PersonRef[];
  repeat: Schedule | null;
}

export type PlannedPeople = Pick<TaskPlan, "assignee" | "moreAssignees">;

export function assigneesIn({ assignee, moreAssignees }: PlannedPeople): PersonRef[] {
  return compact([assignee, ...moreAssignees]);
}

export function plannedFor(people: readonly PersonRef[]): PlannedPeople {
  const [assignee = null, ...moreAssignees] = people.map(one => pick(one, ["id", "displayName"]));
  return { assignee, moreAssignees };
}

export function planOf(
  routine: Pick<Routine, "title" | "description" | "priority" | "assignees"> & Schedule
): TaskPlan {
  return {
    ...pick(routine, ["title", "description", "priority"]),
    ...plannedFor(routine.assignees.filter(person => person.active)),
    dueAt: null,
    repeat: pick(routine, ["weekdays", "startTime", "dueTime"]),
  };
}
