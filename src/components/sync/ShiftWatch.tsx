import type { ReactNode } from "react";
import { useKeptInSync } from "../../hooks/useKeptInSync";

export function ShiftWatch(): ReactNode {
  useKeptInSync();
  return null;
}
