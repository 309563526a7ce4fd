import type { ReactElement } from "react";
import { View } from "react-native";
import { countOf } from "../../../domain/text";
import { RADIUS, SPACE, tintOf } from "../../theme";
import { AppText } from "../ui/AppText";
import { type Glyph, Icon } from "../ui/Icon";
import { LinkRow } from "../ui/rows";
import { themedStyles } from "../ui/themed";
import type { CountLink, ownerlessLinks } from "./countLinks";
import { openCounted } from "./destinations";

export function NeedsOwner({
  links: { inactive, unassigned },
}: {
  links: ReturnType<typeof ownerlessLinks>;
}): ReactElement | null {
  const styles = useStyles();
  if (inactive.count + unassigned.count === 0) return null;
  const row = (
    link: CountLink,
    icon: Glyph,
    label: string,
    detail?: string
  ): ReactElement | false =>
    link.count > 0 && (
      <LinkRow
        leading={<Icon name={icon} tone="warning" />}
        label={label}
        detail={detail}
        style={styles.row}
        onPress={() => openCounted(link)}
      />
    );
  return (
    <View style={styles.panel}>
      <AppText kind="label" tone="warning" role="heading" aria-level={2} style={styles.heading}>
        Needs an owner
      </AppText>
      <View style={styles.rows}>
        {row(
          inactive,
          "user-x",
          `${countOf(inactive.count, "task")} of deactivated people`,
          "unassigned-inactive"
        )}
        {row(unassigned, "inbox", countOf(unassigned.count, "unassigned task"))}
      </View>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  panel: {
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.hair,
    borderRadius: RADIUS.card,
    backgroundColor: tintOf(palette.warning),
  },
  heading: { textTransform: "uppercase" },
  rows: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.xxl },
  row: { flexGrow: 1, flexShrink: 1, flexBasis: 300, paddingVertical: SPACE.hair },
}));
