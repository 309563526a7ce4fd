import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { RoutinePage } from "../../src/components/routines/RoutinePage";

export default function RoutineRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RoutinePage key={id} id={id.toLowerCase()} />;
}
