import { router } from "expo-router";
import { type ReactElement, memo } from "react";
import { useViewer } from "../../store/session/signIn";
import { RADIUS } from "../../theme";
import { Bell } from "../inbox/Bell";
import { AppText } from "../ui/AppText";
import { initialsOf } from "../ui/Avatar";
import { Tappable } from "../ui/Tappable";
import { themedStyles } from "../ui/themed";

/** What ends the heading of every tab. */
export const HeadingButtons = memo(function HeadingButtons(): ReactElement {
  const styles = useStyles();
  return (
    <>
      <Bell />
      <Tappable aria-label="Profile" style={styles.profile} onPress={() => router.push("/profile")}>
        <AppText
          aria-hidden
          kind="strong"
          tone="brand"
          allowFontScaling={false}
          style={styles.initials}
        >
          {initialsOf(useViewer().displayName)}
        </AppText>
      </Tappable>
    </>
  );
});

const useStyles = themedStyles(palette => ({
  initials: { fontSize: 15, lineHeight: 20 },
  profile: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.round,
    backgroundColor: palette.tint.brand,
  },
}));
