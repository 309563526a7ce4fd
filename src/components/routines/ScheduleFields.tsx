import type { ReactElement } from "react";
import { useFormContext, useFormState, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import type { Schedule, TaskPlan } from "../../store/outbox/taskPlan";
import { DueInput } from "../tasks/DueInput";
import { FieldFrame } from "../ui/FieldFrame";
import { Row } from "../ui/layout";
import { useTextScale } from "../ui/typeface";
import { crossesMidnight } from "./scheduleWords";
import { WeekdayPicker } from "./WeekdayPicker";

const TIME_WIDTH = 132;

/** The days on which a routine starts, and its two times. */
export function ScheduleFields({ withDays }: { withDays: boolean }): ReactElement | null {
  const { control, setValue } = useFormContext<TaskPlan>();
  const schedule = useWatch({ control, name: "repeat" });
  const { errors, isSubmitted } = useFormState({ control, name: "repeat" });
  const half = { flexGrow: 1, flexBasis: TIME_WIDTH * useTextScale() };
  if (!schedule) return null;
  const change = (changed: Partial<Schedule>): void =>
    setValue("repeat", { ...schedule, ...changed }, { shouldValidate: isSubmitted });

  const timeInput = (name: "startTime" | "dueTime", label: string, hint?: string): ReactElement => (
    <View style={half}>
      <DueInput
        timeOnly
        label={label}
        hint={hint}
        value={schedule[name]}
        error={errors.repeat?.[name] && "Give a time"}
        onChange={time => change({ [name]: time ?? "" })}
      />
    </View>
  );

  return (
    <>
      {withDays && (
        <FieldFrame label="Starts on" error={errors.repeat?.weekdays?.message}>
          <WeekdayPicker value={schedule.weekdays} onChange={weekdays => change({ weekdays })} />
        </FieldFrame>
      )}
      <Row wrap gap="md" style={styles.times}>
        {timeInput("startTime", "Starts at", "When the tasks appear")}
        {timeInput(
          "dueTime",
          "Due at",
          crossesMidnight(schedule) ? "On the next day" : "On the same day"
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ times: { alignItems: "flex-start" } });
