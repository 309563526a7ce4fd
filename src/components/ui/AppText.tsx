import type { ReactElement } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import { TYPE, type TextKind } from "../../theme";
import { type Ink, stylesFor, useInks } from "./themed";
import { typefaceOf } from "./typeface";

interface AppTextProps extends TextProps {
  kind?: TextKind;
  tone?: Ink;
  centered?: boolean;
}

export function AppText({
  kind = "body",
  tone = "text",
  centered,
  style,
  ...rest
}: AppTextProps): ReactElement {
  const ink = useInks()[tone];
  return (
    <Text
      maxFontSizeMultiplier={TYPE[kind].maxScale}
      style={[styles.base, typefaces[kind], ink, centered && styles.centered, style]}
      {...rest}
    />
  );
}

/** The title over a card or a group of fields. */
export function SectionLabel({
  tone,
  children,
}: Pick<AppTextProps, "tone" | "children">): ReactElement {
  return (
    <AppText kind="heading" tone={tone} role="heading" aria-level={2}>
      {children}
    </AppText>
  );
}

const typefaces = stylesFor(Object.keys(TYPE) as TextKind[], typefaceOf);

const styles = StyleSheet.create({
  base: { flexShrink: 1, minWidth: 0 },
  centered: { textAlign: "center" },
});
