import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, type ReactNode, useRef } from "react";
import { FormProvider, useForm, useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import { taskPlanSchema } from "../../../domain/schemas/taskForm";
import { pluralize } from "../../../domain/text";
import { useFormDraft } from "../../hooks/useDraft";
import type { TaskPlan } from "../../store/outbox/taskPlan";
import { SPACE } from "../../theme";
import { FormPage } from "../shell/pages";
import { ActionButton } from "../ui/buttons";
import { DraftNotice } from "../ui/DraftNotice";
import { countAttempt } from "../ui/errorInView";
import { Row } from "../ui/layout";
import { useLargeText } from "../ui/useLargeText";
import { TaskFormFields, type TaskFormFieldsProps } from "./TaskFormFields";
import { useRecentTimes } from "./useRecentTimes";

/** Queues the edit and leaves the form. It is called once, however often the button is tapped. */
type Submit = (plan: TaskPlan) => Promise<void>;

interface TaskFormProps extends Pick<TaskFormFieldsProps, "who" | "when"> {
  title: string;
  actions?: ReactNode;
  /** What is typed is kept under this name until it is saved, such as "task/new". */
  draftName: string;
  /** Read once, so that a refetch never resets the form. */
  initial: Partial<TaskPlan>;
  /** By default it says what will be created. */
  submitLabel?: string;
  onSubmit: Submit;
  /** Offers "Create and add another". */
  onSubmitAndStay?: Submit;
}

const BLANK_PLAN: TaskPlan = {
  title: "",
  description: "",
  priority: "medium",
  dueAt: null,
  assignee: null,
  moreAssignees: [],
  repeat: null,
};

function SubmitButton({ label, onPress }: { label?: string; onPress: () => void }): ReactElement {
  const [more, repeat] = useWatch<TaskPlan, ["moreAssignees", "repeat"]>({
    name: ["moreAssignees", "repeat"],
  });
  const tasks = more.length > 0 ? pluralize(more.length + 1, "task") : "task";
  return (
    <ActionButton
      label={label ?? `Create ${repeat ? "routine" : tasks}`}
      style={styles.main}
      onPress={onPress}
    />
  );
}

/** The whole page on which new tasks or a routine are written. */
export function TaskForm({
  draftName,
  initial,
  submitLabel,
  onSubmit,
  onSubmitAndStay,
  who,
  when,
  ...heading
}: TaskFormProps): ReactElement {
  const form = useForm<TaskPlan>({
    resolver: zodResolver(taskPlanSchema),
    defaultValues: { ...BLANK_PLAN, ...initial },
  });
  const draft = useFormDraft(draftName, form);
  const { remember } = useRecentTimes();
  const largeText = useLargeText();
  const submitted = useRef(false);

  function submit(save: Submit): void {
    void form.handleSubmit(async plan => {
      if (submitted.current) return;
      submitted.current = true;
      remember(plan);
      const saving = save(plan);
      draft.discard();
      await saving;
    })();
  }

  function startOver(): void {
    form.reset();
    draft.discard();
  }

  const addAnother = onSubmitAndStay && (
    <ActionButton
      kind="secondary"
      label="Create and add another"
      style={!largeText && styles.second}
      onPress={() => {
        submit(onSubmitAndStay);
        countAttempt();
      }}
    />
  );
  // With large text, a second pinned button would leave no room above the keyboard.
  const buttons = (
    <Row style={styles.buttons}>
      {!largeText && addAnother}
      <SubmitButton label={submitLabel} onPress={() => submit(onSubmit)} />
    </Row>
  );

  return (
    <FormProvider {...form}>
      <FormPage {...heading} footer={buttons}>
        <DraftNotice restored={draft.restored} onDiscard={startOver} />
        <TaskFormFields who={who} when={when} autoFocus={!initial.title && !draft.restored} />
        {largeText && addAnother}
      </FormPage>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  buttons: { alignItems: "stretch" },
  main: { flexGrow: 2, flexShrink: 1, paddingHorizontal: SPACE.md },
  second: { flexGrow: 1, flexBasis: 112, paddingHorizontal: SPACE.sm, paddingVertical: 0 },
});
