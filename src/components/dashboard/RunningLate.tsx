import type { ReactElement } from "react";
import { useTaskList } from "../../hooks/useTaskList";
import { useViewer } from "../../store/session/signIn";
import { TaskSection } from "./TaskSection";

const OVERDUE = { filter: { view: "overdue" }, title: "Overdue" } as const;

/** The most overdue of other people's tasks. The viewer's own are under "Next up for you". */
export function RunningLate({ shown }: { shown: number }): ReactElement {
  const viewer = useViewer();
  const others = useTaskList(OVERDUE.filter).data?.filter(task => task.assigneeId !== viewer.id);
  return <TaskSection title="Running late" tasks={others?.slice(0, shown)} all={OVERDUE} />;
}
