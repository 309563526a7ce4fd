import type { ReactElement } from "react";
import { View } from "react-native";
import { SPACE, type Tone } from "../../theme";
import { AppText } from "./AppText";
import { useSurfaces } from "./layout";
import { Tappable } from "./Tappable";
import { themedStyles } from "./themed";
import { useLargeText } from "./useLargeText";

export interface Total {
  label: string;
  figure: string;
  tone?: Tone;
  /** For a screen reader, in place of "label: figure". */
  spoken?: string;
  /** Opens what the figure counts. */
  onPress?: () => void;
}

/** Up to four figures side by side in one card, or in pairs when text is large. */
export function TotalsStrip({ totals }: { totals: readonly Total[] }): ReactElement {
  const styles = useStyles();
  const inPairs = useLargeText();
  return (
    <View style={[useSurfaces().card, styles.strip]}>
      {totals.map(({ label, figure, tone, spoken = `${label}: ${figure}`, onPress }, index) => {
        const style = [styles.total, inPairs ? styles.half : index > 0 && styles.ruled];
        const words = (
          <>
            <AppText kind="small" tone="quiet">
              {label}
            </AppText>
            <AppText kind="figure" tone={tone}>
              {figure}
            </AppText>
          </>
        );
        return onPress ? (
          <Tappable key={label} aria-label={spoken} style={style} onPress={onPress}>
            {words}
          </Tappable>
        ) : (
          <View key={label} accessible role="group" aria-label={spoken} style={style}>
            {words}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  strip: { flexDirection: "row", flexWrap: "wrap", paddingVertical: 10, paddingLeft: SPACE.xs },
  total: { flexGrow: 1, justifyContent: "center", paddingLeft: SPACE.md },
  half: { flexBasis: "50%" },
  ruled: { borderLeftWidth: 1, borderLeftColor: palette.line },
}));
