import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, useRef } from "react";
import { Controller, useForm } from "react-hook-form";
import { personRefSchema } from "../../../domain/schemas/common";
import { descriptionSchema, taskSchema, titleSchema } from "../../../domain/schemas/tasks";
import { PRIORITIES, PRIORITY_NAMES } from "../../../domain/tasks";
import { useFormDraft } from "../../hooks/useDraft";
import type { TaskFields } from "../../store/outbox/taskEdits";
import { FormPage } from "../shell/pages";
import { ActionButton } from "../ui/buttons";
import { DraftNotice } from "../ui/DraftNotice";
import { FormChoiceGroup, FormTextField } from "../ui/formFields";
import { AssigneeField } from "./AssigneeField";
import { DueField } from "./DueField";

const taskFieldsSchema = taskSchema.pick({ priority: true, dueAt: true }).extend({
  title: titleSchema,
  description: descriptionSchema,
  assignee: personRefSchema.nullable(),
});

const PRIORITY_CHOICES = PRIORITIES.map(value => ({ value, label: PRIORITY_NAMES[value] }));

interface TaskFormProps {
  title: string;
  subtitle?: string;
  /** What is typed is kept under this name until it is saved, such as "task/new". */
  draftName: string;
  /** Read once, so that a refetch never resets the form. */
  initial: Partial<TaskFields>;
  submitLabel: string;
  /** Asked first. If it says no, the form stays as it is. */
  confirm?: (fields: TaskFields) => Promise<boolean>;
  /** Queues the edit and leaves the page. It is called once, however often the button is tapped. */
  onSubmit: (fields: TaskFields) => Promise<void>;
}

/** The whole page on which a task is written: new, edited, or made from an issue. */
export function TaskForm({
  draftName,
  initial,
  submitLabel,
  confirm,
  onSubmit,
  ...heading
}: TaskFormProps): ReactElement {
  const { title = "", description = "", priority = "medium" } = initial;
  const { dueAt = null, assignee = null } = initial;
  const form = useForm<TaskFields>({
    resolver: zodResolver(taskFieldsSchema),
    defaultValues: { title, description, priority, dueAt, assignee },
  });
  const { control } = form;
  const draft = useFormDraft(draftName, form);
  const submitted = useRef(false);

  async function save(fields: TaskFields): Promise<void> {
    if ((confirm && !(await confirm(fields))) || submitted.current) return;
    submitted.current = true;
    const saving = onSubmit(fields);
    draft.discard();
    await saving;
  }

  function startOver(): void {
    form.reset();
    draft.discard();
  }

  return (
    <FormPage
      {...heading}
      footer={<ActionButton label={submitLabel} onPress={() => void form.handleSubmit(save)()} />}
    >
      <DraftNotice restored={draft.restored} onDiscard={startOver} />
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="What needs doing?"
        autoFocus={!title && !draft.restored}
      />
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
    </FormPage>
  );
}
