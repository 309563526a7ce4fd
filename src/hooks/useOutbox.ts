import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useOffline } from "../lib/connection";
import { type OutboxEntry, isMissingFrom, isWaiting, ofKind, touches } from "../store/outbox/edits";
import { INBOX_MARK } from "../store/outbox/inboxEdits";
import { useUserSession } from "../store/session/signIn";

/** The entries that pass the test, in order. The list keeps its identity while they are the same. */
export function useOutboxEntries(test: (entry: OutboxEntry) => boolean): OutboxEntry[] {
  return useStore(
    useUserSession().outbox.store,
    useShallow(({ entries }) => entries.filter(test))
  );
}

/**
 * The edits of one kind to lay over a read, in order: those that wait, and those sent since it was
 * asked for. The read may already hold one whose answer was lost, so match them by id.
 */
export function useEditsOver<Shown>(
  read: { editsSent: number },
  kind: string
): OutboxEntry<Shown>[] {
  return useStore(
    useUserSession().outbox.store,
    useShallow(({ entries }) =>
      ofKind<Shown>(entries, kind).filter(entry => isMissingFrom(entry, read.editsSent))
    )
  );
}

/** Counts nothing during the moment that an edit takes on a good connection, so no mark blinks. */
function useDelayedCount(test: (entry: OutboxEntry) => boolean): number {
  const offline = useOffline();
  return useStore(useUserSession().outbox.store, ({ entries, delayed }) =>
    offline || delayed ? entries.filter(entry => isWaiting(entry) && test(entry)).length : 0
  );
}

/** Whether to mark this task, comment or issue as waiting to sync. */
export function useHasWaitingEdits(recordId: string): boolean {
  return useDelayedCount(entry => touches(entry, recordId)) > 0;
}

/** How many waiting task edits the Dashboard's and the overview's counts do not include yet. */
export function useUncountedEdits(): number {
  return useDelayedCount(entry => entry.kind === "task");
}

/** Counts the edits that have not reached the server, leaving out read marks. */
export function useWaitingCount(): number {
  return useStore(
    useUserSession().outbox.store,
    ({ entries }) => entries.filter(entry => isWaiting(entry) && entry.kind !== INBOX_MARK).length
  );
}

/** True while the server does not have this record yet, so that asking for it would be a 404. */
export function useIsUnsent(recordId: string): boolean {
  return useStore(useUserSession().outbox.store, ({ entries }) =>
    entries.some(entry => isWaiting(entry) && entry.creates === recordId)
  );
}
