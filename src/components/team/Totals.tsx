import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { inThousands } from "../../../domain/text";
import { SPACE } from "../../theme";
import { AppText } from "../ui/AppText";
import { useSurfaces } from "../ui/layout";
import { Tappable } from "../ui/Tappable";
import { useLargeText } from "../ui/useLargeText";
import type { LoadLinks } from "./countLinks";
import { openCounted } from "./destinations";
import { LOAD_PARTS, LOAD_WORDS, figureWords, loadTone } from "./reportWords";

export function Totals({ links }: { links: LoadLinks }): ReactElement {
  const surfaces = useSurfaces();
  const stacked = useLargeText();
  return (
    <View style={[styles.totals, !stacked && styles.across]}>
      {LOAD_PARTS.map(part => {
        const { count } = links[part];
        const tone = loadTone(part, count);
        return (
          <Tappable
            key={part}
            aria-label={`Total: ${figureWords(count, LOAD_WORDS[part])}`}
            style={[surfaces.card, styles.total, stacked ? styles.line : styles.tile]}
            onPress={() => openCounted(links[part])}
          >
            <AppText
              kind={links.open.count > 999 ? "pageTitle" : "display"}
              tone={tone}
              style={styles.figure}
            >
              {inThousands(count)}
            </AppText>
            <AppText kind="label" tone={tone ?? "quiet"} style={styles.words}>
              {LOAD_WORDS[part]}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { gap: SPACE.sm },
  across: { flexDirection: "row" },
  total: { alignItems: "center", paddingVertical: SPACE.md },
  tile: { flex: 1 },
  line: {
    flexDirection: "row-reverse",
    justifyContent: "space-between",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
  },
  figure: { flexShrink: 0 },
  words: { textTransform: "uppercase", letterSpacing: 0.6 },
});
