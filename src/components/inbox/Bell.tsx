import type { ReactElement } from "react";
import { MOST_UNREAD_COUNTED } from "../../../domain/notifications";
import { useUnreadCount } from "../../hooks/useUnread";
import { openPage } from "../../lib/openPage";
import { INBOX } from "../../store/notifications/links";
import { IconButton } from "../ui/buttons";

/** Words the count, as in "3 unread". */
export function unreadWords(count: number): string {
  return `${count < MOST_UNREAD_COUNTED ? count : `${MOST_UNREAD_COUNTED - 1}+`} unread`;
}

export function Bell(): ReactElement {
  const count = useUnreadCount();
  return (
    <IconButton
      icon="bell"
      label={count > 0 ? `Inbox, ${unreadWords(count)}` : "Inbox"}
      badge={count}
      onPress={() => openPage(INBOX)}
    />
  );
}
