// The router's Stack and Tabs bring headers and animations that the web app never shows, and lay a
// covered screen out afresh on the way back. These keep its routing, and only pile the screens up.
import { Navigator, TabRouter } from "expo-router";
import { type ReactElement, type Ref, useDeferredValue, useEffect, useRef, useState } from "react";
import { StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";
import type { PageStackProps } from "./navigatorProps";
import { TabBar } from "./TabBar";

interface LayerProps extends ViewProps {
  shown: boolean;
  ref?: Ref<View>;
}

function Layer({ shown, ...view }: LayerProps): ReactElement {
  return <View aria-hidden={!shown} style={[styles.layer, !shown && styles.covered]} {...view} />;
}

/** Takes the keyboard's focus when it comes on top, at the control that had it last. */
function PageLayer(props: LayerProps): ReactElement {
  const layer = useRef<View & HTMLElement>(null);
  const lastFocused = useRef<HTMLElement>(null);
  // Moving the focus is slow, so it waits until the page has been drawn.
  const drawn = useDeferredValue(props.shown, false);
  useEffect(() => {
    if (!drawn || layer.current?.contains(document.activeElement)) return;
    const control = lastFocused.current?.isConnected ? lastFocused.current : layer.current;
    control?.focus({ preventScroll: true });
  }, [drawn]);
  return (
    <Layer
      ref={layer}
      tabIndex={-1}
      onFocus={event => (lastFocused.current = event.target as unknown as HTMLElement)}
      {...props}
    />
  );
}

function StackLayers({ screenLayout }: PageStackProps): ReactElement {
  const { state, descriptors, NavigationContent } = Navigator.useContext();
  return (
    <NavigationContent>
      <View style={styles.pile}>
        {state.routes.map((route, index) => (
          <PageLayer key={route.key} shown={index === state.index}>
            {screenLayout({ route, children: descriptors[route.key]!.render() })}
          </PageLayer>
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
  layer: { position: "absolute", inset: 0, outlineWidth: 0, outlineStyle: "solid" },
  // The browser keeps what it had laid out, and where it was scrolled to.
  covered: { contentVisibility: "hidden", opacity: 0, zIndex: -1 } as ViewStyle,
});
