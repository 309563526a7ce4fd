import type { ReactNode } from "react";

// The web app's server is the one that served it.

export function WithServer({ children }: { children: ReactNode }): ReactNode {
  return children;
}

export function ChangeServerButton(): null {
  return null;
}
