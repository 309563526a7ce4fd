import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { BroadcastPage } from "../../src/components/broadcasts/BroadcastPage";

export default function BroadcastRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <BroadcastPage key={id} id={id} />;
}
