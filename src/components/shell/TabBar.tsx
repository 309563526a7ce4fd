import { type ReactElement, memo } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACE } from "../../theme";
import { themedStyles } from "../ui/themed";
import { useKeyboardShown } from "../ui/useKeyboardShown";
import { TabButton } from "./TabButton";
import { type TabName, useViewersTabs } from "./tabs";

interface TabBarProps {
  current: string | undefined;
  onOpen: (name: TabName) => void;
}

/** Docked at the bottom of a phone. It gives its room to the keyboard. */
export const TabBar = memo(function TabBar({ current, onOpen }: TabBarProps): ReactElement | null {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom;
  const tabs = useViewersTabs();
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
