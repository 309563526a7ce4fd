import { compact } from "es-toolkit/array/compact";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { isConnected } from "../../../domain/presence";
import { ROLE_NAMES } from "../../../domain/roles";
import { useSetAway } from "../../hooks/useAway";
import { useCurrentTime } from "../../hooks/useClock";
import { useHeld } from "../../hooks/useHeld";
import { ALWAYS_HELD } from "../../store/cache/alwaysHeld";
import type { KnownColleague } from "../../store/cache/knownColleague";
import { SPACE } from "../../theme";
import { AppText } from "../ui/AppText";
import { Avatar } from "../ui/Avatar";
import { Column, Row } from "../ui/layout";
import { type Shortcut, ShortcutTiles } from "../ui/ShortcutTiles";
import { AwaySheet } from "./AwaySheet";
import { openNewTaskFor } from "./destinations";
import { awayWords, lastSeenWords } from "./personWords";

interface PersonHeaderProps {
  person: KnownColleague;
  /** Each is left out if there is nothing for it to open. */
  onShareOut: (() => void) | undefined;
  onOpenTeam: (() => void) | undefined;
}

/** Who someone is, whether they are there, and what can be done about their work. */
export function PersonHeader({ person, onShareOut, onOpenTeam }: PersonHeaderProps): ReactElement {
  const { user } = person;
  const now = useCurrentTime();
  const setAway = useSetAway();
  const [asking, setAsking] = useState(false);
  const team = useHeld(ALWAYS_HELD.teams)?.answer.items.find(({ id }) => id === user.teamId);
  const away = awayWords(person, now);
  const absence = user.active ? away : "Deactivated";
  const connected = isConnected(person, now);

  const presence: Shortcut = away
    ? { label: "Mark back", icon: "sun", onPress: () => void setAway(user, null) }
    : { label: "Mark away", icon: "moon", onPress: () => setAsking(true) };
  const shortcuts = compact<Shortcut | false | undefined>([
    user.active && { label: "Assign", icon: "plus", onPress: () => openNewTaskFor(user) },
    onShareOut && { label: "Share out", icon: "share-2", onPress: onShareOut },
    user.active && presence,
    onOpenTeam && { label: "Their team", icon: "users", onPress: onOpenTeam },
  ]);

  return (
    <Column style={styles.header}>
      <Row gap="md">
        <Avatar
          name={user.displayName}
          size={52}
          tone={absence ? "quiet" : undefined}
          connected={user.active ? connected : undefined}
        />
        <Column gap="hair" grow>
          <AppText kind="label">{compact([ROLE_NAMES[user.role], team?.name]).join(" · ")}</AppText>
          <AppText kind="smallStrong" tone={absence ? "warning" : connected ? "good" : "quiet"}>
            {absence ?? lastSeenWords(person, now)}
          </AppText>
        </Column>
      </Row>
      <ShortcutTiles shortcuts={shortcuts} />
      {asking && <AwaySheet person={user} onClose={() => setAsking(false)} />}
    </Column>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACE.xs } });
