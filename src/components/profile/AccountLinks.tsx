import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { isSuperadmin } from "../../../domain/roles";
import { useViewer } from "../../store/session/signIn";
import { ChangePasswordSheet } from "../passwords/ChangePasswordSheet";
import { AwaySwitch } from "../team/AwaySwitch";
import { LinkRow } from "../ui/rows";
import { SettingsGroup } from "./SettingsGroup";

export function AccountLinks(): ReactElement {
  const [changing, setChanging] = useState(false);
  return (
    <>
      <SettingsGroup title="Account">
        {isSuperadmin(useViewer()) && (
          <LinkRow
            icon="shield"
            label="Admin"
            detail="Users, teams, Notion, audit log"
            onPress={() => router.push("/admin")}
          />
        )}
        <AwaySwitch />
        <LinkRow icon="key" label="Change password" onPress={() => setChanging(true)} />
      </SettingsGroup>
      {changing && <ChangePasswordSheet onClose={() => setChanging(false)} />}
    </>
  );
}
