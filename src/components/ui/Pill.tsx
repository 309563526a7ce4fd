import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE, type Tone, tintOf } from "../../theme";
import { AppText } from "./AppText";
import { type Glyph, Icon } from "./Icon";
import { usePalette } from "./themed";

interface PillProps {
  label: string;
  tone?: Tone;
  /** Takes the place of the dot. */
  icon?: Glyph;
}

export function Pill({ label, tone = "quiet", icon }: PillProps): ReactElement {
  const colour = usePalette()[tone];
  return (
    <View style={[styles.pill, { backgroundColor: tintOf(colour) }]}>
      {icon ? (
        <Icon name={icon} size={12} tone={tone} />
      ) : (
        <View style={[styles.dot, { backgroundColor: colour }]} />
      )}
      <AppText kind="caption" tone={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    maxWidth: "100%",
    gap: 5,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.inner,
  },
  dot: { width: 6, height: 6, borderRadius: RADIUS.round },
});
