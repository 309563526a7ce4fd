import Feather from "@expo/vector-icons/Feather";
import { type ReactElement, memo } from "react";
import { StyleSheet, Text } from "react-native";
import { type Ink, useInks } from "./themed";

export type Glyph = keyof typeof Feather.glyphMap;

interface IconProps {
  name: Glyph;
  size?: number;
  tone?: Ink;
}

/** A Feather icon in a fixed box. Decorative: the control around it carries the label. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  tone = "text",
}: IconProps): ReactElement {
  const ink = useInks()[tone];
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={[styles.glyph, ink, { fontSize: size, lineHeight: size, width: size, height: size }]}
    >
      {String.fromCodePoint(Number(Feather.glyphMap[name]))}
    </Text>
  );
});

const styles = StyleSheet.create({ glyph: { fontFamily: Feather.getFontFamily(), flexShrink: 0 } });
