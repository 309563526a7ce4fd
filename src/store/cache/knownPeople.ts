import type { QueryClient } from "@tanstack/react-query";
import { ROLES } from "../../../domain/roles";
import type { Task } from "../../../domain/schemas/tasks";
import type { Candidate, Overview } from "../../../domain/schemas/team";
import { overviewCalls } from "../../api/overview";
import { ALWAYS_HELD } from "./alwaysHeld";
import { cachedAnswers } from "./cachedAnswers";
import type { ListStart } from "./listStart";
import type { Stamped } from "./readOptions";

type KnownPerson = Pick<Candidate, "id" | "managerId"> & Partial<Pick<Candidate, "awayUntil">>;

export interface KnownPeople {
  byId: Map<string, KnownPerson>;
  /** Everyone whom the viewer can assign is among them. */
  complete: boolean;
}

/** The people whom the viewer can assign, and those in any cached overview. */
export function knownPeople(queries: QueryClient): KnownPeople {
  const inOverviews = cachedAnswers<Overview>(queries, overviewCalls.overview.keyPrefix)
    .reverse()
    .flatMap(({ answer: { trail, reports } }) => [
      ...trail,
      ...reports.map(({ user, awayUntil }) => ({ ...user, awayUntil })),
    ]);
  const held = queries.getQueryData<Stamped<ListStart<Candidate>>>(ALWAYS_HELD.assignees.key);
  const people = [...inOverviews, ...(held?.answer.items ?? [])];
  return {
    byId: new Map(people.map(person => [person.id, person])),
    complete: held?.answer.more === false,
  };
}

/** Gives `undefined` if too little of the reporting line is known, as for some deactivated people. */
export function isAssignedUnder(
  { assignee }: Task,
  managerId: string,
  viewerId: string,
  { byId, complete }: KnownPeople
): boolean | undefined {
  if (!assignee || assignee.id === managerId || assignee.id === viewerId) return false;
  // Every active person under the viewer can be assigned, so this one works elsewhere.
  if (assignee.active && complete && !byId.has(assignee.id)) return false;
  let above = byId.get(assignee.id)?.managerId;
  for (let step = 0; above && step < ROLES.length; step++) {
    if (above === managerId) return true;
    if (above === viewerId) return false;
    above = byId.get(above)?.managerId;
  }
  return above === null ? false : undefined;
}
