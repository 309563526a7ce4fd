import { upperFirst } from "es-toolkit/string";
import type { ReactElement } from "react";
import { useOpenedBroadcast } from "../../hooks/useBroadcasts";
import { useCurrentTime } from "../../hooks/useClock";
import { useIsUnsent } from "../../hooks/useOutbox";
import { MissingRecordPage } from "../sync/MissingRecordPage";
import { FormPage } from "../shell/pages";
import { dueTimeWords } from "../taskList/dueWords";
import { WaitingPill } from "../taskList/taskPills";
import { AppText } from "../ui/AppText";
import { Avatar } from "../ui/Avatar";
import { Column, RaisedCard, Row, Rule } from "../ui/layout";
import { AudiencePill } from "./BroadcastRow";

export function BroadcastPage({ id }: { id: string }): ReactElement {
  const now = useCurrentTime();
  const unsent = useIsUnsent(id);
  const read = useOpenedBroadcast(id);
  if (!read.data) {
    return (
      <MissingRecordPage
        id={id}
        what="Broadcast"
        reason="It may be for another team."
        read={read}
      />
    );
  }
  const { title, body, author, createdAt } = read.data;
  return (
    <FormPage title="Broadcast">
      <RaisedCard>
        <Row wrap gap="xs">
          <AudiencePill broadcast={read.data} />
          {unsent && <WaitingPill />}
        </Row>
        <AppText kind="headline" role="heading" aria-level={2} selectable>
          {title}
        </AppText>
        <Row gap="md">
          <Avatar name={author.displayName} size={36} />
          <Column gap="hair" grow>
            <AppText kind="smallStrong">{author.displayName}</AppText>
            <AppText kind="small" tone="quiet">
              {upperFirst(dueTimeWords(createdAt, now))}
            </AppText>
          </Column>
        </Row>
        <Rule />
        <AppText selectable>{body}</AppText>
      </RaisedCard>
    </FormPage>
  );
}
