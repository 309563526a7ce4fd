import type { ReactElement } from "react";
import { leadsPeople } from "../../../domain/roles";
import { useTaskList } from "../../hooks/useTaskList";
import { useViewer } from "../../store/session/signIn";
import { TaskSection } from "./TaskSection";

/** The viewer's own soonest tasks that can be worked on, so none that is blocked. */
export function NextUp(): ReactElement {
  const viewer = useViewer();
  const filter = { view: "unfinished", assigneeId: viewer.id } as const;
  const workable = useTaskList(filter).data?.filter(task => task.status !== "blocked");
  return (
    <TaskSection
      title="Next up for you"
      tasks={workable?.slice(0, leadsPeople(viewer) ? 3 : 5)}
      all={{ filter, title: "Your tasks" }}
    />
  );
}
