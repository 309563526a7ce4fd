// The router's Stack and Tabs bring headers and animations that the web app never shows, and lay a
// covered screen out afresh on the way back. These keep its routing, and only pile the screens up.
import { Navigator, TabRouter } from "expo-router";
import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import type { PageStackProps } from "./navigatorProps";
import { TabBar } from "./TabBar";

function Layer({ shown, children }: { shown: boolean; children: ReactNode }): ReactElement {
  return (
    <View aria-hidden={!shown} style={[StyleSheet.absoluteFill, !shown && styles.covered]}>
      {children}
    </View>
  );
}

function StackLayers({ screenLayout = screen => screen.children }: PageStackProps): ReactElement {
  const { state, descriptors, NavigationContent } = Navigator.useContext();
  return (
    <NavigationContent>
      <View style={styles.pile}>
        {state.routes.map((route, index) => (
          <Layer key={route.key} shown={index === state.index}>
            {screenLayout({ route, children: descriptors[route.key]!.render() })}
          </Layer>
        ))}
      </View>
    </NavigationContent>
  );
}

function TabLayers(): ReactElement {
  const { state, descriptors, navigation, NavigationContent } = Navigator.useContext();
  const current = state.routes[state.index]!;
  const [visited, setVisited] = useState([current.key]);
  if (!visited.includes(current.key)) setVisited([...visited, current.key]);
  const drawn = [
    ...visited,
    ...(state as unknown as { preloadedRouteKeys: string[] }).preloadedRouteKeys,
  ];
  return (
    <NavigationContent>
      <View style={styles.pile}>
        {state.routes
          .filter(route => drawn.includes(route.key))
          .map(route => (
            <Layer key={route.key} shown={route === current}>
              {descriptors[route.key]!.render()}
            </Layer>
          ))}
      </View>
      <TabBar current={current.name} onOpen={navigation.navigate} />
    </NavigationContent>
  );
}

export function PageStack(props: PageStackProps): ReactElement {
  return (
    <Navigator>
      <StackLayers {...props} />
    </Navigator>
  );
}

export function TabbedPages(): ReactElement {
  return (
    <Navigator router={TabRouter}>
      <TabLayers />
    </Navigator>
  );
}

const styles = StyleSheet.create({
  pile: { flex: 1 },
  // The browser keeps what it had laid out, and where it was scrolled to.
  covered: { contentVisibility: "hidden", opacity: 0, zIndex: -1 } as ViewStyle,
});
