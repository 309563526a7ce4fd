import type { ReactElement } from "react";
import { View } from "react-native";
import type { NotificationKind } from "../../../domain/notifications";
import type { Notification } from "../../../domain/schemas/notifications";
import { useMarkRead } from "../../hooks/useInbox";
import { inClockStyle } from "../../lib/clockStyle";
import { openPage } from "../../lib/openPage";
import { linkOf } from "../../store/notifications/links";
import { RADIUS, SPACE, TALL_TARGET, type Tone } from "../../theme";
import { AppText } from "../ui/AppText";
import type { Glyph } from "../ui/Icon";
import { usePageRoom } from "../ui/room";
import { ROW_IN_CARD } from "../ui/RowGroup";
import { Tappable } from "../ui/Tappable";
import { themedStyles } from "../ui/themed";
import { clockWords } from "../ui/timeWords";
import { TintedIcon } from "../ui/TintedIcon";

const LOOKS: Record<NotificationKind, { icon: Glyph; tone: Tone }> = {
  assignment: { icon: "user-check", tone: "brand" },
  reminder: { icon: "clock", tone: "warning" },
  comment: { icon: "message-circle", tone: "info" },
  change: { icon: "edit-3", tone: "warning" },
  issue: { icon: "alert-triangle", tone: "danger" },
};

/** With less room, the icon is left out and the time leads the second line. */
const ROOM_FOR_SIDES = 350;

/** An unread one has its colour, a heavier title and a dot. A tap reads it and opens what it names. */
export function NotificationRow({ notification }: { notification: Notification }): ReactElement {
  const styles = useStyles();
  const markRead = useMarkRead();
  const narrow = usePageRoom() < ROOM_FOR_SIDES;
  const { id, kind, body, read, createdAt } = notification;
  const title = inClockStyle(notification.title);
  const time = clockWords(createdAt);
  const ink = read ? "quiet" : "text";
  const link = linkOf(notification);
  const label = `${read ? "" : "Unread: "}${title}, ${body}, ${time}`;

  const contents = (
    <>
      {!narrow && <TintedIcon {...LOOKS[kind]} {...(read && { tone: "quiet" })} />}
      <View style={styles.words}>
        <View style={styles.top}>
          <AppText kind={read ? "label" : "strong"} tone={ink} style={styles.words}>
            {title}
          </AppText>
          <View style={styles.when}>
            {!narrow && (
              <AppText kind="small" tone="quiet">
                {time}
              </AppText>
            )}
            {!read && <View style={styles.dot} />}
          </View>
        </View>
        <AppText kind="small" tone={ink} numberOfLines={narrow ? 6 : 3}>
          {narrow ? `${time} · ${body}` : body}
        </AppText>
      </View>
    </>
  );
  if (read && !link) return <View style={styles.row}>{contents}</View>;

  function open(): void {
    if (!read) markRead({ ids: [id] });
    if (link) openPage(link);
  }

  return (
    <Tappable feedback="darken" aria-label={label} style={styles.row} onPress={open}>
      {contents}
    </Tappable>
  );
}

const useStyles = themedStyles(palette => ({
  row: { ...ROW_IN_CARD, minHeight: TALL_TARGET },
  words: { flex: 1, minWidth: 0 },
  top: { flexDirection: "row", alignItems: "flex-start", gap: SPACE.sm },
  when: { flexDirection: "row", alignItems: "center", gap: 6, minHeight: 20 },
  dot: { width: 8, height: 8, borderRadius: RADIUS.round, backgroundColor: palette.brand },
}));
