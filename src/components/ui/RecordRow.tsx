import { Children, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { SPACE, TALL_TARGET, type Tone } from "../../theme";
import { AppText } from "./AppText";
import type { Glyph } from "./Icon";
import { useHasColumns } from "./room";
import { Tappable, type TappableProps } from "./Tappable";
import { themedStyles } from "./themed";
import { TintedIcon } from "./TintedIcon";
import { useLargeText } from "./useLargeText";

interface RecordRowProps extends Omit<TappableProps, "children"> {
  icon: Glyph;
  tone?: Tone;
  title: string;
  /** Where, who and when. */
  detail: string;
  /** Pills, for what is unusual about the record. */
  children?: ReactNode;
  /** Its page is open beside the list. */
  chosen?: boolean;
}

/** A row of a long list in a card. At a desk it is one line, with the detail as a column. */
export function RecordRow({
  icon,
  tone,
  title,
  detail,
  children,
  chosen,
  ...rest
}: RecordRowProps): ReactElement {
  const styles = useStyles();
  const oneLine = useHasColumns();
  const largeText = useLargeText();
  return (
    <Tappable
      feedback="darken"
      aria-expanded={chosen}
      style={[styles.row, !oneLine && styles.tall, chosen && styles.chosen]}
      {...rest}
    >
      {!largeText && <TintedIcon icon={icon} tone={tone} size={oneLine ? 32 : 40} />}
      <View style={[styles.words, oneLine && styles.line]}>
        <AppText kind="strong" numberOfLines={oneLine ? 1 : 3}>
          {title}
        </AppText>
        {oneLine && <View style={styles.inlinePills}>{children}</View>}
        <AppText
          kind="small"
          tone="quiet"
          numberOfLines={oneLine ? 1 : 3}
          style={oneLine && styles.column}
        >
          {detail}
        </AppText>
        {!oneLine && Children.toArray(children).length > 0 && (
          <View style={styles.pills}>{children}</View>
        )}
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles(palette => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  tall: { minHeight: TALL_TARGET },
  chosen: { backgroundColor: palette.tint.brand },
  words: { flex: 1, minWidth: 0 },
  line: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
  column: { width: "42%", flexShrink: 0 },
  inlinePills: { flexDirection: "row", flexGrow: 1, gap: SPACE.xs },
  pills: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.xs, paddingTop: SPACE.xs },
}));
