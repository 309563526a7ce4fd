import type { ReactNode } from "react";

/** A phone's navigator itself keeps a covered page from screen readers. */
export function PageLayer({ children }: { takesFocus?: boolean; children: ReactNode }): ReactNode {
  return children;
}
