import { useFonts } from "expo-font";
import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useSchemeInForce } from "../../store/appearance";
import { PALETTES } from "../../theme";
import { ConfirmDialog } from "../ui/dialogs";
import { OverlayArea } from "../ui/Overlay";
import { SchemeContext } from "../ui/themed";
import { FONT_FILES } from "./fontFiles";
import { ToastTimers } from "./ToastTimers";

const NAVIGATION_THEMES = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: PALETTES.light.canvas } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: PALETTES.dark.canvas } },
};

/** Keeps the whole app clear of the status bar and the keyboard, and gives it its theme and fonts. */
export function AppFrame({ children }: { children: ReactNode }): ReactElement {
  const scheme = useSchemeInForce();
  const { top, left, right } = useSafeAreaInsets();
  const [fontsLoaded, fontFailure] = useFonts(FONT_FILES);
  // A browser swaps fonts in as they arrive; a phone would keep the fallback that it first drew.
  const mayDraw = Platform.OS === "web" || fontsLoaded || fontFailure !== null;
  return (
    <SchemeContext value={scheme}>
      <ThemeProvider value={NAVIGATION_THEMES[scheme]}>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.fill, { backgroundColor: PALETTES[scheme].canvas }]}
        >
          <StatusBar style={scheme === "dark" ? "light" : "dark"} />
          <OverlayArea>
            <View
              style={[styles.fill, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
            >
              {mayDraw && children}
            </View>
          </OverlayArea>
          <ConfirmDialog />
          <ToastTimers />
        </KeyboardAvoidingView>
      </ThemeProvider>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
