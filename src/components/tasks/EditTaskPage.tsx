import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import type { Task } from "../../../domain/schemas/tasks";
import { useTask } from "../../hooks/useTask";
import { useTaskActions } from "../../hooks/useTaskActions";
import { useViewer } from "../../store/session/signIn";
import { askToGiveUp, givesUp } from "./givingUp";
import { NoTaskPage } from "./NoTaskPage";
import { TaskForm } from "./TaskForm";

export function EditTaskPage({ id }: { id: string }): ReactElement {
  const viewer = useViewer();
  const read = useTask(id);
  const { edit } = useTaskActions();
  // Held as it was first shown, so that only this person's changes are sent.
  const [before, setBefore] = useState<Task>();
  if (!before && read.data) setBefore(read.data);

  if (!before) return <NoTaskPage read={read} />;
  return (
    <TaskForm
      title="Edit task"
      draftName={`task/${id}`}
      initial={before}
      submitLabel="Save changes"
      confirm={async ({ assignee }) => !givesUp(viewer, before, assignee) || askToGiveUp(before)}
      onSubmit={async fields => {
        await edit(before, fields);
        router.dismissTo(givesUp(viewer, before, fields.assignee) ? "/tasks" : `/task/${id}`);
      }}
    />
  );
}
