import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useCurrentTime } from "../../hooks/useClock";
import { useUnreadBroadcasts } from "../../hooks/useUnreadBroadcastCount";
import { openTab } from "../shell/tabs";
import { RowGroup } from "../ui/RowGroup";
import { LinkRow } from "../ui/rows";
import { SectionHeading, SectionLink } from "../ui/SectionHeading";
import { momentWords } from "../ui/timeWords";

/** The three latest, for the Dashboard. With none, it takes no room. */
export function UnreadBroadcasts(): ReactElement | null {
  const now = useCurrentTime();
  const { latest } = useUnreadBroadcasts();
  if (latest.length === 0) return null;
  return (
    <View>
      <SectionHeading title="Unread broadcasts">
        <SectionLink
          label="All"
          aria-label="See all: Broadcasts"
          onPress={() => openTab("broadcasts")}
        />
      </SectionHeading>
      <RowGroup>
        {latest.map(({ id, title, author, createdAt }) => {
          const sent = `${author.displayName} · ${momentWords(createdAt, now)}`;
          return (
            <LinkRow
              key={id}
              icon="radio"
              label={title}
              detail={sent}
              lines={2}
              aria-label={`${title}, unread, ${sent}`}
              onPress={() => router.push(`/broadcast/${id}`)}
            />
          );
        })}
      </RowGroup>
    </View>
  );
}
