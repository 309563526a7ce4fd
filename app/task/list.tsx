import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import type { TaskView } from "../../domain/taskFilter";
import { type TaskListParams, filterInLink } from "../../src/components/taskList/taskListHref";
import { TaskListPage } from "../../src/components/taskList/TaskListPage";
import { useViewer } from "../../src/store/session/signIn";

const VIEW_NAMES: Record<TaskView, string> = {
  unfinished: "Tasks",
  overdue: "Overdue",
  dueToday: "Due today",
  highPriority: "High priority",
  myTasks: "My tasks",
};

export default function CountedTasksRoute(): ReactElement {
  const params = useLocalSearchParams<TaskListParams>();
  const opened = filterInLink(params, useViewer().id);
  const viewName = VIEW_NAMES[opened.view ?? "unfinished"];
  const title = params.title ?? viewName;
  return (
    <TaskListPage
      // A push can point this same screen at other tasks, and the old search must not hide them.
      key={JSON.stringify(opened)}
      title={title}
      subtitle={params.subtitle ?? (opened.view && title !== viewName ? viewName : undefined)}
      opened={opened}
    />
  );
}
