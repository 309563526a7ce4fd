import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { daysInLink } from "../../../src/components/team/periods";
import { ColleaguePage } from "../../../src/components/team/ColleaguePage";

export default function PersonRoute(): ReactElement {
  const { id, days } = useLocalSearchParams<{ id: string; days?: string }>();
  return <ColleaguePage key={id} id={id.toLowerCase()} days={daysInLink(days)} />;
}
