import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { EditTaskPage } from "../../../src/components/tasks/EditTaskPage";

export default function EditTaskRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditTaskPage key={id} id={id.toLowerCase()} />;
}
