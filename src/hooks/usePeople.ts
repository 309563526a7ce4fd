import { useMemo } from "react";
import type { Candidate, Report } from "../../domain/schemas/team";
import { compareText, containsText } from "../../domain/text";
import { type AssigneeFilter, overviewCalls } from "../api/overview";
import { knownAssignees } from "../store/cache/knownPeople";
import { useUserSession } from "../store/session/signIn";
import { type PagedRead, usePagedList } from "./useServerData";

function reportId(report: Report): string {
  return report.user.id;
}

/** People at any depth under the viewer or `managerId`, by name. Fetches nothing while `q` is blank. */
export function useTeamSearch(q: string, managerId?: string): PagedRead<Report> {
  return usePagedList(overviewCalls.search({ q, managerId }), {
    enabled: q.trim() !== "",
    idOf: reportId,
  });
}

/** Whom the viewer may assign, with their loads. Offline, it searches the people already fetched. */
export function useAssignees(search: AssigneeFilter = {}): PagedRead<Candidate> {
  const { q = "", sort = "name", managerId } = search;
  const { queries } = useUserSession().cache;
  const read = usePagedList(overviewCalls.assignees({ q, sort, managerId }));
  const stranded = read.fetchStatus === "paused" && !read.data;

  const remembered = useMemo(() => {
    const people = stranded ? knownAssignees(queries) : [];
    if (people.length === 0) return undefined;
    return people
      .filter(person => containsText(person.displayName, q))
      .filter(person => !managerId || person.managerId === managerId)
      .sort(
        (a, b) =>
          (sort === "load" ? a.load.open - b.load.open : 0) ||
          compareText(a.displayName, b.displayName)
      );
  }, [stranded, queries, q, sort, managerId]);

  return { ...read, data: read.data ?? remembered };
}
