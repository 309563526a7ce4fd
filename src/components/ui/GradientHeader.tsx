import { LinearGradient } from "expo-linear-gradient";
import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import type { ViewProps } from "react-native";
import { usePalette } from "./themed";

/** A dark band at the top of a page, for text in the `onHeader` tones. */
export function GradientHeader({ children, style }: ViewProps): ReactElement {
  const colors = usePalette().headerGradient;
  return (
    <LinearGradient colors={colors} style={style}>
      {useIsFocused() && <StatusBar style="light" />}
      {children}
    </LinearGradient>
  );
}
