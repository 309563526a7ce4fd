import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { OwnLoad } from "../../../domain/schemas/team";
import { AppText } from "../ui/AppText";
import { usePalette } from "../ui/themed";
import { todayTotal } from "./reportWords";
import { Circle, Svg } from "../ui/svgShapes";

const SIZE = 52;
const STROKE = 3.5;
const CIRCLE = { cx: SIZE / 2, cy: SIZE / 2, r: (SIZE - STROKE) / 2, fill: "none" };
const ROUND = 2 * Math.PI * CIRCLE.r;

/** How much of today's work is done. */
export function TodayRing({ own }: { own: OwnLoad }): ReactElement {
  const palette = usePalette();
  const total = todayTotal(own);
  const share = total === 0 ? 0 : own.doneToday / total;
  const fraction = total > 99 ? `${Math.floor(share * 100)}%` : `${own.doneToday}/${total}`;
  return (
    <View style={styles.ring}>
      <View style={styles.fromTheTop}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE} stroke={palette.line} strokeWidth={total === 0 ? 1 : STROKE} />
          {share > 0 && (
            <Circle
              {...CIRCLE}
              stroke={palette.fill.good}
              strokeWidth={STROKE}
              strokeLinecap="round"
              strokeDasharray={`${share * ROUND} ${ROUND}`}
            />
          )}
        </Svg>
      </View>
      <AppText kind="micro" tone={total === 0 ? "quiet" : "text"}>
        {total === 0 ? "–" : fraction}
      </AppText>
      <AppText kind="micro" tone="quiet" style={styles.caption}>
        today
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: "center", justifyContent: "center" },
  fromTheTop: { position: "absolute", transform: [{ rotate: "-90deg" }] },
  caption: { marginTop: -3 },
});
