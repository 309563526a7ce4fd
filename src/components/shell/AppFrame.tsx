import { useFonts } from "expo-font";
import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { Platform, View } from "react-native";
import { useSchemeInForce } from "../../store/appearance";
import { PALETTES } from "../../theme";
import { ConfirmDialog } from "../ui/dialogs";
import { SchemeContext } from "../ui/themed";
import { FONT_FILES } from "./fontFiles";

const NAVIGATION_THEMES = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: PALETTES.light.canvas } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: PALETTES.dark.canvas } },
};

/** Wraps the whole app: theme, fonts, status bar and the confirm dialog. */
export function AppFrame({ children }: { children: ReactNode }): ReactElement {
  const scheme = useSchemeInForce();
  const [fontsLoaded, fontFailure] = useFonts(FONT_FILES);
  // A browser swaps fonts in as they arrive; a phone would keep the fallback that it first drew.
  const mayDraw = Platform.OS === "web" || fontsLoaded || fontFailure !== null;
  return (
    <SchemeContext value={scheme}>
      <ThemeProvider value={NAVIGATION_THEMES[scheme]}>
        <View style={{ flex: 1, backgroundColor: PALETTES[scheme].canvas }}>
          <StatusBar style={scheme === "dark" ? "light" : "dark"} />
          {mayDraw && children}
          <ConfirmDialog />
        </View>
      </ThemeProvider>
    </SchemeContext>
  );
}
