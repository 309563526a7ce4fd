import { router } from "expo-router";
import { type ReactElement, memo } from "react";
import { StyleSheet } from "react-native";
import { AUDIENCE_NAMES } from "../../../domain/broadcasts";
import type { Broadcast } from "../../../domain/schemas/broadcasts";
import { useCurrentTime } from "../../hooks/useClock";
import { useIsUnsent } from "../../hooks/useOutbox";
import { SPACE } from "../../theme";
import { WaitingPill } from "../taskList/taskPills";
import { AppText } from "../ui/AppText";
import { Row, useSurfaces } from "../ui/layout";
import { Pill } from "../ui/Pill";
import { Tappable } from "../ui/Tappable";
import { momentWords } from "../ui/timeWords";

interface BroadcastProps {
  broadcast: Broadcast;
}

function audienceWords({ team }: Broadcast): string {
  return team?.name ?? AUDIENCE_NAMES.all;
}

export function AudiencePill({ broadcast }: BroadcastProps): ReactElement {
  return <Pill label={audienceWords(broadcast)} icon={broadcast.team ? "users" : "radio"} />;
}

export const BroadcastRow = memo(function BroadcastRow({
  broadcast,
}: BroadcastProps): ReactElement {
  const { id, title, body, author, createdAt, read } = broadcast;
  const sent = `${author.displayName} · ${momentWords(createdAt, useCurrentTime())}`;
  const unsent = useIsUnsent(id);
  const state = unsent ? "waiting to sync" : read ? "read" : "unread";
  return (
    <Tappable
      aria-label={[title, state, sent, audienceWords(broadcast)].join(", ")}
      style={[useSurfaces().card, styles.card]}
      onPress={() => router.push(`/broadcast/${id}`)}
    >
      <AppText kind="caption" tone="quiet">
        {sent}
      </AppText>
      <AppText kind={read ? "body" : "heading"} numberOfLines={3}>
        {title}
      </AppText>
      <AppText kind="small" tone={read ? "quiet" : "text"} numberOfLines={2}>
        {body.replace(/\s+/g, " ")}
      </AppText>
      <Row wrap gap="xs" style={styles.facts}>
        {state === "unread" && <Pill label="Unread" tone="info" />}
        {unsent && <WaitingPill />}
        <AudiencePill broadcast={broadcast} />
      </Row>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACE.xs, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  facts: { marginTop: SPACE.hair },
});
