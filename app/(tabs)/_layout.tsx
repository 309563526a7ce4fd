import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { leadsPeople } from "../../domain/roles";
import { TabBar } from "../../src/components/shell/TabBar";
import { TeamTabReady } from "../../src/components/team/TeamTabReady";
import { CoveredBottom } from "../../src/components/ui/pageParts";
import { useViewer } from "../../src/store/session";
import { TAB_BAR_OVERLAP } from "../../src/theme";

export default function SignedInTabs(): ReactElement {
  return (
    <CoveredBottom value={TAB_BAR_OVERLAP}>
      {leadsPeople(useViewer()) && <TeamTabReady />}
      <Tabs screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />} />
    </CoveredBottom>
  );
}
