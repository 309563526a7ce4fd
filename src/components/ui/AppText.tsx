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

/** Small spaced capitals over a group of cards or fields. */
export function SectionLabel({
  tone = "quiet",
  children,
}: Pick<AppTextProps, "tone" | "children">): ReactElement {
  return (
    <AppText kind="label" tone={tone} role="heading" aria-level={2} style={styles.capitals}>
      {children}
    </AppText>
  );
}

const typefaces = stylesFor(Object.keys(TYPE) as TextKind[], typefaceOf);

const styles = StyleSheet.create({
  base: { flexShrink: 1, minWidth: 0 },
  centered: { textAlign: "center" },
  capitals: { textTransform: "uppercase" },
});
