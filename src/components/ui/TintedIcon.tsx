import { type ReactElement, memo } from "react";
import { StyleSheet, View } from "react-native";
import type { Tone } from "../../theme";
import { type Glyph, Icon } from "./Icon";
import { useTints } from "./themed";

/** An icon on a rounded square of its own tone. Decorative: words stand beside it. */
export const TintedIcon = memo(function TintedIcon({
  icon,
  tone = "brand",
  size = 40,
}: {
  icon: Glyph;
  tone?: Tone;
  size?: number;
}): ReactElement {
  return (
    <View
      style={[
        styles.square,
        useTints()[tone],
        { width: size, height: size, borderRadius: size * 0.3 },
      ]}
    >
      <Icon name={icon} tone={tone} size={Math.round(size * 0.46)} />
    </View>
  );
});

const styles = StyleSheet.create({ square: { alignItems: "center", justifyContent: "center" } });
