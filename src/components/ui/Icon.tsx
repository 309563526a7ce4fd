import glyphs from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Feather.json";
import type { ReactElement } from "react";
import { StyleSheet, Text } from "react-native";
import { ICON_FONT } from "../../theme";
import { type Ink, useInks } from "./themed";

export type Glyph = keyof typeof glyphs;

interface IconProps {
  name: Glyph;
  size?: number;
  tone?: Ink;
}

/** A Feather icon in a fixed box. Decorative: the control around it carries the label. */
export function Icon({ name, size = 20, tone = "text" }: IconProps): ReactElement {
  const ink = useInks()[tone];
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={[styles.glyph, ink, { fontSize: size, lineHeight: size, width: size, height: size }]}
    >
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}

const styles = StyleSheet.create({ glyph: { fontFamily: ICON_FONT, flexShrink: 0 } });
