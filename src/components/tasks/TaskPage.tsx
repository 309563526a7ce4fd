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

interface LoadedTaskProps {
  task: Task;
  read: Read<Task>;
  onBlock: (task: Task) => void;
}

const TaskFrame = memo(function TaskFrame({ task, read, onBlock }: LoadedTaskProps): ReactElement {
  const { queries } = useUserSession().cache;
  useReadWhileOpen({ taskId: task.id });
  const { usual, other } = useTaskChoices(task, () => onBlock(task));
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
    </PushedPage>
  );
});

/** Holds the sheet, so that the page under it is not drawn again as it opens. */
function LoadedTask(loaded: Omit<LoadedTaskProps, "onBlock">): ReactElement {
  const [blocking, setBlocking] = useState<Task>();
  return (
    <>
      <TaskFrame {...loaded} onBlock={setBlocking} />
      {blocking && <BlockedSheet task={blocking} onClose={() => setBlocking(undefined)} />}
    </>
  );
}

export function TaskPage({ id }: { id: string }): ReactElement {
  const read = useTask(id);
  if (!read.data) return <NoTaskPage id={id} read={read} />;
  return <LoadedTask task={read.data} read={read} />;
}
