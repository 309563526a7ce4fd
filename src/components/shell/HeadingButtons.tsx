import { router } from "expo-router";
import type { ReactElement } from "react";
import { useViewer } from "../../store/session/signIn";
import { RADIUS } from "../../theme";
import { AppText } from "../ui/AppText";
import { initialsOf } from "../ui/Avatar";
import { Tappable } from "../ui/Tappable";
import { themedStyles } from "../ui/themed";

/** What ends the heading of every tab. */
export function HeadingButtons(): ReactElement {
  return (
    <Tappable
      aria-label="Profile"
      style={useStyles().profile}
      onPress={() => router.push("/profile")}
    >
      <AppText aria-hidden kind="strong" tone="brand" maxFontSizeMultiplier={1.2}>
        {initialsOf(useViewer().displayName)}
      </AppText>
    </Tappable>
  );
}

const useStyles = themedStyles(palette => ({
  profile: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.round,
    backgroundColor: palette.tint.brand,
  },
}));
