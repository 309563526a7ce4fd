import { router } from "expo-router";
import { type ReactElement, memo, useState } from "react";
import { leadsPeople } from "../../../domain/roles";
import type { Task } from "../../../domain/schemas/tasks";
import { useReadWhileOpen } from "../../hooks/useInbox";
import type { Read } from "../../hooks/useServerData";
import { useTask } from "../../hooks/useTask";
import { useUserSession, useViewer } from "../../store/session/signIn";
import { Discussion } from "../comments/Discussion";
import { PushedPage } from "../shell/pages";
import { IconButton } from "../ui/buttons";
import { RaisedCard } from "../ui/layout";
import { LinkedText } from "../ui/LinkedText";
import { AsOf } from "../ui/Loaded";
import { ScrollBody } from "../ui/pageParts";
import { BlockedSheet } from "./BlockedSheet";
import { MoreActions } from "./MoreActions";
import { NoTaskPage } from "./NoTaskPage";
import { StatusButtons } from "./StatusButtons";
import { RoutineTaskFacts, TaskFacts, TaskFootnote, TaskTitle } from "./TaskFacts";
import { TaskHistory } from "./TaskHistory";
import { useTaskChoices } from "./useTaskChoices";

/** Drawn again only when the task changes, and not as it is fetched or a sheet opens over it. */
const TaskBody = memo(function TaskBody({ task }: { task: Task }): ReactElement {
  const leads = leadsPeople(useViewer());
  return (
    <>
      <TaskTitle task={task} />
      {leads && task.routineId ? (
        <RoutineTaskFacts task={task} routineId={task.routineId} />
      ) : (
        <TaskFacts task={task} />
      )}
      {!!task.description && (
        <RaisedCard>
          <LinkedText>{task.description}</LinkedText>
        </RaisedCard>
      )}
      <TaskFootnote task={task} />
      <Discussion type="task" id={task.id} title={task.title} />
      <TaskHistory id={task.id} />
    </>
  );
});

function LoadedTask({ task, read }: { task: Task; read: Read<Task> }): ReactElement {
  const { queries } = useUserSession().cache;
  useReadWhileOpen({ taskId: task.id });
  const [blocking, setBlocking] = useState<Task>();
  const { usual, other } = useTaskChoices(task, () => setBlocking(task));
  return (
    <PushedPage
      title="Task"
      actions={
        <>
          <IconButton
            icon="edit-2"
            label="Edit"
            onPress={() => router.push(`/task/edit/${task.id}`)}
          />
          {other.length > 0 && <MoreActions choices={other} />}
        </>
      }
      footer={usual.length > 0 && <StatusButtons choices={usual} />}
    >
      <ScrollBody gap="md" onRefresh={() => queries.refetchQueries({ type: "active" })}>
        <AsOf query={read} />
        <TaskBody task={task} />
      </ScrollBody>
      {blocking && <BlockedSheet task={blocking} onClose={() => setBlocking(undefined)} />}
    </PushedPage>
  );
}

export function TaskPage({ id }: { id: string }): ReactElement {
  const read = useTask(id);
  if (!read.data) return <NoTaskPage id={id} read={read} />;
  return <LoadedTask task={read.data} read={read} />;
}
