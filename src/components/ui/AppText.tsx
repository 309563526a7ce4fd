import { type ReactElement, type ReactNode, memo } from "react";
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
const BEFORE_FIRST_ENGLISH_WORD = /^[^a-z]+?(?=[’ (]+[a-z])/i;
/** These kinds hold a bare title or name, which may well be a sentence that runs right to left. */
const TITLE_KINDS: TextKind[] = ["strong", "headline"];

/** A line of facts, or a sentence that starts with a name, keeps its order in any script. */
function inReadingOrder(line: ReactNode, kind: TextKind): ReactNode {
  if (kind === "body") return line;
  if (Array.isArray(line))
    return line.map(part => (typeof part === "string" ? isolated(part) : part));
  if (typeof line !== "string" || isolated(line) === line) return line;
  if (line.includes(BETWEEN_FACTS))
    return line.split(BETWEEN_FACTS).map(isolated).join(BETWEEN_FACTS);
  return TITLE_KINDS.includes(kind) ? line : line.replace(BEFORE_FIRST_ENGLISH_WORD, isolated);
}

export const AppText = memo(function AppText({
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
      {inReadingOrder(children, kind)}
    </Text>
  );
});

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
