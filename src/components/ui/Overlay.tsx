import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
} from "react";
import { BackHandler, Keyboard, StyleSheet, View } from "react-native";
import { create } from "zustand";

export interface OverlayProps {
  title: string;
  /** For Android's back button, the Escape key and VoiceOver's escape gesture. */
  onDismiss: () => void;
  children: ReactNode;
}

/** In the order of opening. */
const useOverlays = create<{ open: ReadonlyMap<string, OverlayProps> }>(() => ({
  open: new Map(),
}));

function place(id: string, overlay: OverlayProps | null): void {
  const open = new Map(useOverlays.getState().open);
  if (overlay) open.set(id, overlay);
  else open.delete(id);
  useOverlays.setState({ open });
}

/**
 * Draws its children over every page. It is not a Modal, whose window gets no keyboard events on
 * Android. The children are drawn by `OverlayArea`, so they cannot read the page's route.
 */
export function Overlay(overlay: OverlayProps): null {
  const id = useId();
  const dismiss = useEffectEvent(overlay.onDismiss);
  useLayoutEffect(() => place(id, overlay));
  useLayoutEffect(() => () => place(id, null), [id]);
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
  const open = [...useOverlays(state => state.open)];
  return (
    <View style={styles.fill}>
      {/* A flattened view would remount the page when it is hidden from screen readers. */}
      <View collapsable={false} aria-hidden={open.length > 0} style={styles.fill}>
        {children}
      </View>
      {open.map(([id, overlay], index) => (
        <View
          key={id}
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
