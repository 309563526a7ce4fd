import { type ReactElement, useEffect, useId } from "react";
import { View } from "react-native";
import { create } from "zustand";
import { type ShownToast, type Toast, dismissToast, useToasts } from "../../store/toasts";
import { RADIUS, SPACE, WIDTH } from "../../theme";
import { AppText } from "./AppText";
import { IconButton } from "./buttons";
import { type Glyph, Icon } from "./Icon";
import { Tappable } from "./Tappable";
import { themedStyles } from "./themed";

const GLYPHS: Record<Toast["tone"], Glyph> = {
  good: "check-circle",
  danger: "alert-triangle",
  info: "bell",
};

function ToastBar({ toast }: { toast: ShownToast }): ReactElement {
  const { id, tone, message, action, onDismiss } = toast;
  const styles = useStyles();
  const failed = tone === "danger";
  const ink = failed ? "onBrand" : "onToast";
  return (
    <View role="alert" style={[styles.toast, failed && styles.failed]}>
      <Icon name={GLYPHS[tone]} size={18} tone={ink} />
      <AppText kind="label" tone={ink} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Tappable
          aria-label={action.label}
          style={styles.action}
          onPress={() => {
            dismissToast(id);
            action.onPress();
          }}
        >
          <AppText kind="strong" tone={failed ? ink : "toastAction"} centered>
            {action.label}
          </AppText>
        </Tappable>
      )}
      <IconButton
        kind="plain"
        tone={ink}
        icon="x"
        label="Dismiss"
        onPress={() => {
          dismissToast(id);
          onDismiss?.();
        }}
      />
    </View>
  );
}

/** Every mounted area, the latest last. */
const useAreas = create<{ ids: string[] }>(() => ({ ids: [] }));

/**
 * Toasts take room of their own under a page's body or over a sheet, so they cover nothing.
 * Of the mounted areas, the latest draws them.
 */
export function ToastArea(): ReactElement | null {
  const styles = useStyles();
  const id = useId();
  const toasts = useToasts(state => state.toasts);
  const isLatest = useAreas(({ ids }) => toasts.length > 0 && ids.at(-1) === id);
  useEffect(() => {
    useAreas.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useAreas.setState(({ ids }) => ({ ids: ids.filter(other => other !== id) }));
  }, [id]);
  if (!isLatest) return null;
  return (
    <View style={styles.area}>
      {toasts.map(toast => (
        <ToastBar key={toast.id} toast={toast} />
      ))}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  area: {
    width: "100%",
    maxWidth: WIDTH.sheet,
    alignSelf: "center",
    gap: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACE.lg,
    borderRadius: RADIUS.control,
    backgroundColor: palette.toast,
  },
  failed: { backgroundColor: palette.danger },
  message: { flex: 1, padding: 10 },
  action: { justifyContent: "center", maxWidth: "40%", paddingHorizontal: SPACE.xs },
}));
