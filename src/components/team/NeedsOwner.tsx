import type { ReactElement } from "react";
import { View } from "react-native";
import { pluralize } from "../../../domain/text";
import { RADIUS, SPACE } from "../../theme";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { MovableRow } from "../ui/movedRow";
import { useHasColumns, usePageRoom } from "../ui/room";
import { Tappable } from "../ui/Tappable";
import { themedStyles } from "../ui/themed";
import { useLargeText } from "../ui/useLargeText";
import type { CountLink } from "./countLinks";
import { openCounted } from "./destinations";

/** Without this much room for the name and for each pile, the name goes above the piles. */
const ROOM_FOR_EACH = 120;

/** One strip for all the piles, so that it takes little room from the people below. */
export function NeedsOwner({ piles }: { piles: readonly CountLink[] }): ReactElement {
  const styles = useStyles();
  const largeText = useLargeText();
  const inFull = useHasColumns() || largeText || piles.length === 1;
  const nameAbove = usePageRoom() < (piles.length + 1) * ROOM_FOR_EACH;
  return (
    <View style={styles.strip}>
      {!inFull && (
        <AppText aria-hidden kind="smallStrong" style={[styles.name, nameAbove && styles.above]}>
          {nameAbove ? "Need an owner" : "Need an\nowner"}
        </AppText>
      )}
      {piles.map(pile => {
        const tasks = pluralize(pile.count, "task");
        return (
          <MovableRow key={pile.subtitle} place={piles.length}>
            <Tappable
              aria-label={`Needs an owner: ${tasks}, ${pile.subtitle}`}
              style={[styles.pile, inFull && styles.inFull]}
              onPress={() => openCounted(pile)}
            >
              {inFull && <Icon name="user-x" tone="warning" />}
              <View style={styles.words}>
                <AppText kind="label">
                  {inFull ? `${tasks} ${pile.count === 1 ? "needs" : "need"} an owner` : tasks}
                </AppText>
                <AppText kind="caption" tone="warning">
                  {pile.subtitle}
                </AppText>
              </View>
              {piles.length === 1 && <Icon name="chevron-right" size={18} tone="warning" />}
            </Tappable>
          </MovableRow>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  strip: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.hair,
    borderRadius: RADIUS.inner,
    backgroundColor: palette.tint.warning,
  },
  name: { paddingLeft: SPACE.xs, paddingRight: SPACE.sm },
  above: { flexBasis: "100%", paddingTop: SPACE.xs, marginBottom: -SPACE.xs },
  pile: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: SPACE.xs,
  },
  inFull: { gap: SPACE.md, paddingHorizontal: SPACE.sm },
  words: { flexGrow: 1, flexShrink: 1 },
}));
