import { upperFirst } from "es-toolkit/string/upperFirst";
import type { ReactElement } from "react";
import { INBOX_DAYS } from "../../../domain/notifications";
import { useCurrentTime } from "../../hooks/useClock";
import { useInbox, useMarkRead } from "../../hooks/useInbox";
import { useUnreadCount } from "../../hooks/useUnread";
import { PushedPage } from "../shell/pages";
import { ActionButton, IconButton } from "../ui/buttons";
import { PagedList } from "../ui/PagedList";
import { usePageRoom } from "../ui/room";
import { BlankState } from "../ui/states";
import { dayWords } from "../ui/timeWords";
import { unreadWords } from "./Bell";
import { AlertsOffer } from "./AlertsOffer";
import { NotificationRow } from "./NotificationRow";

/** With less room, as with large text, Mark all read keeps only its icon. */
const ROOM_FOR_WORDS = 300;

export function InboxPage(): ReactElement {
  const inbox = useInbox();
  const unread = useUnreadCount();
  const markRead = useMarkRead();
  const Button = usePageRoom() < ROOM_FOR_WORDS ? IconButton : ActionButton;
  const now = useCurrentTime();
  return (
    <PushedPage
      title="Inbox"
      subtitle={unread > 0 ? unreadWords(unread) : inbox.data && "Nothing unread"}
      actions={
        unread > 0 && (
          <Button
            icon="check"
            kind="secondary"
            label="Mark all read"
            onPress={() => markRead({})}
          />
        )
      }
    >
      <PagedList
        inCard
        query={inbox}
        header={<AlertsOffer />}
        sectionOf={({ createdAt }) => upperFirst(dayWords(createdAt, now))}
        renderItem={notification => <NotificationRow notification={notification} />}
        empty={
          <BlankState
            icon="bell"
            title="No news"
            message={`New tasks, reminders, comments and changes to your work stay here for ${INBOX_DAYS} days.`}
          />
        }
      />
    </PushedPage>
  );
}
