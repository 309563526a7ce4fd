import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { IssuePage } from "../../src/components/issues/IssuePage";

export default function IssueRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <IssuePage key={id} id={id} />;
}
