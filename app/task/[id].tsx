import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { TaskPage } from "../../src/components/tasks/TaskPage";

export default function TaskRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TaskPage key={id} id={id.toLowerCase()} />;
}
