import { type ReactElement, type ReactNode, useEffect, useEffectEvent } from "react";
import { BackHandler, Keyboard, StyleSheet, View } from "react-native";
import { type OverlayProps, useKeptOpen, useOpenOverlays } from "./openOverlays";

/**
 * Draws its children over every page. It is not a Modal, whose window gets no keyboard events on
 * Android. The children are drawn by `OverlayArea`, so they cannot read the page's route.
 */
export function Overlay(overlay: OverlayProps): null {
  const dismiss = useEffectEvent(overlay.onDismiss);
  useKeptOpen(overlay);
  useEffect(() => {
    // A keyboard that outlives its field would cover whatever comes next.
    Keyboard.dismiss();
    const back = BackHandler.addEventListener("hardwareBackPress", () => {
      dismiss();
      return true;
    });
    return () => {
      back.remove();
      Keyboard.dismiss();
    };
  }, []);
  return null;
}

/** Goes around the pages, and draws the open overlays over them. Only the topmost is read out. */
export function OverlayArea({ children }: { children: ReactNode }): ReactElement {
  const open = useOpenOverlays();
  return (
    <View style={styles.fill}>
      {/* A flattened view would remount the page when it is hidden from screen readers. */}
      <View collapsable={false} aria-hidden={open.length > 0} style={styles.fill}>
        {children}
      </View>
      {open.map((overlay, index) => (
        <View
          key={overlay.id}
          collapsable={false}
          aria-label={overlay.title}
          aria-hidden={index < open.length - 1}
          style={StyleSheet.absoluteFill}
          onAccessibilityEscape={overlay.onDismiss}
        >
          {overlay.children}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
