import { type ReactElement, memo } from "react";
import { View } from "react-native";
import { RADIUS, SPACE } from "../../theme";
import { AppText } from "../ui/AppText";
import { CountBadge } from "../ui/CountBadge";
import { Tappable } from "../ui/Tappable";
import { themedStyles } from "../ui/themed";
import { TabIcon } from "./TabIcon";
import type { TabName, ViewersTab } from "./tabs";

interface TabButtonProps extends ViewersTab {
  open: boolean;
  /** The label stands beside the icon, as in the wide rail, instead of under it. */
  across?: boolean;
  onOpen: (name: TabName) => void;
}

export const TabButton = memo(function TabButton({
  name,
  label,
  spoken,
  unread,
  open,
  across,
  onOpen,
}: TabButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      role="tab"
      aria-selected={open}
      aria-label={spoken}
      style={across ? [styles.across, open && styles.open] : styles.stacked}
      onPress={() => onOpen(name)}
    >
      <View style={[styles.pill, open && styles.open]}>
        <TabIcon name={name} open={open} />
        {!across && <CountBadge count={unread} style={styles.unread} />}
      </View>
      <AppText kind={across ? "strong" : "micro"} tone={open ? "brand" : "quiet"} numberOfLines={1}>
        {label}
      </AppText>
      {across && <CountBadge count={unread} style={styles.unreadAcross} />}
    </Tappable>
  );
});

const useStyles = themedStyles(palette => ({
  // A longer label takes a wider share, so that five fit at 320 px.
  stacked: { flexGrow: 1, alignItems: "center", gap: SPACE.hair, paddingVertical: 7 },
  across: { flexDirection: "row", alignItems: "center", borderRadius: RADIUS.control },
  pill: {
    width: 56,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.round,
  },
  open: { backgroundColor: palette.tint.brand },
  unread: { right: 2 },
  unreadAcross: { position: "relative", top: 0, right: 0, marginLeft: SPACE.sm },
}));
