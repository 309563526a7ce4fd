import { Redirect, router } from "expo-router";
import { type ReactElement, useState } from "react";
import type { PersonRef } from "../../../domain/schemas/common";
import { mayCreateTasks } from "../../../domain/tasks";
import { useTaskActions } from "../../hooks/useTaskActions";
import { newId } from "../../lib/newId";
import { useViewer } from "../../store/session/signIn";
import { TaskForm } from "./TaskForm";

export function NewTaskPage({ assignee }: { assignee: PersonRef | null }): ReactElement {
  const [id] = useState(newId);
  const { create } = useTaskActions();
  if (!mayCreateTasks(useViewer())) return <Redirect href="/" />;
  return (
    <TaskForm
      title="New task"
      // A draft begun for one person must not take over a task that is meant for another.
      draftName={assignee ? `task/new/${assignee.id}` : "task/new"}
      initial={{ assignee }}
      submitLabel="Create task"
      onSubmit={async fields => {
        await create(id, fields);
        router.replace(`/task/${id}`);
      }}
    />
  );
}
