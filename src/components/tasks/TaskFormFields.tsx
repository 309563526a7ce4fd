import type { ReactElement, ReactNode } from "react";
import { useFormContext } from "react-hook-form";
import { PRIORITIES, PRIORITY_NAMES } from "../../../domain/tasks";
import type { TaskFields } from "../../store/outbox/taskEdits";
import { FormChoiceGroup, FormTextField } from "../ui/formFields";
import { AssigneeField } from "./AssigneeField";
import { DueField } from "./DueField";

const PRIORITY_CHOICES = PRIORITIES.map(value => ({ value, label: PRIORITY_NAMES[value] }));

export interface TaskFormFieldsProps {
  autoFocus?: boolean;
  /** Replaces the field for one assignee. */
  who?: ReactNode;
  /** Replaces the field for one due time. */
  when?: ReactNode;
}

/** The fields of the surrounding form, the most used first. */
export function TaskFormFields({
  autoFocus,
  who = <AssigneeField />,
  when = <DueField />,
}: TaskFormFieldsProps): ReactElement {
  const { control } = useFormContext<TaskFields>();
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="What needs doing?"
        autoFocus={autoFocus}
      />
      {who}
      {when}
      <FormChoiceGroup
        control={control}
        name="priority"
        label="Priority"
        choices={PRIORITY_CHOICES}
      />
      <FormTextField
        multiline
        control={control}
        name="description"
        label="Description"
        placeholder="Where, and how"
      />
    </>
  );
}
