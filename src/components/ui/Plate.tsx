import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import { RADIUS, SPACE } from "../../theme";
import { themedStyles } from "./themed";

/** The deep green ground of what a screen leads with. Its text takes the `onPlate` tones. */
export function Plate({ style, ...rest }: ViewProps): ReactElement {
  return <View style={[usePlateStyles().plate, style]} {...rest} />;
}

/** A `well` holds one figure. A `lit` well calls for attention, and uses the page's tones. */
export const usePlateStyles = themedStyles(palette => ({
  plate: {
    gap: SPACE.sm,
    padding: SPACE.sm,
    borderRadius: RADIUS.plate,
    backgroundColor: palette.plate,
  },
  well: { borderRadius: RADIUS.plate - 6, backgroundColor: palette.plateWell },
  lit: { backgroundColor: palette.tint.danger },
}));
