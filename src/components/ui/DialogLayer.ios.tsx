import { type ReactElement, useEffect } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { FullWindowOverlay } from "react-native-screens";
import type { DialogLayerProps } from "./dialogLayerProps";

/** Not a Modal: iOS refuses to present one while another, such as a sheet, is still closing. */
export function DialogLayer({ title, onDismiss, children }: DialogLayerProps): ReactElement {
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay>
      <View aria-label={title} style={StyleSheet.absoluteFill} onAccessibilityEscape={onDismiss}>
        {children}
      </View>
    </FullWindowOverlay>
  );
}
