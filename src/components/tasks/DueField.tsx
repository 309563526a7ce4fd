import type { ReactElement } from "react";
import { useCurrentTime } from "../../hooks/useClock";
import { ChoiceGroup } from "../ui/chips";
import { Column } from "../ui/layout";
import { DueInput } from "./DueInput";
import type { DueInputProps } from "./dueInputProps";
import { quickDues } from "./quickDues";

export function DueField({
  value,
  error,
  onChange,
}: Pick<DueInputProps, "value" | "error" | "onChange">): ReactElement {
  const now = useCurrentTime();
  return (
    <Column gap="sm">
      <ChoiceGroup label="Due" choices={quickDues(now)} value={value} onChange={onChange} />
      <DueInput
        label="Date and time"
        value={value}
        hint={value && Date.parse(value) < now ? "This time has already passed." : undefined}
        error={error && !value ? "Give both a date and a time, or choose None" : error}
        onChange={onChange}
      />
    </Column>
  );
}
