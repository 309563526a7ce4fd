import type { ReactElement, ReactNode } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import { isolated } from "../../../domain/text";
import { TYPE, type TextKind } from "../../theme";
import { type Ink, stylesFor, useInks } from "./themed";
import { typefaceOf } from "./typeface";

interface AppTextProps extends TextProps {
  /** `body` is for what people wrote, which is drawn just as it is. */
  kind?: TextKind;
  tone?: Ink;
  centered?: boolean;
}

const BETWEEN_FACTS = " · ";

/** A line that is put together from several facts keeps their order, whatever their scripts. */
function withFactsInOrder(line: ReactNode): ReactNode {
  if (Array.isArray(line))
    return line.map(part => (typeof part === "string" ? isolated(part) : part));
  if (typeof line !== "string" || !line.includes(BETWEEN_FACTS)) return line;
  return line.split(BETWEEN_FACTS).map(isolated).join(BETWEEN_FACTS);
}

export function AppText({
  kind = "body",
  tone = "text",
  centered,
  style,
  children,
  ...rest
}: AppTextProps): ReactElement {
  const ink = useInks()[tone];
  return (
    <Text
      maxFontSizeMultiplier={TYPE[kind].maxScale}
      style={[styles.base, typefaces[kind], ink, centered && styles.centered, style]}
      {...rest}
    >
      {kind === "body" ? children : withFactsInOrder(children)}
    </Text>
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
