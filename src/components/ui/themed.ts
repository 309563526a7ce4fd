import { memoize } from "es-toolkit/function/memoize";
import { createContext, useContext } from "react";
import { StyleSheet, type TextStyle } from "react-native";
import { PALETTES, type Palette, type Scheme, TONES } from "../../theme";

/** One subscription to the system's setting serves the whole tree. */
export const SchemeContext = createContext<Scheme>("light");

export function usePalette(): Palette {
  return PALETTES[useContext(SchemeContext)];
}

/** Builds a style sheet when a theme first needs it, and returns the hook that picks the current one. */
export function themedStyles<Sheet extends StyleSheet.NamedStyles<Sheet>>(
  describe: (palette: Palette) => Sheet
): () => Sheet {
  const sheetFor = memoize((scheme: Scheme) => StyleSheet.create(describe(PALETTES[scheme])));
  return function useStyles() {
    return sheetFor(useContext(SchemeContext));
  };
}

/** One style for each token. On the web these are CSS classes, far cheaper than inline styles. */
export function stylesFor<Name extends string, Style extends TextStyle>(
  names: readonly Name[],
  describe: (name: Name) => Style
): Record<Name, Style> {
  const entries = names.map(name => [name, describe(name)]);
  return StyleSheet.create(Object.fromEntries(entries) as Record<Name, Style>);
}

const INKS = [
  "text",
  "onBrand",
  "onAction",
  "onPlate",
  "onPlateQuiet",
  "onToast",
  "toastAction",
  ...TONES,
] as const;
export type Ink = (typeof INKS)[number];

export const useInks = themedStyles(palette => stylesFor(INKS, ink => ({ color: palette[ink] })));

/** The soft ground of each tone. */
export const useTints = themedStyles(palette =>
  stylesFor(TONES, tone => ({ backgroundColor: palette.tint[tone] }))
);

/** The bright ground of each tone, for bars and dots. */
export const useFills = themedStyles(palette =>
  stylesFor(TONES, tone => ({ backgroundColor: palette.fill[tone] }))
);
