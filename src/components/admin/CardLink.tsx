import type { ComponentProps, ReactElement } from "react";
import { StyleSheet } from "react-native";
import { SPACE } from "../../theme";
import { useSurfaces } from "../ui/layout";
import { LinkRow } from "../ui/rows";

/** A row of a list that is a card of its own. */
export function CardLink(row: ComponentProps<typeof LinkRow>): ReactElement {
  return <LinkRow style={[useSurfaces().card, styles.card]} {...row} />;
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
