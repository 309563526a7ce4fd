import type { ReactElement } from "react";
import { useTaskList } from "../../hooks/useTaskList";
import { useViewer } from "../../store/session/signIn";
import { TaskRow } from "../taskList/TaskRow";
import { SectionLabel } from "../ui/AppText";
import { Column } from "../ui/layout";

const SHOWN = 3;

/** The viewer's own soonest tasks. The tiles above say when there are none, or when loading failed. */
export function NextUp(): ReactElement | null {
  const { data: tasks } = useTaskList({ view: "unfinished", assigneeId: useViewer().id });
  if (!tasks?.length) return null;
  return (
    <Column>
      <SectionLabel>Next up for you</SectionLabel>
      {tasks.slice(0, SHOWN).map(task => (
        <TaskRow key={task.id} task={task} />
      ))}
    </Column>
  );
}
