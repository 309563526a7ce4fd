import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { inThousands } from "../../../domain/text";
import { SPACE, TARGET, type Tone } from "../../theme";
import { AppText, SectionLabel } from "./AppText";
import { type Glyph, Icon } from "./Icon";
import { Tappable, type TappableProps } from "./Tappable";

interface SectionHeadingProps {
  title: string;
  count?: number;
  tone?: Tone;
  /** On the right: usually a `SectionLink`. */
  children?: ReactNode;
}

/** Stands straight over a card, and brings the space above and below itself. */
export function SectionHeading({
  title,
  count,
  tone,
  children,
}: SectionHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <SectionLabel tone={tone}>{title}</SectionLabel>
      <AppText kind="label" tone="quiet" style={styles.count}>
        {count !== undefined && inThousands(count)}
      </AppText>
      {children}
    </View>
  );
}

export function SectionLink({
  label,
  icon = "chevron-right",
  ...rest
}: Omit<TappableProps, "children"> & { label: string; icon?: Glyph | null }): ReactElement {
  return (
    <Tappable aria-label={label} style={styles.link} {...rest}>
      <AppText kind="label" tone="brand">
        {label}
      </AppText>
      {icon && <Icon name={icon} size={16} tone="brand" />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    columnGap: SPACE.sm,
    minHeight: TARGET - SPACE.sm,
    paddingHorizontal: SPACE.xs,
  },
  count: { flexGrow: 1 },
  link: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: SPACE.xs,
    maxWidth: "100%",
  },
});
