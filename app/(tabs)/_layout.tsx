import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { leadsPeople } from "../../domain/roles";
import { PageLayer } from "../../src/components/shell/PageLayer";
import { TabBar } from "../../src/components/shell/TabBar";
import { TeamTabReady } from "../../src/components/team/TeamTabReady";
import { ContentWidth, CoveredBottom } from "../../src/components/ui/pageParts";
import { useIsDesk } from "../../src/components/ui/room";
import { useViewer } from "../../src/store/session/signIn";

function layered({ children }: { children: ReactElement }): ReactElement {
  return <PageLayer>{children}</PageLayer>;
}

export default function SignedInTabs(): ReactElement {
  const isDesk = useIsDesk();
  const { bottom } = useSafeAreaInsets();
  return (
    <CoveredBottom value={isDesk ? bottom : 0}>
      <ContentWidth value={isDesk ? "wide" : "page"}>
        {leadsPeople(useViewer()) && <TeamTabReady />}
        <Tabs
          screenOptions={{ headerShown: false }}
          screenLayout={layered}
          backBehavior="history"
          tabBar={({ state, navigation }) =>
            !isDesk && (
              <TabBar current={state.routes[state.index]?.name} navigate={navigation.navigate} />
            )
          }
        />
      </ContentWidth>
    </CoveredBottom>
  );
}
