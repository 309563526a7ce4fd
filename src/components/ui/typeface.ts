import { type TextStyle, useWindowDimensions } from "react-native";
import { FONT, TYPE, type TextKind } from "../../theme";

/** The phone applies its own text size on top of these. */
export function typefaceOf(kind: TextKind): TextStyle {
  const { font, size, leading, tracking, tabular } = TYPE[kind];
  return {
    fontFamily: FONT[font],
    fontSize: size,
    lineHeight: leading,
    letterSpacing: tracking,
    fontVariant: tabular ? ["tabular-nums"] : undefined,
  };
}

/** 1 at the usual text size, 2 at 200%. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}
