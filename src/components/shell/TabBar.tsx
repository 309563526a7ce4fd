import { LinearGradient } from "expo-linear-gradient";
import { type ReactElement, memo } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { type Actor, leadsPeople } from "../../../domain/roles";
import { useUnreadBroadcastCount } from "../../hooks/useUnreadBroadcastCount";
import { useViewer } from "../../store/session/signIn";
import { RADIUS, SPACE, TAB_BAR_OVERLAP, WIDTH, tintOf } from "../../theme";
import { AppText } from "../ui/AppText";
import { type Glyph, Icon } from "../ui/Icon";
import { Tappable } from "../ui/Tappable";
import { themedStyles, usePalette } from "../ui/themed";

interface Tab {
  route: string;
  label: string;
  icon: Glyph;
  isFor?: (viewer: Actor) => boolean;
}

const TABS: readonly Tab[] = [
  { route: "index", label: "Dashboard", icon: "home" },
  { route: "tasks", label: "Tasks", icon: "check-square" },
  { route: "team", label: "Team", icon: "users", isFor: leadsPeople },
  { route: "issues", label: "Issues", icon: "alert-triangle" },
  { route: "broadcasts", label: "Broadcasts", icon: "radio" },
];

interface TabButtonProps {
  tab: Tab;
  selected: boolean;
  unread: number;
  onOpen: (route: string) => void;
}

const TabButton = memo(function TabButton({
  tab,
  selected,
  unread,
  onOpen,
}: TabButtonProps): ReactElement {
  const styles = useStyles();
  const tone = selected ? "brand" : "quiet";
  return (
    <Tappable
      role="tab"
      aria-selected={selected}
      aria-label={unread ? `${tab.label}, ${unread} unread` : tab.label}
      style={[styles.tab, selected && styles.selected]}
      onPress={() => onOpen(tab.route)}
    >
      <View>
        <Icon name={tab.icon} tone={tone} />
        {unread > 0 && (
          <View style={styles.unread}>
            <AppText kind="micro" tone="onBrand" centered>
              {unread > 9 ? "9+" : unread}
            </AppText>
          </View>
        )}
      </View>
      <AppText kind="micro" tone={tone} numberOfLines={1}>
        {tab.label}
      </AppText>
    </Tappable>
  );
});

interface TabBarProps extends Pick<TabButtonProps, "onOpen"> {
  current: string | undefined;
}

export const TabBar = memo(function TabBar({ current, onOpen }: TabBarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { canvas } = usePalette();
  const viewer = useViewer();
  const unreadBroadcasts = useUnreadBroadcastCount();
  const tabs = TABS.filter(tab => tab.isFor?.(viewer) ?? true);
  return (
    <View style={[styles.dock, { paddingBottom: Math.max(insets.bottom, SPACE.md) }]}>
      <LinearGradient colors={[`${canvas}00`, canvas]} style={styles.fade} />
      <View role="tablist" style={styles.bar}>
        {tabs.map(tab => (
          <TabButton
            key={tab.route}
            tab={tab}
            selected={tab.route === current}
            unread={tab.route === "broadcasts" ? unreadBroadcasts : 0}
            onOpen={onOpen}
          />
        ))}
      </View>
    </View>
  );
});

const useStyles = themedStyles(palette => ({
  dock: {
    alignItems: "center",
    marginTop: -TAB_BAR_OVERLAP,
    paddingHorizontal: SPACE.md,
    pointerEvents: "box-none",
  },
  fade: {
    position: "absolute",
    left: 0,
    right: 0,
    height: TAB_BAR_OVERLAP + 1,
    pointerEvents: "none",
  },
  bar: {
    flexDirection: "row",
    width: "100%",
    maxWidth: WIDTH.sheet,
    padding: SPACE.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.cardEdge,
    backgroundColor: palette.card,
    boxShadow: palette.floatShadow,
  },
  tab: {
    // A longer label takes a wider share, so that five fit at 320 px.
    flexGrow: 1,
    alignItems: "center",
    gap: 3,
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.hair,
    borderRadius: RADIUS.card - SPACE.xs,
  },
  selected: { backgroundColor: tintOf(palette.brand) },
  unread: {
    position: "absolute",
    top: -6,
    left: 13,
    width: 20,
    paddingVertical: 1,
    borderRadius: RADIUS.round,
    backgroundColor: palette.danger,
  },
}));
