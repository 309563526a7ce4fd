import { create } from "zustand";

export interface Toast {
  tone: "good" | "danger" | "info";
  message: string;
  action?: { label: string; onPress: () => void };
  /** It replaces the toast in the same slot. By default that is one with the same message. */
  slot?: string;
  /** It stays until its slot is emptied, however many others come. */
  lasting?: boolean;
  /** The person closed it without taking its action. */
  onDismiss?: () => void;
}

export interface ShownToast extends Toast {
  id: number;
}

const MOST_AT_ONCE = 3;
let lastId = 0;

export const useToasts = create<{ toasts: ShownToast[] }>(() => ({ toasts: [] }));

export function showToast(toast: Toast): void {
  const { slot = toast.message } = toast;
  useToasts.setState(({ toasts }) => {
    const all = [...toasts.filter(shown => shown.slot !== slot), { ...toast, slot, id: ++lastId }];
    const pushedOut = all.filter(shown => !shown.lasting).slice(0, -MOST_AT_ONCE);
    return { toasts: all.filter(shown => !pushedOut.includes(shown)) };
  });
}

export function isShowing(slot: string): boolean {
  return useToasts.getState().toasts.some(shown => shown.slot === slot);
}

export function emptySlot(slot: string): void {
  useToasts.setState(({ toasts }) => ({ toasts: toasts.filter(shown => shown.slot !== slot) }));
}

export function dismissToast(id: number): void {
  useToasts.setState(({ toasts }) => ({ toasts: toasts.filter(shown => shown.id !== id) }));
}

/** For a change of person: a toast may name the previous one's tasks. */
export function clearToasts(): void {
  useToasts.setState({ toasts: [] });
}
