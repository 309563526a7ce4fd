import { type ReactElement, useState } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useCurrentTime } from "../../hooks/useClock";
import { usePlannedPeople } from "../../hooks/usePlannedPeople";
import type { Schedule, TaskPlan } from "../../store/outbox/taskPlan";
import { DueField } from "../tasks/DueField";
import { timeOfDay } from "../tasks/quickDues";
import { useRecentTimes } from "../tasks/useRecentTimes";
import { type Choice, ChoiceGroup } from "../ui/chips";
import { ScheduleFields } from "./ScheduleFields";
import { EVERY_DAY } from "./scheduleWords";

type Frequency = "once" | "daily" | "someDays";

const FREQUENCIES: Choice<Frequency>[] = [
  { value: "once", label: "Never" },
  { value: "daily", label: "Every day" },
  { value: "someDays", label: "Some days" },
];
const WORKING_DAYS = EVERY_DAY.slice(0, 5);
const SHIFT_MS = 8 * 3_600_000;

/** The schedule that this person saved last, or else a shift that begins in this hour. */
export function useUsualSchedule(): Schedule {
  const hour = new Date(useCurrentTime()).setMinutes(0);
  const shift = {
    weekdays: EVERY_DAY,
    startTime: timeOfDay(hour),
    dueTime: timeOfDay(hour + SHIFT_MS),
  };
  return useRecentTimes().schedule ?? shift;
}

/** Whether new work repeats, and then either its schedule or its one due time. */
export function RepeatField(): ReactElement {
  const { control, setValue, getValues, clearErrors } = useFormContext<TaskPlan>();
  const repeat = useWatch({ control, name: "repeat" });
  const usual = useUsualSchedule();
  const { setPeople, reportsFor, holdsReports } = usePlannedPeople();
  // The weekdays stay in view when the seventh is ticked.
  const [choseDays, setChoseDays] = useState(false);
  const isDaily = !choseDays && repeat?.weekdays.length === EVERY_DAY.length;

  function choose(frequency: Frequency): void {
    const repeats = frequency !== "once";
    setChoseDays(frequency === "someDays");
    if (holdsReports(repeat !== null)) setPeople(reportsFor(repeats));
    clearErrors(["repeat", "dueAt", "moreAssignees"]);
    if (!repeats) return setValue("repeat", null);

    const dueAt = getValues("dueAt");
    const times = repeat ?? { ...usual, ...(dueAt && { dueTime: timeOfDay(dueAt) }) };
    const someDays = times.weekdays.length < EVERY_DAY.length ? times.weekdays : WORKING_DAYS;
    // A half-typed due time would refuse the form from out of sight.
    setValue("dueAt", dueAt || null);
    setValue("repeat", { ...times, weekdays: frequency === "daily" ? EVERY_DAY : someDays });
  }

  return (
    <>
      <ChoiceGroup
        label="Repeat"
        choices={FREQUENCIES}
        value={!repeat ? "once" : isDaily ? "daily" : "someDays"}
        onChange={choose}
      />
      {repeat ? <ScheduleFields withDays={!isDaily} /> : <DueField />}
    </>
  );
}
