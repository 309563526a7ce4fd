import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Dashboard } from "../../../domain/schemas/taskLists";
import { inThousands } from "../../../domain/text";
import { useViewer } from "../../store/session/signIn";
import { SPACE, TARGET } from "../../theme";
import { taskListHref } from "../taskList/taskListHref";
import { AppText } from "../ui/AppText";
import { TintedIcon } from "../ui/TintedIcon";
import { Icon } from "../ui/Icon";
import { Column, Row, Rule, useSurfaces } from "../ui/layout";
import { Tappable } from "../ui/Tappable";
import { useLargeText } from "../ui/useLargeText";
import { TILE_ROWS, type TileLook, underWayFilter } from "./tiles";

function CountTile({ look, counts }: { look: TileLook; counts: Dashboard }): ReactElement {
  const viewer = useViewer();
  const { view, label, icon } = look;
  const count = counts[view];
  const underWay = look.underWay ? counts[look.underWay] : 0;
  const tone = count > 0 ? look.tone : "quiet";
  return (
    <View style={[useSurfaces().card, !useLargeText() && styles.half]}>
      <Tappable
        aria-label={`${label}: ${count}`}
        style={styles.main}
        onPress={() => router.push(taskListHref({ view }, label))}
      >
        <Row style={styles.apart}>
          <AppText kind="display" tone={tone}>
            {inThousands(count)}
          </AppText>
          {/* A narrow tile has room for a long figure or the icon. */}
          {count < 1000 && <TintedIcon icon={icon} tone={tone} size={36} />}
        </Row>
        <AppText kind="strong">{label}</AppText>
      </Tappable>
      {look.underWay && <Rule />}
      {look.underWay && underWay === 0 && (
        <View style={styles.underWay}>
          <AppText kind="small" tone="quiet">
            None under way
          </AppText>
        </View>
      )}
      {underWay > 0 && (
        <Tappable
          aria-label={`${label}, +${underWay} under way`}
          style={[styles.underWay, styles.apart]}
          onPress={() =>
            router.push(taskListHref(underWayFilter(view, viewer.id), `${label}, under way`))
          }
        >
          <AppText kind="smallStrong" tone="quiet">
            {`+${inThousands(underWay)} under way`}
          </AppText>
          <Icon name="chevron-right" size={16} tone="quiet" />
        </Tappable>
      )}
    </View>
  );
}

/** Each number opens exactly the tasks that it counts. */
export function CountTiles({ counts }: { counts: Dashboard }): ReactElement {
  const stacked = useLargeText();
  return (
    <Column>
      {TILE_ROWS.map((row, index) => (
        <Column key={index} style={!stacked && styles.pair}>
          {row.map(look => (
            <CountTile key={look.view} look={look} counts={counts} />
          ))}
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: "row" },
  half: { flex: 1, minWidth: 0 },
  main: { flexGrow: 1, gap: SPACE.xs, padding: SPACE.lg },
  apart: { justifyContent: "space-between" },
  underWay: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: TARGET,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.sm,
  },
});
