import type { ReactElement } from "react";

export interface RoutedScreen {
  route: { name: string };
  children: ReactElement;
}

export interface PageStackProps {
  /** Wraps each screen. */
  screenLayout: (screen: RoutedScreen) => ReactElement;
}
