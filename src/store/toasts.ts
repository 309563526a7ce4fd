import { create } from "zustand";

export interface Toast {
  tone: "good" | "danger" | "info";
  message: string;
  action?: { label: string; onPress: () => void };
}

export interface ShownToast extends Toast {
  id: number;
}

const MOST_AT_ONCE = 3;
let lastId = 0;

export const useToasts = create<{ toasts: ShownToast[] }>(() => ({ toasts: [] }));

/** A repeated message replaces the earlier one instead of stacking under it. */
export function showToast(toast: Toast): void {
  useToasts.setState(({ toasts }) => ({
    toasts: [
      ...toasts.filter(shown => shown.message !== toast.message),
      { ...toast, id: ++lastId },
    ].slice(-MOST_AT_ONCE),
  }));
}

export function dismissToast(id: number): void {
  useToasts.setState(({ toasts }) => ({ toasts: toasts.filter(shown => shown.id !== id) }));
}

/** For a change of person: a toast may name the previous one's tasks. */
export function clearToasts(): void {
  useToasts.setState({ toasts: [] });
}
