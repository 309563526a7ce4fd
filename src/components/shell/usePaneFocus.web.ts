import { type Ref, useEffect, useEffectEvent, useRef } from "react";
import type { View } from "react-native";

/** A pane takes the focus as it opens, closes on Escape, and then gives the focus back to its row. */
export function usePaneFocus(onEscape: () => void): Ref<View> {
  const pane = useRef<View & HTMLElement>(null);
  const escape = useEffectEvent(onEscape);
  useEffect(() => {
    const opener = document.activeElement as HTMLElement | null;
    pane.current?.addEventListener("keydown", event => event.key === "Escape" && escape());
    pane.current?.focus({ preventScroll: true });
    return () => {
      if (document.activeElement === document.body) opener?.focus({ preventScroll: true });
    };
  }, []);
  return pane;
}
