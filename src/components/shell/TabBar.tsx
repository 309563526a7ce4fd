import type { BottomTabBarProps } from "expo-router/js-tabs";
import { type ReactElement, memo, useCallback } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACE } from "../../theme";
import { themedStyles } from "../ui/themed";
import { useKeyboardShown } from "../ui/useKeyboardShown";
import { TabButton } from "./TabButton";
import { type TabName, useViewersTabs } from "./tabs";

interface TabBarProps {
  current: string | undefined;
  navigate: BottomTabBarProps["navigation"]["navigate"];
}

/** Docked at the bottom of a phone. It gives its room to the keyboard. */
export const TabBar = memo(function TabBar({
  current,
  navigate,
}: TabBarProps): ReactElement | null {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom;
  const tabs = useViewersTabs();
  // Merging leaves a tab's route as it is, so one that was drawn ahead is not drawn again.
  const onOpen = useCallback(
    (name: TabName) => navigate(name, undefined, { merge: true }),
    [navigate]
  );
  if (useKeyboardShown()) return null;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom }]}>
      {tabs.map(tab => (
        <TabButton key={tab.name} {...tab} open={tab.name === current} onOpen={onOpen} />
      ))}
    </View>
  );
});

const useStyles = themedStyles(palette => ({
  bar: {
    flexDirection: "row",
    paddingHorizontal: SPACE.xs,
    borderTopWidth: 1,
    borderTopColor: palette.line,
    backgroundColor: palette.card,
  },
}));
