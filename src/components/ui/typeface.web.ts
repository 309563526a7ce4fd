import type { TextStyle } from "react-native";
import { FONT, TYPE, type TextKind } from "../../theme";

// React Native sizes text in pixels, which would ignore the browser's text size.
const BROWSER_SCALE = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export function typefaceOf(kind: TextKind): TextStyle {
  const { font, size, leading, tracking, tabular, maxScale = Infinity } = TYPE[kind];
  const scale = Math.min(BROWSER_SCALE, maxScale);
  return {
    fontFamily: `${FONT[font]}, system-ui, sans-serif`,
    fontSize: size * scale,
    lineHeight: leading * scale,
    letterSpacing: tracking,
    fontVariant: tabular ? ["tabular-nums"] : undefined,
  };
}

export function useTextScale(): number {
  return BROWSER_SCALE;
}
