import type { Broadcast, UnreadSummary } from "../../domain/schemas/broadcasts";
import { broadcastCalls } from "../api/broadcasts";
import { useEditsOver } from "./useOutbox";
import { useServerData } from "./useServerData";

/** Leaves out what was read on this device before the server has heard of it. */
export function useUnreadBroadcasts(): UnreadSummary {
  const read = useServerData(broadcastCalls.unread());
  const marks = useEditsOver<Partial<Broadcast>>(read, "broadcast").filter(edit => edit.shown.read);
  const readIds = new Set(marks.flatMap(mark => mark.about));
  const latest = read.data?.latest.filter(broadcast => !readIds.has(broadcast.id)) ?? [];
  // A mark whose answer was lost is already off the server's count.
  return { latest, count: Math.max((read.data?.count ?? 0) - readIds.size, latest.length) };
}

export function useUnreadBroadcastCount(): number {
  return useUnreadBroadcasts().count;
}
