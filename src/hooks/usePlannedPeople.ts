import { xorBy } from "es-toolkit/array/xorBy";
import { useEffect, useEffectEvent } from "react";
import { useFormContext, useFormState, useWatch } from "react-hook-form";
import { LIMITS } from "../../domain/limits";
import { isAway } from "../../domain/presence";
import type { PersonRef } from "../../domain/schemas/common";
import { type TaskPlan, assigneesIn, plannedFor } from "../store/outbox/taskPlan";
import { useViewer } from "../store/session/signIn";
import { useCurrentTime } from "./useClock";
import { useAssignees } from "./usePeople";

export interface PlannedPeopleField {
  people: PersonRef[];
  setPeople: (people: readonly PersonRef[]) => void;
  /** Whom "All my reports" means. A routine names the absent too, as it skips them day by day. */
  reportsFor: (repeats: boolean) => PersonRef[];
  /** True when the form's assignees are exactly those people. */
  holdsReports: (repeats: boolean) => boolean;
}

/** The assignees of the surrounding form for new work. */
export function usePlannedPeople(): PlannedPeopleField {
  const { control, setValue } = useFormContext<TaskPlan>();
  const { isSubmitted } = useFormState({ control });
  const [assignee, moreAssignees] = useWatch({ control, name: ["assignee", "moreAssignees"] });
  const people = assigneesIn({ assignee, moreAssignees });
  const now = useCurrentTime();

  const reports = useAssignees({ managerId: useViewer().id });
  const { data = [], hasNextPage, fetchNextPage } = reports;
  const tooMany = data.length > LIMITS.assigneesPerRoutine;
  const fetchMore = useEffectEvent(() => tooMany || fetchNextPage());
  useEffect(() => void fetchMore(), [reports.dataUpdatedAt]);
  // Part of the list would silently leave people out.
  const all = hasNextPage || tooMany || reports.partial ? [] : data;
  const reportsFor = (repeats: boolean): PersonRef[] =>
    all.filter(person => repeats || !isAway(person, now));

  return {
    people,
    reportsFor,
    holdsReports: repeats =>
      people.length > 0 && xorBy(people, reportsFor(repeats), ({ id }) => id).length === 0,
    setPeople(chosen) {
      const planned = plannedFor(chosen);
      setValue("assignee", planned.assignee);
      setValue("moreAssignees", planned.moreAssignees, { shouldValidate: isSubmitted });
    },
  };
}
