import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { daysInLink } from "../../src/components/team/periods";
import { TeamPage } from "../../src/components/team/TeamPage";

export default function TeamBelowRoute(): ReactElement {
  const { id, days } = useLocalSearchParams<{ id: string; days?: string }>();
  return <TeamPage key={id} managerId={id} days={daysInLink(days)} />;
}
