import type { ReactElement } from "react";
import { useReadWhileOpen } from "../../hooks/useInbox";
import { useNotifiedTasks } from "../../hooks/useNotifiedTasks";
import { useHeldInbox } from "../../hooks/useUnread";
import { inClockStyle } from "../../lib/clockStyle";
import { PushedPage } from "../shell/pages";
import { TaskRow } from "../taskList/TaskRow";
import { PagedList } from "../ui/PagedList";
import { BlankState } from "../ui/states";

/** All the tasks of one notification. */
export function NotifiedTasksPage({ id }: { id: string }): ReactElement {
  const notification = useHeldInbox().items.find(item => item.id === id);
  const tasks = useNotifiedTasks(id, notification?.taskIds);
  useReadWhileOpen({ ids: [id] });
  return (
    <PushedPage title={notification ? inClockStyle(notification.title) : "Tasks"}>
      <PagedList
        inCard
        query={tasks}
        renderItem={task => <TaskRow task={task} />}
        empty={
          <BlankState
            icon="check-square"
            title="Nothing left here"
            message="These tasks were deleted, or have gone to someone else."
          />
        }
      />
    </PushedPage>
  );
}
