import type { ReactElement, Ref } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { RADIUS, SPACE } from "../../theme";
import { stylesFor, themedStyles } from "./themed";

interface ColumnProps extends ViewProps {
  gap?: keyof typeof SPACE;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
  ref?: Ref<View>;
}

export function Column({ gap = "md", grow, style, ...rest }: ColumnProps): ReactElement {
  return <View style={[gaps[gap], grow && styles.grow, style]} {...rest} />;
}

export function Row({
  gap = "sm",
  wrap,
  style,
  ...rest
}: ColumnProps & { wrap?: boolean }): ReactElement {
  return <Column gap={gap} style={[styles.row, wrap && styles.wrap, style]} {...rest} />;
}

export function RaisedCard({ style, ...rest }: ColumnProps): ReactElement {
  return <Column style={[useSurfaces().card, styles.padded, style]} {...rest} />;
}

/** A hairline between rows of a card. */
export function Rule(): ReactElement {
  return <View style={useSurfaces().rule} />;
}

/** For a control that is itself a card: `<Tappable style={useSurfaces().card}>`. */
export const useSurfaces = themedStyles(palette => ({
  card: {
    backgroundColor: palette.card,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.cardEdge,
    boxShadow: palette.cardShadow,
  },
  rule: { height: 1, backgroundColor: palette.line },
}));

const gaps = stylesFor(Object.keys(SPACE) as (keyof typeof SPACE)[], gap => ({ gap: SPACE[gap] }));

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  wrap: { flexWrap: "wrap" },
  grow: { flex: 1, minWidth: 0 },
  padded: { padding: SPACE.lg },
});
