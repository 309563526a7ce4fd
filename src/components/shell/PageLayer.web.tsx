import { useIsFocused } from "expo-router";
import {
  type ComponentProps,
  type ReactElement,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useRef,
} from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import type { PageLayer as PhoneLayer } from "./PageLayer";

/**
 * The router leaves covered pages in the document. This hides them from the keyboard and from
 * screen readers. With `takesFocus`, a page that comes on top gets the focus where it last had it.
 */
export function PageLayer({
  takesFocus,
  children,
}: ComponentProps<typeof PhoneLayer>): ReactElement {
  const shown = useIsFocused();
  const layer = useRef<View & HTMLElement>(null);
  const lastFocused = useRef<HTMLElement>(null);
  // Moving the focus is slow, so it waits until the page has been drawn.
  const drawn = useDeferredValue(shown, false) && shown;
  useEffect(() => {
    if (!takesFocus || !drawn || layer.current?.contains(document.activeElement)) return;
    const control = lastFocused.current?.isConnected ? lastFocused.current : layer.current;
    control?.focus({ preventScroll: true });
  }, [takesFocus, drawn]);
  // A tab that is drawn ahead is also laid out ahead, which the browser skips until it is measured.
  const filled = useDeferredValue(true, false);
  const layOut = useEffectEvent(() => shown || layer.current?.firstElementChild?.clientHeight);
  useEffect(() => {
    if (filled) layOut();
  }, [filled]);
  return (
    <View
      ref={layer}
      tabIndex={takesFocus ? -1 : undefined}
      style={[styles.layer, !shown && styles.covered]}
      onFocus={event => (lastFocused.current = event.target as unknown as HTMLElement)}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, outlineWidth: 0, outlineStyle: "solid" },
  // The browser keeps what it had laid out, so a tab comes back at once.
  covered: { contentVisibility: "hidden" } as ViewStyle,
});
