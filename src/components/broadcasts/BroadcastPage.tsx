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
import { Column, RaisedCard, Row } from "../ui/layout";
import { LinkedText } from "../ui/LinkedText";
import { Pill } from "../ui/Pill";
import { RowGroup } from "../ui/RowGroup";
import { StaticRow } from "../ui/rows";
import { audienceWords } from "./BroadcastRow";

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
  const { title, body, team, author, createdAt } = read.data;
  return (
    <FormPage title="Broadcast">
      <Column gap="sm">
        <AppText kind="headline" role="heading" aria-level={2} selectable>
          {title}
        </AppText>
        <Row wrap gap="xs">
          <Pill label={audienceWords(read.data)} icon={team ? "users" : "radio"} />
          {unsent && <WaitingPill />}
        </Row>
      </Column>
      <RaisedCard>
        <LinkedText>{body}</LinkedText>
      </RaisedCard>
      <RowGroup>
        <StaticRow
          leading={<Avatar name={author.displayName} />}
          label={author.displayName}
          detail={`Sent ${dueTimeWords(createdAt, now)}`}
        />
      </RowGroup>
    </FormPage>
  );
}
