import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { inThousands } from "../../../domain/text";
import { RADIUS, SPACE } from "../../theme";
import { AppText } from "../ui/AppText";
import { type Glyph, Icon } from "../ui/Icon";
import { Tappable } from "../ui/Tappable";
import { themedStyles } from "../ui/themed";
import { useLargeText } from "../ui/useLargeText";
import type { LoadLinks } from "./countLinks";
import { openCounted } from "./destinations";
import { LOAD_PARTS, LOAD_WORDS, figureWords, loadTone } from "./reportWords";

function useCellStyle(): ReturnType<typeof useStyles>["cell" | "wideCell"][] {
  const styles = useStyles();
  return useLargeText() ? [styles.cell, styles.wideCell] : [styles.cell];
}

interface CellActionProps {
  icon: Glyph;
  label: string;
  spoken: string;
  onPress: () => void;
}

/** The fourth cell of a row of counts. */
export function CellAction({ icon, label, spoken, onPress }: CellActionProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable aria-label={spoken} style={[useCellStyle(), styles.action]} onPress={onPress}>
      <Icon name={icon} tone="brand" size={18} />
      <AppText kind="caption" tone="brand">
        {label}
      </AppText>
    </Tappable>
  );
}

export function CountCells({
  links,
  children,
}: {
  links: LoadLinks;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const cell = useCellStyle();
  const { open } = links;
  const figureKind = open.count > 9999 ? "smallStrong" : open.count > 999 ? "heading" : "figure";
  return (
    <View style={styles.cells}>
      {LOAD_PARTS.map(part => {
        const { count, title } = links[part];
        const tone = loadTone(part, count);
        return (
          <Tappable
            key={part}
            aria-label={`${title}: ${figureWords(count, LOAD_WORDS[part])}`}
            style={[cell, tone === "danger" && styles.late]}
            onPress={() => openCounted(links[part])}
          >
            <AppText kind={figureKind} tone={tone}>
              {inThousands(count)}
            </AppText>
            <AppText kind="caption" tone={tone ?? "quiet"}>
              {LOAD_WORDS[part]}
            </AppText>
          </Tappable>
        );
      })}
      {children}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  cells: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.xs },
  cell: {
    flexGrow: 1,
    flexBasis: "20%",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.control,
    backgroundColor: palette.canvas,
  },
  wideCell: { flexBasis: "45%", paddingVertical: SPACE.xs },
  late: { backgroundColor: palette.tint.danger },
  action: {
    gap: SPACE.hair,
    backgroundColor: "transparent",
    borderWidth: 1,
    borderColor: palette.line,
  },
}));
