import { hashKey, notifyManager } from "@tanstack/react-query";
import { useCallback, useSyncExternalStore } from "react";
import { useStore } from "zustand";
import type { Notification, ReadMark, Unread } from "../../domain/schemas/notifications";
import { ALWAYS_HELD } from "../store/cache/alwaysHeld";
import type { CachedRecord } from "../store/cache/readOptions";
import { isMissingFrom, ofKind } from "../store/outbox/edits";
import { INBOX_MARK, isReadAfter, marksAll, readsCommentsOn } from "../store/outbox/inboxEdits";
import { useUserSession } from "../store/session/signIn";
import { useHeld } from "./useHeld";
import { useEditsOver } from "./useOutbox";

const UNREAD_HASH = hashKey(ALWAYS_HELD.unread.key);

/** The newest notifications, as the server last gave them. */
export function useHeldInbox(wanted: boolean = true): { items: Notification[]; editsSent: number } {
  const page = useHeld(ALWAYS_HELD.inbox, wanted)?.pages[0];
  return { items: page?.answer.items ?? [], editsSent: page?.editsSent ?? 0 };
}

/** Leaves out what was read on this device before the server has heard of it. */
export function useUnreadCount(): number {
  const { answer, editsSent = 0 } = useHeld(ALWAYS_HELD.unread) ?? {};
  const marks = useEditsOver<ReadMark>({ editsSent }, INBOX_MARK);
  const unread = useHeldInbox(marks.length > 0).items.filter(item => !item.read);
  const left = unread.filter(item => !isReadAfter(item, marks)).length;
  const unlisted = marks.some(marksAll) ? 0 : Math.max(0, (answer?.count ?? 0) - unread.length);
  return left + unlisted;
}

/** Every row of a list calls this, so it draws its caller again only when the answer changes. */
export function useHasUnreadComments(taskId: string): boolean {
  const { cache, outbox } = useUserSession();
  const reads = cache.queries.getQueryCache();
  const flaggedAt = useSyncExternalStore(
    useCallback(notify => reads.subscribe(notifyManager.batchCalls(notify)), [reads]),
    () => {
      const held = reads.get<CachedRecord<Unread>>(UNREAD_HASH)?.state.data;
      return held?.answer?.commentedTaskIds.includes(taskId) ? held.editsSent : undefined;
    }
  );
  return useStore(
    outbox.store,
    ({ entries }) =>
      flaggedAt !== undefined &&
      !ofKind<ReadMark>(entries, INBOX_MARK).some(
        mark => isMissingFrom(mark, flaggedAt) && readsCommentsOn(taskId, mark)
      )
  );
}
