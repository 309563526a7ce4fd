import type { ReactElement } from "react";
import { useOffline } from "../../lib/connection";
import { Notice } from "../ui/states";

/** Elsewhere in the app changes wait for a connection, which an admin's do not. */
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
