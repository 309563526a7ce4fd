import type { ReactElement } from "react";
import { ROLE_NAMES } from "../../../domain/roles";
import { useViewer } from "../../store/session/signIn";
import { AppText } from "../ui/AppText";
import { Avatar } from "../ui/Avatar";
import { Column, Row } from "../ui/layout";
import { RowGroup } from "../ui/RowGroup";
import { DetailRow } from "../ui/rows";

export function IdentityCard(): ReactElement {
  const { displayName, email, role, team, manager } = useViewer();
  return (
    <>
      <Row gap="lg">
        <Avatar name={displayName} size={64} />
        <Column gap="hair" grow>
          <AppText kind="headline">{displayName}</AppText>
          <AppText kind="small" tone="quiet" selectable>
            {email}
          </AppText>
        </Column>
      </Row>
      <RowGroup>
        <DetailRow label="Role">{ROLE_NAMES[role]}</DetailRow>
        <DetailRow label="Team">{team?.name ?? "No team"}</DetailRow>
        {manager && <DetailRow label="Reports to">{manager.displayName}</DetailRow>}
      </RowGroup>
    </>
  );
}
