import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, useRef } from "react";
import { useForm } from "react-hook-form";
import { taskFormSchema } from "../../../domain/schemas/taskForm";
import { useFormDraft } from "../../hooks/useDraft";
import type { TaskFields } from "../../store/outbox/taskEdits";
import { FormPage } from "../shell/pages";
import { ActionButton } from "../ui/buttons";
import { DraftNotice } from "../ui/DraftNotice";
import { TaskFormFields } from "./TaskFormFields";

interface TaskFormProps {
  title: string;
  subtitle?: string;
  /** What is typed is kept under this name until it is saved, such as "task/new". */
  draftName: string;
  /** Read once, so that a refetch never resets the form. */
  initial: Partial<TaskFields>;
  submitLabel: string;
  /** Queues the edit and leaves the page. It is called once, however often the button is tapped. */
  onSubmit: (fields: TaskFields) => Promise<void>;
}

/** The whole page on which a new task is written, from nothing or from an issue. */
export function TaskForm({
  draftName,
  initial,
  submitLabel,
  onSubmit,
  ...heading
}: TaskFormProps): ReactElement {
  const { title = "", description = "", priority = "medium" } = initial;
  const { dueAt = null, assignee = null } = initial;
  const form = useForm<TaskFields>({
    resolver: zodResolver(taskFormSchema),
    defaultValues: { title, description, priority, dueAt, assignee },
  });
  const draft = useFormDraft(draftName, form);
  const submitted = useRef(false);

  async function save(fields: TaskFields): Promise<void> {
    if (submitted.current) return;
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
      <TaskFormFields control={form.control} autoFocus={!title && !draft.restored} />
    </FormPage>
  );
}
