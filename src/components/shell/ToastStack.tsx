import { focusManager } from "@tanstack/react-query";
import { type ReactElement, useEffect, useRef, useSyncExternalStore } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { type ShownToast, type Toast, dismissToast, useToasts } from "../../store/toasts";
import { RADIUS, SPACE, TARGET, WIDTH } from "../../theme";
import { AppText } from "../ui/AppText";
import { ActionButton, IconButton } from "../ui/buttons";
import { type Glyph, Icon } from "../ui/Icon";
import { Row } from "../ui/layout";
import { themedStyles, usePalette } from "../ui/themed";
import { useOnPageChange } from "../ui/useOnPageChange";

/** Keeps the back button and the page's actions within reach. */
const BELOW_HEADING = TARGET + SPACE.lg;

const GLANCE_MS = 2000;

const TOAST_GLYPHS: Record<Toast["tone"], Glyph> = {
  good: "check-circle",
  danger: "alert-triangle",
  info: "info",
};

/** Time counts only while the app is in view. Once seen, a toast does not follow to the next page. */
function useExpiry({ id, tone, action }: ShownToast): void {
  const inView = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const shownForMs = action || tone === "danger" ? 8000 : 4000;
  const seen = useRef(false);
  useEffect(() => {
    if (!inView) return;
    const timers = [
      setTimeout(() => (seen.current = true), GLANCE_MS),
      setTimeout(() => dismissToast(id), shownForMs),
    ];
    return () => timers.forEach(clearTimeout);
  }, [id, inView, shownForMs]);
  useOnPageChange(() => seen.current && tone !== "danger" && dismissToast(id));
}

function ToastCard({ toast }: { toast: ShownToast }): ReactElement {
  const styles = useStyles();
  const { id, tone, message, action } = toast;
  const borderColor = usePalette()[tone];
  useExpiry(toast);
  useEffect(() => void AccessibilityInfo.announceForAccessibility(message), [message]);

  return (
    <Row role="alert" gap="xs" style={[styles.toast, { borderColor }]}>
      <Icon name={TOAST_GLYPHS[tone]} tone={tone} />
      <AppText kind="smallStrong" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <ActionButton
          kind="plain"
          label={action.label}
          style={styles.action}
          onPress={() => {
            dismissToast(id);
            action.onPress();
          }}
        />
      )}
      <IconButton kind="plain" icon="x" label="Dismiss" onPress={() => dismissToast(id)} />
    </Row>
  );
}

export function ToastStack(): ReactElement {
  const toasts = useToasts(state => state.toasts);
  return (
    <View style={[useStyles().stack, { top: useSafeAreaInsets().top + BELOW_HEADING }]}>
      {toasts.map(toast => (
        <ToastCard key={toast.id} toast={toast} />
      ))}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  stack: {
    position: "absolute",
    left: SPACE.md,
    right: SPACE.md,
    alignItems: "center",
    gap: SPACE.sm,
    pointerEvents: "box-none",
  },
  toast: {
    width: "100%",
    maxWidth: WIDTH.sheet,
    paddingLeft: SPACE.lg,
    borderRadius: RADIUS.inner,
    borderWidth: 1,
    backgroundColor: palette.card,
    boxShadow: palette.floatShadow,
  },
  message: { flex: 1, padding: SPACE.sm },
  action: { paddingHorizontal: SPACE.sm, maxWidth: "40%" },
}));
