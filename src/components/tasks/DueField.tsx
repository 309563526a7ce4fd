import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useCurrentTime } from "../../hooks/useClock";
import type { TaskFields } from "../../store/outbox/taskEdits";
import { ChoiceGroup } from "../ui/chips";
import { Column } from "../ui/layout";
import { DueInput } from "./DueInput";
import { quickDues } from "./quickDues";
import { useRecentTimes } from "./useRecentTimes";

export function DueField(): ReactElement {
  const now = useCurrentTime();
  const choices = quickDues(now, useRecentTimes().dueTimes);
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController<TaskFields, "dueAt">({ name: "dueAt" });
  return (
    <Column gap="xs">
      <ChoiceGroup label="Due" choices={choices} value={value} onChange={onChange} />
      <DueInput
        label="Date and time"
        value={value}
        hint={value && Date.parse(value) < now ? "This time has already passed." : undefined}
        error={error && !value ? "Give both a date and a time, or choose None" : error?.message}
        onChange={onChange}
      />
    </Column>
  );
}
