import { zodResolver } from "@hookform/resolvers/zod";
import { pick } from "es-toolkit/object/pick";
import { isEqual } from "es-toolkit/predicate/isEqual";
import { useEffect, useEffectEvent, useState } from "react";
import { type UseFormReturn, useForm } from "react-hook-form";
import { taskFormSchema } from "../../domain/schemas/taskForm";
import type { Task } from "../../domain/schemas/tasks";
import { FORM_FIELDS, type TaskFields } from "../store/outbox/taskEdits";
import { type TaskEditDraft, draftNames } from "../store/session/drafts";
import { useUserSession } from "../store/session/signIn";
import {
  type DraftClash,
  type FormField,
  clashesIn,
  withField,
  withoutField,
} from "../store/session/taskEditDraft";
import { useDraft } from "./useDraft";
import { useTaskActions } from "./useTaskActions";

export interface TaskEditForm {
  form: UseFormReturn<TaskFields>;
  /** The form opened with something that was typed earlier. */
  restored: boolean;
  changes: Partial<TaskFields>;
  /** Each must be settled before saving. */
  clashes: DraftClash[];
  keepTheirs: (field: FormField) => void;
  keepMine: (field: FormField) => void;
  discard: () => void;
  /** Takes the form's checked values, and sends the ones that this person changed. */
  save: (fields: TaskFields) => Promise<void>;
}

/** A form that shows the task as it is now, except in the fields that this person has changed. */
export function useTaskEditForm(task: Task): TaskEditForm {
  const { drafts } = useUserSession();
  const { edit } = useTaskActions();
  const name = draftNames.taskEdit(task.id);
  const [draft, setDraft] = useDraft<TaskEditDraft>(name);
  const [restored] = useState(draft !== undefined);
  // Typing can run ahead of drawing, so changes start from the stored draft and not the drawn one.
  const latest = (): TaskEditDraft | undefined =>
    drafts.store.getState()[name] as TaskEditDraft | undefined;
  const wanted = (): TaskFields => ({ ...pick(task, FORM_FIELDS), ...latest()?.changes });
  const form = useForm<TaskFields>({
    resolver: zodResolver(taskFormSchema),
    defaultValues: wanted(),
  });

  const record = useEffectEvent((field: FormField, value: TaskFields[FormField]) => {
    if (!isEqual(value, wanted()[field])) setDraft(withField(latest(), task, field, value));
  });
  useEffect(() => {
    const stop = form.subscribe({
      formState: { values: true },
      callback: ({ values, name: field }) =>
        field && record(field as FormField, values[field as FormField]),
    });
    return stop;
  }, [form]);

  const follow = useEffectEvent(() => {
    const values = wanted();
    for (const field of FORM_FIELDS) {
      if (!isEqual(form.getValues(field), values[field])) form.setValue(field, values[field]);
    }
  });
  useEffect(() => follow(), [task, draft]);

  return {
    form,
    restored,
    changes: draft?.changes ?? {},
    clashes: draft ? clashesIn(draft, task) : [],
    keepTheirs: field => setDraft(draft && withoutField(draft, field)),
    keepMine: field =>
      setDraft(withField(draft && withoutField(draft, field), task, field, wanted()[field])),
    discard: () => setDraft(undefined),
    async save(fields) {
      const typed = latest();
      if (!typed) return;
      const changed = FORM_FIELDS.filter(field => field in typed.changes);
      const saving = edit({ ...task, revision: typed.revision }, pick(fields, changed));
      setDraft(undefined);
      await saving;
    },
  };
}
