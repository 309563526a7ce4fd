import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { DuplicateTaskPage } from "../../../src/components/tasks/NewTaskPage";

export default function DuplicateTaskRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <DuplicateTaskPage key={id} id={id.toLowerCase()} />;
}
