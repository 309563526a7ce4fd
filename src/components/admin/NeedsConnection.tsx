import type { ReactElement } from "react";
import { useOffline } from "../../lib/connection";
import { Notice } from "../ui/states";

/** The app's offline banner promises that changes will sync, which an admin's would not. */
export function NeedsConnection(): ReactElement | null {
  if (!useOffline()) return null;
  return (
    <Notice
      tone="warning"
      icon="wifi-off"
      message="Admin needs a connection. Changes here are not queued."
    />
  );
}
