import { focusManager } from "@tanstack/react-query";
import { type ReactElement, useEffect, useRef, useSyncExternalStore } from "react";
import { AccessibilityInfo } from "react-native";
import { type ShownToast, dismissToast, useToasts } from "../../store/toasts";
import { useOnPageChange } from "../ui/useOnPageChange";

const GLANCE_MS = 2000;

/** Time counts only while the app is in view. Once seen, a toast does not follow to the next page. */
function ToastTimer({ id, tone, message, action, lasting }: ShownToast): null {
  const inView = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const shownForMs = action || tone === "danger" ? 8000 : 4000;
  const seen = useRef(false);
  useEffect(() => {
    if (!inView || lasting) return;
    const timers = [
      setTimeout(() => (seen.current = true), GLANCE_MS),
      setTimeout(() => dismissToast(id), shownForMs),
    ];
    return () => timers.forEach(clearTimeout);
  }, [id, inView, lasting, shownForMs]);
  useOnPageChange(() => seen.current && tone !== "danger" && dismissToast(id));
  useEffect(() => void AccessibilityInfo.announceForAccessibility(message), [message]);
  return null;
}

/** Announces each toast and ends it, whichever page or sheet draws it meanwhile. */
export function ToastTimers(): ReactElement[] {
  return useToasts(state => state.toasts).map(toast => <ToastTimer key={toast.id} {...toast} />);
}
