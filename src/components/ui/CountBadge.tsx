import type { ReactElement } from "react";
import type { StyleProp, TextStyle } from "react-native";
import { RADIUS } from "../../theme";
import { AppText } from "./AppText";
import { themedStyles } from "./themed";

/** How many are unread. Decorative: the control that it sits on says the number in its label. */
export function CountBadge({
  count,
  style,
}: {
  count: number;
  style?: StyleProp<TextStyle>;
}): ReactElement | null {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <AppText aria-hidden kind="micro" tone="onBrand" centered style={[styles.badge, style]}>
      {count > 9 ? "9+" : count}
    </AppText>
  );
}

const useStyles = themedStyles(palette => ({
  badge: {
    position: "absolute",
    top: -2,
    right: -2,
    minWidth: 18,
    paddingVertical: 2,
    paddingHorizontal: 4,
    overflow: "hidden",
    borderRadius: RADIUS.round,
    backgroundColor: palette.danger,
  },
}));
