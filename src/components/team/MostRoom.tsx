import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import type { PersonRef } from "../../../domain/schemas/common";
import { RADIUS, SPACE } from "../../theme";
import { AppText, SectionLabel } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { Column, Row } from "../ui/layout";
import { Tappable } from "../ui/Tappable";
import { themedStyles } from "../ui/themed";
import { useLargeText } from "../ui/useLargeText";
import { openNewTaskFor } from "./destinations";

interface MostRoomProps {
  person: PersonRef;
  style: StyleProp<ViewStyle>;
}

/** Worst first puts whoever has room at the far end of the list, so they are named up here. */
export function MostRoom({ person, style }: MostRoomProps): ReactElement {
  const styles = useStyles();
  const largeText = useLargeText();
  return (
    <Tappable
      aria-label={`Most room: ${person.displayName}. Give them a task`}
      style={[styles.panel, style]}
      onPress={() => openNewTaskFor(person)}
    >
      <Column gap="hair" grow>
        <SectionLabel tone="good">Most room</SectionLabel>
        <AppText kind="heading" numberOfLines={1}>
          {person.displayName}
        </AppText>
      </Column>
      <Row gap="xs">
        <Icon name="plus" size={18} tone="good" />
        {!largeText && (
          <AppText kind="smallStrong" tone="good">
            Assign
          </AppText>
        )}
      </Row>
    </Tappable>
  );
}

const useStyles = themedStyles(palette => ({
  panel: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg + SPACE.xs,
    paddingVertical: 6,
    borderRadius: RADIUS.card,
    backgroundColor: palette.tint.good,
  },
}));
