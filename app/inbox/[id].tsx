import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { NotifiedTasksPage } from "../../src/components/inbox/NotifiedTasksPage";

export default function NotifiedTasksRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <NotifiedTasksPage key={id} id={id.toLowerCase()} />;
}
