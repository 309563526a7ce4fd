import type { ReactElement } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { pluralize } from "../../../domain/text";
import { RADIUS, SPACE } from "../../theme";
import { AppText, SectionLabel } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { Tappable } from "../ui/Tappable";
import { themedStyles } from "../ui/themed";
import { useTextScale } from "../ui/typeface";
import type { CountLink, ownerlessLinks } from "./countLinks";
import { openCounted } from "./destinations";

function Pile({ link, flag }: { link: CountLink; flag: string }): ReactElement | null {
  const styles = useStyles();
  const flexBasis = 150 * useTextScale();
  if (link.count === 0) return null;
  const tasks = pluralize(link.count, "task");
  return (
    <Tappable
      aria-label={`Needs an owner: ${tasks}, ${flag}`}
      style={[styles.pile, { flexBasis }]}
      onPress={() => openCounted(link)}
    >
      <View style={styles.words}>
        <AppText kind="heading">{tasks}</AppText>
        <AppText kind="caption" tone="warning">
          {flag}
        </AppText>
      </View>
      <Icon name="chevron-right" size={18} tone="warning" />
    </Tappable>
  );
}

export function NeedsOwner({
  links: { inactive, unassigned },
  style,
}: {
  links: ReturnType<typeof ownerlessLinks>;
  style: StyleProp<ViewStyle>;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.panel, style]}>
      <View style={styles.heading}>
        <Icon name="user-x" size={14} tone="warning" />
        <SectionLabel tone="warning">Needs an owner</SectionLabel>
      </View>
      <View style={styles.piles}>
        <Pile link={inactive} flag="unassigned-inactive" />
        <Pile link={unassigned} flag="unassigned" />
      </View>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  panel: {
    gap: 6,
    padding: SPACE.sm,
    borderRadius: RADIUS.card,
    backgroundColor: palette.tint.warning,
  },
  heading: { flexDirection: "row", alignItems: "center", gap: 6, paddingLeft: SPACE.md },
  piles: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  pile: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACE.md,
    paddingRight: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.card - SPACE.sm,
    backgroundColor: palette.card,
  },
  words: { flex: 1, minWidth: 0 },
}));
