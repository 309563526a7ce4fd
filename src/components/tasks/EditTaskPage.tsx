import { router } from "expo-router";
import { type ReactElement, useRef } from "react";
import { FormProvider } from "react-hook-form";
import type { Task } from "../../../domain/schemas/tasks";
import { isUnfinished } from "../../../domain/tasks";
import { useTask } from "../../hooks/useTask";
import { useTaskEditForm } from "../../hooks/useTaskEditForm";
import type { TaskFields } from "../../store/outbox/taskEdits";
import { useViewer } from "../../store/session/signIn";
import { FormPage } from "../shell/pages";
import { ActionButton } from "../ui/buttons";
import { DraftNotice } from "../ui/DraftNotice";
import { AsOf, type Loadable } from "../ui/Loaded";
import { DraftClashes } from "./DraftClashes";
import { askToGiveUp, givesUp } from "./givingUp";
import { NoTaskPage } from "./NoTaskPage";
import { TaskFormFields } from "./TaskFormFields";
import { useRecentTimes } from "./useRecentTimes";

function EditForm({ task, read }: { task: Task; read: Loadable<Task> }): ReactElement {
  const viewer = useViewer();
  const editing = useTaskEditForm(task);
  const { form, clashes } = editing;
  const { remember } = useRecentTimes();
  const submitted = useRef(false);

  async function save(fields: TaskFields): Promise<void> {
    const givingUp = givesUp(viewer, task, fields.assignee);
    if ((givingUp && !(await askToGiveUp(task))) || submitted.current) return;
    submitted.current = true;
    remember(editing.changes);
    await editing.save(fields);
    router.dismissTo(givingUp ? "/tasks" : `/task/${task.id}`);
  }

  return (
    <FormPage
      title="Edit task"
      footer={
        <ActionButton
          label={clashes.length > 0 ? "Choose what to keep, above" : "Save changes"}
          disabled={clashes.length > 0}
          onPress={() => void form.handleSubmit(save)()}
        />
      }
    >
      <AsOf query={read} />
      <DraftNotice restored={editing.restored} onDiscard={editing.discard} />
      {clashes.length > 0 && <DraftClashes task={task} editing={editing} />}
      <FormProvider {...form}>
        {/* A finished task stays with whoever did it. */}
        <TaskFormFields who={isUnfinished(task) ? undefined : null} />
      </FormProvider>
    </FormPage>
  );
}

export function EditTaskPage({ id }: { id: string }): ReactElement {
  const read = useTask(id);
  if (!read.data) return <NoTaskPage id={id} read={read} />;
  return <EditForm task={read.data} read={read} />;
}
