import { upperFirst } from "es-toolkit/string/upperFirst";
import { router } from "expo-router";
import { type ReactElement, memo } from "react";
import { AUDIENCE_NAMES } from "../../../domain/broadcasts";
import type { Broadcast } from "../../../domain/schemas/broadcasts";
import { useCurrentTime } from "../../hooks/useClock";
import { useIsUnsent } from "../../hooks/useOutbox";
import { RecordRow } from "../ui/RecordRow";
import { momentWords } from "../ui/timeWords";

interface BroadcastRowProps {
  broadcast: Broadcast;
  chosen?: boolean;
  /** Opens it beside the list, instead of on a page of its own. */
  onChoose?: (id: string) => void;
}

export function audienceWords({ team }: Broadcast): string {
  return team?.name ?? AUDIENCE_NAMES.all;
}

export const BroadcastRow = memo(function BroadcastRow({
  broadcast,
  chosen,
  onChoose,
}: BroadcastRowProps): ReactElement {
  const { id, title, team, author, createdAt, read } = broadcast;
  const sent = `${author.displayName} · ${momentWords(createdAt, useCurrentTime())}`;
  const unsent = useIsUnsent(id);
  const state = unsent ? "waiting to sync" : read ? "read" : "unread";
  return (
    <RecordRow
      aria-label={[title, state, sent, audienceWords(broadcast)].join(", ")}
      icon={team ? "users" : "radio"}
      tone={state === "unread" ? "info" : "quiet"}
      title={title}
      detail={team ? `${sent} · ${team.name}` : sent}
      chosen={onChoose && chosen}
      onPress={() => (onChoose ? onChoose(id) : router.push(`/broadcast/${id}`))}
      news={state === "read" ? [] : [{ label: upperFirst(state), tone: "info" }]}
    />
  );
});
