import type { ReactElement } from "react";
import { useBrowserPermission } from "../../hooks/useBrowserPermission";
import { ActionButton } from "../ui/buttons";
import { Notice } from "../ui/states";

/** A browser asks for its permission only after a click. */
export function AlertsOffer(): ReactElement | null {
  const { permission, ask } = useBrowserPermission();
  if (permission !== "default") return null;
  return (
    <Notice icon="bell" message="Get these while the tab is hidden">
      <ActionButton kind="plain" label="Turn on" onPress={ask} />
    </Notice>
  );
}
