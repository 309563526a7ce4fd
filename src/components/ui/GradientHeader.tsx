import { LinearGradient } from "expo-linear-gradient";
import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import type { ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePalette } from "./themed";

/** A dark band at the top of a page, for text in the `onHeader` tones. */
export function GradientHeader({ children, style }: ViewProps): ReactElement {
  const colors = usePalette().headerGradient;
  // Not so while a banner stands above the page.
  const underStatusBar = useSafeAreaInsets().top > 0;
  return (
    <LinearGradient colors={colors} style={style}>
      {useIsFocused() && underStatusBar && <StatusBar style="light" />}
      {children}
    </LinearGradient>
  );
}
