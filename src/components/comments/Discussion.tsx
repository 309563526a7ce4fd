import { type ReactElement, memo } from "react";
import type { Comment } from "../../../domain/schemas/comments";
import { useComments } from "../../hooks/useComments";
import { useCurrentTime } from "../../hooks/useClock";
import { useHasWaitingEdits } from "../../hooks/useOutbox";
import type { CommentParent } from "../../store/outbox/commentEdits";
import { draftNames } from "../../store/session/drafts";
import { WaitingPill } from "../taskList/taskPills";
import { AppText, SectionLabel } from "../ui/AppText";
import { Avatar } from "../ui/Avatar";
import { Column, RaisedCard, Row } from "../ui/layout";
import { momentWords } from "../ui/timeWords";
import { CardList } from "./CardList";
import { Composer } from "./Composer";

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
        <AppText selectable>{body}</AppText>
        {useHasWaitingEdits(id) && <WaitingPill />}
      </Column>
    </Row>
  );
}

/** A task's or an issue's comments, oldest first, and the box that adds one. Goes in a `ScrollBody`. */
export const Discussion = memo(function Discussion(parent: CommentParent): ReactElement {
  const thread = useComments(parent);
  return (
    <Column gap="sm">
      <SectionLabel>Comments</SectionLabel>
      <RaisedCard gap="lg">
        <CardList
          query={thread}
          what="comments"
          moreLabel="Show later comments"
          renderItem={comment => <CommentRow comment={comment} />}
        />
        <Composer key={parent.id} draftName={draftNames.comment(parent.id)} onSend={thread.add} />
      </RaisedCard>
    </Column>
  );
});
