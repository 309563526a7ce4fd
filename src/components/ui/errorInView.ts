import { type RefObject, createContext, useContext, useEffect, useRef } from "react";
import type { View } from "react-native";
import { create } from "zustand";

/** The scrolling view around a form provides this. */
export const ScrollToError = createContext<(view: View) => void>(() => {});

const useAttempts = create(() => ({ count: 0 }));

/** A second try that meets the same error changes nothing on screen, so it has to be counted. */
export function countAttempt(): void {
  useAttempts.setState(({ count }) => ({ count: count + 1 }));
}

/** Returns a ref for the view that shows `error`. It is scrolled to whenever the form is refused. */
export function useErrorInView(error: string | undefined): RefObject<View | null> {
  const view = useRef<View>(null);
  const scrollToError = useContext(ScrollToError);
  const attempt = useAttempts(({ count }) => error && count);
  useEffect(() => {
    if (error && view.current) scrollToError(view.current);
  }, [error, attempt, scrollToError]);
  return view;
}
