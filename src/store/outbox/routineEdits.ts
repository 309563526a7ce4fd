import { pick } from "es-toolkit/object/pick";
import { pickBy } from "es-toolkit/object/pickBy";
import { isEqual } from "es-toolkit/predicate/isEqual";
import type { PersonRef } from "../../../domain/schemas/common";
import type { NewRoutine, Routine } from "../../../domain/schemas/routines";
import { routineCalls } from "../../api/routines";
import type { Edit, OutboxEntry } from "./edits";
import { typedIn } from "./taskEdits";
import { type Schedule, type TaskPlan, assigneesIn, planOf } from "./taskPlan";

/** A routine with its viewer's edits. The server gives it its zone and times once it has it. */
export interface ShownRoutine
  extends
    Omit<Routine, "timeZone" | "nextStartAt" | "createdAt" | "updatedAt">,
    Partial<Pick<Routine, "timeZone">> {
  stopped?: boolean;
}

type RoutineEdit = Edit<Partial<ShownRoutine>>;

function routineEdit(
  id: string,
  edit: Omit<RoutineEdit, "kind" | "topics" | "about">
): RoutineEdit {
  return { kind: "routine", topics: ["tasks"], about: [id], ...edit };
}

function bodyOf(plan: TaskPlan): Pick<Routine, Exclude<keyof NewRoutine, "id">> {
  return {
    ...pick(plan, ["title", "description", "priority"]),
    ...(plan.repeat as Schedule),
    assigneeIds: assigneesIn(plan).map(({ id }) => id),
  };
}

function shownAssignees(plan: TaskPlan): Routine["assignees"] {
  return assigneesIn(plan).map(person => ({ ...person, active: true }));
}

export function routineCreation(id: string, plan: TaskPlan, owner: PersonRef): RoutineEdit {
  const body = { id, ...bodyOf(plan) };
  const shown: ShownRoutine = {
    ...body,
    assignees: shownAssignees(plan),
    ownerId: owner.id,
    owner: pick(owner, ["id", "displayName"]),
  };
  return routineEdit(id, {
    shown,
    call: routineCalls.create(body),
    creates: id,
    summary: `New routine “${plan.title}”`,
    typed: typedIn(plan),
  });
}

/** Carries only what differs from the routine as it was seen. */
export function routinePatch(seen: ShownRoutine, plan: TaskPlan): RoutineEdit | undefined {
  const before = bodyOf(planOf(seen));
  const patch = pickBy(bodyOf(plan), (value, field) => !isEqual(value, before[field]));
  if (Object.keys(patch).length === 0) return undefined;
  return routineEdit(seen.id, {
    shown: { ...patch, ...(patch.assigneeIds && { assignees: shownAssignees(plan) }) },
    call: routineCalls.edit(seen.id, patch),
    summary: `Change to the routine “${seen.title}”`,
    typed: typedIn(patch),
  });
}

export function routineStop({ id, title }: ShownRoutine): RoutineEdit {
  return routineEdit(id, {
    shown: { stopped: true },
    call: routineCalls.stop(id),
    summary: `Stopping the routine “${title}”`,
  });
}

export function effectOnRoutines(entry: OutboxEntry): RoutineEdit | undefined {
  return entry.kind === "routine" ? (entry as RoutineEdit) : undefined;
}
