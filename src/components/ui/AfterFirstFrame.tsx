import { type ReactNode, useDeferredValue } from "react";

/** Lets what stands around it be drawn first, so that a tap shows at once on a slow handheld. */
export function AfterFirstFrame({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
