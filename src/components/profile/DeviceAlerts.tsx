import type { ReactElement } from "react";
import { Linking } from "react-native";
import { useStore } from "zustand";
import { useAlertsAllowed } from "../../hooks/useAlertsAllowed";
import { connectionService } from "../../lib/connectionService";
import { useUserSession } from "../../store/session/signIn";
import { LinkRow, SwitchRow } from "../ui/rows";
import { SettingsGroup } from "./SettingsGroup";

/** What this phone does with alerts, whatever the account's toggles say. */
export function DeviceAlerts(): ReactElement {
  const isAllowed = useAlertsAllowed();
  const { stayConnected } = useUserSession().pushes;
  const { on } = useStore(stayConnected);
  return (
    <SettingsGroup title="This device">
      <LinkRow
        icon={isAllowed ? "volume-2" : "bell-off"}
        tone={isAllowed ? undefined : "danger"}
        label={isAllowed ? "Sound and vibration" : "Notifications are off"}
        detail={
          isAllowed ? "Change them in Settings" : "Nothing rings until you allow them in Settings"
        }
        onPress={() => void Linking.openSettings()}
      />
      {connectionService.isAvailable && (
        <SwitchRow
          icon="wifi"
          label="Stay connected"
          detail="Get new work with the screen off. Uses more battery"
          value={on}
          onChange={wanted => stayConnected.setState({ on: wanted })}
        />
      )}
    </SettingsGroup>
  );
}
