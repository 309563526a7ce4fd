import { type ReactElement, memo, useState } from "react";
import { View } from "react-native";
import type { Comment } from "../../../domain/schemas/comments";
import { useComments } from "../../hooks/useComments";
import { useCurrentTime } from "../../hooks/useClock";
import { useHasWaitingEdits } from "../../hooks/useOutbox";
import type { CommentParent } from "../../store/outbox/commentEdits";
import { draftNames } from "../../store/session/drafts";
import { WaitingPill } from "../taskList/taskPills";
import { AppText } from "../ui/AppText";
import { Avatar } from "../ui/Avatar";
import { Column, RaisedCard, Row } from "../ui/layout";
import { LinkedText } from "../ui/LinkedText";
import { SectionHeading } from "../ui/SectionHeading";
import { momentWords } from "../ui/timeWords";
import { CardList } from "./CardList";
import { Composer } from "./Composer";

/** A thread opens on so many of its latest comments, which keeps the reply box near. */
const LATEST = 5;

function CommentRow({ comment }: { comment: Comment }): ReactElement {
  const { id, author, body, createdAt } = comment;
  return (
    <Row gap="md" style={{ alignItems: "flex-start" }}>
      <Avatar name={author.displayName} size={36} />
      <Column gap="hair" grow>
        <AppText kind="smallStrong">
          {author.displayName}
          <AppText
            kind="small"
            tone="quiet"
          >{` · ${momentWords(createdAt, useCurrentTime())}`}</AppText>
        </AppText>
        <LinkedText>{body}</LinkedText>
        {useHasWaitingEdits(id) && <WaitingPill />}
      </Column>
    </Row>
  );
}

/** A task's or an issue's latest comments, and the box that adds one. Goes in a `ScrollBody`. */
export const Discussion = memo(function Discussion(parent: CommentParent): ReactElement {
  const thread = useComments(parent);
  const [showsAll, setShowsAll] = useState(false);
  const shown =
    showsAll || !thread.data || thread.data.length <= LATEST
      ? thread
      : {
          ...thread,
          data: thread.data.slice(-LATEST),
          hasNextPage: true,
          fetchNextPage: () => setShowsAll(true),
        };
  return (
    <View>
      <SectionHeading title="Comments" />
      <RaisedCard gap="lg">
        <CardList
          growsUpwards
          query={shown}
          what="comments"
          moreLabel="Show earlier comments"
          renderItem={comment => <CommentRow comment={comment} />}
        />
        <Composer key={parent.id} draftName={draftNames.comment(parent.id)} onSend={thread.add} />
      </RaisedCard>
    </View>
  );
});
