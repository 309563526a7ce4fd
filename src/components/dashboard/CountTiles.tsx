import { router } from "expo-router";
import { type ReactElement, memo } from "react";
import { StyleSheet, View } from "react-native";
import type { Dashboard } from "../../../domain/schemas/taskLists";
import { inThousands } from "../../../domain/text";
import { useViewer } from "../../store/session/signIn";
import { SPACE } from "../../theme";
import { taskListHref } from "../taskList/taskListHref";
import { AppText } from "../ui/AppText";
import { Plate, usePlateStyles } from "../ui/Plate";
import { useHasColumns, usePageRoom } from "../ui/room";
import { Tappable } from "../ui/Tappable";
import { DASHBOARD_TILES, type DashboardTile, underWayFilter, underWayWords } from "./tiles";

/** The room that a page needs for two tiles side by side, and then for words beside their figures. */
const ROOM = { pairs: 260, wordsBeside: 350 };

function CountTile({ tile, counts }: { tile: DashboardTile; counts: Dashboard }): ReactElement {
  const plate = usePlateStyles();
  const viewer = useViewer();
  const room = usePageRoom();
  const share = useHasColumns() ? styles.quarter : room >= ROOM.pairs ? styles.half : styles.whole;
  const { view, label } = tile;
  const count = counts[view];
  const underWay = underWayWords(tile, counts);
  const lit = view === "overdue" && count > 0;
  const beside = room >= ROOM.wordsBeside && count < 100;
  return (
    <View style={[plate.well, lit && plate.lit, share]}>
      <Tappable
        aria-label={`${label}: ${count}`}
        style={styles.main}
        onPress={() => router.push(taskListHref({ view }, label))}
      >
        <AppText kind="label" tone={lit ? "danger" : "onPlateQuiet"}>
          {label}
        </AppText>
        <AppText kind="display" tone={lit ? "danger" : "onPlate"}>
          {inThousands(count)}
        </AppText>
      </Tappable>
      {underWay.length > 0 && (
        <Tappable
          aria-label={[label, ...underWay].join(", ")}
          style={[styles.underWay, beside ? styles.beside : styles.below]}
          onPress={() =>
            router.push(
              taskListHref(underWayFilter(view, viewer.id), `${label}, started or blocked`)
            )
          }
        >
          <AppText kind="caption" tone="onPlateQuiet" style={beside && styles.toTheRight}>
            {underWay.join("\n")}
          </AppText>
        </Tappable>
      )}
    </View>
  );
}

/** Each number opens exactly the tasks that it counts. */
export const CountTiles = memo(function CountTiles({
  counts,
}: {
  counts: Dashboard;
}): ReactElement {
  return (
    <Plate style={styles.plate}>
      {DASHBOARD_TILES.map(tile => (
        <CountTile key={tile.view} tile={tile} counts={counts} />
      ))}
    </Plate>
  );
});

const styles = StyleSheet.create({
  plate: { flexDirection: "row", flexWrap: "wrap" },
  quarter: { flexGrow: 1, flexBasis: "20%" },
  half: { flexGrow: 1, flexBasis: "40%" },
  whole: { flexBasis: "100%" },
  main: { flexGrow: 1, paddingHorizontal: 14, paddingTop: SPACE.md, paddingBottom: 10 },
  underWay: { paddingHorizontal: 14 },
  beside: {
    position: "absolute",
    right: 0,
    bottom: 0,
    justifyContent: "flex-end",
    paddingBottom: 15,
  },
  below: { justifyContent: "center", marginTop: -SPACE.md },
  toTheRight: { textAlign: "right" },
});
