import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import { RADIUS, type Tone } from "../../theme";
import { themedStyles, useFills } from "./themed";

/** `share` runs from 0 to 1. Decorative: the figures that it draws are in words beside it. */
export function ProgressBar({
  share,
  tone = "brand",
  style,
}: {
  share: number;
  tone?: Tone;
  style?: ViewProps["style"];
}): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.track, style]}>
      <View style={[styles.bar, useFills()[tone], { width: `${100 * share}%` }]} />
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  track: { overflow: "hidden", borderRadius: RADIUS.round, backgroundColor: palette.inset },
  bar: { height: 6, borderRadius: RADIUS.round },
}));
