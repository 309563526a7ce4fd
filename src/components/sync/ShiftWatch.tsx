import type { ReactNode } from "react";
import { useKeptInSync } from "../../hooks/useKeptInSync";
import { usePhoneAlerts } from "../../hooks/usePhoneAlerts";

export function ShiftWatch(): ReactNode {
  useKeptInSync();
  usePhoneAlerts();
  return null;
}
