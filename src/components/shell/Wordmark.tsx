import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { PALETTES, SPACE } from "../../theme";
import { AppText } from "../ui/AppText";
import { Row } from "../ui/layout";
import { Path, Svg } from "../ui/svgShapes";
import type { Ink } from "../ui/themed";
import { MARK } from "./mark";

/** The app's mark and its name. The mark has the same colours in both themes. */
export function Wordmark({ named = true, tone }: { named?: boolean; tone?: Ink }): ReactElement {
  const { action, plate } = PALETTES.light;
  return (
    <Row style={styles.row}>
      <Svg aria-hidden width={34} height={34} viewBox="18 18 64 64">
        <Path d={MARK.carton} fill={action} />
        <Path
          d={MARK.tick}
          fill="none"
          stroke={plate}
          strokeWidth={6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      {named && (
        <AppText kind="pageTitle" tone={tone}>
          Team Tasks
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { padding: SPACE.xs } });
