import type { ReactElement } from "react";
import { View } from "react-native";
import type { OwnLoad } from "../../../domain/schemas/team";
import { RADIUS, SPACE } from "../../theme";
import { AppText } from "../ui/AppText";
import { Column, Row } from "../ui/layout";
import { themedStyles } from "../ui/themed";
import { STAGES, STAGE_WORDS, figureWords } from "./reportWords";

interface LoadBarProps {
  own: OwnLoad;
  /** The number of open tasks that fills the bar: the same on every card. */
  scale: number;
}

export function LoadBar({ own, scale }: LoadBarProps): ReactElement {
  const styles = useStyles();
  const stages = STAGES.filter(stage => own[stage] > 0);
  return (
    <Column gap="xs">
      <View style={styles.track}>
        {stages.map(stage => (
          <View
            key={stage}
            style={[styles.segment, styles[stage], { width: `${(100 * own[stage]) / scale}%` }]}
          />
        ))}
      </View>
      <Row wrap style={styles.legend}>
        {stages.map(stage => (
          <Row key={stage} gap="xs">
            <View style={[styles.swatch, styles[stage]]} />
            <AppText kind="caption" tone={stage === "blocked" ? "warning" : "quiet"}>
              {figureWords(own[stage], STAGE_WORDS[stage])}
            </AppText>
          </Row>
        ))}
        {stages.length === 0 && (
          <AppText kind="caption" tone="quiet">
            Nothing assigned
          </AppText>
        )}
      </Row>
    </Column>
  );
}

const useStyles = themedStyles(palette => ({
  track: {
    flexDirection: "row",
    height: 8,
    overflow: "hidden",
    borderRadius: RADIUS.round,
    backgroundColor: palette.canvas,
  },
  segment: { minWidth: 4, flexShrink: 1, borderRightWidth: 2, borderRightColor: palette.card },
  legend: { columnGap: SPACE.md, rowGap: 0 },
  swatch: { width: 8, height: 8, borderRadius: 2 },
  notStarted: { backgroundColor: palette.fill.quiet },
  inProgress: { backgroundColor: palette.fill.brand },
  blocked: { backgroundColor: palette.fill.warning },
}));
