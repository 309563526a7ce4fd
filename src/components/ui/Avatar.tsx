import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, type Tone, tintOf } from "../../theme";
import { AppText } from "./AppText";
import { type Glyph, Icon } from "./Icon";
import { usePalette } from "./themed";

interface DiscProps {
  tone?: Tone;
  size?: number;
}

function initialsOf(name: string): string {
  const letters = name.match(/(?<=^|\s)[\p{L}\p{N}]/gu) ?? ["?"];
  return (letters[0] + (letters.slice(1).at(-1) ?? "")).toUpperCase();
}

function Disc({
  tone = "brand",
  size = 40,
  children,
}: DiscProps & { children: ReactElement }): ReactElement {
  const backgroundColor = tintOf(usePalette()[tone]);
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      {children}
    </View>
  );
}

/** A person's initials. Decorative: their name stands beside it. */
export function Avatar({
  name,
  tone = "brand",
  size = 40,
}: DiscProps & { name: string }): ReactElement {
  return (
    <Disc tone={tone} size={size}>
      <AppText
        kind="strong"
        tone={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {initialsOf(name)}
      </AppText>
    </Disc>
  );
}

export function IconDisc({
  icon,
  tone = "brand",
  size = 40,
}: DiscProps & { icon: Glyph }): ReactElement {
  return (
    <Disc tone={tone} size={size}>
      <Icon name={icon} tone={tone} size={Math.round(size * 0.45)} />
    </Disc>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.round },
});
