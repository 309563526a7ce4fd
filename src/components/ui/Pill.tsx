import { type ReactElement, memo } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE, type Tone } from "../../theme";
import { AppText } from "./AppText";
import { type Glyph, Icon } from "./Icon";
import { useTints } from "./themed";

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: Glyph;
}

export const Pill = memo(function Pill({ label, tone = "quiet", icon }: PillProps): ReactElement {
  return (
    <View style={[styles.pill, useTints()[tone]]}>
      {icon && <Icon name={icon} size={12} tone={tone} />}
      <AppText kind="caption" tone={tone}>
        {label}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    maxWidth: "100%",
    gap: SPACE.xs,
    paddingHorizontal: 9,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
  },
});
