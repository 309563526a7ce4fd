import type { QueryClient } from "@tanstack/react-query";
import { ROLES } from "../../../domain/roles";
import type { Colleague } from "../../../domain/schemas/people";
import type { Task } from "../../../domain/schemas/tasks";
import type { Candidate, Overview } from "../../../domain/schemas/team";
import { overviewCalls } from "../../api/overview";
import { ALWAYS_HELD } from "./alwaysHeld";
import type { ListStart } from "./listStart";
import type { CachedRecord, Stamped } from "./readOptions";

function peopleInOverviews(queries: QueryClient): Colleague[] {
  return queries
    .getQueriesData<CachedRecord<Overview>>({ queryKey: overviewCalls.overview.keyPrefix })
    .flatMap(([, data]) => data?.answer ?? [])
    .flatMap(({ trail, reports }) => [...trail, ...reports.map(report => report.user)]);
}

/**
 * Gives a test of whether a task's assignee is under a manager. It answers `undefined` if the
 * device does not hold enough of the reporting line to tell, as for some deactivated people.
 */
export function subtreeTest(
  queries: QueryClient,
  viewerId: string,
  managerId: string
): (task: Task) => boolean | undefined {
  const assignable = queries.getQueryData<Stamped<ListStart<Candidate>>>(
    ALWAYS_HELD.assignees.key
  )?.answer;
  const people = [...peopleInOverviews(queries), ...(assignable?.items ?? [])];
  const managers = new Map(people.map(person => [person.id, person.managerId]));

  return ({ assignee }) => {
    if (!assignee || assignee.id === managerId || assignee.id === viewerId) return false;
    // Every active person under the viewer can be assigned, so this one works elsewhere.
    if (assignee.active && assignable?.more === false && !managers.has(assignee.id)) return false;
    let above = managers.get(assignee.id);
    for (let step = 0; above && step < ROLES.length; step++) {
      if (above === managerId) return true;
      if (above === viewerId) return false;
      above = managers.get(above);
    }
    return above === null ? false : undefined;
  };
}
