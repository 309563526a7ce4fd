import type { ReactElement } from "react";
import { useBrowserPermission } from "../../hooks/useBrowserPermission";
import { LinkRow, StaticRow } from "../ui/rows";
import { SettingsGroup } from "./SettingsGroup";

const LABEL = "When this tab is hidden";

/** What this browser does with alerts, whatever the account's toggles say. */
export function DeviceAlerts(): ReactElement | null {
  const { permission, ask } = useBrowserPermission();
  if (!permission) return null;
  const blocked = window.isSecureContext
    ? "Notifications are blocked in the browser’s site settings"
    : "The browser shows notifications only for an https address";
  return (
    <SettingsGroup title="This browser">
      {permission === "default" ? (
        <LinkRow icon="bell" label={LABEL} detail="Let the browser notify you" onPress={ask} />
      ) : (
        <StaticRow
          icon={permission === "granted" ? "bell" : "bell-off"}
          label={LABEL}
          detail={permission === "granted" ? "The browser notifies you" : blocked}
        />
      )}
    </SettingsGroup>
  );
}
