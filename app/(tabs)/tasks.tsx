import type { ReactElement } from "react";
import { TaskListPage } from "../../src/components/taskList/TaskListPage";

export default function TasksRoute(): ReactElement {
  return <TaskListPage isTab title="Tasks" opened={{ view: "unfinished" }} />;
}
