import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { NewTaskPage } from "../../src/components/tasks/NewTaskPage";

export default function NewTaskRoute(): ReactElement {
  const { assigneeId: id, assigneeName: displayName } = useLocalSearchParams<{
    assigneeId?: string;
    assigneeName?: string;
  }>();
  return <NewTaskPage assignee={id && displayName ? { id, displayName } : null} />;
}
