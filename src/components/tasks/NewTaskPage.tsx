import { Redirect, router } from "expo-router";
import type { ReactElement } from "react";
import type { PersonRef } from "../../../domain/schemas/common";
import { mayCreateTasks } from "../../../domain/tasks";
import { useNewRecord } from "../../hooks/useNewRecord";
import { useTaskActions } from "../../hooks/useTaskActions";
import { useViewer } from "../../store/session/signIn";
import { TaskForm } from "./TaskForm";

export function NewTaskPage({ assignee }: { assignee: PersonRef | null }): ReactElement {
  // A draft begun for one person must not take over a task that is meant for another.
  const { id, draftName } = useNewRecord(assignee ? `task/new/${assignee.id}` : "task/new");
  const { create } = useTaskActions();
  if (!mayCreateTasks(useViewer())) return <Redirect href="/" />;
  return (
    <TaskForm
      title="New task"
      draftName={draftName}
      initial={{ assignee }}
      submitLabel="Create task"
      onSubmit={async fields => {
        await create(id, fields);
        router.replace(`/task/${id}`);
      }}
    />
  );
}
