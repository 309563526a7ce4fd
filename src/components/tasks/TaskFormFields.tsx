import type { ReactElement } from "react";
import { type Control, Controller } from "react-hook-form";
import { PRIORITIES, PRIORITY_NAMES } from "../../../domain/tasks";
import type { TaskFields } from "../../store/outbox/taskEdits";
import { FormChoiceGroup, FormTextField } from "../ui/formFields";
import { AssigneeField } from "./AssigneeField";
import { DueField } from "./DueField";

const PRIORITY_CHOICES = PRIORITIES.map(value => ({ value, label: PRIORITY_NAMES[value] }));

interface TaskFormFieldsProps {
  control: Control<TaskFields>;
  autoFocus?: boolean;
  /** False for a finished task, which stays with whoever did it. */
  assignable?: boolean;
}

export function TaskFormFields({
  control,
  autoFocus,
  assignable = true,
}: TaskFormFieldsProps): ReactElement {
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="What needs doing?"
        autoFocus={autoFocus}
      />
      {assignable && (
        <Controller
          control={control}
          name="assignee"
          render={({ field, fieldState }) => (
            <AssigneeField
              value={field.value}
              error={fieldState.invalid ? "Choose the assignee again" : undefined}
              onChange={field.onChange}
            />
          )}
        />
      )}
      <FormChoiceGroup
        control={control}
        name="priority"
        label="Priority"
        choices={PRIORITY_CHOICES}
      />
      <Controller
        control={control}
        name="dueAt"
        render={({ field, fieldState }) => (
          <DueField
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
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
