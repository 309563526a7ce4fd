import type { ReactElement } from "react";

export interface PageStackProps {
  /** Wraps each screen. */
  screenLayout?: (screen: { route: { name: string }; children: ReactElement }) => ReactElement;
}
