import { Stack } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import type { PageStackProps } from "./navigatorProps";
import { TabBar } from "./TabBar";

const OWN_HEADINGS = { headerShown: false };

export function PageStack({ screenLayout }: PageStackProps): ReactElement {
  return <Stack screenOptions={OWN_HEADINGS} screenLayout={screenLayout} />;
}

export function TabbedPages(): ReactElement {
  return (
    <Tabs
      screenOptions={OWN_HEADINGS}
      tabBar={({ state, navigation }) => (
        <TabBar current={state.routes[state.index]?.name} onOpen={navigation.navigate} />
      )}
    />
  );
}
