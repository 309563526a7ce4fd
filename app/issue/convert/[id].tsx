import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { ConvertIssuePage } from "../../../src/components/issues/ConvertIssuePage";

export default function ConvertIssueRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ConvertIssuePage key={id} id={id} />;
}
