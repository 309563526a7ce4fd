import type { ReactElement } from "react";
import { ROLE_NAMES } from "../../../domain/roles";
import { useViewer } from "../../store/session/signIn";
import { AppText } from "../ui/AppText";
import { Avatar } from "../ui/Avatar";
import { Column, RaisedCard, Row, Rule } from "../ui/layout";
import { Pill } from "../ui/Pill";
import { DetailRow } from "../ui/rows";

export function IdentityCard(): ReactElement {
  const { displayName, email, role, team, manager } = useViewer();
  return (
    <RaisedCard>
      <Row gap="lg">
        <Avatar name={displayName} size={64} />
        <Column gap="xs" grow>
          <AppText kind="figure">{displayName}</AppText>
          <AppText kind="small" tone="quiet" selectable>
            {email}
          </AppText>
          <Pill tone="info" label={ROLE_NAMES[role]} />
        </Column>
      </Row>
      <Rule />
      <DetailRow icon="users" label="Team">
        {team?.name ?? "No team"}
      </DetailRow>
      {manager && (
        <DetailRow icon="user" label="Reports to">
          {manager.displayName}
        </DetailRow>
      )}
    </RaisedCard>
  );
}
