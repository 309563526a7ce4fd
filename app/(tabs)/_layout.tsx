import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { leadsPeople } from "../../domain/roles";
import { TabBar } from "../../src/components/shell/TabBar";
import { CoveredBottom } from "../../src/components/ui/pageParts";
import { useTeamOverview } from "../../src/hooks/useCounts";
import { useViewer } from "../../src/store/session";
import { TAB_BAR_OVERLAP } from "../../src/theme";

/** So that the Team tab opens with its figures, also when it is first opened offline. */
function OverviewKeptReady(): null {
  useTeamOverview();
  return null;
}

export default function SignedInTabs(): ReactElement {
  return (
    <CoveredBottom value={TAB_BAR_OVERLAP}>
      {leadsPeople(useViewer()) && <OverviewKeptReady />}
      <Tabs screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />} />
    </CoveredBottom>
  );
}
