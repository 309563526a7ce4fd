import { subDays } from "date-fns/subDays";
import { type ReactElement, useState } from "react";
import type { Calendar } from "../../../domain/calendar";
import { useCalendar } from "../../hooks/useClock";
import { DueInput } from "../tasks/DueInput";
import { ActionButton } from "../ui/buttons";
import { Chip, ChoiceGroup } from "../ui/chips";
import { Sheet } from "../ui/Sheet";

/** Both ends are inside it. */
export interface Period {
  label: string;
  from?: string;
  to?: string;
}

interface PeriodChipProps {
  value: Period | undefined;
  onChange: (period: Period | undefined) => void;
}

const REST_OF_MINUTE_MS = 59_999;

function commonPeriods({ today }: Calendar): Period[] {
  const daysAgo = (days: number): string => subDays(today, days).toISOString();
  return [
    { label: "Today", from: daysAgo(0) },
    { label: "Yesterday", from: daysAgo(1), to: new Date(today - 1).toISOString() },
    { label: "Last 7 days", from: daysAgo(6) },
    { label: "Last 30 days", from: daysAgo(29) },
  ];
}

function PeriodSheet({
  value,
  onChange,
  onClose,
}: PeriodChipProps & { onClose: () => void }): ReactElement {
  const periods = commonPeriods(useCalendar());
  const [from, setFrom] = useState(value?.from ?? null);
  const [to, setTo] = useState(value?.to ?? null);
  const unfinished = (end: string | null): string | undefined =>
    end === "" ? "Give both a date and a time" : undefined;
  const backwards = from && to && to < from ? "The end is before the start" : undefined;
  const faults = { from: unfinished(from), to: unfinished(to) ?? backwards };

  function choose(period: Period | undefined): void {
    onClose();
    onChange(period);
  }

  function chooseRange(): void {
    const end = to && new Date(new Date(to).setSeconds(0, REST_OF_MINUTE_MS)).toISOString();
    choose(
      from || to
        ? { label: "Chosen dates", from: from ?? undefined, to: end ?? undefined }
        : undefined
    );
  }

  return (
    <Sheet title="Date" onClose={onClose}>
      <ChoiceGroup
        label="Period"
        choices={[
          { value: undefined, label: "Any time" },
          ...periods.map(({ label }) => ({ value: label, label })),
        ]}
        value={value?.label}
        onChange={label => choose(periods.find(period => period.label === label))}
      />
      <DueInput label="From" value={from} error={faults.from} onChange={setFrom} />
      <DueInput label="Until" value={to} error={faults.to} onChange={setTo} />
      <ActionButton
        label="Show these dates"
        disabled={!!(faults.from ?? faults.to)}
        onPress={chooseRange}
      />
    </Sheet>
  );
}

export function PeriodChip(props: PeriodChipProps): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Chip
        opens
        icon="calendar"
        label={props.value?.label ?? "Date"}
        aria-label={`Date: ${props.value?.label ?? "Any time"}`}
        selected={!!props.value}
        onPress={() => setOpen(true)}
      />
      {open && <PeriodSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
