import { useEffect, useRef, useState } from "react";
import type { Broadcast } from "../../domain/schemas/broadcasts";
import { broadcastCalls } from "../api/broadcasts";
import { effectOnBroadcasts, readMark } from "../store/outbox/broadcastEdits";
import { useUserSession } from "../store/session/signIn";
import { useIsUnsent } from "./useOutbox";
import { type RecordKind, useRecord, useRecordList } from "./useRecords";
import type { PagedRead, Read } from "./useServerData";
import { useUnreadBroadcasts } from "./useUnreadBroadcastCount";

const BROADCASTS: RecordKind<Broadcast> = { calls: broadcastCalls, effectOf: effectOnBroadcasts };

export function useBroadcastList(): PagedRead<Broadcast> {
  return useRecordList(BROADCASTS);
}

/** A broadcast that is on show, which marks it as read. */
export function useOpenedBroadcast(id: string): Read<Broadcast> {
  const { outbox } = useUserSession();
  const fromDashboard = useUnreadBroadcasts().latest.find(broadcast => broadcast.id === id);
  // It is kept in state, because marking it takes it out of the unread ones at once.
  const [spare] = useState(fromDashboard);
  const read = useRecord(BROADCASTS, id, spare);

  const title = useIsUnsent(id) ? undefined : read.data?.title;
  const unread = read.data?.read === false;
  // It is marked once for each opening, or a mark that the server rejects would be queued again without end.
  const marked = useRef(false);
  useEffect(() => {
    if (!unread || title === undefined || marked.current) return;
    marked.current = true;
    void outbox.add(readMark({ id, title }));
  }, [outbox, id, title, unread]);

  return read;
}
