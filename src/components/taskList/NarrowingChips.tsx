import type { ReactElement, ReactNode } from "react";
import type { DuePeriod } from "../../../domain/calendar";
import { leadsPeople } from "../../../domain/roles";
import { type TaskConditions, type TaskFilter, conditionsOf } from "../../../domain/taskFilter";
import {
  FINISHED,
  PRIORITIES,
  PRIORITY_NAMES,
  TASK_STATUSES,
  TASK_STATUS_NAMES,
  UNFINISHED,
} from "../../../domain/tasks";
import { useViewer } from "../../store/session/signIn";
import { Chip, ChipRow, type Choice } from "../ui/chips";
import { MenuChip } from "../ui/MenuChip";
import { AssigneeChip } from "./AssigneeChip";
import { type ListChoices, leavesStatusOpen } from "./listChoices";

const DUE_CHOICES: Choice<DuePeriod | undefined>[] = [
  { value: undefined, label: "Any time" },
  { value: "past", label: "Past due" },
  { value: "today", label: "Today" },
  { value: "tomorrow", label: "Tomorrow" },
  { value: "week", label: "Next 7 days" },
  { value: "none", label: "No due date" },
];

function choicesOf<Value extends string>(
  anyLabel: string,
  values: readonly Value[],
  names: Record<Value, string>
): Choice<Value | undefined>[] {
  return [
    { value: undefined, label: anyLabel },
    ...values.map(value => ({ value, label: names[value] })),
  ];
}

interface NarrowingChipsProps {
  opened: TaskFilter;
  choices: ListChoices;
  onChange: (changed: ListChoices) => void;
}

export function FinishedChip({
  opened,
  choices,
  onChange,
}: NarrowingChipsProps): ReactElement | null {
  if (!leavesStatusOpen(opened)) return null;
  const selected = choices.status === "finished";
  return (
    <Chip
      role="checkbox"
      label="Finished"
      selected={selected}
      onPress={() => onChange({ status: selected ? undefined : "finished" })}
    />
  );
}

/** There is no chip for what the list was opened on, so its heading always stays true. */
export function NarrowingChips({
  opened,
  choices,
  onChange,
  children,
}: NarrowingChipsProps & { children?: ReactNode }): ReactElement {
  const viewer = useViewer();
  const conditions = conditionsOf(opened, viewer.id);
  const isFree = (part: keyof TaskConditions): boolean => conditions.every(given => !given[part]);
  // The Finished chip says so itself, and this one then chooses among the finished statuses.
  const finished = choices.status === "finished" ? choices.status : undefined;
  const statuses = leavesStatusOpen(opened)
    ? TASK_STATUSES.filter(status => !finished || FINISHED.includes(status))
    : UNFINISHED.filter(status =>
        conditions.every(given => given.status?.includes(status) ?? true)
      );

  return (
    <ChipRow>
      {statuses.length > 1 && (
        <MenuChip
          label="Status"
          choices={choicesOf(finished ? "Any" : "Unfinished", statuses, TASK_STATUS_NAMES)}
          value={finished ? undefined : choices.status}
          onChange={status => onChange({ status: status ?? finished })}
        />
      )}
      {isFree("priority") && (
        <MenuChip
          label="Priority"
          choices={choicesOf("Any", [...PRIORITIES].reverse(), PRIORITY_NAMES)}
          value={choices.priority}
          onChange={priority => onChange({ priority })}
        />
      )}
      {isFree("assigneeId") && leadsPeople(viewer) && (
        <AssigneeChip value={choices.assignee} onChange={assignee => onChange({ assignee })} />
      )}
      {isFree("due") && (
        <MenuChip
          label="Due"
          choices={DUE_CHOICES}
          value={choices.due}
          onChange={due => onChange({ due })}
        />
      )}
      {children}
    </ChipRow>
  );
}
