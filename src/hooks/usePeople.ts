import { sortBy } from "es-toolkit/array/sortBy";
import { useCallback, useMemo } from "react";
import { isAway } from "../../domain/presence";
import type { Candidate } from "../../domain/schemas/team";
import { containsText } from "../../domain/text";
import { type AssigneeFilter, overviewCalls } from "../api/overview";
import { clock } from "../lib/clock";
import { ALWAYS_HELD } from "../store/cache/alwaysHeld";
import { useAwayEdits } from "./useAway";
import { useHeldList } from "./useHeld";
import { type PagedRead, usePagedList } from "./useServerData";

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
        .sort((a, b) => (sort === "load" ? a.load.open - b.load.open : 0)),
    [q, sort, managerId]
  );
  // The held loads may be minutes old, and fresh ones would reorder the rows under a finger.
  const found = useHeldList(read, ALWAYS_HELD.assignees, searchHeld, { atOnce: sort === "name" });
  const withAway = useAwayEdits(read);
  const data = useMemo(() => {
    const people = found.data?.map(person => withAway(person.id, person));
    return people && sortBy(people, [person => isAway(person, clock.now())]);
  }, [found.data, withAway]);
  return { ...found, data };
}
