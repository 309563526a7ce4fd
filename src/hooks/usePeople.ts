import { useCallback } from "react";
import { isAway } from "../../domain/presence";
import type { Candidate, Report } from "../../domain/schemas/team";
import { containsText } from "../../domain/text";
import { type AssigneeFilter, overviewCalls } from "../api/overview";
import { clock } from "../lib/clock";
import { ALWAYS_HELD } from "../store/cache/alwaysHeld";
import { useHeldList } from "./useHeld";
import { type PagedRead, usePagedList } from "./useServerData";

function reportId(report: Report): string {
  return report.user.id;
}

function lightestFirst(a: Candidate, b: Candidate): number {
  const now = clock.now();
  return Number(isAway(a, now)) - Number(isAway(b, now)) || a.load.open - b.load.open;
}

/** People at any depth under the viewer or `managerId`, by name. Fetches nothing while `q` is blank. */
export function useTeamSearch(q: string, managerId?: string): PagedRead<Report> {
  return usePagedList(overviewCalls.search({ q, managerId }), {
    enabled: q.trim() !== "",
    idOf: reportId,
  });
}

/** Whom the viewer may assign, with their loads. Offline, it searches the people that the device holds. */
export function useAssignees(search: AssigneeFilter = {}): PagedRead<Candidate> {
  const { q = "", sort = "name", managerId } = search;
  const read = usePagedList(overviewCalls.assignees({ q, sort, managerId }));
  // The held people are in order of name, and a sort keeps that order among equal loads.
  const searchHeld = useCallback(
    (people: Candidate[]) =>
      people
        .filter(person => containsText(person.displayName, q))
        .filter(person => !managerId || person.managerId === managerId)
        .sort(sort === "load" ? lightestFirst : () => 0),
    [q, sort, managerId]
  );
  // The held loads may be minutes old, and fresh ones would reorder the rows under a finger.
  return useHeldList(read, ALWAYS_HELD.assignees, searchHeld, { atOnce: sort === "name" });
}
