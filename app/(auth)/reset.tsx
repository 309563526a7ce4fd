import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { ResetPage } from "../../src/components/passwords/ResetPage";

export default function ResetRoute(): ReactElement {
  const { "#": fragment = "" } = useLocalSearchParams<{ "#"?: string }>();
  const token = /token=([\w-]+)/.exec(fragment)?.[1] ?? "";
  return <ResetPage key={token} token={token} />;
}
