import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { daysInLink } from "../../../src/components/team/periods";
import { PersonPage } from "../../../src/components/team/PersonPage";

export default function PersonRoute(): ReactElement {
  const { id, days } = useLocalSearchParams<{ id: string; days?: string }>();
  return <PersonPage key={id} id={id.toLowerCase()} days={daysInLink(days)} />;
}
