import { focusManager } from "@tanstack/react-query";
import { isEqual } from "es-toolkit/predicate/isEqual";
import { useIsFocused } from "expo-router";
import { useCallback, useEffect, useEffectEvent, useSyncExternalStore } from "react";
import type { Notification, ReadMark } from "../../domain/schemas/notifications";
import { notificationCalls } from "../api/notifications";
import { ofKind } from "../store/outbox/edits";
import { INBOX_MARK, inboxMark, isReadAfter } from "../store/outbox/inboxEdits";
import { useUserSession } from "../store/session/signIn";
import { useEditsOver } from "./useOutbox";
import { type PagedRead, usePagedList, useServerData } from "./useServerData";
import { useHasUnreadComments, useHeldInbox, useUnreadCount } from "./useUnread";

/** The last 30 days, newest first, with what was read on this device. */
export function useInbox(): PagedRead<Notification> {
  const read = usePagedList(notificationCalls.inbox());
  // Fetched beside the list, so that the bell agrees with it.
  useServerData(notificationCalls.unread());
  const marks = useEditsOver<ReadMark>(read, INBOX_MARK);
  return { ...read, data: read.data?.map(item => ({ ...item, read: isReadAfter(item, marks) })) };
}

export function useMarkRead(): (mark: ReadMark) => void {
  const { outbox } = useUserSession();
  return useCallback(mark => void outbox.add(inboxMark(mark)), [outbox]);
}

/** Reads the notifications that a page shows, also those that come while it is in view. */
export function useReadWhileOpen(
  mark: { taskId: string } | { issueId: string } | { ids: [string] }
): void {
  const { outbox } = useUserSession();
  const markRead = useMarkRead();
  const appInView = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const inView = useIsFocused() && appInView;
  const id = "ids" in mark ? mark.ids[0] : "taskId" in mark ? mark.taskId : mark.issueId;

  const held = useHeldInbox();
  const marks = useEditsOver<ReadMark>(held, INBOX_MARK);
  const unread = held.items.filter(item => !isReadAfter(item, marks));
  const shown = unread.filter(item => [item.id, ...item.taskIds, ...item.issueIds].includes(id));
  // Those that the device does not hold may be about this record too.
  const unlisted = Math.max(0, useUnreadCount() - unread.length);
  const hasComments = useHasUnreadComments(id);
  const news = [...shown.map(item => item.id), hasComments, unlisted].filter(Boolean).join();

  const read = useEffectEvent(() => {
    // One waiting mark is enough, and a refused one would otherwise be queued again without end.
    const isQueued = ofKind(outbox.store.getState().entries, INBOX_MARK).some(
      ({ state, shown }) => state !== "sent" && isEqual(shown, mark)
    );
    if (!isQueued) markRead(mark);
  });
  useEffect(() => {
    if (inView && news) read();
  }, [inView, news]);
}
