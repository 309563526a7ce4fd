import type { ReactElement } from "react";
import { useUnreadBroadcasts } from "../../hooks/useUnreadBroadcastCount";
import { SectionLabel } from "../ui/AppText";
import { Column } from "../ui/layout";
import { BroadcastRow } from "./BroadcastRow";

/** The three latest, for the Dashboard. With none, it takes no room. */
export function UnreadBroadcasts(): ReactElement | null {
  const { latest } = useUnreadBroadcasts();
  if (latest.length === 0) return null;
  return (
    <Column>
      <SectionLabel>Unread broadcasts</SectionLabel>
      {latest.map(broadcast => (
        <BroadcastRow key={broadcast.id} broadcast={broadcast} />
      ))}
    </Column>
  );
}
