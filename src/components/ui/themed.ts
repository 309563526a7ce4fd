import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";
import { PALETTES, type Palette, type Scheme } from "../../theme";

/** One subscription to the system's setting serves the whole tree. */
export const SchemeContext = createContext<Scheme>("light");

export function usePalette(): Palette {
  return PALETTES[useContext(SchemeContext)];
}

/** Builds a style sheet once for each theme, and returns the hook that picks the current one. */
export function themedStyles<Sheet extends StyleSheet.NamedStyles<Sheet>>(
  describe: (palette: Palette) => Sheet
): () => Sheet {
  const sheets = {
    light: StyleSheet.create(describe(PALETTES.light)),
    dark: StyleSheet.create(describe(PALETTES.dark)),
  };
  return function useStyles() {
    return sheets[useContext(SchemeContext)];
  };
}
