import type { QueryClient } from "@tanstack/react-query";
import { ROLES } from "../../../domain/roles";
import type { Colleague } from "../../../domain/schemas/people";
import type { Task } from "../../../domain/schemas/tasks";
import type { Candidate, Overview } from "../../../domain/schemas/team";
import type { FilterContext } from "../../../domain/taskFilter";
import { overviewCalls } from "../../api/overview";
import type { CachedPages, CachedRecord } from "./cache";

/** Everyone in any cached list of assignees. */
export function knownAssignees(queries: QueryClient): Candidate[] {
  const people = queries
    .getQueriesData<CachedPages<Candidate>>({ queryKey: overviewCalls.assignees.keyPrefix })
    .flatMap(([, data]) => data?.pages.flatMap(page => page.answer.items) ?? []);
  return [...new Map(people.map(person => [person.id, person])).values()];
}

function peopleInOverviews(queries: QueryClient): Colleague[] {
  return queries
    .getQueriesData<CachedRecord<Overview>>({ queryKey: overviewCalls.overview.keyPrefix })
    .flatMap(([, data]) => data?.answer ?? [])
    .flatMap(({ trail, reports }) => [...trail, ...reports.map(report => report.user)]);
}

/**
 * Who is under a list's manager, going by the rows that the server gave for that list and by as
 * much of the reporting line as the cache has seen.
 */
export function guessSubtrees(
  queries: QueryClient,
  viewerId: string,
  rows: Task[]
): FilterContext["isUnder"] {
  const listed = new Set(rows.map(row => row.assigneeId));
  const people = [...peopleInOverviews(queries), ...knownAssignees(queries)];
  const managers = new Map(people.map(person => [person.id, person.managerId]));
  return (personId, managerId) => {
    if (personId === managerId || personId === viewerId) return false;
    if (managerId === viewerId || listed.has(personId)) return true;
    let above = managers.get(personId);
    for (let step = 0; above && above !== managerId && step < ROLES.length; step++) {
      above = managers.get(above);
    }
    return above === managerId;
  };
}
