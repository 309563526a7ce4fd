import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { TeamPage } from "../../src/components/team/TeamPage";
import { ContentWidth, CoveredBottom } from "../../src/components/ui/pageParts";

export default function TeamBelowRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <CoveredBottom value={useSafeAreaInsets().bottom}>
      <ContentWidth value="board">
        <TeamPage managerId={id} />
      </ContentWidth>
    </CoveredBottom>
  );
}
