import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { TabBar } from "../../src/components/shell/TabBar";
import { CoveredBottom } from "../../src/components/ui/pageParts";
import { TAB_BAR_OVERLAP } from "../../src/theme";

export default function SignedInTabs(): ReactElement {
  return (
    <CoveredBottom value={TAB_BAR_OVERLAP}>
      <Tabs screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />} />
    </CoveredBottom>
  );
}
