import { router, useNavigation } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { PersonRef } from "../../../domain/schemas/common";
import { SPACE } from "../../theme";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { Row } from "../ui/layout";
import { Tappable } from "../ui/Tappable";

/** The way back up the line. `trail` runs from the viewer down to this team's manager. */
export function Trail({ trail }: { trail: readonly PersonRef[] }): ReactElement {
  const navigation = useNavigation();

  // A team that is already open underneath is returned to, with its place kept.
  const climbTo = ({ id }: PersonRef): void => {
    const routes = navigation.getState()?.routes ?? [];
    const open = routes.findLastIndex(
      ({ name, params }) => name === "team/[id]" && (params as { id?: string }).id === id
    );
    if (open >= 0) router.dismiss(routes.length - 1 - open);
    else router.replace({ pathname: "/team/[id]", params: { id } });
  };

  return (
    <Row role="navigation" aria-label="Reporting line" wrap style={styles.trail}>
      {trail.slice(0, -1).map((manager, depth) => (
        <Tappable
          key={manager.id}
          style={styles.step}
          onPress={() => (depth === 0 ? router.dismissTo("/team") : climbTo(manager))}
        >
          <AppText kind="smallStrong" tone="brand" numberOfLines={1} style={styles.name}>
            {depth === 0 ? "My team" : manager.displayName}
          </AppText>
          <Icon name="chevron-right" size={14} tone="quiet" />
        </Tappable>
      ))}
      <AppText kind="small" tone="quiet" numberOfLines={1}>
        {trail.at(-1)?.displayName}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  trail: { columnGap: SPACE.xs, rowGap: 0, marginVertical: -SPACE.xs },
  step: { flexDirection: "row", alignItems: "center", gap: SPACE.xs, maxWidth: "100%" },
  name: { textDecorationLine: "underline" },
});
